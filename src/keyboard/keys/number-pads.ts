import type { NumericKind } from '../../editor/field-traits';
import { createCharacterKey, placeKeys } from './key-rows';
import type { KeyContent, KeyLayout } from './key-types';

const PHONE_LETTERS = [
  '+',
  '',
  'ABC',
  'DEF',
  'GHI',
  'JKL',
  'MNO',
  'PQRS',
  'TUV',
  'WXYZ',
];

const BACKSPACE: KeyContent = { kind: 'backspace' };
const SPACE: KeyContent = { kind: 'space' };
const ENTER: KeyContent = { kind: 'enter' };
const MINUS = createCharacterKey('-');

/** The keys left and right of 0, and the one under backspace. */
const EXTRA_KEYS = {
  decimal: [createCharacterKey(','), createCharacterKey('.'), MINUS],
  phone: [
    createCharacterKey('*', { alternates: [',', ';'] }),
    createCharacterKey('#'),
    createCharacterKey('+', { alternates: ['-', '(', ')'] }),
  ],
  date: [
    createCharacterKey('/', { alternates: ['.'] }),
    createCharacterKey(':', { alternates: ['AM', 'PM'] }),
    MINUS,
  ],
};

function createDigitKey(kind: NumericKind, digit: number): KeyContent {
  const phoneDetails = {
    hint: PHONE_LETTERS[digit],
    alternates: digit === 0 ? ['+'] : [],
  };
  return createCharacterKey(
    String(digit),
    kind === 'phone' ? phoneDetails : {},
  );
}

function createRows(kind: NumericKind): KeyContent[][] {
  const zero = createDigitKey(kind, 0);
  const [top, middle, bottom] = [1, 4, 7].map(first =>
    [first, first + 1, first + 2].map(digit => createDigitKey(kind, digit)),
  );
  if (kind === 'number' || kind === 'pin') {
    return [top, middle, bottom, [BACKSPACE, zero, ENTER]];
  }
  const [left, right, side] = EXTRA_KEYS[kind];
  return [
    [...top, BACKSPACE],
    [...middle, side],
    [...bottom, SPACE],
    [left, zero, right, ENTER],
  ];
}

export function createNumberPad(kind: NumericKind): KeyLayout {
  const rows = createRows(kind).map((row, rowIndex) =>
    placeKeys(
      row.map(key => [key, 1 / row.length]),
      rowIndex,
    ),
  );
  return {
    rows,
    columnCount: rows[0].length,
    labelScale: 1,
    isNumberPad: true,
  };
}
