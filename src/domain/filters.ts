import type { Recipe } from './catalogue';

export const BULK_KCAL_RANGE = { min: 650, max: 949 } as const;

/** In chip order. Ids are stored in the settings, so they are permanent. */
export const FILTER_IDS = [
  'under500Kcal',
  'highProtein',
  'quick',
  'fewIngredients',
  'lowCost',
  'eatenCold',
  'breakfast',
  'lightDessert',
  'bulk',
] as const;
export type FilterId = (typeof FILTER_IDS)[number];

const FILTER_PREDICATES: Record<FilterId, (recipe: Recipe) => boolean> = {
  under500Kcal: recipe => recipe.kcalPerServing < 500,
  highProtein: recipe => recipe.proteinPerServing >= 50,
  quick: recipe => recipe.minutes <= 20,
  fewIngredients: recipe => recipe.ingredients.length <= 5,
  lowCost: recipe => recipe.costPerServingEur < 3,
  eatenCold: recipe => recipe.eatenCold,
  breakfast: recipe => recipe.category === 'breakfast',
  lightDessert: recipe => recipe.category === 'dessert' && recipe.kcalPerServing < 300,
  bulk: recipe =>
    recipe.isBulk &&
    recipe.kcalPerServing >= BULK_KCAL_RANGE.min &&
    recipe.kcalPerServing <= BULK_KCAL_RANGE.max,
};

export function matchesFilters(recipe: Recipe, filterIds: readonly FilterId[]): boolean {
  return filterIds.every(filterId => FILTER_PREDICATES[filterId](recipe));
}
