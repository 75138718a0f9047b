import type { TypingLanguageCode } from './language-table';
import { CYRILLIC_LAYOUTS } from './layouts/cyrillic';
import { GREEK_LAYOUT } from './layouts/greek';
import { INDIC_LAYOUTS } from './layouts/indic';
import { KOREAN_LAYOUT } from './layouts/korean';
import { LATIN_LAYOUTS } from './layouts/latin';
import {
  buildLayout,
  type LayoutDefinition,
} from './layouts/layout-definition';
import { RIGHT_TO_LEFT_LAYOUTS } from './layouts/right-to-left';
import { THAI_LAYOUT } from './layouts/thai';
import type { LetterLayout } from './types';

const DEFINITIONS: Record<TypingLanguageCode, LayoutDefinition> = {
  ...CYRILLIC_LAYOUTS,
  ...INDIC_LAYOUTS,
  ...LATIN_LAYOUTS,
  ...RIGHT_TO_LEFT_LAYOUTS,
  el: GREEK_LAYOUT,
  ko: KOREAN_LAYOUT,
  th: THAI_LAYOUT,
};

const layouts = new Map<TypingLanguageCode, LetterLayout>();

/** Returns the same object on every call with the same `code`. */
export function getLetterLayout(code: TypingLanguageCode): LetterLayout {
  const layout = layouts.get(code) ?? buildLayout(DEFINITIONS[code]);
  layouts.set(code, layout);
  return layout;
}
