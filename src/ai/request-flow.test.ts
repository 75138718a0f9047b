import {
  flushPendingWork,
  startAiTestApp,
} from '../../dev/testing/ai-test-app';
import { isIdle } from './request-flow';

const DRAFT = 'i has went home';

describe('request flow', () => {
  it.each([
    [400, 'rejected'],
    [401, 'sessionExpired'],
    [402, 'limitReached'],
    [403, 'unverified'],
    [429, 'rateLimited'],
    [502, 'unreachable'],
  ])('reports status %i as %s', async (status, failure) => {
    const { ai, phone } = await startAiTestApp({ draft: DRAFT });
    phone.api.respond('POST /ai', { status });
    phone.api.respond('POST /auth/refresh', { status: 401 });

    await ai.grammar.check();

    expect(ai.grammar.state.getState().failure).toBe(failure);
  });

  it('reports a lost connection as unreachable', async () => {
    const { ai } = await startAiTestApp({ draft: DRAFT });

    await ai.grammar.check();

    expect(ai.grammar.state.getState().failure).toBe('unreachable');
  });

  it('sends one request for two presses', async () => {
    const { ai, respondWith, getAiRequests } = await startAiTestApp({
      draft: DRAFT,
    });
    respondWith('I went home');

    await Promise.all([ai.grammar.check(), ai.grammar.check()]);

    expect(getAiRequests()).toHaveLength(1);
  });

  it('sends nothing when it is cancelled while the field is being read', async () => {
    const { ai, getAiRequests } = await startAiTestApp({ draft: DRAFT });

    ai.grammar.check();
    ai.grammar.reset();
    await flushPendingWork();

    expect(getAiRequests()).toEqual([]);
  });

  it('discards the response to a cancelled request', async () => {
    const { ai, deferOutput } = await startAiTestApp({ draft: DRAFT });
    const deliverOutput = deferOutput();
    ai.grammar.check();
    await flushPendingWork();

    ai.grammar.reset();
    await deliverOutput('I went home');

    expect(isIdle(ai.grammar.state.getState())).toBe(true);
  });
});
