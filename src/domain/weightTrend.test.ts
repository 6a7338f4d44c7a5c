import { shiftDate } from '../../test/support/builders';
import { calculateWeightTrend } from './weightTrend';

const TODAY = '2027-01-12';

/** Each pair is a number of days before today and a weight. */
const buildWeights = (...pairs: [number, number][]) =>
  pairs.map(([daysAgo, kg]) => ({ date: shiftDate(TODAY, -daysAgo), kg }));

it('needs four entries', () => {
  expect(calculateWeightTrend(buildWeights([9, 82], [5, 81], [0, 80]), TODAY)).toBeNull();
});

it('leaves out an entry from 14 days ago', () => {
  expect(calculateWeightTrend(buildWeights([14, 83], [9, 82], [5, 81], [0, 80]), TODAY)).toBeNull();
});

it('fits dates, not entry indexes', () => {
  const weights = buildWeights([13, 81.3], [2, 80.2], [1, 80.1], [0, 80]);
  expect(calculateWeightTrend(weights, TODAY).kgPerWeek).toBe(-0.7);
});

it('gives the least-squares slope of scattered weights', () => {
  // Covariance 3 and variance 5 give 0.6 kg a day.
  const weights = buildWeights([3, 81], [2, 80], [1, 83], [0, 82]);
  expect(calculateWeightTrend(weights, TODAY).kgPerWeek).toBe(4.2);
});
