DELETE FROM forgotten_words WHERE word_hash = ?
