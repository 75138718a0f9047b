import type { LanguageCode } from '../../api/types';
import { t } from '../../i18n';
import { hasDictionary } from '../../languages/dictionaries';
import {
  NATIVE_NAMES,
  type TypingLanguageCode,
} from '../../languages/language-table';

const LEFT_TO_RIGHT_MARK = '\u200E';

/** The marks keep a right-to-left name from reversing the line that it stands in. */
export function formatNativeName(code: LanguageCode): string {
  return `${LEFT_TO_RIGHT_MARK}${NATIVE_NAMES[code]}${LEFT_TO_RIGHT_MARK}`;
}

/** The language's own name, and whether it has suggestions. */
export function describeTypingLanguage(code: TypingLanguageCode): string {
  return t(
    hasDictionary(code)
      ? 'typingLanguages.withSuggestions'
      : 'typingLanguages.withoutSuggestions',
    { name: formatNativeName(code) },
  );
}
