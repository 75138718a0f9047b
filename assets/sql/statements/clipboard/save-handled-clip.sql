INSERT OR REPLACE INTO clipboard_handled_clip (id, copied_at) VALUES (1, ?)
