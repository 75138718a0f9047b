import { THEME_NAMES } from '../../src/theme/palettes';
import { holdAiRequests, stubAiResult } from '../support/ai-responses';
import { test } from '../support/fixtures';

const MESSAGE = '¿A qué hora llegas?';
const TRANSLATION = 'What time are you arriving?';

test('toolbar reasons', async ({ page, phone }) => {
  await phone.openChat('Yes, see you');
  await page.getByTestId('toolbar-translate').tap();
  await phone.saveScreenshot('toolbar-signed-out');
  await phone.signIn({ plan: 'free' });
  await page.getByTestId('toolbar-translate').tap();
  await phone.saveScreenshot('toolbar-no-quota');
  await phone.openField('Password');
  await page.getByTestId('toolbar-grammar').tap();
  await phone.saveScreenshot('toolbar-protected');
});

test('reading and replying', async ({ page, phone, keyboard }) => {
  await phone.signIn();
  await phone.openChat('Around 7pm');
  await keyboard.getButton('Translate').tap();
  await phone.saveScreenshot('translate-empty');
  const releaseRequests = await holdAiRequests(page);
  await phone.copyText(MESSAGE);
  await page.getByTestId('incoming-card').waitFor();
  await phone.saveScreenshot('translate-incoming-loading');
  releaseRequests();
  await keyboard.root.getByText(TRANSLATION).waitFor();
  for (const theme of [...THEME_NAMES].reverse()) {
    await phone.updateSettings({ theme });
    await phone.saveScreenshot(`translate-incoming-${theme}`);
  }
  await keyboard.getButton('Translate reply').tap();
  await keyboard.getButton('Undo').waitFor();
  await phone.saveScreenshot('translate-replied');
  await keyboard.getButton(/^Check meaning/).tap();
  await keyboard.getButton('Undo').waitFor({ state: 'hidden' });
  await phone.saveScreenshot('translate-check-meaning');
});

test('language picker', async ({ phone, keyboard }) => {
  await phone.signIn();
  await phone.openChat();
  await keyboard.getButton('Translate').tap();
  await keyboard.getButton(/^Their language/).tap();
  await phone.saveScreenshot('translate-picker');
  await keyboard.getButton(/^Search languages/).tap();
  await keyboard.type('sl');
  await phone.saveScreenshot('translate-picker-search');
  await keyboard.type('x');
  await phone.saveScreenshot('translate-picker-no-match');
  await keyboard.getButton('Back').tap();
  await phone.updateLanguagePair({ theirLang: 'pt', myLang: 'ja' });
  await phone.copyText('QX7-204');
  await keyboard.getButton('Translate copied text').waitFor();
  await phone.saveScreenshot('translate-offer-and-other-keyboard');
});

test('warnings and errors', async ({ page, phone, keyboard }) => {
  await phone.signIn({ used: { translate: 2995 } });
  await phone.updateLanguagePair({ theirLang: 'es', translationModeOn: true });
  await phone.openChat('The door code is 4821');
  await keyboard.getButton('Translate reply').tap();
  await keyboard.getButton('Undo').waitFor();
  await phone.saveScreenshot('translate-missing-detail');
  await keyboard.getButton('Undo').tap();
  const releaseRequests = await holdAiRequests(page);
  await keyboard.getButton('Translate reply').tap();
  await phone.saveScreenshot('translate-reply-loading');
  await keyboard.type('a');
  releaseRequests();
  await page.getByTestId('late-translation-card').waitFor();
  await phone.saveScreenshot('translate-late-result');
  await phone.setAiFault('429');
  await keyboard.getButton('Translate reply').tap();
  await phone.copyText(MESSAGE);
  await page.getByTestId('incoming-card').getByText('Limit reached').waitFor();
  await phone.saveScreenshot('translate-errors');
});

test('long right-to-left message', async ({ page, phone, keyboard }) => {
  await phone.signIn();
  await phone.updateLanguagePair({ myLang: 'ar', translationModeOn: true });
  await phone.openChat();
  await stubAiResult(page, {
    output: 'سأصل إلى الفندق في الساعة 7 مساءً، هل يناسبك ذلك؟ '.repeat(12),
    detectedLang: 'es',
  });
  await phone.copyText(`${MESSAGE} `.repeat(300));
  await keyboard.root.getByText(/^Truncated/).waitFor();
  await phone.saveScreenshot('translate-right-to-left-truncated');
});

for (const [name, preview] of [
  ['small', { screenSize: 'small' }],
  ['large-text', { screenSize: 'small', fontScale: 2 }],
  ['landscape', { screenSize: 'landscape' }],
] as const) {
  test(`translation, ${name}`, async ({ phone, keyboard }) => {
    await phone.setPreview(preview);
    await phone.signIn();
    await phone.updateLanguagePair({ translationModeOn: true });
    await phone.openChat('Around 7pm');
    await phone.copyText(MESSAGE);
    await keyboard.root.getByText(TRANSLATION).waitFor();
    await keyboard.getButton('Translate reply').tap();
    await keyboard.getButton('Undo').waitFor();
    await phone.saveScreenshot(`translate-replied-${name}`);
    await keyboard.getButton(/^Check meaning/).tap();
    await keyboard.getButton('Restore my text').waitFor();
    await phone.saveScreenshot(`translate-check-meaning-${name}`);
    await keyboard.getButton(/^Their language/).tap();
    await phone.saveScreenshot(`translate-picker-${name}`);
  });
}
