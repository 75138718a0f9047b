import { createStore } from 'zustand/vanilla';
import type { LanguageCode } from '../../api/types';
import type { CopiedText } from '../../clipboard/types';
import type { AiDependencies } from '../dependencies';
import { createRequestFlow } from '../request-flow';
import { type LimitedText, truncateToLimit } from '../text-limit';
import { containsWord, isRecent, isTranslatable } from './clip-policy';
import { isLongEnoughToDetect } from './languages';

export interface IncomingResult extends LimitedText {
  detectedLang: LanguageCode | null;
  targetLang: LanguageCode;
}

/** Translates copied messages into the user's language. */
export function createIncomingTranslation({
  core,
  access,
  preferences,
}: AiDependencies) {
  const { clipboard, languagePair, settings } = core;
  const { keyboardWindow } = core.services;
  const flow = createRequestFlow<IncomingResult>(access);
  /** The clipboard holds text that is translated only on request. */
  const isOffered = createStore(() => false);
  /** The clip of the last request, whatever became of that request. */
  let requestedClip: CopiedText | null = null;
  let dismissedClip: CopiedText | null = null;
  let areStoredValuesLoaded = false;

  async function translateClip(clip: CopiedText): Promise<void> {
    const { theirLang, myLang: targetLang } = languagePair.getState();
    const { text, isTruncated } = truncateToLimit(clip.text.trim());
    requestedClip = clip;
    // The message was copied to be read, and the reply needs the suggestion strip.
    clipboard.dismissPasteOffer();
    flow.reset();
    const result = await flow.run(async send => {
      const { output, detectedLang } = await send({
        feature: 'translate',
        text,
        sourceLang: theirLang === 'auto' ? null : theirLang,
        targetLang,
      });
      return { text: output, detectedLang, targetLang, isTruncated };
    });
    if (result === null) {
      return;
    }
    preferences.update({ lastClipFingerprint: clip.fingerprint });
    const { detectedLang } = result;
    if (
      detectedLang !== null &&
      detectedLang !== targetLang &&
      isLongEnoughToDetect(text)
    ) {
      preferences.update({ detectedLang });
    }
  }

  function wasRequested({ text, fingerprint }: CopiedText): boolean {
    return requestedClip === null
      ? fingerprint !== null &&
          fingerprint === preferences.getState().lastClipFingerprint
      : text === requestedClip.text;
  }

  function isDismissed({ text, copiedAt }: CopiedText): boolean {
    return text === dismissedClip?.text && copiedAt === dismissedClip.copiedAt;
  }

  function isShownInCard(clip: CopiedText): boolean {
    const { isLoading, failure, result } = flow.state.getState();
    const hasCard =
      isLoading ||
      failure !== null ||
      result?.targetLang === languagePair.getState().myLang;
    return hasCard && clip.text === requestedClip?.text;
  }

  function canTranslateAutomatically(clip: CopiedText): boolean {
    return (
      keyboardWindow.state.getState().isVisible &&
      languagePair.getState().translationModeOn &&
      settings.getState().autoTranslateClipboard &&
      access.reasons.getState().translate === null &&
      !wasRequested(clip) &&
      !isDismissed(clip) &&
      containsWord(clip.text)
    );
  }

  function updateOffer(): void {
    const clip = clipboard.copiedText.getState();
    isOffered.setState(
      isTranslatable(clip) && !isDismissed(clip) && !isShownInCard(clip),
    );
  }

  function reviewClipboard({ allowsAnyAge = false } = {}): void {
    if (!areStoredValuesLoaded) {
      return;
    }
    const clip = clipboard.copiedText.getState();
    if (
      isTranslatable(clip) &&
      (allowsAnyAge || isRecent(clip)) &&
      canTranslateAutomatically(clip)
    ) {
      translateClip(clip);
    }
    updateOffer();
  }

  flow.state.subscribe(updateOffer);
  // A card must not ask for a sign-in or an upgrade that has since happened.
  access.reasons.subscribe((reasons, previous) => {
    const hasGateOpened =
      reasons.translate === null && previous.translate !== null;
    if (hasGateOpened && flow.state.getState().failure !== null) {
      flow.cancel();
    }
  });
  for (const store of [
    clipboard.copiedText,
    keyboardWindow.state,
    languagePair,
    settings,
    access.reasons,
  ]) {
    store.subscribe(() => reviewClipboard());
  }
  Promise.all([
    languagePair.whenLoaded,
    settings.whenLoaded,
    preferences.whenLoaded,
  ]).then(() => {
    areStoredValuesLoaded = true;
    reviewClipboard();
  });

  return {
    state: flow.state,
    isOffered,
    cancel: flow.cancel,

    /** For the moment that the user switches the mode on: the clip's age does not matter. */
    reviewCurrentClip: () => reviewClipboard({ allowsAnyAge: true }),

    acceptOffer(): void {
      const clip = clipboard.copiedText.getState();
      if (isTranslatable(clip) && isOffered.getState()) {
        translateClip(clip);
      }
    },

    dismissOffer(): void {
      dismissedClip = clipboard.copiedText.getState();
      updateOffer();
    },

    retry(): void {
      if (requestedClip !== null && !flow.state.getState().isLoading) {
        translateClip(requestedClip);
      }
    },

    dismiss(): void {
      const clip = clipboard.copiedText.getState();
      if (clip?.text === requestedClip?.text) {
        dismissedClip = clip;
      }
      flow.reset();
    },
  };
}
