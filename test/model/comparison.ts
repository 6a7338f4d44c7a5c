import type { Facts } from './reference/model';

// The app and the model add the same grams in different orders.
const TOLERANCE = 1e-6;

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/**
 * Describes the first difference, or returns null. Unlike `toEqual`, it allows float error and is
 * fast enough to run after every step.
 */
export function findDifference(actual: unknown, expected: unknown): string | null {
  if (actual === expected) return null;
  if (typeof actual === 'number' && typeof expected === 'number') {
    if (Math.abs(actual - expected) <= TOLERANCE) return null;
  }
  if (!isObject(actual) || !isObject(expected)) {
    return ` is ${JSON.stringify(actual)}; expected ${JSON.stringify(expected)}`;
  }
  for (const key in expected) {
    const difference = findDifference(actual[key], expected[key]);
    if (difference) return `.${key}${difference}`;
  }
  for (const key in actual) {
    if (!(key in expected)) return `.${key} is ${JSON.stringify(actual[key])}; expected no value`;
  }
  return null;
}

function sortByKey<Item>(items: Item[], getKey: (item: Item) => string): Item[] {
  const keyedItems = items.map(item => ({ item, key: getKey(item) }));
  keyedItems.sort(
    (first, second) => Number(first.key > second.key) - Number(first.key < second.key),
  );
  return keyedItems.map(({ item }) => item);
}

/** The sort is stable, so the order of a day's entries and of a week's own items is compared. */
export function sortFacts(facts: Facts): Facts {
  return {
    ...facts,
    entries: sortByKey(facts.entries, entry => entry.date),
    highDays: sortByKey(facts.highDays, date => date),
    ticks: sortByKey(facts.ticks, tick => tick.weekStart + tick.ingredientId),
    customItems: sortByKey(facts.customItems, item => item.weekStart),
    cookLogs: sortByKey(facts.cookLogs, log => log.date + log.recipeId),
    weights: sortByKey(facts.weights, weight => weight.date),
  };
}
