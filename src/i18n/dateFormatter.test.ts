import { getFormatter } from './getFormatter';

it.each([
  ['2027-01-11', '11–17 Jan'],
  ['2026-12-28', '28 Dec–3 Jan'],
  ['2025-06-02', '2–8 Jun 2025'],
])('shows the week of %s in 2027 as "%s"', (weekStart, expected) => {
  expect(getFormatter('en').formatWeekRange(weekStart, '2027-01-12')).toBe(expected);
});

it('capitalises a French weekday that stands alone', () => {
  expect(getFormatter('fr').formatWeekday('2027-01-12')).toBe('Mardi');
});
