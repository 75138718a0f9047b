import { ApiError, hasStatus } from '../api/api-error';
import type { AccountStore } from './account-store';

/** The server's pause between two mailed codes. */
export const CODE_COOLDOWN_SECONDS = 60;

export interface ResendOutcome {
  wasSent: boolean;
  retryAfterSeconds: number;
}

/** Asks for a new verification code. A cooldown is an outcome, not an error. */
export async function resendVerificationCode(
  account: AccountStore,
): Promise<ResendOutcome> {
  try {
    return { wasSent: true, ...(await account.resendCode()) };
  } catch (error) {
    if (error instanceof ApiError && hasStatus(error, 429)) {
      const { retryAfterSeconds = CODE_COOLDOWN_SECONDS } = error.body;
      return { wasSent: false, retryAfterSeconds };
    }
    throw error;
  }
}

/** Deletes an account with a mistyped address, unless another device has verified it since. */
export async function discardUnverifiedAccount(
  account: AccountStore,
): Promise<void> {
  await account.refresh();
  if (account.state.getState().account?.verified === false) {
    await account.deleteAccount();
  }
}
