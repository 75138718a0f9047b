import { type LayoutChangeEvent, Pressable, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { AppText } from '../../../components/AppText';
import { t } from '../../../i18n';
import { PALETTES, type ThemeName } from '../../../theme/palettes';

const LETTER_KEYS = [8, 23].flatMap(y =>
  [6, 19, 32, 45, 58].map(x => ({ x, y, width: 10 })),
);
const KEYS = [...LETTER_KEYS, { x: 6, y: 38, width: 45 }];

interface ThemeSwatchProps {
  name: ThemeName;
  isSelected: boolean;
  onSelect: () => void;
  onLabelLayout?: (event: LayoutChangeEvent) => void;
}

export function ThemeSwatch({
  name,
  isSelected,
  onSelect,
  onLabelLayout,
}: ThemeSwatchProps) {
  const palette = PALETTES[name];
  const outline = palette.key === palette.background ? palette.border : 'none';
  const borderClass = isSelected ? 'border-accent' : 'border-border';
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      className="flex-1 gap-1.5 active:opacity-70"
    >
      <View
        className={`h-16 overflow-hidden rounded-xl border-2 ${borderClass}`}
        style={{ backgroundColor: palette.background }}
      >
        <Svg width="100%" height="100%" viewBox="0 0 74 58" aria-hidden>
          {KEYS.map(key => (
            <Rect
              key={`${key.x},${key.y}`}
              {...key}
              height={12}
              rx={2.5}
              fill={palette.key}
              stroke={outline}
            />
          ))}
          <Rect
            x={54}
            y={38}
            width={14}
            height={12}
            rx={2.5}
            fill={palette.accent}
          />
        </Svg>
      </View>
      <View onLayout={onLabelLayout}>
        <AppText
          size="caption"
          weight={isSelected ? 'semibold' : 'regular'}
          tone={isSelected ? 'accent' : 'mutedText'}
          className="text-center"
        >
          {t(`settings.theme.${name}`)}
        </AppText>
      </View>
    </Pressable>
  );
}
