import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { AiFailure } from '../../../ai/failure';
import type { RequestState } from '../../../ai/request-flow';
import type { LimitedText } from '../../../ai/text-limit';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useAnnouncement } from '../../../components/hooks/useAnnouncement';
import { IconButton } from '../../../components/IconButton';
import { Spinner } from '../../../components/Spinner';
import { useCore } from '../../../core/CoreProvider';
import { t } from '../../../i18n';
import { useKeyboardMetrics } from '../../metrics';
import { getRemedyLink } from '../ai/failure-notice';
import { useRemainingLabel } from '../ai/use-remaining-label';
import { DirectionalText } from '../shared/DirectionalText';
import { PanelCard } from '../shared/PanelCard';

interface FailureRowProps {
  failure: AiFailure;
  onRetry?: () => void;
}

function FailureRow({ failure, onRetry }: FailureRowProps) {
  const link = getRemedyLink(useCore(), failure);
  const message = t(`failure.${failure}`);
  useAnnouncement(message);
  return (
    <View className="-mr-2 flex-row items-center">
      <AppText size="label" weight="medium" tone="warning" className="flex-1">
        {message}
      </AppText>
      {onRetry && (
        <Button
          variant="link"
          size="chip"
          label={t('common.retry')}
          onPress={onRetry}
        />
      )}
      {link && <Button variant="link" size="chip" {...link} />}
    </View>
  );
}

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
  const { isCompact } = useKeyboardMetrics();
  const remainingLabel = useRemainingLabel('translate');
  const truncationNote = result?.isTruncated ? t('ai.truncated') : null;
  const smallSize = isCompact ? 'micro' : 'caption';
  useAnnouncement(result && `${title}. ${result.text}`);

  return (
    <PanelCard
      testID={testID}
      className={`shrink pl-3.5 ${
        isCompact ? 'min-h-9 flex-row items-center pr-9' : 'py-2 pr-3.5'
      }`}
    >
      <View className={isCompact ? 'flex-1' : 'shrink gap-0.5'}>
        {!(isCompact && failure) && (
          <View className={`flex-row gap-2 ${isCompact ? '' : 'pr-7'}`}>
            <AppText
              size={smallSize}
              tone="mutedText"
              numberOfLines={1}
              className="flex-1"
            >
              {(isCompact && truncationNote) || title}
            </AppText>
            {remainingLabel && result && (
              <AppText size={smallSize} weight="semibold" tone="warning">
                {remainingLabel}
              </AppText>
            )}
          </View>
        )}
        {isLoading && (
          <View className="flex-row items-center gap-2">
            <Spinner />
            <AppText tone="mutedText">{t('translate.loading')}</AppText>
          </View>
        )}
        {failure && <FailureRow failure={failure} onRetry={onRetry} />}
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
        {!isCompact && truncationNote && (
          <AppText size="caption" tone="warning">
            {truncationNote}
          </AppText>
        )}
      </View>
      {result && action && (
        <View className={isCompact ? '' : 'flex-row pb-0.5 pt-2'}>
          {action}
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
