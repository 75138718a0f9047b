import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { FIELD_TYPES } from '../../../../dev/stand-ins/field-types';
import { buildAiResult } from '../../../../dev/testing/api-fixtures';
import { startTestApp } from '../../../../dev/testing/test-phone';
import { KeyboardRoot } from '../../KeyboardRoot';

async function renderKeyboard(draft: string, output: string) {
  const { phone, core, signIn } = await startTestApp();
  await signIn();
  core.languagePair.update({ theirLang: 'es', translationModeOn: true });
  phone.api.respond('POST /ai', { body: buildAiResult({ output }) });
  const field = phone.focusField({ text: draft });
  await render(<KeyboardRoot core={core} />);
  return { phone, field };
}

async function pressButton(name: string) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

beforeEach(() => jest.clearAllMocks());

describe('the screen reader hears', () => {
  it('an incoming translation', async () => {
    const { phone } = await renderKeyboard('', 'See you tomorrow');

    await act(() => phone.clipboard.copyText('Hasta mañana'));
    await screen.findByText('See you tomorrow');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Copied message. See you tomorrow',
    );
  });

  it('the corrected text', async () => {
    await renderKeyboard('i has went home', 'I went home');

    await pressButton('Grammar');
    await screen.findByText('2 corrections');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      '2 corrections. I went home',
    );
  });

  it('an answer without its Markdown', async () => {
    const { phone } = await renderKeyboard('', '- **Yes**, a little');
    await pressButton('Ask');
    await act(() => phone.clipboard.copyText('Why?'));
    await screen.findByRole('button', { name: 'Paste', disabled: false });
    await pressButton('Paste');

    await pressButton('Ask question');
    await screen.findByTestId('ask-answer');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      '• Yes, a little',
    );
  });
});

describe('Grammar', () => {
  it('announces no failure while it opens', async () => {
    await renderKeyboard('i has went home', 'I went home');

    await pressButton('Grammar');
    await screen.findByText('2 corrections');

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith(
      'Type a message first',
    );
  });

  it('sends no second request after a visit to another panel', async () => {
    const { phone } = await renderKeyboard('i has went home', 'I went home');
    await pressButton('Grammar');
    await screen.findByText('2 corrections');
    await pressButton('Rewrite');

    await pressButton('Grammar');
    await screen.findByText('2 corrections');

    expect(phone.api.getRequestBodies('POST /ai')).toHaveLength(1);
  });

  it('returns to the keys when the message is sent', async () => {
    const { field } = await renderKeyboard('i has went home', 'I went home');
    await pressButton('Grammar');
    await screen.findByText('2 corrections');

    await act(() => field.setText(''));

    expect(await screen.findByTestId('suggestion-strip')).toBeOnTheScreen();
  });
});

describe('a double tap on Undo', () => {
  afterEach(() => jest.useRealTimers());

  it('does not accept the suggestion that appears under the finger', async () => {
    const { field } = await renderKeyboard('see you tom', 'hasta mañana');
    await screen.findByRole(
      'button',
      { name: 'tomorrow' },
      { timeout: 20_000 },
    );
    jest.useFakeTimers();
    await pressButton('Translate reply');
    await pressButton('Undo');

    await pressButton('tomorrow');

    expect(field.getText()).toBe('see you tom');
  });
});

describe('the lock screen', () => {
  it('hides the incoming card', async () => {
    const { phone } = await renderKeyboard('', 'See you tomorrow');
    await act(() => phone.clipboard.copyText('Hasta mañana'));
    await screen.findByText('See you tomorrow');

    await act(() => phone.keyboardWindow.setState({ isScreenLocked: true }));

    expect(screen.queryByText('See you tomorrow')).toBeNull();
  });
});

describe('a web view that restarts input on its password field', () => {
  it('closes Ask, so that the password is not typed into the question', async () => {
    const { phone, field } = await renderKeyboard('', '');
    await pressButton('Ask');

    await act(() => {
      field.attributes = FIELD_TYPES.webPassword;
      phone.editor.bindField(field);
    });

    expect(screen.queryByRole('button', { name: 'Ask question' })).toBeNull();
  });
});
