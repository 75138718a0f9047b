UPDATE clipboard_entry
SET
  pin_order = NULL,
  created_at = ?,
  copy_order = (SELECT MAX(copy_order) + 1 FROM clipboard_entry)
WHERE pin_order IS NOT NULL AND id = ?
