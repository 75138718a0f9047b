import { buildPanelRows } from './panel-rows';

const createText = (id, createdAt = 0) => ({
  id,
  createdAt,
  kind: 'text',
  text: id,
});

const createImage = id => ({ id, createdAt: 0, kind: 'image', fileName: id });

const describeRows = rows =>
  rows.map(
    row => row.columns?.map(items => items.map(item => item.key)) ?? row.kind,
  );

test('lists the pins before the recent entries', () => {
  const rows = buildPanelRows([createText('pin')], [createText('clip')], []);

  expect(describeRows(rows)).toEqual([
    'pinnedTitle',
    [['pin'], []],
    'recentTitle',
    [['clip'], []],
  ]);
});

test('has no rows for an empty history', () => {
  expect(buildPanelRows([], [], [])).toEqual([]);
});

test('stacks two texts beside an image', () => {
  const recent = [createText('a'), createImage('image'), createText('b')];

  expect(describeRows(buildPanelRows([], recent, []))).toEqual([
    'recentTitle',
    [['a', 'b'], ['image']],
  ]);
});

test('starts a row for an image that does not fit', () => {
  const recent = [createText('a'), createImage('first'), createImage('second')];

  expect(describeRows(buildPanelRows([], recent, []))).toEqual([
    'recentTitle',
    [['a'], ['first']],
    [['second'], []],
  ]);
});

test('places a screenshot among the recent entries by its time', () => {
  const recent = [createText('newer', 30), createText('older', 10)];

  const rows = buildPanelRows([], recent, [{ uri: 'shot', modifiedAt: 20 }]);

  expect(describeRows(rows)[1]).toEqual([['newer', 'older'], ['shot']]);
});
