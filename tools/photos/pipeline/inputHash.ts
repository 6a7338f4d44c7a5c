// The hash of everything that one picture depends on.
import { createHash } from 'node:crypto';
import { getIngredientId, lookUpFood } from '../foodReference';
import type { DishInput } from './buildScene';
import { RENDERER_VERSION } from './quality';

/** Every string value in a description, at any depth. */
function collectStrings(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  return typeof value === 'object' && value !== null
    ? Object.values(value).flatMap(collectStrings)
    : [];
}

/** Ingredients that the description does not name, such as salt, do not affect the hash. */
export function computeInputHash({ dish, grams }: DishInput): string {
  const ingredients = collectStrings(dish)
    .filter(reference => getIngredientId(reference) in grams)
    .map(reference => {
      const food = lookUpFood(reference);
      return [grams[getIngredientId(reference)], food?.gramsPerPiece, food?.revision ?? 0];
    });
  return createHash('sha256')
    .update(JSON.stringify([RENDERER_VERSION, dish, ingredients]))
    .digest('hex')
    .slice(0, 16);
}
