/** Constants of Android's `InputType` and `EditorInfo`. */

export const INPUT_CLASS = {
  mask: 0xf,
  none: 0x0,
  text: 0x1,
  number: 0x2,
  phone: 0x3,
  dateTime: 0x4,
} as const;

export const INPUT_VARIATION = {
  mask: 0xff0,
  uri: 0x10,
  email: 0x20,
  personName: 0x60,
  postalAddress: 0x70,
  password: 0x80,
  visiblePassword: 0x90,
  webText: 0xa0,
  filter: 0xb0,
  webEmail: 0xd0,
  webPassword: 0xe0,
  numberPassword: 0x10,
} as const;

export const INPUT_FLAG = {
  capCharacters: 0x1000,
  capWords: 0x2000,
  capSentences: 0x4000,
  autoCorrect: 0x8000,
  autoComplete: 0x10000,
  multiLine: 0x20000,
  noSuggestions: 0x80000,
  numberSigned: 0x1000,
  numberDecimal: 0x2000,
} as const;

export const IME_ACTION = {
  mask: 0xff,
  none: 1,
  go: 2,
  search: 3,
  send: 4,
  next: 5,
  done: 6,
  previous: 7,
} as const;

export const IME_FLAG = {
  noPersonalizedLearning: 0x1000000,
  noEnterAction: 0x40000000,
} as const;
