import { capitalizeWord, toAllCaps, toLowerCase, toUpperCase } from './casing';

it.each([
  ['tr', 'iı', 'İI'],
  ['en', 'i', 'I'],
  ['de', 'ß', 'ẞ'],
  ['el', 'άςΐ', 'ΆΣΪ'],
] as const)('upper-cases the %s letters %s', (code, text, expectedText) => {
  expect(toUpperCase(text, code)).toBe(expectedText);
});

it.each([
  ['tr', 'IŞIK İyi', 'ışık iyi'],
  ['en', 'I İstanbul', 'i istanbul'],
  ['el', 'ΦΩΣ', 'φως'],
] as const)('lower-cases the %s text %s', (code, text, expectedText) => {
  expect(toLowerCase(text, code)).toBe(expectedText);
});

it('capitalizes a Turkish word with a dotted capital', () => {
  expect(capitalizeWord('iyi', 'tr')).toBe('İyi');
});

it('drops the stress accent from a Greek word in capitals', () => {
  expect(toAllCaps('καλημέρα', 'el')).toBe('ΚΑΛΗΜΕΡΑ');
});
