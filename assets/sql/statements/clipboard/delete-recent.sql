DELETE FROM clipboard_entry WHERE pin_order IS NULL
