import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps, View } from 'react-native';
import { AppText, type TextTone } from './AppText';
import { Icon } from './Icon';

const ROW_CLASS = 'min-h-14 flex-row items-center gap-3 px-4 py-2.5';

export interface RowProps
  extends Pick<
    PressableProps,
    'role' | 'aria-checked' | 'aria-expanded' | 'disabled' | 'testID'
  > {
  label: string;
  description?: string;
  tone?: TextTone;
  leading?: ReactNode;
  /** A value or pill. It moves below the label when large text leaves no room beside it. */
  status?: ReactNode;
  /** A control that stays at the end of the row. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function Row({
  label,
  description,
  tone,
  leading,
  status,
  trailing,
  onPress,
  role = 'button',
  ...pressableProps
}: RowProps) {
  const content = (
    <>
      {leading}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View className="shrink grow basis-32">
          <AppText weight="medium" tone={tone}>
            {label}
          </AppText>
          {description !== undefined && (
            <AppText size="caption" tone="mutedText">
              {description}
            </AppText>
          )}
        </View>
        {status}
      </View>
      {trailing}
    </>
  );
  if (onPress === undefined) {
    return <View className={ROW_CLASS}>{content}</View>;
  }
  return (
    <Pressable
      role={role}
      onPress={onPress}
      className={`${ROW_CLASS} active:bg-control`}
      {...pressableProps}
    >
      {content}
    </Pressable>
  );
}

/** A row that opens another screen. */
export function LinkRow(props: Omit<RowProps, 'trailing'>) {
  return (
    <Row {...props} trailing={<Icon glyph={ChevronRight} tone="mutedText" />} />
  );
}
