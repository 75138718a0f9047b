import Pencil from 'lucide-react-native/icons/pencil';
import { useLayoutEffect } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import { isIdle } from '../../../ai/request-flow';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useAnnouncement } from '../../../components/hooks/useAnnouncement';
import { Icon } from '../../../components/Icon';
import { t } from '../../../i18n';
import { useKeyboard } from '../../keyboard-context';
import { useKeyboardMetrics } from '../../metrics';
import { useAi } from '../ai/ai-context';
import { CopyButton } from '../ai/CopyButton';
import { FailureCard } from '../ai/FailureCard';
import { LoadingCard } from '../ai/LoadingCard';
import { PanelFooter } from '../ai/PanelFooter';
import { ScrollCard } from '../ai/ScrollCard';
import { useBufferFocus } from '../ai/use-buffer-focus';
import { DirectionalText } from '../shared/DirectionalText';
import { PanelCard } from '../shared/PanelCard';
import { AnswerText } from './AnswerText';
import { QuestionEditor } from './QuestionEditor';

/** More characters than one line of a tablet holds. */
const SUMMARY_LENGTH = 200;

function QuestionSummary() {
  const { ask } = useAi();
  const text = useStore(ask.question.state, state => state.text);
  const isTruncated = useStore(ask.isTruncated);
  const isLoading = useStore(ask.state, state => state.isLoading);
  return (
    <Pressable
      role="button"
      aria-label={t('ask.edit')}
      disabled={isLoading}
      onPress={ask.edit}
      hitSlop={8}
      className="active:opacity-70"
    >
      <View className="min-h-8 flex-row items-center gap-2">
        <View className="flex-1">
          <DirectionalText
            text={text.trimStart().slice(0, SUMMARY_LENGTH)}
            size="label"
            tone="mutedText"
            numberOfLines={1}
          />
          {isTruncated && (
            <AppText size="micro" tone="warning">
              {t('ai.truncated')}
            </AppText>
          )}
        </View>
        {!isLoading && <Icon glyph={Pencil} size={17} />}
      </View>
    </Pressable>
  );
}

export function AskPanel() {
  const { activePanel } = useKeyboard();
  const { ask } = useAi();
  const state = useStore(ask.state);
  const { isLoading, failure, result } = state;
  const isEditing = useBufferFocus(ask.question);
  const { isCompact } = useKeyboardMetrics();

  useAnnouncement(result?.plainText ?? null);
  useLayoutEffect(() => ask.open(), [ask]);

  function closePanel() {
    activePanel.setState(null);
    ask.reset();
  }

  function insertAnswer() {
    ask.insertAnswer();
    closePanel();
  }

  if (isEditing || isIdle(state)) {
    return <QuestionEditor />;
  }
  return (
    <View className="flex-1 gap-2 px-2 pb-2 pt-1">
      {!isCompact && (
        <PanelCard className="px-3.5 py-1">
          <QuestionSummary />
        </PanelCard>
      )}
      {isLoading && (
        <LoadingCard title={t('ask.loading')} onCancel={ask.edit} />
      )}
      {failure && <FailureCard failure={failure} onRetry={ask.submit} />}
      {result && (
        <>
          <ScrollCard testID="ask-answer">
            {isCompact && <QuestionSummary />}
            <AnswerText markdown={result.markdown} />
            <AppText size="caption" tone="mutedText" className="mt-auto pt-2">
              {t('ask.mistakes')}
            </AppText>
          </ScrollCard>
          <PanelFooter feature="ask" text={t('ask.verify')}>
            <Button
              variant="secondary"
              label={t('common.close')}
              onPress={closePanel}
            />
            <CopyButton
              variant="secondary"
              className="grow"
              text={result.plainText}
            />
            <Button
              className="grow"
              label={t('ask.insert')}
              onPress={insertAnswer}
            />
          </PanelFooter>
        </>
      )}
    </View>
  );
}
