import { addDays } from 'date-fns/addDays';
import { catalogue } from '../../src/data/catalogue';
import type { Recipe } from '../../src/domain/catalogue';
import { addCalendarDays, formatDateKey } from '../../src/domain/dates';
import type { CachedEntitlement } from '../../src/domain/entitlement';
import type { Language } from '../../src/domain/language';
import { createSeededRandom } from '../../src/domain/random';
import { createEmptyUserData } from '../../src/domain/userData';
import type { Favourite, StoredData } from '../../src/domain/userData';
import { PRODUCT_IDS } from '../../src/services/billing';
import type { KeyValueStorage } from '../../src/services/types';
import { encodeStoredData } from '../../src/storage/storageFormat';
import { addEdgeCases, addStalledWeights, addStrictDiet } from './edgeCases';
import { addCookLog, addPlannedWeeks, addWeights } from './history';
import type { ScenarioContext } from './history';

export const SCENARIO_NAMES = [
  'first-launch',
  'free',
  'pro-empty',
  'pro-full-week',
  'subscription-expired',
  'ten-years',
  'pro-edge-cases',
  'pro-strict-diet',
  'pro-stalled-weight',
  'pro-unreachable-goals',
] as const;
export type ScenarioName = (typeof SCENARIO_NAMES)[number];

export const TEN_YEARS_IN_WEEKS = 522;

const SEED = 20_270_111;
const FAVOURITE_COUNT = 6;
const FREE_STREAK_DAYS = 3;

function createContext(now: Date): ScenarioContext {
  return { now, today: formatDateKey(now), catalogue, random: createSeededRandom(SEED) };
}

function createEntitlement(now: Date, daysUntilExpiry: number): CachedEntitlement {
  return {
    isPro: true,
    productId: PRODUCT_IDS.yearly,
    expiresAt: addDays(now, daysUntilExpiry).toISOString(),
    checkedAt: addDays(now, Math.min(0, daysUntilExpiry)).toISOString(),
  };
}

function createFavourites(recipes: readonly Recipe[], now: Date): Favourite[] {
  return recipes
    .filter((_, index) => index % 3 === 0)
    .slice(0, FAVOURITE_COUNT)
    .map((recipe, index) => ({
      recipeId: recipe.id,
      createdAt: addDays(now, index - FAVOURITE_COUNT).toISOString(),
    }));
}

function buildNewInstall(language: Language): StoredData {
  return { ...createEmptyUserData(language), entitlement: null };
}

function buildOnboardedUser(language: Language): StoredData {
  const data = buildNewInstall(language);
  return { ...data, settings: { ...data.settings, onboarded: true } };
}

function buildFreeUser(now: Date, language: Language): StoredData {
  const context = createContext(now);
  const data = buildOnboardedUser(language);
  const freeRecipes = catalogue.recipes.filter(recipe => recipe.isFree);
  data.favourites = createFavourites(freeRecipes, now);
  freeRecipes.slice(0, FREE_STREAK_DAYS).forEach((recipe, index) => {
    addCookLog(data, addCalendarDays(context.today, -1 - index), recipe.id);
  });
  addWeights(data, 10, context);
  return data;
}

function buildSubscriber(now: Date, language: Language): StoredData {
  return { ...buildOnboardedUser(language), entitlement: createEntitlement(now, 300) };
}

function buildFullWeek(now: Date, language: Language): StoredData {
  const context = createContext(now);
  const data = buildSubscriber(now, language);
  data.favourites = createFavourites(catalogue.recipes, now);
  data.recentQuickMeals = [{ kind: 'quick', name: 'Whey shake', kcal: 160, protein: 30 }];
  addPlannedWeeks(data, { weekCount: 2, entriesPerDay: 4 }, context);
  addWeights(data, 56, context);
  return data;
}

/** A subscriber with 6 entries and a weight a day, for the `weekCount` weeks up to this one. */
export function buildHistory(now: Date, weekCount: number, language: Language = 'en'): StoredData {
  const context = createContext(now);
  const data = buildSubscriber(now, language);
  data.settings = { ...data.settings, kcalGoal: 2400, proteinGoal: 200 };
  data.favourites = createFavourites(catalogue.recipes, now);
  addPlannedWeeks(data, { weekCount, entriesPerDay: 6 }, context);
  addWeights(data, weekCount * 7, context);
  return data;
}

function buildEdgeCases(now: Date, language: Language): StoredData {
  const data = buildSubscriber(now, language);
  addEdgeCases(data, createContext(now));
  return data;
}

function buildStrictDiet(now: Date, language: Language): StoredData {
  const data = buildFullWeek(now, language);
  addStrictDiet(data);
  return data;
}

function buildStalledWeight(now: Date, language: Language): StoredData {
  const data = buildSubscriber(now, language);
  addStalledWeights(data, createContext(now));
  return data;
}

function buildUnreachableGoals(now: Date, language: Language): StoredData {
  const data = buildSubscriber(now, language);
  return { ...data, settings: { ...data.settings, kcalGoal: 1200, proteinGoal: 400 } };
}

const BUILDERS: Record<ScenarioName, (now: Date, language: Language) => StoredData> = {
  'first-launch': (_, language) => buildNewInstall(language),
  free: buildFreeUser,
  'pro-empty': buildSubscriber,
  'pro-full-week': buildFullWeek,
  'subscription-expired': (now, language) => ({
    ...buildFullWeek(now, language),
    entitlement: createEntitlement(now, -10),
  }),
  'ten-years': (now, language) => buildHistory(now, TEN_YEARS_IN_WEEKS, language),
  'pro-edge-cases': buildEdgeCases,
  'pro-strict-diet': buildStrictDiet,
  'pro-stalled-weight': buildStalledWeight,
  'pro-unreachable-goals': buildUnreachableGoals,
};

/** The same arguments give the same data, in a new object that the caller may change. */
export function buildScenario(
  name: ScenarioName,
  now: Date,
  language: Language = 'en',
): StoredData {
  return BUILDERS[name](now, language);
}

/** Writes `data` into an empty `storage`, as the app would have saved it. */
export function writeStoredData(storage: KeyValueStorage, data: StoredData): Promise<void> {
  return storage.setMany(encodeStoredData(data));
}
