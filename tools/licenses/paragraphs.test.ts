import { splitParagraphs } from './paragraphs';

it.each([
  ['joins wrapped lines', 'one\r\ntwo\r\n\r\nthree\n', ['one two', 'three']],
  ['keeps list items apart', '- one\n  two\n- three', ['- one two\n- three']],
  ['drops Markdown marks', '## Title\n\n```text\nbody\n```', ['Title', 'body']],
  [
    'keeps the address of a link',
    '[a](https://a.example)',
    ['a (https://a.example)'],
  ],
])('%s', (_title, text, expected) => {
  expect(splitParagraphs(text)).toEqual(expected);
});
