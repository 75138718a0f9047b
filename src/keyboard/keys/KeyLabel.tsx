import { Text } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';

const TONE_CLASSES = {
  text: 'text-text',
  mutedText: 'text-mutedText',
  onAccent: 'text-onAccent',
};

interface KeyLabelProps {
  text: string;
  fontSize: number;
  tone?: keyof typeof TONE_CLASSES;
  isStrong?: boolean;
  /** A word is shortened to fit; a character may overhang its key instead. */
  isWord?: boolean;
  className?: string;
}

/** Text whose size follows the key, not the system's font scale. */
export function KeyLabel({
  text,
  fontSize,
  tone = 'text',
  isStrong = false,
  isWord = false,
  className = '',
}: KeyLabelProps) {
  const { hasOutlines } = useTheme();
  const regularClass = isStrong ? 'font-semibold' : 'font-regular';
  const weightClass = hasOutlines ? 'font-bold' : regularClass;
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={isWord ? 1 : undefined}
      className={`text-center ${weightClass} ${TONE_CLASSES[tone]} ${className}`}
      style={{ fontSize }}
    >
      {text}
    </Text>
  );
}
