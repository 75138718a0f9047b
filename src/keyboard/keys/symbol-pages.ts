import type { TypingLanguageCode } from '../../languages/language-table';
import { getLetterLayout } from '../../languages/letter-layouts';
import { getScript, isRightToLeft } from '../../languages/scripts';
import { createCharacterKey } from './key-rows';
import type { CharacterKey } from './key-types';

const PAGES = {
  symbols: ['1234567890', '@#$_&-+()/', '*"\':;!?'],
  moreSymbols: ['~`|•√π÷×§∆', '£€¥^°={}\\%', '©®™<>[]'],
};

const ALTERNATES: Record<string, string | undefined> = {
  '1': '¹½⅓¼',
  '2': '²⅔',
  '3': '³¾',
  '0': '°∅',
  '#': '№',
  $: '€£¥₹₽₩₺₴₪₫฿¢',
  '&': '%',
  '-': '–—·',
  '+': '=±',
  '(': '[{<',
  ')': ']}>',
  '/': '\\|',
  '*': '†‡★',
  '"': '“”„«»',
  "'": '‘’‚‹›',
  '!': '¡',
  '?': '¿',
  '؟': '?',
  '؛': ';',
  '=': '≠≈∞',
  '%': '‰',
  '<': '≤«',
  '>': '≥»',
  '^': '←↑↓→',
};

const ARABIC_FORMS: Record<string, string | undefined> = { '?': '؟', ';': '؛' };

const BRACKET_PAIRS = ['()', '[]', '{}', '<>'];

function mirrorBracket(symbol: string): string {
  const pair = BRACKET_PAIRS.find(brackets => brackets.includes(symbol));
  return pair ? pair.replace(symbol, '') : symbol;
}

function createSymbolKey(
  symbol: string,
  language: TypingLanguageCode,
): CharacterKey {
  const label =
    getScript(language) === 'arabic' ? ARABIC_FORMS[symbol] ?? symbol : symbol;
  // Right-to-left text mirrors brackets, so the key that looks like `)` types the opening one.
  const text = isRightToLeft(language) ? mirrorBracket(label) : label;
  const nativeDigit = getLetterLayout(language).nativeDigits?.[Number(symbol)];
  return createCharacterKey(text, {
    label,
    hint: nativeDigit,
    alternates: [...(nativeDigit ?? ''), ...(ALTERNATES[text] ?? '')],
  });
}

export function createSymbolRows(
  page: keyof typeof PAGES,
  language: TypingLanguageCode,
): CharacterKey[][] {
  return PAGES[page].map(row =>
    Array.from(row, symbol => createSymbolKey(symbol, language)),
  );
}
