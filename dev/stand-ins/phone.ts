import { createStore } from 'zustand/vanilla';
import type { KeySound } from '../../src/services/keyboard-window';
import type { Services } from '../../src/services/services';
import { version } from '../../package.json';
import { createFakeBilling } from './billing';
import { createCipher } from './cipher';
import { createDatabase, type DatabaseOptions } from './database';
import { createHostEditor } from './host-editor';
import { createImages } from './images';
import { createSystemClipboard } from './system-clipboard';

export interface PhoneOptions
  extends Pick<DatabaseOptions, 'sqlite' | 'sqlFiles' | 'disk'>,
    Pick<Services, 'network' | 'dictionaries'> {
  locales: readonly string[];
  canDrawGlyph: (text: string) => boolean;
}

export interface SystemState {
  isKeyboardEnabled: boolean;
  isKeyboardSelected: boolean;
  /** The system screen that covers the apps. */
  overlay: 'keyboardSettings' | 'keyboardPicker' | null;
  keyboardHeight: number;
  keyboardColor: string;
}

export type Phone = ReturnType<typeof createPhone>;

/** A simulated phone: `services` for the app, and the controls that a user or the system has. */
export function createPhone(options: PhoneOptions) {
  const { disk } = options;
  const system = createStore<SystemState>(() => ({
    isKeyboardEnabled: true,
    isKeyboardSelected: true,
    overlay: null,
    keyboardHeight: 0,
    keyboardColor: '#000000',
  }));
  const faults = createStore(() => ({
    keystore: false,
    database: false,
    preferences: false,
  }));
  const keyboardWindow = createStore(() => ({
    isVisible: false,
    isScreenLocked: false,
    screenHeight: 800,
  }));
  const isOnline = createStore(() => true);
  const isScreenReaderEnabled = createStore(() => false);
  const isCompanionFocused = createStore(() => false);
  const feedbackLog = {
    vibrations: [] as number[],
    sounds: [] as { sound: KeySound; volume: number }[],
  };

  function checkAvailable(
    part: keyof ReturnType<typeof faults.getState>,
  ): void {
    if (faults.getState()[part]) {
      throw new Error(`Simulated fault: part=${part}.`);
    }
  }

  function createStorage(part: 'keystore' | 'preferences') {
    return {
      async getItem(key: string) {
        checkAvailable(part);
        return disk.getItem(`${part}/${key}`);
      },
      async setItem(key: string, value: string) {
        checkAvailable(part);
        disk.setItem(`${part}/${key}`, value);
      },
      async removeItem(key: string) {
        checkAvailable(part);
        disk.removeItem(`${part}/${key}`);
      },
    };
  }

  const editor = createHostEditor((): string => clipboard.getText());
  const clipboard = createSystemClipboard(disk, editor.service.info.getState);
  const cipher = createCipher();
  const database = createDatabase({
    ...options,
    checkAvailable: () => checkAvailable('database'),
  });
  const images = createImages(disk, cipher, editor);
  const billing = createFakeBilling();
  const keystore = createStorage('keystore');

  const services: Services = {
    billing,
    cipher,
    clipboard: clipboard.service,
    database: database.service,
    device: {
      appVersion: version,
      locales: options.locales,
      isOnline,
      isScreenReaderEnabled,
      isCompanionFocused,
      canDrawGlyphs: async texts => texts.map(options.canDrawGlyph),
    },
    dictionaries: options.dictionaries,
    editor: editor.service,
    feedback: {
      vibrate: strength => feedbackLog.vibrations.push(strength),
      playSound: (sound, volume) => feedbackLog.sounds.push({ sound, volume }),
    },
    images: images.imageService,
    inputMethod: {
      async getStatus() {
        const { isKeyboardEnabled, isKeyboardSelected } = system.getState();
        return {
          isEnabled: isKeyboardEnabled,
          isSelected: isKeyboardEnabled && isKeyboardSelected,
        };
      },
      openSettings: () => system.setState({ overlay: 'keyboardSettings' }),
      showPicker: () => system.setState({ overlay: 'keyboardPicker' }),
    },
    keyboardWindow: {
      state: keyboardWindow,
      setHeight: keyboardHeight => system.setState({ keyboardHeight }),
      setBackgroundColor: keyboardColor => system.setState({ keyboardColor }),
      switchToNextKeyboard: () =>
        system.setState({ isKeyboardSelected: false }),
      openCompanion() {
        keyboardWindow.setState({ isVisible: false });
        isCompanionFocused.setState(true);
      },
    },
    network: options.network,
    preferences: createStorage('preferences'),
    screenshots: images.screenshotService,
    secrets: {
      getSecret: keystore.getItem,
      setSecret: keystore.setItem,
      removeSecret: keystore.removeItem,
    },
  };

  return {
    services,
    billing,
    clipboard,
    database,
    editor,
    faults,
    feedbackLog,
    images,
    isCompanionFocused,
    isOnline,
    isScreenReaderEnabled,
    keyboardWindow,
    system,
  };
}
