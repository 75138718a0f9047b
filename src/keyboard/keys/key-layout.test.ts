import { startTestKeyboard } from '../../../dev/testing/test-keyboard';
import {
  isTypingLanguage,
  LANGUAGE_CODES,
} from '../../languages/language-table';
import { getKeyCenters, getKeyFrame } from './key-geometry';
import { getKeyLayout, getTextLayout } from './key-layout';
import type { KeyLayout } from './key-types';
import { createPopup } from './popup-geometry';

const SMALL_GRID = { width: 316, height: 216 };
const ROUNDING = 1e-9;

function listOverlappingKeys({ rows }: KeyLayout): string[] {
  return rows.flatMap(row =>
    row
      .filter(
        (key, index) =>
          key.left + key.width > (row[index + 1]?.left ?? 1) + ROUNDING,
      )
      .map(key => key.id),
  );
}

function listKeysWithOverflowingPopup(layout: KeyLayout): string[] {
  return layout.rows
    .flat()
    .filter(key => {
      const texts = key.kind === 'character' ? key.alternates : [];
      const keyFrame = getKeyFrame(layout, key, SMALL_GRID);
      const { choices } = createPopup(texts, keyFrame, SMALL_GRID.width);
      return choices.some(
        ({ frame }) => frame.x < 0 || frame.x + frame.width > SMALL_GRID.width,
      );
    })
    .map(key => key.id);
}

describe.each(LANGUAGE_CODES.filter(isTypingLanguage))(
  'the %s letters',
  language => {
    test('do not overlap', () => {
      expect(listOverlappingKeys(getTextLayout(language))).toEqual([]);
    });

    test('have distinct ids', () => {
      const keyIds = getTextLayout(language)
        .rows.flat()
        .map(key => key.id);

      expect([...new Set(keyIds)]).toEqual(keyIds);
    });

    test('keep their popups on a 320 dp screen', () => {
      expect(listKeysWithOverflowingPopup(getTextLayout(language))).toEqual([]);
    });
  },
);

test.each([
  ['chat', ', globe space . enter'],
  ['email', '@ globe space . enter'],
  ['url', '/ globe space . enter'],
  ['number', 'backspace 0 enter'],
  ['pin', 'backspace 0 enter'],
  ['decimal', ', 0 . enter'],
  ['phone', '* 0 # enter'],
  ['date', '/ 0 : enter'],
] as const)('the bottom row of a %s field has %s', async (type, expected) => {
  const { keypad } = await startTestKeyboard({ type });

  const row = keypad.state.getState().layout.rows.at(-1)!;

  expect(row.map(key => key.id).join(' ')).toContain(expected);
});

test('names the language on the space bar', () => {
  expect(getTextLayout('es').rows.flat()).toContainEqual(
    expect.objectContaining({ kind: 'space', label: 'Español' }),
  );
});

test('draws the opening bracket of a right-to-left layout as it will appear', () => {
  expect(getKeyLayout('he', 'text', 'symbols').rows.flat()).toContainEqual(
    expect.objectContaining({ text: '(', label: ')' }),
  );
});

test('gives a long-press letter the centre of its key', () => {
  const centers = getKeyCenters(getTextLayout('ru'));

  expect(centers.get('ъ')).toEqual(centers.get('ь'));
});

test("gives key centres in the predictor's units", () => {
  const center = getKeyCenters(getTextLayout('en')).get('z');

  expect(center).toEqual({ x: expect.closeTo(2), y: 2.5 });
});
