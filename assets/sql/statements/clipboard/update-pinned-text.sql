UPDATE OR REPLACE clipboard_entry
SET fingerprint = ?, ciphertext = ?
WHERE id = ? AND pin_order IS NOT NULL AND file_name IS NULL
