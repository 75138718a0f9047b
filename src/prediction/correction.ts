import { compareCosts, type Candidate } from './candidate';
import { combineCosts } from './costs';
import type { Decoding } from './decoder/word-decoder';
import { getBaseLetter } from './folding';
import { CORRECTION_MARGIN } from './parameters';

/** A word at most this costly belongs to a language; rarer ones may be stray foreign text. */
const NATIVE_WORD_COST = 1450;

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
    !literals.some(({ isInAlphabet }) => isInAlphabet) ||
    literals.some(({ entry }) => entry?.isOffensive)
  ) {
    return null;
  }
  const best = [...selectEligible(key, decodings), ...personalCandidates]
    .filter(candidate => candidate.isComplete && candidate.key !== key)
    .sort(compareCosts)[0];
  // A slip in an offensive word stays as typed instead of becoming a harmless word.
  if (!best || best.isOffensive) {
    return null;
  }
  const literalCost = literals.map(({ cost }) => cost).reduce(combineCosts);
  const margin = literals.some(({ entry }) => entry)
    ? CORRECTION_MARGIN.listedWord
    : CORRECTION_MARGIN.unlistedWord;
  return best.cost + margin < literalCost ? best : null;
}

/** A word of one language is never corrected into another, except to add its accents. */
function selectEligible(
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
