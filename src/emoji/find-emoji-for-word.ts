import type { LanguageCode } from '../api/types';
import { getEmojiLocale } from './generated/locales';

/** The emoji that `word` names in `language`, for the suggestion strip. One table lookup. */
export function findEmojiForWord(
  word: string,
  language: LanguageCode = 'en',
): string | null {
  const emoji = getEmojiLocale(language)?.emojiByWord[word.toLowerCase()];
  // A word such as "constructor" finds an inherited property.
  return typeof emoji === 'string' ? emoji : null;
}
