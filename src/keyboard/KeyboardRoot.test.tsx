import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { TestFieldOptions } from '../../dev/testing/test-field';
import { startTestApp } from '../../dev/testing/test-phone';
import { KeyboardRoot } from './KeyboardRoot';

async function renderKeyboard(fieldOptions?: TestFieldOptions) {
  const { phone, core } = await startTestApp();
  phone.editor.holdSelectionUpdates();
  phone.isScreenReaderEnabled.setState(true);
  const field = phone.focusField(fieldOptions);
  jest.useFakeTimers();
  await render(<KeyboardRoot core={core} />);
  await act(() => jest.runOnlyPendingTimersAsync());
  return { phone, core, field };
}

afterEach(() => jest.useRealTimers());

function getButton(name: string) {
  return screen.getByRole('button', { name });
}

describe('with a screen reader', () => {
  test('a labelled key types its letter', async () => {
    const { field } = await renderKeyboard();

    await fireEvent.press(getButton('H'));

    expect(field.getText()).toBe('H');
  });

  test("a key's accents are offered as actions", async () => {
    const { field } = await renderKeyboard({ text: 'caf' });

    await fireEvent(getButton('e'), 'accessibilityAction', {
      nativeEvent: { actionName: 'é' },
    });

    expect(field.getText()).toBe('café');
  });

  test.each([
    ['chat', 'New line'],
    ['search', 'Search'],
    ['url', 'Go'],
  ] as const)('the enter key of a %s field is named %s', async (type, name) => {
    await renderKeyboard({ type });

    expect(screen.getByTestId('key-enter')).toHaveAccessibleName(name);
  });
});

describe('a long press on a candidate', () => {
  test('removes it and offers Undo', async () => {
    const { core } = await renderKeyboard({ text: 'See you tomo' });

    await fireEvent(
      await screen.findByRole('button', { name: 'tomorrow' }),
      'longPress',
    );

    expect(await screen.findByRole('button', { name: 'Undo' })).toBeTruthy();
    expect(core.vocabulary.isForgotten('tomorrow')).toBe(true);
  });

  test('says so when the change cannot be saved', async () => {
    const { phone } = await renderKeyboard({ text: 'See you tomo' });
    const candidate = await screen.findByRole('button', { name: 'tomorrow' });
    phone.faults.setState({ database: true });

    await fireEvent(candidate, 'longPress');

    expect(await screen.findByText(/Couldn’t save/)).toBeTruthy();
  });
});

test('keeps the keys working after a panel crashes', async () => {
  const { core, field } = await renderKeyboard();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(core.clipboard.history, 'load').mockImplementation(() => {
    throw new Error('Simulated crash.');
  });
  await fireEvent.press(getButton('Clipboard'));

  await fireEvent.press(getButton('H'));

  expect(field.getText()).toBe('H');
});

test('asks the window for the height of its content', async () => {
  const { phone } = await renderKeyboard();

  await act(() =>
    fireEvent(screen.getByTestId('keyboard'), 'layout', {
      nativeEvent: { layout: { width: 360, height: 312 } },
    }),
  );

  expect(phone.system.getState().keyboardHeight).toBe(312);
});
