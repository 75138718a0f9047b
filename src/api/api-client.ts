import type { SendRequest } from './http';
import type {
  Account,
  AccountSnapshot,
  AiRequest,
  AiResult,
  Credentials,
  PasswordResetConfirmation,
  Purchase,
  ResendResult,
  Session,
  Tokens,
  Usage,
} from './types';

export type PublicApi = ReturnType<typeof createPublicApi>;
export type AuthorizedApi = ReturnType<typeof createAuthorizedApi>;

/** The calls that need no access token. */
export function createPublicApi(send: SendRequest) {
  return {
    signUp: (data: Credentials) =>
      send<Session>({ method: 'post', url: '/auth/signup', data }),
    signIn: (data: Credentials) =>
      send<Session>({ method: 'post', url: '/auth/signin', data }),
    refreshTokens: (refresh: string) =>
      send<Tokens>({ method: 'post', url: '/auth/refresh', data: { refresh } }),
    signOut: (refresh: string) =>
      send<void>({ method: 'post', url: '/auth/signout', data: { refresh } }),
    requestPasswordReset: (email: string) =>
      send<void>({
        method: 'post',
        url: '/auth/password-reset',
        data: { email },
      }),
    confirmPasswordReset: (data: PasswordResetConfirmation) =>
      send<Session>({
        method: 'post',
        url: '/auth/password-reset/confirm',
        data,
      }),
  };
}

/** The calls of a signed-in user. `send` adds the access token. */
export function createAuthorizedApi(send: SendRequest) {
  return {
    verifyEmail: (code: string) =>
      send<Account>({ method: 'post', url: '/auth/verify', data: { code } }),
    resendCode: () =>
      send<ResendResult>({ method: 'post', url: '/auth/resend' }),
    getAccount: () => send<Account>({ method: 'get', url: '/account' }),
    deleteAccount: () => send<void>({ method: 'delete', url: '/account' }),
    getUsage: () => send<Usage>({ method: 'get', url: '/usage' }),
    requestAi: (data: AiRequest, signal: AbortSignal) =>
      send<AiResult>({ method: 'post', url: '/ai', data, signal }),
    reportPurchase: (data: Purchase) =>
      send<AccountSnapshot>({
        method: 'post',
        url: '/billing/purchases',
        data,
      }),
  };
}
