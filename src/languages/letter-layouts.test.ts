import { readFileSync } from 'node:fs';
import { disassemble } from 'es-hangul';
import { toLowerCase } from './casing';
import { isTypingLanguage, LANGUAGE_CODES } from './language-table';
import { getLetterLayout } from './letter-layouts';

const TYPING_LANGUAGES = LANGUAGE_CODES.filter(isTypingLanguage);

/** CLDR writes a set as `[aà b {ch} 가-힣]`, with `\uXXXX` for invisible characters. */
function readExemplarLetters(code) {
  const path = require.resolve(`cldr-misc-full/main/${code}/characters.json`);
  const { exemplarCharacters } = JSON.parse(readFileSync(path, 'utf8')).main[
    code
  ].characters;
  return exemplarCharacters
    .slice(1, -1)
    .replace(/\\u([0-9a-f]{4})/gi, (_, hex) =>
      String.fromCharCode(parseInt(hex, 16)),
    )
    .replace(/(\S)-(\S)/g, (_, first, last) =>
      Array.from(
        { length: last.charCodeAt(0) - first.charCodeAt(0) + 1 },
        (__, offset) => String.fromCharCode(first.charCodeAt(0) + offset),
      ).join(' '),
    )
    .match(/(?<=\{)[^}]+|[^ {}]/gu)
    .map(letter => toLowerCase(letter, code).normalize('NFC'));
}

function listInputs({ rows, comma, period, nativeDigits = '' }) {
  return [...rows.flat(), comma, period]
    .flatMap(key => [key.text, key.shiftedText, ...(key.alternates ?? [])])
    .filter(Boolean)
    .concat([...nativeDigits]);
}

/** The texts of single keys, and what a second key composes from them. */
function listTypableTexts(layout) {
  const inputs = listInputs(layout);
  const composedTexts = inputs.flatMap(word =>
    inputs.map(input => layout.composer?.appendInput(word, input) ?? ''),
  );
  return new Set([...inputs, ...composedTexts.join('')]);
}

/** A letter takes one key or a sequence of keys: one for each jamo or each part of a digraph. */
function canTypeLetter(letter, layout, typableTexts) {
  const isTypedBy = inputs =>
    inputs.every(input => typableTexts.has(input)) &&
    inputs.reduce(
      (word, input) =>
        layout.composer?.appendInput(word, input) ?? word + input,
    ) === letter;
  return [[letter], [...disassemble(letter)], letter.match(/.\p{M}*/gu)].some(
    isTypedBy,
  );
}

describe.each(TYPING_LANGUAGES)('the %s layout', code => {
  const layout = getLetterLayout(code);

  it("types every letter of the language's CLDR exemplar set", () => {
    const typableTexts = listTypableTexts(layout);

    const missingLetters = readExemplarLetters(code).filter(
      letter => !canTypeLetter(letter, layout, typableTexts),
    );

    expect(missingLetters).toEqual([]);
  });

  it('has no key twice', () => {
    const texts = [...layout.rows.flat(), layout.comma, layout.period].map(
      key => key.text,
    );

    expect(texts).toEqual([...new Set(texts)]);
  });

  it('has a shifted text on every key of a shift layer and on no other', () => {
    const hasShiftedText = layout.rows.flat().map(key => !!key.shiftedText);

    expect(new Set(hasShiftedText)).toEqual(
      new Set([layout.shiftMode === 'layer']),
    );
  });

  it('fits 12 keys in a row', () => {
    const keyCounts = layout.rows.map(row => row.length);

    expect(Math.max(...keyCounts)).toBeLessThanOrEqual(12);
  });
});
