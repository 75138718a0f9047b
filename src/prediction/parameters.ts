/** Every tuned value of the engine. Costs are in the units of `costs.ts`. */

/** Where taps land around the intended key: a Student's t distribution. */
export const TOUCH = {
  /** In key widths. */
  scaleX: 0.28,
  /** In row heights. */
  scaleY: 0.2,
  /** People aim slightly below the centre of a key. */
  offsetY: 0.04,
  degreesOfFreedom: 16,
};

/** The cost of each kind of typing and spelling error. */
export const EDIT = {
  substitution: 1000,
  similarSubstitution: 750,
  /** Someone who adds an accent has chosen the letter with care. */
  accentedSubstitution: 1400,
  missedAccent: 100,
  insertion: 850,
  vowelInsertion: 800,
  repeatedInsertion: 600,
  omission: 600,
  vowelOmission: 500,
  repeatedOmission: 400,
  apostropheOmission: 120,
  firstLetterSurcharge: 100,
  transposition: 650,
  missedSpace: 750,
  mistypedSpace: 850,
};

export const SEARCH = {
  /** The most hypotheses kept after each tap. */
  beamSize: 96,
  /** Hypotheses that cost this much more than the best one are dropped. */
  beamWidth: 1700,
  /** How many of the beam's complete words are scored in context. */
  maxScoredWordCount: 12,
};

export const RANKING = {
  /** Percentage of a word's cost that comes from its context-free frequency. */
  frequencyPercent: 20,
  /** Added to a word of which only a prefix has been typed. */
  completion: 50,
  /** Added again when that prefix also has an error. */
  inexactCompletion: 550,
  /** Alternatives to a listed word are dropped when they cost this much more. */
  maxCostAboveTyped: 650,
  /** Added to the words of the second language until the context suggests it. */
  secondaryLanguage: 200,
  /** The most that the context can favour one language. */
  maxLanguageEvidence: 500,
};

/** The cost of keeping a word that the dictionary does not suggest. */
export const UNLISTED = {
  /** The character model spends much of its probability on words that are listed. */
  surcharge: 300,
  /** Percentage of the character model's cost that counts. */
  spellingPercent: 80,
  /** No string costs more per letter than random letters do, as in an acronym. */
  maxLetterCost: 330,
  /** Added to a word that is read as the start of a listed word plus a new ending. */
  newEnding: 200,
  /** Added to a word in the rare-word filter. */
  rareWord: 200,
};

/** How much more likely than the typed word a correction must be. */
export const CORRECTION_MARGIN = {
  /** One letter is too little evidence, and chat uses many of them as words. */
  singleLetter: 500,
  knownWord: 150,
  /** In a dictionary without n-grams, where only frequency speaks against the word. */
  knownWordWithoutContext: 300,
  /** Added when letters are added to or removed from a short known word. */
  resizedShortWord: 300,
  /** Added for capitals that the position in the sentence does not explain. */
  name: 600,
};

export const PERSONAL = {
  /** The probability of a learned word, multiplied by the square root of its count. */
  wordProbability: 0.0002,
  /** The weight of all unseen words against the counted pairs after one word. */
  unseenPairCount: 8,
  /** Subtracted from a pair's count, because one use may be chance. */
  pairDiscount: 0.75,
  /** The weight of the user's pairs against the dictionary's n-grams. */
  pairWeight: 0.5,
  /** Added to a habitual phrase, so that it ranks after its first word. */
  phrase: 70,
};
