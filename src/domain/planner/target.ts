import { KCAL_PER_PROTEIN_GRAM } from '../nutrition';
import type { Intake } from '../planEntry';
import { KCAL_TOLERANCE, MAX_PROTEIN_RATIO } from './limits';

/** What the meals that the planner adds to one day must supply together. */
export interface Target {
  /** The goal of the whole day, which deviations are measured against. */
  goal: Intake;
  kcal: number;
  minKcal: number;
  maxKcal: number;
  minProtein: number;
  /** Infinity when the protein share is so low that an excess is acceptable. */
  maxProtein: number;
  /** The search prefers to stay below this, also where `maxProtein` is Infinity. */
  preferredMaxProtein: number;
}

// These margins absorb the rounding of each portion to whole kcal.
const KCAL_MARGIN = 6;
const PROTEIN_MARGIN = 0.5;

/** Below this share of energy, few combinations of recipes stay under the protein limit. */
const MIN_ENFORCED_PROTEIN_SHARE = 0.27;
/** About the lowest share of energy that recipes with boosters reach. */
const MIN_PREFERRED_PROTEIN_SHARE = 0.2;

/** The part of `goal` that is left after `planned`. */
export function createTarget(goal: Intake, planned: Intake): Target {
  const kcal = goal.kcal - planned.kcal;
  const kcalTolerance = Math.max(0, goal.kcal * KCAL_TOLERANCE - KCAL_MARGIN);
  const maxProtein = goal.protein * MAX_PROTEIN_RATIO - planned.protein - PROTEIN_MARGIN;
  const isMaxEnforced = maxProtein * KCAL_PER_PROTEIN_GRAM >= kcal * MIN_ENFORCED_PROTEIN_SHARE;
  return {
    goal,
    kcal,
    minKcal: kcal - kcalTolerance,
    maxKcal: kcal + kcalTolerance,
    minProtein: goal.protein - planned.protein + PROTEIN_MARGIN,
    maxProtein: isMaxEnforced ? maxProtein : Infinity,
    preferredMaxProtein: Math.max(
      maxProtein,
      (kcal * MIN_PREFERRED_PROTEIN_SHARE) / KCAL_PER_PROTEIN_GRAM,
    ),
  };
}

/** The distance from `value` to the range, or 0 inside it. */
export function getDistanceToRange(value: number, min: number, max: number): number {
  if (value < min) return min - value;
  return value > max ? value - max : 0;
}
