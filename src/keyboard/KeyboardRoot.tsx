import { useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { MaxFontScaleContext } from '../components/AppText';
import type { Core } from '../core/core';
import { CoreProvider, useCore } from '../core/CoreProvider';
import { useTheme } from '../theme/ThemeProvider';
import { KeyboardBody } from './KeyboardBody';
import { KeyboardContext } from './keyboard-context';
import { computeMetrics, MetricsContext } from './metrics';
import { AiContext } from './panels/ai/ai-context';
import { getRootModels } from './root-models';
import { useSuggestionLoader } from './suggestions/use-suggestion-loader';

/** The keyboard's rows have little room to grow with the system's font size. */
const MAX_FONT_SCALE = 1.3;

/** Lays the keyboard out at its natural height and asks the window to match it. */
function KeyboardFrame() {
  const { services, settings } = useCore();
  const { keyboardWindow } = services;
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const screenHeight = useStore(
    keyboardWindow.state,
    state => state.screenHeight,
  );
  const heightPct = useStore(settings, state => state.heightPct);
  const metrics = useMemo(
    () => computeMetrics(width, screenHeight, heightPct),
    [width, screenHeight, heightPct],
  );

  useSuggestionLoader();
  useEffect(
    () => keyboardWindow.setBackgroundColor(colors.background),
    [keyboardWindow, colors.background],
  );

  return (
    <View
      testID="keyboard"
      className="absolute bottom-0 left-0 right-0"
      style={{ maxHeight: metrics.maxHeight }}
      onLayout={({ nativeEvent: { layout } }) => {
        setWidth(layout.width);
        keyboardWindow.setHeight(layout.height);
      }}
    >
      <MetricsContext value={metrics}>
        <MaxFontScaleContext value={MAX_FONT_SCALE}>
          <KeyboardBody />
        </MaxFontScaleContext>
      </MetricsContext>
    </View>
  );
}

interface KeyboardRootProps {
  core: Core;
}

export function KeyboardRoot({ core }: KeyboardRootProps) {
  const { keyboard, ai } = getRootModels(core);
  return (
    <CoreProvider core={core}>
      <KeyboardContext value={keyboard}>
        <AiContext value={ai}>
          <KeyboardFrame />
        </AiContext>
      </KeyboardContext>
    </CoreProvider>
  );
}
