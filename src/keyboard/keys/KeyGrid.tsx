import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useKeyboard } from '../keyboard-context';
import { getGridHeight, useKeyboardMetrics } from '../metrics';
import { getTextLayout } from './key-layout';
import { getKeyAppearance } from './key-styles';
import type { Size } from './key-types';
import { AccessibleKeyCell, KeyCell } from './KeyCell';
import { KeyOverlay } from './KeyOverlay';
import { useGridTouches } from './use-grid-touches';

const MIN_ROW_HEIGHT = 40;

const styles = StyleSheet.create({
  // When the keyboard reaches its height cap, the keys give way before a panel does.
  frame: { flexShrink: 1000, alignItems: 'center', paddingHorizontal: 2 },
  // The grid stays the touch target when a layer change unmounts the key under a finger.
  touchGrid: { flex: 1, width: '100%', pointerEvents: 'box-only' },
  accessibleGrid: { flex: 1, width: '100%' },
});

export const KeyGrid = memo(function KeyGridView() {
  const { core, editor, keypad } = useKeyboard();
  const metrics = useKeyboardMetrics();
  const { layout, shift } = useStore(keypad.state);
  const { language, traits } = useStore(editor.input);
  const isScreenReaderEnabled = useStore(
    core.services.device.isScreenReaderEnabled,
  );
  // The letters set the height of every layer, so that a layer change moves nothing.
  const { rows } = layout.isNumberPad ? layout : getTextLayout(language);
  const height = getGridHeight(metrics, rows.length);
  // A compact panel is one row that cannot shrink, and the bottom row must stay on screen.
  const minHeight = metrics.isCompact ? 0 : rows.length * MIN_ROW_HEIGHT;
  const [size, setSize] = useState<Size>({ width: 360, height });
  const { ref, measureOrigin, handlers } = useGridTouches(size);
  const appearance = useMemo(
    () => getKeyAppearance(layout, size, shift, traits.enterAction),
    [layout, size, shift, traits.enterAction],
  );
  const Cell = isScreenReaderEnabled ? AccessibleKeyCell : KeyCell;

  return (
    <View
      style={[styles.frame, { height, minHeight }]}
      onLayout={measureOrigin}
    >
      <View
        ref={ref}
        testID={isScreenReaderEnabled ? 'accessible-keys' : 'key-grid'}
        style={[
          isScreenReaderEnabled ? styles.accessibleGrid : styles.touchGrid,
          {
            maxWidth: layout.isNumberPad
              ? metrics.maxPadWidth
              : metrics.maxKeysWidth,
          },
        ]}
        onLayout={({ nativeEvent }) => {
          setSize(nativeEvent.layout);
          measureOrigin();
        }}
        {...(isScreenReaderEnabled ? {} : handlers)}
      >
        {layout.rows.flatMap(row =>
          row.map((key, index) => (
            <Cell
              key={`${key.rowIndex}:${index}`}
              keyData={key}
              rowCount={layout.rows.length}
              appearance={appearance}
            />
          )),
        )}
        <KeyOverlay gridWidth={size.width} labelScale={layout.labelScale} />
      </View>
    </View>
  );
});
