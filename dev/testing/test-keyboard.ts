import { getKeyCenters } from '../../src/keyboard/keys/key-geometry';
import { getTextLayout } from '../../src/keyboard/keys/key-layout';
import { createKeyboardModel } from '../../src/keyboard/keyboard-model';
import type { Settings } from '../../src/settings/settings';
import { createKeyPresser } from './key-presser';
import type { TestFieldOptions } from './test-field';
import {
  startTestApp,
  type TestPhone,
  type TestPhoneOptions,
} from './test-phone';

interface TestKeyboardOptions extends TestFieldOptions {
  settings?: Partial<Settings>;
  phoneOptions?: TestPhoneOptions;
}

const openPhones: TestPhone[] = [];

/** For `afterEach`: hiding writes the vocabulary, which stops its timer. */
export function hideTestKeyboards(): void {
  openPhones
    .splice(0)
    .forEach(phone => phone.keyboardWindow.setState({ isVisible: false }));
}

/** Runs the pending promise callbacks, with real or fake timers. */
export async function flushPromises(): Promise<void> {
  for (let turn = 0; turn < 10; turn += 1) {
    await Promise.resolve();
  }
}

/** A keyboard model on a test phone, open in a host field, with its suggestions loaded. */
export async function startTestKeyboard({
  settings = {},
  phoneOptions,
  ...fieldOptions
}: TestKeyboardOptions = {}) {
  const { phone, core } = await startTestApp(phoneOptions);
  openPhones.push(phone);
  core.settings.update(settings);
  phone.editor.holdSelectionUpdates();
  const model = createKeyboardModel(core);
  const { editor } = model;
  const keys = createKeyPresser(model);
  const field = phone.focusField(fieldOptions);
  await editor.loadSuggestions(
    getKeyCenters(getTextLayout(editor.input.getState().language)),
  );

  /** Delivers the host's selection updates and waits for reads and suggestions. */
  async function flushUpdates(): Promise<void> {
    phone.editor.deliverSelectionUpdates();
    await flushPromises();
  }

  /** Taps one key for each character of `keyText`. `⌫` is backspace and `⇧` is shift. */
  async function type(keyText: string): Promise<void> {
    await flushUpdates();
    for (const character of keyText) {
      keys.tap(keys.revealKey(character));
      await flushUpdates();
    }
  }

  function listSuggestions(): string[] {
    return editor.suggestions.getState().map(({ text }) => text);
  }

  async function acceptSuggestion(text: string): Promise<void> {
    const suggestions = editor.suggestions.getState();
    editor.acceptSuggestion(suggestions[listSuggestions().indexOf(text)]);
    await flushUpdates();
  }

  await flushUpdates();
  return {
    ...model,
    phone,
    field,
    keys,
    flushUpdates,
    type,
    listSuggestions,
    acceptSuggestion,
  };
}
