import type { AccountState } from '../account/account-store';
import { getRemainingCount } from '../account/usage';
import type { Feature } from '../api/types';
import { isProtectedField, isRawField } from '../editor/protected-field';
import type { EditorAttributes } from '../services/editor';

export type GateReason =
  | 'protectedField'
  | 'unsupportedField'
  | 'offline'
  | 'signedOut'
  | 'unverified'
  | 'noQuota'
  | 'limitReached';

export interface GateInput extends Pick<AccountState, 'account' | 'usage'> {
  field: EditorAttributes | null;
  isOnline: boolean;
}

/**
 * Why `feature` may not run, or null when it may. Unknown usage does not close the gate,
 * so a request fetches it first.
 */
export function getGateReason(
  feature: Feature,
  { field, isOnline, account, usage }: GateInput,
): GateReason | null {
  if (field !== null && isProtectedField(field)) {
    return 'protectedField';
  }
  if (field === null || isRawField(field)) {
    return 'unsupportedField';
  }
  if (!isOnline) {
    return 'offline';
  }
  if (account === null) {
    return 'signedOut';
  }
  if (!account.verified) {
    return 'unverified';
  }
  if (usage === null || getRemainingCount(usage, feature) > 0) {
    return null;
  }
  return usage.plan === 'free' && usage.limits[feature] === 0
    ? 'noQuota'
    : 'limitReached';
}

/** True when the field rules AI out, whatever the account and the connection. */
export function isFieldReason(reason: GateReason | null): boolean {
  return reason === 'protectedField' || reason === 'unsupportedField';
}
