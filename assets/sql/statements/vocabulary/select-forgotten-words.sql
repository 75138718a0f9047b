SELECT word_hash AS hash FROM forgotten_words ORDER BY word_hash LIMIT ? OFFSET ?
