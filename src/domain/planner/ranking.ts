import type { Candidate } from './candidates';
import type { Batch, Choice } from './draft';
import { createRecipeScorer, scoreNewIngredients } from './recipeScore';
import type { SearchContext } from './recipeScore';
import { createVariantScorer } from './variantScore';

export interface ScoredChoice extends Choice {
  score: number;
}

const BOOSTER_POINTS = 2;

/** Returns a function that finds the best variant of a candidate that scores below `scoreLimit`. */
function createChoiceFinder(
  { meals }: Batch,
  context: SearchContext,
): (candidate: Candidate, scoreLimit: number) => ScoredChoice | null {
  const scoreRecipe = createRecipeScorer(meals, context);
  const variantScorers = meals.map(createVariantScorer);

  return (candidate, scoreLimit) => {
    const recipeScore = scoreRecipe(candidate);
    let best: ScoredChoice | null = null;
    let limit = scoreLimit;
    for (const variant of candidate.variants) {
      let score = recipeScore + variant.boosters.length * BOOSTER_POINTS;
      // Later variants have at least as many boosters.
      if (score >= limit) break;
      score += scoreNewIngredients(variant.boosters, context.usage);
      for (const scoreVariant of variantScorers) {
        if (score < limit) score += scoreVariant(variant, limit - score);
      }
      if (score < limit) {
        best = { candidate, variant, score };
        limit = score;
      }
    }
    return best;
  };
}

/** Up to `count` choices of different recipes for `batch`, best first. Its meals must be empty. */
export function rankChoices(batch: Batch, count: number, context: SearchContext): ScoredChoice[] {
  const findChoice = createChoiceFinder(batch, context);
  let ranking: ScoredChoice[] = [];
  for (const candidate of batch.candidates) {
    const scoreLimit = ranking[count - 1]?.score ?? Infinity;
    // Candidates ascend by `baseScore`, which no score is below.
    if (candidate.baseScore >= scoreLimit) break;
    const choice = findChoice(candidate, scoreLimit);
    if (choice) ranking = [...ranking, choice].sort((a, b) => a.score - b.score).slice(0, count);
  }
  return ranking;
}
