import type { LanguageCode } from '../api/types';

export type Script =
  | 'arabic'
  | 'bengali'
  | 'cyrillic'
  | 'devanagari'
  | 'greek'
  | 'gujarati'
  | 'gurmukhi'
  | 'han'
  | 'hangul'
  | 'hebrew'
  | 'japanese'
  | 'kannada'
  | 'latin'
  | 'malayalam'
  | 'tamil'
  | 'telugu'
  | 'thai';

const NON_LATIN_SCRIPTS: Partial<Record<LanguageCode, Script>> = {
  ar: 'arabic',
  bg: 'cyrillic',
  bn: 'bengali',
  el: 'greek',
  fa: 'arabic',
  gu: 'gujarati',
  he: 'hebrew',
  hi: 'devanagari',
  ja: 'japanese',
  kn: 'kannada',
  ko: 'hangul',
  ml: 'malayalam',
  mr: 'devanagari',
  pa: 'gurmukhi',
  ru: 'cyrillic',
  sr: 'cyrillic',
  ta: 'tamil',
  te: 'telugu',
  th: 'thai',
  uk: 'cyrillic',
  ur: 'arabic',
  zh: 'han',
};

const SCRIPTS_WITHOUT_SPACES: readonly Script[] = ['han', 'japanese', 'thai'];

/** A letter, or a left-to-right, right-to-left or Arabic letter mark. */
const STRONG_CHARACTER = /[\p{L}\u200e\u200f\u061c]/u;
const RIGHT_TO_LEFT_CHARACTER =
  /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc]/;

export function getScript(code: LanguageCode): Script {
  return NON_LATIN_SCRIPTS[code] ?? 'latin';
}

export function isRightToLeft(code: LanguageCode): boolean {
  const script = getScript(code);
  return script === 'arabic' || script === 'hebrew';
}

/** The direction of the first strong character of `text`; false when it has none. */
export function isRightToLeftText(text: string): boolean {
  const match = STRONG_CHARACTER.exec(text);
  return match !== null && RIGHT_TO_LEFT_CHARACTER.test(match[0]);
}

/** False for a language that writes no spaces between words. */
export function usesSpaces(code: LanguageCode): boolean {
  return !SCRIPTS_WITHOUT_SPACES.includes(getScript(code));
}
