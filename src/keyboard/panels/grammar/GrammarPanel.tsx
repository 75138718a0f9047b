import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useLayoutEffect, useMemo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { DraftResult } from '../../../ai/draft-flow';
import { computeWordDiff } from '../../../ai/grammar/word-diff';
import { isIdle } from '../../../ai/request-flow';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useAnnouncement } from '../../../components/hooks/useAnnouncement';
import { Icon } from '../../../components/Icon';
import { t } from '../../../i18n';
import { useKeyboard } from '../../keyboard-context';
import { useAi } from '../ai/ai-context';
import { CopyButton } from '../ai/CopyButton';
import { FailureCard } from '../ai/FailureCard';
import { LoadingCard } from '../ai/LoadingCard';
import { PanelFooter } from '../ai/PanelFooter';
import { PanelNote } from '../ai/PanelNote';
import { ScrollCard } from '../ai/ScrollCard';
import { StatusCard } from '../ai/StatusCard';
import { DiffText } from './DiffText';

function formatCorrectionCount(count: number | null): string {
  if (count === null) {
    return t('grammar.manyCorrections');
  }
  return count === 1
    ? t('grammar.oneCorrection')
    : t('grammar.corrections', { count });
}

interface CorrectionsProps {
  result: DraftResult;
}

function Corrections({ result }: CorrectionsProps) {
  const { grammar } = useAi();
  const isStale = useStore(grammar.isStale);
  const { parts, correctionCount } = useMemo(
    () => computeWordDiff(result.request.text, result.output),
    [result],
  );

  const heading = formatCorrectionCount(correctionCount);
  useAnnouncement(
    correctionCount === 0 ? null : `${heading}. ${result.output}`,
  );

  if (correctionCount === 0) {
    return (
      <>
        <StatusCard
          icon={<Icon glyph={CircleCheck} tone="success" />}
          title={t('grammar.nothingToFix')}
          detail={t('grammar.nothingToFixDetail')}
        >
          <Button
            size="chip"
            label={t('ai.backToKeys')}
            onPress={grammar.reset}
          />
        </StatusCard>
        <PanelNote feature="grammar" text={t('ai.mistakes')} />
      </>
    );
  }
  return (
    <>
      <AppText role="heading" size="label" weight="semibold" className="px-1.5">
        {heading}
      </AppText>
      <ScrollCard testID="grammar-diff">
        <DiffText parts={parts} correctedText={result.output} />
      </ScrollCard>
      <PanelFooter
        feature="grammar"
        isWarning={isStale}
        text={t(isStale ? 'ai.stale' : 'ai.mistakes')}
      >
        <Button
          variant="secondary"
          className="flex-1"
          label={t('ai.dismiss')}
          onPress={grammar.reset}
        />
        {isStale ? (
          <CopyButton className="flex-1" text={result.output} />
        ) : (
          <Button
            className="flex-1"
            glyph={Check}
            label={t('grammar.apply')}
            onPress={grammar.apply}
          />
        )}
      </PanelFooter>
    </>
  );
}

export function GrammarPanel() {
  const { activePanel } = useKeyboard();
  const { grammar } = useAi();
  const state = useStore(grammar.state);
  const { isLoading, failure, result } = state;

  useLayoutEffect(() => {
    grammar.open();
    return grammar.close;
  }, [grammar]);

  // Apply, Dismiss, Cancel and the host's Send all leave nothing to show.
  useEffect(() => {
    if (isIdle(grammar.state.getState())) {
      activePanel.setState(null);
    }
  }, [state, grammar, activePanel]);

  return (
    <View className="flex-1 gap-2 px-2 pb-2 pt-1">
      {isLoading && (
        <LoadingCard title={t('grammar.loading')} onCancel={grammar.reset} />
      )}
      {failure && <FailureCard failure={failure} onRetry={grammar.check} />}
      {result && <Corrections result={result} />}
    </View>
  );
}
