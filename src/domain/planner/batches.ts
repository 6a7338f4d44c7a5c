import type { Slot } from '../planEntry';
import type { RandomSource } from '../random';
import type { Candidate } from './candidates';
import type { Batch, DayDraft, MealDraft } from './draft';

/** In random order, except that days with a time limit come first, since fewer recipes suit them. */
function orderDays(days: readonly DayDraft[], random: RandomSource): DayDraft[] {
  return days
    .map(day => ({ day, sortKey: random() + (day.maxMinutes === Infinity ? 1 : 0) }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ day }) => day);
}

/** Every day's first meal in `slot`, then every day's second, so that all days share a shortage. */
function listMeals(days: readonly DayDraft[], slot: Slot): MealDraft[] {
  return days
    .flatMap(day =>
      day.meals.filter(meal => meal.openSlot.slot === slot).map((meal, rank) => ({ meal, rank })),
    )
    .sort((first, second) => first.rank - second.rank)
    .map(({ meal }) => meal);
}

function separateMeals(meals: readonly MealDraft[]): MealDraft[][] {
  return meals.map(meal => [meal]);
}

/** Pairs each dinner with the next day's lunch, which is within every leftover day limit. */
function pairMains(dinners: readonly MealDraft[], lunches: readonly MealDraft[]): MealDraft[][] {
  const groups = dinners.map(dinner => [
    dinner,
    ...lunches.filter(lunch => lunch.day.dayIndex === dinner.day.dayIndex + 1),
  ]);
  const groupedMeals = groups.flat();
  return [...groups, ...separateMeals(lunches.filter(lunch => !groupedMeals.includes(lunch)))];
}

/** Groups the meals of `days` into batches, in the order in which the search visits them. */
export function createBatches(
  days: readonly DayDraft[],
  cookOnceEatTwice: boolean,
  listSlotCandidates: (slot: Slot) => Candidate[],
  random: RandomSource,
): Batch[] {
  const listSlotMeals = (slot: Slot) => listMeals(orderDays(days, random), slot);
  const createSlotBatches = (slot: Slot, mealGroups: MealDraft[][]): Batch[] => {
    const candidates = listSlotCandidates(slot);
    return mealGroups.map(meals => ({ meals, candidates, choice: null }));
  };

  const dinners = listSlotMeals('dinner');
  const lunches = listSlotMeals('lunch');
  const mainGroups = cookOnceEatTwice
    ? pairMains(dinners, lunches)
    : separateMeals([...dinners, ...lunches]);
  return [
    ...createSlotBatches('dinner', mainGroups),
    ...createSlotBatches('breakfast', separateMeals(listSlotMeals('breakfast'))),
    ...createSlotBatches('snack', separateMeals(listSlotMeals('snack'))),
  ];
}
