import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { RequestState } from '../../../ai/request-flow';
import type { LimitedText } from '../../../ai/text-limit';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Spinner } from '../../../components/Spinner';
import { useCore } from '../../../core/CoreProvider';
import { t } from '../../../i18n';
import { useKeyboardMetrics } from '../../metrics';
import { DirectionalText } from '../ai/DirectionalText';
import { createFailureNotice } from '../ai/failure-notice';
import { PanelCard } from '../ai/PanelCard';
import { useRemainingLabel } from '../ai/use-remaining-label';

interface MessageCardProps {
  testID: string;
  title: string;
  state: RequestState<LimitedText>;
  onRetry?: () => void;
  /** Also cancels a request that is loading. */
  onDismiss: () => void;
  /** A button for the result. */
  action?: ReactNode;
}

/** A read-only translation above the keys, from loading to result or failure. */
export function MessageCard({
  testID,
  title,
  state: { isLoading, failure, result },
  onRetry,
  onDismiss,
  action,
}: MessageCardProps) {
  const core = useCore();
  const { isCompact } = useKeyboardMetrics();
  const remainingLabel = useRemainingLabel('translate');
  const notice = failure && createFailureNotice(core, failure, onRetry);
  const smallSize = isCompact ? 'micro' : 'caption';

  return (
    <PanelCard
      testID={testID}
      aria-live="polite"
      className={`shrink pl-3.5 ${
        isCompact ? 'flex-row items-center py-0.5 pr-9' : 'py-2 pr-3.5'
      }`}
    >
      <View className={isCompact ? 'flex-1' : 'shrink gap-0.5'}>
        <View className={`flex-row gap-2 ${isCompact ? '' : 'pr-7'}`}>
          <AppText
            size={smallSize}
            tone="mutedText"
            numberOfLines={1}
            className="flex-1"
          >
            {title}
          </AppText>
          {remainingLabel && result && (
            <AppText size={smallSize} weight="semibold" tone="warning">
              {remainingLabel}
            </AppText>
          )}
        </View>
        {isLoading && (
          <View className="flex-row items-center gap-2">
            <Spinner />
            <AppText tone="mutedText">{t('translate.loading')}</AppText>
          </View>
        )}
        {notice && (
          <AppText size="label" weight="medium" tone="warning">
            {notice.message}
          </AppText>
        )}
        {result && (
          <ScrollView
            key={result.text}
            keyboardShouldPersistTaps="always"
            persistentScrollbar
            className={isCompact ? 'max-h-[26px]' : 'max-h-[100px]'}
          >
            <DirectionalText text={result.text} />
          </ScrollView>
        )}
        {result?.isTruncated && (
          <AppText size={smallSize} tone="warning">
            {t('ai.truncated')}
          </AppText>
        )}
      </View>
      {(notice?.action || (result && action)) && (
        <View className={isCompact ? '' : 'flex-row pb-0.5 pt-2'}>
          {notice?.action ? (
            <Button variant="secondary" size="chip" {...notice.action} />
          ) : (
            action
          )}
        </View>
      )}
      <View className="absolute right-0.5 top-0.5">
        <IconButton
          size="compact"
          glyph={X}
          label={t(isLoading ? 'common.cancel' : 'ai.dismiss')}
          onPress={onDismiss}
        />
      </View>
    </PanelCard>
  );
}
