import { scoreMiss } from './dayScore';
import { assignChoice, listPortions } from './draft';
import type { Batch, DayDraft } from './draft';
import { exchangeChoices } from './exchange';
import { rankChoices } from './ranking';
import type { SearchContext } from './recipeScore';

const PASS_COUNT = 2;
const MAX_REPAIR_ROUND_COUNT = 4;

function chooseBest(batch: Batch, context: SearchContext): void {
  assignChoice(batch, null, context.usage);
  const [best = null] = rankChoices(batch, 1, context);
  assignChoice(batch, best, context.usage);
}

function scoreDayMiss(day: DayDraft): number {
  return scoreMiss(listPortions(day.meals), day.target);
}

function hasMissedDay(batch: Batch): boolean {
  return batch.meals.some(meal => scoreDayMiss(meal.day) > 0);
}

/** Assigns a recipe to every batch that can have one. The order of `batches` sets their priority. */
export function searchChoices(
  days: readonly DayDraft[],
  batches: readonly Batch[],
  context: SearchContext,
): void {
  for (let passIndex = 0; passIndex < PASS_COUNT; passIndex++) {
    batches.forEach(batch => chooseBest(batch, context));
  }

  const scoreWeekMiss = () => days.reduce((sum, day) => sum + scoreDayMiss(day), 0);
  let miss = scoreWeekMiss();
  for (let roundIndex = 0; roundIndex < MAX_REPAIR_ROUND_COUNT && miss > 0; roundIndex++) {
    for (const batch of batches) {
      if (hasMissedDay(batch)) chooseBest(batch, context);
      if (hasMissedDay(batch)) exchangeChoices(batch, batches, context);
    }
    const previousMiss = miss;
    miss = scoreWeekMiss();
    if (miss >= previousMiss) break;
  }
}
