import { t } from '../../i18n';
import { hasDictionary } from '../../languages/dictionaries';
import {
  NATIVE_NAMES,
  type TypingLanguageCode,
} from '../../languages/language-table';

/** The language's own name, and whether it has suggestions. */
export function describeTypingLanguage(code: TypingLanguageCode): string {
  return t(
    hasDictionary(code)
      ? 'typingLanguages.withSuggestions'
      : 'typingLanguages.withoutSuggestions',
    { name: NATIVE_NAMES[code] },
  );
}
