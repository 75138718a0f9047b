import type { TypingLanguageCode } from './language-table';
import { LATIN_LAYOUTS } from './layouts/latin';
import {
  buildLayout,
  type LayoutDefinition,
} from './layouts/layout-definition';
import type { LetterLayout } from './types';

const DEFINITIONS: Partial<Record<TypingLanguageCode, LayoutDefinition>> = {
  ...LATIN_LAYOUTS,
};

const layouts = new Map<TypingLanguageCode, LetterLayout>();

/** Returns the same object on every call with the same `code`. */
export function getLetterLayout(code: TypingLanguageCode): LetterLayout {
  const layout =
    layouts.get(code) ?? buildLayout(DEFINITIONS[code] ?? LATIN_LAYOUTS.en);
  layouts.set(code, layout);
  return layout;
}
