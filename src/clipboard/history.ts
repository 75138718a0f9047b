import { createStore } from 'zustand/vanilla';
import type { Services } from '../services/services';
import type { SqlStatement } from '../services/storage';
import type { ReadonlyStore } from '../services/store';
import { createTaskQueue } from '../services/task-queue';
import type { ClipboardKey } from './clipboard-key';
import { createEntryReader } from './entry-reader';
import {
  isClipHandled,
  selectFileNames,
  selectPinOrderAt,
  statements,
} from './entry-table';
import { MAX_TEXT_LENGTH } from './limits';
import { encryptClip, encryptText, isStorableText } from './new-entry';
import type { ClipboardHistory, HistoryState, ObservedClip } from './types';

const NO_ENTRIES = { pinned: [], recent: [] };

interface HistoryOptions {
  services: Services;
  key: ClipboardKey;
  systemClip: ReadonlyStore<ObservedClip | null>;
  /** Called after the user deleted entries. */
  onDelete: () => void;
}

/** The database is the source of truth: every change is one transaction and then a re-read. */
export function createHistory({
  services,
  key,
  systemClip,
  onDelete,
}: HistoryOptions): ClipboardHistory {
  const { database, images, keyboardWindow } = services;
  const state = createStore<HistoryState>(() => ({
    status: 'loading',
    ...NO_ENTRIES,
  }));
  const enqueue = createTaskQueue();
  const readEntries = createEntryReader(services);

  /** A file that cannot be deleted now is deleted after the next write. */
  async function deleteUnusedImages(): Promise<void> {
    await selectFileNames(database)
      .then(fileNames => images.retainImages(fileNames))
      .catch(() => {});
  }

  async function write(changes: readonly SqlStatement[]): Promise<void> {
    await database.execute([
      ...changes,
      statements.deleteExpired(Date.now()),
      statements.deleteOverflow(),
    ]);
  }

  async function readState(): Promise<HistoryState> {
    try {
      return (await key.unlock())
        ? { status: 'ready', ...(await readEntries()) }
        : { status: 'keyLost', ...NO_ENTRIES };
    } catch {
      return { status: 'unavailable', ...NO_ENTRIES };
    }
  }

  /** Runs `task` after all earlier ones and, when it succeeds, publishes the new state. */
  function update(task: () => Promise<void>): Promise<void> {
    return enqueue(async () => {
      await task();
      state.setState(await readState());
      await deleteUnusedImages();
    });
  }

  /** Stores `clip` unless it was handled before, and applies the limits. */
  async function captureClip(clip: ObservedClip | null): Promise<void> {
    if (
      clip === null ||
      clip.content.kind === 'private' ||
      (await isClipHandled(database, clip.copiedAt)) ||
      !(await key.unlock())
    ) {
      return write([]);
    }
    const entry = await encryptClip(services, clip);
    return write([
      ...(entry === null ? [] : [statements.saveEntry(entry)]),
      statements.saveHandledClip(clip.copiedAt),
    ]);
  }

  /** Decrypts nothing until a screen has asked for the history. `load` retries a failed capture. */
  function captureInBackground(clip: ObservedClip | null): void {
    enqueue(async () => {
      await captureClip(clip).catch(() => {});
      if (state.getState().status !== 'loading') {
        state.setState(await readState());
      }
      await deleteUnusedImages();
    });
  }

  async function encryptPinnedText(text: string) {
    if (!isStorableText(text)) {
      throw new RangeError(
        `text must be non-blank and at most ${MAX_TEXT_LENGTH} UTF-16 units; its length is ${text.length}.`,
      );
    }
    if (!(await key.unlock())) {
      throw new Error('The clipboard key is lost; call deleteAll first.');
    }
    return encryptText(services, text, Date.now());
  }

  /** Also marks the system clip as handled, so that a capture that failed earlier is not retried. */
  function deleteEntries(
    deletion: SqlStatement,
    afterWrite?: () => Promise<void>,
  ): Promise<void> {
    const clip = systemClip.getState();
    return update(async () => {
      await write([
        deletion,
        ...(clip === null ? [] : [statements.saveHandledClip(clip.copiedAt)]),
      ]);
      onDelete();
      await afterWrite?.();
    });
  }

  systemClip.subscribe(captureInBackground);
  // Entries expire even when nothing is copied and the panel stays closed.
  keyboardWindow.state.subscribe((windowState, previousState) => {
    if (previousState.isVisible && !windowState.isVisible) {
      enqueue(() => write([]).then(deleteUnusedImages, () => {}));
    }
  });

  return {
    state,
    load: () =>
      update(() => captureClip(systemClip.getState()).catch(() => {})),
    setPinned: (id, isPinned) =>
      update(() =>
        write([
          isPinned
            ? statements.pinById(id)
            : statements.unpinEntry(id, Date.now()),
        ]),
      ),
    addPinnedText: text =>
      update(async () => {
        const entry = await encryptPinnedText(text);
        await write([
          statements.saveEntry(entry),
          statements.pinByFingerprint(entry.fingerprint),
        ]);
      }),
    editPinnedText: (id, text) =>
      update(async () => {
        const { fingerprint, ciphertext } = await encryptPinnedText(text);
        await write([statements.updatePinnedText(id, fingerprint, ciphertext)]);
      }),
    movePinned: (id, toIndex) =>
      update(async () => {
        const pinOrder = await selectPinOrderAt(database, id, toIndex);
        await write([statements.movePin(id, pinOrder)]);
      }),
    deleteEntry: id => deleteEntries(statements.deleteEntry(id)),
    clearRecent: () => deleteEntries(statements.deleteRecent()),
    deleteAll: () =>
      deleteEntries(statements.deleteAll(), key.discardIfUnreadable),
  };
}
