SELECT COUNT(*) AS entryCount FROM clipboard_entry
