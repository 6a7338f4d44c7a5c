import type { Catalogue, Category, IngredientAmount } from './catalogue';
import type { DateKey } from './dates';
import { calculateMacros } from './nutrition';
import { listServingAmounts, scaleIngredients } from './scaling';
import type { Serving } from './scaling';

/** In the order in which a day lists them. */
export const SLOTS = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
export type Slot = (typeof SLOTS)[number];

export const MAX_ENTRIES_PER_DAY = 6;

export interface PlanPosition {
  date: DateKey;
  slot: Slot;
}

export interface RecipeMeal extends Serving {
  kind: 'recipe';
  recipeId: string;
}

/** Food from outside the catalogue. It adds no groceries and no streak. */
export interface QuickMeal {
  kind: 'quick';
  name: string;
  kcal: number;
  protein: number;
}

export type Meal = RecipeMeal | QuickMeal;

interface EntryState extends PlanPosition {
  id: string;
  cooked: boolean;
  /** Set on a cooked recipe entry: the date of its cook log, which can precede `date`. */
  cookLogDate?: DateKey;
}

export type RecipeEntry = RecipeMeal & EntryState;
export type QuickEntry = QuickMeal & EntryState;
export type PlanEntry = RecipeEntry | QuickEntry;

/** Locates an entry: the date selects the week, and the id the entry. */
export type EntryReference = Pick<PlanEntry, 'id' | 'date'>;

export interface Intake {
  kcal: number;
  protein: number;
}

/** Creates an uncooked entry. When `meal` is itself an entry, this makes a copy of it. */
export function createPlanEntry(id: string, meal: Meal, { date, slot }: PlanPosition): PlanEntry {
  const entryState = { id, date, slot, cooked: false };
  if (meal.kind === 'quick') {
    return {
      kind: 'quick',
      name: meal.name,
      kcal: meal.kcal,
      protein: meal.protein,
      ...entryState,
    };
  }
  const { recipeId, scale, boosterIds } = meal;
  return { kind: 'recipe', recipeId, scale, boosterIds, ...entryState };
}

/** Returns `target` with the cooked mark of `source`, unless they are of different recipes. */
export function copyCookedMark(source: PlanEntry, target: PlanEntry): PlanEntry {
  const getRecipeId = (entry: PlanEntry): string | null =>
    entry.kind === 'recipe' ? entry.recipeId : null;
  if (getRecipeId(source) !== getRecipeId(target)) return target;
  const marked = { ...createPlanEntry(target.id, target, target), cooked: source.cooked };
  return source.cookLogDate ? { ...marked, cookLogDate: source.cookLogDate } : marked;
}

/** Empty for a quick meal, and for a recipe id that the catalogue lacks. */
export function getMealAmounts(meal: Meal, catalogue: Catalogue): IngredientAmount[] {
  if (meal.kind === 'quick') return [];
  const recipe = catalogue.recipesById.get(meal.recipeId);
  return recipe ? scaleIngredients(recipe, meal) : [];
}

/** Scales the macros of one serving, which is cheaper than scaling each ingredient. */
function calculateMealIntake(meal: Meal, catalogue: Catalogue): Intake {
  if (meal.kind === 'quick') return meal;
  const recipe = catalogue.recipesById.get(meal.recipeId);
  const amounts = recipe ? listServingAmounts(recipe, meal.boosterIds) : [];
  const { kcal, protein } = calculateMacros(amounts, catalogue.ingredientsById);
  return { kcal: kcal * meal.scale, protein: protein * meal.scale };
}

/** The unrounded grams of `meals` by ingredient id, in order of first appearance. */
export function sumMealGrams(meals: readonly Meal[], catalogue: Catalogue): Map<string, number> {
  const gramsById = new Map<string, number>();
  for (const meal of meals) {
    if (meal.kind === 'quick') continue;
    const recipe = catalogue.recipesById.get(meal.recipeId);
    if (!recipe) continue;
    for (const { ingredientId, grams } of listServingAmounts(recipe, meal.boosterIds)) {
      gramsById.set(ingredientId, (gramsById.get(ingredientId) ?? 0) + grams * meal.scale);
    }
  }
  return gramsById;
}

/** The unrounded total of `meals`. */
export function calculateIntake(meals: readonly Meal[], catalogue: Catalogue): Intake {
  const total: Intake = { kcal: 0, protein: 0 };
  for (const meal of meals) {
    const intake = calculateMealIntake(meal, catalogue);
    total.kcal += intake.kcal;
    total.protein += intake.protein;
  }
  return total;
}

/** In slot order. Entries of one slot keep their order. */
export function getEntriesOnDate<Entry extends PlanPosition>(
  entries: readonly Entry[],
  date: DateKey,
): Entry[] {
  const dayEntries = entries.filter(entry => entry.date === date);
  return SLOTS.flatMap(slot => dayEntries.filter(entry => entry.slot === slot));
}

/** The leading `additions` of each day that fit beside `entries` within the daily limit. */
export function takeEntriesWithinLimit(
  entries: readonly PlanEntry[],
  additions: readonly PlanEntry[],
): PlanEntry[] {
  const accepted: PlanEntry[] = [];
  for (const addition of additions) {
    const entryCount = [...entries, ...accepted].filter(
      ({ date }) => date === addition.date,
    ).length;
    if (entryCount < MAX_ENTRIES_PER_DAY) accepted.push(addition);
  }
  return accepted;
}

/** The slot that Add to plan preselects: a main goes to lunch, or to dinner once lunch is planned. */
export function suggestSlot(category: Category, dayEntries: readonly PlanPosition[]): Slot {
  if (category === 'breakfast') return 'breakfast';
  if (category !== 'main') return 'snack';
  return dayEntries.some(entry => entry.slot === 'lunch') ? 'dinner' : 'lunch';
}
