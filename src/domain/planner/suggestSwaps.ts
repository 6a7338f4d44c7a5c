import type { Catalogue } from '../catalogue';
import { calculateIntake, getEntriesOnDate } from '../planEntry';
import type { RecipeMeal } from '../planEntry';
import { createSeededRandom } from '../random';
import { listCandidates, listRecipeIds } from './candidates';
import { createDayDraft } from './draft';
import { createOpenSlot } from './openSlots';
import type { OpenSlot } from './openSlots';
import { createPortion } from './portion';
import { rankChoices } from './ranking';
import { createMeals } from './servings';
import { createTarget } from './target';
import type { Target } from './target';
import type { SwapRequest } from './types';
import { createWeekUsage } from './weekUsage';

const SWAP_COUNT = 5;

/** A swap changes the meal's kcal or protein by at most this fraction to bring the day on target. */
const MAX_CORRECTION = 0.3;

function createSwapTarget({ entry, goal, weekEntries }: SwapRequest, catalogue: Catalogue): Target {
  const otherEntries = getEntriesOnDate(weekEntries, entry.date).filter(
    ({ id }) => id !== entry.id,
  );
  const dayTarget = createTarget(goal, calculateIntake(otherEntries, catalogue));
  const replaced = calculateIntake([entry], catalogue);
  if (Math.abs(dayTarget.kcal - replaced.kcal) <= replaced.kcal * MAX_CORRECTION) return dayTarget;
  return createTarget(replaced, { kcal: 0, protein: 0 });
}

export function suggestSwaps(request: SwapRequest, catalogue: Catalogue): RecipeMeal[] {
  const { entry, options } = request;
  const target = createSwapTarget(request, catalogue);
  const openSlot: OpenSlot = createOpenSlot(entry.slot, target.kcal, request.goal.kcal);
  const day = createDayDraft(entry.date, target, [openSlot], options);
  const replacedRecipeIds = listRecipeIds([entry]);
  const candidates = listCandidates(
    entry.slot,
    request,
    new Set(),
    catalogue,
    createSeededRandom(request.seed),
  ).filter(({ recipe }) => !replacedRecipeIds.includes(recipe.id));
  const choices = rankChoices({ meals: day.meals, candidates, choice: null }, SWAP_COUNT, {
    usage: createWeekUsage(
      request.weekEntries.filter(({ id }) => id !== entry.id),
      catalogue,
    ),
    ingredientsById: catalogue.ingredientsById,
    cookOnceEatTwice: options.cookOnceEatTwice,
  });
  return choices.flatMap(({ variant }) => {
    const portion = createPortion(variant, openSlot);
    return portion ? createMeals([{ slot: entry.slot, variant, portion }], target) : [];
  });
}
