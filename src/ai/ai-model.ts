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
 * `onFieldChange` is called after another field has taken focus and the panels are cleared.
 */
export function createAiModel(
  core: Core,
  editor: PanelEditor,
  onFieldChange: () => void,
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
  }

  services.editor.info.subscribe((info, previous) => {
    if (!isSameField(info, previous)) {
      resetPanels();
      replacements.reset();
      onFieldChange();
    }
  });
  services.keyboardWindow.state.subscribe(({ isVisible }) => {
    if (!isVisible) {
      resetPanels();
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
