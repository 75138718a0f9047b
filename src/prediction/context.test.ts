import { parseContext } from './context';

test.each([
  ['', []],
  ["Well, I don't ", ['Well', 'I', "don't"]],
  ['Done. See you', ['See', 'you']],
  ['first line\n', []],
  ['Hola, ¿cómo ', ['cómo']],
  ['ठीक है। कल ', ['कल']],
])('finds the words of the last sentence in %j', (text, expected) => {
  expect(parseContext(text).words).toEqual(expected);
});

test.each([
  ['Sure, ', true],
  ['Sure, I ', false],
])('tells whether %j ends in a pause', (text, expected) => {
  expect(parseContext(text).isAfterPause).toBe(expected);
});
