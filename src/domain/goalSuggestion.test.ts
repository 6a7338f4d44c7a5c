import { shiftDate } from '../../test/support/builders';
import { suggestGoalChange } from './goalSuggestion';
import { createDefaultSettings } from './settings';

const TODAY = '2027-01-12';

function suggestChange(kgPerWeek: number, changes = {}, dayOffsets = [-13, -9, -6, -3, 0]) {
  const weights = dayOffsets.map(offset => ({
    date: shiftDate(TODAY, offset),
    kg: 80 + (kgPerWeek * offset) / 7,
  }));
  return (
    suggestGoalChange(weights, { ...createDefaultSettings('en'), ...changes }, TODAY)?.kcalChange ??
    null
  );
}

it.each([
  ['cut', -0.24, -100],
  ['cut', -0.25, null],
  ['cut', -1, null],
  ['cut', -1.01, 100],
  ['maintain', 0, null],
  ['maintain', -1.01, 100],
  ['bulk', 0.09, 100],
  ['bulk', 0.1, null],
])('in focus %s at %d kg a week, suggests %s', (focus, kgPerWeek, expected) => {
  expect(suggestChange(kgPerWeek, { focus })).toBe(expected);
});

it('needs entries that span seven days', () => {
  expect(suggestChange(-2, {}, [-6, -4, -2, 0])).toBeNull();
});

it.each([
  [-12, null],
  [-13, -100],
  [-20, -100],
  [-21, null],
])('with a slow cut whose oldest weight is at day %d, suggests %s', (oldestOffset, expected) => {
  expect(suggestChange(0, {}, [oldestOffset, -9, -6, -3, 0])).toBe(expected);
});

it('never takes the adjustment past 500', () => {
  expect(suggestChange(-2, { goalAdjustment: 500 })).toBeNull();
});

it('never takes the goal under 1200 kcal', () => {
  expect(suggestChange(0, { kcalGoal: 1299 })).toBeNull();
});

it.each([
  ['2027-01-13', null],
  [TODAY, -100],
])('with suggestions resuming on %s, suggests %s', (suggestionResumeDate, expected) => {
  expect(suggestChange(0, { suggestionResumeDate })).toBe(expected);
});
