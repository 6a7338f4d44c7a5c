import type { Catalogue, Category, Recipe } from '../catalogue';
import { hasExcludedIngredient } from '../diet';
import type { Slot } from '../planEntry';
import type { RandomSource } from '../random';
import { SLOT_CATEGORIES } from './limits';
import { getRecipeProfile } from './recipeProfile';
import type { RecipeProfile } from './recipeProfile';
import type { RecencyScorer } from './rotation';
import type { PlannerRequest } from './types';

/** A recipe that the exclusions allow. All scores are penalty points, so lower is better. */
export interface Candidate {
  recipe: Recipe;
  profile: RecipeProfile;
  /** The part of the score that is independent of the other meals. */
  baseScore: number;
  /** What `baseScore` was lowered by for a favourite. It applies to the first use in a week only. */
  favouriteBonus: number;
}

/** Points per euro that 1000 kcal of the recipe cost, in proportion to the size of the meal. */
const COST_POINTS: Record<Category, number> = { breakfast: 5, main: 6.5, dessert: 2, snack: 2 };
const MAX_RANDOM_POINTS = 16;
/** Most random points are small, but a few are large enough to leave even the cheapest recipe out. */
const RANDOM_EXPONENT = 3;
/** Outweighs most differences in cost. */
const FAVOURITE_BONUS_POINTS = 50;

/** The allowed recipes that suit `slot`, by ascending `baseScore`. */
export function listCandidates(
  slot: Slot,
  { excludedIngredientIds, favouriteRecipeIds }: PlannerRequest,
  catalogue: Catalogue,
  random: RandomSource,
  scoreRecency?: RecencyScorer,
): Candidate[] {
  const categories = SLOT_CATEGORIES[slot];
  return catalogue.recipes
    .filter(recipe => categories.includes(recipe.category))
    .filter(recipe => !hasExcludedIngredient(recipe.ingredients, excludedIngredientIds))
    .map(recipe => getRecipeProfile(recipe, catalogue.ingredientsById))
    .sort((first, second) => first.costEurPerKcal - second.costEurPerKcal)
    .map((profile, costRank) => {
      const { recipe } = profile.plain;
      const favouriteBonus = favouriteRecipeIds.has(recipe.id) ? FAVOURITE_BONUS_POINTS : 0;
      const baseScore =
        profile.costEurPerKcal * 1000 * COST_POINTS[recipe.category] +
        random() ** RANDOM_EXPONENT * MAX_RANDOM_POINTS +
        (scoreRecency?.(recipe, costRank) ?? 0) -
        favouriteBonus;
      return { recipe, profile, baseScore, favouriteBonus };
    })
    .sort((first, second) => first.baseScore - second.baseScore);
}
