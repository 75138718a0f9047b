SELECT file_name AS fileName FROM clipboard_entry WHERE file_name IS NOT NULL
