import fc from 'fast-check';
import {
  getCenterTaps,
  openPredictor,
  QWERTY_CENTERS,
} from '../../tools/benchmarks/typing/engine';
import type { Predictor } from './types';

let predictor: Predictor;

beforeAll(async () => {
  predictor = await openPredictor(['en']);
});

function predict(typed: string, context = '', taps = getCenterTaps(typed)) {
  return predictor.predict({ context, typed, taps });
}

describe('autocorrect', () => {
  test.each([
    ['a neighbouring key', 'hwllo', 'hello'],
    ['a missed letter', 'somthing', 'something'],
    ['an extra letter', 'peoplke', 'people'],
    ['swapped letters', 'teh', 'the'],
    ['a wrong vowel', 'definately', 'definitely'],
    ['two spelling errors', 'tommorow', 'tomorrow'],
    ['a missed apostrophe', 'dont', "don't"],
    ['a contraction that spells a rare word', 'cant', "can't"],
    ['the pronoun I', 'i', 'I'],
    ['a missed capital', 'monday', 'Monday'],
    ['an inner capital', 'iphone', 'iPhone'],
    ['a missed space', 'inthe', 'in the'],
    ['a letter hit instead of Space', 'inbthe', 'in the'],
    ['a missed space before a contraction', 'idont', "I don't"],
    ['a capitalized word', 'Dont', "Don't"],
    ['a word in capitals', 'DONT', "DON'T"],
  ])('fixes %s', (_, typed, expected) => {
    expect(predict(typed).correction).toBe(expected);
  });

  test.each([
    ['a common word', 'well'],
    ['a rare word', 'sesquipedalian'],
    ['an invented word', 'blorvex'],
    ['a new word that spells two others', 'zanzibarian'],
    ['a chat abbreviation', 'thx'],
    ['a letter used as a word', 'u'],
    ['a clipped short word', 'fr'],
    ['an obscure abbreviation in lower case', 'pw'],
    ['emphasis', 'heyy'],
    ['an unknown acronym', 'CSRF'],
    ['a word with a digit', 'b2b'],
    ['a plural possessive', "dogs'"],
    ['a curly apostrophe', 'don’t'],
    ['another script', 'привет'],
    ['an offensive word', 'shit'],
    ['a slip in an offensive word', 'fuvk'],
  ])('keeps %s', (_, typed) => {
    expect(predict(typed).correction).toBeNull();
  });

  test.each([
    ['wirk', 'work'],
    ['Wirk', null],
  ])('reads a capital inside a sentence as a name: %s', (typed, expected) => {
    expect(predict(typed, 'I met ').correction).toBe(expected);
  });

  test.each([
    [4.55, 3.2, 'for'],
    [5.3, 3.95, 'got'],
  ])('decides by the touch points: g at %d, r at %d', (gX, rX, expected) => {
    const taps = [{ x: gX, y: 1.5 }, null, { x: rX, y: 0.5 }];

    expect(predict('gor', '', taps).correction).toBe(expected);
  });

  test.each([
    ['I would ', 'like'],
    ['a straight ', 'line'],
  ])('decides between words by the context "%s"', (context, expected) => {
    expect(predict('lie', context).candidates[0]).toBe(expected);
  });

  test('ranks the pending correction first', () => {
    const { candidates, correction } = predict('wich');

    expect(candidates[0]).toBe(correction);
  });
});

describe('candidates', () => {
  test('completes a prefix', () => {
    expect(predict('tomor').candidates[0]).toBe('tomorrow');
  });

  test('completes a prefix that has a slip', () => {
    expect(predict('restaue').candidates).toContain('restaurant');
  });

  test('offers the capitals that it does not apply', () => {
    expect(predict('uk', 'in the ').candidates).toContain('UK');
  });

  test('does not commit a completion', () => {
    expect(predict('restau').correction).toBeNull();
  });

  test('predicts the next word from the last two', () => {
    expect(predict('', 'How are ').candidates[0]).toBe('you');
  });

  test('ignores the previous sentence', () => {
    expect(predict('', 'Thank you. ')).toEqual(predict('', ''));
  });

  test('never offers an offensive word', () => {
    expect(predict('fuc', 'what the ').candidates).not.toContain('fuck');
  });

  test('offers nothing far-fetched for a likely word', () => {
    expect(predict('leave', 'should we ').candidates).not.toContain(
      'Leavenworth',
    );
  });

  test('returns nothing for a 60-letter word', () => {
    expect(predict('abc'.repeat(20))).toEqual({
      candidates: [],
      correction: null,
    });
  });
});

describe('any input', () => {
  const options = { seed: 5, numRuns: 60 };
  const letters = fc.string({
    unit: fc.constantFrom(...QWERTY_CENTERS.keys(), "'"),
    maxLength: 8,
  });

  test('gives the same result whatever was typed before', () => {
    fc.assert(
      fc.property(letters, letters, letters, (prefix, ending, otherEnding) => {
        predict('');
        const expected = predict(prefix + ending);
        predict(prefix + otherEnding, 'some other ');

        expect(predict(prefix + ending)).toEqual(expected);
      }),
      options,
    );
  });

  test('never lists the typed text, with or without taps', () => {
    const text = fc.oneof(letters, fc.string({ unit: 'binary' }));

    fc.assert(
      fc.property(text, text, (typed, context) => {
        expect(predict(typed, context, []).candidates).not.toContain(typed);
      }),
      options,
    );
  });
});
