import type { Composer } from '../types';

const ENDS_WITH_CONSONANT = /[க-ஹ]$/;

/** A consonant already holds the vowel அ, which therefore has no sign. */
const VOWEL_SIGNS: Record<string, string | undefined> = {
  அ: '',
  ஆ: 'ா',
  இ: 'ி',
  ஈ: 'ீ',
  உ: 'ு',
  ஊ: 'ூ',
  எ: 'ெ',
  ஏ: 'ே',
  ஐ: 'ை',
  ஒ: 'ொ',
  ஓ: 'ோ',
  ஔ: 'ௌ',
};

/** Tamil 99 input: a vowel key after a consonant types that vowel's sign. */
export const tamilComposer: Composer = {
  reopensText: true,

  appendInput(word, input) {
    const sign = ENDS_WITH_CONSONANT.test(word)
      ? VOWEL_SIGNS[input]
      : undefined;
    return word + (sign ?? input);
  },

  removeInput: word => [...word].slice(0, -1).join(''),
};
