import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from './AppText';

interface SectionProps {
  title: string;
  /** Shown at the end of the title line. */
  accessory?: ReactNode;
  /** Explains the section, below its content. */
  footer?: string;
  children: ReactNode;
}

export function Section({ title, accessory, footer, children }: SectionProps) {
  return (
    <View className="gap-2">
      <View className="mt-2 flex-row flex-wrap items-center justify-between gap-x-3 px-1">
        <AppText
          role="heading"
          size="caption"
          weight="semibold"
          tone="mutedText"
          className="shrink uppercase tracking-[0.6px]"
        >
          {title}
        </AppText>
        {accessory}
      </View>
      {children}
      {footer !== undefined && (
        <AppText size="caption" tone="mutedText" className="px-1">
          {footer}
        </AppText>
      )}
    </View>
  );
}

interface SectionActionProps {
  label: string;
  onPress: () => void;
  tone?: 'accent' | 'danger';
}

/** A text button for a section's `accessory`. Its 48 dp target adds no height to the title line. */
export function SectionAction({
  label,
  onPress,
  tone = 'accent',
}: SectionActionProps) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="-mx-2 -my-3.5 px-2 py-3.5 active:opacity-60"
    >
      <AppText size="label" weight="semibold" tone={tone}>
        {label}
      </AppText>
    </Pressable>
  );
}
