import { scoreMiss } from './dayScore';
import { assignChoice, listOtherPortions } from './draft';
import type { Batch, Choice } from './draft';
import { createPortion } from './portion';
import { createRecipeScorer } from './recipeScore';
import type { SearchContext } from './searchContext';

interface Assignment {
  batch: Batch;
  choice: Choice;
}

/** Scales the square root of a miss to the points of a recipe's score. */
const MISS_ROOT_POINTS = 12;

/** Concave in each miss, so that scarce protein brings some days on target rather than none. */
function scoreMissWith({ meals }: Batch, { variant }: Choice): number {
  return meals.reduce((score, meal) => {
    const portion = createPortion(variant, meal.openSlot);
    if (!portion) return Infinity;
    const miss = scoreMiss(listOtherPortions(meal).concat(portion), meal.day.target);
    return score + MISS_ROOT_POINTS * Math.sqrt(miss);
  }, 0);
}

function canExchange(batch: Batch, otherBatch: Batch): boolean {
  return (
    otherBatch.candidates === batch.candidates &&
    otherBatch.meals.length === batch.meals.length &&
    otherBatch.meals.every(({ day }) => batch.meals.every(meal => meal.day !== day))
  );
}

/** Empties the batches of `assignments`, fills them in order, and returns the recipes' score. */
function applyAssignments(assignments: readonly Assignment[], context: SearchContext): number {
  assignments.forEach(({ batch }) => assignChoice(batch, null, context.usage));
  let score = 0;
  for (const { batch, choice } of assignments) {
    score += createRecipeScorer(batch.meals, context)(choice.candidate);
    assignChoice(batch, choice, context.usage);
  }
  return score;
}

/** Exchanges the two choices unless the recipes' score rises by `missGain` or more. */
function tryExchange(
  first: Assignment,
  second: Assignment,
  missGain: number,
  context: SearchContext,
): boolean {
  const exchanged = [
    { batch: first.batch, choice: second.choice },
    { batch: second.batch, choice: first.choice },
  ];
  const exchangedScore = applyAssignments(exchanged, context);
  const currentScore = applyAssignments([first, second], context);
  if (exchangedScore - currentScore >= missGain) return false;
  applyAssignments(exchanged, context);
  return true;
}

/**
 * Exchanges the recipe of `batch`, whose day misses its target, with that of the first of
 * `otherBatches` for which this improves the week. It moves scarce recipes to where they are needed.
 */
export function exchangeChoice(
  batch: Batch,
  otherBatches: readonly Batch[],
  context: SearchContext,
): void {
  const { choice } = batch;
  if (!choice) return;
  const miss = scoreMissWith(batch, choice);
  for (const otherBatch of otherBatches) {
    if (!otherBatch.choice || !canExchange(batch, otherBatch)) continue;
    const ownGain = miss - scoreMissWith(batch, otherBatch.choice);
    if (ownGain <= 0) continue;
    const missGain =
      ownGain + scoreMissWith(otherBatch, otherBatch.choice) - scoreMissWith(otherBatch, choice);
    const partnerAssignment = { batch: otherBatch, choice: otherBatch.choice };
    if (missGain > 0 && tryExchange({ batch, choice }, partnerAssignment, missGain, context))
      return;
  }
}
