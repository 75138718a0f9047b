import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { type Glyph, Icon } from '../../../components/Icon';

interface PanelMessageProps {
  glyph: Glyph;
  title: string;
  body: string;
  /** The action, below the text. */
  children?: ReactNode;
}

export function PanelMessage({
  glyph,
  title,
  body,
  children,
}: PanelMessageProps) {
  return (
    <View className="grow items-center justify-center gap-1 px-6 py-3">
      <View className="mb-1 rounded-full bg-control p-3">
        <Icon glyph={glyph} size={22} tone="accent" />
      </View>
      <AppText role="heading" weight="semibold" className="text-center">
        {title}
      </AppText>
      <AppText size="caption" tone="mutedText" className="text-center">
        {body}
      </AppText>
      {children && <View className="mt-2">{children}</View>}
    </View>
  );
}
