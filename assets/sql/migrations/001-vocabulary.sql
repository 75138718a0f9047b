-- A row with count 1 is a word that was used once and is not learned yet.
CREATE TABLE learned_words (
  word_key TEXT NOT NULL PRIMARY KEY,
  term TEXT NOT NULL,
  case_votes INTEGER NOT NULL,
  count INTEGER NOT NULL,
  last_used INTEGER NOT NULL,
  source TEXT NOT NULL
) WITHOUT ROWID;

CREATE INDEX learned_words_by_last_used ON learned_words (last_used);

CREATE TABLE ngram_stats (
  previous_key TEXT NOT NULL,
  next_key TEXT NOT NULL,
  count INTEGER NOT NULL,
  last_used INTEGER NOT NULL,
  PRIMARY KEY (previous_key, next_key)
) WITHOUT ROWID;

CREATE INDEX ngram_stats_by_last_used ON ngram_stats (last_used);

-- Holds hashes, so that a removed word cannot be read back.
CREATE TABLE forgotten_words (
  word_hash INTEGER NOT NULL PRIMARY KEY
);
