import { buildAccount, buildUsage } from '../../dev/testing/api-fixtures';
import { startTestApp } from '../../dev/testing/test-phone';
import { startLiveUpdates } from './live-updates';

async function startSignedIn() {
  const { phone, core, signIn } = await startTestApp();
  await signIn();
  jest.useFakeTimers();
  return {
    api: phone.api,
    account: core.account,
    start: () => startLiveUpdates(core.account, phone.services.network),
  };
}

async function connect() {
  const app = await startSignedIn();
  const stop = app.start();
  await jest.advanceTimersByTimeAsync(0);
  return { ...app, stop };
}

function createMessage(usageChanges = {}) {
  return {
    data: JSON.stringify({
      account: buildAccount(),
      usage: buildUsage(usageChanges),
    }),
  };
}

afterEach(() => jest.useRealTimers());

it('sends the access token as the first message, not in the address', async () => {
  const { api } = await connect();

  api.sockets[0].onopen();

  expect(api.sockets[0].url).toBe('wss://api.example.test/ws/account');
  expect(api.sockets[0].sentMessages).toEqual(['{"access":"access-1"}']);
});

it('applies the usage that the server pushes', async () => {
  const { api, account } = await connect();

  api.sockets[0].onmessage(createMessage({ askUsed: 7 }));

  expect(account.state.getState().usage.askUsed).toBe(7);
});

it('doubles the delay after each connection that closes without a message', async () => {
  const { api } = await connect();
  api.sockets[0].onclose();
  await jest.advanceTimersByTimeAsync(1000);

  api.sockets[1].onclose();
  await jest.advanceTimersByTimeAsync(1999);
  expect(api.sockets).toHaveLength(2);
  await jest.advanceTimersByTimeAsync(1);
  expect(api.sockets).toHaveLength(3);
});

it('returns to the shortest delay after a message', async () => {
  const { api } = await connect();
  api.sockets[0].onclose();
  await jest.advanceTimersByTimeAsync(1000);

  api.sockets[1].onmessage(createMessage());
  api.sockets[1].onclose();
  await jest.advanceTimersByTimeAsync(1000);

  expect(api.sockets).toHaveLength(3);
});

it('keeps trying while the server is unreachable', async () => {
  const { api, start } = await startSignedIn();
  api.disconnect('GET /usage');
  start();
  await jest.advanceTimersByTimeAsync(5000);

  api.respond('GET /usage', { body: buildUsage() });
  await jest.advanceTimersByTimeAsync(5000);

  expect(api.sockets).toHaveLength(1);
});

it('signs out when the server has revoked the session', async () => {
  const { api, account } = await connect();
  api.respond('GET /account', { status: 401 });
  api.respond('POST /auth/refresh', { status: 401 });

  api.sockets[0].onclose({ code: 4401 });
  await jest.advanceTimersByTimeAsync(1000);

  expect(account.state.getState()).toMatchObject({
    account: null,
    hasSessionExpired: true,
  });
});

it('closes the socket for good when stopped', async () => {
  const { api, stop } = await connect();

  stop();
  api.sockets[0].onclose();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(api.sockets.map(socket => socket.isClosed)).toEqual([true]);
});

it('opens no socket when stopped during the first request', async () => {
  const { api, start } = await startSignedIn();

  start()();
  await jest.advanceTimersByTimeAsync(0);

  expect(api.sockets).toEqual([]);
});
