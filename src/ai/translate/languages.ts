import type { LanguageCode } from '../../api/types';
import { searchLanguages } from '../../languages/language-table';
import type { LanguagePair } from '../../settings/language-pair';

export type LanguageSide = 'theirLang' | 'myLang';

const MIN_DETECTION_LETTER_COUNT = 6;

/** Two characters of these scripts identify their language. */
const DISTINCTIVE_TEXT = /[\u3040-\u30ff\u4e00-\u9fff\uac00-\ud7a3]{2}/;

/** The language that replies are translated into; null when the user has to pick one. */
export function resolveTheirLanguage(
  { theirLang, myLang }: LanguagePair,
  detectedLang: LanguageCode | null,
): LanguageCode | null {
  const language = theirLang === 'auto' ? detectedLang : theirLang;
  return language === myLang ? null : language;
}

/** False for a message such as `ok`, which many languages share. */
export function isLongEnoughToDetect(text: string): boolean {
  const letterCount = text.match(/[\p{L}\p{M}]/gu)?.length ?? 0;
  return (
    letterCount >= MIN_DETECTION_LETTER_COUNT || DISTINCTIVE_TEXT.test(text)
  );
}

/** The changes for choosing `language` on `side`. Choosing the other side's language swaps them. */
export function chooseLanguage(
  { theirLang, myLang }: LanguagePair,
  side: LanguageSide,
  language: LanguageCode,
): Partial<LanguagePair> {
  if (side === 'myLang') {
    return {
      myLang: language,
      theirLang: language === theirLang ? myLang : theirLang,
    };
  }
  return language === myLang && theirLang !== 'auto'
    ? { theirLang: language, myLang: theirLang }
    : { theirLang: language };
}

/** The picker's languages for `query`. Without a query, the current choice comes first. */
export function listLanguages(
  pair: LanguagePair,
  side: LanguageSide,
  query: string,
): LanguageCode[] {
  const cannotSwap = side === 'theirLang' && pair.theirLang === 'auto';
  const matches = searchLanguages(query).filter(
    language => !(cannotSwap && language === pair.myLang),
  );
  const isCurrent = (language: LanguageCode) => language === pair[side];
  return query === ''
    ? [
        ...matches.filter(isCurrent),
        ...matches.filter(language => !isCurrent(language)),
      ]
    : matches;
}
