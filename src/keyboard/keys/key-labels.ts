import type { EnterAction } from '../../editor/field-traits';
import type { ShiftState } from '../../editor/input-state';
import { t } from '../../i18n';
import type { KeyContent } from './key-types';

const LEADING_MARK = /^\p{M}/u;

const JOINER_LABELS: Record<string, string | undefined> = {
  '\u200c': '›|‹',
  '\u200d': '‹|›',
};

/** A visible form of `text`: a combining mark gets a dotted circle, and a joiner a sign. */
export function toDisplayText(text: string): string {
  return JOINER_LABELS[text] ?? (LEADING_MARK.test(text) ? `◌${text}` : text);
}

/** What a screen reader says for `key`. */
export function getSpokenLabel(
  key: KeyContent,
  shift: ShiftState,
  enterAction: EnterAction,
): string {
  switch (key.kind) {
    case 'character':
      return shift === 'off' ? key.text : key.shiftedText;
    case 'shift':
      return t(`keys.shift.${shift}`);
    case 'space':
      return key.label
        ? t('keys.spaceWithLanguage', { language: key.label })
        : t('keys.space');
    case 'enter':
      return enterAction.name === 'custom'
        ? enterAction.label
        : t(`keys.enter.${enterAction.name}`);
    default:
      return t(`keys.${key.kind}`);
  }
}
