import { isOnTarget, scoreImbalance, scoreMiss } from './dayScore';
import { listPortions } from './draft';
import type { MealDraft } from './draft';
import { createPortion, sumPortions } from './portion';
import type { Variant } from './recipeProfile';
import { getDistanceToRange } from './target';

/** Returns the score, or any value of at least `scoreLimit` once the score reaches it. */
export type VariantScorer = (variant: Variant, scoreLimit: number) => number;

const USUAL_SCALE_RANGE = { min: 0.75, max: 1.5 };
/** Per unit of scale outside `USUAL_SCALE_RANGE`. */
const UNUSUAL_SCALE_POINTS = 8;

/** Returns a function that scores the nutrition of the day of `meal` with a variant in its place. */
export function createVariantScorer(meal: MealDraft): VariantScorer {
  const { target, meals } = meal.day;
  const otherPortions = listPortions(meals.filter(other => other !== meal));
  const otherIntake = sumPortions(otherPortions);

  return (variant, scoreLimit) => {
    const portion = createPortion(variant, meal.openSlot);
    if (!portion) return Infinity;
    const intake = {
      kcal: otherIntake.kcal + portion.kcal,
      protein: otherIntake.protein + portion.kcal * portion.proteinPerKcal,
    };
    const scale = portion.kcal / variant.kcal;
    const score =
      scoreImbalance(intake, target) +
      getDistanceToRange(scale, USUAL_SCALE_RANGE.min, USUAL_SCALE_RANGE.max) *
        UNUSUAL_SCALE_POINTS;
    if (score >= scoreLimit || isOnTarget(intake, target)) return score;
    return score + scoreMiss(otherPortions.concat(portion), target);
  };
}
