import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../../test/arbitraries';
import { setTimeZone } from '../../test/timeZone';
import {
  addCalendarDays,
  countDaysBetween,
  formatDateKey,
  getWeekDates,
  getWeekStart,
  parseDateKey,
} from './dates';

// Santiago changes its clocks at midnight, and Lord Howe by half an hour.
const TIME_ZONES = [
  'UTC',
  'America/Los_Angeles',
  'Europe/Berlin',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
];

// The reference counts days in UTC, which has no clock changes. Day 0 is a Monday.
const getReferenceKey = (dayIndex: number) =>
  new Date(Date.UTC(2018, 0, 1 + dayIndex)).toISOString().slice(0, 10);
const dayIndexes = fc.integer({ min: 0, max: 7000 });
const options = { ...PROPERTY_OPTIONS, numRuns: 1000 };

describe.each(TIME_ZONES)('in %s', timeZone => {
  beforeEach(() => setTimeZone(timeZone));

  it('parses and formats a date key without changing it', () => {
    fc.assert(
      fc.property(dayIndexes, dayIndex => {
        expect(formatDateKey(parseDateKey(getReferenceKey(dayIndex)))).toBe(
          getReferenceKey(dayIndex),
        );
      }),
      options,
    );
  });

  it('adds calendar days', () => {
    fc.assert(
      fc.property(dayIndexes, fc.integer({ min: -400, max: 400 }), (dayIndex, dayCount) => {
        expect(addCalendarDays(getReferenceKey(dayIndex), dayCount)).toBe(
          getReferenceKey(dayIndex + dayCount),
        );
      }),
      options,
    );
  });

  it('counts calendar days', () => {
    fc.assert(
      fc.property(dayIndexes, dayIndexes, (start, end) => {
        expect(countDaysBetween(getReferenceKey(start), getReferenceKey(end))).toBe(end - start);
      }),
      options,
    );
  });

  it('gives every date the seven days from its Monday', () => {
    fc.assert(
      fc.property(dayIndexes, dayIndex => {
        const mondayIndex = dayIndex - (dayIndex % 7);
        const expected = [0, 1, 2, 3, 4, 5, 6].map(offset => getReferenceKey(mondayIndex + offset));
        expect(getWeekDates(getWeekStart(getReferenceKey(dayIndex)))).toEqual(expected);
      }),
      options,
    );
  });
});
