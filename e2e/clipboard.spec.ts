import { expect, test } from './support/fixtures';

const createClips = (count: number) =>
  Array.from({ length: count }, (_, index) => `clip ${index + 1}`);

test('acceptance 5: a password field dims the AI buttons and adds no clipboard entry', async ({
  phone,
  keyboard,
  clipboard,
}) => {
  await phone.signIn();
  await phone.openField('Password');

  await phone.copyText('hunter2');

  await expect(keyboard.getButton(/AI is off in private fields/)).toHaveCount(
    4,
  );
  await clipboard.openPanel();
  await expect(clipboard.panel.getByText('Nothing copied yet')).toBeVisible();
});

test('acceptance 10: after 51 copies the panel lists 50 and the oldest is gone', async ({
  phone,
  clipboard,
}) => {
  await phone.openChat();
  await clipboard.copyTexts(createClips(51));

  await clipboard.openPanel();

  expect(await clipboard.collectTileLabels()).toEqual(
    createClips(51).slice(1).reverse(),
  );
});

test('acceptance 12: an app without image support gets a message and no request is made', async ({
  page,
  phone,
  keyboard,
  clipboard,
}) => {
  await phone.signIn();
  await phone.updateLanguagePair({ translationModeOn: true });
  await phone.openField('Text');
  await page.waitForLoadState('networkidle');
  const requestCount = phone.apiRequests.length;
  await clipboard.copyImage();
  await clipboard.openPanel();

  await clipboard.getButton('Copied image').tap();

  await expect(keyboard.root.getByRole('alert')).toHaveText(
    "This app doesn't accept images",
  );
  expect(phone.apiRequests.slice(requestCount)).toEqual([]);
});

test('a clip from a password field is not captured after a restart', async ({
  phone,
  clipboard,
}) => {
  await phone.openField('Password');
  await phone.copyText('hunter2');
  await clipboard.pasteChip.waitFor();

  await phone.start();
  await phone.openChat();
  await clipboard.openPanel();

  await expect(clipboard.panel.getByText('Nothing copied yet')).toBeVisible();
});

test.describe('in a chat', () => {
  test.beforeEach(({ phone }) => phone.openChat());

  test('tapping an entry pastes it and returns to the keys', async ({
    phone,
    keyboard,
    clipboard,
  }) => {
    await clipboard.copyTexts(['Flat 4,\nblue door', 'newer']);
    await clipboard.openPanel();

    await clipboard.getButton('Flat 4, blue door').tap();

    await expect(phone.messageField).toHaveValue('Flat 4,\nblue door');
    await expect(keyboard.getKey('q')).toBeVisible();
  });

  test('tapping an image gives it to the chat', async ({
    phone,
    clipboard,
  }) => {
    await clipboard.copyImage();
    await clipboard.openPanel();

    await clipboard.getButton('Copied image').tap();

    await expect(phone.sentMessages.getByRole('img')).toBeVisible();
  });

  test('a long press pins an entry without pasting it', async ({
    phone,
    keyboard,
    clipboard,
  }) => {
    await clipboard.copyTexts(['older', 'newer']);
    await clipboard.openPanel();

    await keyboard.longPress(clipboard.getButton('older'));
    await clipboard.getButton('Pin').tap();

    await expect(clipboard.tiles).toHaveText(['older', 'newer']);
    await expect(phone.messageField).toHaveValue('');
  });

  test('a long press deletes an entry', async ({ keyboard, clipboard }) => {
    await clipboard.copyTexts(['older', 'newer']);
    await clipboard.openPanel();

    await keyboard.longPress(clipboard.getButton('newer'));
    await clipboard.getButton('Delete').tap();

    await expect(clipboard.tiles).toHaveText(['older']);
  });

  test('a failed deletion is shown and keeps the entry', async ({
    keyboard,
    clipboard,
  }) => {
    await clipboard.copyTexts(['hello']);
    await clipboard.openPanel();
    await keyboard.longPress(clipboard.getButton('hello'));
    await clipboard.setFault('database', true);

    await clipboard.getButton('Delete').tap();

    await expect(keyboard.root.getByRole('alert')).toContainText(
      'Couldn’t save',
    );
    await expect(clipboard.tiles).toHaveText(['hello']);
  });

  test('Try again opens a history that was locked', async ({ clipboard }) => {
    await clipboard.setFault('keystore', true);
    await clipboard.copyTexts(['hello']);
    await clipboard.openPanel();
    await clipboard.getButton('Try again').waitFor();
    await clipboard.setFault('keystore', false);

    await clipboard.getButton('Try again').tap();

    await expect(clipboard.tiles).toHaveText(['hello']);
  });

  test('the lock screen shows no entry', async ({ clipboard }) => {
    await clipboard.copyTexts(['hello']);
    await clipboard.lockScreen();

    await clipboard.openPanel();

    await expect(clipboard.panel.getByText('Unlock your phone')).toBeVisible();
    await expect(clipboard.tiles).toHaveCount(0);
  });

  test('the panel mounts only the pins near the viewport', async ({
    clipboard,
  }) => {
    await clipboard.addPins(createClips(150));
    await clipboard.openPanel();

    await clipboard.getButton('Show all 150').tap();

    await clipboard.getButton('clip 12').waitFor();
    expect(await clipboard.tiles.count()).toBeLessThan(50);
  });

  test('tapping a screenshot gives it to the chat', async ({
    phone,
    clipboard,
  }) => {
    await clipboard.chooseScreenshotsFolder();
    await clipboard.openPanel();

    await clipboard.getButton('Screenshot').first().tap();

    await expect(phone.sentMessages.getByRole('img')).toBeVisible();
  });

  test('tapping a screenshot after access was revoked shows Grant access', async ({
    keyboard,
    clipboard,
  }) => {
    await clipboard.chooseScreenshotsFolder();
    await clipboard.openPanel();
    await clipboard.tiles.first().waitFor();
    await clipboard.revokeScreenshotsFolder();

    await clipboard.tiles.first().tap();

    await expect(clipboard.getButton('Grant access')).toBeInViewport();
    await expect(clipboard.tiles).toHaveCount(0);
    await expect(keyboard.root.getByRole('alert')).toBeHidden();
  });

  test('Grant access opens Settings', async ({ phone, clipboard }) => {
    await clipboard.openPanel();

    await clipboard.getButton('Grant access').tap();

    await expect(phone.app.getByText('Screenshots folder')).toBeVisible();
  });

  test('the paste chip pastes a fresh clip once', async ({
    phone,
    keyboard,
    clipboard,
  }) => {
    await phone.copyText('Booking ref. QX7-204');

    await keyboard.getButton('Paste Booking ref. QX7-204').tap();

    await expect(phone.messageField).toHaveValue('Booking ref. QX7-204');
    await expect(clipboard.pasteChip).toBeHidden();
  });

  test('typing removes the paste chip', async ({
    phone,
    keyboard,
    clipboard,
  }) => {
    await phone.copyText('hello');
    await clipboard.pasteChip.waitFor();

    await keyboard.pressKey('h');

    await expect(clipboard.pasteChip).toBeHidden();
  });

  test('the paste chip pastes where the user then places the cursor', async ({
    phone,
    keyboard,
  }) => {
    await phone.openChat('world');
    await phone.copyText('hello ');
    await keyboard.getButton('Paste hello').waitFor();

    await phone.messageField.press('Home');
    await expect(keyboard.getKey('q')).toContainText('Q');
    await keyboard.getButton('Paste hello').tap();

    await expect(phone.messageField).toHaveValue('hello world');
  });

  test('a clip that is ten minutes old gets no paste chip', async ({
    phone,
    keyboard,
    clipboard,
  }) => {
    await phone.copyText('fresh');
    await clipboard.pasteChip.waitFor();

    await phone.copyText('old', { copiedAt: Date.now() - 600_000 });

    await expect(keyboard.root.getByTestId('suggestion-strip')).toBeVisible();
  });

  test('a sensitive clip is pasted without a preview', async ({
    phone,
    keyboard,
    clipboard,
  }) => {
    await phone.copyText('hunter2', { isSensitive: true });
    await expect(clipboard.pasteChip).toHaveText('Paste copied text');

    await keyboard.getButton('Paste copied text').tap();

    await expect(phone.messageField).toHaveValue('hunter2');
  });

  test('a clip over the length limit is pasted whole', async ({
    phone,
    clipboard,
  }) => {
    const longText = 'word '.repeat(6000);
    await phone.copyText(longText);
    await clipboard.openPanel();

    await clipboard.getButton('Paste').tap();

    await expect(phone.messageField).toHaveValue(longText);
  });
});
