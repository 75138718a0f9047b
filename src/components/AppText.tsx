import { createContext, useContext } from 'react';
import { Text, type TextProps } from 'react-native';

const SIZE_CLASSES = {
  display: 'text-[30px] leading-[36px] tracking-[-0.6px]',
  title: 'text-[20px] leading-[26px]',
  body: 'text-[16px] leading-[22px]',
  label: 'text-[14px] leading-[20px]',
  caption: 'text-[13px] leading-[18px]',
  micro: 'text-[11px] leading-[14px]',
};

const WEIGHT_CLASSES = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

const TONE_CLASSES = {
  text: 'text-text',
  mutedText: 'text-mutedText',
  accent: 'text-accent',
  onAccent: 'text-onAccent',
  success: 'text-success',
  danger: 'text-danger',
  warning: 'text-warning',
  background: 'text-background',
};

/** Caps the system font scale below a provider. 0, the default, means no cap. */
export const MaxFontScaleContext = createContext(0);

export type TextTone = keyof typeof TONE_CLASSES;

interface AppTextProps extends TextProps {
  size?: keyof typeof SIZE_CLASSES;
  weight?: keyof typeof WEIGHT_CLASSES;
  tone?: TextTone;
}

/** `className` is for layout and decoration; size, weight and colour have their own props. */
export function AppText({
  size = 'body',
  weight = 'regular',
  tone = 'text',
  className = '',
  ...props
}: AppTextProps) {
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      className={`${SIZE_CLASSES[size]} ${WEIGHT_CLASSES[weight]} ${TONE_CLASSES[tone]} ${className}`}
      {...props}
    />
  );
}
