import type { Catalogue } from '../catalogue';
import { calculateIntake, getEntriesOnDate } from '../planEntry';
import type { Intake, RecipeMeal } from '../planEntry';
import { createSeededRandom } from '../random';
import { listCandidates } from './candidates';
import { createDayDraft } from './draft';
import { createOpenSlot } from './openSlots';
import type { OpenSlot } from './openSlots';
import { createPortion } from './portion';
import { rankChoices } from './ranking';
import { createSearchContext } from './searchContext';
import { createMeals } from './servings';
import { createTarget } from './target';
import type { Target } from './target';
import type { SwapRequest } from './types';

const SWAP_COUNT = 5;

// How far a swap may differ from the replaced meal's kcal to bring the day on target.
const MIN_KCAL_RATIO = 0.5;
const MAX_KCAL_RATIO = 1.3;
/** A gap of up to this share of the kcal goal is closed even when the meal is small. */
const SMALL_GAP_SHARE = 0.05;

/** What the day needs beside `others`, or else the replaced meal's own kcal and protein. */
function createSwapTarget(goal: Intake, others: Intake, replaced: Intake): Target {
  const neededKcal = goal.kcal - others.kcal;
  const maxKcal = Math.max(
    replaced.kcal * MAX_KCAL_RATIO,
    replaced.kcal + goal.kcal * SMALL_GAP_SHARE,
  );
  if (neededKcal >= replaced.kcal * MIN_KCAL_RATIO && neededKcal <= maxKcal) {
    return createTarget(goal, others);
  }
  return createTarget(goal, {
    kcal: goal.kcal - replaced.kcal,
    protein: goal.protein - replaced.protein,
  });
}

/** The planner's portion limits, widened where the user's own entry is larger. */
function createSwapSlot({ entry, goal }: SwapRequest, target: Target): OpenSlot {
  const openSlot = createOpenSlot(entry.slot, target.kcal, goal.kcal);
  return {
    ...openSlot,
    maxKcal: Math.max(openSlot.maxKcal, target.kcal),
    maxScale: Math.max(openSlot.maxScale, entry.kind === 'recipe' ? entry.scale : 0),
  };
}

/** Five other meals for the slot of `request.entry`, best first; fewer when the limits leave fewer. */
export function suggestSwaps(request: SwapRequest, catalogue: Catalogue): RecipeMeal[] {
  const { entry, goal, options, seed, skippedRecipeIds = [] } = request;
  const weekEntries = request.weekEntries.filter(({ id }) => id !== entry.id);
  const target = createSwapTarget(
    goal,
    calculateIntake(getEntriesOnDate(weekEntries, entry.date), catalogue),
    calculateIntake([entry], catalogue),
  );
  const openSlot = createSwapSlot(request, target);
  const { meals } = createDayDraft(entry.date, target, [openSlot], options);
  const candidates = listCandidates(entry.slot, request, catalogue, createSeededRandom(seed))
    .filter(({ recipe }) => entry.kind === 'quick' || recipe.id !== entry.recipeId)
    .filter(({ recipe }) => !skippedRecipeIds.includes(recipe.id));
  const context = createSearchContext({ ...request, weekEntries }, catalogue);

  return rankChoices({ meals, candidates, choice: null }, SWAP_COUNT, context)
    .flatMap(({ variant }) => {
      const portion = createPortion(variant, openSlot);
      return portion ? createMeals([{ slot: entry.slot, variant, portion }], target) : [];
    })
    .map(({ kind, recipeId, scale, boosterIds }) => ({ kind, recipeId, scale, boosterIds }));
}
