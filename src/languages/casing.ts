import type { LanguageCode } from '../api/types';

/** Lower-case letters whose default upper case is wrong for a key or longer than one character. */
const UPPER_CASE_EXCEPTIONS: Record<string, string> = {
  ß: 'ẞ',
  ΐ: 'Ϊ',
  ΰ: 'Ϋ',
};

/** Upper-cases each character to exactly one character, so indexes into `text` stay valid. */
export function toUpperCase(text: string, code: LanguageCode): string {
  const dottedText = code === 'tr' ? text.replace(/i/g, 'İ') : text;
  return dottedText
    .replace(/[ßΐΰ]/g, letter => UPPER_CASE_EXCEPTIONS[letter])
    .toUpperCase();
}

/** Lower-cases `text`. `İ` becomes a plain `i` in every language. */
export function toLowerCase(text: string, code: LanguageCode): string {
  const dotlessText = code === 'tr' ? text.replace(/I/g, 'ı') : text;
  return dotlessText.replace(/İ/g, 'i').toLowerCase();
}

export function capitalizeWord(word: string, code: LanguageCode): string {
  return toUpperCase(word.slice(0, 1), code) + word.slice(1);
}

/** A whole word in capitals. Greek drops the stress accent there, unlike on a single key. */
export function toAllCaps(word: string, code: LanguageCode): string {
  const upperCaseWord = toUpperCase(word, code);
  return code === 'el'
    ? upperCaseWord
        .normalize('NFD')
        .replace(/\u0301/g, '')
        .normalize('NFC')
    : upperCaseWord;
}
