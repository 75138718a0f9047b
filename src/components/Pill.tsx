import { View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { AppText, type TextTone } from './AppText';

interface PillProps {
  label: string;
  tone?: TextTone;
}

export function Pill({ label, tone = 'mutedText' }: PillProps) {
  const { outlineClass } = useTheme();
  return (
    <View
      className={`shrink rounded-full bg-control px-2.5 py-0.5 ${outlineClass}`}
    >
      <AppText size="caption" weight="semibold" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}
