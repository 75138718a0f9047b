import { SCREENS, STATES } from './support/companion-states';
import { expect, test } from './support/fixtures';

test.describe('setup', () => {
  test('acceptance 1: step 1 is done after the keyboard is enabled in system settings', async ({
    page,
    phone,
    companion,
  }) => {
    await phone.setSwitch('Keyboard enabled', false);
    await companion.open('Setup');
    await expect(companion.getRow('Enable the keyboard')).toContainText(
      'Pending',
    );

    await companion.getButton('Open keyboard list').click();
    const systemSettings = page.getByRole('dialog', {
      name: 'Manage keyboards',
    });
    await systemSettings.getByLabel('Keyglot').check();
    await systemSettings.getByRole('button', { name: 'Back' }).click();

    await expect(companion.getRow('Enable the keyboard')).toContainText('Done');
  });

  test('step 2 is done after the keyboard picker closes', async ({
    page,
    phone,
    companion,
  }) => {
    await phone.setSwitch('Keyboard selected', false);
    await companion.open('Setup', 'Choose keyboard');

    await page
      .getByRole('dialog')
      .getByRole('button', { name: 'Keyglot' })
      .click();

    await expect(companion.getRow('Select Keyglot')).toContainText('Done');
  });

  test('stays finished after typing in the test field and a restart', async ({
    phone,
    keyboard,
    companion,
  }) => {
    await companion.open('Setup', 'Start typing');
    await keyboard.type('Hi');
    await expect(companion.getField('Test field')).toHaveValue('Hi');

    await phone.start();
    await companion.open('Setup');

    await expect(companion.getHeading('You’re all set')).toBeVisible();
  });
});

test.describe('settings', () => {
  test('a theme reaches the keyboard at once', async ({
    phone,
    keyboard,
    companion,
  }) => {
    await companion.open('Settings');

    await companion.getRadio('Light').first().click();
    await phone.openChat();

    await expect(keyboard.getKey('q').getByText(/q/i)).toHaveCSS(
      'color',
      'rgb(20, 23, 43)',
    );
  });

  test('the height slider makes the keyboard taller', async ({
    phone,
    keyboard,
    companion,
  }) => {
    const getKeyHeight = async () =>
      (await keyboard.getKey('q').boundingBox()).height;
    await phone.openChat();
    const defaultHeight = await getKeyHeight();
    await companion.open('Settings');

    await companion.swipe(
      phone.app.getByRole('slider', { name: 'Keyboard height' }),
      { dx: 170 },
    );
    await expect(companion.getText('130%')).toBeVisible();
    await phone.openChat();

    await expect.poll(getKeyHeight).toBeCloseTo(defaultHeight * 1.3, 0);
  });

  test('a toggle keeps its value after a restart', async ({
    phone,
    companion,
  }) => {
    await companion.open('Settings');
    await companion.getSwitch('Auto-correct').click();

    await phone.start();
    await companion.open('Settings');

    await expect(companion.getSwitch('Auto-correct')).not.toBeChecked();
  });

  test('an added language that is moved up becomes the keyboard’s', async ({
    phone,
    keyboard,
    companion,
  }) => {
    await companion.open('Settings', 'Languages', 'Add a language');
    await companion.getField('Search languages').fill('русск');

    await companion.getRow('Russian').click();
    await companion.getButton('Reorder').click();
    await companion.getButton('Move Russian up').click();
    await phone.openChat();

    await expect(keyboard.getKey('space')).toContainText('Русский');
  });

  test('the last typing language cannot be removed', async ({
    phone,
    companion,
  }) => {
    await phone.updateSettings({ typingLanguages: ['en', 'es'] });
    await companion.open('Settings', 'Languages');

    await companion.getButton('Remove English').click();

    await expect(companion.getText('Spanish')).toBeVisible();
    await expect(companion.getButton(/^Remove/)).toHaveCount(0);
  });

  test('Japanese as my language points to the other keyboard', async ({
    companion,
  }) => {
    await companion.open('Settings', 'My language');
    await companion.getField('Search languages').fill('jap');

    await companion.getRadio('Japanese').click();

    await expect(
      companion.getText('your phone’s other keyboard'),
    ).toBeVisible();
  });

  test('Revoke gives up the access to the Screenshots folder', async ({
    page,
    companion,
  }) => {
    await companion.open('Settings', 'Choose');

    await companion.getButton('Revoke').click();

    await expect(companion.getButton('Choose')).toBeVisible();
    expect(
      await page.evaluate(() =>
        window.preview.phone.services.screenshots.listNewest('', 1),
      ),
    ).toBeNull();
  });

  test('asks for the Screenshots folder again when access is gone', async ({
    page,
    phone,
    companion,
  }) => {
    await companion.open('Settings', 'Choose');
    await companion.getButton('Revoke').waitFor();
    await phone.openApp('chat');

    await page.evaluate(() => window.preview.phone.images.revokeFolderAccess());
    await companion.open('Settings');

    await expect(companion.getButton('Grant access')).toBeVisible();
  });
});

test.describe('accessibility', () => {
  for (const [name, openState] of Object.entries({ ...SCREENS, ...STATES })) {
    test(`axe finds no serious violation in ${name}`, async ({
      page,
      phone,
      companion,
    }) => {
      await openState({ page, phone, companion });

      expect(await companion.findSeriousViolations()).toEqual([]);
    });
  }

  for (const theme of ['light', 'dark', 'highVisibility']) {
    test(`axe finds no serious violation in the ${theme} theme`, async ({
      page,
      phone,
      companion,
    }) => {
      await phone.updateSettings({ theme });
      await SCREENS.account({ page, phone, companion });

      expect(await companion.findSeriousViolations()).toEqual([]);
    });
  }
});
