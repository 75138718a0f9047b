import { assemble, disassemble } from 'es-hangul';
import type { Composer } from '../types';

const JAMO = /^[ㄱ-ㅣ]$/;
const SYLLABLE_OR_JAMO = /^[가-힣ㄱ-ㅣ]$/;
/** Nothing joins one of these without its consonant, and `assemble` throws when asked to. */
const DOUBLE_VOWEL = /^[ㅘㅙㅚㅝㅞㅟㅢ]$/;

/** Korean two-set input. A key changes at most the last syllable. */
export const hangulComposer: Composer = {
  reopensText: false,

  appendInput(word, input) {
    const lastCharacter = word.slice(-1);
    return JAMO.test(input) &&
      SYLLABLE_OR_JAMO.test(lastCharacter) &&
      !DOUBLE_VOWEL.test(lastCharacter)
      ? word.slice(0, -1) + assemble([lastCharacter, input])
      : word + input;
  },

  removeInput(word) {
    const characters = [...word];
    const jamos = [...disassemble(characters.pop() ?? '')].slice(0, -1);
    return characters.join('') + (jamos.length > 0 ? assemble(jamos) : '');
  },
};
