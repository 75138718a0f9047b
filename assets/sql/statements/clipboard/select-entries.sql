SELECT
  id,
  ciphertext,
  file_name AS fileName,
  mime_type AS mimeType,
  created_at AS createdAt,
  pin_order AS pinOrder
FROM clipboard_entry
ORDER BY pin_order, copy_order DESC
