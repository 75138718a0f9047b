import type { Page } from '@playwright/test';
import { getAiRequests, holdAiRequests } from './support/ai-responses';
import { expect, test } from './support/fixtures';
import type { PhoneDriver } from './support/phone-driver';

const SPANISH_MESSAGE = '¿A qué hora llegas?';
const ENGLISH_MESSAGE = 'What time are you arriving?';
const SPANISH_REPLY = 'Sobre las 7 de la tarde';

/** Opens the chat as a Pro user with Translation Mode on, between Spanish and English. */
async function openSpanishChat(phone: PhoneDriver, draft = '') {
  await phone.signIn();
  await phone.updateLanguagePair({ theirLang: 'es', translationModeOn: true });
  await phone.openChat(draft);
}

function getIncomingCard(page: Page) {
  return page.getByTestId('incoming-card');
}

test.describe('gate', () => {
  test('acceptance 2: a Free user sees Translate dimmed, with the reason', async ({
    page,
    phone,
    keyboard,
  }) => {
    await phone.signIn({ plan: 'free' });
    await phone.openChat('Around 7pm');

    await page.getByTestId('toolbar-translate').tap();

    await expect(page.getByTestId('toolbar-translate')).toHaveCSS(
      'opacity',
      '0.4',
    );
    await expect(keyboard.root.getByRole('alert')).toContainText(
      'Sign in and upgrade or use free AI quota',
    );
  });

  test('acceptance 2: a signed-out user is asked to sign in', async ({
    page,
    phone,
    keyboard,
  }) => {
    await phone.openChat();

    await page.getByTestId('toolbar-translate').tap();

    await expect(
      keyboard.root.getByText('Sign in', { exact: true }),
    ).toBeVisible();
  });

  test('a closed gate sends neither the clip nor the reply', async ({
    phone,
    keyboard,
  }) => {
    await phone.signIn({ used: { translate: 3000 } });
    await phone.updateLanguagePair({
      theirLang: 'es',
      translationModeOn: true,
    });
    await phone.openChat('Around 7pm');

    await phone.copyText(SPANISH_MESSAGE);
    await keyboard.getButton('Translate reply').tap();

    await expect(keyboard.root.getByRole('alert')).toContainText(
      'Limit reached',
    );
    expect(getAiRequests(phone)).toEqual([]);
  });

  test('a tap on a dimmed button notices that the limit was reset', async ({
    page,
    phone,
    keyboard,
  }) => {
    const { email } = await phone.signIn({ plan: 'free' });
    await phone.openChat();
    await phone.createAccount({ email, plan: 'proMonthly' });

    await page.getByTestId('toolbar-translate').tap();

    await expect(keyboard.getButton('Translate reply')).toBeVisible();
  });

  test('the mode can be turned off while offline', async ({
    page,
    phone,
    keyboard,
  }) => {
    await openSpanishChat(phone);
    await phone.setSwitch('Airplane mode', true);

    await page.getByTestId('toolbar-translate').tap();

    await expect(keyboard.getButton('Translate reply')).toBeHidden();
  });
});

test.describe('incoming message', () => {
  test('acceptance 3: a copied message is translated and stays unchanged in the chat', async ({
    page,
    phone,
    keyboard,
  }) => {
    await phone.signIn();
    await phone.openChat();
    await keyboard.getButton('Translate').tap();
    await keyboard.getButton(/^Their language/).tap();
    await keyboard.root.getByRole('radio', { name: 'Spanish' }).tap();

    await phone.app.getByLabel(`Copy message: ${SPANISH_MESSAGE}`).click();

    await expect(getIncomingCard(page)).toContainText(ENGLISH_MESSAGE);
    await expect(phone.app.getByTestId('received-message')).toHaveText(
      SPANISH_MESSAGE,
    );
  });

  test('a message copied while the keyboard is hidden is translated when it opens', async ({
    page,
    phone,
  }) => {
    await phone.signIn();
    await phone.updateLanguagePair({ translationModeOn: true });
    await phone.copyText(SPANISH_MESSAGE);

    await phone.openChat();

    await expect(getIncomingCard(page)).toContainText(ENGLISH_MESSAGE);
  });

  test('a restart offers the last translated clip instead of sending it again', async ({
    page,
    phone,
    keyboard,
  }) => {
    await openSpanishChat(phone);
    await phone.copyText(SPANISH_MESSAGE);
    await getIncomingCard(page).getByText(ENGLISH_MESSAGE).waitFor();

    await phone.start();
    await phone.openChat();

    await expect(keyboard.getButton('Translate copied text')).toBeVisible();
    expect(getAiRequests(phone)).toHaveLength(1);
  });

  test('the card is hidden in a password field', async ({ page, phone }) => {
    await openSpanishChat(phone);
    await phone.copyText(SPANISH_MESSAGE);
    await getIncomingCard(page).waitFor();

    await phone.openField('Password');

    await expect(getIncomingCard(page)).toBeHidden();
  });
});

test.describe('reply', () => {
  test('acceptance 4: Translate replaces the reply without sending it, and Undo restores it', async ({
    phone,
    keyboard,
  }) => {
    await openSpanishChat(phone);
    await keyboard.type('Around 7pm');

    await keyboard.getButton('Translate reply').tap();

    await expect(phone.messageField).toHaveValue(SPANISH_REPLY);
    await expect(phone.sentMessages).toHaveCount(0);

    await keyboard.getButton('Undo').tap();

    await expect(phone.messageField).toHaveValue('Around 7pm');
  });

  test('Translate asks for a language when none was detected, then continues', async ({
    phone,
    keyboard,
  }) => {
    await phone.signIn();
    await phone.openChat('Around 7pm');
    await keyboard.getButton('Translate').tap();

    await keyboard.getButton('Translate reply').tap();
    await keyboard.getButton(/^Search languages/).tap();
    await keyboard.type('deut\n');

    await expect(phone.messageField).toHaveValue('Gegen 7 Uhr abends');
  });

  test('Translate is disabled while the field holds its output', async ({
    phone,
    keyboard,
  }) => {
    await openSpanishChat(phone, 'Around 7pm');

    await keyboard.getButton('Translate reply').tap();

    await keyboard.getButton('Undo').waitFor();
    await expect(keyboard.getButton('Translate reply')).toBeDisabled();
  });

  test('a key pressed during the request keeps the field and offers Copy', async ({
    page,
    phone,
    keyboard,
  }) => {
    await openSpanishChat(phone, 'Around 7pm');
    const releaseRequests = await holdAiRequests(page);

    await keyboard.getButton('Translate reply').tap();
    await keyboard.type('?');
    releaseRequests();

    await expect(page.getByTestId('late-translation-card')).toContainText(
      SPANISH_REPLY,
    );
    await expect(keyboard.getButton('Copy')).toBeVisible();
    await expect(phone.messageField).toHaveValue('Around 7pm?');
  });

  test('Check meaning shows the reply translated back, and restores the original', async ({
    page,
    phone,
    keyboard,
  }) => {
    await openSpanishChat(phone, 'Around 7pm');
    await keyboard.getButton('Translate reply').tap();

    await keyboard.getButton(/^Check meaning/).tap();

    await expect(page.getByTestId('meaning-card')).toContainText(
      'Around 7 in the evening',
    );

    await keyboard.getButton('Restore my text').tap();

    await expect(phone.messageField).toHaveValue('Around 7pm');
  });

  test('a number that the translation dropped is named', async ({
    phone,
    keyboard,
  }) => {
    await openSpanishChat(phone, 'The door code is 4821');

    await keyboard.getButton('Translate reply').tap();

    await expect(keyboard.root.getByRole('alert')).toHaveText(
      'Missing from the translation: 4821',
    );
  });

  test('the chosen formality reaches the model', async ({
    phone,
    keyboard,
  }) => {
    await openSpanishChat(phone, 'How are you?');
    await keyboard.getButton(/^Their language/).tap();
    await keyboard.root
      .getByRole('radio', { name: 'Formal', exact: true })
      .tap();
    await keyboard.getButton('Back').tap();

    await keyboard.getButton('Translate reply').tap();

    await expect(phone.messageField).toHaveValue('¿Cómo está usted?');
  });

  test('a Japanese writer is pointed to the other keyboard', async ({
    phone,
    keyboard,
  }) => {
    await openSpanishChat(phone);

    await keyboard.getButton(/^My language/).tap();
    await keyboard.root.getByRole('radio', { name: 'Japanese' }).tap();

    await expect(keyboard.root).toContainText(
      'Type Japanese with your phone’s other keyboard.',
    );
  });
});

test.describe('errors', () => {
  for (const [fault, message] of [
    ['timeout', "Couldn't reach AI — try again"],
    ['401', 'Sign in again'],
    ['402', 'Limit reached'],
    ['429', 'Limit reached'],
  ] as const) {
    test(`${fault} shows "${message}" and leaves the field unchanged`, async ({
      phone,
      keyboard,
    }) => {
      await openSpanishChat(phone, 'Around 7pm');
      await phone.setAiFault(fault);

      await keyboard.getButton('Translate reply').tap();

      await expect(keyboard.root.getByRole('alert')).toContainText(message, {
        timeout: 24_000,
      });
      await expect(phone.messageField).toHaveValue('Around 7pm');
    });
  }
});
