import { buildAccount, buildUsage } from '../../dev/testing/api-fixtures';
import { startTestApp } from '../../dev/testing/test-phone';
import { createBillingFlow } from './billing-flow';

const PURCHASE_ROUTE = 'POST /billing/purchases';
const ENTITLEMENT = { productId: 'proAnnual', purchaseToken: 'token-1' };
const PRO_RESPONSE = {
  body: {
    account: buildAccount({ plan: 'proAnnual' }),
    usage: buildUsage({ plan: 'proAnnual' }),
  },
};

async function startWithFreeUser(options) {
  const app = await startTestApp(options);
  await app.signIn({ account: { plan: 'free' } });
  return {
    ...app,
    flow: createBillingFlow(app.core.account, app.phone.services),
    getPlan: () => app.core.account.state.getState().account.plan,
  };
}

describe('purchase', () => {
  it('activates the plan that the server confirms', async () => {
    const { phone, flow, getPlan } = await startWithFreeUser();
    phone.api.respond(PURCHASE_ROUTE, PRO_RESPONSE);

    expect(await flow.purchase('proAnnual')).toBe('purchased');
    expect(getPlan()).toBe('proAnnual');
  });

  it.each([
    ['cancel', 'cancelled'],
    ['failure', 'storeFailed'],
  ])('tells the server nothing after a store %s', async (outcome, expected) => {
    const { phone, flow } = await startWithFreeUser();
    phone.billing.state.setState({ outcome });

    expect(await flow.purchase('proAnnual')).toBe(expected);
    expect(phone.api.getRequestBodies(PURCHASE_ROUTE)).toEqual([]);
  });

  it.each([
    [400, 'invalid_purchase', 'rejected'],
    [409, 'purchase_in_use', 'ownedByOtherAccount'],
    [503, 'billing_unavailable', 'unreported'],
  ])('maps %i %s to %s', async (status, code, expected) => {
    const { phone, flow } = await startWithFreeUser();
    phone.api.respond(PURCHASE_ROUTE, { status, body: { code } });

    expect(await flow.purchase('proAnnual')).toBe(expected);
  });

  it('reports the purchase although preferences cannot be written', async () => {
    const { phone, flow } = await startWithFreeUser();
    phone.api.respond(PURCHASE_ROUTE, PRO_RESPONSE);
    phone.faults.setState({ preferences: true });

    expect(await flow.purchase('proAnnual')).toBe('purchased');
  });

  it('is unavailable in a build without a billing adapter', async () => {
    const { phone, core } = await startWithFreeUser();
    const flow = createBillingFlow(core.account, {
      ...phone.services,
      billing: null,
    });

    expect(await flow.purchase('proAnnual')).toBe('unavailable');
  });
});

describe('restore', () => {
  it('reports a purchase made on another phone', async () => {
    const { phone, flow } = await startWithFreeUser();
    phone.billing.state.setState({ remoteEntitlement: ENTITLEMENT });
    phone.api.respond(PURCHASE_ROUTE, PRO_RESPONSE);

    expect(await flow.restore()).toBe('restored');
    expect(phone.api.getRequestBodies(PURCHASE_ROUTE)).toEqual([ENTITLEMENT]);
  });

  it('says when the store knows no purchase', async () => {
    const { flow } = await startWithFreeUser();

    expect(await flow.restore()).toBe('nothingToRestore');
  });
});

describe('reportMissedPurchase', () => {
  it('reports a purchase that the server did not hear of, after a restart', async () => {
    const first = await startWithFreeUser();
    await first.flow.purchase('proAnnual');
    const { phone, flow, getPlan } = await startWithFreeUser({
      files: first.phone.files,
    });
    phone.billing.state.setState(first.phone.billing.state.getState());
    phone.api.respond(PURCHASE_ROUTE, PRO_RESPONSE);

    await flow.reportMissedPurchase();

    expect(getPlan()).toBe('proAnnual');
  });

  it('does not give an unreported purchase to another account', async () => {
    const { phone, flow, signIn } = await startWithFreeUser();
    await flow.purchase('proAnnual');
    await signIn({ account: { userId: 'user-2', plan: 'free' } });

    await flow.reportMissedPurchase();

    expect(phone.api.getRequestBodies(PURCHASE_ROUTE)).toHaveLength(1);
  });

  it('reports a renewal after the plan lapsed on the server', async () => {
    const { phone, flow, getPlan } = await startWithFreeUser();
    phone.billing.state.setState({ entitlement: ENTITLEMENT });
    phone.api.respond(PURCHASE_ROUTE, PRO_RESPONSE);

    await flow.reportMissedPurchase();

    expect(getPlan()).toBe('proAnnual');
  });

  it('does not repeat a purchase that the server confirmed', async () => {
    const { phone, flow } = await startWithFreeUser();
    phone.api.respond(PURCHASE_ROUTE, PRO_RESPONSE);
    await flow.purchase('proAnnual');

    await flow.reportMissedPurchase();

    expect(phone.api.getRequestBodies(PURCHASE_ROUTE)).toHaveLength(1);
  });
});
