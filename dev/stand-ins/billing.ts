import { createStore } from 'zustand/vanilla';
import type {
  Billing,
  Entitlement,
  ProductId,
} from '../../src/services/billing';

export interface FakeBillingState {
  outcome: 'success' | 'cancel' | 'failure';
  /** What this phone knows. */
  entitlement: Entitlement | null;
  /** A purchase made on another phone, which only `restore` finds. */
  remoteEntitlement: Entitlement | null;
}

/** The development server's purchase verifier accepts this token format. */
export function createEntitlement(productId: ProductId): Entitlement {
  return {
    productId,
    purchaseToken: `fake:${productId}:${Math.random().toString(36).slice(2)}`,
  };
}

export function createFakeBilling() {
  const state = createStore<FakeBillingState>(() => ({
    outcome: 'success',
    entitlement: null,
    remoteEntitlement: null,
  }));

  function checkAvailable(): void {
    if (state.getState().outcome === 'failure') {
      throw new Error('Fake billing failed: outcome=failure.');
    }
  }

  const billing: Billing = {
    getProducts: async () => [
      { productId: 'proMonthly', price: 4.99, currencyCode: 'USD' },
      { productId: 'proAnnual', price: 39.99, currencyCode: 'USD' },
    ],
    async purchase(productId) {
      checkAvailable();
      if (state.getState().outcome === 'cancel') {
        return null;
      }
      state.setState({ entitlement: createEntitlement(productId) });
      return state.getState().entitlement;
    },
    async restore() {
      checkAvailable();
      state.setState(current => ({
        entitlement: current.entitlement ?? current.remoteEntitlement,
      }));
      return state.getState().entitlement;
    },
    currentEntitlement: async () => state.getState().entitlement,
  };

  return { ...billing, state };
}
