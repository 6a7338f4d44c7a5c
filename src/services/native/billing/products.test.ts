import { countDurationDays } from './products';

test.each([
  ['P3D', 3],
  ['P1W', 7],
  ['P14D', 14],
  ['P4W2D', 30],
  ['P1M', 30],
  ['P1Y', 365],
])('the duration %s has %i days', (duration, expectedDays) => {
  expect(countDurationDays(duration)).toBe(expectedDays);
});
