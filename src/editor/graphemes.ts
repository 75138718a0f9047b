import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** Below the combining diacritics, only CR LF is a grapheme of several units. */
const FIRST_COMBINING_CODE = 0x300;

/** Marks of scripts in which a vowel sign is typed, and so deleted, by itself. */
const TRAILING_SCRIPT_SIGN = /[\u0590-\u0eff\u200c\u200d]$/;

export function getFirstGrapheme(text: string): string {
  const [grapheme = ''] = splitGraphemes(text);
  return grapheme;
}

export function getLastGrapheme(text: string): string {
  const isSingleUnit =
    text.charCodeAt(text.length - 1) < FIRST_COMBINING_CODE &&
    !text.endsWith('\r\n');
  return isSingleUnit ? text.slice(-1) : [...splitGraphemes(text)].pop() ?? '';
}

/** What one backspace removes from the end of `text`: a grapheme, or one sign of a syllable. */
export function getBackspaceUnit(text: string): string {
  return TRAILING_SCRIPT_SIGN.test(text.slice(-1))
    ? text.slice(-1)
    : getLastGrapheme(text);
}
