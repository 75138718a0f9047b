import type { AccountStore } from '../account/account-store';

/**
 * Calls `listener` when the user signs out or another user signs in. An expired session is no
 * change, since its user is asked to sign in again.
 */
export function onUserChange(
  account: AccountStore,
  listener: () => void,
): void {
  let lastUserId = account.state.getState().account?.userId;
  account.state.subscribe(state => {
    const userId = state.account?.userId;
    if (userId !== lastUserId && !state.hasSessionExpired) {
      const hadUser = lastUserId !== undefined;
      lastUserId = userId;
      if (hadUser) {
        listener();
      }
    }
  });
}
