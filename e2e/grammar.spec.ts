import { getAiRequests, holdAiRequests } from './support/ai-responses';
import { expect, test } from './support/fixtures';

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
