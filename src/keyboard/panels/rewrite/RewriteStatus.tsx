import Pencil from 'lucide-react-native/icons/pencil';
import { useStore } from 'zustand';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { t } from '../../../i18n';
import { useAi } from '../ai/ai-context';
import { FailureCard } from '../ai/FailureCard';
import { LoadingCard } from '../ai/LoadingCard';
import { PanelNote } from '../ai/PanelNote';
import { ScrollCard } from '../ai/ScrollCard';
import { StatusCard } from '../ai/StatusCard';
import { DirectionalText } from '../shared/DirectionalText';

/** Every state of Rewrite except its result. */
export function RewriteStatus() {
  const { rewrite } = useAi();
  const { isLoading, failure, result } = useStore(rewrite.state);
  const preview = useStore(rewrite.preview);
  const isConfirming = useStore(rewrite.isConfirming);

  if (isLoading) {
    return (
      <LoadingCard title={t('rewrite.loading')} onCancel={rewrite.cancel} />
    );
  }
  if (isConfirming) {
    return (
      <StatusCard
        icon={<Icon glyph={Pencil} tone="warning" />}
        title={t('rewrite.confirm')}
        detail={t('rewrite.confirmDetail')}
      >
        <Button
          variant="secondary"
          size="chip"
          label={t('rewrite.keepEdits')}
          onPress={rewrite.keepEdits}
        />
        <Button
          size="chip"
          label={t('rewrite.replaceEdits')}
          onPress={rewrite.confirmRewrite}
        />
      </StatusCard>
    );
  }
  const shownFailure = failure ?? preview.failure;
  if (shownFailure !== null) {
    const exit = { label: t('rewrite.backToResult'), onPress: rewrite.cancel };
    return (
      <FailureCard
        failure={shownFailure}
        onRetry={rewrite.rewrite}
        exit={result ? exit : undefined}
      />
    );
  }
  return (
    <>
      <ScrollCard>
        <AppText size="caption" tone="mutedText" className="mb-0.5">
          {t('rewrite.draft')}
        </AppText>
        <DirectionalText text={preview.text} />
      </ScrollCard>
      <PanelNote feature="rewrite" text={t('ai.mistakes')} />
    </>
  );
}
