import type { LanguageCode } from '../api/types';
import { t } from '../i18n';

/** Each language's name in that language. The type check fails when the server's list differs. */
export const NATIVE_NAMES: Record<LanguageCode, string> = {
  ar: 'العربية',
  bg: 'Български',
  bn: 'বাংলা',
  ca: 'Català',
  cs: 'Čeština',
  da: 'Dansk',
  de: 'Deutsch',
  el: 'Ελληνικά',
  en: 'English',
  es: 'Español',
  et: 'Eesti',
  fa: 'فارسی',
  fi: 'Suomi',
  fil: 'Filipino',
  fr: 'Français',
  gu: 'ગુજરાતી',
  he: 'עברית',
  hi: 'हिन्दी',
  hr: 'Hrvatski',
  hu: 'Magyar',
  id: 'Bahasa Indonesia',
  it: 'Italiano',
  ja: '日本語',
  kn: 'ಕನ್ನಡ',
  ko: '한국어',
  lt: 'Lietuvių',
  lv: 'Latviešu',
  ml: 'മലയാളം',
  mr: 'मराठी',
  ms: 'Bahasa Melayu',
  nb: 'Norsk bokmål',
  nl: 'Nederlands',
  pa: 'ਪੰਜਾਬੀ',
  pl: 'Polski',
  pt: 'Português',
  ro: 'Română',
  ru: 'Русский',
  sk: 'Slovenčina',
  sl: 'Slovenščina',
  sr: 'Српски',
  sv: 'Svenska',
  sw: 'Kiswahili',
  ta: 'தமிழ்',
  te: 'తెలుగు',
  th: 'ไทย',
  tr: 'Türkçe',
  uk: 'Українська',
  ur: 'اردو',
  vi: 'Tiếng Việt',
  zh: '中文',
};

export const LANGUAGE_CODES = Object.keys(NATIVE_NAMES) as LanguageCode[];

/** Languages that need a converter, which Keyglot leaves to the phone's other keyboard. */
export type UntypableLanguageCode = 'ja' | 'zh';

export type TypingLanguageCode = Exclude<LanguageCode, UntypableLanguageCode>;

export function isLanguageCode(value: unknown): value is LanguageCode {
  return LANGUAGE_CODES.some(code => code === value);
}

export function isTypingLanguage(value: unknown): value is TypingLanguageCode {
  return isLanguageCode(value) && value !== 'ja' && value !== 'zh';
}

export function getLanguageName(code: LanguageCode): string {
  return t(`language.${code}`);
}

export function foldForSearch(text: string): string {
  return text.trim().normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
}

/** Languages whose name or native name contains `query`, names that start with it first. */
export function searchLanguages(query: string): LanguageCode[] {
  const foldedQuery = foldForSearch(query);
  const getNames = (code: LanguageCode) =>
    [getLanguageName(code), NATIVE_NAMES[code]].map(foldForSearch);
  const getRank = (code: LanguageCode) =>
    getNames(code).some(name => name.startsWith(foldedQuery)) ? 0 : 1;

  return LANGUAGE_CODES.filter(code =>
    getNames(code).some(name => name.includes(foldedQuery)),
  ).sort(
    (left, right) =>
      getRank(left) - getRank(right) ||
      (getLanguageName(left) < getLanguageName(right) ? -1 : 1),
  );
}

/** Subtags that Android reports for languages that we list under another code. */
const LOCALE_ALIASES: Record<string, LanguageCode | undefined> = {
  in: 'id',
  iw: 'he',
  nn: 'nb',
  no: 'nb',
  tl: 'fil',
};

/** The supported languages among BCP 47 `locales`, in order and without duplicates. */
export function matchLocales(locales: readonly string[]): LanguageCode[] {
  const codes = locales
    .map(locale => locale.split('-')[0].toLowerCase())
    .map(subtag => LOCALE_ALIASES[subtag] ?? subtag)
    .filter(isLanguageCode);
  return [...new Set(codes)];
}
