import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** A local calendar day, `YYYY-MM-DD`. Keys compare and sort chronologically as strings. */
export type DateKey = string;
/** `YYYY-MM` */
export type MonthKey = string;

export const DAYS_PER_WEEK = 7;

export function formatDateKey(date: Date): DateKey {
  return formatISO(date, { representation: 'date' });
}

/** Returns local noon, an hour that no clock change skips. */
export function parseDateKey(dateKey: DateKey): Date {
  const year = Number(dateKey.slice(0, 4));
  const monthIndex = Number(dateKey.slice(5, 7)) - 1;
  return new Date(year, monthIndex, Number(dateKey.slice(8, 10)), 12);
}

export function addCalendarDays(dateKey: DateKey, dayCount: number): DateKey {
  return formatDateKey(addDays(parseDateKey(dateKey), dayCount));
}

/** Positive when `end` is after `start`. */
export function countDaysBetween(start: DateKey, end: DateKey): number {
  return differenceInCalendarDays(parseDateKey(end), parseDateKey(start));
}

/** Weeks start on Monday in every language and region. */
export function getWeekStart(dateKey: DateKey): DateKey {
  return formatDateKey(startOfISOWeek(parseDateKey(dateKey)));
}

export function getWeekDates(weekStart: DateKey): DateKey[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addCalendarDays(weekStart, index));
}

/** Monday to Friday. */
export function isWeekday(dateKey: DateKey): boolean {
  return getISODay(parseDateKey(dateKey)) <= 5;
}

export function getMonthKey(dateKey: DateKey): MonthKey {
  return dateKey.slice(0, 7);
}
