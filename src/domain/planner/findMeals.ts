import type { Catalogue } from '../catalogue';
import { calculateIntake, getEntriesOnDate } from '../planEntry';
import type { Slot } from '../planEntry';
import { createSeededRandom } from '../random';
import type { RandomSource } from '../random';
import { listCandidates, listRecipeIds } from './candidates';
import { createDayDraft } from './draft';
import type { Batch, DayDraft, MealDraft } from './draft';
import { listOpenSlots } from './openSlots';
import { searchChoices } from './search';
import { createMeals } from './servings';
import { createTarget } from './target';
import type { DayToPlan, PlannedMeal, PlanRequest } from './types';
import { createWeekUsage } from './weekUsage';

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

/** Pairs each dinner with the next day's lunch, which is within every leftover day limit. */
function groupMains(dinners: MealDraft[], lunches: MealDraft[]): MealDraft[][] {
  const groups = dinners.map(dinner => [
    dinner,
    ...lunches.filter(lunch => lunch.day.dayIndex === dinner.day.dayIndex + 1),
  ]);
  const pairedMeals = groups.flat();
  return [
    ...groups,
    ...lunches.filter(lunch => !pairedMeals.includes(lunch)).map(lunch => [lunch]),
  ];
}

function createBatches(
  days: readonly DayDraft[],
  request: PlanRequest,
  catalogue: Catalogue,
  random: RandomSource,
): Batch[] {
  const previousRecipeIds = new Set(listRecipeIds(request.previousWeekEntries));
  const listMeals = (slot: Slot) =>
    shuffleItems(
      days.flatMap(day => day.meals.filter(meal => meal.openSlot.slot === slot)),
      random,
    );
  const createSlotBatches = (slot: Slot, mealGroups: MealDraft[][]): Batch[] => {
    const candidates = listCandidates(slot, request, previousRecipeIds, catalogue, random);
    return mealGroups.map(meals => ({ meals, candidates, choice: null }));
  };
  const separateMeals = (meals: MealDraft[]) => meals.map(meal => [meal]);

  const mainGroups = request.options.cookOnceEatTwice
    ? groupMains(listMeals('dinner'), listMeals('lunch'))
    : separateMeals([...listMeals('dinner'), ...listMeals('lunch')]);
  return [
    ...createSlotBatches('dinner', mainGroups),
    ...createSlotBatches('breakfast', separateMeals(listMeals('breakfast'))),
    ...createSlotBatches('snack', separateMeals(listMeals('snack'))),
  ];
}

function shuffleItems<Item>(items: readonly Item[], random: RandomSource): Item[] {
  return items
    .map(item => ({ item, key: random() }))
    .sort((first, second) => first.key - second.key)
    .map(({ item }) => item);
}

function listPlannedMeals({ date, meals, target }: DayDraft): PlannedMeal[] {
  const chosenMeals = meals.flatMap(({ variant, portion, openSlot }) =>
    variant && portion ? [{ variant, portion, slot: openSlot.slot }] : [],
  );
  return createMeals(chosenMeals, target).map(meal => ({ ...meal, date }));
}

/** The additions that bring the requested days nearest to their goals. */
export function findMeals(request: PlanRequest, catalogue: Catalogue): PlannedMeal[] {
  const random = createSeededRandom(request.seed);
  const days = request.days.map(day => createDay(day, request, catalogue));
  searchChoices(days, createBatches(days, request, catalogue, random), {
    usage: createWeekUsage(request.weekEntries, catalogue),
    ingredientsById: catalogue.ingredientsById,
    cookOnceEatTwice: request.options.cookOnceEatTwice,
  });
  return days.flatMap(listPlannedMeals);
}
