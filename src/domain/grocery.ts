import type { Catalogue, Ingredient, IngredientAmount } from './catalogue';
import { calculateCostEur } from './nutrition';
import { getMealAmounts, sumMealGrams } from './planEntry';
import type { PlanEntry } from './planEntry';
import { roundNumber } from './rounding';

export interface GroceryRow extends IngredientAmount {
  ingredient: Ingredient;
  /** Unrounded. */
  costEur: number;
}

export interface GroceryPartition {
  rowsToBuy: GroceryRow[];
  atHomeRows: GroceryRow[];
  /** The cost of `rowsToBuy`, rounded to €0.10. */
  totalEur: number;
}

export interface IngredientUse {
  entry: PlanEntry;
  grams: number;
}

/** One row per ingredient, recipes and boosters together, with unrounded grams. */
export function buildGroceryRows(
  entries: readonly PlanEntry[],
  catalogue: Catalogue,
): GroceryRow[] {
  const rows: GroceryRow[] = [];
  sumMealGrams(entries, catalogue).forEach((grams, ingredientId) => {
    const ingredient = catalogue.ingredientsById.get(ingredientId);
    if (!ingredient) return;
    const costEur = calculateCostEur([{ ingredientId, grams }], catalogue.ingredientsById);
    rows.push({ ingredientId, grams, ingredient, costEur });
  });
  return rows;
}

/** Rounded to €0.10. */
function estimateTotalEur(rows: readonly GroceryRow[]): number {
  const totalEur = rows.reduce((sum, row) => sum + row.costEur, 0);
  return roundNumber(totalEur, 1);
}

/** Separates the rows of `atHomeIngredientIds`, which the total omits. Keeps the order of `rows`. */
export function partitionGroceryRows(
  rows: readonly GroceryRow[],
  atHomeIngredientIds: readonly string[],
): GroceryPartition {
  const isAtHome = (row: GroceryRow): boolean => atHomeIngredientIds.includes(row.ingredientId);
  const rowsToBuy = rows.filter(row => !isAtHome(row));
  return { rowsToBuy, atHomeRows: rows.filter(isAtHome), totalEur: estimateTotalEur(rowsToBuy) };
}

/** The whole grams by which a row has grown since it was ticked; 0 when it is not ticked. */
export function getMissingGrams(grams: number, tickedGrams: number | undefined): number {
  if (tickedGrams === undefined || tickedGrams >= grams) return 0;
  return roundNumber(grams) - roundNumber(tickedGrams);
}

/** The entries that need `ingredientId`, by date. */
export function listIngredientUses(
  ingredientId: string,
  entries: readonly PlanEntry[],
  catalogue: Catalogue,
): IngredientUse[] {
  return entries
    .flatMap(entry =>
      getMealAmounts(entry, catalogue)
        .filter(amount => amount.ingredientId === ingredientId)
        .map(({ grams }) => ({ entry, grams })),
    )
    .sort((first, second) => first.entry.date.localeCompare(second.entry.date));
}
