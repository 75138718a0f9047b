import { View, type ViewProps } from 'react-native';
import { useTheme } from '../../../theme/ThemeProvider';

export function PanelCard({ className = '', ...props }: ViewProps) {
  const { outlineClass } = useTheme();
  return (
    <View
      className={`overflow-hidden rounded-xl bg-card ${outlineClass} ${className}`}
      {...props}
    />
  );
}
