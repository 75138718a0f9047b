import {
  flushPendingWork,
  startAiTestApp,
} from '../../../dev/testing/ai-test-app';

const DRAFT = 'could you maybe send the invoice';
const OUTPUT = 'Please send the invoice';
const EDITED_OUTPUT = `${OUTPUT}!`;

async function startWithResult() {
  const app = await startAiTestApp({ draft: DRAFT });
  const { rewrite } = app.ai;
  app.respondWith(OUTPUT);
  await rewrite.open();
  await rewrite.rewrite();
  return {
    ...app,
    rewrite,
    getText: () => rewrite.buffer.state.getState().text,
  };
}

async function startWithEditedResult() {
  const app = await startWithResult();
  app.editor.focusBuffer(app.rewrite.buffer);
  app.editor.typeText('!');
  app.editor.focusBuffer(null);
  return app;
}

describe('Rewrite', () => {
  it('sends nothing when it opens or when a chip is selected', async () => {
    const { ai, getAiRequests } = await startAiTestApp({ draft: DRAFT });

    await ai.rewrite.open();
    ai.preferences.update({ tone: 'friendly', strength: 1 });
    await flushPendingWork();

    expect(getAiRequests()).toEqual([]);
  });

  it('sends the tone and strength that were chosen before a restart', async () => {
    const first = await startAiTestApp();
    first.ai.preferences.update({ tone: 'shortDirect', strength: 3 });
    await flushPendingWork();
    const { ai, getAiRequests } = await startAiTestApp({
      files: first.phone.files,
      draft: DRAFT,
    });

    await ai.rewrite.rewrite();

    expect(getAiRequests()).toEqual([
      { feature: 'rewrite', text: DRAFT, tone: 'shortDirect', strength: 3 },
    ]);
  });

  it('puts the edited result in the field', async () => {
    const { rewrite, field } = await startWithEditedResult();

    await rewrite.apply();

    expect(field.getText()).toBe(EDITED_OUTPUT);
  });

  it('replaces an unedited result without asking', async () => {
    const { rewrite, respondWith, getText } = await startWithResult();
    respondWith('Send it');

    await rewrite.rewrite();

    expect(getText()).toBe('Send it');
  });

  it('drops an unedited result when it reopens on other text', async () => {
    const { rewrite, editor, getText } = await startWithResult();
    rewrite.close();
    editor.typeText('s');

    await rewrite.open();

    expect(getText()).toBe('');
  });

  it('stops reading the field once typing has outdated an unedited result', async () => {
    const { editor, rewrite } = await startWithResult();
    rewrite.close();
    editor.typeText('!');
    await flushPendingWork();
    const readHostText = jest.spyOn(editor, 'readHostText');

    editor.typeText('!');

    expect(readHostText).not.toHaveBeenCalled();
  });

  it('clears its text when another field takes focus', async () => {
    const { phone, getText } = await startWithEditedResult();

    phone.focusField();

    expect(getText()).toBe('');
  });
});

describe('an edited result', () => {
  it('is not rewritten before the user confirms', async () => {
    const { rewrite, getAiRequests } = await startWithEditedResult();

    await rewrite.rewrite();

    expect(rewrite.isConfirming.getState()).toBe(true);
    expect(getAiRequests()).toHaveLength(1);
  });

  it('is replaced after the user confirms', async () => {
    const { rewrite, respondWith, getText } = await startWithEditedResult();
    respondWith('Send it');

    await rewrite.confirmRewrite();

    expect(getText()).toBe('Send it');
  });

  it('survives a confirmed request that fails', async () => {
    const { rewrite, phone, getText } = await startWithEditedResult();
    phone.api.disconnect('POST /ai');

    await rewrite.confirmRewrite();

    expect(getText()).toBe(EDITED_OUTPUT);
  });

  it('stays for copying when the field is edited', async () => {
    const { rewrite, editor, getText } = await startWithEditedResult();
    rewrite.close();
    editor.typeText('s');

    await rewrite.open();

    expect(getText()).toBe(EDITED_OUTPUT);
    expect(rewrite.isStale.getState()).toBe(true);
  });
});
