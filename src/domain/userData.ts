import type { Aisle } from './catalogue';
import type { DateKey } from './dates';
import type { CachedEntitlement } from './entitlement';
import type { Language } from './language';
import type { PeriodMap } from './periodMap';
import type { PlanEntry, QuickMeal } from './planEntry';
import { createDefaultSettings } from './settings';
import type { Settings } from './settings';

export const MAX_CUSTOM_ITEMS_PER_WEEK = 100;
export const MAX_RECENT_QUICK_MEALS = 8;

export interface Favourite {
  recipeId: string;
  /** ISO 8601 instant. */
  createdAt: string;
}

export interface CustomGroceryItem {
  id: string;
  name: string;
  aisle: Aisle | null;
  ticked: boolean;
}

/** One week of the plan, with its grocery state. */
export interface Week {
  entries: PlanEntry[];
  highDays: DateKey[];
  /** By ingredient id: the unrounded grams that the list showed when the row was ticked. */
  tickedGrams: Record<string, number>;
  customItems: CustomGroceryItem[];
}

export interface WeightEntry {
  date: DateKey;
  kg: number;
}

/** The ids of the recipes cooked on each date. A date without a log has no key. */
export type CookLogMonth = Record<DateKey, string[]>;

/** Everything that the user creates, and exactly what a backup holds. No period is empty. */
export interface UserData {
  settings: Settings;
  /** Oldest first. */
  favourites: Favourite[];
  /** Newest first. */
  recentQuickMeals: QuickMeal[];
  /** By the week's Monday. */
  plan: PeriodMap<Week>;
  /** By month; each month is sorted by date, with one entry per date. */
  weights: PeriodMap<WeightEntry[]>;
  /** By month. */
  cookLog: PeriodMap<CookLogMonth>;
}

/** Everything that is stored on the device. */
export interface StoredData extends UserData {
  entitlement: CachedEntitlement | null;
}

export function createEmptyWeek(): Week {
  return { entries: [], highDays: [], tickedGrams: {}, customItems: [] };
}

export function isWeekEmpty({ entries, highDays, tickedGrams, customItems }: Week): boolean {
  return (
    entries.length === 0 &&
    highDays.length === 0 &&
    customItems.length === 0 &&
    Object.keys(tickedGrams).length === 0
  );
}

export function createEmptyUserData(language: Language): UserData {
  return {
    settings: createDefaultSettings(language),
    favourites: [],
    recentQuickMeals: [],
    plan: {},
    weights: {},
    cookLog: {},
  };
}
