import type { Core } from '../core/core';
import type { PanelEditor } from '../editor/types';
import type { EditorInfo } from '../services/editor';
import { createAiAccess } from './access';
import { createAsk } from './ask/ask';
import type { AiDependencies } from './dependencies';
import { createGrammar } from './grammar/grammar';
import { createAiPreferences } from './preferences';
import { createReplacements } from './replacements';
import { createRewrite } from './rewrite/rewrite';
import { createIncomingTranslation } from './translate/incoming';
import { createMeaningCheck } from './translate/meaning-check';
import { createReplyTranslation } from './translate/reply';
import { onUserChange } from './user-change';

export type AiModel = ReturnType<typeof createAiModel>;

/** Web views and Compose report a move between their fields as a restart. */
function isSameField(
  info: EditorInfo | null,
  previous: EditorInfo | null,
): boolean {
  return (
    info !== null &&
    info.isRestart &&
    info.inputType === previous?.inputType &&
    info.imeOptions === previous.imeOptions
  );
}

/**
 * The state of the four AI features. It lives as long as the process.
 * `onReset` is called after another field or another user has cleared the panels.
 */
export function createAiModel(
  core: Core,
  editor: PanelEditor,
  onReset: () => void,
) {
  const { languagePair, services } = core;
  const access = createAiAccess(core);
  const preferences = createAiPreferences(services);
  const replacements = createReplacements(editor);
  const dependencies: AiDependencies = {
    core,
    editor,
    access,
    preferences,
    replacements,
  };
  const incoming = createIncomingTranslation(dependencies);
  const reply = createReplyTranslation(dependencies);
  const meaningCheck = createMeaningCheck(dependencies);
  const grammar = createGrammar(dependencies);
  const rewrite = createRewrite(dependencies);
  const ask = createAsk(dependencies);

  /** Cancels requests and discards text. Only the incoming card outlives its field. */
  function resetPanels(): void {
    for (const feature of [reply, meaningCheck, grammar, rewrite, ask]) {
      feature.reset();
    }
    replacements.reset();
    onReset();
  }

  services.editor.info.subscribe((info, previous) => {
    if (!isSameField(info, previous)) {
      resetPanels();
    }
  });
  onUserChange(core.account, () => {
    resetPanels();
    incoming.dismiss();
    preferences.update({ detectedLang: null });
  });
  // Translate replaces the field's text by itself, which must not happen out of sight.
  services.keyboardWindow.state.subscribe(({ isVisible }) => {
    if (!isVisible) {
      reply.reset();
    }
  });

  return {
    access,
    preferences,
    replacements,
    incoming,
    reply,
    meaningCheck,
    grammar,
    rewrite,
    ask,

    setTranslationMode(isOn: boolean): void {
      languagePair.update({ translationModeOn: isOn });
      if (isOn) {
        incoming.reviewCurrentClip();
      } else {
        incoming.cancel();
        reply.reset();
        meaningCheck.reset();
      }
    },
  };
}
