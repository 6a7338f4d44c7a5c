import type { Recipe } from '../catalogue';
import { countDaysBetween, DAYS_PER_WEEK } from '../dates';
import type { DateKey } from '../dates';
import type { PlanEntry } from '../planEntry';

/** Penalizes a recipe that was probably planned recently. `costRank` is its index by cost. */
export type RecencyScorer = (recipe: Recipe, costRank: number) => number;

const PREVIOUS_WEEK_POINTS = 28;
const OFF_ROTATION_POINTS = 13;

const ROTATION_WEEK_COUNT = 4;
/** An arbitrary Monday that precedes every plan. */
const ROTATION_START: DateKey = '2001-01-01';

/**
 * A request holds only the previous week, so the cheapest recipes would return every second week.
 * To prevent that, each recipe is also penalized in two consecutive calendar weeks out of four.
 * The weeks follow its cost rank, so that every week has the same spread of prices.
 */
export function createRecencyScorer(
  date: DateKey,
  previousWeekEntries: readonly PlanEntry[],
  favouriteRecipeIds: ReadonlySet<string>,
): RecencyScorer {
  const previousRecipeIds = new Set(
    previousWeekEntries.filter(entry => entry.kind === 'recipe').map(entry => entry.recipeId),
  );
  const weekIndex = Math.floor(countDaysBetween(ROTATION_START, date) / DAYS_PER_WEEK);
  return ({ id }, costRank) => {
    const isOffRotation = (costRank + weekIndex) % ROTATION_WEEK_COUNT < ROTATION_WEEK_COUNT / 2;
    return (
      (previousRecipeIds.has(id) ? PREVIOUS_WEEK_POINTS : 0) +
      (isOffRotation && !favouriteRecipeIds.has(id) ? OFF_ROTATION_POINTS : 0)
    );
  };
}
