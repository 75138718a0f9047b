import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { AppRegistry } from 'react-native';
import { nativeModules } from '../../dev/testing/native-modules';

// Metro compiles the style sheet; Jest has no transform for it.
jest.mock('../../global.css', () => ({}));

const KOTLIN_DIRECTORY = 'android/app/src/main/java/com/keyglot';
const { KeyglotEditor, KeyglotKeyboardWindow, KeyglotInputMethod } =
  nativeModules;
const roots = {};

beforeAll(() => {
  jest
    .spyOn(AppRegistry, 'registerComponent')
    .mockImplementation((name, getComponent) => {
      roots[name] = getComponent;
    });
  require('../../index');
});

async function renderRoot(name) {
  const Root = roots[name]();
  await render(<Root />);
}

async function showKeyboardInEmptyField() {
  KeyglotEditor.readText.mockResolvedValue({
    before: '',
    selected: '',
    after: '',
  });
  await act(async () => {
    KeyglotEditor.onInfoChange.emit({
      info: {
        editorId: 3,
        isRestart: false,
        inputType: 1,
        imeOptions: 0,
        customAction: null,
        initialSelectionStart: 0,
        initialSelectionEnd: 0,
        contentMimeTypes: [],
      },
    });
    KeyglotKeyboardWindow.onStateChange.emit({
      isVisible: true,
      screenHeight: 800,
    });
  });
}

test.each([
  ['MainActivity.kt', /getMainComponentName\(\): String = "(\w+)"/],
  ['keyboard/KeyglotInputMethodService.kt', /createSurface\(\w+, "(\w+)"/],
])('registers the root that %s starts', (path, pattern) => {
  const [, rootName] = readFileSync(
    `${KOTLIN_DIRECTORY}/${path}`,
    'utf8',
  ).match(pattern);

  expect(Object.keys(roots)).toContain(rootName);
});

test('sends the height of the keyboard to its window', async () => {
  await renderRoot('Keyboard');

  await fireEvent(screen.getByTestId('keyboard'), 'layout', {
    nativeEvent: { layout: { width: 360, height: 304 } },
  });

  expect(KeyglotKeyboardWindow.setHeight).toHaveBeenCalledWith(304);
});

test('sends the background colour in the form that Android parses', async () => {
  await renderRoot('Keyboard');

  expect(KeyglotKeyboardWindow.setBackgroundColor).toHaveBeenCalledWith(
    expect.stringMatching(/^#[0-9A-F]{6}$/i),
  );
});

test('commits a touched key to the bound field', async () => {
  await renderRoot('Keyboard');
  await showKeyboardInEmptyField();
  const touch = {
    nativeEvent: { changedTouches: [{ identifier: 0, pageX: 10, pageY: 10 }] },
  };

  await fireEvent(screen.getByTestId('key-grid'), 'touchStart', touch);
  await fireEvent(screen.getByTestId('key-grid'), 'touchEnd', touch);

  expect(KeyglotEditor.commitText.mock.calls).toEqual([[3, 'q']]);
});

test('shows in the companion that the keyboard is enabled', async () => {
  KeyglotInputMethod.getStatus.mockResolvedValue({
    isEnabled: true,
    isSelected: false,
  });

  await renderRoot('Keyglot');

  expect(await screen.findByText('Done')).toBeOnTheScreen();
});
