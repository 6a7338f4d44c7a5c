import type { Catalogue } from '../catalogue';
import { calculateIntake, getEntriesOnDate } from '../planEntry';
import type { Slot } from '../planEntry';
import { createSeededRandom } from '../random';
import { createBatches } from './batches';
import { listCandidates } from './candidates';
import { createDayDraft } from './draft';
import type { DayDraft } from './draft';
import { listOpenSlots } from './openSlots';
import { createSearchContext } from './searchContext';
import { createRecencyScorer } from './rotation';
import { searchChoices } from './search';
import { createMeals } from './servings';
import { createTarget } from './target';
import type { DayToPlan, PlannedMeal, PlanRequest } from './types';

function createDay(
  { date, goal }: DayToPlan,
  request: PlanRequest,
  catalogue: Catalogue,
): DayDraft {
  const entries = getEntriesOnDate(request.weekEntries, date);
  const target = createTarget(goal, calculateIntake(entries, catalogue));
  const usedSlots = entries.map(entry => entry.slot);
  const openSlots = listOpenSlots(target, usedSlots, request.options.mealsPerDay);
  return createDayDraft(date, target, openSlots, request.options);
}

function listPlannedMeals({ date, meals, target }: DayDraft): PlannedMeal[] {
  const chosenMeals = meals.flatMap(({ variant, portion, openSlot }) =>
    variant && portion ? [{ variant, portion, slot: openSlot.slot }] : [],
  );
  return createMeals(chosenMeals, target).map(meal => ({ ...meal, date }));
}

/** The additions that bring the requested days nearest to their goals. */
export function findMeals(request: PlanRequest, catalogue: Catalogue): PlannedMeal[] {
  const days = request.days
    .map(day => createDay(day, request, catalogue))
    .filter(day => day.meals.length > 0);
  const [firstDay] = days;
  if (!firstDay) return [];

  const random = createSeededRandom(request.seed);
  const scoreRecency = createRecencyScorer(
    firstDay.date,
    request.previousWeekEntries,
    request.favouriteRecipeIds,
  );
  const listSlotCandidates = (slot: Slot) =>
    listCandidates(slot, request, catalogue, random, scoreRecency);
  const batches = createBatches(days, request.options.cookOnceEatTwice, listSlotCandidates, random);
  searchChoices(days, batches, createSearchContext(request, catalogue));
  return days.flatMap(listPlannedMeals);
}
