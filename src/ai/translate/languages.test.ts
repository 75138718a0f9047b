import {
  chooseLanguage,
  isLongEnoughToDetect,
  listLanguages,
  resolveTheirLanguage,
} from './languages';

const SPANISH_PAIR = {
  theirLang: 'es',
  myLang: 'en',
  translationModeOn: true,
} as const;
const AUTO_PAIR = { ...SPANISH_PAIR, theirLang: 'auto' } as const;

describe('resolveTheirLanguage', () => {
  it.each([
    ['prefers the chosen language', SPANISH_PAIR, 'fr', 'es'],
    ['uses the detected language on auto', AUTO_PAIR, 'fr', 'fr'],
    ['has none before a detection', AUTO_PAIR, null, null],
    ['never gives my own language', AUTO_PAIR, 'en', null],
  ])('%s', (_title, pair, detectedLang, expected) => {
    expect(resolveTheirLanguage(pair, detectedLang)).toBe(expected);
  });
});

describe('isLongEnoughToDetect', () => {
  it.each([
    ['ok', false],
    ['haha 😂😂😂', false],
    ['19:30', false],
    ['Gracias', true],
    ['नमस्ते', true],
    ['你好', true],
  ])('for %j is %s', (text, expected) => {
    expect(isLongEnoughToDetect(text)).toBe(expected);
  });
});

describe('chooseLanguage', () => {
  it.each([
    ['theirLang', 'en'],
    ['myLang', 'es'],
  ])('swaps the pair when %s becomes the other side', (side, language) => {
    expect(chooseLanguage(SPANISH_PAIR, side, language)).toEqual({
      theirLang: 'en',
      myLang: 'es',
    });
  });
});

describe('listLanguages', () => {
  it('lists all 50 languages', () => {
    expect(listLanguages(SPANISH_PAIR, 'theirLang', '')).toHaveLength(50);
  });

  it('starts with the current choice', () => {
    expect(listLanguages(SPANISH_PAIR, 'theirLang', '')[0]).toBe('es');
  });

  it('omits my language when there is no language to swap it with', () => {
    expect(listLanguages(AUTO_PAIR, 'theirLang', '')).not.toContain('en');
  });
});
