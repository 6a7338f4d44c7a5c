import { KCAL_TARGET_RULE } from '../numberInput';
import type { Intake } from '../planEntry';
import { clampNumber } from '../rounding';
import { PORTION_RANGE } from '../scaling';
import type { OpenSlot } from './openSlots';
import type { Variant } from './recipeProfile';
import type { Target } from './target';

/** The size of one meal and the range in which it may change. Kcal include boosters. */
export interface Portion {
  kcal: number;
  minKcal: number;
  maxKcal: number;
  proteinPerKcal: number;
}

/** The allowed portion nearest to `openSlot.idealKcal`, or null when even the smallest is too big. */
export function createPortion(variant: Variant, openSlot: OpenSlot): Portion | null {
  const { kcalPerServing } = variant.recipe;
  const minScale = Math.max(PORTION_RANGE.min, KCAL_TARGET_RULE.min / kcalPerServing);
  const maxScale = Math.min(openSlot.maxScale, KCAL_TARGET_RULE.max / kcalPerServing);
  const minKcal = variant.kcal * minScale;
  const maxKcal = Math.min(variant.kcal * maxScale, openSlot.maxKcal);
  if (minKcal > maxKcal) return null;
  const kcal = clampNumber(openSlot.idealKcal, minKcal, maxKcal);
  return { kcal, minKcal, maxKcal, proteinPerKcal: variant.proteinPerKcal };
}

export function sumPortions(portions: readonly Portion[]): Intake {
  let kcal = 0;
  let protein = 0;
  portions.forEach(portion => {
    kcal += portion.kcal;
    protein += portion.kcal * portion.proteinPerKcal;
  });
  return { kcal, protein };
}

/** Moves every portion by the same fraction of its range, until the total is nearest to `kcal`. */
function spreadKcal(portions: readonly Portion[], kcal: number): Portion[] {
  const missingKcal = kcal - sumPortions(portions).kcal;
  const getRange = (portion: Portion) =>
    (missingKcal > 0 ? portion.maxKcal : portion.minKcal) - portion.kcal;
  const totalRange = portions.reduce((sum, portion) => sum + getRange(portion), 0);
  const fraction = totalRange === 0 ? 0 : Math.min(1, missingKcal / totalRange);
  return portions.map(portion => ({
    ...portion,
    kcal: portion.kcal + getRange(portion) * fraction,
  }));
}

/**
 * The kcal of `portion` when the day has the most protein (`direction` 1) or the least (-1) that
 * `totalKcal` allows: all portions start at their minimum and grow in order of protein density.
 */
function getExtremeKcal(
  portion: Portion,
  portions: readonly Portion[],
  totalKcal: number,
  direction: 1 | -1,
): number {
  let kcal = totalKcal;
  let precedesOther = false;
  for (const other of portions) {
    if (other === portion) {
      precedesOther = true;
    } else {
      const densityDifference = (other.proteinPerKcal - portion.proteinPerKcal) * direction;
      kcal -=
        densityDifference > 0 || (densityDifference === 0 && !precedesOther)
          ? other.maxKcal
          : other.minKcal;
    }
  }
  return clampNumber(kcal, portion.minKcal, portion.maxKcal);
}

/** Resizes `portions` to meet `target`, or to come as near as their ranges allow. Kcal come first. */
export function solvePortions(portions: readonly Portion[], target: Target): Portion[] {
  const balanced = spreadKcal(portions, target.kcal);
  const { protein } = sumPortions(balanced);
  const proteinChange = clampNumber(protein, target.minProtein, target.maxProtein) - protein;
  if (proteinChange === 0) return balanced;

  // Protein is linear in the portions, so interpolating towards the extreme meets it exactly.
  const direction = proteinChange > 0 ? 1 : -1;
  const totalKcal = proteinChange > 0 ? target.maxKcal : target.minKcal;
  const getStep = (portion: Portion) =>
    getExtremeKcal(portion, balanced, totalKcal, direction) - portion.kcal;
  const maxChange = balanced.reduce((sum, item) => sum + getStep(item) * item.proteinPerKcal, 0);
  const fraction = maxChange === 0 ? 0 : clampNumber(proteinChange / maxChange, 0, 1);
  return balanced.map(portion => ({
    ...portion,
    kcal: portion.kcal + getStep(portion) * fraction,
  }));
}
