import { compareCosts, type Candidate } from './candidate';
import { combineCosts } from './costs';
import type { Decoding } from './decoder/word-decoder';
import { getBaseLetter } from './folding';

/** A word at most this costly belongs to a language; rarer ones may be stray foreign text. */
const NATIVE_WORD_COST = 1450;
/** A quotation mark, a plural possessive or a dropped letter. */
const OUTER_APOSTROPHE = /^'|'$/;
const FINAL_REPEATS = /(.)\1+$/;

/**
 * Returns the candidate that replaces the typed word, or null to keep it.
 * `decodings` has one entry for each active dictionary.
 */
export function selectCorrection(
  key: string,
  decodings: readonly Decoding[],
  personalCandidates: readonly Candidate[],
): Candidate | null {
  const literals = decodings.map(({ literal }) => literal);
  if (
    OUTER_APOSTROPHE.test(key) ||
    !literals.some(({ isInAlphabet }) => isInAlphabet) ||
    literals.some(({ entry }) => entry?.isOffensive)
  ) {
    return null;
  }
  const isKnown = literals.some(literal => literal.isKnown);
  // A few personal counts are too little evidence against a dictionary word.
  const [best] = [
    ...selectByLanguage(key, decodings),
    ...(isKnown ? [] : personalCandidates),
  ]
    .filter(
      candidate =>
        candidate.isComplete &&
        candidate.key !== key &&
        !undoesDeliberateInput(key, isKnown, candidate.key),
    )
    .sort(compareCosts);
  // A slip in an offensive word stays as typed instead of becoming a harmless word.
  if (!best || best.isOffensive) {
    return null;
  }
  const costLimit = literals
    .map(({ cost, margin }) => cost - margin)
    .reduce(combineCosts);
  return best.cost < costLimit ? best : null;
}

/** A word of one language is never corrected into another, except to add its accents. */
function selectByLanguage(
  key: string,
  decodings: readonly Decoding[],
): Candidate[] {
  const isNative = ({ literal: { entry } }: Decoding) =>
    entry !== null && entry.frequencyCost <= NATIVE_WORD_COST;
  const hasNativeLanguage = decodings.some(isNative);
  return decodings.flatMap(decoding =>
    !hasNativeLanguage || isNative(decoding)
      ? decoding.candidates
      : decoding.candidates.filter(
          candidate => [...candidate.key].map(getBaseLetter).join('') === key,
        ),
  );
}

/** True when `replacement` drops an apostrophe (`l'homme`) or a known emphasis (`heyy`). */
function undoesDeliberateInput(
  key: string,
  isKnown: boolean,
  replacement: string,
): boolean {
  return (
    (key.includes("'") && !replacement.includes("'")) ||
    (isKnown && replacement === key.replace(FINAL_REPEATS, '$1'))
  );
}
