DELETE FROM ngram_stats WHERE previous_key = ? AND next_key = ?
