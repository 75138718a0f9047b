import { setImmediate } from 'node:timers/promises';
import type { ClipboardEntry } from '../../src/clipboard/types';
import { startTestApp, type TestPhoneOptions } from './test-phone';

function describeEntry(entry: ClipboardEntry): string {
  return entry.kind === 'text' ? entry.text : `<${entry.kind}>`;
}

/** The app on a test phone, with shorthands for the clipboard. Each resolves when the app is idle. */
export async function startClipboardApp(options?: TestPhoneOptions) {
  const { phone, core } = await startTestApp(options);
  const { clipboard } = core;
  const { history } = clipboard;
  await setImmediate();

  return {
    phone,
    clipboard,
    history,

    async copyText(...args: Parameters<typeof phone.clipboard.copyText>) {
      phone.clipboard.copyText(...args);
      await setImmediate();
    },

    async copyTexts(texts: readonly string[]) {
      texts.forEach(text => phone.clipboard.copyText(text));
      await setImmediate();
    },

    async copyImage(...args: Parameters<typeof phone.clipboard.copyImage>) {
      phone.clipboard.copyImage(...args);
      await setImmediate();
    },

    /** Loads the history. An entry is its text, or `<image>` or `<damaged>`. */
    async readHistory() {
      await history.load();
      const { status, pinned, recent } = history.state.getState();
      return {
        status,
        pinned: pinned.map(describeEntry),
        recent: recent.map(describeEntry),
      };
    },

    /** The id of the entry that `readHistory` describes as `description`. */
    async findEntryId(description: string) {
      await history.load();
      const { pinned, recent } = history.state.getState();
      return [...pinned, ...recent].find(
        entry => describeEntry(entry) === description,
      )!.id;
    },
  };
}
