import type { Page } from '@playwright/test';
import { getAiRequests, stubAiResult } from './support/ai-responses';
import { expect, test } from './support/fixtures';
import type { KeyboardDriver } from './support/keyboard-driver';

const QUESTION = 'Do people tip in Lisbon?';

async function askQuestion(keyboard: KeyboardDriver, question: string) {
  await keyboard.getButton('Ask').tap();
  await keyboard.type(question);
  await keyboard.getButton('Ask question').tap();
}

function fetchAskCount(page: Page) {
  return page.evaluate(async () => {
    const { account } = window.preview.core;
    await account.refresh();
    return account.state.getState().usage?.askUsed;
  });
}

test('acceptance 9: at the limit, a question shows "Limit reached" and is not counted', async ({
  page,
  phone,
  keyboard,
}) => {
  const { email } = await phone.signIn();
  await phone.openChat();
  await keyboard.getButton('Ask').tap();
  await keyboard.type('Why?');
  await phone.createAccount({ email, used: { ask: 500 } });

  await keyboard.getButton('Ask question').tap();

  await expect(keyboard.root.getByText('Limit reached')).toBeVisible();
  await expect(keyboard.getButton('Upgrade')).toBeVisible();
  expect(await fetchAskCount(page)).toBe(500);
});

test('acceptance 9: a known limit dims Ask, and nothing is sent', async ({
  page,
  phone,
  keyboard,
}) => {
  await phone.signIn({ used: { ask: 500 } });
  await phone.openChat();

  await page.getByTestId('toolbar-ask').tap();

  await expect(keyboard.root.getByRole('alert')).toContainText('Limit reached');
  expect(getAiRequests(phone)).toEqual([]);
});

test('the answer enters the field only through Insert, as plain text', async ({
  page,
  phone,
  keyboard,
}) => {
  await phone.signIn();
  await phone.openChat();

  await askQuestion(keyboard, QUESTION);

  await expect(page.getByTestId('ask-answer')).toContainText(
    'Tipping is optional',
  );
  await expect(keyboard.root).toContainText(
    'Check prices, opening hours and availability',
  );
  await expect(phone.messageField).toHaveValue('');

  await keyboard.getButton('Insert').tap();

  await expect(phone.messageField).toHaveValue(
    /^Tipping is optional in Lisbon, but welcome\.\n• Restaurants: 5–10%/,
  );
});

test('a pasted question can be edited and asked again', async ({
  page,
  phone,
  keyboard,
}) => {
  await phone.signIn();
  await phone.openChat();
  await phone.copyText(QUESTION);
  await keyboard.getButton('Ask').tap();
  await keyboard.getButton('Paste').tap();
  await keyboard.getButton('Ask question').tap();
  await page.getByTestId('ask-answer').waitFor();

  await keyboard.getButton('Edit question').tap();
  await keyboard.type('?');
  await keyboard.getButton('Ask question').tap();

  await expect(page.getByTestId('ask-answer')).toContainText(
    `[fake answer] ${QUESTION}?`,
  );
});

test('Copy triggers no automatic translation', async ({
  page,
  phone,
  keyboard,
}) => {
  await phone.signIn();
  await phone.updateLanguagePair({ translationModeOn: true });
  await phone.openChat();
  await askQuestion(keyboard, 'Why?');

  await keyboard.getButton('Copy').tap();
  await page.waitForFunction(() =>
    window.preview.core.clipboard.copiedText.getState(),
  );
  await keyboard.getButton('Close').tap();

  await expect(keyboard.root).toContainText('Copy a message to translate it.');
  expect(getAiRequests(phone)).toHaveLength(1);
});

test('an image in the answer is shown as its description', async ({
  page,
  phone,
  keyboard,
}) => {
  await phone.signIn();
  await phone.openChat();
  await stubAiResult(page, { output: '![A tram](/tram.png)' });

  await askQuestion(keyboard, 'Why?');

  await expect(page.getByTestId('ask-answer')).toHaveText(/^A tram/);
  await expect(page.getByTestId('ask-answer').locator('img')).toHaveCount(0);
});

test('the answer to the last request stays reachable after another panel', async ({
  page,
  phone,
  keyboard,
}) => {
  await phone.signIn({ used: { ask: 499 } });
  await phone.openChat();
  await askQuestion(keyboard, 'Why?');
  await page.getByTestId('ask-answer').waitFor();
  await keyboard.getButton('Emoji').tap();

  await page.getByTestId('toolbar-ask').tap();

  await expect(page.getByTestId('ask-answer')).toContainText('Why?');
});

test('moving to another field clears the question', async ({
  phone,
  keyboard,
}) => {
  await phone.signIn();
  await phone.openChat();
  await keyboard.getButton('Ask').tap();
  await keyboard.type('Why?');

  await phone.openField('Search');
  await keyboard.getButton('Ask').tap();

  await expect(keyboard.getButton('Question: Ask anything')).toBeVisible();
});
