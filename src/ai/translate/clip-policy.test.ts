import { looksLikeSecret } from './clip-policy';

describe('looksLikeSecret', () => {
  it.each([
    'hunter2',
    'p@ssword',
    '482913',
    'QX7-204',
    'correct-horse-battery',
    'https://example.org/a',
    'jo@example.org',
    ' hunter2\n',
  ])('is true for %j', text => {
    expect(looksLikeSecret(text)).toBe(true);
  });

  it.each(['Hola', 'merci!', "c'est", 'mañana', '¿Qué?', '7時に', 'a las 7'])(
    'is false for %j',
    text => {
      expect(looksLikeSecret(text)).toBe(false);
    },
  );
});
