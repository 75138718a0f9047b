import { bundledDictionaries } from '../../dev/testing/assets';
import {
  EMPTY_VOCABULARY,
  openPredictor,
  QWERTY_CENTERS,
} from '../../tools/benchmarks/typing/engine';
import { getKeyCenters } from '../keyboard/keys/key-geometry';
import { getTextLayout } from '../keyboard/keys/key-layout';
import type { TypingLanguageCode } from '../languages/language-table';
import { createPredictor } from './predictor';

async function predict(
  languages: TypingLanguageCode[],
  typed: string,
  context = '',
) {
  const keyCenters = getKeyCenters(getTextLayout(languages[0]));
  const predictor = await openPredictor(
    languages,
    EMPTY_VOCABULARY,
    keyCenters,
  );
  return predictor.predict({ context, typed, taps: [] });
}

describe('one language', () => {
  test.each<[TypingLanguageCode, string, string]>([
    ['es', 'manana', 'mañana'],
    ['fr', 'deja', 'déjà'],
    ['de', 'schlussel', 'Schlüssel'],
    ['de', 'gross', 'groß'],
    ['de', 'fuer', 'für'],
    ['tr', 'istanbul', 'İstanbul'],
    ['tr', 'Nasilsin', 'Nasılsın'],
    ['ru', 'спасиьо', 'спасибо'],
    ['el', 'ευχαριστω', 'ευχαριστώ'],
  ])('corrects in %s: %s', async (language, typed, expected) => {
    expect((await predict([language], typed)).correction).toBe(expected);
  });

  test.each<[TypingLanguageCode, string]>([
    ['es', 'esta'],
    ['fr', "t'inquiète"],
    ['vi', 'tẽt'],
    ['de', 'Datenbankbenutzer'],
    ['fr', "l'hippopotame"],
    ['ko', '감사합니디'],
    ['th', 'สวัสดึ'],
    ['sw', 'teh'],
  ])('keeps in %s: %s', async (language, typed) => {
    expect((await predict([language], typed, 'x ')).correction).toBeNull();
  });

  test('does not correct by dropping a typed accent', async () => {
    expect((await predict(['es'], 'sabés')).correction).not.toBe('sabes');
  });

  test('does not predict a Korean particle as the next word', async () => {
    expect((await predict(['ko'], '', '사람 ')).candidates).toEqual([]);
  });

  test('completes an unfinished Hangul syllable', async () => {
    expect((await predict(['ko'], '사라')).candidates).toContain('사람');
  });
});

describe('two languages', () => {
  test.each([
    ['tomor', 'tomorrow'],
    ['graci', 'gracias'],
  ])('completes %s from either', async (typed, expected) => {
    expect((await predict(['en', 'es'], typed)).candidates).toContain(expected);
  });

  test('keeps a Spanish word in an English sentence', async () => {
    expect((await predict(['en', 'es'], 'con', 'I ')).correction).toBeNull();
  });

  test('keeps an English word in a Spanish sentence', async () => {
    const { correction } = await predict(['es', 'en'], 'cash', 'voy a mi ');

    expect(correction).toBeNull();
  });

  test('does not capitalize a word that is lower case in the other language', async () => {
    const { correction } = await predict(['de', 'en'], 'see', 'Ich bin da, ');

    expect(correction).toBeNull();
  });

  test('predicts in the language of the context', async () => {
    const { candidates } = await predict(['en', 'es'], 'p', 'no sé qué hacer ');

    expect(candidates).toContain('para');
  });

  test('corrects nothing when the second language has no dictionary', async () => {
    expect((await predict(['en', 'sw'], 'wewe')).correction).toBeNull();
  });
});

describe('loading', () => {
  const input = { context: '', typed: 'teh', taps: [] };

  test('predicts nothing before a language is set', () => {
    const predictor = createPredictor(bundledDictionaries, EMPTY_VOCABULARY);

    expect(predictor.predict(input).candidates).toEqual([]);
  });

  test('loads an active dictionary once', async () => {
    const load = jest.fn(bundledDictionaries.load);
    const predictor = createPredictor({ load }, EMPTY_VOCABULARY);

    await predictor.setLanguages(['en'], QWERTY_CENTERS);
    await predictor.setLanguages(['es', 'en'], QWERTY_CENTERS);

    expect(load.mock.calls).toEqual([['en'], ['es']]);
  });

  test('keeps the last language set when an earlier one loads later', async () => {
    let finishLoading = (_: ArrayBuffer | null) => {};
    const load = jest
      .fn(bundledDictionaries.load)
      .mockReturnValueOnce(new Promise(resolve => (finishLoading = resolve)));
    const predictor = createPredictor({ load }, EMPTY_VOCABULARY);

    const earlier = predictor.setLanguages(['sw'], QWERTY_CENTERS);
    await predictor.setLanguages(['en'], QWERTY_CENTERS);
    finishLoading(null);
    await earlier;

    expect(predictor.predict(input).correction).toBe('the');
  });

  test('rejects when the file is damaged', async () => {
    const load = async () => new ArrayBuffer(16);
    const predictor = createPredictor({ load }, EMPTY_VOCABULARY);

    await expect(
      predictor.setLanguages(['en'], QWERTY_CENTERS),
    ).rejects.toThrow('does not start with "KGDC"');
  });
});
