/* eslint-disable no-bitwise -- inputType and imeOptions are bit masks. */
import type { EditorAttributes } from '../services/editor';
import { IME_FLAG, INPUT_CLASS, INPUT_VARIATION } from './input-type';

const PASSWORD_INPUT_TYPES: readonly number[] = [
  INPUT_CLASS.text | INPUT_VARIATION.password,
  INPUT_CLASS.text | INPUT_VARIATION.visiblePassword,
  INPUT_CLASS.text | INPUT_VARIATION.webPassword,
  INPUT_CLASS.number | INPUT_VARIATION.numberPassword,
];

export function isPasswordField({ inputType }: EditorAttributes): boolean {
  return PASSWORD_INPUT_TYPES.includes(
    inputType & (INPUT_CLASS.mask | INPUT_VARIATION.mask),
  );
}

/** A field in which AI, learning and clipboard capture are off. */
export function isProtectedField(attributes: EditorAttributes): boolean {
  return (
    isPasswordField(attributes) ||
    (attributes.imeOptions & IME_FLAG.noPersonalizedLearning) !== 0
  );
}

/** A `TYPE_NULL` field, such as a terminal: it takes key events and reports no text. */
export function isRawField({ inputType }: EditorAttributes): boolean {
  return (inputType & INPUT_CLASS.mask) === INPUT_CLASS.none;
}
