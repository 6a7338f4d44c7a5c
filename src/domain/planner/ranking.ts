import { hasExcludedIngredient } from '../diet';
import type { Candidate } from './candidates';
import type { Batch, Choice } from './draft';
import { getBoostedVariants } from './recipeProfile';
import type { Variant } from './recipeProfile';
import { createRecipeScorer, scoreNewIngredients } from './recipeScore';
import type { SearchContext } from './searchContext';
import { createVariantScorer } from './variantScore';

interface ScoredChoice extends Choice {
  score: number;
}

/** Finds the best variant of `candidate`, or null when none scores below `scoreLimit`. */
type ChoiceFinder = (candidate: Candidate, scoreLimit: number) => ScoredChoice | null;

const BOOSTER_POINTS = 2;

function createChoiceFinder({ meals }: Batch, context: SearchContext): ChoiceFinder {
  const scoreRecipe = createRecipeScorer(meals, context);
  const variantScorers = meals.map(createVariantScorer);
  const addNutritionScore = (initialScore: number, variant: Variant, scoreLimit: number) =>
    variantScorers.reduce(
      (score, scorer) =>
        score < scoreLimit ? score + scorer.scoreVariant(variant, scoreLimit - score) : score,
      initialScore,
    );

  return (candidate, scoreLimit) => {
    const recipeScore = scoreRecipe(candidate);
    if (recipeScore >= scoreLimit) return null;

    const { plain } = candidate.profile;
    const plainScore = addNutritionScore(recipeScore, plain, scoreLimit);
    let best = plainScore < scoreLimit ? { candidate, variant: plain, score: plainScore } : null;
    if (!variantScorers.some(scorer => scorer.canUseBoosters(plain))) return best;

    for (const variant of getBoostedVariants(plain, context.ingredientsById)) {
      const limit = best?.score ?? scoreLimit;
      const minScore = recipeScore + variant.boosters.length * BOOSTER_POINTS;
      // No later variant has fewer boosters.
      if (minScore >= limit) break;
      if (hasExcludedIngredient(variant.boosters, context.excludedIngredientIds)) continue;
      const groceryScore = scoreNewIngredients(variant.boosters, context.usage);
      const score = addNutritionScore(minScore + groceryScore, variant, limit);
      if (score < limit) best = { candidate, variant, score };
    }
    return best;
  };
}

/** Up to `count` choices of different recipes for `batch`, best first. Its meals must be empty. */
export function rankChoices(batch: Batch, count: number, context: SearchContext): Choice[] {
  const findChoice = createChoiceFinder(batch, context);
  let ranking: ScoredChoice[] = [];
  let scoreLimit = Infinity;
  for (const candidate of batch.candidates) {
    // Candidates ascend by `baseScore`, which is a lower bound of their score.
    if (candidate.baseScore >= scoreLimit) break;
    const choice = findChoice(candidate, scoreLimit);
    if (!choice) continue;
    ranking = [...ranking, choice]
      .sort((first, second) => first.score - second.score)
      .slice(0, count);
    scoreLimit = ranking[count - 1]?.score ?? Infinity;
  }
  return ranking;
}
