import { hasStatus } from '../api/api-error';
import type { Destination } from '../core/core';
import type { GateReason } from './gate';

/** Why an AI action produced no result. */
export type AiFailure =
  | GateReason
  | 'sessionExpired'
  | 'rateLimited'
  | 'unreachable'
  | 'rejected'
  | 'emptyField'
  | 'unreadableField'
  | 'selectionRequired'
  | 'alreadyTranslated';

export class AiError extends Error {
  constructor(readonly failure: AiFailure) {
    super(`AI action failed: failure=${failure}`);
    this.name = 'AiError';
  }
}

export function classifyError(error: unknown): AiFailure {
  if (error instanceof AiError) {
    return error.failure;
  }
  if (hasStatus(error, 400, 413)) {
    return 'rejected';
  }
  if (hasStatus(error, 401)) {
    return 'sessionExpired';
  }
  if (hasStatus(error, 402)) {
    return 'limitReached';
  }
  if (hasStatus(error, 403)) {
    return 'unverified';
  }
  return hasStatus(error, 429) ? 'rateLimited' : 'unreachable';
}

export type RemedyDestination = Extract<
  Destination,
  'signIn' | 'verify' | 'upgrade'
>;

interface Remedy {
  /** The companion screen that resolves the failure. */
  destination?: RemedyDestination;
  /** The same action may succeed later without a visit to the companion. */
  canRetry?: boolean;
}

export const REMEDIES: Record<AiFailure, Remedy> = {
  protectedField: {},
  unsupportedField: {},
  offline: { canRetry: true },
  signedOut: { destination: 'signIn' },
  sessionExpired: { destination: 'signIn' },
  unverified: { destination: 'verify' },
  noQuota: { destination: 'upgrade' },
  limitReached: { destination: 'upgrade' },
  rateLimited: { destination: 'upgrade', canRetry: true },
  unreachable: { canRetry: true },
  rejected: { canRetry: true },
  emptyField: {},
  unreadableField: { canRetry: true },
  selectionRequired: { canRetry: true },
  alreadyTranslated: {},
};
