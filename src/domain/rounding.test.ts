import { roundNumber } from './rounding';

it.each([
  [0.5, 0, 1],
  [1.005, 2, 1.01],
  [1.15, 1, 1.2],
  [15 * 0.7, 0, 11],
  [-0.25, 1, -0.2],
])('rounds the tie %d to %d decimals upwards', (value, decimalCount, expected) => {
  expect(roundNumber(value, decimalCount)).toBe(expected);
});

it('never returns negative zero', () => {
  expect(roundNumber(-0.004, 2)).toBe(0);
});
