import { getFormatter } from './getFormatter';

const replaceNoBreakSpaces = (text: string) => text.replaceAll('\u00a0', ' ');

it.each([
  [0.4, '<1 g'],
  [999.4, '999 g'],
  [999.6, '1.0 kg'],
  [1150, '1.2 kg'],
])('shows %d g in the grocery list as "%s"', (grams, expected) => {
  expect(replaceNoBreakSpaces(getFormatter('en').formatGroceryAmount(grams))).toBe(expected);
});

it('uses the decimal mark of the language', () => {
  expect(replaceNoBreakSpaces(getFormatter('de').formatBodyWeight(82.5))).toBe('82,5 kg');
});

it('shows no sign on a change that rounds to zero', () => {
  expect(replaceNoBreakSpaces(getFormatter('en').formatWeightChange(-0.004))).toBe('0.0 kg');
});

it.each([
  [45, '45 min'],
  [120, '2 h'],
  [245, '4 h 5 min'],
])('shows %d minutes as "%s"', (minutes, expected) => {
  expect(replaceNoBreakSpaces(getFormatter('en').formatDuration(minutes))).toBe(expected);
});
