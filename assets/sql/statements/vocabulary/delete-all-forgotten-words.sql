DELETE FROM forgotten_words
