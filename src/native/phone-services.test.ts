import { nativeModules } from '../../dev/testing/native-modules';
import { createPhoneServices } from './phone-services';

const IMAGE = { kind: 'stored', fileName: 'a', mimeType: 'image/png' };

test('has no billing adapter', () => {
  expect(createPhoneServices().billing).toBeNull();
});

test('uses the API address of the build', () => {
  expect(createPhoneServices().network.apiBaseUrl).toBe(
    'https://api.keyglot.test',
  );
});

test('follows the visibility of the keyboard', () => {
  const { keyboardWindow } = createPhoneServices();

  nativeModules.KeyglotKeyboardWindow.onStateChange.emit({
    isVisible: true,
    screenHeight: 360,
  });

  expect(keyboardWindow.state.getState()).toEqual({
    isVisible: true,
    screenHeight: 360,
  });
});

test('reports clipboard changes until the listener unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = createPhoneServices().clipboard.onClipChange(listener);

  nativeModules.KeyglotClipboard.onClipChange.emit(null);
  unsubscribe();
  nativeModules.KeyglotClipboard.onClipChange.emit(null);

  expect(listener).toHaveBeenCalledTimes(1);
});

test.each([
  ['cipher', 'generateKey', 'KeyglotCipher', []],
  ['cipher', 'setKey', 'KeyglotCipher', ['key']],
  ['cipher', 'encrypt', 'KeyglotCipher', ['text']],
  ['cipher', 'decryptAll', 'KeyglotCipher', [['a', 'b']]],
  ['cipher', 'fingerprint', 'KeyglotCipher', ['text']],
  ['cipher', 'generateUuid', 'KeyglotCipher', []],
  ['clipboard', 'readClip', 'KeyglotClipboard', [100]],
  ['clipboard', 'writeText', 'KeyglotClipboard', ['text']],
  ['device', 'canDrawGlyphs', 'KeyglotDevice', [['🍕']]],
  ['editor', 'readText', 'KeyglotEditor', [1, 100]],
  ['editor', 'commitText', 'KeyglotEditor', [1, 'a']],
  ['editor', 'replaceBeforeCursor', 'KeyglotEditor', [1, 'teh', 'the ', ' ']],
  ['editor', 'deleteBeforeCursor', 'KeyglotEditor', [1, 'a']],
  ['editor', 'setSelection', 'KeyglotEditor', [1, 2, 3]],
  ['editor', 'sendKey', 'KeyglotEditor', [1, 'left']],
  ['editor', 'performAction', 'KeyglotEditor', [1, 4]],
  ['editor', 'pasteSystemClip', 'KeyglotEditor', [1]],
  ['feedback', 'vibrate', 'KeyglotFeedback', [2]],
  ['feedback', 'playSound', 'KeyglotFeedback', ['space', 0.5]],
  ['images', 'storeImage', 'KeyglotImages', ['content://a', 100]],
  ['images', 'retainImages', 'KeyglotImages', [['a']]],
  ['images', 'loadThumbnail', 'KeyglotImages', [IMAGE, 240]],
  ['images', 'commitImage', 'KeyglotImages', [1, IMAGE]],
  ['inputMethod', 'getStatus', 'KeyglotInputMethod', []],
  ['inputMethod', 'openSettings', 'KeyglotInputMethod', []],
  ['inputMethod', 'showPicker', 'KeyglotInputMethod', []],
  ['keyboardWindow', 'setHeight', 'KeyglotKeyboardWindow', [300]],
  [
    'keyboardWindow',
    'setBackgroundColor',
    'KeyglotKeyboardWindow',
    ['#11142B'],
  ],
  ['keyboardWindow', 'switchToNextKeyboard', 'KeyglotKeyboardWindow', []],
  ['keyboardWindow', 'openCompanion', 'KeyglotKeyboardWindow', []],
  ['screenshots', 'listNewest', 'KeyglotScreenshots', ['content://a', 6]],
])(
  '%s.%s passes only its declared arguments to %s',
  (service, method, moduleName, args) => {
    const pressEvent = { nativeEvent: {} };

    createPhoneServices()[service][method](...args, pressEvent);

    expect(nativeModules[moduleName][method].mock.calls).toEqual([args]);
  },
);
