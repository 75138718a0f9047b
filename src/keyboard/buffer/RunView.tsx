import { memo, type Ref, useRef } from 'react';
import { Pressable, StyleSheet, View, type ViewInstance } from 'react-native';
import { AppText } from '../../components/AppText';
import { findOffsetInRun, type TextRun } from './text-runs';

const styles = StyleSheet.create({
  // With no child as the target, `locationX` is relative to the run.
  run: { maxWidth: '100%', pointerEvents: 'box-only' },
});

/** Keeps trailing spaces from collapsing, and gives punctuation the run's direction. */
function toDrawnText(text: string, isRightToLeft: boolean): string {
  return (
    (isRightToLeft ? '\u200f' : '') + (text.replace(/ /g, '\u00a0') || '\u200b')
  );
}

interface RunViewProps extends TextRun {
  /** The caret's offset within `text`; null when it is in another run. */
  caretOffset: number | null;
  caretRef: Ref<ViewInstance>;
  onPlaceCaret: (offset: number) => void;
}

export const RunView = memo(function RunViewContent({
  text,
  start,
  isRightToLeft,
  caretOffset,
  caretRef,
  onPlaceCaret,
}: RunViewProps) {
  const width = useRef(1);
  const touchX = useRef(0);

  function placeCaret() {
    const fraction = touchX.current / width.current;
    onPlaceCaret(
      start + findOffsetInRun(text, isRightToLeft ? 1 - fraction : fraction),
    );
  }

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      style={styles.run}
      onLayout={({ nativeEvent }) => {
        width.current = nativeEvent.layout.width;
      }}
      onPressIn={({ nativeEvent }) => {
        touchX.current = nativeEvent.locationX;
      }}
      onPress={placeCaret}
    >
      <AppText>{toDrawnText(text, isRightToLeft)}</AppText>
      {caretOffset !== null && (
        // An invisible copy of the text before the caret positions it without splitting the word.
        <View
          ref={caretRef}
          className={`absolute inset-0 ${
            isRightToLeft ? 'flex-row-reverse' : 'flex-row'
          }`}
        >
          <AppText aria-hidden className="opacity-0">
            {toDrawnText(text.slice(0, caretOffset), isRightToLeft)}
          </AppText>
          <View testID="caret" className="-mx-px my-px w-0.5 bg-accent" />
        </View>
      )}
    </Pressable>
  );
});
