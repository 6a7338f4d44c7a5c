import { isOnTarget, scoreImbalance, scoreMiss } from './dayScore';
import { listOtherPortions } from './draft';
import type { MealDraft } from './draft';
import { createPortion, sumPortions } from './portion';
import type { Variant } from './recipeProfile';

/** Scores the nutrition of one day with a variant substituted for one of its meals. */
export interface VariantScorer {
  /** Returns the score, or any value of at least `scoreLimit` once the score reaches it. */
  scoreVariant: (variant: Variant, scoreLimit: number) => number;
  /** Boosters add kcal, so they help a `plain` recipe that is too small or too rich in protein. */
  canUseBoosters: (plain: Variant) => boolean;
}

const USUAL_SCALE_RANGE = { min: 0.75, max: 1.5 };
// Per unit of scale below and above `USUAL_SCALE_RANGE`.
const SMALL_SCALE_POINTS = 18;
const LARGE_SCALE_POINTS = 7;

function scoreScale(scale: number): number {
  const { min, max } = USUAL_SCALE_RANGE;
  if (scale < min) return (min - scale) * SMALL_SCALE_POINTS;
  return scale > max ? (scale - max) * LARGE_SCALE_POINTS : 0;
}

export function createVariantScorer(meal: MealDraft): VariantScorer {
  const { openSlot } = meal;
  const { target } = meal.day;
  const otherPortions = listOtherPortions(meal);
  const otherIntake = sumPortions(otherPortions);

  const scoreVariant = (variant: Variant, scoreLimit: number) => {
    const portion = createPortion(variant, openSlot);
    if (!portion) return Infinity;
    const intake = {
      kcal: otherIntake.kcal + portion.kcal,
      protein: otherIntake.protein + portion.kcal * portion.proteinPerKcal,
    };
    const score = scoreImbalance(intake, target) + scoreScale(portion.kcal / variant.kcal);
    if (score >= scoreLimit || isOnTarget(intake, target)) return score;
    return score + scoreMiss(otherPortions.concat(portion), target);
  };

  const neededKcal = target.kcal - otherIntake.kcal;
  const canUseBoosters = (plain: Variant) =>
    neededKcal > plain.kcal * USUAL_SCALE_RANGE.max ||
    otherIntake.protein + neededKcal * plain.proteinPerKcal > target.preferredMaxProtein;

  return { scoreVariant, canUseBoosters };
}
