import { THEME_NAMES } from '../../src/theme/palettes';
import { type ClipboardDriver, swipeUp } from '../support/clipboard-driver';
import { test } from '../support/fixtures';

async function fillHistory(clipboard: ClipboardDriver): Promise<void> {
  await clipboard.addPins([
    'On my way, 10 minutes!',
    'Flat 4, second floor, blue door. Ring twice and wait by the bicycle rack.',
  ]);
  await clipboard.copyTexts([
    'https://example.org/trips/lisbon/itinerary?day=3&view=map',
    'أراك غدًا في الساعة السابعة',
    'Booking ref. QX7-204',
  ]);
  await clipboard.copyImage();
  await clipboard.copyTexts(['¿A qué hora llegas?']);
}

test.beforeEach(({ phone }) => phone.openChat());

test('history', async ({ phone, keyboard, clipboard }) => {
  await fillHistory(clipboard);
  await clipboard.openPanel();
  await clipboard.panel.locator('img').waitFor({ state: 'attached' });
  for (const theme of [...THEME_NAMES].reverse()) {
    await phone.updateSettings({ theme });
    await phone.saveScreenshot(`clipboard-${theme}`);
  }

  await keyboard.longPress(clipboard.tiles.nth(1));
  await phone.saveScreenshot('clipboard-actions');
  await clipboard.getButton('Cancel').tap();
  await keyboard.longPress(clipboard.getButton('Copied image'));
  await phone.saveScreenshot('clipboard-image-actions');
  await phone.setPreview({ screenSize: 'landscape' });
  await phone.saveScreenshot('clipboard-image-actions-landscape');
  await clipboard.getButton('Cancel').tap();
  await phone.saveScreenshot('clipboard-landscape');

  await phone.setPreview({ screenSize: 'small', fontScale: 2 });
  await phone.saveScreenshot('clipboard-small-large-text');
  await keyboard.longPress(clipboard.tiles.nth(1));
  await phone.saveScreenshot('clipboard-actions-small-large-text');
  await clipboard.getButton('Cancel').tap();

  await phone.setPreview({ screenSize: 'phone', fontScale: 1 });
  await swipeUp(clipboard.panel.getByTestId('clip-list'));
  await phone.saveScreenshot('clipboard-list-end');
});

test('empty history', async ({ phone, clipboard }) => {
  await clipboard.openPanel();
  await clipboard.panel.getByText('Nothing copied yet').waitFor();
  await phone.saveScreenshot('clipboard-empty');
});

test('many pins', async ({ phone, clipboard }) => {
  await clipboard.addPins(
    Array.from({ length: 12 }, (_, index) => `Saved reply ${index + 1}`),
  );
  await clipboard.openPanel();
  await clipboard.getButton('Show all 12').waitFor();
  await phone.saveScreenshot('clipboard-many-pins');
});

test('screenshots folder', async ({ phone, clipboard }) => {
  await clipboard.chooseScreenshotsFolder();
  await clipboard.copyTexts(['Booking ref. QX7-204']);
  await clipboard.openPanel();
  await clipboard.panel.locator('img').first().waitFor({ state: 'attached' });
  await phone.saveScreenshot('clipboard-screenshots');

  await clipboard.revokeScreenshotsFolder();
  await clipboard.getButton('Screenshot').first().tap();
  await clipboard.getButton('Grant access').waitFor();
  await phone.saveScreenshot('clipboard-screenshots-revoked');
});

test('rejected image', async ({ phone, keyboard, clipboard }) => {
  await clipboard.copyImage();
  await phone.openField('Text');
  await clipboard.openPanel();
  await clipboard.getButton('Copied image').tap();
  await keyboard.root.getByRole('alert').waitFor();
  await phone.saveScreenshot('clipboard-image-rejected');
});

test('damaged entry and private clip', async ({ phone, clipboard }) => {
  await clipboard.copyTexts(['See you at the station', 'Booking ref. QX7-204']);
  await clipboard.damageOldestEntry();
  await phone.copyText('correct horse', { isSensitive: true });
  await clipboard.openPanel();
  await clipboard.getButton('This item can’t be read').waitFor();
  await phone.saveScreenshot('clipboard-damaged-and-private');
});

test('locked history', async ({ phone, clipboard }) => {
  await clipboard.setFault('database', true);
  await clipboard.openPanel();
  await clipboard.getButton('Try again').waitFor();
  await phone.saveScreenshot('clipboard-locked');
});

test('lock screen', async ({ phone, clipboard }) => {
  await clipboard.lockScreen();
  await clipboard.openPanel();
  await phone.saveScreenshot('clipboard-lock-screen');
});

test('lost key', async ({ phone, clipboard }) => {
  await clipboard.addPins(['On my way']);
  await clipboard.removeKey();
  await phone.start();
  await phone.openChat();
  await clipboard.openPanel();
  await clipboard.getButton('Delete and start over').waitFor();
  await phone.saveScreenshot('clipboard-key-lost');
});

test('paste chip', async ({ phone, clipboard }) => {
  await phone.copyText('Flat 4, second floor, blue door. Ring twice and wait.');
  await clipboard.pasteChip.waitFor();
  await phone.saveScreenshot('paste-chip-text');

  await phone.copyText('correct horse', { isSensitive: true });
  await clipboard.pasteChip.getByText('Paste copied text').waitFor();
  await phone.saveScreenshot('paste-chip-sensitive');

  await clipboard.copyImage();
  await clipboard.pasteChip.getByText('Paste image').waitFor();
  await phone.saveScreenshot('paste-chip-image');
});
