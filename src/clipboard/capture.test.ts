import { setImmediate } from 'node:timers/promises';
import { createSampleImage } from '../../dev/stand-ins/images';
import { startClipboardApp } from '../../dev/testing/clipboard-app';
import { MAX_IMAGE_BYTE_COUNT, MAX_TEXT_LENGTH, RETENTION_MS } from './limits';

const createClips = count =>
  Array.from({ length: count }, (_, index) => `clip ${index + 1}`);

afterEach(() => jest.restoreAllMocks());

describe('text', () => {
  test('lists copies newest first', async () => {
    const app = await startClipboardApp();

    await app.copyTexts(['first', 'second']);

    expect((await app.readHistory()).recent).toEqual(['second', 'first']);
  });

  test('keeps the text exactly as it was copied', async () => {
    const app = await startClipboardApp();
    const text = "  '); DROP TABLE clipboard_entry; --\r\n\t👨‍👩‍👧 مرحبا ";

    await app.copyText(text);

    expect((await app.readHistory()).recent).toEqual([text]);
  });

  test('moves an entry to the top when it is copied again', async () => {
    const app = await startClipboardApp();

    await app.copyTexts(['first', 'second', 'first']);

    expect((await app.readHistory()).recent).toEqual(['first', 'second']);
  });

  test('orders by copy when the clock was set back', async () => {
    const app = await startClipboardApp();
    await app.copyText('first');

    await app.copyText('second', { copiedAt: Date.now() - 60_000 });

    expect((await app.readHistory()).recent).toEqual(['second', 'first']);
  });

  test('drops the oldest of 51 unpinned entries', async () => {
    const app = await startClipboardApp();

    await app.copyTexts(createClips(51));

    expect((await app.readHistory()).recent).toEqual(
      createClips(51).slice(1).reverse(),
    );
  });

  test('updates a loaded history without another load', async () => {
    const app = await startClipboardApp();
    await app.history.load();

    await app.copyText('hello');

    expect(app.history.state.getState().recent).toMatchObject([
      { text: 'hello' },
    ]);
  });

  test('decrypts nothing until the history is loaded', async () => {
    const app = await startClipboardApp();
    const decryptAll = jest.spyOn(app.phone.services.cipher, 'decryptAll');

    await app.copyText('hello');

    expect(decryptAll).not.toHaveBeenCalled();
  });

  test('stores text of exactly the maximum length', async () => {
    const app = await startClipboardApp();

    await app.copyText('a'.repeat(MAX_TEXT_LENGTH));

    expect((await app.readHistory()).recent[0]).toHaveLength(MAX_TEXT_LENGTH);
  });

  test.each([
    ['blank text', ' \n\t'],
    ['400,000 characters without spaces', 'a'.repeat(400_000)],
    ['400,000 characters with spaces', 'word '.repeat(80_000)],
  ])('does not store %s', async (_name, text) => {
    const app = await startClipboardApp();

    await app.copyText(text);

    expect((await app.readHistory()).recent).toEqual([]);
  });

  test('keeps entries across a restart', async () => {
    const { phone, copyTexts } = await startClipboardApp();
    await copyTexts(['first', 'second']);

    const restartedApp = await startClipboardApp({ files: phone.files });

    expect((await restartedApp.readHistory()).recent).toEqual([
      'second',
      'first',
    ]);
  });

  test('writes no plaintext to the database', async () => {
    const app = await startClipboardApp();

    await app.copyText('Flat 4, blue door');

    const databaseBytes = Buffer.from(
      app.phone.files.get('database'),
      'base64',
    );
    expect((await app.readHistory()).recent).toHaveLength(1);
    expect(databaseBytes.includes('blue door')).toBe(false);
  });
});

describe('expiry', () => {
  test.each([
    ['keeps an entry just under', -60_000, ['old']],
    ['drops an entry just over', 60_000, []],
  ])('%s seven days old', async (_name, offset, expected) => {
    const app = await startClipboardApp();
    await app.copyText('old');

    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + RETENTION_MS + offset);

    expect((await app.readHistory()).recent).toEqual(expected);
  });

  test('deletes expired rows when the keyboard hides', async () => {
    const { phone, copyText } = await startClipboardApp();
    phone.focusField();
    await copyText('old');
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 2 * RETENTION_MS);

    phone.keyboardWindow.setState({ isVisible: false });
    await setImmediate();

    expect(phone.database.runSql('SELECT id FROM clipboard_entry')).toEqual([]);
  });
});

describe('images', () => {
  test('stores one entry and one file for an image copied twice', async () => {
    const app = await startClipboardApp();

    await app.copyImage(createSampleImage(10));
    await app.copyImage(createSampleImage(10));

    expect((await app.readHistory()).recent).toEqual(['<image>']);
    expect(app.phone.images.listStoredFiles()).toHaveLength(1);
  });

  test('stores an image once when the callback fires twice', async () => {
    const app = await startClipboardApp();
    const storeImage = jest.spyOn(app.phone.services.images, 'storeImage');

    app.phone.clipboard.copyImage(createSampleImage(10));
    app.phone.clipboard.repeatCallback();
    await setImmediate();

    expect(storeImage).toHaveBeenCalledTimes(1);
  });

  test('deletes the file of an image that the count limit drops', async () => {
    const app = await startClipboardApp();
    await app.copyImage(createSampleImage(10));

    await app.copyTexts(createClips(50));

    expect(app.phone.images.listStoredFiles()).toEqual([]);
  });

  test('does not store an image over the size limit', async () => {
    const app = await startClipboardApp();

    await app.copyImage(`data:${'a'.repeat(MAX_IMAGE_BYTE_COUNT)}`);

    expect((await app.readHistory()).recent).toEqual([]);
  });

  test('clearing deletes the stored copy and leaves the system clip', async () => {
    const app = await startClipboardApp();
    await app.copyImage(createSampleImage(10));

    await app.history.clearRecent();

    expect(app.phone.images.listStoredFiles()).toEqual([]);
    expect(await app.phone.services.clipboard.readClip(1)).toMatchObject({
      content: { uri: createSampleImage(10) },
    });
  });
});
