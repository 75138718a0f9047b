import { useCallback, useEffect, useMemo, useRef } from 'react';
import {
  Pressable,
  ScrollView,
  type ScrollViewInstance,
  View,
  type ViewInstance,
} from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import type { TextBuffer } from '../../editor/text-buffer';
import { t } from '../../i18n';
import { isRightToLeft } from '../../languages/scripts';
import { useTheme } from '../../theme/ThemeProvider';
import { useKeyboard } from '../keyboard-context';
import { RunView } from './RunView';
import { type Paragraph, splitParagraphs } from './text-runs';

const CARET_MARGIN = 8;

function getParagraphEnd({ runs }: Paragraph): number {
  const { start, text } = runs[runs.length - 1];
  return start + text.length;
}

/** Refs and handlers that scroll the caret into view whenever `revealCaret` is called. */
function useCaretScroll() {
  const scrollRef = useRef<ScrollViewInstance>(null);
  const contentRef = useRef<ViewInstance>(null);
  const caretRef = useRef<ViewInstance>(null);
  const viewport = useRef({ top: 0, height: 0 });

  const revealCaret = useCallback(() => {
    if (contentRef.current === null) {
      return;
    }
    caretRef.current?.measureLayout(contentRef.current, (_x, y, _w, height) => {
      const { top, height: viewportHeight } = viewport.current;
      const minTop = y + height + CARET_MARGIN - viewportHeight;
      const nextTop = Math.min(Math.max(top, minTop), y - CARET_MARGIN);
      if (viewportHeight > 0 && nextTop !== top) {
        scrollRef.current?.scrollTo({ y: nextTop, animated: false });
      }
    });
  }, []);

  return { scrollRef, contentRef, caretRef, viewport, revealCaret };
}

interface BufferViewProps {
  buffer: TextBuffer;
  /** Names the field for a screen reader. */
  label: string;
  placeholder: string;
  className?: string;
}

/** Draws the buffer's text and caret, and scrolls to keep the caret visible. A tap focuses it. */
export function BufferView({
  buffer,
  label,
  placeholder,
  className = '',
}: BufferViewProps) {
  const { editor } = useKeyboard();
  const { hasOutlines } = useTheme();
  const { text, cursor } = useStore(buffer.state);
  const isFocused = useStore(editor.focusedBuffer) === buffer;
  const language = useStore(editor.input, input => input.language);
  const { scrollRef, contentRef, caretRef, viewport, revealCaret } =
    useCaretScroll();
  const paragraphs = useMemo(
    () => splitParagraphs(text, text !== '' && isRightToLeft(language)),
    [text, language],
  );
  const caretRun = paragraphs
    .flatMap(paragraph => paragraph.runs)
    .filter(run => isFocused && run.start <= cursor)
    .pop();

  const placeCaret = useCallback(
    (offset: number) => {
      buffer.state.setState({ cursor: offset });
      editor.focusBuffer(buffer);
    },
    [buffer, editor],
  );

  useEffect(revealCaret, [revealCaret, text, cursor, isFocused]);

  const restingBorderClass = hasOutlines ? 'border-border' : 'border-card';
  return (
    <View
      className={`min-h-10 overflow-hidden rounded-xl border bg-card ${
        isFocused ? 'border-accent' : restingBorderClass
      } ${className}`}
    >
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="always"
        contentContainerClassName="grow"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => {
          viewport.current.top = nativeEvent.contentOffset.y;
        }}
        onLayout={({ nativeEvent }) => {
          viewport.current.height = nativeEvent.layout.height;
          revealCaret();
        }}
        onContentSizeChange={revealCaret}
      >
        <Pressable
          ref={contentRef}
          testID="buffer"
          aria-label={t('buffer.spokenLabel', {
            label,
            text: text || placeholder,
          })}
          role="button"
          onPress={() => placeCaret(text.length)}
          className="grow px-3 py-2"
        >
          {text === '' && (
            <AppText
              tone="mutedText"
              numberOfLines={1}
              className="absolute left-3.5 right-3 top-2"
            >
              {placeholder}
            </AppText>
          )}
          {paragraphs.map((paragraph, paragraphIndex) => (
            <Pressable
              key={paragraphIndex}
              accessible={false}
              tabIndex={-1}
              onPress={() => placeCaret(getParagraphEnd(paragraph))}
              className={`flex-wrap ${
                paragraph.isRightToLeft ? 'flex-row-reverse' : 'flex-row'
              }`}
            >
              {paragraph.runs.map((run, runIndex) => (
                <RunView
                  key={runIndex}
                  {...run}
                  caretOffset={run === caretRun ? cursor - run.start : null}
                  caretRef={caretRef}
                  onPlaceCaret={placeCaret}
                />
              ))}
            </Pressable>
          ))}
        </Pressable>
      </ScrollView>
    </View>
  );
}
