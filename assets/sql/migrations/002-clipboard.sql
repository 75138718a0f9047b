CREATE TABLE clipboard_entry (
  id TEXT PRIMARY KEY NOT NULL,
  fingerprint TEXT NOT NULL UNIQUE,
  ciphertext TEXT,
  file_name TEXT,
  mime_type TEXT,
  created_at INTEGER NOT NULL,
  copy_order INTEGER NOT NULL,
  pin_order INTEGER
);

CREATE TABLE clipboard_handled_clip (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  copied_at INTEGER NOT NULL
);
