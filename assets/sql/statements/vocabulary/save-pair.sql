INSERT OR REPLACE INTO ngram_stats (previous_key, next_key, count, last_used)
VALUES (?, ?, ?, ?)
