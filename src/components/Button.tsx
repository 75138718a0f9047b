import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { type Glyph, Icon } from './Icon';
import { Spinner } from './Spinner';

const VARIANTS = {
  primary: { className: 'bg-accent', tone: 'onAccent' },
  secondary: { className: 'bg-control', tone: 'text' },
  danger: { className: 'bg-danger', tone: 'background' },
  link: { className: '', tone: 'accent' },
} as const;

const SIZES = {
  regular: { className: 'min-h-12 px-5', text: 'body', hitSlop: 0 },
  chip: { className: 'min-h-9 px-3.5', text: 'label', hitSlop: 6 },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  glyph?: Glyph;
  /** Shown after the label. */
  children?: ReactNode;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Read by a screen reader instead of `label`. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  glyph,
  children,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  className = '',
}: ButtonProps) {
  const { hasOutlines } = useTheme();
  const { tone } = VARIANTS[variant];
  const outlineClass =
    hasOutlines && variant === 'secondary' ? 'border border-border' : '';
  const opacityClass = isDisabled ? 'opacity-40' : 'opacity-100';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      hitSlop={SIZES[size].hitSlop}
      className={`flex-row items-center justify-center gap-2 rounded-full active:opacity-70 ${VARIANTS[variant].className} ${SIZES[size].className} ${outlineClass} ${opacityClass} ${className}`}
    >
      {isBusy && <Spinner tone={tone} />}
      {!isBusy && glyph && <Icon glyph={glyph} size={17} tone={tone} />}
      <AppText
        size={SIZES[size].text}
        weight="semibold"
        tone={tone}
        numberOfLines={size === 'chip' ? 1 : undefined}
        className="shrink text-center"
      >
        {label}
      </AppText>
      {children}
    </Pressable>
  );
}
