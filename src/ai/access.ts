import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';
import { getRemainingCount } from '../account/usage';
import { hasStatus } from '../api/api-error';
import type { AiRequest, AiResult, Feature, Usage } from '../api/types';
import type { Core } from '../core/core';
import type { ReadonlyStore } from '../services/store';
import { AiError } from './failure';
import { type GateReason, getGateReason } from './gate';

export type GateReasons = Record<Feature, GateReason | null>;

/** The only way from the keyboard to `POST /ai`. */
export interface AiAccess {
  reasons: ReadonlyStore<GateReasons>;
  /** Returns the gate's reason after fetching the account state that it depends on. */
  recheckGate(feature: Feature): Promise<GateReason | null>;
  /** Sends `request` only through an open gate. Rejects with an `AiError` or an `ApiError`. */
  send(request: AiRequest, signal: AbortSignal): Promise<AiResult>;
}

const USAGE_MAX_AGE_MS = 15 * 60_000;
const LOW_REMAINING_COUNT = 10;

/** Reasons that come from cached account state, which may be out of date. */
const CACHED_REASONS: readonly (GateReason | null)[] = [
  'signedOut',
  'unverified',
  'noQuota',
  'limitReached',
];

/** The number of requests left when it is low enough to mention; otherwise null. */
export function getLowRemainingCount(
  usage: Usage | null,
  feature: Feature,
): number | null {
  const count = usage && getRemainingCount(usage, feature);
  return count !== null && count <= LOW_REMAINING_COUNT ? count : null;
}

export function createAiAccess({ account, services }: Core): AiAccess {
  const { device, editor, keyboardWindow } = services;
  const reasons = createStore(computeReasons);
  let pendingRefresh: Promise<void> | null = null;
  let refreshedAt = Date.now();

  function computeReasons(): GateReasons {
    const input = {
      ...account.state.getState(),
      field: editor.info.getState(),
      isOnline: device.isOnline.getState(),
    };
    return {
      translate: getGateReason('translate', input),
      grammar: getGateReason('grammar', input),
      rewrite: getGateReason('rewrite', input),
      ask: getGateReason('ask', input),
    };
  }

  function updateReasons(): void {
    const next = computeReasons();
    if (!shallow(next, reasons.getState())) {
      reasons.setState(next);
    }
  }

  function refreshAccount(): Promise<void> {
    pendingRefresh ??= account
      .refresh()
      .then(() => {
        refreshedAt = Date.now();
      })
      .finally(() => {
        pendingRefresh = null;
      });
    return pendingRefresh;
  }

  /** After a failure the cached state stays, and the next tap or opening fetches it again. */
  function tryRefreshAccount(): Promise<void> {
    return refreshAccount().catch(() => {});
  }

  /** `noQuota` waits for the maximum age: otherwise a Free user would fetch at every opening. */
  function isUsageStale(): boolean {
    return (
      account.state.getState().usage === null ||
      Date.now() - refreshedAt > USAGE_MAX_AGE_MS ||
      Object.values(reasons.getState()).some(
        reason => reason === 'limitReached' || reason === 'unverified',
      )
    );
  }

  function refreshStaleUsage(): void {
    if (
      keyboardWindow.state.getState().isVisible &&
      device.isOnline.getState() &&
      account.state.getState().account !== null &&
      isUsageStale()
    ) {
      tryRefreshAccount();
    }
  }

  async function recheckGate(feature: Feature): Promise<GateReason | null> {
    if (CACHED_REASONS.includes(reasons.getState()[feature])) {
      await tryRefreshAccount();
    }
    return reasons.getState()[feature];
  }

  async function send(request: AiRequest, signal: AbortSignal) {
    const isOpen = (await recheckGate(request.feature)) === null;
    if (isOpen && account.state.getState().usage === null) {
      await refreshAccount();
    }
    const reason = reasons.getState()[request.feature];
    if (reason !== null) {
      throw new AiError(reason);
    }
    try {
      return await account.requestAi(request, signal);
    } catch (error) {
      if (hasStatus(error, 402, 403)) {
        tryRefreshAccount();
      }
      throw error;
    }
  }

  editor.info.subscribe(updateReasons);
  device.isOnline.subscribe(() => {
    updateReasons();
    refreshStaleUsage();
  });
  account.state.subscribe((state, previous) => {
    updateReasons();
    if (state.account?.userId !== previous.account?.userId) {
      refreshStaleUsage();
    }
  });
  keyboardWindow.state.subscribe((state, previous) => {
    if (!previous.isVisible) {
      refreshStaleUsage();
    }
  });
  refreshStaleUsage();

  return { reasons, recheckGate, send };
}
