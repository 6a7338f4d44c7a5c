import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import type { RecipeRecord } from '../../src/domain/catalogue';
import type { CookLog } from '../../src/domain/cookLog';
import type { CachedEntitlement } from '../../src/domain/entitlement';
import { getPeriod, setPeriod } from '../../src/domain/periodMap';
import type { PlanEntry, QuickEntry, RecipeEntry } from '../../src/domain/planEntry';
import type { Settings } from '../../src/domain/settings';
import { createEmptyUserData, createEmptyWeek } from '../../src/domain/userData';
import type { CustomGroceryItem, StoredData, Week, WeightEntry } from '../../src/domain/userData';
import { PRODUCT_IDS } from '../../src/services/billing';

// The week of the fake clock's default time. Today is Tuesday.
export const MONDAY = '2027-01-11';
export const TUESDAY = '2027-01-12';
export const WEDNESDAY = '2027-01-13';
export const THURSDAY = '2027-01-14';
export const FRIDAY = '2027-01-15';
export const SATURDAY = '2027-01-16';
export const SUNDAY = '2027-01-17';

export function shiftDate(date: string, dayCount: number): string {
  return format(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');
}

let entryCount = 0;

function createEntryId(): string {
  entryCount += 1;
  return `00000000-0000-4000-8000-${String(entryCount).padStart(12, '0')}`;
}

/** One portion for Tuesday's lunch. */
export function buildEntry(recipe: RecipeRecord, changes: Partial<RecipeEntry> = {}): RecipeEntry {
  return {
    kind: 'recipe',
    id: createEntryId(),
    recipeId: recipe.id,
    scale: 1,
    boosterIds: [],
    date: TUESDAY,
    slot: 'lunch',
    cooked: false,
    ...changes,
  };
}

/** A shake for Tuesday's snack. */
export function buildQuickEntry(changes: Partial<QuickEntry> = {}): QuickEntry {
  return {
    kind: 'quick',
    id: createEntryId(),
    name: 'Shake',
    kcal: 160,
    protein: 30,
    date: TUESDAY,
    slot: 'snack',
    cooked: false,
    ...changes,
  };
}

export function buildQuickEntries(date: string, count: number): QuickEntry[] {
  return Array.from({ length: count }, (_, index) =>
    buildQuickEntry({ date, name: `Shake ${index + 1}` }),
  );
}

export function buildCustomItem(name: string): CustomGroceryItem {
  return { id: createEntryId(), name, aisle: null, ticked: false };
}

/** The keys of `kgByDaysAgo` count the days before Tuesday. */
export function buildWeights(kgByDaysAgo: Record<number, number>): WeightEntry[] {
  return Object.entries(kgByDaysAgo)
    .map(([daysAgo, kg]) => ({ date: shiftDate(TUESDAY, -Number(daysAgo)), kg }))
    .reverse();
}

export function buildEntitlement(expiresAt: string): CachedEntitlement {
  return {
    isPro: true,
    productId: PRODUCT_IDS.yearly,
    expiresAt: new Date(expiresAt).toISOString(),
    checkedAt: '2026-12-01T00:00:00.000Z',
  };
}

export interface UserOptions {
  settings?: Partial<Settings>;
  diet?: Partial<Settings['dietPreferences']>;
  entitlement?: CachedEntitlement | null;
  favourites?: RecipeRecord[];
  entries?: PlanEntry[];
  highDays?: string[];
  /** For the week of `MONDAY`. */
  tickedGrams?: Week['tickedGrams'];
  /** For the week of `MONDAY`. */
  customItems?: CustomGroceryItem[];
  /** Oldest first. */
  weights?: WeightEntry[];
  cookLogs?: CookLog[];
}

function ensureWeek(data: StoredData, date: string): Week {
  const weekStart = format(startOfISOWeek(parseISO(date)), 'yyyy-MM-dd');
  const week = getPeriod(data.plan, weekStart) ?? createEmptyWeek();
  setPeriod(data.plan, weekStart, week);
  return week;
}

/** An onboarded user in English, with goals of 2000 kcal and 150 g of protein. */
export function buildFreeUser(options: UserOptions = {}): StoredData {
  const data = { ...createEmptyUserData('en'), entitlement: options.entitlement ?? null };
  const defaults = { onboarded: true, kcalGoal: 2000, proteinGoal: 150 };
  Object.assign(data.settings, defaults, options.settings);
  Object.assign(data.settings.dietPreferences, options.diet);
  data.favourites = (options.favourites ?? []).map(({ id }) => ({
    recipeId: id,
    createdAt: '2027-01-01T00:00:00.000Z',
  }));
  options.entries?.forEach(entry => ensureWeek(data, entry.date).entries.push(entry));
  options.highDays?.forEach(date => ensureWeek(data, date).highDays.push(date));
  if (options.tickedGrams) ensureWeek(data, MONDAY).tickedGrams = options.tickedGrams;
  if (options.customItems) ensureWeek(data, MONDAY).customItems = options.customItems;
  for (const weight of options.weights ?? []) {
    const monthKey = weight.date.slice(0, 7);
    setPeriod(data.weights, monthKey, [...(getPeriod(data.weights, monthKey) ?? []), weight]);
  }
  for (const { date, recipeId } of options.cookLogs ?? []) {
    const monthKey = date.slice(0, 7);
    setPeriod(data.cookLog, monthKey, { ...getPeriod(data.cookLog, monthKey), [date]: [recipeId] });
  }
  return data;
}

export function buildSubscriber(options: UserOptions = {}): StoredData {
  return buildFreeUser({ entitlement: buildEntitlement('2027-12-01T00:00'), ...options });
}

export function buildExpiredSubscriber(options: UserOptions = {}): StoredData {
  return buildFreeUser({ entitlement: buildEntitlement('2027-01-01T00:00'), ...options });
}
