import type { TextBuffer } from '../../editor/text-buffer';

interface BufferViewProps {
  buffer: TextBuffer;
  /** Names the field for a screen reader. */
  label: string;
  placeholder: string;
  className?: string;
}

/** Draws the buffer's text and caret, and scrolls to keep the caret visible. A tap focuses it. */
export function BufferView(_props: BufferViewProps) {
  return null;
}
