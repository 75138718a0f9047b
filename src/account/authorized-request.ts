import type { AxiosRequestConfig } from 'axios';
import { ApiError, hasStatus } from '../api/api-error';
import type { SendRequest } from '../api/http';
import type { Session, Tokens } from '../api/types';

interface AuthorizedRequestOptions {
  send: SendRequest;
  getSession: () => Session | null;
  refreshTokens: (refresh: string) => Promise<Tokens>;
  onTokensRefreshed: (tokens: Tokens) => void;
  onRefreshRejected: () => void;
}

/**
 * Adds the access token to each request. On 401 it refreshes the tokens once and retries.
 * A response that arrives after the user changed is rejected like an expired session.
 */
export function createAuthorizedRequest({
  send,
  getSession,
  refreshTokens,
  onTokensRefreshed,
  onRefreshRejected,
}: AuthorizedRequestOptions): SendRequest {
  let pendingRefresh: Promise<void> | null = null;

  function requireSession(userId: string | undefined): Session {
    const session = getSession();
    if (session === null || session.account.userId !== userId) {
      throw new ApiError(401);
    }
    return session;
  }

  async function refreshSession({ refresh }: Session): Promise<void> {
    const isCurrent = () => getSession()?.refresh === refresh;
    try {
      const tokens = await refreshTokens(refresh);
      if (isCurrent()) {
        onTokensRefreshed(tokens);
      }
    } catch (error) {
      if (hasStatus(error, 401) && isCurrent()) {
        onRefreshRejected();
      }
      // A throttled refresh must not read as the 429 of the call that needed it.
      throw hasStatus(error, 401) ? error : new ApiError(null);
    } finally {
      pendingRefresh = null;
    }
  }

  return async <Body>(config: AxiosRequestConfig) => {
    const userId = getSession()?.account.userId;

    async function sendWithToken(): Promise<Body> {
      const headers = {
        Authorization: `Bearer ${requireSession(userId).access}`,
      };
      const body = await send<Body>({ ...config, headers });
      requireSession(userId);
      return body;
    }

    try {
      return await sendWithToken();
    } catch (error) {
      if (!hasStatus(error, 401)) {
        throw error;
      }
      pendingRefresh ??= refreshSession(requireSession(userId));
      await pendingRefresh;
      return sendWithToken();
    }
  };
}
