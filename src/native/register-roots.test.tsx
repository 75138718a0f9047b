import { act, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { nativeModules } from '../../dev/testing/native-modules';
import { PALETTES } from '../theme/palettes';
import { createPhoneServices } from './phone-services';
import { registerRoots } from './register-roots';

const { KeyglotKeyboardWindow, RNAsyncStorage } = nativeModules;
const LIGHT_SETTINGS = JSON.stringify({
  version: 1,
  values: { theme: 'light' },
});

/** Returns a function that completes the pending reads of the preferences. */
async function renderKeyboardWithSlowPreferences() {
  let finishReads;
  RNAsyncStorage.getValues.mockReturnValue(
    new Promise(resolve => {
      finishReads = resolve;
    }),
  );
  const registerComponent = jest
    .spyOn(AppRegistry, 'registerComponent')
    .mockReset();
  registerRoots(createPhoneServices());
  const Keyboard = Object.fromEntries(registerComponent.mock.calls).Keyboard();
  await render(<Keyboard />);
  return value => act(async () => finishReads([{ value }]));
}

test('shows no keys until the settings are read', async () => {
  await renderKeyboardWithSlowPreferences();

  expect(screen.queryByTestId('keyboard')).toBeNull();
});

test('never paints the default theme when another one is stored', async () => {
  const finishReads = await renderKeyboardWithSlowPreferences();

  await finishReads(LIGHT_SETTINGS);

  const colors = new Set(
    KeyglotKeyboardWindow.setBackgroundColor.mock.calls.flat(),
  );
  expect([...colors]).toEqual([PALETTES.light.background]);
});

test('sends the stored theme colour while no root is mounted', async () => {
  RNAsyncStorage.getValues.mockResolvedValue([{ value: LIGHT_SETTINGS }]);

  registerRoots(createPhoneServices());
  await new Promise(setImmediate);

  expect(KeyglotKeyboardWindow.setBackgroundColor).toHaveBeenCalledWith(
    PALETTES.light.background,
  );
});
