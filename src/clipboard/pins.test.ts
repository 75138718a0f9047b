import { startClipboardApp } from '../../dev/testing/clipboard-app';
import { MAX_TEXT_LENGTH, RETENTION_MS } from './limits';

async function startAppWithPins(texts) {
  const app = await startClipboardApp();
  await Promise.all([...texts].reverse().map(app.history.addPinnedText));
  return app;
}

const advanceClockPastRetention = () =>
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 2 * RETENTION_MS);

afterEach(() => jest.restoreAllMocks());

test('pinning moves an entry from the recent list to the first pin', async () => {
  const app = await startAppWithPins(['a']);
  await app.copyTexts(['b', 'c']);

  await app.history.setPinned(await app.findEntryId('b'), true);

  expect(await app.readHistory()).toMatchObject({
    pinned: ['b', 'a'],
    recent: ['c'],
  });
});

test('unpinning an old pin makes it the newest recent entry', async () => {
  const app = await startAppWithPins(['a']);
  advanceClockPastRetention();
  await app.copyText('b');

  await app.history.setPinned(await app.findEntryId('a'), false);

  expect((await app.readHistory()).recent).toEqual(['a', 'b']);
});

test('a pin does not expire', async () => {
  const app = await startAppWithPins(['a']);

  advanceClockPastRetention();

  expect((await app.readHistory()).pinned).toEqual(['a']);
});

test('pins do not count towards the limit of 50', async () => {
  const app = await startAppWithPins(
    Array.from({ length: 60 }, (_, index) => `pin ${index}`),
  );

  await app.copyText('clip');

  const { pinned, recent } = await app.readHistory();
  expect([pinned.length, recent.length]).toEqual([60, 1]);
});

test('copying pinned text leaves the pin where it is', async () => {
  const app = await startAppWithPins(['a', 'b']);

  await app.copyText('b');

  expect(await app.readHistory()).toMatchObject({
    pinned: ['a', 'b'],
    recent: [],
  });
});

test('adding the text of a recent entry pins that entry', async () => {
  const app = await startClipboardApp();
  await app.copyText('a');

  await app.history.addPinnedText('a');

  expect(await app.readHistory()).toMatchObject({ pinned: ['a'], recent: [] });
});

test('clearing the recent entries keeps the pins', async () => {
  const app = await startAppWithPins(['a']);
  await app.copyText('b');

  await app.history.clearRecent();

  expect(await app.readHistory()).toMatchObject({ pinned: ['a'], recent: [] });
});

test.each([
  ['a', 1, 'bacd'],
  ['a', 3, 'bcda'],
  ['d', 0, 'dabc'],
  ['c', 1, 'acbd'],
  ['b', 1, 'abcd'],
  ['b', 99, 'acdb'],
  ['b', -1, 'bacd'],
])('moving pin %s to index %i gives %s', async (text, toIndex, expected) => {
  const app = await startAppWithPins([...'abcd']);

  await app.history.movePinned(await app.findEntryId(text), toIndex);

  expect((await app.readHistory()).pinned).toEqual([...expected]);
});

test('editing a pin keeps its position', async () => {
  const app = await startAppWithPins(['a', 'b', 'c']);

  await app.history.editPinnedText(await app.findEntryId('b'), 'edited');

  expect((await app.readHistory()).pinned).toEqual(['a', 'edited', 'c']);
});

test('editing a pin to the text of another entry merges the two', async () => {
  const app = await startAppWithPins(['a']);
  await app.copyText('b');

  await app.history.editPinnedText(await app.findEntryId('a'), 'b');

  expect(await app.readHistory()).toMatchObject({ pinned: ['b'], recent: [] });
});

test.each([
  ['blank', ' \n'],
  ['too long', 'a'.repeat(MAX_TEXT_LENGTH + 1)],
])('refuses a pin that is %s', async (_name, text) => {
  const app = await startClipboardApp();

  await expect(app.history.addPinnedText(text)).rejects.toThrow(RangeError);
});

test('a failed write rejects and leaves the state as it was', async () => {
  const app = await startAppWithPins(['a']);
  const id = await app.findEntryId('a');
  const stateBefore = app.history.state.getState();
  app.phone.faults.setState({ database: true });

  await expect(app.history.deleteEntry(id)).rejects.toThrow();

  expect(app.history.state.getState()).toBe(stateBefore);
});
