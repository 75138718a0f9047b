import {
  flushPendingWork,
  startAiTestApp,
} from '../../dev/testing/ai-test-app';
import { buildAccount, buildUsage } from '../../dev/testing/api-fixtures';

const DRAFT = 'i has went home';
const FREE_USER = {
  account: { plan: 'free' },
  usage: { limits: { translate: 0, grammar: 0, rewrite: 0, ask: 0 } },
} as const;

describe('a closed gate sends no text', () => {
  it.each([
    ['signedOut', null],
    ['unverified', { account: { verified: false } }],
    ['noQuota', FREE_USER],
    ['limitReached', { usage: { grammarUsed: 1000 } }],
  ])('for the reason %s', async (reason, user) => {
    const { ai, getAiRequests } = await startAiTestApp({ draft: DRAFT, user });

    await ai.grammar.check();

    expect(ai.grammar.state.getState().failure).toBe(reason);
    expect(getAiRequests()).toEqual([]);
  });

  it('while offline', async () => {
    const { ai, phone, getAiRequests } = await startAiTestApp({ draft: DRAFT });
    phone.isOnline.setState(false);

    await ai.grammar.check();

    expect(ai.grammar.state.getState().failure).toBe('offline');
    expect(getAiRequests()).toEqual([]);
  });

  it('in a protected field', async () => {
    const { ai, phone, getAiRequests } = await startAiTestApp();
    phone.focusField({ type: 'incognito', text: DRAFT });

    await ai.grammar.check();

    expect(ai.grammar.state.getState().failure).toBe('protectedField');
    expect(getAiRequests()).toEqual([]);
  });
});

describe('unknown usage', () => {
  /** A restarted app whose first fetch of the usage has failed. */
  async function startWithUnknownUsage() {
    const { phone } = await startAiTestApp();
    return startAiTestApp({ files: phone.files, user: null, draft: DRAFT });
  }

  it('is fetched before any text leaves', async () => {
    const { ai, phone, getAiRequests } = await startWithUnknownUsage();
    phone.api.respond('GET /account', { body: buildAccount() });
    phone.api.respond('GET /usage', {
      body: buildUsage({ grammarUsed: 1000 }),
    });

    await ai.grammar.check();

    expect(ai.grammar.state.getState().failure).toBe('limitReached');
    expect(getAiRequests()).toEqual([]);
  });

  it('holds the text back while it cannot be fetched', async () => {
    const { ai, getAiRequests } = await startWithUnknownUsage();

    await ai.grammar.check();

    expect(ai.grammar.state.getState().failure).toBe('unreachable');
    expect(getAiRequests()).toEqual([]);
  });
});

describe('cached account state', () => {
  it('notices a reset limit when the keyboard opens', async () => {
    const { ai, phone, setKeyboardVisible } = await startAiTestApp({
      user: { usage: { askUsed: 500 } },
    });
    await setKeyboardVisible(false);
    phone.api.respond('GET /usage', { body: buildUsage() });

    await setKeyboardVisible(true);

    expect(ai.access.reasons.getState().ask).toBeNull();
  });

  it.each([
    ['an upgrade', FREE_USER],
    ['a verification', { account: { verified: false } }],
  ])('notices %s when the gate is rechecked', async (_change, user) => {
    const { ai, phone } = await startAiTestApp({ user });
    phone.api.respond('GET /account', { body: buildAccount() });
    phone.api.respond('GET /usage', { body: buildUsage() });

    expect(await ai.access.recheckGate('ask')).toBeNull();
  });

  it.each([
    [1, 0],
    [16, 1],
  ])(
    'after %i minutes, an opening fetches a Free usage %i times',
    async (minutes, count) => {
      const { phone, setKeyboardVisible } = await startAiTestApp({
        user: FREE_USER,
      });
      await setKeyboardVisible(false);
      jest.advanceTimersByTime(minutes * 60_000);
      phone.api.requests.length = 0;

      await setKeyboardVisible(true);

      expect(phone.api.getRequestBodies('GET /usage')).toHaveLength(count);
    },
  );

  it('closes the gate after the server answers 402', async () => {
    const { ai, phone } = await startAiTestApp({ draft: DRAFT });
    phone.api.respond('POST /ai', { status: 402 });
    phone.api.respond('GET /usage', {
      body: buildUsage({ grammarUsed: 1000 }),
    });

    await ai.grammar.check();
    await flushPendingWork();

    expect(ai.access.reasons.getState().grammar).toBe('limitReached');
  });

  it('closes the gate after the last request', async () => {
    const { ai, respondWith } = await startAiTestApp({ draft: DRAFT });
    respondWith('I went home', { remaining: 0 });

    await ai.grammar.check();

    expect(ai.access.reasons.getState().grammar).toBe('limitReached');
  });
});
