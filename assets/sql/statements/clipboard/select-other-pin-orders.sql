SELECT pin_order AS pinOrder
FROM clipboard_entry
WHERE pin_order IS NOT NULL AND id <> ?
ORDER BY pin_order
