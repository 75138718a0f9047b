DELETE FROM learned_words WHERE word_key = ?
