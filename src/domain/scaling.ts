import type { Booster, IngredientAmount, Recipe } from './catalogue';
import { clampNumber, removeFloatError, roundNumber } from './rounding';

export const PORTION_RANGE = { min: 0.5, max: 4, step: 0.5 } as const;

export interface Serving {
  /** Unrounded. */
  scale: number;
  boosterIds: string[];
}

export function getNearestPortionStep(scale: number): number {
  const { min, max, step } = PORTION_RANGE;
  return clampNumber(roundNumber(scale / step) * step, min, max);
}

/** Whether the portion slider can show `scale`. Any other scale opens as a calorie target. */
export function isPortionStep(scale: number): boolean {
  return getNearestPortionStep(scale) === removeFloatError(scale);
}

export function isSameServing(first: Serving, second: Serving): boolean {
  return (
    first.scale === second.scale &&
    first.boosterIds.length === second.boosterIds.length &&
    first.boosterIds.every(id => second.boosterIds.includes(id))
  );
}

export function getScaleForKcalTarget(recipe: Recipe, kcalTarget: number): number {
  return kcalTarget / recipe.kcalPerServing;
}

export function getKcalTargetForScale(recipe: Recipe, scale: number): number {
  return roundNumber(recipe.kcalPerServing * scale);
}

/** Returns one amount per ingredient, in order of first appearance. */
export function sumAmounts(amounts: readonly IngredientAmount[]): IngredientAmount[] {
  const gramsById = new Map<string, number>();
  for (const { ingredientId, grams } of amounts) {
    gramsById.set(ingredientId, (gramsById.get(ingredientId) ?? 0) + grams);
  }
  return Array.from(gramsById, ([ingredientId, grams]) => ({ ingredientId, grams }));
}

export function getChosenBoosters(recipe: Recipe, boosterIds: readonly string[]): Booster[] {
  return recipe.boosters.filter(({ id }) => boosterIds.includes(id));
}

/** The amounts at scale 1. A booster can repeat an ingredient of `recipe`. */
export function listServingAmounts(recipe: Recipe, boosterIds: string[]): IngredientAmount[] {
  return recipe.ingredients.concat(getChosenBoosters(recipe, boosterIds));
}

/** The unrounded grams of `recipe` and its chosen boosters, one amount per ingredient. */
export function scaleIngredients(
  recipe: Recipe,
  { scale, boosterIds }: Serving,
): IngredientAmount[] {
  return sumAmounts(listServingAmounts(recipe, boosterIds)).map(({ ingredientId, grams }) => ({
    ingredientId,
    grams: grams * scale,
  }));
}

/** The nearest half piece below two pieces and the nearest whole piece above, or null under a half. */
export function countPieces(grams: number, gramsPerPiece: number | undefined): number | null {
  if (gramsPerPiece === undefined) return null;
  const exactCount = grams / gramsPerPiece;
  const pieceCount = exactCount < 2 ? roundNumber(exactCount * 2) / 2 : roundNumber(exactCount);
  return pieceCount > 0 ? pieceCount : null;
}
