import type { Page } from '@playwright/test';
import {
  getAiRequests,
  holdAiRequests,
  stubAiResult,
} from './support/ai-responses';
import { expect, test } from './support/fixtures';
import type { KeyboardDriver } from './support/keyboard-driver';

const INVOICE_DRAFT =
  'hey so i was wondering if maybe you could send the invoice?';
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

test.describe('toolbar', () => {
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
});

test.describe('Grammar', () => {
  test('acceptance 6: a diff is shown, and Apply corrects the field', async ({
    page,
    phone,
    keyboard,
  }) => {
    await phone.signIn();
    await phone.openChat('i has went home');

    await keyboard.getButton('Grammar').tap();

    await expect(page.getByTestId('deletion')).toHaveText(['i', 'has']);
    await expect(page.getByTestId('insertion')).toHaveText(['I']);
    await expect(phone.messageField).toHaveValue('i has went home');

    await keyboard.getButton('Apply').tap();

    await expect(phone.messageField).toHaveValue('I went home');
  });

  test('Undo reverts Apply', async ({ phone, keyboard }) => {
    await phone.signIn();
    await phone.openChat('i has went home');
    await keyboard.getButton('Grammar').tap();
    await keyboard.getButton('Apply').tap();

    await keyboard.getButton('Undo').tap();

    await expect(phone.messageField).toHaveValue('i has went home');
  });

  test('correct text has nothing to fix', async ({ phone, keyboard }) => {
    await phone.signIn();
    await phone.openChat('I went home');

    await keyboard.getButton('Grammar').tap();

    await expect(keyboard.root).toContainText('Nothing to fix');
  });

  test('a double tap sends one request', async ({ page, phone, keyboard }) => {
    await phone.signIn();
    await phone.openChat('i has went home');
    const releaseRequests = await holdAiRequests(page);

    await keyboard.getButton('Grammar').tap();
    await keyboard.getButton('Grammar').tap();
    releaseRequests();

    await expect(keyboard.root).toContainText('2 corrections');
    expect(getAiRequests(phone)).toHaveLength(1);
  });

  test('a failed request can be retried', async ({ phone, keyboard }) => {
    await phone.signIn();
    await phone.openChat('i has went home');
    await phone.setAiFault('429');
    await keyboard.getButton('Grammar').tap();
    await keyboard.root.getByText('Limit reached').waitFor();
    await phone.setAiFault(null);

    await keyboard.getButton('Try again').tap();

    await expect(keyboard.root).toContainText('2 corrections');
  });

  test('the last few requests are counted', async ({ phone, keyboard }) => {
    await phone.signIn({ used: { grammar: 996 } });
    await phone.openChat('i has went home');

    await keyboard.getButton('Grammar').tap();

    await expect(keyboard.root).toContainText('3 left');
  });
});

test.describe('Rewrite', () => {
  test('acceptance 7: Use puts the edited rewrite in the field', async ({
    phone,
    keyboard,
  }) => {
    await phone.signIn();
    await phone.openChat(INVOICE_DRAFT);
    await keyboard.getButton('Rewrite').tap();
    await keyboard.root.getByRole('radio', { name: 'Short & Direct' }).tap();
    await keyboard.root.getByRole('radio', { name: 'Strong' }).tap();

    await keyboard.getButton('Rewrite my text').tap();
    await keyboard.getButton('Edit').tap();
    await keyboard.pressKey('backspace');
    await keyboard.type(' today');
    await keyboard.getButton('Use').tap();

    await expect(phone.messageField).toHaveValue(
      'Please send the invoice today',
    );
    expect(getAiRequests(phone)).toEqual([
      {
        feature: 'rewrite',
        text: INVOICE_DRAFT,
        tone: 'shortDirect',
        strength: 3,
      },
    ]);
  });

  test('an edited result is kept unless the user agrees to replace it', async ({
    phone,
    keyboard,
  }) => {
    await phone.signIn();
    await phone.openChat(INVOICE_DRAFT);
    await keyboard.getButton('Rewrite').tap();
    await keyboard.getButton('Rewrite my text').tap();
    await keyboard.getButton('Edit').tap();
    await keyboard.type('!');

    await keyboard.root
      .getByRole('radio', { name: 'Friendly', exact: true })
      .tap();
    await keyboard.getButton('Rewrite my text').tap();
    await keyboard.getButton('Keep my edits').tap();

    await expect(
      keyboard.getButton(/^Rewritten text: .*convenience\?!$/),
    ).toBeVisible();
  });
});

test.describe('Ask', () => {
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

    await expect(keyboard.root.getByRole('alert')).toContainText(
      'Limit reached',
    );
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

    await expect(keyboard.root).toContainText(
      'Copy a message to translate it.',
    );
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
});
