import { Pressable } from 'react-native';
import type { ColorToken } from '../theme/palettes';
import { type Glyph, Icon } from './Icon';

const SIZES = {
  regular: { className: 'h-12 w-12', iconSize: 20, hitSlop: 0 },
  compact: { className: 'h-8 w-8', iconSize: 18, hitSlop: 8 },
} as const;

interface IconButtonProps {
  glyph: Glyph;
  /** Read by a screen reader. */
  label: string;
  onPress: () => void;
  size?: keyof typeof SIZES;
  tone?: ColorToken;
  isDisabled?: boolean;
}

export function IconButton({
  glyph,
  label,
  onPress,
  size = 'regular',
  tone = 'mutedText',
  isDisabled = false,
}: IconButtonProps) {
  const { className, iconSize, hitSlop } = SIZES[size];
  const opacityClass = isDisabled ? 'opacity-40' : 'opacity-100';
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      hitSlop={hitSlop}
      className={`items-center justify-center rounded-full active:bg-control ${className} ${opacityClass}`}
    >
      <Icon glyph={glyph} size={iconSize} tone={tone} />
    </Pressable>
  );
}
