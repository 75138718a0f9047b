INSERT OR IGNORE INTO forgotten_words (word_hash) VALUES (?)
