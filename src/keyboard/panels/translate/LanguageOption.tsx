import Check from 'lucide-react-native/icons/check';
import { Pressable, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';

interface LanguageOptionProps {
  name: string;
  detail: string;
  isSelected: boolean;
  onPress: () => void;
  className: string;
}

export function LanguageOption({
  name,
  detail,
  isSelected,
  onPress,
  className,
}: LanguageOptionProps) {
  return (
    <Pressable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      onPress={onPress}
      className={`min-h-12 flex-row items-center gap-1 rounded-lg px-2.5 active:bg-control ${
        isSelected ? 'bg-control' : 'bg-card'
      } ${className}`}
    >
      <View className="flex-1">
        <AppText
          size="label"
          weight="semibold"
          tone={isSelected ? 'accent' : 'text'}
          numberOfLines={1}
        >
          {name}
        </AppText>
        <AppText
          size="caption"
          tone="mutedText"
          numberOfLines={1}
          className="text-left"
        >
          {detail}
        </AppText>
      </View>
      {isSelected && <Icon glyph={Check} size={16} tone="accent" />}
    </Pressable>
  );
}
