SELECT previous_key AS previousKey, next_key AS nextKey, count, last_used AS lastUsed
FROM ngram_stats
ORDER BY last_used, previous_key, next_key
LIMIT ? OFFSET ?
