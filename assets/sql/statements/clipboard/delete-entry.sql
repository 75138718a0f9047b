DELETE FROM clipboard_entry WHERE id = ?
