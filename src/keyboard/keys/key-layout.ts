import type { FieldKind } from '../../editor/field-traits';
import { t } from '../../i18n';
import { toUpperCase } from '../../languages/casing';
import {
  NATIVE_NAMES,
  type TypingLanguageCode,
} from '../../languages/language-table';
import { getLetterLayout } from '../../languages/letter-layouts';
import type { LayoutKey } from '../../languages/types';
import { createCharacterKey, placeCharacterRows, placeKeys } from './key-rows';
import type {
  CharacterKey,
  Key,
  KeyContent,
  KeyLayout,
  Layer,
} from './key-types';
import { createNumberPad } from './number-pads';
import { createSymbolRows } from './symbol-pages';

const DOMAIN_ENDINGS = ['.com', '.org', '.net', '.edu'];

const layouts = new Map<string, KeyLayout>();

function createLetterRows(language: TypingLanguageCode): CharacterKey[][] {
  const { rows, shiftMode, nativeDigits } = getLetterLayout(language);

  function createLetterKey(key: LayoutKey, digit: number | null) {
    const digits =
      digit === null ? [] : [...(nativeDigits?.[digit] ?? ''), String(digit)];
    const { alternates = [] } = key;
    // English needs the digit more often than an accent; other languages need the accent.
    const firstChoices = language === 'en' ? digits : alternates.slice(0, 1);
    return createCharacterKey(key.text, {
      shiftedText:
        shiftMode === 'case'
          ? toUpperCase(key.text, language)
          : key.shiftedText ?? key.text,
      hint: digits[0],
      alternates: [...new Set([...firstChoices, ...digits, ...alternates])],
    });
  }

  return rows.map((row, rowIndex) =>
    row.map((key, index) =>
      createLetterKey(
        key,
        rowIndex === 0 && index < 10 ? (index + 1) % 10 : null,
      ),
    ),
  );
}

function createBottomRow(
  language: TypingLanguageCode,
  kind: FieldKind,
  layer: Layer,
  rowIndex: number,
): Key[] {
  const { comma, period, lettersLabel } = getLetterLayout(language);
  const hasAddressKeys = kind !== 'text' && layer === 'letters';
  const [leftKey, rightKey]: LayoutKey[] = hasAddressKeys
    ? [
        kind === 'email'
          ? { text: '@', alternates: ['_', '-', '+', ','] }
          : { text: '/', alternates: [':', '-', '_', '?', '='] },
        { text: '.', alternates: DOMAIN_ENDINGS },
      ]
    : [comma, period];
  const layerKey: KeyContent =
    layer === 'letters'
      ? { kind: 'symbols', label: t('keys.symbolsLabel') }
      : { kind: 'letters', label: lettersLabel };
  const toKey = ({ text, alternates = [] }: LayoutKey) =>
    createCharacterKey(text, { alternates });
  return placeKeys(
    [
      [layerKey, 0.15],
      [toKey(leftKey), 0.1],
      [{ kind: 'globe' }, 0.1],
      [{ kind: 'space', label: NATIVE_NAMES[language] }, 0.4],
      [toKey(rightKey), 0.1],
      [{ kind: 'enter' }, 0.15],
    ],
    rowIndex,
  );
}

function createTextLayout(
  language: TypingLanguageCode,
  kind: FieldKind,
  layer: Layer,
): KeyLayout {
  const { shiftMode, labelScale } = getLetterLayout(language);
  const { rows, columnCount } =
    layer === 'letters'
      ? placeCharacterRows(
          createLetterRows(language),
          shiftMode === 'none' ? null : { kind: 'shift' },
        )
      : placeCharacterRows(createSymbolRows(layer, language), {
          kind: 'symbolsPage',
          label: t(
            layer === 'symbols' ? 'keys.moreSymbolsLabel' : 'keys.symbolsLabel',
          ),
        });
  return {
    rows: [...rows, createBottomRow(language, kind, layer, rows.length)],
    columnCount,
    labelScale: layer === 'letters' ? labelScale : 1,
    isNumberPad: false,
  };
}

/** Returns the same object for the same keys, so that they are not rendered again. */
export function getKeyLayout(
  language: TypingLanguageCode,
  kind: FieldKind,
  layer: Layer,
): KeyLayout {
  const cacheKey = [language, kind, layer].join();
  const layout =
    layouts.get(cacheKey) ??
    (kind === 'text' || kind === 'email' || kind === 'url'
      ? createTextLayout(language, kind, layer)
      : createNumberPad(kind));
  layouts.set(cacheKey, layout);
  return layout;
}

export function getTextLayout(language: TypingLanguageCode): KeyLayout {
  return getKeyLayout(language, 'text', 'letters');
}
