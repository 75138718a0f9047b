DELETE FROM ngram_stats
