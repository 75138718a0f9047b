import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useKeyboard } from '../keyboard-context';
import { getKeyCenters } from '../keys/key-geometry';
import { getTextLayout } from '../keys/key-layout';

/** Loads dictionaries and the vocabulary once the keys are drawn, and again for another language. */
export function useSuggestionLoader(): void {
  const { core, editor } = useKeyboard();
  const language = useStore(editor.input, ({ traits, language: code }) =>
    traits.isProse ? code : null,
  );
  const enabledLanguages = useStore(
    core.settings,
    settings => settings.typingLanguages,
  );

  useEffect(() => {
    if (language === null) {
      return;
    }
    const frameId = requestAnimationFrame(() =>
      editor.loadSuggestions(getKeyCenters(getTextLayout(language))),
    );
    return () => cancelAnimationFrame(frameId);
  }, [editor, language, enabledLanguages]);
}
