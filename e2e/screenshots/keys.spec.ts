import { THEME_NAMES } from '../../src/theme/palettes';
import { Fingers } from '../support/fingers';
import { test } from '../support/fixtures';

for (const theme of THEME_NAMES) {
  test(`keys in the ${theme} theme`, async ({ page, phone, keyboard }) => {
    await phone.updateSettings({ theme });
    await phone.openChat('Yes, see you ');
    await keyboard.type('tomorow');
    await keyboard.getButton('Correct to tomorrow').waitFor();
    await phone.saveScreenshot(`keys-${theme}`);

    const fingers = await Fingers.attach(page);
    await fingers.press(0, keyboard.getKey('o'));
    await keyboard.root.getByTestId('choice-ó').waitFor();
    await phone.saveScreenshot(`keys-${theme}-popup`);
  });
}

test('keys under a finger', async ({ page, phone, keyboard }) => {
  await phone.openChat('See you next week');
  await keyboard.getButton('weekend').waitFor();
  const fingers = await Fingers.attach(page);
  await fingers.press(0, keyboard.getKey('backspace'));
  await fingers.slide(0, -70);
  await phone.saveScreenshot('keys-delete-words');
  await fingers.lift(0);

  await fingers.press(0, keyboard.getKey('g'));
  await phone.saveScreenshot('keys-bubble');
});

test('keys on each layer', async ({ phone, keyboard }) => {
  await phone.openChat();
  await keyboard.getButton('I').waitFor();
  await phone.saveScreenshot('keys-shift');
  await keyboard.type('Fancy pizza');
  await keyboard.pressKey('shift');
  await phone.saveScreenshot('keys-emoji-suggestion');
  await keyboard.pressKey('symbols');
  await phone.saveScreenshot('keys-symbols');
  await keyboard.pressKey('symbolsPage');
  await phone.saveScreenshot('keys-more-symbols');
});

test('keys after forgetting a word', async ({ phone, keyboard }) => {
  await phone.openChat('See you tomo');
  await keyboard.longPress(keyboard.getButton('tomorrow'));
  await phone.saveScreenshot('keys-forgotten');
});

for (const label of [
  'E-mail',
  'Web address',
  'Search',
  'Number',
  'Decimal',
  'Phone',
  'Date',
  'PIN',
  'Password',
]) {
  test(`keys in the ${label} field`, async ({ phone }) => {
    await phone.openField(label);
    await phone.saveScreenshot(
      `keys-field-${label.toLowerCase().replace(' ', '-')}`,
    );
  });
}

for (const screenSize of ['small', 'landscape', 'tablet'] as const) {
  test(`keys on a ${screenSize} screen`, async ({ phone, keyboard }) => {
    await phone.setPreview({ screenSize });
    await phone.openChat('Many congratulat');
    await keyboard.getButton('congratulations').waitFor();
    await phone.saveScreenshot(`keys-screen-${screenSize}`);
    await phone.updateSettings({ typingLanguages: ['ml'], heightPct: 130 });
    await phone.saveScreenshot(`keys-screen-${screenSize}-tallest`);
  });
}

test('keys at the height cap with a translation card', async ({
  phone,
  keyboard,
}) => {
  await phone.signIn();
  await phone.setPreview({ screenSize: 'landscape' });
  await phone.updateSettings({ heightPct: 130 });
  await phone.updateLanguagePair({ translationModeOn: true });
  await phone.openChat('Around 7pm');
  await phone.copyText('¿A qué hora llegas?');
  await keyboard.root.getByText('What time are you arriving?').waitFor();
  await phone.saveScreenshot('keys-screen-landscape-card');
  await keyboard.getButton('Ask').tap();
  await phone.saveScreenshot('keys-screen-landscape-buffer');
});

test('keys typing into a buffer', async ({ phone, keyboard }) => {
  await phone.signIn();
  await phone.openChat();
  await keyboard.getButton('Ask').tap();
  await keyboard.getButton('I').waitFor();
  await phone.saveScreenshot('keys-buffer-empty');
  await keyboard.type('Do people tip in Lisbon, and how much should we leave');
  await phone.saveScreenshot('keys-buffer');
});

test('keys editing a long buffer with large text', async ({
  phone,
  keyboard,
}) => {
  await phone.signIn();
  await phone.setPreview({ screenSize: 'small', fontScale: 2 });
  await phone.openChat();
  await keyboard.getButton('Ask').tap();
  await phone.copyText(
    `${'Is the museum open on Sunday? '.repeat(12)}Last line`,
  );
  await keyboard.getButton('Paste').tap();
  await keyboard.type(' her');
  await phone.saveScreenshot('keys-buffer-long');
});

test('keys typing right to left into a buffer', async ({ phone, keyboard }) => {
  await phone.signIn();
  await phone.updateSettings({ typingLanguages: ['ar'] });
  await phone.openChat();
  await keyboard.getButton('Ask').tap();
  await keyboard.type('كيف (حالك) اليو');
  await phone.saveScreenshot('keys-buffer-right-to-left');
});
