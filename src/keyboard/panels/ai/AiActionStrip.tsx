import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Spinner } from '../../../components/Spinner';
import { t } from '../../../i18n';
import { useKeyboard } from '../../keyboard-context';
import { NoticeBar } from '../../NoticeBar';
import { useTranslateReply } from '../translate/use-translate-reply';
import { useAi } from './ai-context';
import { createFailureNotice } from './failure-notice';
import { ReplacementActions } from './ReplacementActions';

/** The second half of a double tap on Undo must not accept the suggestion that replaces it. */
const STRIP_PAUSE_MS = 500;

interface AiActionStripProps {
  children: ReactNode;
}

/** Shows the progress or the outcome of an AI action on the field in place of `children`. */
export function AiActionStrip({ children }: AiActionStripProps) {
  const { core, activePanel } = useKeyboard();
  const { reply, replacements } = useAi();
  const translateReply = useTranslateReply();
  const isPanelOpen = useStore(activePanel, panelId => panelId !== null);
  const isModeOn = useStore(core.languagePair, pair => pair.translationModeOn);
  const { isLoading, failure } = useStore(reply.state);
  const { replacement, undoExpiresAt } = useStore(replacements.state);
  const canCheckMeaning =
    isModeOn && replacement?.request.feature === 'translate';
  const [isPaused, setIsPaused] = useState(false);
  const strip = (
    <View pointerEvents={isPaused ? 'none' : 'auto'}>{children}</View>
  );

  useEffect(() => {
    if (isPaused) {
      const timer = setTimeout(() => setIsPaused(false), STRIP_PAUSE_MS);
      return () => clearTimeout(timer);
    }
  }, [isPaused]);

  function undoReplacement() {
    setIsPaused(true);
    replacements.restore();
  }

  if (isPanelOpen) {
    return strip;
  }
  if (failure !== null) {
    return (
      <NoticeBar notice={createFailureNotice(core, failure, translateReply)} />
    );
  }
  if (isLoading) {
    return (
      <View className="flex-row items-center gap-2.5 pl-4 pr-2">
        <Spinner />
        <AppText size="label" className="flex-1">
          {t('translate.loading')}
        </AppText>
        <Button
          variant="secondary"
          size="chip"
          label={t('common.cancel')}
          onPress={reply.cancel}
        />
      </View>
    );
  }
  if (replacement === null || (undoExpiresAt === null && !canCheckMeaning)) {
    return strip;
  }
  return (
    <ReplacementActions
      undoExpiresAt={undoExpiresAt}
      canCheckMeaning={canCheckMeaning}
      onUndo={undoReplacement}
    />
  );
}
