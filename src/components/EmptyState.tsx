import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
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

export function LoadingState() {
  return (
    <View className="items-center py-10">
      <Spinner />
    </View>
  );
}
