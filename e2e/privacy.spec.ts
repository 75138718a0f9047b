import { expect, test } from './support/fixtures';

const PRIVACY = ['Settings', 'Privacy & Data'] as const;

test.describe('learned words', () => {
  test('acceptance 11: a removed word is no longer suggested', async ({
    phone,
    keyboard,
    companion,
  }) => {
    await phone.openChat();
    await keyboard.type('Hi Zanzibarian and Zanzibarian and zanz');
    await expect(keyboard.getButton(/Zanzibarian$/)).toBeVisible();
    await companion.open(...PRIVACY);

    await companion.swipe(companion.getRow('Zanzibarian'), { dx: -140 });
    await companion.getButton('Delete Zanzibarian').click();
    await expect(companion.getText('“Zanzibarian” removed')).toBeVisible();
    await phone.openChat();
    await keyboard.type('A zanz');

    await expect(keyboard.getButton(/zanz/i).first()).toBeVisible();
    await expect(keyboard.getButton(/Zanzibarian$/)).toHaveCount(0);
  });

  test('Undo brings back a word with its count', async ({ companion }) => {
    await companion.learnWords({ pastelaria: 14 });
    await companion.open(...PRIVACY, 'pastelaria', 'Delete pastelaria');

    await companion.getButton('Undo').click();

    await expect(companion.getRow('pastelaria')).toContainText('14 times');
  });

  test('a failed removal is shown and keeps the word', async ({
    companion,
  }) => {
    await companion.learnWords({ pastelaria: 14 });
    await companion.open(...PRIVACY, 'pastelaria');
    await companion.setFault('database', true);

    await companion.getButton('Delete pastelaria').click();

    await expect(companion.getText('Couldn’t save that change.')).toBeVisible();
    await expect(companion.getRow('pastelaria')).toContainText('14 times');
  });

  test('search finds one word among 20,000, of which few are rendered', async ({
    companion,
  }) => {
    const toLetters = (index: number) =>
      String(index).replace(/\d/g, digit => 'abcdefghij'[Number(digit)]);
    const words = Array.from({ length: 19_999 }, (_item, index) => [
      `word${toLetters(index)}`,
      3,
    ]);
    await companion.learnWords({
      ...Object.fromEntries(words),
      Zanzibarian: 2,
    });
    await companion.open(...PRIVACY);
    await expect(companion.getHeading('Learned words · 20,000')).toBeVisible();
    expect(await companion.getRow('3 times').count()).toBeLessThan(200);

    await companion.getField('Search learned words').fill('zanzi');

    await expect(companion.getRow(' times')).toHaveText([/Zanzibarian/]);
  });

  test('Remove all empties the list after a confirmation', async ({
    companion,
  }) => {
    await companion.learnWords({ pastelaria: 14, brb: 6 });
    await companion.open(...PRIVACY, 'Remove all');

    await companion.getButton('Remove all').click();

    await expect(companion.getText('No learned words yet')).toBeVisible();
  });
});

test.describe('clipboard', () => {
  test('clearing the history keeps the pinned items', async ({
    phone,
    companion,
  }) => {
    await companion.pinTexts(['Home address']);
    await phone.copyText('See you at the station');
    await companion.open(...PRIVACY);
    await companion.getRow('1 item').click();

    await companion.getButton('Clear').click();

    await expect(companion.getText('Your history is empty')).toBeVisible();
    await expect(companion.getText('Home address')).toBeVisible();
  });

  test('text pinned in the app is pasted from the keyboard', async ({
    phone,
    keyboard,
    companion,
  }) => {
    await companion.open(...PRIVACY, 'Add pinned text');
    await keyboard.type('Back at six');
    await companion.getButton('Save').click();
    await companion.getButton('Edit Back at six').waitFor();

    await phone.openChat();
    await keyboard.getButton('Clipboard').tap();
    await keyboard.getButton(/Back at six/).tap();

    await expect(phone.messageField).toHaveValue('Back at six');
  });

  test('an edited pin shows in the list', async ({ companion }) => {
    await companion.pinTexts(['Flat 4']);
    await companion.open(...PRIVACY, 'Edit Flat 4');

    await companion.getField('Text').fill('Flat 5');
    await companion.getButton('Save').click();

    await expect(companion.getButton('Edit Flat 5')).toBeVisible();
  });

  test('a failed save keeps the typed text', async ({ companion }) => {
    await companion.open(...PRIVACY, 'Add pinned text');
    await companion.getField('Text').fill('Flat 5');
    await companion.setFault('database', true);

    await companion.getButton('Save').click();

    await expect(companion.getText('Couldn’t save that change.')).toBeVisible();
    await expect(companion.getField('Text')).toHaveValue('Flat 5');
  });

  test('Keep editing returns to the typed text', async ({ companion }) => {
    await companion.open(...PRIVACY, 'Add pinned text');
    await companion.getField('Text').fill('Flat 5');
    await companion.getButton('Cancel').click();

    await companion.getButton('Keep editing').click();

    await expect(companion.getField('Text')).toHaveValue('Flat 5');
  });

  test('Discard closes the editor without a new pin', async ({ companion }) => {
    await companion.open(...PRIVACY, 'Add pinned text');
    await companion.getField('Text').fill('Flat 5');
    await companion.getButton('Cancel').click();

    await companion.getButton('Discard').click();

    await expect(companion.getHeading('Privacy & Data')).toBeVisible();
    await expect(companion.getText('Nothing pinned yet')).toBeVisible();
  });

  test('a pin is deleted after a confirmation', async ({ companion }) => {
    await companion.pinTexts(['Flat 4']);
    await companion.open(...PRIVACY, 'Delete Flat 4');

    await companion.getButton('Delete').click();

    await expect(companion.getText('Nothing pinned yet')).toBeVisible();
  });

  test('dragging a handle reorders the pins', async ({ phone, companion }) => {
    await companion.pinTexts(['Pin A', 'Pin B', 'Pin C']);
    await companion.open(...PRIVACY);

    await companion.swipe(phone.app.getByTestId('drag-handle').first(), {
      dy: 110,
    });

    await expect(companion.getText(/^Pin [A-C]$/)).toHaveText([
      'Pin B',
      'Pin C',
      'Pin A',
    ]);
  });

  test('buttons reorder the pins without a gesture', async ({ companion }) => {
    await companion.pinTexts(['Pin A', 'Pin B', 'Pin C']);
    await companion.open(...PRIVACY, 'Reorder');

    await companion.getButton('Move Pin C up').click();

    await expect(companion.getText(/^Pin [A-C]$/)).toHaveText([
      'Pin A',
      'Pin C',
      'Pin B',
    ]);
  });
});
