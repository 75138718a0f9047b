import { useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import { t } from '../../../i18n';
import { THEME_NAMES } from '../../../theme/palettes';
import { useSetting } from '../hooks/useSetting';
import { ThemeSwatch } from './ThemeSwatch';

/** A one-word label is taller than this, in dp, when its text is enlarged or broken across lines. */
const MAX_SINGLE_ROW_LABEL_HEIGHT = 24;

/** Four swatches in a row, or two by two when their labels do not fit. */
export function ThemePicker() {
  const [theme, setTheme] = useSetting('theme');
  const [hasTwoColumns, setHasTwoColumns] = useState(false);

  function checkLabelFit({ nativeEvent }: LayoutChangeEvent) {
    if (nativeEvent.layout.height > MAX_SINGLE_ROW_LABEL_HEIGHT) {
      setHasTwoColumns(true);
    }
  }

  return (
    <View
      role="radiogroup"
      aria-label={t('settings.theme')}
      className="flex-row flex-wrap px-3 pb-2 pt-3"
    >
      {THEME_NAMES.map(name => (
        <View
          key={name}
          className={`flex-row p-1 ${hasTwoColumns ? 'w-1/2' : 'w-1/4'}`}
        >
          <ThemeSwatch
            name={name}
            isSelected={name === theme}
            onSelect={() => setTheme(name)}
            onLabelLayout={name === 'signature' ? checkLabelFit : undefined}
          />
        </View>
      ))}
    </View>
  );
}
