import type { TypingLanguageCode } from '../languages/language-table';
import type { FieldTraits } from './field-traits';

/** What the keys type into, and in which language. */
export interface InputState {
  traits: FieldTraits;
  language: TypingLanguageCode;
}

export type ShiftState = 'off' | 'on' | 'locked';
