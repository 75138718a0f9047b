import { computeMetrics } from './metrics';

test.each([
  [80, 173],
  [100, 216],
  [130, 281],
])(
  'a height of %i%% makes the keys of a phone %i dp high',
  (heightPct, expected) => {
    expect(computeMetrics(360, 800, heightPct).keysHeight).toBe(expected);
  },
);

test('a tablet has taller keys than a phone', () => {
  expect(computeMetrics(800, 1200, 100).keysHeight).toBeGreaterThan(216);
});

test('a low window keeps room for the edited line', () => {
  expect(computeMetrics(780, 360, 130)).toMatchObject({
    isCompact: true,
    maxHeight: 264,
  });
});
