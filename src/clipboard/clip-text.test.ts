import { createPreview } from './clip-text';

test('a preview puts the text on one line', () => {
  expect(createPreview('\n  Hi,\r\n\r\n- milk \n')).toBe('Hi, - milk');
});

test('a preview of long text is bounded and ends on a whole character', () => {
  expect(createPreview(`a${'😀'.repeat(10_000)}`)).toBe(`a${'😀'.repeat(149)}`);
});
