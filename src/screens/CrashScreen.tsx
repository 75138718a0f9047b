import type { FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';
import { FailureState } from '../components/EmptyState';
import { t } from '../i18n';

/** Replaces a screen that threw. The keyboard shares the process, so it must not end. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <View className="flex-1 justify-center">
      <FailureState
        title={t('companion.crashed')}
        message={t('companion.crashedMessage')}
        onRetry={() => resetErrorBoundary()}
      />
    </View>
  );
}
