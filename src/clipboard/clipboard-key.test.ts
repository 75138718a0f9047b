import { setImmediate } from 'node:timers/promises';
import { startClipboardApp } from '../../dev/testing/clipboard-app';

const KEY_FILE = 'keystore/clipboardKey';

/** The disk of a phone with one entry and an empty system clipboard, so that a start reads no key. */
async function createDiskWithEntry() {
  const { phone, copyText } = await startClipboardApp();
  await copyText('hello');
  phone.files.delete('systemClip');
  return phone.files;
}

describe('while the key is unavailable', () => {
  async function startLockedApp() {
    const app = await startClipboardApp({ files: await createDiskWithEntry() });
    app.phone.faults.setState({ keystore: true });
    return app;
  }

  test('the history is unavailable', async () => {
    const app = await startLockedApp();

    expect((await app.readHistory()).status).toBe('unavailable');
  });

  test('a copy does not replace the key', async () => {
    const app = await startLockedApp();
    const keyBefore = app.phone.files.get(KEY_FILE);

    await app.copyText('new');

    expect(app.phone.files.get(KEY_FILE)).toBe(keyBefore);
  });

  test('copied text is published without a fingerprint', async () => {
    const app = await startLockedApp();

    await app.copyText('new');

    expect(app.clipboard.copiedText.getState()).toMatchObject({
      text: 'new',
      fingerprint: null,
    });
  });

  test('the old entries and the last copy are there once it returns', async () => {
    const app = await startLockedApp();
    await app.copyText('new');

    app.phone.faults.setState({ keystore: false });

    expect((await app.readHistory()).recent).toEqual(['new', 'hello']);
  });

  test('a copy that the user then cleared is not captured once it returns', async () => {
    const app = await startLockedApp();
    await app.copyText('new');
    await app.history.clearRecent();

    app.phone.faults.setState({ keystore: false });

    expect((await app.readHistory()).recent).toEqual([]);
  });
});

describe('when the key is missing while entries exist', () => {
  async function startAppWithoutKey() {
    const files = await createDiskWithEntry();
    files.delete(KEY_FILE);
    return startClipboardApp({ files });
  }

  test('the status is keyLost', async () => {
    const app = await startAppWithoutKey();

    expect((await app.readHistory()).status).toBe('keyLost');
  });

  test('a copy creates no key and deletes no row', async () => {
    const { phone, copyText } = await startAppWithoutKey();

    await copyText('new');

    expect(phone.files.has(KEY_FILE)).toBe(false);
    expect(
      phone.database.runSql('SELECT id FROM clipboard_entry'),
    ).toHaveLength(1);
  });

  test('deleteAll starts a new history', async () => {
    const app = await startAppWithoutKey();

    await app.history.deleteAll();
    await app.copyText('new');

    expect(await app.readHistory()).toMatchObject({
      status: 'ready',
      recent: ['new'],
    });
  });
});

test('deleteAll replaces a key that the cipher never accepts', async () => {
  const files = await createDiskWithEntry();
  files.set(KEY_FILE, 'not Base64');
  const app = await startClipboardApp({ files });

  await app.history.deleteAll();

  expect((await app.readHistory()).status).toBe('ready');
});

test('concurrent first uses generate one key', async () => {
  const { phone, history } = await startClipboardApp();
  const generateKey = jest.spyOn(phone.services.cipher, 'generateKey');

  phone.clipboard.copyText('hello');
  await Promise.all([history.load(), setImmediate()]);

  expect(generateKey).toHaveBeenCalledTimes(1);
});

test('a damaged row is reported beside the readable ones', async () => {
  const app = await startClipboardApp();
  await app.copyTexts(['first', 'second']);

  app.phone.database.runSql(
    "UPDATE clipboard_entry SET ciphertext = 'AAAA' WHERE copy_order = 1",
  );

  expect((await app.readHistory()).recent).toEqual(['second', '<damaged>']);
});

test('the history is unavailable while the database fails', async () => {
  const app = await startClipboardApp();

  app.phone.faults.setState({ database: true });

  expect((await app.readHistory()).status).toBe('unavailable');
});
