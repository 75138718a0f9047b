import { useEffect } from 'react';
import { useStore } from 'zustand';
import { createBillingFlow } from '../../../account/billing-flow';
import { startLiveUpdates } from '../../../account/live-updates';
import type { Core } from '../../../core/core';

/** While the companion is in front and online, keeps the account in step with the server and the store. */
export function useAccountSync({ account, services }: Core): void {
  const isFocused = useStore(services.device.isCompanionFocused);
  const isOnline = useStore(services.device.isOnline);
  const userId = useStore(account.state, state => state.account?.userId);
  const isVerified = useStore(account.state, state => state.account?.verified);
  const plan = useStore(account.state, state => state.account?.plan);
  const isActive = isFocused && isOnline && userId !== undefined;

  useEffect(
    () => (isActive ? startLiveUpdates(account, services.network) : undefined),
    [account, services, isActive, userId],
  );

  // Without a session, `refresh` only reads the Keystore again if it was unavailable before.
  useEffect(() => {
    if (isFocused && userId === undefined) {
      account.refresh().catch(() => {});
    }
  }, [account, isFocused, userId]);

  // Depends on `plan`: a plan that lapsed on the server may have been renewed in the store.
  useEffect(() => {
    if (isActive && isVerified) {
      createBillingFlow(account, services).reportMissedPurchase();
    }
  }, [account, services, isActive, isVerified, userId, plan]);
}
