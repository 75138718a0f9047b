import type { EditorAttributes } from './editor';
import type { Unsubscribe } from './store';

export type ClipContent =
  | {
      kind: 'text';
      /** At most the `maxTextLength` given to `readClip`; the cut may split a surrogate pair. */
      text: string;
      isCut: boolean;
    }
  | { kind: 'image'; uri: string; mimeType: string };

export interface SystemClip {
  content: ClipContent;
  /** Epoch milliseconds from the system. Equal for repeated reads of one copy. */
  copiedAt: number;
  /** The source app set `EXTRA_IS_SENSITIVE`. */
  isSensitive: boolean;
  /** The clip was written by `writeText`. */
  isOwn: boolean;
  /** The field that was bound when the clip was copied; null when there was none or it is unknown. */
  sourceEditor: EditorAttributes | null;
}

/** The system clipboard. Android lets the selected keyboard read it even while hidden. */
export interface ClipboardService {
  /** Null when the clipboard is empty, unreadable, or holds neither text nor an image. */
  readClip(maxTextLength: number): Promise<SystemClip | null>;
  /** May fire more than once for one copy. */
  onClipChange(listener: () => void): Unsubscribe;
  writeText(text: string): void;
}
