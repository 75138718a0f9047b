import { disassemble } from 'es-hangul';
import fc from 'fast-check';
import { hangulComposer } from './hangul';
import { tamilComposer } from './tamil';
import { telexComposer } from './telex';

function typeKeys(composer, keys) {
  return [...keys].reduce((word, key) => composer.appendInput(word, key), '');
}

describe('Korean two-set input', () => {
  it.each([
    ['builds syllables', 'ㅇㅏㄴㄴㅕㅇ', '안녕'],
    ['moves a final consonant to the next vowel', 'ㅎㅏㅅㅔㅇㅛ', '하세요'],
    ['joins two vowels', 'ㄱㅗㅐㄴㅊㅏㄴㅎㅇㅏ', '괜찮아'],
    ['splits a double final consonant before a vowel', 'ㅇㅣㄹㄱㅓ', '일거'],
    ['keeps a tense final consonant', 'ㅇㅣㅆㅇㅓ', '있어'],
    [
      'starts a syllable with a consonant that is never final',
      'ㅇㅓㄸㅐ',
      '어때',
    ],
    ['leaves repeated consonants apart', 'ㅋㅋㅋ', 'ㅋㅋㅋ'],
    ['leaves repeated vowels apart', 'ㅈㅛㅠㅠ', '죠ㅠㅠ'],
    ['starts a syllable after a lone double vowel', 'ㅗㅏㄱㅏ', 'ㅘ가'],
    ['composes after Latin letters', 'PCㅂㅏㅇ', 'PC방'],
    ['appends a digit', 'ㅈㅔ1', '제1'],
  ])('%s', (_title, keys, expectedWord) => {
    expect(typeKeys(hangulComposer, keys)).toBe(expectedWord);
  });

  it('keeps every jamo of any key sequence', () => {
    const key = fc.constantFrom(
      ...'ㅂㅈㄷㄱㅅㅛㅕㅑㅐㅔㅁㄴㅇㄹㅎㅗㅓㅏㅣㅋㅌㅊㅍㅠㅜㅡㅃㅉㄸㄲㅆㅒㅖ',
    );

    fc.assert(
      fc.property(fc.string({ unit: key }), keys => {
        expect(disassemble(typeKeys(hangulComposer, keys))).toBe(keys);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  it.each([
    ['안녕', '안녀'],
    ['안녀', '안ㄴ'],
    ['안ㄴ', '안'],
    ['값', '갑'],
    ['과', '고'],
    ['있', '이'],
    ['PC', 'P'],
    ['', ''],
  ])('removes one jamo from %s', (word, expectedWord) => {
    expect(hangulComposer.removeInput(word)).toBe(expectedWord);
  });
});

describe('Vietnamese Telex input', () => {
  it.each([
    ['tieengs', 'tiếng'],
    ['Vieetj', 'Việt'],
    ['VIEEJT', 'VIỆT'],
    ['dduwowcj', 'được'],
    ['dduowcj', 'được'],
    ['dduwocj', 'được'],
    ['duocdwj', 'được'],
    ['nguoiwf', 'người'],
    ['thuowr', 'thuở'],
    ['thuowng', 'thương'],
    ['hoaf', 'hòa'],
    ['hofan', 'hoàn'],
    ['khoais', 'khoái'],
    ['quas', 'quá'],
    ['gif', 'gì'],
    ['giaf', 'già'],
    ['giwax', 'giữa'],
    ['nguyeenx', 'nguyễn'],
    ['muaw', 'mưa'],
    ['hoawcj', 'hoặc'],
    ['toio', 'tôi'],
    ['twf', 'từ'],
    ['masf', 'mà'],
    ['masz', 'ma'],
  ])('composes %s as %s', (keys, expectedWord) => {
    expect(typeKeys(telexComposer, keys)).toBe(expectedWord);
  });

  it.each([
    ['tesst', 'test'],
    ['xooong', 'xoong'],
    ['ddd', 'dd'],
    ['wweb', 'web'],
  ])('types the letter when %s repeats a mark key', (keys, expectedWord) => {
    expect(typeKeys(telexComposer, keys)).toBe(expectedWord);
  });

  it.each(['facebook', 'class', 'Zalo', 'iPhones'])(
    'leaves the foreign word %s unchanged',
    word => {
      expect(typeKeys(telexComposer, word)).toBe(word);
    },
  );

  it('moves the tone mark back when the final consonant is removed', () => {
    expect(telexComposer.removeInput('Hoàn')).toBe('Hòa');
  });
});

describe('Tamil 99 input', () => {
  it('types a vowel sign after a consonant', () => {
    expect(typeKeys(tamilComposer, 'தமஇழ்')).toBe('தமிழ்');
  });

  it('types a vowel letter at the start of a word', () => {
    expect(typeKeys(tamilComposer, 'இல்லஐ')).toBe('இல்லை');
  });

  it('removes only the vowel sign', () => {
    expect(tamilComposer.removeInput('இல்லை')).toBe('இல்ல');
  });
});
