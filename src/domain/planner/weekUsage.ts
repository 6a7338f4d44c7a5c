import type { Catalogue, IngredientAmount, Recipe } from '../catalogue';
import type { DateKey } from '../dates';
import { countDaysBetween, getWeekStart } from '../dates';
import type { PlanEntry, Slot } from '../planEntry';
import { getChosenBoosters } from '../scaling';

/** A recipe in the week, either an existing entry or a planned meal. */
export interface Dish {
  /** Days since the Monday of the week. */
  dayIndex: number;
  slot: Slot;
  recipe: Recipe;
  boosters: readonly IngredientAmount[];
  cooked: boolean;
}

/** What the week uses so far. The search updates it as it adds and removes dishes. */
export interface WeekUsage {
  dishesByDayIndex: Map<number, Dish[]>;
  recipeCounts: Map<string, number>;
  ingredientCounts: Map<string, number>;
}

export function getDayIndex(date: DateKey): number {
  return countDaysBetween(getWeekStart(date), date);
}

export function getDishes(usage: WeekUsage, dayIndex: number): readonly Dish[] {
  return usage.dishesByDayIndex.get(dayIndex) ?? [];
}

function changeCount(counts: Map<string, number>, id: string, change: number): void {
  counts.set(id, (counts.get(id) ?? 0) + change);
}

function changeCounts(usage: WeekUsage, { recipe, boosters }: Dish, change: number): void {
  const changeIngredientCount = ({ ingredientId }: IngredientAmount) =>
    changeCount(usage.ingredientCounts, ingredientId, change);
  changeCount(usage.recipeCounts, recipe.id, change);
  recipe.ingredients.forEach(changeIngredientCount);
  boosters.forEach(changeIngredientCount);
}

export function addDish(usage: WeekUsage, dish: Dish): void {
  usage.dishesByDayIndex.set(dish.dayIndex, [...getDishes(usage, dish.dayIndex), dish]);
  changeCounts(usage, dish, 1);
}

export function removeDish(usage: WeekUsage, dish: Dish): void {
  const remainingDishes = getDishes(usage, dish.dayIndex).filter(other => other !== dish);
  usage.dishesByDayIndex.set(dish.dayIndex, remainingDishes);
  changeCounts(usage, dish, -1);
}

export function createWeekUsage(entries: readonly PlanEntry[], catalogue: Catalogue): WeekUsage {
  const usage: WeekUsage = {
    dishesByDayIndex: new Map(),
    recipeCounts: new Map(),
    ingredientCounts: new Map(),
  };
  for (const entry of entries) {
    if (entry.kind !== 'recipe') continue;
    const recipe = catalogue.recipesById.get(entry.recipeId);
    if (!recipe) continue;
    addDish(usage, {
      dayIndex: getDayIndex(entry.date),
      slot: entry.slot,
      recipe,
      boosters: getChosenBoosters(recipe, entry.boosterIds),
      cooked: entry.cooked,
    });
  }
  return usage;
}
