// Resolves `ingredientId:cut` references against the food library.
import type { FoodReference } from './dish';
import type { Food } from './food';
import { FOODS } from './foods';

export const getIngredientId = (reference: FoodReference): string => reference.split(':')[0];

export function lookUpFood(reference: FoodReference): Food | undefined {
  const [ingredientId, cut] = reference.split(':');
  const cuts = FOODS[ingredientId] ?? {};
  return cut ? cuts[cut] : Object.values(cuts)[0];
}

export function findFood(reference: FoodReference): Food {
  const food = lookUpFood(reference);
  if (food) return food;
  const cuts = Object.keys(FOODS[getIngredientId(reference)] ?? {});
  throw new Error(
    `Unknown food reference "${reference}"; known cuts: ${cuts.join(', ') || 'none'}`,
  );
}
