import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useCore } from '../core/CoreProvider';
import { t } from '../i18n';
import { getTypingLanguage } from '../settings/settings';
import { getTextLayout } from './keys/key-layout';
import { getCellStyle, getKeyAppearance } from './keys/key-styles';
import { KeyCap } from './keys/KeyCap';
import { computeMetrics, getGridHeight } from './metrics';

const UPRIGHT_SCREEN_HEIGHT = 800;

/** A non-interactive picture of the keys in the current theme, height and language. */
export function KeyboardPreview() {
  const { settings } = useCore();
  const layout = getTextLayout(useStore(settings, getTypingLanguage));
  const heightPct = useStore(settings, state => state.heightPct);
  const [width, setWidth] = useState(320);
  const rowCount = layout.rows.length;
  const height = getGridHeight(
    computeMetrics(width, UPRIGHT_SCREEN_HEIGHT, heightPct),
    rowCount,
  );
  const appearance = getKeyAppearance(layout, { width, height }, 'off', {
    name: 'lineBreak',
  });
  return (
    <View
      accessible
      role="img"
      aria-label={t('keys.preview')}
      className="bg-background p-1"
    >
      <View
        aria-hidden
        style={{ height }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {layout.rows.flat().map(key => (
          <View key={key.id} style={getCellStyle(key, rowCount)}>
            <KeyCap content={key} appearance={appearance} isPressed={false} />
          </View>
        ))}
      </View>
    </View>
  );
}
