import { getDaysInMonth } from 'date-fns/getDaysInMonth';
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

function isMonthComplete(cookLog: PeriodMap<CookLogMonth>, date: DateKey): boolean {
  const loggedDayCount = Object.keys(getPeriod(cookLog, getMonthKey(date)) ?? {}).length;
  return loggedDayCount === getDaysInMonth(parseDateKey(date));
}

/** Counts the consecutive days with a cook log that end today or yesterday. */
export function calculateStreak(cookLog: PeriodMap<CookLogMonth>, today: DateKey): number {
  const hasLog = (date: DateKey): boolean => getCookedRecipeIds(cookLog, date).length > 0;
  let date = hasLog(today) ? today : addCalendarDays(today, -1);
  let dayCount = 0;
  while (hasLog(date)) {
    // A complete month is counted in one step, so that a streak of years stays fast.
    const stepDayCount = isMonthComplete(cookLog, date) ? parseDateKey(date).getDate() : 1;
    dayCount += stepDayCount;
    date = addCalendarDays(date, -stepDayCount);
  }
  return dayCount;
}
