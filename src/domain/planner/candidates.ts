import type { Catalogue, Category, Recipe } from '../catalogue';
import { hasExcludedIngredient } from '../diet';
import type { PlanEntry, Slot } from '../planEntry';
import type { RandomSource } from '../random';
import { SLOT_CATEGORIES } from './limits';
import { getRecipeProfile } from './recipeProfile';
import type { RecipeProfile, Variant } from './recipeProfile';
import type { PlannerRequest } from './types';

/** A recipe that the exclusions allow. Scores are penalty points, so lower is better. */
export interface Candidate {
  recipe: Recipe;
  profile: RecipeProfile;
  /** The variants without an excluded booster, by ascending booster count. */
  variants: readonly Variant[];
  /** The part of the score that is independent of the other meals. Never negative. */
  baseScore: number;
}

/** Points per euro that 1000 kcal of the recipe cost, in proportion to the size of the meal. */
const COST_POINTS: Record<Category, number> = {
  breakfast: 1.2,
  main: 1.5,
  dessert: 0.5,
  snack: 0.5,
};
const MAX_RANDOM_POINTS = 8;
const PREVIOUS_WEEK_POINTS = 6;
const NON_FAVOURITE_POINTS = 10;

export function listRecipeIds(entries: readonly PlanEntry[]): string[] {
  return entries.filter(entry => entry.kind === 'recipe').map(entry => entry.recipeId);
}

/** The allowed recipes that suit `slot`, by ascending `baseScore`. */
export function listCandidates(
  slot: Slot,
  request: PlannerRequest,
  previousRecipeIds: ReadonlySet<string>,
  catalogue: Catalogue,
  random: RandomSource,
): Candidate[] {
  const { excludedIngredientIds, favouriteRecipeIds } = request;
  const categories = SLOT_CATEGORIES[slot];
  return catalogue.recipes
    .filter(recipe => categories.includes(recipe.category))
    .filter(recipe => !hasExcludedIngredient(recipe.ingredients, excludedIngredientIds))
    .map(recipe => {
      const profile = getRecipeProfile(recipe, catalogue.ingredientsById);
      const baseScore =
        profile.costEurPerKcal * 1000 * COST_POINTS[recipe.category] +
        random() * MAX_RANDOM_POINTS +
        (previousRecipeIds.has(recipe.id) ? PREVIOUS_WEEK_POINTS : 0) +
        (favouriteRecipeIds.has(recipe.id) ? 0 : NON_FAVOURITE_POINTS);
      const variants = hasExcludedIngredient(recipe.boosters, excludedIngredientIds)
        ? profile.variants.filter(
            ({ boosters }) => !hasExcludedIngredient(boosters, excludedIngredientIds),
          )
        : profile.variants;
      return { recipe, profile, variants, baseScore };
    })
    .sort((first, second) => first.baseScore - second.baseScore);
}
