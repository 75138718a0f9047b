import {
  flushPendingWork,
  startAiTestApp,
} from '../../dev/testing/ai-test-app';
import { isIdle } from './request-flow';

const QUESTION = 'Do people tip in Lisbon?';

async function startWithTextInPanels() {
  const app = await startAiTestApp({ draft: 'send the invoice' });
  const { ask, rewrite, setTranslationMode } = app.ai;
  app.respondWith('Output', { detectedLang: 'es' });
  setTranslationMode(true);
  await app.copyText('¿A qué hora llegas?');
  ask.question.setText(QUESTION);
  await rewrite.rewrite();
  rewrite.buffer.setText('Edited output');
  return {
    ...app,
    getQuestion: () => ask.question.state.getState().text,
    getRewrite: () => rewrite.buffer.state.getState().text,
  };
}

async function startWithExpiredSession() {
  const app = await startWithTextInPanels();
  app.phone.api.respond('POST /ai', { status: 401 });
  app.phone.api.respond('POST /auth/refresh', { status: 401 });
  await app.ai.ask.submit();
  return app;
}

describe('hiding the keyboard', () => {
  it('keeps a typed question', async () => {
    const { setKeyboardVisible, getQuestion } = await startWithTextInPanels();

    await setKeyboardVisible(false);

    expect(getQuestion()).toBe(QUESTION);
  });

  it('keeps an edited rewrite', async () => {
    const { setKeyboardVisible, getRewrite } = await startWithTextInPanels();

    await setKeyboardVisible(false);

    expect(getRewrite()).toBe('Edited output');
  });
});

describe('signing out', () => {
  it('removes the incoming card', async () => {
    const { ai, core } = await startWithTextInPanels();

    await core.account.signOut();

    expect(isIdle(ai.incoming.state.getState())).toBe(true);
  });

  it('clears the panels', async () => {
    const { core, getQuestion, getRewrite } = await startWithTextInPanels();

    await core.account.signOut();

    expect([getQuestion(), getRewrite()]).toEqual(['', '']);
  });

  it('forgets the detected language', async () => {
    const { ai, core } = await startWithTextInPanels();

    await core.account.signOut();

    expect(ai.preferences.getState().detectedLang).toBeNull();
  });
});

describe('an expired session', () => {
  it('keeps the question for the same user', async () => {
    const { signIn, getQuestion } = await startWithExpiredSession();

    await signIn();

    expect(getQuestion()).toBe(QUESTION);
  });

  it('leaves no card for another user', async () => {
    const { ai, signIn } = await startWithExpiredSession();

    await signIn({ account: { userId: 'another-user' } });
    await flushPendingWork();

    expect(isIdle(ai.incoming.state.getState())).toBe(true);
  });
});
