import { swipeUp } from './support/clipboard-driver';
import { expect, test } from './support/fixtures';

test('typing pizza offers its emoji in the strip', async ({
  phone,
  keyboard,
}) => {
  await phone.openChat();

  await keyboard.type('pizza');

  await expect(keyboard.root.getByTestId('suggestion-strip')).toContainText(
    '🍕',
  );
});

test('an emoji used in a private field does not become a recent one', async ({
  phone,
  keyboard,
}) => {
  const field = await phone.openField('Incognito');
  await keyboard.getButton('Emoji').tap();
  await keyboard.getButton('winking face').tap();
  await expect(field).toHaveValue('😉');

  await phone.openChat();
  await keyboard.getButton('Emoji').tap();

  await expect(keyboard.root.getByRole('tab').first()).toHaveAccessibleName(
    'Smileys & emotion',
  );
});

test.describe('in the Emoji panel', () => {
  test.beforeEach(async ({ phone, keyboard }) => {
    await phone.openChat();
    await keyboard.getButton('Emoji').tap();
  });

  test('a used emoji is first when the panel next opens', async ({
    keyboard,
  }) => {
    await keyboard.getButton('winking face').tap();

    await keyboard.getButton('Back to letters').tap();
    await keyboard.getButton('Emoji').tap();

    await expect(
      keyboard.root.getByTestId('emoji-grid').getByRole('button').first(),
    ).toHaveText('😉');
  });

  test('backspace deletes one whole emoji', async ({ phone, keyboard }) => {
    await keyboard.getButton('winking face').tap();
    await keyboard.getButton('grinning face').tap();

    await keyboard.getButton('Backspace').tap();

    await expect(phone.messageField).toHaveValue('😉');
  });

  test('a tab scrolls to its category', async ({ keyboard }) => {
    await keyboard.root.getByRole('tab', { name: 'Flags' }).tap();

    await expect(keyboard.getButton('chequered flag')).toBeInViewport();
    await expect(
      keyboard.root.getByRole('tab', { selected: true }),
    ).toHaveAccessibleName('Flags');
  });

  test('a swipe scrolls the grid and inserts nothing', async ({
    phone,
    keyboard,
  }) => {
    await keyboard.getButton('grinning face').waitFor();

    await swipeUp(keyboard.root.getByTestId('emoji-grid'));

    await expect(keyboard.getButton('grinning face')).not.toBeInViewport();
    await expect(phone.messageField).toHaveValue('');
  });

  test('a skin tone chosen with a long press is used for the next tap', async ({
    phone,
    keyboard,
  }) => {
    await keyboard.root.getByRole('tab', { name: 'People' }).tap();
    await keyboard.longPress(keyboard.getButton('waving hand'));
    await keyboard.getButton('waving hand, medium skin tone').tap();

    await keyboard.getButton('waving hand').tap();

    await expect(phone.messageField).toHaveValue('👋🏽👋🏽');
  });

  test('a search inserts the emoji and not the query', async ({
    phone,
    keyboard,
  }) => {
    await keyboard.getButton('Search emoji').tap();
    await keyboard.type('rock');

    await keyboard.getButton('rocket').tap();

    await expect(phone.messageField).toHaveValue('🚀');
  });

  test('the keys type into the chat again after a search', async ({
    phone,
    keyboard,
  }) => {
    await keyboard.getButton('Search emoji').tap();
    await keyboard.type('cat');

    await keyboard.getButton('Emoji').tap();
    await keyboard.type('Hi');

    await expect(phone.messageField).toHaveValue('Hi');
  });
});
