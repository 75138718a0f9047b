DELETE FROM clipboard_entry
WHERE id IN (
  SELECT id FROM clipboard_entry
  WHERE pin_order IS NULL
  ORDER BY copy_order DESC
  LIMIT -1 OFFSET ?
)
