import { calculateDayGoal, getProteinStatus } from './dayGoal';

it('raises only the kcal on a high day', () => {
  const settings = { kcalGoal: 1999, goalAdjustment: 0, proteinGoal: 150 };
  expect(calculateDayGoal(settings, true)).toEqual({ kcal: 2399, protein: 150 });
});

it('applies the adjustment before the high day', () => {
  const settings = { kcalGoal: 2000, goalAdjustment: -100, proteinGoal: 150 };
  expect(calculateDayGoal(settings, true).kcal).toBe(2280);
});

it.each([
  [119, 'under'],
  [120, 'onTarget'],
  [165, 'onTarget'],
  [166, 'over'],
])('rates %d g against a goal of 150 g as %s', (protein, expected) => {
  expect(getProteinStatus(protein, 150)).toBe(expected);
});
