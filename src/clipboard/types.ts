import type { ClipContent } from '../services/clipboard';
import type { ReadonlyStore } from '../services/store';

/** The clip on the system clipboard. */
export interface ObservedClip {
  /** `private`: marked sensitive or copied in a protected field. Its content is not kept. */
  content: ClipContent | { kind: 'private' };
  /** Epoch milliseconds. Identifies the copy. */
  copiedAt: number;
  /** Keyglot itself copied it. */
  isOwn: boolean;
}

/** The text on the system clipboard. A sensitive clip, or one copied in a protected field, is never one. */
export interface CopiedText {
  /** Bounded in length, but longer than the AI limit whenever the clip is. */
  text: string;
  /** Equal for equal text. A keyed hash that is safe to store; null while the key is unavailable. */
  fingerprint: string | null;
  /** Epoch milliseconds. */
  copiedAt: number;
  /** Keyglot itself copied it. */
  isOwn: boolean;
}

export type ClipboardEntry = {
  id: string;
  /** Epoch milliseconds. */
  createdAt: number;
} & (
  | { kind: 'text'; text: string }
  | { kind: 'image'; fileName: string; mimeType: string }
  | { kind: 'damaged' }
);

export interface HistoryState {
  /** `unavailable`: the key or database cannot be read now. `keyLost`: only `deleteAll` helps. */
  status: 'loading' | 'ready' | 'unavailable' | 'keyLost';
  /** In the user's order. */
  pinned: readonly ClipboardEntry[];
  /** Newest first. */
  recent: readonly ClipboardEntry[];
}

/** Mutations reject when the write fails, and `state` then stays as it was. */
export interface ClipboardHistory {
  state: ReadonlyStore<HistoryState>;
  /** Reads the history and drops expired entries. Also retries after `unavailable`. */
  load(): Promise<void>;
  /** A new pin goes first. An unpinned entry becomes the newest recent one. */
  setPinned(id: string, isPinned: boolean): Promise<void>;
  /** This and `editPinnedText` reject text that is blank or over `MAX_TEXT_LENGTH`. */
  addPinnedText(text: string): Promise<void>;
  editPinnedText(id: string, text: string): Promise<void>;
  movePinned(id: string, toIndex: number): Promise<void>;
  deleteEntry(id: string): Promise<void>;
  /** Deletes the unpinned entries. */
  clearRecent(): Promise<void>;
  /** Deletes every entry, pins included. Also recovers from `keyLost` and from a key that stays unreadable. */
  deleteAll(): Promise<void>;
}

export interface Clipboard {
  /** Follows the system clipboard, also while the keyboard is hidden. */
  copiedText: ReadonlyStore<CopiedText | null>;
  systemClip: ReadonlyStore<ObservedClip | null>;
  history: ClipboardHistory;
  /** The system clip, until it is dismissed or the user deletes history entries. */
  pasteOffer: ReadonlyStore<ObservedClip | null>;
  dismissPasteOffer(): void;
}
