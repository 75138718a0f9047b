INSERT OR REPLACE INTO learned_words (word_key, term, case_votes, count, last_used, source)
VALUES (?, ?, ?, ?, ?, ?)
