import { KCAL_PER_PROTEIN_GRAM } from '../nutrition';
import type { Intake } from '../planEntry';
import type { Portion } from './portion';
import { getDistanceToRange } from './target';
import type { Target } from './target';

// Points per percent of the day's kcal goal. Protein is counted by its energy.
const KCAL_IMBALANCE_POINTS = 0.5;
const PROTEIN_IMBALANCE_POINTS = 10;
const KCAL_MISS_POINTS = 100;
const PROTEIN_MISS_POINTS = 40;
/** For any miss, so that no preference outweighs a small one. */
const MISS_POINTS = 40;

export function isOnTarget({ kcal, protein }: Intake, target: Target): boolean {
  return (
    kcal >= target.minKcal &&
    kcal <= target.maxKcal &&
    protein >= target.minProtein &&
    protein <= target.maxProtein
  );
}

/** Penalizes a day whose ideal portions, which total `intake`, need resizing to meet `target`. */
export function scoreImbalance({ kcal, protein }: Intake, target: Target): number {
  const kcalGap = getDistanceToRange(kcal, target.minKcal, target.maxKcal);
  const proteinGap = getDistanceToRange(
    (protein * target.kcal) / kcal,
    target.minProtein,
    target.preferredMaxProtein,
  );
  const points =
    kcalGap * KCAL_IMBALANCE_POINTS + proteinGap * KCAL_PER_PROTEIN_GRAM * PROTEIN_IMBALANCE_POINTS;
  return (points * 100) / target.goal.kcal;
}

/** Adds `additionalKcal` to the portions in the given order, and returns the protein that it brings. */
function calculateAddedProtein(portions: readonly Portion[], additionalKcal: number): number {
  let protein = 0;
  let remainingKcal = additionalKcal;
  for (const portion of portions) {
    if (remainingKcal <= 0) break;
    const addedKcal = Math.min(remainingKcal, portion.maxKcal - portion.minKcal);
    protein += addedKcal * portion.proteinPerKcal;
    remainingKcal -= addedKcal;
  }
  return protein;
}

/** Penalizes a day that no resizing of `portions` brings to `target`; otherwise returns 0. */
export function scoreMiss(portions: readonly Portion[], target: Target): number {
  let minKcal = 0;
  let maxKcal = 0;
  let baseProtein = 0;
  portions.forEach(portion => {
    minKcal += portion.minKcal;
    maxKcal += portion.maxKcal;
    baseProtein += portion.minKcal * portion.proteinPerKcal;
  });
  const kcalGap = Math.max(0, minKcal - target.maxKcal, target.minKcal - maxKcal);

  const byDensity = portions
    .slice()
    .sort((first, second) => second.proteinPerKcal - first.proteinPerKcal);
  const maxProtein = baseProtein + calculateAddedProtein(byDensity, target.maxKcal - minKcal);
  const proteinGap =
    maxProtein < target.minProtein
      ? target.minProtein - maxProtein
      : Math.max(
          0,
          baseProtein +
            calculateAddedProtein(byDensity.reverse(), target.minKcal - minKcal) -
            target.maxProtein,
        );

  const points =
    kcalGap * KCAL_MISS_POINTS + proteinGap * KCAL_PER_PROTEIN_GRAM * PROTEIN_MISS_POINTS;
  return points === 0 ? 0 : MISS_POINTS + (points * 100) / target.goal.kcal;
}
