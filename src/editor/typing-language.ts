import type { Core } from '../core/core';
import {
  isTypingLanguage,
  type TypingLanguageCode,
} from '../languages/language-table';
import { getLetterLayout } from '../languages/letter-layouts';
import { getScript } from '../languages/scripts';
import { getTypingLanguage } from '../settings/settings';
import type { FieldTraits } from './field-traits';

function typesAscii(code: TypingLanguageCode): boolean {
  return getScript(code) === 'latin' && !getLetterLayout(code).composer;
}

/** Chooses the typing language of the focused field and follows the globe key. */
export function createLanguageSelector({
  settings,
  languagePair,
  services,
}: Core) {
  /** The globe key's choice in a field that prefers Latin letters. It is not stored. */
  let temporaryLanguage: TypingLanguageCode | null = null;

  /** English is added for a field that prefers Latin letters when no enabled layout types them. */
  function listLanguages({ prefersLatin }: FieldTraits) {
    const { typingLanguages } = settings.getState();
    return prefersLatin && !typingLanguages.some(typesAscii)
      ? (['en', ...typingLanguages] as const)
      : typingLanguages;
  }

  function getLanguage(traits: FieldTraits): TypingLanguageCode {
    const language = getTypingLanguage(settings.getState());
    if (!traits.prefersLatin) {
      return language;
    }
    return (
      temporaryLanguage ??
      [language, ...listLanguages(traits)].find(typesAscii) ??
      language
    );
  }

  function switchLanguage(traits: FieldTraits): void {
    const languages = listLanguages(traits);
    const nextIndex =
      (languages.indexOf(getLanguage(traits)) + 1) % languages.length;
    if (traits.prefersLatin) {
      temporaryLanguage = languages[nextIndex];
    } else {
      settings.update({ lastTypingLanguage: languages[nextIndex] });
    }
    if (nextIndex === 0 && !isTypingLanguage(languagePair.getState().myLang)) {
      services.keyboardWindow.switchToNextKeyboard();
    } else if (languages.length === 1) {
      services.inputMethod.showPicker();
    }
  }

  return {
    getLanguage,
    switchLanguage,
    clearTemporaryLanguage(): void {
      temporaryLanguage = null;
    },
  };
}
