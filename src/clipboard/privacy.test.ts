import { setImmediate } from 'node:timers/promises';
import { createSampleImage } from '../../dev/stand-ins/images';
import { startClipboardApp } from '../../dev/testing/clipboard-app';
import { createTestPhone } from '../../dev/testing/test-phone';
import { createClipboard } from './clipboard';

async function startAppAfterPasswordCopy() {
  const app = await startClipboardApp();
  app.phone.focusField({ type: 'password' });
  await app.copyText('hunter2');
  return app;
}

describe('a private clip', () => {
  test.each(['password', 'visiblePassword', 'webPassword', 'pin', 'incognito'])(
    'is not captured in a %s field',
    async type => {
      const app = await startClipboardApp();
      app.phone.focusField({ type });

      await app.copyText('hunter2');

      expect((await app.readHistory()).recent).toEqual([]);
      expect(app.clipboard.copiedText.getState()).toBeNull();
    },
  );

  test('is not captured when it is marked sensitive', async () => {
    const app = await startClipboardApp();

    await app.copyText('hunter2', { isSensitive: true });

    expect((await app.readHistory()).recent).toEqual([]);
    expect(app.clipboard.copiedText.getState()).toBeNull();
  });

  test('is not stored when it is a sensitive image', async () => {
    const app = await startClipboardApp();

    await app.copyImage(createSampleImage(10), { isSensitive: true });

    expect(app.phone.images.listStoredFiles()).toEqual([]);
  });

  test('is offered for pasting without its content', async () => {
    const app = await startAppAfterPasswordCopy();

    expect(app.clipboard.pasteOffer.getState().content).toEqual({
      kind: 'private',
    });
  });

  test('is not captured when the keyboard next opens in another field', async () => {
    const app = await startAppAfterPasswordCopy();
    app.phone.keyboardWindow.setState({ isVisible: false });

    app.phone.focusField({ type: 'chat' });
    await setImmediate();

    expect((await app.readHistory()).recent).toEqual([]);
  });

  test('is not captured after a restart', async () => {
    const { phone } = await startAppAfterPasswordCopy();

    const restartedApp = await startClipboardApp({ files: phone.files });

    expect((await restartedApp.readHistory()).recent).toEqual([]);
    expect(restartedApp.clipboard.copiedText.getState()).toBeNull();
  });

  test('stays private after a restart with unreadable preferences', async () => {
    const { files } = (await startAppAfterPasswordCopy()).phone;
    const phone = await createTestPhone({ files });
    phone.faults.setState({ preferences: true });

    const clipboard = createClipboard(phone.services);
    await setImmediate();

    expect(clipboard.systemClip.getState().content.kind).toBe('private');
  });

  test('includes one of unknown origin that is first seen in a password field', async () => {
    const phone = await createTestPhone();
    phone.clipboard.copyText('hunter2');
    phone.focusField({ type: 'password' });

    const clipboard = createClipboard(phone.services);
    await setImmediate();

    expect(clipboard.systemClip.getState().content.kind).toBe('private');
  });

  test('does not stop the capture of the next copy', async () => {
    const app = await startAppAfterPasswordCopy();
    app.phone.focusField({ type: 'chat' });

    await app.copyText('hello');

    expect((await app.readHistory()).recent).toEqual(['hello']);
  });
});

describe('the system clip', () => {
  async function startAppOnLockScreen() {
    const app = await startClipboardApp();
    await app.copyText('hello');
    app.phone.keyboardWindow.setState({ isScreenLocked: true });
    app.phone.focusField();
    await setImmediate();
    return app;
  }

  test('is withheld on the lock screen', async () => {
    const { clipboard } = await startAppOnLockScreen();

    expect(clipboard.copiedText.getState()).toBeNull();
    expect(clipboard.pasteOffer.getState()).toBeNull();
  });

  test('returns when the phone is unlocked', async () => {
    const { phone, clipboard } = await startAppOnLockScreen();

    phone.keyboardWindow.setState({ isScreenLocked: false });
    await setImmediate();

    expect(clipboard.copiedText.getState().text).toBe('hello');
  });
});

describe.each([
  [
    'deleteEntry',
    async app => app.history.deleteEntry(await app.findEntryId('hello')),
  ],
  ['clearRecent', app => app.history.clearRecent()],
  ['deleteAll', app => app.history.deleteAll()],
])('the system clip after %s', (_name, deleteClip) => {
  async function startAppAfterDeletion() {
    const app = await startClipboardApp();
    await app.copyText('hello');
    await deleteClip(app);
    return app;
  }

  test('is not captured when the keyboard opens', async () => {
    const app = await startAppAfterDeletion();

    app.phone.focusField();
    await setImmediate();

    expect((await app.readHistory()).recent).toEqual([]);
  });

  test('is not captured after a restart', async () => {
    const { phone } = await startAppAfterDeletion();

    const restartedApp = await startClipboardApp({ files: phone.files });

    expect((await restartedApp.readHistory()).recent).toEqual([]);
  });

  test('is no longer offered for pasting', async () => {
    const app = await startAppAfterDeletion();

    expect(app.clipboard.pasteOffer.getState()).toBeNull();
  });

  test('is captured when the user copies it again', async () => {
    const app = await startAppAfterDeletion();

    await app.copyText('hello');

    expect((await app.readHistory()).recent).toEqual(['hello']);
  });
});
