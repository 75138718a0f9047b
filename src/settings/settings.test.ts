import { createTestPhone, startTestApp } from '../../dev/testing/test-phone';
import { createSettings, getTypingLanguage } from './settings';

const flushWrites = () => new Promise(setImmediate);

function createFiles(values: unknown) {
  return new Map([
    ['preferences/settings', JSON.stringify({ version: 1, values })],
  ]);
}

it('keeps a change across a restart', async () => {
  const { phone, core } = await startTestApp();
  core.settings.update({ theme: 'dark' });
  await flushWrites();

  const restarted = await startTestApp({ files: phone.files });

  expect(restarted.core.settings.getState().theme).toBe('dark');
});

it('resets only the damaged value', async () => {
  const { core } = await startTestApp({
    files: createFiles({ theme: 'light', heightPct: 900 }),
  });

  expect(core.settings.getState()).toMatchObject({
    theme: 'light',
    heightPct: 100,
  });
});

it('uses the defaults when the stored text is not JSON', async () => {
  const { core } = await startTestApp({
    files: new Map([['preferences/settings', '{"ver']]),
  });

  expect(core.settings.getState().theme).toBe('signature');
});

it('keeps stored values when a change precedes the first read', async () => {
  const phone = await createTestPhone({
    files: createFiles({ theme: 'light' }),
  });
  createSettings(phone.services).update({ sound: true });
  await flushWrites();

  const { core } = await startTestApp({ files: phone.files });

  expect(core.settings.getState()).toMatchObject({
    theme: 'light',
    sound: true,
  });
});

it('reports a failed write', async () => {
  const { phone, core } = await startTestApp();
  phone.faults.setState({ preferences: true });

  core.settings.update({ sound: true });
  await flushWrites();

  expect(core.settings.hasWriteFailed.getState()).toBe(true);
});

it.each([
  [
    ['es-MX', 'en-US', 'es-ES'],
    ['es', 'en'],
  ],
  [['iw-IL'], ['he']],
  [['ja-JP'], ['en']],
  [['cy-GB'], ['en']],
])(
  'defaults the typing languages for locales %j to %j',
  async (locales, expected) => {
    const { core } = await startTestApp({ locales });

    expect(core.settings.getState().typingLanguages).toEqual(expected);
  },
);

it('types in the first language after the current one is removed', async () => {
  const { core } = await startTestApp();

  core.settings.update({
    typingLanguages: ['de', 'en'],
    lastTypingLanguage: 'fr',
  });

  expect(getTypingLanguage(core.settings.getState())).toBe('de');
});
