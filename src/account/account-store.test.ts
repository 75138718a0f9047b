import {
  buildAccount,
  buildAiResult,
  buildUsage,
} from '../../dev/testing/api-fixtures';
import { createTestPhone, startTestApp } from '../../dev/testing/test-phone';
import { createAccountStore } from './account-store';

const ASK = { feature: 'ask', text: 'Why?' } as const;
const NEW_TOKENS = { access: 'access-2', refresh: 'refresh-2' };

async function startSignedIn() {
  const app = await startTestApp();
  await app.signIn();
  const requestAi = () =>
    app.core.account.requestAi(ASK, new AbortController().signal);
  return { ...app, api: app.phone.api, account: app.core.account, requestAi };
}

async function startWithExpiredAccessToken() {
  const app = await startSignedIn();
  app.api.respond('POST /ai', ({ authorization }) =>
    authorization === 'Bearer access-2'
      ? { body: buildAiResult({ output: 'Because.' }) }
      : { status: 401 },
  );
  return app;
}

describe('session', () => {
  it('stays signed in after a restart', async () => {
    const { phone } = await startSignedIn();

    const { core } = await startTestApp({ files: phone.files });

    expect(core.account.state.getState().account).toEqual(buildAccount());
  });

  it('stores the tokens in the Keystore only', async () => {
    const { phone } = await startSignedIn();

    const names = [...phone.files]
      .filter(([, value]) => value.includes('refresh-1'))
      .map(([name]) => name);

    expect(names).toEqual(['keystore/session']);
  });

  it('recovers the session once the Keystore is available again', async () => {
    const { phone: earlierPhone } = await startSignedIn();
    const phone = await createTestPhone({ files: earlierPhone.files });
    phone.api.respond('GET /account', { body: buildAccount() });
    phone.api.respond('GET /usage', { body: buildUsage() });
    phone.faults.setState({ keystore: true });
    const account = createAccountStore(phone.services);
    await account.whenLoaded;

    phone.faults.setState({ keystore: false });
    await account.refresh();

    expect(account.state.getState().account).toEqual(buildAccount());
  });

  it('signs out while the server is unreachable', async () => {
    const { phone, account } = await startSignedIn();

    await account.signOut();

    expect(account.state.getState()).toMatchObject({
      account: null,
      usage: null,
    });
    expect(phone.files.has('keystore/session')).toBe(false);
  });

  it('discards a response that arrives after another user signed in', async () => {
    const { api, signIn, requestAi } = await startSignedIn();
    const release = api.deferResponse('POST /ai');
    const request = requestAi();
    await signIn({ account: { userId: 'user-2' } });

    release({ body: buildAiResult() });

    await expect(request).rejects.toMatchObject({ status: 401 });
  });
});

describe('expired access token', () => {
  it('refreshes the tokens and retries', async () => {
    const { api, requestAi } = await startWithExpiredAccessToken();
    api.respond('POST /auth/refresh', { body: NEW_TOKENS });

    const result = await requestAi();

    expect(result.output).toBe('Because.');
  });

  it('refreshes once for parallel requests', async () => {
    const { api, requestAi } = await startWithExpiredAccessToken();
    api.respond('POST /auth/refresh', { body: NEW_TOKENS });

    await Promise.all([requestAi(), requestAi()]);

    expect(api.getRequestBodies('POST /auth/refresh')).toEqual([
      { refresh: 'refresh-1' },
    ]);
  });

  it('signs out when the refresh is rejected', async () => {
    const { api, account, requestAi } = await startWithExpiredAccessToken();
    api.respond('POST /auth/refresh', { status: 401 });

    await expect(requestAi()).rejects.toMatchObject({ status: 401 });

    expect(account.state.getState()).toMatchObject({
      account: null,
      hasSessionExpired: true,
    });
  });

  it.each([429, 503])(
    'stays signed in when the refresh fails with %i',
    async status => {
      const { api, account, requestAi } = await startWithExpiredAccessToken();
      api.respond('POST /auth/refresh', { status });

      await expect(requestAi()).rejects.toMatchObject({ status: null });

      expect(account.state.getState().account).toEqual(buildAccount());
    },
  );
});

describe('usage', () => {
  it('takes the used count from an AI result', async () => {
    const { api, account, requestAi } = await startSignedIn();
    api.respond('POST /ai', { body: buildAiResult({ remaining: 493 }) });

    await requestAi();

    expect(account.state.getState().usage).toEqual(buildUsage({ askUsed: 7 }));
  });
});
