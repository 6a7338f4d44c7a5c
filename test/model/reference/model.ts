import type { Entitlement } from '../../../src/domain/entitlement';
import type { PlanEntry, QuickMeal } from '../../../src/domain/planEntry';
import type { Settings } from '../../../src/domain/settings';
import type { CustomGroceryItem } from '../../../src/domain/userData';
import { getLocalDate, getMonday, MILLISECONDS_PER_DAY } from './calendar';

// The reference model restates the product's rules over flat lists. It imports only types from src/.

export interface Tick {
  weekStart: string;
  ingredientId: string;
  grams: number;
}

/** Everything that a backup holds. */
export interface Facts {
  settings: Pick<
    Settings,
    | 'language'
    | 'kcalGoal'
    | 'proteinGoal'
    | 'focus'
    | 'goalAdjustment'
    | 'suggestionResumeDate'
    | 'alwaysAtHomeIngredientIds'
  >;
  /** In order of addition. */
  entries: PlanEntry[];
  highDays: string[];
  ticks: Tick[];
  customItems: (CustomGroceryItem & { weekStart: string })[];
  cookLogs: { date: string; recipeId: string }[];
  weights: { date: string; kg: number }[];
  /** Oldest first. */
  favouriteIds: string[];
  /** Newest first. */
  recentQuickMeals: QuickMeal[];
}

export interface Model {
  facts: Facts;
  nowMs: number;
  timeZone: string;
  today: string;
  selectedWeek: string;
  cachedEntitlement: Entitlement | null;
}

export function createModel(nowMs: number, timeZone: string): Model {
  const today = getLocalDate(nowMs, timeZone);
  return {
    facts: {
      settings: {
        language: 'en',
        kcalGoal: 2000,
        proteinGoal: 150,
        focus: 'cut',
        goalAdjustment: 0,
        suggestionResumeDate: null,
        alwaysAtHomeIngredientIds: [],
      },
      entries: [],
      highDays: [],
      ticks: [],
      customItems: [],
      cookLogs: [],
      weights: [],
      favouriteIds: [],
      recentQuickMeals: [],
    },
    nowMs,
    timeZone,
    today,
    selectedWeek: getMonday(today),
    cachedEntitlement: null,
  };
}

export function cloneFacts(facts: Facts): Facts {
  return JSON.parse(JSON.stringify(facts));
}

export function toggleMember(items: string[], item: string): string[] {
  return items.includes(item) ? items.filter(other => other !== item) : [...items, item];
}

export function isPro({ cachedEntitlement, nowMs }: Model): boolean {
  if (!cachedEntitlement?.isPro) return false;
  return nowMs <= Date.parse(cachedEntitlement.expiresAt) + 3 * MILLISECONDS_PER_DAY;
}

/** A selected current week follows the date. Any other selected week stays. */
export function setTime(model: Model, nowMs: number, timeZone: string): void {
  const today = getLocalDate(nowMs, timeZone);
  if (model.selectedWeek === getMonday(model.today)) model.selectedWeek = getMonday(today);
  Object.assign(model, { nowMs, timeZone, today });
}
