import { expect, test } from './support/fixtures';

for (const label of [
  'Password',
  'Visible password',
  'Web password',
  'PIN',
  'Incognito',
]) {
  test(`the four AI buttons are dimmed in the ${label} field`, async ({
    phone,
    keyboard,
  }) => {
    await phone.signIn();

    await phone.openField(label);

    await expect(
      keyboard.getButton(/unavailable: AI is off in private fields$/),
    ).toHaveText(['Translate', 'Grammar', 'Rewrite', 'Ask']);
  });
}

test('the AI buttons say "Offline" in airplane mode', async ({
  page,
  phone,
  keyboard,
}) => {
  await phone.signIn();
  await phone.setSwitch('Airplane mode', true);
  await phone.openChat('i has went home');

  await page.getByTestId('toolbar-grammar').tap();

  await expect(keyboard.root.getByRole('alert')).toHaveText('Offline');
});

test('only the exhausted feature is dimmed', async ({ phone, keyboard }) => {
  await phone.signIn({ used: { grammar: 1000 } });

  await phone.openChat();

  await expect(keyboard.getButton(/unavailable/)).toHaveText(['Grammar']);
});

test('the Upgrade link opens the Account tab', async ({
  page,
  phone,
  keyboard,
}) => {
  await phone.signIn({ plan: 'free' });
  await phone.openChat();
  await page.getByTestId('toolbar-ask').tap();

  await keyboard.getButton('Upgrade').tap();

  await expect(keyboard.root).toBeHidden();
  await expect(
    phone.app.getByText('Restore purchases').filter({ visible: true }),
  ).toBeVisible();
});
