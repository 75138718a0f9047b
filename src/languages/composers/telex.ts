import type { Composer } from '../types';
import {
  formatSyllable,
  parseSyllable,
  removeVowelMarks,
  type Syllable,
} from './vietnamese-syllable';

const TONES_BY_KEY: Record<string, string | undefined> = {
  f: '\u0300',
  j: '\u0323',
  r: '\u0309',
  s: '\u0301',
  x: '\u0303',
  z: '',
};

/** The vowel groups that each key produces from the same vowels without their marks. */
const NUCLEI_BY_KEY: Record<string, readonly string[] | undefined> = {
  a: ['â', 'âu', 'ây', 'uâ', 'uây'],
  e: ['ê', 'êu', 'iê', 'iêu', 'uê', 'uyê', 'yê', 'yêu'],
  o: ['ô', 'ôi', 'uô', 'uôi'],
  w: ['ă', 'oă', 'ơ', 'ơi', 'ư', 'ưa', 'ưi', 'ưu', 'ươ', 'ươi', 'ươu'],
};

/** Onsets of the open syllables in `uơ`, such as `thuở` and `huơ`. */
const ONSETS_BEFORE_OPEN_UO = ['h', 'kh', 'th'];

// Each `apply` function returns the new text, or null when `key` is an ordinary letter there.
// A key that repeats its own mark removes the mark and types the letter.

function applyTone(syllable: Syllable, key: string): string | null {
  const tone = TONES_BY_KEY[key];
  if (tone === undefined || syllable.nucleus === '') {
    return null;
  }
  return tone === syllable.tone
    ? formatSyllable({ ...syllable, tone: '' }) + key
    : formatSyllable({ ...syllable, tone });
}

function applyStroke(syllable: Syllable, key: string): string | null {
  if (key === 'd' && syllable.onset === 'd') {
    return formatSyllable({ ...syllable, onset: 'đ' });
  }
  if (key === 'd' && syllable.onset === 'đ') {
    return formatSyllable({ ...syllable, onset: 'd' }) + key;
  }
  return null;
}

/** `w` on its own types `ư`, and a second `w` turns that into the letter w. */
function applyLoneHorn(syllable: Syllable, key: string): string | null {
  const { onset, nucleus, coda, tone } = syllable;
  if (key !== 'w') {
    return null;
  }
  if (nucleus === '' || onset + nucleus + coda + tone === 'gi') {
    return `${onset}${nucleus}ư`;
  }
  return nucleus + coda + tone === 'ư' ? `${onset}w` : null;
}

function applyVowelMark(syllable: Syllable, key: string): string | null {
  const plainNucleus = removeVowelMarks(syllable.nucleus);
  const nucleus = NUCLEI_BY_KEY[key]?.find(
    candidate => removeVowelMarks(candidate) === plainNucleus,
  );
  if (nucleus === undefined) {
    return null;
  }
  if (nucleus === syllable.nucleus) {
    return formatSyllable({ ...syllable, nucleus: plainNucleus }) + key;
  }
  const isOpenUo =
    key === 'w' &&
    syllable.nucleus + syllable.coda === 'uo' &&
    ONSETS_BEFORE_OPEN_UO.includes(syllable.onset);
  return formatSyllable({ ...syllable, nucleus: isOpenUo ? 'uơ' : nucleus });
}

/** Moves the tone mark to its vowel, and completes `ươ` once a letter follows it. */
function normalizeSpelling(text: string): string {
  const syllable = parseSyllable(text);
  if (!syllable) {
    return text;
  }
  const isClosed = syllable.nucleus.length === 3 || syllable.coda !== '';
  const nucleus = isClosed
    ? syllable.nucleus.replace(/^(ưo|uơ)/, 'ươ')
    : syllable.nucleus;
  return formatSyllable({ ...syllable, nucleus });
}

function copyCase(text: string, template: string): string {
  return text.replace(/./g, (letter, index: number) =>
    template.charAt(index) === template.charAt(index).toLowerCase()
      ? letter
      : letter.toUpperCase(),
  );
}

/** Vietnamese Telex input. Keys are ordinary letters in a word that cannot be Vietnamese. */
export const telexComposer: Composer = {
  reopensText: true,

  appendInput(word, input) {
    const key = input.toLowerCase();
    const syllable = parseSyllable(word.toLowerCase());
    if (!syllable) {
      return word + input;
    }
    const text =
      applyTone(syllable, key) ??
      applyStroke(syllable, key) ??
      applyLoneHorn(syllable, key) ??
      applyVowelMark(syllable, key) ??
      normalizeSpelling(word.toLowerCase() + key);
    return copyCase(text, word + input);
  },

  removeInput(word) {
    const remainder = [...word].slice(0, -1).join('');
    return parseSyllable(word.toLowerCase())
      ? copyCase(normalizeSpelling(remainder.toLowerCase()), remainder)
      : remainder;
  },
};
