import { setImmediate } from 'node:timers/promises';
import { createSampleImage } from '../../dev/stand-ins/images';
import { startClipboardApp } from '../../dev/testing/clipboard-app';
import { MAX_TEXT_LENGTH } from './limits';

test('publishes one copy once, although the callback fires twice', async () => {
  const { phone, clipboard } = await startClipboardApp();
  const listener = jest.fn();
  clipboard.copiedText.subscribe(listener);

  phone.clipboard.copyText('hola');
  phone.clipboard.repeatCallback();
  await setImmediate();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('gives equal text an equal fingerprint after a restart', async () => {
  const app = await startClipboardApp();
  await app.copyText('hola');
  const { fingerprint } = app.clipboard.copiedText.getState();

  const restartedApp = await startClipboardApp({ files: app.phone.files });

  expect(fingerprint).toEqual(expect.any(String));
  expect(restartedApp.clipboard.copiedText.getState()).toMatchObject({
    text: 'hola',
    fingerprint,
  });
});

test('cuts a long clip without splitting a surrogate pair', async () => {
  const app = await startClipboardApp();
  const start = 'a'.repeat(MAX_TEXT_LENGTH - 1);

  await app.copyText(`${start}😀`);

  expect(app.clipboard.copiedText.getState().text).toBe(start);
});

test('becomes null when an image replaces the text', async () => {
  const app = await startClipboardApp();
  await app.copyText('hola');

  await app.copyImage(createSampleImage(10));

  expect(app.clipboard.copiedText.getState()).toBeNull();
});

test('does not publish text that a sensitive clip has already replaced', async () => {
  const { phone, clipboard } = await startClipboardApp();

  phone.clipboard.copyText('hola');
  phone.clipboard.copyText('hunter2', { isSensitive: true });
  await setImmediate();

  expect(clipboard.copiedText.getState()).toBeNull();
});
