DELETE FROM clipboard_entry
