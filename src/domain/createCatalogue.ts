import type { Catalogue, Ingredient, Recipe, RecipeRecord } from './catalogue';
import { calculateMacros } from './nutrition';
import { roundNumber } from './rounding';

export function createCatalogue(
  ingredients: readonly Ingredient[],
  recipeRecords: readonly RecipeRecord[],
): Catalogue {
  const ingredientsById = new Map(ingredients.map(ingredient => [ingredient.id, ingredient]));
  const recipes = recipeRecords.map((record): Recipe => {
    const { kcal, protein } = calculateMacros(record.ingredients, ingredientsById);
    return {
      ...record,
      kcalPerServing: roundNumber(kcal),
      proteinPerServing: roundNumber(protein),
    };
  });
  const recipesById = new Map(recipes.map(recipe => [recipe.id, recipe]));
  return { ingredients, ingredientsById, recipes, recipesById };
}
