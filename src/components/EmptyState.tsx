import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '../i18n';
import { AppText } from './AppText';
import { Button } from './Button';
import { type Glyph, Icon } from './Icon';
import { Spinner } from './Spinner';

interface EmptyStateProps {
  glyph: Glyph;
  title: string;
  message: string;
  /** The action that the message suggests. */
  children?: ReactNode;
}

export function EmptyState({
  glyph,
  title,
  message,
  children,
}: EmptyStateProps) {
  return (
    <View className="items-center gap-1 px-6 py-6">
      <View className="mb-2 h-12 w-12 items-center justify-center rounded-full bg-control">
        <Icon glyph={glyph} size={22} tone="accent" />
      </View>
      <AppText weight="semibold" className="max-w-full text-center">
        {title}
      </AppText>
      <AppText size="label" tone="mutedText" className="max-w-full text-center">
        {message}
      </AppText>
      {children !== undefined && (
        <View className="mt-3 max-w-full">{children}</View>
      )}
    </View>
  );
}

interface FailureStateProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function FailureState({ title, message, onRetry }: FailureStateProps) {
  return (
    <EmptyState glyph={CircleAlert} title={title} message={message}>
      <Button variant="secondary" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

export function LoadingState() {
  return (
    <View className="items-center py-10">
      <Spinner />
    </View>
  );
}
