import {
  flushPendingWork,
  startAiTestApp,
} from '../../../dev/testing/ai-test-app';
import { UNDO_DURATION_MS } from '../replacements';
import { isIdle } from '../request-flow';

const DRAFT = 'Around 7pm';
const OUTPUT = 'Sobre las 7 de la tarde';
const PADDING = 'x'.repeat(2495);
const LONG_DRAFT = PADDING + DRAFT + PADDING;

async function startSpanishChat(draft = DRAFT) {
  const app = await startAiTestApp({ draft });
  app.core.languagePair.update({ theirLang: 'es', translationModeOn: true });
  app.respondWith(OUTPUT);
  return app;
}

async function startWithPendingRequest() {
  const app = await startSpanishChat();
  const deliverOutput = app.deferOutput();
  app.ai.reply.translate();
  await flushPendingWork();
  return { ...app, deliverOutput };
}

async function startWithTranslatedReply() {
  const app = await startSpanishChat();
  await app.ai.reply.translate();
  await flushPendingWork();
  return app;
}

describe('Translate', () => {
  it('replaces the whole field, wherever the selection is', async () => {
    const { ai, field } = await startSpanishChat();
    field.select(2, 5);

    await ai.reply.translate();

    expect(field.getText()).toBe(OUTPUT);
  });

  it('never sends the message', async () => {
    const { field } = await startWithTranslatedReply();

    expect([...field.actionIds, ...field.keyEvents]).toEqual([]);
  });

  it('sends the languages and the chosen formality', async () => {
    const { ai, getAiRequests } = await startSpanishChat();
    ai.preferences.update({ formality: 'formal' });

    await ai.reply.translate();

    expect(getAiRequests()).toEqual([
      {
        feature: 'translate',
        text: DRAFT,
        sourceLang: 'en',
        targetLang: 'es',
        formality: 'formal',
      },
    ]);
  });

  it('keeps the whitespace around the draft', async () => {
    const { ai, field } = await startSpanishChat(`\n${DRAFT} `);

    await ai.reply.translate();

    expect(field.getText()).toBe(`\n${OUTPUT} `);
  });

  it('asks for a language when none is chosen or detected', async () => {
    const { ai, getAiRequests } = await startAiTestApp({ draft: DRAFT });

    await ai.reply.translate();

    expect(ai.reply.isAwaitingLanguage.getState()).toBe(true);
    expect(getAiRequests()).toEqual([]);
  });

  it('sends nothing for a blank field', async () => {
    const { ai, getAiRequests } = await startSpanishChat(' \n');

    await ai.reply.translate();

    expect(ai.reply.state.getState().failure).toBe('emptyField');
    expect(getAiRequests()).toEqual([]);
  });

  it('says so when the host reports no text', async () => {
    const { ai, phone } = await startSpanishChat();
    phone.focusField({ text: DRAFT, reportsText: false });

    await ai.reply.translate();

    expect(ai.reply.state.getState().failure).toBe('unreadableField');
  });

  it('leaves the field unchanged after an error', async () => {
    const { ai, phone, field } = await startSpanishChat();
    phone.api.respond('POST /ai', { status: 502 });

    await ai.reply.translate();

    expect(field.getText()).toBe(DRAFT);
  });

  it('removes its error at the next key', async () => {
    const { ai, editor } = await startSpanishChat('');
    await ai.reply.translate();

    editor.typeText('a');

    expect(ai.reply.state.getState().failure).toBeNull();
  });

  it('refuses its own output after an edit was taken back', async () => {
    const { ai, editor } = await startWithTranslatedReply();
    editor.typeText('s');
    await flushPendingWork();
    editor.deleteBackward();

    await ai.reply.translate();

    expect(ai.reply.state.getState().failure).toBe('alreadyTranslated');
  });
});

describe('during the request', () => {
  it('typed text is kept, and the result can only be copied', async () => {
    const { ai, editor, field, deliverOutput } =
      await startWithPendingRequest();

    editor.typeText('?');
    await deliverOutput(OUTPUT);

    expect(field.getText()).toBe(`${DRAFT}?`);
    expect(ai.reply.state.getState().result?.output).toBe(OUTPUT);
    expect(ai.reply.isStale.getState()).toBe(true);
  });

  it('an edit that is taken back lets Translate apply the same result', async () => {
    const { ai, editor, field, deliverOutput, getAiRequests } =
      await startWithPendingRequest();
    editor.typeText('!');
    await deliverOutput(OUTPUT);
    editor.deleteBackward();
    await flushPendingWork();

    await ai.reply.translate();

    expect(field.getText()).toBe(OUTPUT);
    expect(getAiRequests()).toHaveLength(1);
  });

  it('a host edit that was never reported is kept', async () => {
    const { field, deliverOutput } = await startWithPendingRequest();

    field.setText('Around 8pm');
    await deliverOutput(OUTPUT);

    expect(field.getText()).toBe('Around 8pm');
  });

  it('a cursor move does not prevent the replacement', async () => {
    const { field, deliverOutput } = await startWithPendingRequest();

    field.select(3);
    await deliverOutput(OUTPUT);

    expect(field.getText()).toBe(OUTPUT);
  });

  it('a restart of the same field does not prevent the replacement', async () => {
    const { phone, field, deliverOutput } = await startWithPendingRequest();

    phone.editor.bindField(field);
    await deliverOutput(OUTPUT);

    expect(field.getText()).toBe(OUTPUT);
  });

  it('Send discards the result, even if the same text is typed again', async () => {
    const { ai, editor, field, deliverOutput } =
      await startWithPendingRequest();

    field.setText('');
    await flushPendingWork();
    editor.insertIntoHost(DRAFT);
    await deliverOutput(OUTPUT);

    expect(field.getText()).toBe(DRAFT);
    expect(isIdle(ai.reply.state.getState())).toBe(true);
  });

  it('a move to a field with the same text changes neither field', async () => {
    const { phone, field, deliverOutput } = await startWithPendingRequest();

    const otherField = phone.focusField({ text: DRAFT });
    await deliverOutput(OUTPUT);

    expect([field.getText(), otherField.getText()]).toEqual([DRAFT, DRAFT]);
  });

  it('hiding the keyboard discards the result', async () => {
    const { field, setKeyboardVisible, deliverOutput } =
      await startWithPendingRequest();

    await setKeyboardVisible(false);
    await deliverOutput(OUTPUT);

    expect(field.getText()).toBe(DRAFT);
  });

  it('turning the mode off discards the result', async () => {
    const { ai, field, deliverOutput } = await startWithPendingRequest();

    ai.setTranslationMode(false);
    await deliverOutput(OUTPUT);

    expect(field.getText()).toBe(DRAFT);
  });
});

describe('a draft of 5,000 characters', () => {
  async function startWithSelection() {
    const app = await startSpanishChat(LONG_DRAFT);
    app.field.select(PADDING.length, PADDING.length + DRAFT.length);
    await flushPendingWork();
    return app;
  }

  it('needs a selection', async () => {
    const { ai, getAiRequests } = await startSpanishChat(LONG_DRAFT);

    await ai.reply.translate();

    expect(ai.reply.state.getState().failure).toBe('selectionRequired');
    expect(getAiRequests()).toEqual([]);
  });

  it('refuses a selection over the limit', async () => {
    const { ai, field } = await startSpanishChat(LONG_DRAFT);
    field.select(0, 4001);

    await ai.reply.translate();

    expect(ai.reply.state.getState().failure).toBe('selectionRequired');
  });

  it('sends and replaces only the selection', async () => {
    const { ai, field, getAiRequests } = await startWithSelection();

    await ai.reply.translate();

    expect(getAiRequests()).toMatchObject([{ text: DRAFT }]);
    expect(field.getText()).toBe(PADDING + OUTPUT + PADDING);
  });

  it('is whole again after Undo', async () => {
    const { ai, field } = await startWithSelection();
    await ai.reply.translate();

    await ai.replacements.restore();

    expect(field.getText()).toBe(LONG_DRAFT);
  });

  it('is unchanged when equal text elsewhere is selected during the request', async () => {
    const draft = `${DRAFT} ${LONG_DRAFT}`;
    const { ai, field, deferOutput } = await startSpanishChat(draft);
    const deliverOutput = deferOutput();
    field.select(0, DRAFT.length);
    ai.reply.translate();
    await flushPendingWork();

    field.select(
      draft.lastIndexOf(DRAFT),
      draft.lastIndexOf(DRAFT) + DRAFT.length,
    );
    await deliverOutput(OUTPUT);

    expect(field.getText()).toBe(draft);
  });
});

describe('Undo', () => {
  it('restores the draft', async () => {
    const { ai, field } = await startWithTranslatedReply();

    await ai.replacements.restore();

    expect(field.getText()).toBe(DRAFT);
  });

  it('restores the draft once for two presses', async () => {
    const { ai, field, respondWith } = await startSpanishChat('ha ha');
    respondWith('ha');
    await ai.reply.translate();

    await Promise.all([ai.replacements.restore(), ai.replacements.restore()]);

    expect(field.getText()).toBe('ha ha');
  });

  it.each([
    [UNDO_DURATION_MS - 1000, expect.any(Number)],
    [UNDO_DURATION_MS, null],
  ])('after %i ms has the expiry %p', async (elapsedMs, expected) => {
    const { ai } = await startWithTranslatedReply();

    jest.advanceTimersByTime(elapsedMs);

    expect(ai.replacements.state.getState().undoExpiresAt).toEqual(expected);
  });

  it('does not overwrite a key that was just typed', async () => {
    const { ai, editor, field } = await startWithTranslatedReply();

    editor.typeText('!');
    await ai.replacements.restore();

    expect(field.getText()).toBe(`${OUTPUT}!`);
  });

  it('ends when the message is sent', async () => {
    const { ai, field } = await startWithTranslatedReply();

    field.setText('');
    await flushPendingWork();

    expect(ai.replacements.state.getState().replacement).toBeNull();
  });

  it('does not reach another field with the same text', async () => {
    const { ai, phone } = await startWithTranslatedReply();
    const otherField = phone.focusField({ text: OUTPUT });

    await ai.replacements.restore();

    expect(otherField.getText()).toBe(OUTPUT);
  });
});

describe('Check meaning', () => {
  it('sends the translation back without the original', async () => {
    const { ai, getAiRequests } = await startWithTranslatedReply();

    await ai.meaningCheck.check();

    expect(getAiRequests()[1]).toEqual({
      feature: 'translate',
      text: OUTPUT,
      sourceLang: 'es',
      targetLang: 'en',
    });
  });

  it('can restore the draft after Undo has expired', async () => {
    const { ai, field } = await startWithTranslatedReply();
    await ai.meaningCheck.check();
    jest.advanceTimersByTime(2 * UNDO_DURATION_MS);

    await ai.replacements.restore();

    expect(field.getText()).toBe(DRAFT);
  });

  it('is removed when the field changes', async () => {
    const { ai, editor } = await startWithTranslatedReply();
    await ai.meaningCheck.check();

    editor.typeText('!');
    await flushPendingWork();

    expect(isIdle(ai.meaningCheck.state.getState())).toBe(true);
  });
});
