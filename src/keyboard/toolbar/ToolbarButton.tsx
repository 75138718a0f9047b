import { Pressable, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { type Glyph, Icon } from '../../components/Icon';
import { t } from '../../i18n';
import { useKeyboardMetrics } from '../metrics';

interface ToolbarButtonProps {
  testID: string;
  glyph: Glyph;
  label: string;
  isActive: boolean;
  /** Dims the button. It stays pressable, so that a press can explain why. */
  unavailableReason?: string;
  onPress: () => void;
}

export function ToolbarButton({
  testID,
  glyph,
  label,
  isActive,
  unavailableReason: reason,
  onPress,
}: ToolbarButtonProps) {
  const { isCompact } = useKeyboardMetrics();
  const tone = isActive ? 'accent' : 'mutedText';
  const heightClass = isCompact ? 'min-h-8' : 'min-h-12';
  const layoutClass = isCompact ? 'flex-row gap-1.5' : 'gap-1';
  return (
    <Pressable
      testID={testID}
      role="button"
      aria-label={reason ? t('toolbar.unavailable', { label, reason }) : label}
      aria-expanded={isActive}
      onPress={onPress}
      hitSlop={{ top: 4, bottom: 4 }}
      className={`flex-1 justify-center rounded-xl active:bg-control ${heightClass} ${
        isActive ? 'bg-control' : 'bg-background'
      } ${reason ? 'opacity-40' : 'opacity-100'}`}
    >
      <View className={`items-center justify-center ${layoutClass}`}>
        <Icon glyph={glyph} size={isCompact ? 17 : 20} tone={tone} />
        <AppText
          size="micro"
          weight="medium"
          tone={tone}
          numberOfLines={1}
          className="shrink"
        >
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}
