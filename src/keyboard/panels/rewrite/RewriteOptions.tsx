import { type ReactNode, useRef } from 'react';
import {
  Pressable,
  ScrollView,
  type ScrollViewInstance,
  View,
} from 'react-native';
import { useStore } from 'zustand';
import { type AiPreferences, STRENGTHS, TONES } from '../../../ai/preferences';
import { AppText } from '../../../components/AppText';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { t } from '../../../i18n';
import { useTheme } from '../../../theme/ThemeProvider';
import { useKeyboard } from '../../keyboard-context';
import { useKeyboardMetrics } from '../../metrics';
import { useAi } from '../ai/ai-context';
import { FittedRow } from '../shared/FittedRow';

/** In dp: how much of the previous chip stays in view beside the selected one. */
const SCROLL_MARGIN = 48;
const STRENGTH_ROW_WIDTH = 330;

interface RewriteOptionsProps {
  /** The button beside the strength steps. */
  children: ReactNode;
}

/** Tone and strength. They only select; the Rewrite button sends. */
export function RewriteOptions({ children }: RewriteOptionsProps) {
  const { editor } = useKeyboard();
  const { preferences } = useAi();
  const { outlineClass } = useTheme();
  const { isCompact } = useKeyboardMetrics();
  const { tone, strength } = useStore(preferences);
  const toneList = useRef<ScrollViewInstance>(null);
  const chipClass = `bg-control ${outlineClass}`;
  const columnClass = isCompact ? 'flex-1' : '';

  /** Leaves editing, which brings the Rewrite button back. */
  function selectOption(changes: Partial<AiPreferences>) {
    preferences.update(changes);
    editor.focusBuffer(null);
  }

  function revealChip(x: number) {
    toneList.current?.scrollTo({ x: x - SCROLL_MARGIN, animated: false });
  }

  return (
    <View className={`gap-2 ${isCompact ? 'flex-row items-center' : ''}`}>
      <View className={columnClass}>
        <ScrollView
          ref={toneList}
          horizontal
          role="radiogroup"
          aria-label={t('rewrite.tone')}
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="gap-1.5"
        >
          {TONES.map(value => (
            <Pressable
              key={value}
              role="radio"
              aria-checked={value === tone}
              onPress={() => selectOption({ tone: value })}
              onLayout={({ nativeEvent }) =>
                value === tone && revealChip(nativeEvent.layout.x)
              }
              className={`min-h-10 justify-center rounded-full px-3.5 active:opacity-70 ${
                value === tone ? 'bg-accent' : chipClass
              }`}
            >
              <AppText
                size="label"
                weight="semibold"
                tone={value === tone ? 'onAccent' : 'text'}
              >
                {t(`tone.${value}`)}
              </AppText>
            </Pressable>
          ))}
        </ScrollView>
      </View>
      <FittedRow
        minWidth={STRENGTH_ROW_WIDTH}
        className={`gap-2 ${columnClass}`}
      >
        <SegmentedControl
          surface="keyboard"
          className="flex-1"
          label={t('rewrite.strength')}
          options={STRENGTHS.map(value => ({
            value,
            label: t(`strength.${value}`),
          }))}
          value={strength}
          onChange={value => selectOption({ strength: value })}
        />
        {children}
      </FittedRow>
    </View>
  );
}
