import fc from 'fast-check';

import { calculateAxisTicks } from './axisTicks';

test.each([
  [0, [0, 1, 2]],
  [10, [0, 5, 10]],
  [58, [0, 20, 40, 60]],
  [100, [0, 25, 50, 75, 100]],
  [616, [0, 200, 400, 600]],
])('calculateAxisTicks(%d) returns %j', (maxValue, expectedTicks) => {
  expect(calculateAxisTicks(maxValue)).toEqual(expectedTicks);
});

test('calculateAxisTicks returns three to five whole ticks for any value', () => {
  fc.assert(
    fc.property(fc.nat(10_000_000), (minutes) => {
      const ticks = calculateAxisTicks(minutes / 60);
      expect([3, 4, 5]).toContain(ticks.length);
      expect(ticks.every(Number.isInteger)).toBe(true);
    }),
  );
});
