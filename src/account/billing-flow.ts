import { ApiError } from '../api/api-error';
import type { Billing, Entitlement, ProductId } from '../services/billing';
import type { Services } from '../services/services';
import type { AccountStore } from './account-store';

export type BillingOutcome =
  | 'purchased'
  | 'restored'
  | 'cancelled'
  | 'nothingToRestore'
  | 'storeFailed'
  | 'unavailable'
  /** The store has charged the user, but the server has not confirmed the plan yet. */
  | 'unreported'
  | 'rejected'
  | 'ownedByOtherAccount';

/** Holds the `userId` whose purchase the server has not heard of, so that no other account claims it. */
const UNREPORTED_BUYER_KEY = 'unreportedBuyer.v1';

function classifyReportError(error: unknown): BillingOutcome {
  switch (error instanceof ApiError && error.body.code) {
    case 'invalid_purchase':
      return 'rejected';
    case 'purchase_in_use':
      return 'ownedByOtherAccount';
    default:
      return 'unreported';
  }
}

/** Buys and restores subscriptions, and reports them to the server. No call rejects. */
export function createBillingFlow(
  account: AccountStore,
  { billing, preferences }: Services,
) {
  const getAccount = () => account.state.getState().account;

  async function reportEntitlement(
    entitlement: Entitlement,
    successOutcome: BillingOutcome,
  ): Promise<BillingOutcome> {
    // The store keeps the entitlement, so a failed preference write must not stop the report.
    await preferences
      .setItem(UNREPORTED_BUYER_KEY, getAccount()?.userId ?? '')
      .catch(() => {});
    const outcome = await account
      .reportPurchase(entitlement)
      .then(() => successOutcome, classifyReportError);
    if (outcome !== 'unreported') {
      await preferences.removeItem(UNREPORTED_BUYER_KEY).catch(() => {});
    }
    return outcome;
  }

  async function askStore(
    request: (store: Billing) => Promise<Entitlement | null>,
    outcomes: { onEntitlement: BillingOutcome; onNone: BillingOutcome },
  ): Promise<BillingOutcome> {
    if (billing === null) {
      return 'unavailable';
    }
    try {
      const entitlement = await request(billing);
      return entitlement === null
        ? outcomes.onNone
        : await reportEntitlement(entitlement, outcomes.onEntitlement);
    } catch {
      return 'storeFailed';
    }
  }

  async function findUnreportedEntitlement(
    store: Billing,
  ): Promise<Entitlement | null> {
    const entitlement = await store.currentEntitlement();
    const buyerId = await preferences.getItem(UNREPORTED_BUYER_KEY);
    const isUnreported = buyerId
      ? buyerId === getAccount()?.userId
      : entitlement?.productId !== getAccount()?.plan;
    return isUnreported ? entitlement : null;
  }

  return {
    purchase: (productId: ProductId) =>
      askStore(store => store.purchase(productId), {
        onEntitlement: 'purchased',
        onNone: 'cancelled',
      }),

    restore: () =>
      askStore(store => store.restore(), {
        onEntitlement: 'restored',
        onNone: 'nothingToRestore',
      }),

    /** Reports a purchase or renewal that the store knows and the server does not. */
    reportMissedPurchase: () =>
      askStore(findUnreportedEntitlement, {
        onEntitlement: 'restored',
        onNone: 'nothingToRestore',
      }),
  };
}
