INSERT OR REPLACE INTO clipboard_entry
  (id, fingerprint, ciphertext, file_name, mime_type, created_at, copy_order, pin_order)
VALUES (
  COALESCE((SELECT id FROM clipboard_entry WHERE fingerprint = ?2), ?1),
  ?2, ?3, ?4, ?5, ?6,
  (SELECT COALESCE(MAX(copy_order), 0) + 1 FROM clipboard_entry),
  (SELECT pin_order FROM clipboard_entry WHERE fingerprint = ?2)
)
