import { scoreMiss } from './dayScore';
import { assignChoice, listPortions } from './draft';
import type { Batch, DayDraft } from './draft';
import { exchangeChoice } from './exchange';
import { rankChoices } from './ranking';
import type { SearchContext } from './searchContext';

const PASS_COUNT = 2;
const MAX_REPAIR_ROUND_COUNT = 3;
/** The `scoreMiss` of a day whose protein is short by 4% of its kcal goal. */
const MAX_REPAIRABLE_MISS_POINTS = 200;

function chooseBest(batch: Batch, context: SearchContext): void {
  assignChoice(batch, null, context.usage);
  const [best = null] = rankChoices(batch, 1, context);
  assignChoice(batch, best, context.usage);
}

function scoreDayMiss(day: DayDraft): number {
  return scoreMiss(listPortions(day.meals), day.target);
}

function isDayMissed(day: DayDraft): boolean {
  return scoreDayMiss(day) > 0;
}

function hasMissedDay(batch: Batch): boolean {
  return batch.meals.some(meal => isDayMissed(meal.day));
}

/** Revisits only the batches of days that miss their target. */
function repairMissedDays(batches: readonly Batch[], context: SearchContext): void {
  for (const batch of batches) {
    if (hasMissedDay(batch)) chooseBest(batch, context);
    if (hasMissedDay(batch)) exchangeChoice(batch, batches, context);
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

  // When the goals are out of reach on every day, a repair costs time and cannot help.
  if (days.every(day => scoreDayMiss(day) > MAX_REPAIRABLE_MISS_POINTS)) return;
  for (let roundIndex = 0; roundIndex < MAX_REPAIR_ROUND_COUNT; roundIndex++) {
    if (!days.some(isDayMissed)) return;
    repairMissedDays(batches, context);
    if (days.every(isDayMissed)) return;
  }
}
