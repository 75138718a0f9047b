SELECT copied_at AS copiedAt FROM clipboard_handled_clip
