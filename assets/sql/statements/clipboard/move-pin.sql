UPDATE clipboard_entry
SET pin_order = CASE WHEN id = ?1 THEN ?2 ELSE pin_order + 1 END
WHERE pin_order IS NOT NULL AND (id = ?1 OR pin_order >= ?2)
