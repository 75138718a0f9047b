import { LANGUAGE_CODES } from './language-table';
import { isRightToLeft, isRightToLeftText, usesSpaces } from './scripts';

it('writes four languages from right to left', () => {
  expect(LANGUAGE_CODES.filter(isRightToLeft)).toEqual([
    'ar',
    'fa',
    'he',
    'ur',
  ]);
});

it('writes three languages without spaces', () => {
  expect(LANGUAGE_CODES.filter(code => !usesSpaces(code))).toEqual([
    'ja',
    'th',
    'zh',
  ]);
});

it.each([
  ['שלום Dana', true],
  ['12:30 😀 (مرحبا)', true],
  ['Dana שלום', false],
  ['١٢ apples', false],
  ['', false],
])('takes the direction of %s from its first letter', (text, expected) => {
  expect(isRightToLeftText(text)).toBe(expected);
});
