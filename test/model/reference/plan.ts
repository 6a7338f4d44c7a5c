import type { IngredientAmount } from '../../../src/domain/catalogue';
import type { PlanEntry, QuickMeal } from '../../../src/domain/planEntry';
import { addDays, getMonday } from './calendar';
import { RECIPES_BY_ID } from './catalogue';
import { isPro } from './model';
import type { Facts, Model, Tick } from './model';

const MAX_ENTRIES_PER_DAY = 6;
const MAX_RECENT_QUICK_MEALS = 8;

export interface Edit {
  removed: PlanEntry[];
  added: PlanEntry[];
}

export function listWeekEntries({ entries }: Facts, monday: string): PlanEntry[] {
  const sunday = addDays(monday, 6);
  return entries.filter(({ date }) => date >= monday && date <= sunday);
}

export function listAmounts(entry: PlanEntry): IngredientAmount[] {
  if (entry.kind === 'quick') return [];
  const { ingredients, boosters } = RECIPES_BY_ID[entry.recipeId];
  return [...ingredients, ...boosters.filter(({ id }) => entry.boosterIds.includes(id))].map(
    ({ ingredientId, grams }) => ({ ingredientId, grams: grams * entry.scale }),
  );
}

export function sumWeekGrams(facts: Facts, monday: string): Record<string, number> {
  const gramsById: Record<string, number> = {};
  for (const { ingredientId, grams } of listWeekEntries(facts, monday).flatMap(listAmounts)) {
    gramsById[ingredientId] = (gramsById[ingredientId] ?? 0) + grams;
  }
  return gramsById;
}

export function hasCapacity(entries: PlanEntry[], date: string): boolean {
  return entries.filter(entry => entry.date === date).length < MAX_ENTRIES_PER_DAY;
}

export function findRejectionStatus(
  model: Model,
  { removed, added }: Edit,
): 'readOnly' | 'dayFull' | null {
  if (!isPro(model)) return 'readOnly';
  const entries = model.facts.entries.filter(entry => !removed.some(({ id }) => id === entry.id));
  for (const entry of added) {
    if (!hasCapacity(entries, entry.date)) return 'dayFull';
    entries.push(entry);
  }
  return null;
}

function recordQuickMeal(facts: Facts, { kind, name, kcal, protein }: QuickMeal): void {
  const others = facts.recentQuickMeals.filter(
    meal => meal.name.toLowerCase() !== name.toLowerCase(),
  );
  facts.recentQuickMeals = [{ kind, name, kcal, protein }, ...others].slice(
    0,
    MAX_RECENT_QUICK_MEALS,
  );
}

/** Returns the ticks that the edit drops, because their ingredient leaves their week. */
export function applyEdit(facts: Facts, { removed, added }: Edit): Tick[] {
  // An entry that is edited within its day keeps its index.
  const keptEntries = facts.entries.flatMap(entry =>
    removed.some(({ id }) => id === entry.id)
      ? added.filter(({ id, date }) => id === entry.id && date === entry.date)
      : entry,
  );
  facts.entries = [...keptEntries, ...added.filter(entry => !keptEntries.includes(entry))];
  for (const entry of added) if (entry.kind === 'quick') recordQuickMeal(facts, entry);

  const droppedTicks = [...new Set(removed.map(({ date }) => getMonday(date)))].flatMap(monday => {
    const gramsById = sumWeekGrams(facts, monday);
    return facts.ticks.filter(tick => tick.weekStart === monday && !gramsById[tick.ingredientId]);
  });
  facts.ticks = facts.ticks.filter(tick => !droppedTicks.includes(tick));
  return droppedTicks;
}
