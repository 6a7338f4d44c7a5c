import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { isLeapYear } from 'date-fns/isLeapYear';
import { addCalendarDays, getMonthKey, parseDateKey } from './dates';
import type { DateKey } from './dates';
import { getPeriod } from './periodMap';
import type { PeriodMap } from './periodMap';
import type { CookLogMonth } from './userData';

export interface CookLog {
  date: DateKey;
  recipeId: string;
}

export function getCookedRecipeIds(cookLog: PeriodMap<CookLogMonth>, date: DateKey): string[] {
  return getPeriod(cookLog, getMonthKey(date))?.[date] ?? [];
}

function countLoggedDays(months: CookLogMonth[]): number {
  return months.reduce((sum, month) => sum + Object.keys(month).length, 0);
}

// The log is immutable, so a year that keeps its identity keeps its count.
const dayCountsByYear = new WeakMap<object, number>();

function countLoggedDaysOfYear(year: Record<string, CookLogMonth>): number {
  const dayCount = dayCountsByYear.get(year) ?? countLoggedDays(Object.values(year));
  dayCountsByYear.set(year, dayCount);
  return dayCount;
}

/** The logged days that end on `date` and can be counted at once: its year, its month, or itself. */
function countStepDays(cookLog: PeriodMap<CookLogMonth>, date: DateKey): number {
  const day = parseDateKey(date);
  if (date.endsWith('-12-31')) {
    const dayCount = countLoggedDaysOfYear(cookLog[date.slice(0, 4)] ?? {});
    if (dayCount === (isLeapYear(day) ? 366 : 365)) return dayCount;
  }
  const month = getPeriod(cookLog, getMonthKey(date)) ?? {};
  return countLoggedDays([month]) === getDaysInMonth(day) ? day.getDate() : 1;
}

/** Counts the consecutive days with a cook log that end today or yesterday. */
export function calculateStreak(cookLog: PeriodMap<CookLogMonth>, today: DateKey): number {
  const hasLog = (date: DateKey): boolean => getCookedRecipeIds(cookLog, date).length > 0;
  let date = hasLog(today) ? today : addCalendarDays(today, -1);
  let dayCount = 0;
  while (hasLog(date)) {
    const stepDayCount = countStepDays(cookLog, date);
    dayCount += stepDayCount;
    date = addCalendarDays(date, -stepDayCount);
  }
  return dayCount;
}
