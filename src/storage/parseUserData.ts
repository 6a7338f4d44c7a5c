import { getMonthKey, getWeekStart } from '../domain/dates';
import type { DateKey, MonthKey } from '../domain/dates';
import { setPeriod } from '../domain/periodMap';
import type { PeriodMap } from '../domain/periodMap';
import { createDefaultSettings } from '../domain/settings';
import type { UserData } from '../domain/userData';
import type { BackupMembers } from './flattenUserData';
import { parseFavourites, parseRecentQuickMeals } from './validation/parseMeals';
import { parseCookLogMonth, parseWeek, parseWeightMonth } from './validation/parsePeriods';
import type { PeriodParser } from './validation/parsePeriods';
import { parseSettings } from './validation/parseSettings';
import { isDateKey, isId, isList, isRecord } from './validation/primitives';
import type { ReportInvalid } from './validation/primitives';

/** Receives each invalid value with the section that it belongs to. */
type ReportInvalidInSection = (section: keyof UserData, date: DateKey | null) => void;

function getMember(item: unknown, name: string): unknown {
  return isRecord(item) ? item[name] : undefined;
}

/** The date of a list item: the item itself, its `date` or its `weekStart`. */
function findDate(item: unknown): DateKey | null {
  return [item, getMember(item, 'date'), getMember(item, 'weekStart')].find(isDateKey) ?? null;
}

/** Groups the items of `list` by `getKey`, and reports those for which it returns null. */
function groupItems(
  list: unknown,
  getKey: (item: unknown) => string | null,
  reportInvalid: ReportInvalid,
): Map<string, unknown[]> {
  const groups = new Map<string, unknown[]>();
  if (!isList(list)) reportInvalid(list);
  for (const item of isList(list) ? list : []) {
    const key = getKey(item);
    if (key === null) reportInvalid(item);
    else if (groups.has(key)) groups.get(key)?.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Not validated: the period parsers check each date against its week or month. */
function getDateText(item: unknown): string | null {
  const date = getMember(item, 'date');
  return typeof date === 'string' ? date : null;
}

function findMonthKey(item: unknown): MonthKey | null {
  const date = getDateText(item);
  return date && getMonthKey(date);
}

/** Returns a memoized `getWeekStart` that maps an invalid date to null. Many items share a date. */
function createWeekFinder(): (date: unknown) => DateKey | null {
  const weekStartsByDate = new Map<unknown, DateKey | null>();
  return date => {
    if (!weekStartsByDate.has(date)) {
      weekStartsByDate.set(date, isDateKey(date) ? getWeekStart(date) : null);
    }
    return weekStartsByDate.get(date) ?? null;
  };
}

function collectTickedGrams(ticks: unknown[], reportInvalid: ReportInvalid): unknown {
  const gramsById = new Map<string, unknown>();
  for (const tick of ticks) {
    const ingredientId = getMember(tick, 'ingredientId');
    if (!isId(ingredientId) || gramsById.has(ingredientId)) reportInvalid(tick);
    else gramsById.set(ingredientId, getMember(tick, 'grams'));
  }
  return Object.fromEntries(gramsById);
}

/** Regroups the four plan lists into weeks of the stored shape. */
function groupWeeks(members: BackupMembers, reportInvalid: ReportInvalid): [string, unknown][] {
  const findWeekOfDate = createWeekFinder();
  const findWeekOfEntry = (entry: unknown) => findWeekOfDate(getMember(entry, 'date'));
  const findWeekStart = (item: unknown) => {
    const date = getMember(item, 'weekStart');
    const weekStart = findWeekOfDate(date);
    return weekStart === date ? weekStart : null;
  };

  const entries = groupItems(members.planEntries, findWeekOfEntry, reportInvalid);
  const highDays = groupItems(members.highDays, findWeekOfDate, reportInvalid);
  const ticks = groupItems(members.groceryTicks, findWeekStart, reportInvalid);
  const customItems = groupItems(members.customGroceryItems, findWeekStart, reportInvalid);
  const weekStarts = new Set(
    [entries, highDays, ticks, customItems].flatMap(map => [...map.keys()]),
  );
  return Array.from(weekStarts, weekStart => [
    weekStart,
    {
      entries: entries.get(weekStart) ?? [],
      highDays: highDays.get(weekStart) ?? [],
      tickedGrams: collectTickedGrams(ticks.get(weekStart) ?? [], reportInvalid),
      customItems: customItems.get(weekStart) ?? [],
    },
  ]);
}

/** Regroups the cook log into months of the stored shape. */
function groupCookLog(list: unknown, reportInvalid: ReportInvalid): [string, unknown][] {
  return Array.from(groupItems(list, findMonthKey, reportInvalid), ([monthKey, monthLogs]) => {
    const days = Array.from(
      groupItems(monthLogs, getDateText, reportInvalid),
      ([date, logs]) => [date, logs.map(log => getMember(log, 'recipeId'))] as const,
    );
    return [monthKey, Object.fromEntries(days)];
  });
}

/** The inverse of `flattenUserData`, with the same validation as stored data. */
export function parseUserData(
  members: BackupMembers,
  reportInvalid: ReportInvalidInSection,
): UserData {
  function createReporter(section: keyof UserData, periodKey?: string): ReportInvalid {
    return value => reportInvalid(section, findDate(value) ?? findDate(periodKey));
  }

  function parsePeriods<Value>(
    section: keyof UserData,
    groups: Iterable<[string, unknown]>,
    parsePeriod: PeriodParser<Value>,
  ): PeriodMap<Value> {
    const periods: PeriodMap<Value> = {};
    for (const [periodKey, value] of groups) {
      const period = parsePeriod(periodKey, value, createReporter(section, periodKey));
      if (period !== undefined) setPeriod(periods, periodKey, period);
    }
    return periods;
  }

  return {
    settings: parseSettings(members.settings, createDefaultSettings('en'), () =>
      reportInvalid('settings', null),
    ),
    favourites: parseFavourites(members.favourites, createReporter('favourites')),
    recentQuickMeals: parseRecentQuickMeals(
      members.recentQuickMeals,
      createReporter('recentQuickMeals'),
    ),
    plan: parsePeriods('plan', groupWeeks(members, createReporter('plan')), parseWeek),
    weights: parsePeriods(
      'weights',
      groupItems(members.weights, findMonthKey, createReporter('weights')),
      parseWeightMonth,
    ),
    cookLog: parsePeriods(
      'cookLog',
      groupCookLog(members.cookLog, createReporter('cookLog')),
      parseCookLogMonth,
    ),
  };
}
