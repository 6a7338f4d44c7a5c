import { scoreMiss } from './dayScore';
import { assignChoice, listPortions } from './draft';
import type { Batch, Choice, DayDraft } from './draft';
import { createPortion } from './portion';
import { createRecipeScorer } from './recipeScore';
import type { SearchContext } from './recipeScore';

function scoreMissWith(batch: Batch, { variant }: Choice): number {
  let score = 0;
  for (const meal of batch.meals) {
    const portion = createPortion(variant, meal.openSlot);
    if (!portion) return Infinity;
    const others = listPortions(meal.day.meals.filter(other => other !== meal));
    score += scoreMiss([...others, portion], meal.day.target);
  }
  return score;
}

function listDays(batch: Batch): DayDraft[] {
  return batch.meals.map(meal => meal.day);
}

/** Exchanges the recipes of `batch` and of another day's batch, if that brings the days nearer. */
export function exchangeChoices(
  batch: Batch,
  batches: readonly Batch[],
  context: SearchContext,
): void {
  const choice = batch.choice;
  if (!choice) return;
  const miss = scoreMissWith(batch, choice);
  const days = listDays(batch);
  const best: { partner: Batch; choice: Choice; gain: number }[] = [];
  for (const partner of batches) {
    if (!partner.choice || partner.candidates !== batch.candidates) continue;
    if (partner.meals.length !== batch.meals.length) continue;
    if (listDays(partner).some(day => days.includes(day))) continue;
    const ownGain = miss - scoreMissWith(batch, partner.choice);
    if (ownGain <= 0) continue;
    const gain = ownGain + scoreMissWith(partner, partner.choice) - scoreMissWith(partner, choice);
    if (gain > 1) best.push({ partner, choice: partner.choice, gain });
  }
  best.sort((a, b) => b.gain - a.gain);
  for (const { partner, choice: other } of best) {
    assignChoice(batch, null, context.usage);
    assignChoice(partner, null, context.usage);
    const ok =
      createRecipeScorer(batch.meals, context)(other.candidate) +
        createRecipeScorer(partner.meals, context)(choice.candidate) <
      Infinity;
    assignChoice(batch, ok ? other : choice, context.usage);
    assignChoice(partner, ok ? choice : other, context.usage);
    if (ok) return;
  }
}
