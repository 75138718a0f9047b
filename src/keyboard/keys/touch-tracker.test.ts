import { GRID_SIZE } from '../../../dev/testing/key-presser';
import {
  hideTestKeyboards,
  startTestKeyboard,
} from '../../../dev/testing/test-keyboard';
import { LONG_PRESS_MS } from './gesture';

afterEach(hideTestKeyboards);

async function startKeys(options?: Parameters<typeof startTestKeyboard>[0]) {
  const keyboard = await startTestKeyboard({ type: 'search', ...options });
  jest.useFakeTimers();
  return keyboard;
}

afterEach(() => jest.useRealTimers());

describe('touches', () => {
  test.each([
    [0, 1],
    [1, 0],
  ])(
    'type in touch order when finger %i lifts before finger %i',
    async (first, second) => {
      const { field, keys } = await startKeys();

      keys.press('t', 0);
      keys.press('o', 1);
      keys.lift(first);
      keys.lift(second);

      expect(field.getText()).toBe('to');
    },
  );

  test('capitalise only the first of two overlapping letters', async () => {
    const { field, keys } = await startKeys({ type: 'chat' });

    keys.press('t', 0);
    keys.press('o', 1);
    keys.lift(0);
    keys.lift(1);

    expect(field.getText()).toBe('To');
  });

  test.each([
    ['beside the middle row', { x: 1, y: 80 }, 'a'],
    ['beyond the top right corner', { x: GRID_SIZE.width + 2, y: -2 }, 'p'],
    ['below the space bar', { x: 200, y: GRID_SIZE.height + 2 }, ' '],
  ])('type the nearest key %s', async (_name, point, expected) => {
    const { field, keys } = await startKeys();

    keys.tap(point);

    expect(field.getText()).toBe(expected);
  });

  test('ignore a second finger that lands above the keys', async () => {
    const { field, keys } = await startKeys();

    keys.press('t', 0);
    keys.press({ x: 180, y: -22 }, 1);
    keys.lift(0);
    keys.lift(1);

    expect(field.getText()).toBe('t');
  });

  test('keep the key when the finger rolls just past its edge', async () => {
    const { field, keys } = await startKeys();

    keys.press('g');
    keys.slideBy(24);
    keys.lift();

    expect(field.getText()).toBe('g');
  });

  test('type the key that the finger slid to', async () => {
    const { field, keys } = await startKeys();

    keys.press('g');
    keys.slideTo('j');
    keys.lift();

    expect(field.getText()).toBe('j');
  });

  test('type once when the release is reported twice', async () => {
    const { field, keys } = await startKeys();

    keys.tap('g');
    keys.lift();

    expect(field.getText()).toBe('g');
  });

  test('type nothing when the system cancels them', async () => {
    const { field, keys, touches } = await startKeys();

    keys.press('g');
    touches.cancelAll();
    keys.lift();

    expect(field.getText()).toBe('');
  });

  test('type nothing into a field that was focused under the finger', async () => {
    const { phone, keys } = await startKeys();
    keys.press('g');
    const nextField = phone.focusField();

    keys.lift();

    expect(nextField.getText()).toBe('');
  });

  test.each([
    [200, []],
    [500, [3]],
  ])(
    'on enter %i ms after a panel closed perform the actions %j',
    async (delayMs, expected) => {
      const { activePanel, field, keys } = await startKeys();
      activePanel.setState('grammar');
      activePanel.setState(null);
      jest.advanceTimersByTime(delayMs);

      keys.tap('enter');

      expect(field.actionIds).toEqual(expected);
    },
  );

  test('perform no action after sliding off the enter key', async () => {
    const { field, keys } = await startKeys();

    keys.press('enter');
    keys.slideTo('g');
    keys.lift();

    expect(field.actionIds).toEqual([]);
  });
});

describe('the preview bubble', () => {
  test('shows the pressed letter', async () => {
    const { keys, touches } = await startKeys();

    keys.press('g');

    expect(touches.overlay.getState()).toMatchObject({
      kind: 'bubble',
      text: 'g',
    });
  });

  test('is absent in a password field', async () => {
    const { keys, touches } = await startKeys({ type: 'password' });

    keys.press('g');

    expect(touches.overlay.getState()).toBeNull();
  });
});

describe('a long press', () => {
  test('types the digit of a top-row key', async () => {
    const { field, keys } = await startKeys();

    keys.press('e');
    jest.advanceTimersByTime(LONG_PRESS_MS);
    keys.lift();

    expect(field.getText()).toBe('3');
  });

  test('types the accent first in a language that uses it', async () => {
    const { field, keys } = await startKeys({
      settings: { typingLanguages: ['es'] },
    });

    keys.press('e');
    jest.advanceTimersByTime(LONG_PRESS_MS);
    keys.lift();

    expect(field.getText()).toBe('é');
  });

  test('types the choice that the finger slid under, in the shifted case', async () => {
    const { field, keys } = await startKeys({ type: 'chat' });

    keys.press('e');
    jest.advanceTimersByTime(LONG_PRESS_MS);
    keys.slideBy(36);
    keys.lift();

    expect(field.getText()).toBe('É');
  });

  test('types the letter of a key without choices', async () => {
    const { field, keys } = await startKeys();

    keys.press('g');
    jest.advanceTimersByTime(LONG_PRESS_MS);
    keys.lift();

    expect(field.getText()).toBe('g');
  });

  test('on the globe opens the keyboard picker and keeps the language', async () => {
    const { phone, editor, keys } = await startKeys({
      settings: { typingLanguages: ['en', 'es'] },
    });

    keys.press('globe');
    jest.advanceTimersByTime(LONG_PRESS_MS);
    keys.lift();

    expect([
      phone.system.getState().overlay,
      editor.input.getState().language,
    ]).toEqual(['keyboardPicker', 'en']);
  });
});

describe('shift', () => {
  test.each([
    ['capitalises one letter', '⇧ab', 'Ab'],
    ['locks on a double tap', '⇧⇧ab', 'AB'],
    ['unlocks on the next tap', '⇧⇧a⇧b', 'Ab'],
  ])('%s', async (_name, keyText, expected) => {
    const { field, type } = await startKeys();

    await type(keyText);

    expect(field.getText()).toBe(expected);
  });

  test('cancels an automatic capital', async () => {
    const { field, type } = await startKeys({ type: 'chat' });

    await type('⇧a');

    expect(field.getText()).toBe('a');
  });

  test('capitalises every letter while it is held', async () => {
    const { field, keys, type } = await startKeys();

    keys.press('shift', 1);
    await type('ab');
    keys.lift(1);
    await type('c');

    expect(field.getText()).toBe('ABc');
  });

  test('capitalises a letter that outlasts it', async () => {
    const { field, keys } = await startKeys();

    keys.press('shift', 1);
    keys.press('a');
    keys.lift(1);
    keys.lift();

    expect(field.getText()).toBe('A');
  });
});

describe('the symbols key', () => {
  test('gives the next finger a symbol while it is still down', async () => {
    const { field, keys } = await startKeys();

    keys.press('symbols', 1);
    keys.tap({ x: 18, y: 27 });

    expect(field.getText()).toBe('1');
  });

  test('returns to the letters after a slide to a symbol', async () => {
    const { field, keypad, keys } = await startKeys();

    keys.press('symbols');
    keys.slideTo('@');
    keys.lift();

    expect([field.getText(), keypad.getLayer()]).toEqual(['@', 'letters']);
  });

  test.each([
    ['! ', 'letters'],
    ["a'", 'letters'],
    ['12 ', 'symbols'],
  ])('after %j leaves the %s showing', async (keyText, expected) => {
    const { keypad, type } = await startKeys();

    await type(keyText);

    expect(keypad.getLayer()).toBe(expected);
  });
});

describe('backspace', () => {
  test('repeats faster the longer it is held', async () => {
    const { field, keys } = await startKeys({ text: 'x'.repeat(100) });
    keys.press('backspace');
    jest.advanceTimersByTime(400);
    const firstLength = field.getText().length;
    jest.advanceTimersByTime(500);
    const secondLength = field.getText().length;

    jest.advanceTimersByTime(500);

    expect(secondLength - field.getText().length).toBeGreaterThan(
      firstLength - secondLength,
    );
  });

  test('stops repeating when the keyboard hides', async () => {
    const { phone, field, keys } = await startKeys({ text: 'abcdef' });
    keys.press('backspace');
    jest.advanceTimersByTime(400);

    phone.keyboardWindow.setState({ isVisible: false });
    jest.advanceTimersByTime(2000);

    expect(field.getText()).toBe('abcde');
  });

  test('deletes one word for each step of a swipe left', async () => {
    const { field, keys } = await startKeys({ text: 'see you next week' });

    keys.press('backspace');
    keys.slideBy(-70);
    keys.lift();

    expect(field.getText()).toBe('see you ');
  });

  test('deletes nothing when the swipe returns to the key', async () => {
    const { field, keys } = await startKeys({ text: 'see you' });

    keys.press('backspace');
    keys.slideBy(-70);
    keys.slideBy(70);
    keys.lift();

    expect(field.getText()).toBe('see you');
  });
});

describe('a drag on the space bar', () => {
  test.each([
    ['moves over a whole emoji and types no space', 'en', 'a👍🏽', -25, 1],
    ['stops at the start of the text', 'en', 'ab', -120, 0],
    ['follows the finger in right-to-left text', 'he', 'שלום', 25, 3],
  ] as const)('%s', async (_name, language, text, distance, cursor) => {
    const { field, keys } = await startKeys({
      text,
      settings: { typingLanguages: [language] },
    });

    keys.press('space');
    keys.slideBy(distance);
    keys.lift();

    expect(field.getContent()).toEqual({ text, start: cursor, end: cursor });
  });
});

test('a drag past the start of a password sends no arrow key, which would leave the field', async () => {
  const { field, keys } = await startKeys({ type: 'password', text: 'ab' });

  keys.press('space');
  keys.slideBy(-120);

  expect([field.getContent().start, field.keyEvents]).toEqual([0, []]);
});

describe('feedback', () => {
  test('uses a strength and a volume as soon as they are set', async () => {
    const { core, phone, keys } = await startKeys();
    core.settings.update({ hapticStrength: 3, sound: true, volume: 0.8 });

    keys.press('space');

    expect(phone.feedbackLog).toEqual({
      vibrations: [3],
      sounds: [{ sound: 'space', volume: 0.8 }],
    });
  });

  test('is absent when haptics and sound are off', async () => {
    const { phone, keys } = await startKeys({
      settings: { haptics: false, sound: false },
    });

    keys.tap('g');

    expect(phone.feedbackLog).toEqual({ vibrations: [], sounds: [] });
  });
});
