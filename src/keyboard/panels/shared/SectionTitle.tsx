import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';

export const SECTION_TITLE_HEIGHT = 28;

interface SectionTitleProps {
  title: string;
  /** An action at the end of the row. */
  children?: ReactNode;
}

export function SectionTitle({ title, children }: SectionTitleProps) {
  return (
    <View
      className="flex-row items-center justify-between pl-1"
      style={{ minHeight: SECTION_TITLE_HEIGHT }}
    >
      <AppText
        role="heading"
        size="micro"
        weight="semibold"
        tone="mutedText"
        numberOfLines={1}
        className="uppercase tracking-[0.8px]"
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}
