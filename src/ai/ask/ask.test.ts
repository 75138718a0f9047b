import {
  flushPendingWork,
  startAiTestApp,
} from '../../../dev/testing/ai-test-app';
import { isIdle } from '../request-flow';

const QUESTION = 'Do people tip in Lisbon?';

async function startWithQuestion(question = QUESTION, draft = '') {
  const app = await startAiTestApp({ draft });
  const { ask } = app.ai;
  app.respondWith('It is **optional**.');
  ask.open();
  ask.question.setText(question);
  return { ...app, ask, getQuestion: () => ask.question.state.getState().text };
}

describe('the question', () => {
  it('is sent alone, without the field text', async () => {
    const { ask, getAiRequests } = await startWithQuestion(
      QUESTION,
      'Private draft',
    );

    await ask.submit();

    expect(getAiRequests()).toEqual([{ feature: 'ask', text: QUESTION }]);
  });

  it('is not sent while it is blank', async () => {
    const { ask, getAiRequests } = await startWithQuestion('  ');

    await ask.submit();

    expect(getAiRequests()).toEqual([]);
  });

  it('is sent by the enter key', async () => {
    const { editor, getAiRequests } = await startWithQuestion();

    editor.pressEnter();
    await flushPendingWork();

    expect(getAiRequests()).toHaveLength(1);
  });

  it('is cut to 4,000 characters, with the note', async () => {
    const { ask, getAiRequests } = await startWithQuestion('a'.repeat(5000));

    await ask.submit();

    expect(getAiRequests()[0].text).toHaveLength(4000);
    expect(ask.isTruncated.getState()).toBe(true);
  });

  it('survives a failure', async () => {
    const { ask, phone, getQuestion } = await startWithQuestion();
    phone.api.disconnect('POST /ai');

    await ask.submit();

    expect(getQuestion()).toBe(QUESTION);
  });

  it('returns to the answered one when editing is cancelled', async () => {
    const { ask, editor, getQuestion } = await startWithQuestion();
    await ask.submit();
    ask.edit();
    editor.typeText('?');

    ask.cancelEditing();

    expect(getQuestion()).toBe(QUESTION);
  });

  it('is cleared, with its request, when another field takes focus', async () => {
    const { ask, phone, deferOutput, getQuestion } = await startWithQuestion();
    const deliverOutput = deferOutput();
    ask.submit();
    await flushPendingWork();

    phone.focusField();
    await deliverOutput('Yes');

    expect(getQuestion()).toBe('');
    expect(isIdle(ask.state.getState())).toBe(true);
  });
});

describe('Paste', () => {
  it('inserts the copied text at the caret', async () => {
    const { ask, copyText, getQuestion } = await startWithQuestion('What is ?');
    await copyText('saudade');
    ask.question.state.setState({ cursor: 'What is '.length });

    ask.paste();

    expect(getQuestion()).toBe('What is saudade?');
  });

  it('cuts the clip rather than the typed text', async () => {
    const { ask, copyText, getQuestion } = await startWithQuestion('Why?');
    await copyText('a'.repeat(400_000));
    ask.question.state.setState({ cursor: 0 });

    ask.paste();

    expect(getQuestion()).toBe(`${'a'.repeat(3996)}Why?`);
  });

  it('ignores a sensitive clip', async () => {
    const { ask, copyText, getQuestion } = await startWithQuestion('');
    await copyText('hunter2', { isSensitive: true });

    ask.paste();

    expect(getQuestion()).toBe('');
  });
});

describe('the answer', () => {
  it('reaches neither the field nor the clipboard by itself', async () => {
    const { ask, field, phone } = await startWithQuestion();

    await ask.submit();

    expect([field.getText(), phone.clipboard.getText()]).toEqual(['', '']);
  });

  it('is inserted as plain text at the cursor', async () => {
    const { ask, field } = await startWithQuestion(QUESTION, 'Well:  Bye');
    field.select('Well: '.length);
    await ask.submit();

    ask.insertAnswer();

    expect(field.getText()).toBe('Well: It is optional. Bye');
  });
});
