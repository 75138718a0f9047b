import { containsWord } from './clip-policy';

describe('containsWord', () => {
  it.each([
    'hunter2',
    'p@ssword',
    '482913',
    'QX7-204',
    'correct-horse-battery',
    'https://example.org/a',
    'jo@example.org',
    ' hunter2\n',
  ])('is false for %j', text => {
    expect(containsWord(text)).toBe(false);
  });

  it.each(['Hola', 'merci!', "c'est", 'mañana', '¿Qué?', '7時に', 'a las 7'])(
    'is true for %j',
    text => {
      expect(containsWord(text)).toBe(true);
    },
  );
});
