import { holdAiRequests, stubAiResult } from '../support/ai-responses';
import { test } from '../support/fixtures';

const INVOICE_DRAFT =
  'hey so i was wondering if maybe you could send the invoice?';
const QUESTION = 'Do people tip in Lisbon?';
const FORMATTED_ANSWER = `## Getting to Belém
1. Take **tram 15E** from *Praça da Figueira*
   - about 30 minutes
2. Or take the [Cascais train](https://example.org/trains)

> Mondays are quiet: most museums close.

| Ticket | Price |
|---|---|
| Single | €3 |`;

for (const [name, preview, theme] of [
  ['signature', {}, 'signature'],
  ['light', { screenSize: 'small' }, 'light'],
  ['large-text', { screenSize: 'small', fontScale: 2 }, 'highVisibility'],
  ['landscape', { screenSize: 'landscape' }, 'dark'],
] as const) {
  test(`results, ${name}`, async ({ phone, keyboard }) => {
    await phone.setPreview(preview);
    await phone.updateSettings({ theme });
    await phone.signIn();
    await phone.openChat('i has went home');
    await keyboard.getButton('Grammar').tap();
    await keyboard.getButton('Apply').waitFor();
    await phone.saveScreenshot(`grammar-diff-${name}`);
    await keyboard.getButton('Dismiss').tap();

    await phone.openChat(INVOICE_DRAFT);
    await keyboard.getButton('Rewrite').tap();
    await keyboard.root.getByRole('radio', { name: 'Short & Direct' }).tap();
    await phone.saveScreenshot(`rewrite-options-${name}`);
    await keyboard.getButton('Rewrite my text').tap();
    await keyboard.getButton('Edit').waitFor();
    await phone.saveScreenshot(`rewrite-result-${name}`);
    await keyboard.getButton('Edit').tap();
    await phone.saveScreenshot(`rewrite-editing-${name}`);

    await phone.copyText(QUESTION);
    await keyboard.getButton('Ask').tap();
    await keyboard.getButton('Paste').tap();
    await phone.saveScreenshot(`ask-question-${name}`);
    await keyboard.getButton('Ask question').tap();
    await keyboard.getButton('Insert').waitFor();
    await phone.saveScreenshot(`ask-answer-${name}`);
  });
}

test('Grammar states', async ({ page, phone, keyboard }) => {
  await phone.signIn({ used: { grammar: 996 } });
  await phone.openChat();
  await keyboard.getButton('Grammar').tap();
  await keyboard.root.getByText('Type a message first').waitFor();
  await phone.saveScreenshot('grammar-empty');
  await keyboard.getButton('Back to typing').tap();

  await phone.openChat('word '.repeat(1000));
  await keyboard.getButton('Grammar').tap();
  await keyboard.getButton('Try again').waitFor();
  await phone.saveScreenshot('grammar-too-long');

  await phone.openChat('I went home');
  const releaseRequests = await holdAiRequests(page);
  await keyboard.getButton('Try again').tap();
  await phone.saveScreenshot('grammar-loading');
  releaseRequests();
  await keyboard.root.getByText('Nothing to fix').waitFor();
  await phone.saveScreenshot('grammar-nothing-to-fix');
  await keyboard.getButton('Back to typing').tap();

  await phone.openChat('i has went home');
  await phone.setAiFault('429');
  await keyboard.getButton('Grammar').tap();
  await keyboard.getButton('Upgrade').waitFor();
  await phone.saveScreenshot('grammar-rate-limited');
  await phone.setAiFault(null);
  await keyboard.getButton('Try again').tap();
  await keyboard.getButton('Apply').tap();
  await keyboard.getButton('Undo').waitFor();
  await phone.saveScreenshot('grammar-applied');
});

for (const [language, draft, output] of [
  ['arabic', 'انا ذهبت الى المدرسه امس', 'أنا ذهبت إلى المدرسة أمس.'],
  ['japanese', '昨日、友達を会いました', '昨日、友達に会いました。'],
  ['thai', 'วันนี้อากาดดีมากนะค่ะ', 'วันนี้อากาศดีมากนะคะ'],
]) {
  test(`diff, ${language}`, async ({ page, phone, keyboard }) => {
    await phone.signIn();
    await phone.openChat(draft);
    await stubAiResult(page, { output });
    await keyboard.getButton('Grammar').tap();
    await keyboard.getButton('Apply').waitFor();
    await phone.saveScreenshot(`grammar-diff-${language}`);
  });
}

test('Rewrite states', async ({ page, phone, keyboard }) => {
  await phone.signIn();
  await phone.openChat();
  await keyboard.getButton('Rewrite').tap();
  await keyboard.root.getByText('Type a message first').waitFor();
  await phone.saveScreenshot('rewrite-empty');
  await keyboard.getButton('Back to typing').tap();

  await phone.openChat(INVOICE_DRAFT);
  await keyboard.getButton('Rewrite').tap();
  const releaseRequests = await holdAiRequests(page);
  await keyboard.getButton('Rewrite my text').tap();
  await phone.saveScreenshot('rewrite-loading');
  releaseRequests();
  await keyboard.getButton('Edit').tap();
  await keyboard.type('!');
  await keyboard.root.getByRole('radio', { name: 'Light' }).tap();
  await keyboard.getButton('Rewrite my text').tap();
  await phone.saveScreenshot('rewrite-confirm');
  await phone.setAiFault('402');
  await keyboard.getButton('Replace').tap();
  await keyboard.getButton('Upgrade').waitFor();
  await phone.saveScreenshot('rewrite-limit-reached');

  await keyboard.getButton('Rewrite').tap();
  await keyboard.type('!');
  await keyboard.getButton('Rewrite').tap();
  await keyboard.getButton('Copy').waitFor();
  await phone.saveScreenshot('rewrite-stale');
});

test('Ask states', async ({ page, phone, keyboard }) => {
  await phone.signIn();
  await phone.openChat();
  await keyboard.getButton('Ask').tap();
  await phone.saveScreenshot('ask-empty');
  await phone.copyText('How do I get to Belém? '.repeat(200));
  await keyboard.getButton('Paste').tap();
  await phone.saveScreenshot('ask-truncated');

  await page.route('**/api/ai', route => route.abort());
  await keyboard.getButton('Ask question').tap();
  await keyboard.getButton('Try again').waitFor();
  await phone.saveScreenshot('ask-unreachable');

  await stubAiResult(page, { output: FORMATTED_ANSWER, remaining: 2 });
  const releaseRequests = await holdAiRequests(page);
  await keyboard.getButton('Try again').tap();
  await phone.saveScreenshot('ask-loading');
  releaseRequests();
  await keyboard.getButton('Copy').tap();
  await phone.saveScreenshot('ask-formatted');
  await keyboard.getButton('Edit question').tap();
  await phone.saveScreenshot('ask-editing');
});
