import type { RecipeRecord } from '../../../src/domain/catalogue';
import type { PlanEntry, QuickMeal, RecipeMeal, Slot } from '../../../src/domain/planEntry';
import { getCardKcal, RECIPES } from '../../support/catalogue';
import { addDays } from '../reference/calendar';
import { listWeekEntries } from '../reference/plan';
import type { Simulation } from '../simulation';

/** Few recipes, so that entries often share a cook log or an ingredient. */
export const COMMON_RECIPES = RECIPES.filter((_, index) => index % 40 === 0);

export const NAMES = [
  'Shake',
  'shake',
  'Döner',
  'Café "crème"',
  '寿司 🍣',
  'a\\b',
  'x'.repeat(80),
  'deleted',
  '12',
  'Pizza',
];

/** Both bounds are included. */
export function pickInteger({ random }: Simulation, min: number, max: number): number {
  return min + Math.floor(random() * (max - min + 1));
}

export function pickItem<Item>(simulation: Simulation, items: readonly Item[]): Item {
  return items[pickInteger(simulation, 0, items.length - 1)];
}

export function pickSlot(simulation: Simulation): Slot {
  return pickItem<Slot>(simulation, ['breakfast', 'lunch', 'dinner', 'snack']);
}

/** Today, tomorrow, or a day in or just outside the selected week. */
export function pickDate(simulation: Simulation): string {
  const { today, selectedWeek } = simulation.model;
  return simulation.random() < 0.3
    ? addDays(today, pickInteger(simulation, 0, 1))
    : addDays(selectedWeek, pickInteger(simulation, -1, 7));
}

export function pickRecipeMeal(simulation: Simulation, recipe: RecipeRecord): RecipeMeal {
  const portions = pickInteger(simulation, 1, 8) / 2;
  const targetScale = pickInteger(simulation, 100, 3000) / getCardKcal(recipe);
  return {
    kind: 'recipe',
    recipeId: recipe.id,
    scale: pickItem(simulation, [portions, targetScale]),
    boosterIds: recipe.boosters.filter(() => simulation.random() < 0.3).map(({ id }) => id),
  };
}

export function pickQuickMeal(simulation: Simulation): QuickMeal {
  return {
    kind: 'quick',
    name: pickItem(simulation, NAMES),
    kcal: pickInteger(simulation, 1, 3000),
    protein: pickInteger(simulation, 0, 3000) / 10,
  };
}

export function listVisibleEntries({ model }: Simulation): PlanEntry[] {
  return listWeekEntries(model.facts, model.selectedWeek);
}

export function hasVisibleEntry(simulation: Simulation): boolean {
  return listVisibleEntries(simulation).length > 0;
}

/** Favours entries that are undoable or due soon, to exercise interactions between steps. */
export function pickVisibleEntry(simulation: Simulation): PlanEntry {
  const { model, undo } = simulation;
  const entries = listVisibleEntries(simulation);
  const editedEntries = entries.filter(entry => undo?.edit.added.some(({ id }) => id === entry.id));
  const dueDates = [model.today, addDays(model.today, 1)];
  const dueEntries = entries.filter(({ date }) => dueDates.includes(date));
  const groups = [entries, editedEntries, dueEntries].filter(group => group.length > 0);
  return pickItem(simulation, pickItem(simulation, groups));
}
