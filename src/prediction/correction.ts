import { compareCosts, type Candidate } from './candidate';
import { combineCosts } from './costs';
import type { Literal } from './decoder/literal';
import type { Decoding } from './decoder/word-decoder';
import { getBaseLetter } from './folding';
import { CORRECTION_MARGIN } from './parameters';

/** A word at most this costly belongs to a language; rarer ones may be stray foreign text. */
const NATIVE_WORD_COST = 1450;
/** A quotation mark, a plural possessive or a dropped letter. */
const OUTER_APOSTROPHE = /^'|'$/;
/** The word after an elided one, as in `t'inquiète`. */
const ELIDED_WORD = /'.{3,}$/;
const MAX_SHORT_WORD_LENGTH = 3;
const MAX_SHORT_NAME_COST = 1130;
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
    .map(candidate => ({
      ...candidate,
      cost: candidate.cost + getLengthMargin(key, isKnown, candidate.key),
    }))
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
  const hasNativeLanguage = decodings.some(({ literal }) => isNative(literal));
  return decodings.flatMap(decoding =>
    !hasNativeLanguage || isNative(decoding.literal)
      ? decoding.candidates
      : decoding.candidates.filter(
          candidate => removeAccents(candidate.key) === key,
        ),
  );
}

/** True when `replacement` changes something that nobody types by accident. */
function undoesDeliberateInput(
  key: string,
  isKnown: boolean,
  replacement: string,
): boolean {
  const elided = ELIDED_WORD.exec(key)?.[0];
  const dropsApostrophe = key.includes("'") && !replacement.includes("'");
  const changesElision = elided !== undefined && replacement.endsWith(elided);
  const dropsAccents = replacement === removeAccents(key);
  const dropsEmphasis =
    isKnown && replacement === key.replace(FINAL_REPEATS, '$1');
  return dropsApostrophe || changesElision || dropsAccents || dropsEmphasis;
}

/** Short known words are often clipped or stretched on purpose (`fr`, `oof`). */
function getLengthMargin(
  key: string,
  isKnown: boolean,
  replacement: string,
): number {
  const isResized = replacement.replace(/'/g, '').length !== key.length;
  return isKnown && isResized && key.length <= MAX_SHORT_WORD_LENGTH
    ? CORRECTION_MARGIN.resizedShortWord
    : 0;
}

function removeAccents(key: string): string {
  return [...key].map(getBaseLetter).join('');
}

/** Returns the typed word with the capitals that it lacks (`monday`), or null. */
export function selectCapitalization(
  key: string,
  decodings: readonly Decoding[],
): string | null {
  const literals = decodings.map(({ literal }) => literal).sort(compareCosts);
  const [{ entry }] = literals;
  const isLowerCaseElsewhere = literals.some(
    literal => isNative(literal) && literal.entry?.text === key,
  );
  if (
    !entry ||
    entry.isOffensive ||
    entry.text === key ||
    isLowerCaseElsewhere
  ) {
    return null;
  }
  // Most short strings are the abbreviation of something.
  const isObscure =
    key.length <= MAX_SHORT_WORD_LENGTH &&
    entry.frequencyCost > MAX_SHORT_NAME_COST;
  return isObscure ? null : entry.text;
}

function isNative({ entry }: Literal): boolean {
  return entry !== null && entry.frequencyCost <= NATIVE_WORD_COST;
}
