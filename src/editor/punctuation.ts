import type { TypingLanguageCode } from '../languages/language-table';

/** With the Arabic, Urdu and Indic forms. */
const CLAUSE_ENDS = '.,!?;:…،؛؟۔।';
const CLOSING_BRACKETS = ')]}';
const CLOSING_QUOTES = '"”»';
/** Terminators that also occur inside addresses, such as `jo.li` and `https://`. */
const ADDRESS_SEPARATORS = '.:';
const ADDRESS_CHARACTER = /[\p{L}\p{N}/@_-]/u;
const EMOTICON_STARTS = ':;';
/** Marks that may follow a space. `;` is the Greek question mark. */
const SPACED_MARKS: Partial<Record<TypingLanguageCode, string>> = {
  el: ':',
  fr: ':;!?',
};

function isOneOf(characters: string, text: string): boolean {
  return text.length === 1 && characters.includes(text);
}

export function isClosingPunctuation(text: string): boolean {
  return isOneOf(CLAUSE_ENDS + CLOSING_BRACKETS + CLOSING_QUOTES, text);
}

/** True when `input` ends a word, so that its correction applies. */
export function isWordTerminator(input: string): boolean {
  return isOneOf(' \n', input) || isClosingPunctuation(input);
}

/** True when `input` after `terminator` shows that the word before them starts an address. */
export function continuesAddress(terminator: string, input: string): boolean {
  return (
    isOneOf(ADDRESS_SEPARATORS, terminator) && ADDRESS_CHARACTER.test(input)
  );
}

function closesQuotation(input: string, before: string): boolean {
  const line = before.slice(before.lastIndexOf('\n') + 1);
  return input === '"' && line.split('"').length % 2 === 0;
}

/** True when `input` takes the position of the space that a suggestion added to `before`. */
export function replacesAutomaticSpace(
  input: string,
  before: string,
  language: TypingLanguageCode,
): boolean {
  const spacedMarks = SPACED_MARKS[language] ?? EMOTICON_STARTS;
  return (
    (isOneOf(`${CLAUSE_ENDS}${CLOSING_BRACKETS}\n`, input) &&
      !spacedMarks.includes(input)) ||
    closesQuotation(input, before)
  );
}

/** True when a full stop may replace the single space that ends `before`. */
export function acceptsFullStop(before: string): boolean {
  const character = before.slice(-2, -1);
  return (
    before.endsWith(' ') &&
    character.trim() !== '' &&
    !isOneOf(`${CLAUSE_ENDS}¿¡(-`, character)
  );
}
