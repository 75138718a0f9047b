import { Fingers } from './support/fingers';
import { expect, test } from './support/fixtures';

test('acceptance 8: typing and predictions work in airplane mode, and AI buttons say Offline', async ({
  phone,
  keyboard,
}) => {
  await phone.signIn();
  await phone.setSwitch('Airplane mode', true);
  await phone.openChat();
  const requestCount = phone.apiRequests.length;

  await keyboard.type('Thank ');
  await keyboard.getButton('you').tap();
  await keyboard.root
    .getByRole('button', { name: /^Grammar/ })
    .tap({ force: true });

  await expect(phone.messageField).toHaveValue('Thank you ');
  await expect(keyboard.root.getByRole('alert')).toContainText('Offline');
  expect(phone.apiRequests).toHaveLength(requestCount);
});

test('suggests a word typed twice after a restart', async ({
  phone,
  keyboard,
}) => {
  await phone.openChat();
  await keyboard.type('Hi Zanzibarian and Zanzibarian ');
  await phone.hideKeyboard();
  await phone.start();
  await phone.openChat();

  await keyboard.type('A zanz');

  await expect(keyboard.getButton(/Zanzibarian$/)).toBeVisible();
});

test('corrects a word on Space and reverts it on backspace', async ({
  phone,
  keyboard,
}) => {
  await phone.openChat();
  await keyboard.type('See you tomorow');
  await expect(keyboard.getButton('Correct to tomorrow')).toBeVisible();
  await keyboard.pressKey('space');
  await expect(phone.messageField).toHaveValue('See you tomorrow ');

  await keyboard.pressKey('backspace');
  await keyboard.pressKey('space');

  await expect(phone.messageField).toHaveValue('See you tomorow ');
});

test('forgets a candidate on a long press', async ({ phone, keyboard }) => {
  await phone.openChat();
  await keyboard.type('See you tomo');

  await keyboard.longPress(keyboard.getButton(/tomorrow$/));
  await expect(keyboard.root.getByRole('alert')).toContainText('tomorrow');
  await keyboard.type('r');

  await expect(keyboard.root.getByTestId('suggestion-strip')).toBeVisible();
  await expect(keyboard.getButton(/tomorrow$/)).toBeHidden();
});

for (const liftOrder of [
  [0, 1],
  [1, 0],
]) {
  test(`types overlapping touches in touch order when finger ${liftOrder[0]} lifts first`, async ({
    page,
    phone,
    keyboard,
  }) => {
    await phone.openChat('go ');
    const fingers = await Fingers.attach(page);

    await fingers.press(0, keyboard.getKey('t'));
    await fingers.press(1, keyboard.getKey('o'));
    await fingers.lift(liftOrder[0]);
    await fingers.lift(liftOrder[1]);

    await expect(phone.messageField).toHaveValue('go to');
  });
}

test('types a symbol while the symbols key is still down', async ({
  page,
  phone,
  keyboard,
}) => {
  await phone.openChat('at ');
  const fingers = await Fingers.attach(page);

  await fingers.press(0, keyboard.getKey('symbols'));
  await fingers.press(1, keyboard.getKey('7'));
  await fingers.lift(1);
  await fingers.lift(0);

  await expect(phone.messageField).toHaveValue('at 7');
  await expect(keyboard.getKey('q')).toBeVisible();
});

test('types an accent by holding a key and sliding', async ({
  phone,
  keyboard,
}) => {
  await phone.openChat('caf');

  await keyboard.longPress(
    keyboard.getKey('e'),
    keyboard.root.getByTestId('choice-é'),
  );

  await expect(phone.messageField).toHaveValue('café');
});

test('moves the cursor by dragging on the space bar', async ({
  page,
  phone,
  keyboard,
}) => {
  await phone.openChat('wndow');
  const fingers = await Fingers.attach(page);

  await fingers.press(0, keyboard.getKey('space'));
  await fingers.slide(0, -60);
  await fingers.lift(0);
  await keyboard.pressKey('i');

  await expect(phone.messageField).toHaveValue('window');
});

test('deletes words by swiping left from backspace', async ({
  page,
  phone,
  keyboard,
}) => {
  await phone.openChat('See you next week');
  const fingers = await Fingers.attach(page);

  await fingers.press(0, keyboard.getKey('backspace'));
  await fingers.slide(0, -70);
  await fingers.lift(0);

  await expect(phone.messageField).toHaveValue('See you ');
});

test('types an e-mail address unchanged', async ({ phone, keyboard }) => {
  const field = await phone.openField('E-mail');

  await keyboard.type('jo.li@example.org');

  await expect(field).toHaveValue('jo.li@example.org');
});

test('types with labelled keys when TalkBack is on', async ({
  phone,
  keyboard,
}) => {
  await phone.setSwitch('TalkBack', true);
  await phone.openChat();

  await keyboard.getButton('O').click();
  await keyboard.getButton('k').click();

  await expect(phone.messageField).toHaveValue('Ok');
});

test('places the caret of a panel buffer with a tap', async ({
  phone,
  keyboard,
}) => {
  await phone.signIn();
  await phone.openChat();
  await keyboard.getButton('Ask').tap();
  await keyboard.type('What time');
  const buffer = keyboard.root.getByTestId('buffer');
  const word = (await buffer.getByText('time').first().boundingBox())!;

  await keyboard.root.page().touchscreen.tap(word.x + 1, word.y + 10);
  await keyboard.type('a ');

  await expect(buffer).toHaveAccessibleName(/What a time$/);
});

test('keeps the edited line visible in landscape at the greatest height with a card open', async ({
  phone,
  keyboard,
}) => {
  await phone.signIn();
  await phone.setPreview({ screenSize: 'landscape' });
  await phone.updateSettings({ heightPct: 130 });
  await phone.updateLanguagePair({ translationModeOn: true });
  await phone.openChat();

  await phone.copyText('¿A qué hora llegas?');
  await keyboard.root.getByText('What time are you arriving?').waitFor();

  await expect(phone.messageField).toBeInViewport({ ratio: 1 });
  await expect(keyboard.getKey('space')).toBeInViewport({ ratio: 1 });
});
