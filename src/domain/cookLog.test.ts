import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../../test/arbitraries';
import { shiftDate } from '../../test/support/builders';
import { calculateStreak } from './cookLog';
import { getPeriod, setPeriod } from './periodMap';

function buildCookLog(dates: string[]) {
  const cookLog = {};
  for (const date of dates) {
    const monthKey = date.slice(0, 7);
    setPeriod(cookLog, monthKey, { ...getPeriod(cookLog, monthKey), [date]: ['recipe'] });
  }
  return cookLog;
}

const listDatesUpTo = (lastDate: string, dayCount: number) =>
  Array.from({ length: dayCount }, (_, index) => shiftDate(lastDate, -index));

it.each([
  ['2027-03-29', 3],
  ['2027-03-30', 3],
  ['2027-03-31', 0],
])('counts logs from 27 to 29 March on %s as %d', (today, expected) => {
  expect(calculateStreak(buildCookLog(listDatesUpTo('2027-03-29', 3)), today)).toBe(expected);
});

it('stops at the first gap, across complete and partial months', () => {
  fc.assert(
    fc.property(fc.nat(400), fc.integer({ min: 1, max: 200 }), (dayOffset, streak) => {
      const today = shiftDate('2027-06-01', dayOffset);
      const earlierDates = listDatesUpTo(shiftDate(today, -streak - 1), 70);
      expect(
        calculateStreak(buildCookLog([...listDatesUpTo(today, streak), ...earlierDates]), today),
      ).toBe(streak);
    }),
    PROPERTY_OPTIONS,
  );
});

it('ignores logs after today', () => {
  expect(calculateStreak(buildCookLog(listDatesUpTo('2027-01-31', 31)), '2027-01-10')).toBe(10);
});
