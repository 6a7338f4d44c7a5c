import { fitWeightAxis, getDateFraction } from './chartScale';

const buildWeights = (...weights: number[]) => weights.map(kg => ({ date: '2027-01-12', kg }));

it('fits the axis between the nearest whole kilograms', () => {
  expect(fitWeightAxis(buildWeights(81.4, 84.2))).toEqual({ minKg: 81, middleKg: 83, maxKg: 85 });
});

it('widens an odd range, so that its middle is a whole kilogram', () => {
  expect(fitWeightAxis(buildWeights(81.4, 85.2))).toEqual({ minKg: 81, middleKg: 84, maxKg: 87 });
});

it('centres equal whole weights on an axis that has a range', () => {
  expect(fitWeightAxis(buildWeights(80, 80))).toEqual({ minKg: 79, middleKg: 80, maxKg: 81 });
});

it.each([
  ['2026-11-18', 0],
  ['2027-01-12', 1],
])('places %s at %d on the chart of 12 January', (date, expected) => {
  expect(getDateFraction(date, '2027-01-12')).toBe(expected);
});
