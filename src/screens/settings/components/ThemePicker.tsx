import { useWindowDimensions, View } from 'react-native';
import { t } from '../../../i18n';
import { THEME_NAMES } from '../../../theme/palettes';
import { useSetting } from '../hooks/useSetting';
import { ThemeSwatch } from './ThemeSwatch';

/** Window width in dp, at the default font size, below which four labels do not fit in one row. */
const MIN_SINGLE_ROW_WIDTH = 340;

export function ThemePicker() {
  const [theme, setTheme] = useSetting('theme');
  const { width, fontScale } = useWindowDimensions();
  const columnClass =
    width / fontScale < MIN_SINGLE_ROW_WIDTH ? 'w-1/2' : 'w-1/4';
  return (
    <View
      role="radiogroup"
      aria-label={t('settings.theme')}
      className="flex-row flex-wrap p-2"
    >
      {THEME_NAMES.map(name => (
        <View key={name} className={`flex-row p-1 ${columnClass}`}>
          <ThemeSwatch
            name={name}
            isSelected={name === theme}
            onSelect={() => setTheme(name)}
          />
        </View>
      ))}
    </View>
  );
}
