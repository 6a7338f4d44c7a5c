import type { Ingredient, IngredientAmount, RecipeRecord } from '../../../src/domain/catalogue';
import { INGREDIENTS, RECIPES } from '../../support/catalogue';

// Indexed, because the model looks up hundreds of ids after each step.
export const INGREDIENTS_BY_ID: Record<string, Ingredient> = Object.fromEntries(
  INGREDIENTS.map(ingredient => [ingredient.id, ingredient]),
);
export const RECIPES_BY_ID: Record<string, RecipeRecord> = Object.fromEntries(
  RECIPES.map(recipe => [recipe.id, recipe]),
);

/** The sum of grams times `field` over `amounts`. */
export function sumField(
  amounts: IngredientAmount[],
  field: 'kcalPer100g' | 'proteinPer100g' | 'pricePerKgEur',
): number {
  return amounts.reduce(
    (sum, { ingredientId, grams }) => sum + grams * INGREDIENTS_BY_ID[ingredientId][field],
    0,
  );
}
