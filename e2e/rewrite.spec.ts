import { getAiRequests } from './support/ai-responses';
import { expect, test } from './support/fixtures';

const INVOICE_DRAFT =
  'hey so i was wondering if maybe you could send the invoice?';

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

  await expect(phone.messageField).toHaveValue('Please send the invoice today');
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
