/* eslint-disable no-bitwise -- inputType and imeOptions are bit masks. */
import {
  IME_ACTION,
  IME_FLAG,
  INPUT_CLASS,
  INPUT_FLAG,
  INPUT_VARIATION,
} from '../../src/editor/input-type';
import type { EditorAttributes } from '../../src/services/editor';

const SENTENCES = INPUT_CLASS.text | INPUT_FLAG.capSentences;

/** The attributes that common Android fields report. */
export const FIELD_TYPES = {
  chat: {
    inputType: SENTENCES | INPUT_FLAG.multiLine,
    imeOptions: IME_ACTION.send | IME_FLAG.noEnterAction,
  },
  text: { inputType: SENTENCES, imeOptions: IME_ACTION.done },
  search: { inputType: INPUT_CLASS.text, imeOptions: IME_ACTION.search },
  noSuggestions: {
    inputType: INPUT_CLASS.text | INPUT_FLAG.noSuggestions,
    imeOptions: IME_ACTION.next,
  },
  email: {
    inputType: INPUT_CLASS.text | INPUT_VARIATION.email,
    imeOptions: IME_ACTION.next,
  },
  url: {
    inputType: INPUT_CLASS.text | INPUT_VARIATION.uri,
    imeOptions: IME_ACTION.go,
  },
  number: { inputType: INPUT_CLASS.number, imeOptions: IME_ACTION.next },
  decimal: {
    inputType:
      INPUT_CLASS.number | INPUT_FLAG.numberDecimal | INPUT_FLAG.numberSigned,
    imeOptions: IME_ACTION.next,
  },
  phone: { inputType: INPUT_CLASS.phone, imeOptions: IME_ACTION.next },
  date: { inputType: INPUT_CLASS.dateTime, imeOptions: IME_ACTION.next },
  password: {
    inputType: INPUT_CLASS.text | INPUT_VARIATION.password,
    imeOptions: IME_ACTION.done,
  },
  visiblePassword: {
    inputType: INPUT_CLASS.text | INPUT_VARIATION.visiblePassword,
    imeOptions: IME_ACTION.done,
  },
  webPassword: {
    inputType: INPUT_CLASS.text | INPUT_VARIATION.webPassword,
    imeOptions: IME_ACTION.done,
  },
  pin: {
    inputType: INPUT_CLASS.number | INPUT_VARIATION.numberPassword,
    imeOptions: IME_ACTION.done,
  },
  incognito: {
    inputType: SENTENCES,
    imeOptions: IME_ACTION.done | IME_FLAG.noPersonalizedLearning,
  },
  terminal: { inputType: INPUT_CLASS.none, imeOptions: IME_ACTION.none },
} satisfies Record<string, EditorAttributes>;

export type FieldType = keyof typeof FIELD_TYPES;
