import { scoreMiss } from './dayScore';
import { assignChoice, listPortions } from './draft';
import type { Batch, DayDraft } from './draft';
import { exchangeChoice } from './exchange';
import { rankChoices } from './ranking';
import type { SearchContext } from './searchContext';

const PASS_COUNT = 2;
const MAX_REPAIR_ROUND_COUNT = 3;

function chooseBest(batch: Batch, context: SearchContext): void {
  assignChoice(batch, null, context.usage);
  const [best = null] = rankChoices(batch, 1, context);
  assignChoice(batch, best, context.usage);
}

function isDayMissed(day: DayDraft): boolean {
  return scoreMiss(listPortions(day.meals), day.target) > 0;
}

function hasMissedDay(batch: Batch): boolean {
  return batch.meals.some(meal => isDayMissed(meal.day));
}

/** Revisits only the batches of days that miss their target. */
function repairMissedDays(batches: readonly Batch[], context: SearchContext): void {
  const otherBatches = batches.filter(batch => !hasMissedDay(batch));
  for (const batch of batches) {
    if (hasMissedDay(batch)) chooseBest(batch, context);
    if (hasMissedDay(batch)) exchangeChoice(batch, otherBatches, context);
  }
}

/** Gives each batch the best recipe beside all others. Earlier batches get scarce recipes first. */
export function searchChoices(
  days: readonly DayDraft[],
  batches: readonly Batch[],
  context: SearchContext,
): void {
  for (let passIndex = 0; passIndex < PASS_COUNT; passIndex++) {
    batches.forEach(batch => chooseBest(batch, context));
  }

  // When every day misses, the goals are out of reach and an exchange cannot help.
  for (let roundIndex = 0; roundIndex < MAX_REPAIR_ROUND_COUNT; roundIndex++) {
    const missedDayCount = days.filter(isDayMissed).length;
    if (missedDayCount === 0 || (missedDayCount === days.length && days.length > 1)) return;
    repairMissedDays(batches, context);
  }
}
