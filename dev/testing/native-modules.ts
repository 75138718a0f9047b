import { NativeModules } from 'react-native';
import { createEmitter } from '../stand-ins/emitter';

/** A codegen event emitter, with `emit` for the test. */
function createEvent() {
  const { subscribe, emit } = createEmitter<unknown>();
  const addListener = (listener: (value: unknown) => void) => ({
    remove: subscribe(listener),
  });
  return Object.assign(addListener, { emit });
}

const mockResult = (value?: unknown) => jest.fn(() => value);
const mockPromise = (value?: unknown) => jest.fn(async () => value);

function createNativeModules() {
  return {
    KeyglotCipher: {
      generateKey: mockPromise('key'),
      setKey: mockPromise(),
      encrypt: mockPromise('ciphertext'),
      decryptAll: mockPromise([]),
      fingerprint: mockPromise('fingerprint'),
      generateUuid: mockPromise('uuid'),
    },
    KeyglotClipboard: {
      onClipChange: createEvent(),
      readClip: mockPromise(null),
      writeText: mockResult(),
    },
    KeyglotDatabase: { query: mockPromise('[]'), execute: mockPromise() },
    KeyglotDevice: {
      onCompanionFocusChange: createEvent(),
      isCompanionFocused: mockResult(false),
      getAppVersion: mockResult('1.0.0'),
      getApiBaseUrl: mockResult('https://api.keyglot.test'),
      getLocales: mockResult(['en-GB']),
      canDrawGlyphs: mockPromise([]),
    },
    KeyglotDictionary: { load: mockPromise(null), takeBuffer: mockResult() },
    KeyglotEditor: {
      onInfoChange: createEvent(),
      onSelectionUpdate: createEvent(),
      getInfo: mockResult(null),
      readText: mockPromise(null),
      commitText: mockResult(),
      replaceBeforeCursor: mockResult(),
      deleteBeforeCursor: mockResult(),
      replaceAroundCursor: mockPromise(true),
      setSelection: mockResult(),
      sendKey: mockResult(),
      performAction: mockResult(),
      pasteSystemClip: mockResult(),
    },
    KeyglotFeedback: { vibrate: mockResult(), playSound: mockResult() },
    KeyglotImages: {
      storeImage: mockPromise(null),
      retainImages: mockPromise(),
      loadThumbnail: mockPromise(null),
      commitImage: mockPromise('committed'),
    },
    KeyglotInputMethod: {
      getStatus: mockPromise({ isEnabled: false, isSelected: false }),
      openSettings: mockResult(),
      showPicker: mockResult(),
    },
    KeyglotKeyboardWindow: {
      onStateChange: createEvent(),
      getState: mockResult({
        isVisible: false,
        isScreenLocked: false,
        screenHeight: 800,
      }),
      setHeight: mockResult(),
      setBackgroundColor: mockResult(),
      switchToNextKeyboard: mockResult(),
      openCompanion: mockResult(),
    },
    KeyglotScreenshots: { listNewest: mockPromise([]) },
    RNAsyncStorage: {
      getValues: mockPromise([]),
      setValues: mockPromise(),
      removeValues: mockPromise(),
    },
    RNCNetInfo: {
      getCurrentState: mockPromise({ type: 'wifi', isConnected: true }),
      addListener: mockResult(),
      removeListeners: mockResult(),
    },
    RNDocumentPicker: {
      pickDirectory: mockPromise(),
      releaseLongTermAccess: mockPromise([]),
    },
    RNKeychainManager: {
      getGenericPasswordForOptions: mockPromise(false),
      setGenericPasswordForOptions: mockPromise({}),
      resetGenericPasswordForOptions: mockPromise(true),
    },
  };
}

/**
 * The Kotlin side of every native module, so that the adapters in src/native and the
 * libraries' own JavaScript run unchanged. Import this before the code under test.
 */
export const nativeModules = createNativeModules();
Object.assign(NativeModules, nativeModules);

// Each test gets new mocks. The emitters stay, because a started app holds subscriptions to them.
beforeEach(() => {
  for (const [name, members] of Object.entries(createNativeModules())) {
    const mocks = Object.entries(members).filter(([, member]) =>
      jest.isMockFunction(member),
    );
    Object.assign(NativeModules[name], Object.fromEntries(mocks));
  }
});
