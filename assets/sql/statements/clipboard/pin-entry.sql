UPDATE clipboard_entry
SET pin_order = (SELECT COALESCE(MIN(pin_order), 0) - 1 FROM clipboard_entry)
WHERE pin_order IS NULL AND (id = ? OR fingerprint = ?)
