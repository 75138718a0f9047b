import {
  flushPendingWork,
  startAiTestApp,
} from '../../../dev/testing/ai-test-app';
import { isIdle } from '../request-flow';

const DRAFT = 'i has went home';
const OUTPUT = 'I went home';

async function startWithCorrection() {
  const app = await startAiTestApp({ draft: DRAFT });
  app.respondWith(OUTPUT);
  await app.ai.grammar.open();
  return app;
}

describe('Grammar', () => {
  it('leaves the field alone until Apply', async () => {
    const { field } = await startWithCorrection();

    expect(field.getText()).toBe(DRAFT);
  });

  it('replaces the field on Apply', async () => {
    const { ai, field } = await startWithCorrection();

    await ai.grammar.apply();

    expect(field.getText()).toBe(OUTPUT);
  });

  it('offers Undo after two presses of Apply', async () => {
    const { ai, field } = await startWithCorrection();
    await Promise.all([ai.grammar.apply(), ai.grammar.apply()]);

    await ai.replacements.restore();

    expect(field.getText()).toBe(DRAFT);
  });

  it('keeps an edit that the host made after the result', async () => {
    const { ai, field } = await startWithCorrection();
    field.setText(`${DRAFT} early`);

    await ai.grammar.apply();

    expect(field.getText()).toBe(`${DRAFT} early`);
    expect(ai.grammar.isStale.getState()).toBe(true);
  });

  it('discards the result when the message is sent', async () => {
    const { ai, field } = await startWithCorrection();

    field.setText('');
    await flushPendingWork();

    expect(isIdle(ai.grammar.state.getState())).toBe(true);
  });

  it('does not apply to a field that takes focus while Apply is reading', async () => {
    const { ai, phone } = await startWithCorrection();

    ai.grammar.apply();
    const otherField = phone.focusField({ text: DRAFT });
    await flushPendingWork();

    expect(otherField.getText()).toBe(DRAFT);
  });
});
