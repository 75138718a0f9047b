SELECT word_key AS "key", term, case_votes AS caseVotes, count, last_used AS lastUsed, source
FROM learned_words
ORDER BY last_used, word_key
LIMIT ? OFFSET ?
