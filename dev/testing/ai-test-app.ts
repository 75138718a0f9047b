import { createAiModel } from '../../src/ai/ai-model';
import type { AiRequest, AiResult } from '../../src/api/types';
import { createEditorController } from '../../src/editor/editor-controller';
import { buildAiResult } from './api-fixtures';
import {
  startTestApp,
  type TestApp,
  type TestPhoneOptions,
} from './test-phone';

/** Longer than the stand-in editor's delay for selection updates. */
const SETTLE_MS = 50;

/** Runs the promises and short timers that are pending. Requires Jest's fake timers. */
export function flushPendingWork(): Promise<void> {
  return jest.advanceTimersByTimeAsync(SETTLE_MS);
}

interface AiTestAppOptions extends TestPhoneOptions {
  /** The text of the focused chat field. */
  draft?: string;
  /** Null leaves the session as the phone's files have it. */
  user?: Parameters<TestApp['signIn']>[0] | null;
}

/** The AI features over a focused chat field, for a verified Pro user. Switches to fake timers. */
export async function startAiTestApp({
  draft = '',
  user = {},
  ...phoneOptions
}: AiTestAppOptions = {}) {
  jest.useRealTimers();
  const app = await startTestApp(phoneOptions);
  const { phone, core } = app;
  jest.useFakeTimers();
  if (user !== null) {
    await app.signIn(user);
  }
  const field = phone.focusField({ text: draft });
  const editor = createEditorController(core);
  const ai = createAiModel(core, editor, () => {});
  await flushPendingWork();

  return {
    ...app,
    field,
    editor,
    ai,
    getAiRequests: () => phone.api.getRequestBodies('POST /ai') as AiRequest[],

    respondWith(output: string, changes: Partial<AiResult> = {}): void {
      const body = buildAiResult({ output, ...changes });
      phone.api.respond('POST /ai', { body });
    },

    /** Holds AI responses until the returned function delivers `output`. */
    deferOutput(): (output: string) => Promise<void> {
      const release = phone.api.deferResponse('POST /ai');
      return output => {
        release({ body: buildAiResult({ output }) });
        return flushPendingWork();
      };
    },

    async copyText(...args: Parameters<typeof phone.clipboard.copyText>) {
      phone.clipboard.copyText(...args);
      await flushPendingWork();
    },

    async setKeyboardVisible(isVisible: boolean): Promise<void> {
      phone.keyboardWindow.setState({ isVisible });
      await flushPendingWork();
    },
  };
}
