import type { RecipeMeal, Slot } from '../planEntry';
import { clampNumber, removeFloatError, roundNumber } from '../rounding';
import { getScaleForKcalTarget, PORTION_RANGE } from '../scaling';
import { solvePortions, sumPortions } from './portion';
import type { Portion } from './portion';
import type { Variant } from './recipeProfile';
import { getDistanceToRange } from './target';
import type { Target } from './target';

export interface SizedVariant {
  slot: Slot;
  variant: Variant;
  portion: Portion;
}

/** A portion changes by at most this fraction to become a round figure. */
const MAX_ROUNDING_CHANGE = 0.12;
const KCAL_TARGET_STEP = 10;

/** The recipe's own kcal, as in the calorie target field, for a portion of `kcal` with boosters. */
function getKcalTarget(variant: Variant, kcal: number): number {
  return removeFloatError((kcal / variant.kcal) * variant.recipe.kcalPerServing);
}

function getPortionKcal(variant: Variant, kcalTarget: number): number {
  return getScaleForKcalTarget(variant.recipe, kcalTarget) * variant.kcal;
}

/** Whole calorie targets near `portion` and inside its range, the roundest first. */
function listRoundKcalTargets(variant: Variant, portion: Portion): number[] {
  const exact = getKcalTarget(variant, portion.kcal);
  const min = Math.max(getKcalTarget(variant, portion.minKcal), exact * (1 - MAX_ROUNDING_CHANGE));
  const max = Math.min(getKcalTarget(variant, portion.maxKcal), exact * (1 + MAX_ROUNDING_CHANGE));
  return [variant.recipe.kcalPerServing * PORTION_RANGE.step, KCAL_TARGET_STEP]
    .map(step => Math.round(exact / step) * step)
    .filter(kcalTarget => Number.isInteger(kcalTarget) && kcalTarget >= min && kcalTarget <= max);
}

function getWholeKcalTarget(variant: Variant, portion: Portion): number {
  return clampNumber(
    roundNumber(getKcalTarget(variant, portion.kcal)),
    Math.ceil(getKcalTarget(variant, portion.minKcal)),
    Math.max(
      Math.ceil(getKcalTarget(variant, portion.minKcal)),
      Math.floor(getKcalTarget(variant, portion.maxKcal)),
    ),
  );
}

function measureMiss(portions: readonly Portion[], target: Target): number {
  const { kcal, protein } = sumPortions(portions);
  return removeFloatError(
    getDistanceToRange(kcal, target.minKcal, target.maxKcal) +
      getDistanceToRange(protein, target.minProtein, target.maxProtein),
  );
}

/** Fixes the portion at `index` to `kcal`, and resizes the others to make up for the change. */
function fixPortion(
  portions: readonly Portion[],
  index: number,
  kcal: number,
  target: Target,
): Portion[] {
  const fixed = portions.map((portion, portionIndex) =>
    portionIndex === index ? { ...portion, kcal, minKcal: kcal, maxKcal: kcal } : portion,
  );
  return solvePortions(fixed, target);
}

/**
 * Scales the meals of one day to `target`. Each in turn takes the roundest calorie target with
 * which the day is no further from `target`.
 */
export function createMeals(
  sizedVariants: readonly SizedVariant[],
  target: Target,
): (RecipeMeal & { slot: Slot })[] {
  let portions = solvePortions(
    sizedVariants.map(({ portion }) => portion),
    target,
  );

  const roundPortion = (variant: Variant, portion: Portion, index: number): number => {
    const miss = measureMiss(portions, target);
    for (const kcalTarget of listRoundKcalTargets(variant, portion)) {
      const resized = fixPortion(portions, index, getPortionKcal(variant, kcalTarget), target);
      if (measureMiss(resized, target) <= miss) {
        portions = resized;
        return kcalTarget;
      }
    }
    const kcalTarget = getWholeKcalTarget(variant, portion);
    portions = fixPortion(portions, index, getPortionKcal(variant, kcalTarget), target);
    return kcalTarget;
  };

  return sizedVariants.map(({ slot, variant, portion }, index) => ({
    kind: 'recipe',
    slot,
    recipeId: variant.recipe.id,
    scale: getScaleForKcalTarget(
      variant.recipe,
      roundPortion(variant, portions[index] ?? portion, index),
    ),
    boosterIds: variant.boosters.map(booster => booster.id),
  }));
}
