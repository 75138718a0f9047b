import type { LucideIcon } from 'lucide-react-native';
import type { ColorToken } from '../theme/palettes';
import { useTheme } from '../theme/ThemeProvider';

/** Import each glyph from `lucide-react-native/icons/<name>`; the package root adds 2 MB. */
export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  size?: number;
  tone?: ColorToken;
}

export function Icon({
  glyph: GlyphComponent,
  size = 20,
  tone = 'text',
}: IconProps) {
  const { colors } = useTheme();
  return <GlyphComponent size={size} color={colors[tone]} aria-hidden />;
}
