import { expect, test } from './support/fixtures';

test('Sign in opens the sign-in form', async ({
  page,
  phone,
  keyboard,
  companion,
}) => {
  await phone.openChat();

  await page.getByTestId('toolbar-translate').tap();
  await keyboard.root.getByRole('alert').getByRole('button').first().tap();

  await expect(companion.getButton('Sign in')).toBeVisible();
});

test('Verify opens the code form', async ({
  page,
  phone,
  keyboard,
  companion,
}) => {
  await phone.signIn({ verified: false });
  await phone.openChat();

  await page.getByTestId('toolbar-translate').tap();
  await keyboard.getButton('Verify').tap();

  await expect(companion.getField('6-digit code')).toBeVisible();
});

test('Upgrade opens the plans, with Account behind them', async ({
  page,
  phone,
  keyboard,
  companion,
}) => {
  await phone.signIn({ plan: 'free' });
  await phone.openChat();

  await page.getByTestId('toolbar-translate').tap();
  await keyboard.getButton('Upgrade').tap();

  await expect(companion.getButton('Subscribe')).toBeVisible();
  await companion.getButton('Back').click();
  await expect(companion.getHeading('Account')).toBeVisible();
});

test('Upgrade leaves the screen that the open app was on', async ({
  page,
  phone,
  keyboard,
  companion,
}) => {
  await phone.signIn({ plan: 'free' });
  await companion.open('Settings', 'Privacy & Data', 'Add pinned text');

  await page.getByTestId('toolbar-translate').tap();
  await keyboard.getButton('Upgrade').tap();

  await expect(companion.getButton('Subscribe')).toBeVisible();
});
