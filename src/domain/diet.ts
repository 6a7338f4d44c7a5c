import { ALLERGENS, ANIMAL_SOURCES } from './catalogue';
import type {
  Allergen,
  AnimalSource,
  Ingredient,
  IngredientAmount,
  IngredientsById,
} from './catalogue';

export const DIETS = ['any', 'vegetarian', 'vegan', 'pescatarian', 'noPork'] as const;
export type Diet = (typeof DIETS)[number];

export interface DietPreferences {
  diet: Diet;
  excludedAllergens: Allergen[];
  dislikedIngredientIds: string[];
}

// Rennet comes from slaughtered calves, so it is excluded together with meat.
const MEAT_SOURCES: AnimalSource[] = ['poultry', 'beef', 'lamb', 'pork', 'rennet'];

const EXCLUDED_SOURCES: Record<Diet, readonly AnimalSource[]> = {
  any: [],
  vegetarian: [...MEAT_SOURCES, 'fish', 'shellfish'],
  vegan: ANIMAL_SOURCES,
  pescatarian: MEAT_SOURCES,
  noPork: ['pork'],
};

function isIngredientExcluded(ingredient: Ingredient, preferences: DietPreferences): boolean {
  return (
    ingredient.animalSources.some(source => EXCLUDED_SOURCES[preferences.diet].includes(source)) ||
    ingredient.allergens.some(allergen => preferences.excludedAllergens.includes(allergen)) ||
    preferences.dislikedIngredientIds.includes(ingredient.id)
  );
}

export function findExcludedIngredientIds(
  ingredients: readonly Ingredient[],
  preferences: DietPreferences,
): ReadonlySet<string> {
  const excluded = ingredients.filter(ingredient => isIngredientExcluded(ingredient, preferences));
  return new Set(excluded.map(ingredient => ingredient.id));
}

export function hasExcludedIngredient(
  amounts: readonly IngredientAmount[],
  excludedIngredientIds: ReadonlySet<string>,
): boolean {
  return amounts.some(amount => excludedIngredientIds.has(amount.ingredientId));
}

/** In the order of `ALLERGENS`. */
export function listAllergens(
  amounts: readonly IngredientAmount[],
  ingredientsById: IngredientsById,
): Allergen[] {
  const present = amounts.flatMap(
    amount => ingredientsById.get(amount.ingredientId)?.allergens ?? [],
  );
  return ALLERGENS.filter(allergen => present.includes(allergen));
}
