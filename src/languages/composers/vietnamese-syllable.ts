/** A lower-case Vietnamese syllable, finished or not. */
export interface Syllable {
  onset: string;
  /** The vowels with their circumflex, breve or horn, without the tone mark. */
  nucleus: string;
  coda: string;
  /** A combining tone mark, or the empty string. */
  tone: string;
}

const TONE_MARKS = /[\u0300\u0301\u0303\u0309\u0323]/g;
const MARKED_VOWEL = /[ăâêôơư](?!ơ)/;
const VOWEL = '[aăâeêioôơuưy]';
const ONSET = `ngh?|[cgknpt]h|gi(?=${VOWEL})|qu|tr|[bcdđghklmnprstvx]`;
const SYLLABLE = new RegExp(
  `^(${ONSET})?(?:(${VOWEL}{1,3})(ch|n[gh]|[cmnpt])?)?$`,
);

/** Null when the lower-case `text` cannot be the start of a Vietnamese syllable. */
export function parseSyllable(text: string): Syllable | null {
  const decomposedText = text.normalize('NFD');
  const tones = decomposedText.match(TONE_MARKS) ?? [];
  const match = SYLLABLE.exec(
    decomposedText.replace(TONE_MARKS, '').normalize('NFC'),
  );
  if (!match || tones.length > 1) {
    return null;
  }
  const [, onset = '', nucleus = '', coda = ''] = match;
  return { onset, nucleus, coda, tone: tones[0] ?? '' };
}

/** The traditional placement: `hòa` and `thúy`, but `hoàn` and `khoái`. */
function getToneIndex({ nucleus, coda }: Syllable): number {
  const markedIndex = nucleus.search(MARKED_VOWEL);
  if (markedIndex >= 0) {
    return markedIndex;
  }
  return nucleus.length === 3 || (nucleus.length === 2 && coda !== '') ? 1 : 0;
}

export function formatSyllable(syllable: Syllable): string {
  const { onset, nucleus, coda, tone } = syllable;
  const toneEnd = getToneIndex(syllable) + 1;
  const vowels = nucleus.slice(0, toneEnd) + tone + nucleus.slice(toneEnd);
  return (onset + vowels + coda).normalize('NFC');
}

export function removeVowelMarks(nucleus: string): string {
  return nucleus.normalize('NFD').replace(/\p{M}/gu, '');
}
