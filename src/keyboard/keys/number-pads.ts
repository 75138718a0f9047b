import type { NumericKind } from '../../editor/field-traits';
import { createCharacterKey, placeKeys } from './key-rows';
import type { KeyContent, KeyLayout } from './key-types';

const COLUMN_COUNT = 4;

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

/** The keys left and right of 0, and the two between backspace and enter. Null leaves a gap. */
type ExtraKeys = [
  left: KeyContent | null,
  right: KeyContent | null,
  upper: KeyContent | null,
  lower: KeyContent | null,
];

function getExtraKeys(kind: NumericKind, isSigned: boolean): ExtraKeys {
  const minus = createCharacterKey('-');
  const sign = isSigned ? minus : null;
  switch (kind) {
    case 'pin':
      return [null, null, null, null];
    case 'number':
      return [sign, null, null, null];
    case 'decimal':
      return [createCharacterKey(','), createCharacterKey('.'), sign, null];
    case 'phone':
      return [
        createCharacterKey('*', { alternates: [',', ';'] }),
        createCharacterKey('#'),
        createCharacterKey('+', { alternates: ['-', '(', ')'] }),
        { kind: 'space' },
      ];
    case 'date':
      return [
        createCharacterKey('/', { alternates: ['.'], hint: '.' }),
        createCharacterKey(':', { alternates: ['AM', 'PM'] }),
        minus,
        { kind: 'space' },
      ];
  }
}

export function createNumberPad(
  kind: NumericKind,
  isSigned: boolean,
): KeyLayout {
  const [left, right, upper, lower] = getExtraKeys(kind, isSigned);
  const digits = PHONE_LETTERS.map((letters, digit) =>
    createCharacterKey(
      String(digit),
      kind === 'phone'
        ? { hint: letters, alternates: digit === 0 ? ['+'] : [] }
        : {},
    ),
  );
  const cells: (KeyContent | null)[][] = [
    [...digits.slice(1, 4), { kind: 'backspace' }],
    [...digits.slice(4, 7), upper],
    [...digits.slice(7, 10), lower],
    [left, digits[0], right, { kind: 'enter' }],
  ];
  const width = 1 / COLUMN_COUNT;
  const rows = cells.map((row, rowIndex) =>
    row.flatMap((key, columnIndex) =>
      key ? placeKeys([[key, width]], rowIndex, columnIndex * width) : [],
    ),
  );
  return { rows, columnCount: COLUMN_COUNT, isNumberPad: true };
}
