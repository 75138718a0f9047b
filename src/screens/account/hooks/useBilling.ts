import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import {
  type BillingOutcome,
  createBillingFlow,
} from '../../../account/billing-flow';
import { useCore } from '../../../core/CoreProvider';
import type { ProductId } from '../../../services/billing';

type BillingAction = 'purchase' | 'restore';

/** Runs one store action at a time and keeps its outcome. */
export function useBilling() {
  const { account, services } = useCore();
  const [busyAction, setBusyAction] = useState<BillingAction | null>(null);
  const [outcome, setOutcome] = useState<BillingOutcome | null>(null);
  const flow = createBillingFlow(account, services);
  const plan = useStore(account.state, state => state.account?.plan);

  // The automatic retry has reached the server.
  useEffect(() => {
    setOutcome(current => (current === 'unreported' ? 'purchased' : current));
  }, [plan]);

  async function runAction(
    name: BillingAction,
    action: () => Promise<BillingOutcome>,
  ) {
    if (busyAction === null) {
      setBusyAction(name);
      setOutcome(null);
      setOutcome(await action());
      setBusyAction(null);
    }
  }

  return {
    busyAction,
    outcome,
    purchase: (productId: ProductId) =>
      runAction('purchase', () => flow.purchase(productId)),
    restore: () => runAction('restore', flow.restore),
  };
}
