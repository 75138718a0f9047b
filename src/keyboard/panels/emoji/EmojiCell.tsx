import { memo } from 'react';
import { Pressable, Text, View } from 'react-native';
import type { Emoji } from '../../../emoji/types';
import { t } from '../../../i18n';
import { CELL_SIZE } from './grid-rows';

export interface EmojiHandlers {
  onSelect: (emoji: Emoji, variant: string) => void;
  /** Without it, the cell has no long press. */
  onOpenSkinTones?: (emoji: Emoji) => void;
}

interface EmojiCellProps extends EmojiHandlers {
  emoji: Emoji;
  /** `emoji.text` or one of its skin tones. */
  variant: string;
  label?: string;
  width?: number;
}

export const EmojiCell = memo(function EmojiCellView({
  emoji,
  variant,
  label = emoji.name,
  width = CELL_SIZE,
  onSelect,
  onOpenSkinTones,
}: EmojiCellProps) {
  const onLongPress =
    onOpenSkinTones && emoji.skinTones.length > 0
      ? () => onOpenSkinTones(emoji)
      : undefined;
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onSelect(emoji, variant)}
      onLongPress={onLongPress}
      accessibilityActions={
        onLongPress && [{ name: 'longpress', label: t('emoji.skinTones') }]
      }
      onAccessibilityAction={onLongPress}
      className="items-center justify-center rounded-lg active:bg-control"
      style={{ width, height: CELL_SIZE }}
    >
      <Text
        allowFontScaling={false}
        className="text-[27px] leading-[36px] text-text"
      >
        {variant}
      </Text>
      {onLongPress && (
        <View className="absolute bottom-1 right-1 h-1 w-1 rounded-full bg-mutedText" />
      )}
    </Pressable>
  );
});
