import { THEME_NAMES } from '../../src/theme/palettes';
import { test } from '../support/fixtures';

test.beforeEach(async ({ phone, keyboard }) => {
  await phone.openChat();
  await keyboard.getButton('Emoji').tap();
  await keyboard.getButton('grinning face').waitFor();
});

test('categories', async ({ phone, keyboard }) => {
  await keyboard.getButton('face with tears of joy').tap();
  await keyboard.getButton('winking face').tap();
  await keyboard.getButton('Back to letters').tap();
  await keyboard.getButton('Emoji').tap();
  await keyboard.root.getByText('Recently used').waitFor();
  for (const theme of [...THEME_NAMES].reverse()) {
    await phone.updateSettings({ theme });
    await phone.saveScreenshot(`emoji-${theme}`);
  }

  await phone.setPreview({ screenSize: 'landscape' });
  await phone.saveScreenshot('emoji-landscape');
  await phone.setPreview({ screenSize: 'small', fontScale: 2 });
  await phone.saveScreenshot('emoji-small-large-text');
});

test('skin tones', async ({ phone, keyboard }) => {
  await keyboard.root.getByRole('tab', { name: 'People' }).tap();
  await keyboard.getButton('thumbs up').waitFor();
  await phone.saveScreenshot('emoji-people');
  await keyboard.longPress(keyboard.getButton('waving hand'));
  await phone.saveScreenshot('emoji-skin-tones');
});

test('search', async ({ phone, keyboard }) => {
  await keyboard.getButton('Search emoji').tap();
  await keyboard.getKey('q').waitFor();
  await phone.saveScreenshot('emoji-search-empty');
  await keyboard.type('hand');
  await keyboard.getButton('raised hand').waitFor();
  await phone.saveScreenshot('emoji-search-results');
  await keyboard.longPress(keyboard.getButton('raised hand'));
  await phone.saveScreenshot('emoji-search-skin-tones');
  await keyboard.getButton('raised hand, medium skin tone').tap();
  await keyboard.type('qx');
  await keyboard.root.getByText('No emoji found').waitFor();
  await phone.saveScreenshot('emoji-search-no-results');
  await keyboard.getButton('Clear search').tap();
  await phone.setPreview({ screenSize: 'landscape' });
  await phone.saveScreenshot('emoji-search-landscape');
});
