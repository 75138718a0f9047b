import { createEntitlement } from '../dev/stand-ins/billing';
import { expect, test } from './support/fixtures';

test('Restore purchases activates a subscription from another phone', async ({
  page,
  phone,
  companion,
}) => {
  await phone.signIn({ plan: 'free' });
  await page.evaluate(
    remoteEntitlement =>
      window.preview.phone.billing.state.setState({ remoteEntitlement }),
    createEntitlement('proMonthly'),
  );

  await companion.open('Account', 'Restore purchases');

  await expect(
    companion.getText('Your subscription has been restored.'),
  ).toBeVisible();
  await expect(companion.getText('Pro monthly')).toBeVisible();
});

test('a purchase that the server missed is activated when the connection returns', async ({
  page,
  phone,
  companion,
}) => {
  await phone.signIn({ plan: 'free' });
  await page.route('**/api/billing/purchases', route => route.abort(), {
    times: 1,
  });
  await companion.open('Account', 'Upgrade to Pro', 'Subscribe');
  await expect(companion.getText('Your purchase is safe')).toBeVisible();

  await phone.setSwitch('Airplane mode', true);
  await phone.setSwitch('Airplane mode', false);

  await expect(companion.getText('Welcome to Pro')).toBeVisible();
});
