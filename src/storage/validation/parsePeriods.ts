import { AISLES } from '../../domain/catalogue';
import { addCalendarDays, DAYS_PER_WEEK, getMonthKey, getWeekStart } from '../../domain/dates';
import type { DateKey, MonthKey } from '../../domain/dates';
import { WEIGHT_RULE } from '../../domain/numberInput';
import { MAX_ENTRIES_PER_DAY } from '../../domain/planEntry';
import type { PlanEntry } from '../../domain/planEntry';
import { isWeekEmpty, MAX_CUSTOM_ITEMS_PER_WEEK } from '../../domain/userData';
import type { CookLogMonth, CustomGroceryItem, Week, WeightEntry } from '../../domain/userData';
import { parsePlanEntry } from './parseMeals';
import {
  isBoolean,
  isDateKey,
  isId,
  isInRange,
  isOneOf,
  isRecord,
  parseList,
  parseName,
  parseRecord,
  parseSet,
} from './primitives';
import type { ReportInvalid } from './primitives';

/** Returns the valid part of a week or month, or undefined when that part is empty. */
export type PeriodParser<Value> = (
  periodKey: string,
  value: unknown,
  reportInvalid: ReportInvalid,
) => Value | undefined;

function isWeekStart(value: unknown): value is DateKey {
  return isDateKey(value) && getWeekStart(value) === value;
}

function isDateInMonth(value: unknown, monthKey: MonthKey): value is DateKey {
  return isDateKey(value) && getMonthKey(value) === monthKey;
}

function parseCustomItem(value: unknown): CustomGroceryItem | undefined {
  if (!isRecord(value)) return undefined;
  const { id, aisle, ticked } = value;
  const name = parseName(value.name);
  if (!isId(id) || name === undefined || !isBoolean(ticked)) return undefined;
  return aisle === null || isOneOf(aisle, AISLES) ? { id, name, aisle, ticked } : undefined;
}

/** Removes invalid ticks from `value` in place, which is faster than a copy of the valid ones. */
function parseTickedGrams(value: unknown, reportInvalid: ReportInvalid): Week['tickedGrams'] {
  const ticks = parseRecord(value, reportInvalid);
  for (const ingredientId of Object.keys(ticks)) {
    const grams = ticks[ingredientId];
    if (isId(ingredientId) && typeof grams === 'number' && Number.isFinite(grams) && grams >= 0)
      continue;
    reportInvalid(grams);
    delete ticks[ingredientId];
  }
  return ticks as Week['tickedGrams'];
}

export const parseWeek: PeriodParser<Week> = (weekStart, value, reportInvalid) => {
  if (!isWeekStart(weekStart) || !isRecord(value)) {
    reportInvalid(value);
    return undefined;
  }
  const weekEnd = addCalendarDays(weekStart, DAYS_PER_WEEK - 1);
  const isInWeek = (date: DateKey) => date >= weekStart && date <= weekEnd;
  const entryCountByDate: Record<DateKey, number> = {};

  function parseEntryOfWeek(rawEntry: unknown): PlanEntry | undefined {
    const entry = parsePlanEntry(rawEntry);
    if (!entry || !isInWeek(entry.date)) return undefined;
    const entryCount = (entryCountByDate[entry.date] ?? 0) + 1;
    entryCountByDate[entry.date] = entryCount;
    return entryCount <= MAX_ENTRIES_PER_DAY ? entry : undefined;
  }

  const week: Week = {
    entries: parseList(
      value.entries,
      { parseItem: parseEntryOfWeek, getKey: entry => entry.id },
      reportInvalid,
    ),
    highDays: parseSet(
      value.highDays,
      (date): date is DateKey => isDateKey(date) && isInWeek(date),
      reportInvalid,
    ),
    tickedGrams: parseTickedGrams(value.tickedGrams, reportInvalid),
    customItems: parseList(
      value.customItems,
      { parseItem: parseCustomItem, getKey: item => item.id, maxLength: MAX_CUSTOM_ITEMS_PER_WEEK },
      reportInvalid,
    ),
  };
  return isWeekEmpty(week) ? undefined : week;
};

/** A date after today is valid: a change of time zone can move today back. */
export const parseWeightMonth: PeriodParser<WeightEntry[]> = (monthKey, value, reportInvalid) => {
  function parseWeight(rawWeight: unknown): WeightEntry | undefined {
    if (!isRecord(rawWeight)) return undefined;
    const { date, kg } = rawWeight;
    return isDateInMonth(date, monthKey) && isInRange(kg, WEIGHT_RULE) ? { date, kg } : undefined;
  }

  const weights = parseList(
    value,
    { parseItem: parseWeight, getKey: weight => weight.date },
    reportInvalid,
  );
  if (weights.length === 0) return undefined;
  return weights.sort((first, second) => (first.date < second.date ? -1 : 1));
};

export const parseCookLogMonth: PeriodParser<CookLogMonth> = (monthKey, value, reportInvalid) => {
  const month: CookLogMonth = {};
  for (const [date, rawRecipeIds] of Object.entries(parseRecord(value, reportInvalid))) {
    if (isDateInMonth(date, monthKey)) {
      const recipeIds = parseSet(rawRecipeIds, isId, () => reportInvalid(date));
      if (recipeIds.length > 0) month[date] = recipeIds;
    } else {
      reportInvalid(date);
    }
  }
  return Object.keys(month).length > 0 ? month : undefined;
};
