import { createTestPhone } from '../../dev/testing/test-phone';
import {
  getCenterTaps,
  openPredictor,
} from '../../tools/benchmarks/typing/engine';
import type { LanguageCode } from '../api/types';
import { createVocabulary } from './vocabulary/vocabulary';

/** Returns a predictor whose user has typed `sentence` `useCount` times. */
async function openAfterTyping(
  sentence: string,
  useCount: number,
  language: LanguageCode = 'en',
) {
  const vocabulary = createVocabulary((await createTestPhone()).services);
  await vocabulary.load();
  const words = sentence.split(' ');
  for (let use = 0; use < useCount; use++) {
    words.forEach((word, index) =>
      vocabulary.recordUse({
        word,
        previousWord: words[index - 1] ?? null,
        source: 'typed',
      }),
    );
  }
  await vocabulary.flush();
  const predictor = await openPredictor([language], vocabulary);
  const predict = (typed: string, context = '') =>
    predictor.predict({ context, typed, taps: getCenterTaps(typed) });
  return { vocabulary, predict };
}

test('offers a word that was typed twice among the first three', async () => {
  const { predict } = await openAfterTyping('blorvex', 2);

  expect(predict('blo').candidates.slice(0, 3)).toContain('blorvex');
});

test('does not offer a word that was typed once', async () => {
  const { predict } = await openAfterTyping('blorvex', 1);

  expect(predict('blorv').candidates).not.toContain('blorvex');
});

test("offers a name in the user's own case", async () => {
  const { predict } = await openAfterTyping('ask Mark', 2);

  expect(predict('mar', 'ask ').candidates[0]).toBe('Mark');
});

test('corrects a slip in a learned word', async () => {
  const { predict } = await openAfterTyping('blorvex', 2);

  expect(predict('blorvez').correction).toBe('blorvex');
});

test('does not correct a learned word', async () => {
  const { predict } = await openAfterTyping('teh', 2);

  expect(predict('teh').correction).toBeNull();
});

test('does not correct a dictionary word into a learned one', async () => {
  const { predict } = await openAfterTyping('my cae', 20);

  expect(predict('car', 'my ').correction).toBeNull();
});

test('keeps the capital of a word that was learned at sentence starts', async () => {
  const { predict } = await openAfterTyping('Monday', 2);

  expect(predict('monday', 'on ').correction).toBe('Monday');
});

test("predicts the user's own next word", async () => {
  const { predict } = await openAfterTyping('blorvex meeting', 3);

  expect(predict('', 'the blorvex ').candidates[0]).toBe('meeting');
});

test('offers a habitual phrase', async () => {
  const { predict } = await openAfterTyping('blorvex sprint review', 3);

  expect(predict('blorv').candidates).toContain('blorvex sprint review');
});

test('does not offer a forgotten phrase', async () => {
  const { vocabulary, predict } = await openAfterTyping('blorvex review', 3);

  await vocabulary.forgetWord('blorvex review');

  expect(predict('blorv').candidates).not.toContain('blorvex review');
});

test('does not offer a learned offensive word', async () => {
  const { predict } = await openAfterTyping('holy shit', 5);

  expect(predict('', 'holy ').candidates).not.toContain('shit');
});

test('completes learned words in a language without a dictionary', async () => {
  const { predict } = await openAfterTyping('habari', 2, 'sw');

  expect(predict('hab').candidates).toEqual(['habari']);
});

test('neither offers nor applies a forgotten dictionary word', async () => {
  const { vocabulary, predict } = await openAfterTyping('', 0);

  await vocabulary.forgetWord('TV');

  expect(predict('tv')).toEqual({
    candidates: expect.not.arrayContaining(['TV']),
    correction: null,
  });
});
