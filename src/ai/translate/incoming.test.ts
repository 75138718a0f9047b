import {
  flushPendingWork,
  startAiTestApp,
} from '../../../dev/testing/ai-test-app';
import { isIdle } from '../request-flow';

const MESSAGE = '¿A qué hora llegas?';
const TRANSLATION = 'What time are you arriving?';
const SIX_MINUTES_MS = 6 * 60_000;

async function startWithModeOff(options = {}) {
  const app = await startAiTestApp(options);
  app.respondWith(TRANSLATION, { detectedLang: 'es' });
  return app;
}

async function startWithModeOn(options = {}) {
  const app = await startWithModeOff(options);
  app.ai.setTranslationMode(true);
  await flushPendingWork();
  return app;
}

describe('automatic translation', () => {
  it('translates a copied message into my language', async () => {
    const { ai, copyText, getAiRequests } = await startWithModeOn();

    await copyText(MESSAGE);

    expect(getAiRequests()).toEqual([
      {
        feature: 'translate',
        text: MESSAGE,
        sourceLang: null,
        targetLang: 'en',
      },
    ]);
    expect(ai.incoming.state.getState().result?.text).toBe(TRANSLATION);
  });

  it('translates the current clip, however old, when the mode is switched on', async () => {
    const { ai, copyText, getAiRequests } = await startWithModeOff();
    await copyText(MESSAGE, { copiedAt: Date.now() - SIX_MINUTES_MS });

    ai.setTranslationMode(true);
    await flushPendingWork();

    expect(getAiRequests()).toHaveLength(1);
  });

  it('translates a clip that was copied while hidden when the keyboard opens', async () => {
    const { copyText, setKeyboardVisible, getAiRequests } =
      await startWithModeOn();
    await setKeyboardVisible(false);
    await copyText(MESSAGE);

    await setKeyboardVisible(true);

    expect(getAiRequests()).toHaveLength(1);
  });

  it('translates a recent clip when the phone is back online', async () => {
    const { phone, copyText, getAiRequests } = await startWithModeOn();
    phone.isOnline.setState(false);
    await copyText(MESSAGE);

    phone.isOnline.setState(true);
    await flushPendingWork();

    expect(getAiRequests()).toHaveLength(1);
  });

  it.each([
    ['with spaces', 'hola '.repeat(80_000)],
    ['without spaces', 'ñ'.repeat(400_000)],
  ])(
    'sends 4,000 characters of a huge clip %s, with the note',
    async (_kind, text) => {
      const { ai, copyText, getAiRequests } = await startWithModeOn();

      await copyText(text);

      expect(getAiRequests()[0].text).toHaveLength(4000);
      expect(ai.incoming.state.getState().result?.isTruncated).toBe(true);
    },
  );

  it.each([
    ['a card number', '4111 1111 1111 1111'],
    ['a bank account', 'DE89 3704 0044 0532 0130 00'],
    ['emoji alone', '👍🎉'],
  ])('does not send %s', async (_kind, text) => {
    const { copyText, getAiRequests } = await startWithModeOn();

    await copyText(text);

    expect(getAiRequests()).toEqual([]);
  });

  it('shows the newer of two clips when the older response arrives last', async () => {
    const { ai, copyText, deferOutput, respondWith } = await startWithModeOn();
    const deliverOlderOutput = deferOutput();
    await copyText(MESSAGE);
    respondWith('See you tomorrow');
    await copyText('Hasta mañana');

    await deliverOlderOutput(TRANSLATION);

    expect(ai.incoming.state.getState().result?.text).toBe('See you tomorrow');
  });
});

describe('one request for each distinct clip', () => {
  it('when the callback fires again during the request', async () => {
    const { phone, copyText, deferOutput, getAiRequests } =
      await startWithModeOn();
    deferOutput();
    await copyText(MESSAGE);

    phone.clipboard.repeatCallback();
    await flushPendingWork();

    expect(getAiRequests()).toHaveLength(1);
  });

  it('when the same text is copied again', async () => {
    const { copyText, getAiRequests } = await startWithModeOn();
    await copyText(MESSAGE);

    await copyText(MESSAGE);

    expect(getAiRequests()).toHaveLength(1);
  });

  it('when the mode is switched off and on', async () => {
    const { ai, copyText, getAiRequests } = await startWithModeOn();
    await copyText(MESSAGE);

    ai.setTranslationMode(false);
    ai.setTranslationMode(true);
    await flushPendingWork();

    expect(getAiRequests()).toHaveLength(1);
  });

  it('when the request has failed and the keyboard opens again', async () => {
    const { phone, copyText, setKeyboardVisible, getAiRequests } =
      await startWithModeOn();
    phone.api.disconnect('POST /ai');
    await copyText(MESSAGE);

    await setKeyboardVisible(false);
    await setKeyboardVisible(true);

    expect(getAiRequests()).toHaveLength(1);
  });

  it('when the app restarts', async () => {
    const { phone, copyText } = await startWithModeOn();
    await copyText(MESSAGE);

    const restarted = await startWithModeOn({ files: phone.files });

    expect(restarted.getAiRequests()).toEqual([]);
    expect(restarted.ai.incoming.isOffered.getState()).toBe(true);
  });
});

describe('no request and no offer', () => {
  it.each([
    ['a sensitive clip', MESSAGE, { isSensitive: true }],
    ['a clip that Keyglot copied', MESSAGE, { isOwn: true }],
    ['a blank clip', ' \n', {}],
  ])('for %s', async (_kind, text, options) => {
    const { ai, copyText, getAiRequests } = await startWithModeOn();

    await copyText(text, options);

    expect(getAiRequests()).toEqual([]);
    expect(ai.incoming.isOffered.getState()).toBe(false);
  });

  it('for a clip that was copied in a protected field', async () => {
    const { ai, phone, copyText, getAiRequests } = await startWithModeOn();
    phone.focusField({ type: 'password' });
    await copyText(MESSAGE);

    phone.focusField();
    await flushPendingWork();

    expect(getAiRequests()).toEqual([]);
    expect(ai.incoming.isOffered.getState()).toBe(false);
  });
});

describe('no request', () => {
  it('while the mode is off', async () => {
    const { copyText, getAiRequests } = await startWithModeOff();

    await copyText(MESSAGE);

    expect(getAiRequests()).toEqual([]);
  });

  it('while the keyboard is hidden', async () => {
    const { copyText, setKeyboardVisible, getAiRequests } =
      await startWithModeOn();
    await setKeyboardVisible(false);

    await copyText(MESSAGE);

    expect(getAiRequests()).toEqual([]);
  });
});

describe('the offer', () => {
  it.each([
    ['a password', 'hunter2!x', 0, true],
    ['a clip older than five minutes', MESSAGE, SIX_MINUTES_MS, true],
    ['any clip while the setting is off', MESSAGE, 0, false],
  ])(
    'replaces the request for %s',
    async (_kind, text, ageMs, autoTranslateClipboard) => {
      const { ai, core, copyText, getAiRequests } = await startWithModeOn();
      core.settings.update({ autoTranslateClipboard });

      await copyText(text, { copiedAt: Date.now() - ageMs });

      expect(getAiRequests()).toEqual([]);
      expect(ai.incoming.isOffered.getState()).toBe(true);
    },
  );

  it('translates the clip when it is accepted', async () => {
    const { ai, copyText, getAiRequests } = await startWithModeOn();
    await copyText('QX7-204');

    ai.incoming.acceptOffer();
    await flushPendingWork();

    expect(getAiRequests()).toMatchObject([{ text: 'QX7-204' }]);
  });

  it('returns when my language changes', async () => {
    const { ai, core, copyText } = await startWithModeOn();
    await copyText(MESSAGE);

    core.languagePair.update({ myLang: 'de' });

    expect(ai.incoming.isOffered.getState()).toBe(true);
  });

  it('does not follow a dismissed card', async () => {
    const { ai, copyText } = await startWithModeOn();
    await copyText(MESSAGE);

    ai.incoming.dismiss();

    expect(isIdle(ai.incoming.state.getState())).toBe(true);
    expect(ai.incoming.isOffered.getState()).toBe(false);
  });
});

describe('the card', () => {
  it('outlives Send, hiding and a change of field', async () => {
    const { ai, phone, field, copyText, setKeyboardVisible } =
      await startWithModeOn({
        draft: 'Hi',
      });
    await copyText(MESSAGE);

    field.setText('');
    await setKeyboardVisible(false);
    phone.focusField();

    expect(ai.incoming.state.getState().result?.text).toBe(TRANSLATION);
  });

  it('gives way to the offer when its reason is resolved', async () => {
    const { ai, phone, copyText, signIn } = await startWithModeOn();
    phone.api.respond('POST /ai', { status: 401 });
    phone.api.respond('POST /auth/refresh', { status: 401 });
    await copyText(MESSAGE);

    await signIn();

    expect(ai.incoming.state.getState().failure).toBeNull();
    expect(ai.incoming.isOffered.getState()).toBe(true);
  });

  it('retries a failed request', async () => {
    const { ai, phone, copyText, respondWith } = await startWithModeOn();
    phone.api.disconnect('POST /ai');
    await copyText(MESSAGE);
    respondWith(TRANSLATION);

    ai.incoming.retry();
    await flushPendingWork();

    expect(ai.incoming.state.getState().result?.text).toBe(TRANSLATION);
  });
});

describe('the detected language', () => {
  it.each([
    ['es', 'a clip that is too short to tell', 'ok', 'de'],
    ['es', 'a clip in my language', 'See you at the station', 'en'],
    ['es', 'a clip in no known language', 'Kia ora e hoa', null],
    ['fr', 'a clip in French', 'On se retrouve à la gare', 'fr'],
  ])(
    'makes the reply %s after Spanish and %s',
    async (expected, _kind, text, detectedLang) => {
      const { ai, copyText, respondWith, getAiRequests } =
        await startWithModeOn({
          draft: 'Around 7pm',
        });
      await copyText(MESSAGE);
      respondWith('Translated', { detectedLang });
      await copyText(text);

      await ai.reply.translate();

      expect(getAiRequests()[2].targetLang).toBe(expected);
    },
  );
});
