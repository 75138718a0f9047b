DELETE FROM learned_words
