import { ActivityIndicator } from 'react-native';
import { t } from '../i18n';
import type { ColorToken } from '../theme/palettes';
import { useTheme } from '../theme/ThemeProvider';

interface SpinnerProps {
  tone?: ColorToken;
}

export function Spinner({ tone = 'accent' }: SpinnerProps) {
  const { colors } = useTheme();
  return (
    <ActivityIndicator color={colors[tone]} aria-label={t('common.loading')} />
  );
}
