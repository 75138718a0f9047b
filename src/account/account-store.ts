import { createStore } from 'zustand/vanilla';
import { createAuthorizedApi, createPublicApi } from '../api/api-client';
import { createSendRequest } from '../api/http';
import type {
  Account,
  AccountSnapshot,
  AiRequest,
  AiResult,
  Credentials,
  PasswordResetConfirmation,
  Purchase,
  Session,
  Usage,
} from '../api/types';
import type { Services } from '../services/services';
import type { ReadonlyStore } from '../services/store';
import { createAuthorizedRequest } from './authorized-request';
import { createSessionStorage } from './stored-session';
import { applyAiResult } from './usage';

export interface AccountState {
  /** True until the Keystore has been read once. */
  isLoading: boolean;
  /** Null while signed out. */
  account: Account | null;
  /** Null until the server has reported it in this process. */
  usage: Usage | null;
  /** The server rejected the session, as opposed to the user signing out. */
  hasSessionExpired: boolean;
}

export type AccountStore = ReturnType<typeof createAccountStore>;

/** The signed-in user and every call made for them. Calls reject with an `ApiError`. */
export function createAccountStore({ network, secrets }: Services) {
  const store = createStore<AccountState>(() => ({
    isLoading: true,
    account: null,
    usage: null,
    hasSessionExpired: false,
  }));
  const storage = createSessionStorage(secrets);
  const send = createSendRequest(network);
  const publicApi = createPublicApi(send);
  const api = createAuthorizedApi(
    createAuthorizedRequest({
      send,
      getSession: () => session,
      refreshTokens: publicApi.refreshTokens,
      onTokensRefreshed: updateSession,
      onRefreshRejected: () => {
        // A stored session that cannot be removed now is rejected again at the next start.
        replaceSession(null, { hasSessionExpired: true }).catch(() => {});
      },
    }),
  );
  let session: Session | null = null;
  let isSessionKnown = false;

  function replaceSession(
    next: Session | null,
    { hasSessionExpired = false } = {},
  ): Promise<void> {
    session = next;
    isSessionKnown = true;
    store.setState({
      isLoading: false,
      account: next?.account ?? null,
      usage: null,
      hasSessionExpired,
    });
    return storage.writeSession(next);
  }

  function updateSession(changes: Partial<Session>): void {
    const next = session && { ...session, ...changes };
    if (next && JSON.stringify(next) !== JSON.stringify(session)) {
      session = next;
      store.setState({ account: next.account });
      // The stored refresh token stays valid, so a failed write costs one more refresh.
      storage.writeSession(next).catch(() => {});
    }
  }

  async function restoreSession(): Promise<void> {
    try {
      const storedSession = await storage.readSession();
      if (!isSessionKnown) {
        session = storedSession;
        isSessionKnown = true;
      }
    } catch {
      // The Keystore is unavailable. `refresh` reads it again.
    }
    store.setState({ isLoading: false, account: session?.account ?? null });
  }

  function applySnapshot({ account, usage }: AccountSnapshot): void {
    if (account.userId === session?.account.userId) {
      updateSession({ account });
      store.setState({ usage });
    }
  }

  const state: ReadonlyStore<AccountState> = store;

  return {
    state,
    whenLoaded: restoreSession(),
    applySnapshot,
    getAccessToken: () => session?.access ?? null,
    requestPasswordReset: publicApi.requestPasswordReset,
    resendCode: api.resendCode,

    /** Fetches the account and its usage. Does nothing while signed out. */
    async refresh(): Promise<void> {
      if (!isSessionKnown) {
        await restoreSession();
      }
      if (session !== null) {
        const [account, usage] = await Promise.all([
          api.getAccount(),
          api.getUsage(),
        ]);
        applySnapshot({ account, usage });
      }
    },

    async signUp(credentials: Credentials): Promise<void> {
      await replaceSession(await publicApi.signUp(credentials));
    },

    async signIn(credentials: Credentials): Promise<void> {
      await replaceSession(await publicApi.signIn(credentials));
    },

    async confirmPasswordReset(
      confirmation: PasswordResetConfirmation,
    ): Promise<void> {
      await replaceSession(await publicApi.confirmPasswordReset(confirmation));
    },

    async verifyEmail(code: string): Promise<void> {
      updateSession({ account: await api.verifyEmail(code) });
    },

    /** Works offline too: the phone forgets the tokens whether or not the server hears of it. */
    async signOut(): Promise<void> {
      if (session !== null) {
        publicApi.signOut(session.refresh).catch(() => {});
      }
      await replaceSession(null);
    },

    async deleteAccount(): Promise<void> {
      await api.deleteAccount();
      await replaceSession(null);
    },

    async reportPurchase(purchase: Purchase): Promise<void> {
      applySnapshot(await api.reportPurchase(purchase));
    },

    async requestAi(
      request: AiRequest,
      signal: AbortSignal,
    ): Promise<AiResult> {
      const result = await api.requestAi(request, signal);
      store.setState(({ usage }) => ({
        usage: usage && applyAiResult(usage, request.feature, result),
      }));
      return result;
    },
  };
}
