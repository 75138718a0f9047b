import { expect, test } from './support/fixtures';
import { createCredentials } from './support/phone-driver';

test('a new user signs up, verifies, upgrades, translates, sees the usage rise and deletes the account', async ({
  page,
  phone,
  keyboard,
  companion,
}) => {
  const credentials = createCredentials();
  await companion.open('Account');
  await companion.submitCredentials('Create account', credentials);
  await companion.submitMailedCode(credentials.email);

  await companion.getButton('Upgrade to Pro').click();
  await companion.getButton('Subscribe').click();
  await companion.getButton('Done').click();
  await expect(companion.getText('Pro annual')).toBeVisible();
  await expect(companion.getUsage('Translate')).toContainText('0 / 3,000');

  await phone.openChat();
  await page.getByTestId('toolbar-translate').tap();
  await phone.copyText('¿A qué hora llegas?');
  await expect(keyboard.root).toContainText('What time are you arriving?');
  await companion.open('Account');
  await expect(companion.getUsage('Translate')).toContainText('1 / 3,000');

  await companion.deleteAccount();
  await companion.getButton('Keep them').click();
  await companion.submitCredentials('Sign in', credentials);
  await expect(
    companion.getText('Wrong e-mail address or password.'),
  ).toBeVisible();
});

test.describe('sign-up', () => {
  test('shows a common password as an error at its field', async ({
    companion,
  }) => {
    await companion.open('Account');

    await companion.submitCredentials('Create account', {
      ...createCredentials(),
      password: 'password123',
    });

    await expect(companion.getText('Too easy to guess')).toBeVisible();
    await expect(companion.getField('Password')).toBeFocused();
  });

  test('points to sign-in for an address that has an account', async ({
    phone,
    companion,
  }) => {
    const credentials = await phone.createAccount();
    await companion.open('Account');

    await companion.submitCredentials('Create account', credentials);

    await expect(
      companion.getText('This address already has an account'),
    ).toBeVisible();
  });

  test('holds Resend back during the cooldown', async ({ companion }) => {
    await companion.open('Account');

    await companion.submitCredentials('Create account', createCredentials());

    await expect(companion.getButton('Resend code')).toBeDisabled();
    await expect(
      companion.getText(/You can ask for another in 0:\d\d/),
    ).toBeVisible();
  });

  test('verifies with a resent code', async ({ phone, companion }) => {
    const { email } = await phone.signIn({ plan: 'free', verified: false });
    await companion.open('Account', 'Resend code');

    await companion.submitMailedCode(email);

    await expect(companion.getButton('Upgrade to Pro')).toBeVisible();
  });

  test('refuses a wrong code', async ({ phone, companion }) => {
    const credentials = createCredentials();
    await companion.open('Account');
    await companion.submitCredentials('Create account', credentials);
    const code = await phone.readMailedCode(credentials.email);

    await companion
      .getField('6-digit code')
      .fill(code.replace(/\d/, digit => String(9 - Number(digit))));
    await companion.getButton('Verify').click();

    await expect(companion.getText('That code is wrong')).toBeVisible();
  });

  test('returns to the form with a mistyped address filled in', async ({
    phone,
    companion,
  }) => {
    const credentials = createCredentials();
    await companion.open('Account');
    await companion.submitCredentials('Create account', credentials);

    await companion.getRow('Wrong address?').click();

    await expect(companion.getField('E-mail')).toHaveValue(credentials.email);
    await expect(companion.getRadio('Create account')).toBeChecked();
    expect(phone.apiRequests.map(request => request.route)).toContain(
      'DELETE /account',
    );
  });
});

test.describe('sign-in', () => {
  test('works with the on-screen keys alone', async ({
    phone,
    keyboard,
    companion,
  }) => {
    const { email, password } = await phone.createAccount();
    await companion.open('Account');

    await companion.getField('E-mail').tap();
    await keyboard.type(`${email}\n${password}\n`);

    await expect(companion.getText('Pro monthly')).toBeVisible();
  });

  test('a mailed code resets the password and signs in', async ({
    phone,
    companion,
  }) => {
    const { email } = await phone.createAccount();
    await companion.open('Account');
    await companion.getField('E-mail').fill(email);
    await companion.getButton('Forgot password?').click();
    await companion.getButton('Send code').click();

    await companion
      .getField('6-digit code')
      .fill(await phone.readMailedCode(email));
    await companion.getField('New password').fill('a different phrase');
    await companion.getButton('Save and sign in').click();
    await companion.getButton('Sign out').click();
    await companion.submitCredentials('Sign in', {
      email,
      password: 'a different phrase',
    });

    await expect(companion.getText('Pro monthly')).toBeVisible();
  });

  test('signing out leaves nothing of the account on show', async ({
    phone,
    companion,
  }) => {
    const credentials = await phone.createAccount({ used: { ask: 470 } });
    await companion.open('Account');
    await companion.submitCredentials('Sign in', credentials);
    await expect(companion.getUsage('Ask')).toContainText('470');

    await companion.getButton('Sign out').click();

    await expect(companion.getField('E-mail')).toHaveValue('');
    await expect(companion.getField('Password')).toHaveValue('');
    await expect(phone.app).not.toContainText(credentials.email);
    await expect(phone.app).not.toContainText('470');
  });
});

test('usage from another device arrives over the WebSocket', async ({
  page,
  phone,
  companion,
}) => {
  await phone.signIn();
  const socketOpened = page.waitForEvent('websocket');
  const firstMessage = socketOpened.then(socket =>
    socket.waitForEvent('framereceived'),
  );
  await companion.open('Account');
  await firstMessage;
  await expect(companion.getUsage('Ask')).toContainText('0 / 500');
  await page.route('**/api/usage', route => route.abort());
  const access = await page.evaluate(() =>
    window.preview.core.account.getAccessToken(),
  );

  await page.request.post(new URL('/api/ai', page.url()).href, {
    headers: { Authorization: `Bearer ${access}` },
    data: { feature: 'ask', text: 'What is a keyboard?' },
  });

  await expect(companion.getUsage('Ask')).toContainText('1 / 500');
});

test.describe('deletion', () => {
  test('needs the typed word', async ({ phone, companion }) => {
    await phone.signIn();

    await companion.open('Account', 'Delete account', 'Delete account');

    await expect(companion.getText('Type DELETE to continue.')).toBeVisible();
    expect(phone.apiRequests.map(request => request.route)).not.toContain(
      'DELETE /account',
    );
  });

  for (const [choice, expectedCount] of [
    ['Keep them', 2],
    ['Clear them', 0],
  ] as const) {
    test(`${choice} leaves ${expectedCount} of the local items`, async ({
      phone,
      companion,
    }) => {
      await phone.signIn();
      await companion.pinTexts(['Home address']);
      await companion.learnWords({ pastelaria: 3 });
      await companion.open('Account');
      await companion.deleteAccount();

      await companion.getButton(choice).click();
      await companion.open('Settings', 'Privacy & Data');

      await companion.getButton('Add pinned text').waitFor();
      await expect(
        companion.getText(/^(Home address|pastelaria)$/),
      ).toHaveCount(expectedCount);
    });
  }
});
