import { createEntries, createRequest } from '../../../bench/planner/requests';
import { catalogue } from '../../data/catalogue';
import { calculateIntake, getEntriesOnDate } from '../planEntry';
import type { Meal, PlanEntry, RecipeEntry } from '../planEntry';
import { planMeals } from './planMeals';
import { suggestSwaps } from './suggestSwaps';

const goal = { kcal: 2000, protein: 150 };
const planRequest = createRequest({ goal, seed: 1, weekIndex: 0 });
const plannedEntries = createEntries(planMeals(planRequest, catalogue).meals) as RecipeEntry[];
const lunch = plannedEntries.find(entry => entry.slot === 'lunch')!;

function listSwaps(entry: PlanEntry, weekEntries: PlanEntry[] = plannedEntries) {
  return suggestSwaps({ ...planRequest, entry, goal, weekEntries }, catalogue);
}

/** The day's intake after each suggested swap of `entry`. */
function listSwappedIntakes(entry: PlanEntry, weekEntries: PlanEntry[] = plannedEntries) {
  const others: Meal[] = getEntriesOnDate(weekEntries, entry.date).filter(
    ({ id }) => id !== entry.id,
  );
  const intakes = listSwaps(entry, weekEntries).map(swap =>
    calculateIntake([...others, swap], catalogue),
  );
  expect(intakes).toHaveLength(5);
  return intakes;
}

function expectKcalNear(intakes: { kcal: number }[], expectedKcal: number) {
  expect(intakes.filter(({ kcal }) => Math.abs(kcal - expectedKcal) > goal.kcal * 0.02)).toEqual(
    [],
  );
}

it('offers five different recipes other than the replaced one', () => {
  const recipeIds = listSwaps(lunch).map(swap => swap.recipeId);
  expect(new Set([lunch.recipeId, ...recipeIds]).size).toBe(6);
});

it('keeps a planned day within 2% of its kcal goal', () => {
  expectKcalNear(
    plannedEntries.flatMap(entry => listSwappedIntakes(entry)),
    goal.kcal,
  );
});

it('keeps a planned day at 100 to 110% of its protein goal', () => {
  const intakes = plannedEntries.flatMap(entry => listSwappedIntakes(entry));
  expect(intakes.filter(({ protein }) => protein < 150 || protein > 165)).toEqual([]);
});

it('brings a day that is over its goal back on target', () => {
  const largeLunch = { ...lunch, scale: lunch.scale * 1.5 };
  const weekEntries = plannedEntries.map(entry => (entry === lunch ? largeLunch : entry));
  expectKcalNear(listSwappedIntakes(largeLunch, weekEntries), goal.kcal);
});

it('matches the replaced meal on a partly planned day', () => {
  expectKcalNear(listSwappedIntakes(lunch, [lunch]), calculateIntake([lunch], catalogue).kcal);
});

it('replaces a quick entry with recipes of its size', () => {
  const { id, date, slot } = lunch;
  const entry: PlanEntry = {
    id,
    date,
    slot,
    kind: 'quick',
    name: 'Canteen',
    kcal: 750,
    protein: 40,
    cooked: false,
  };
  expectKcalNear(listSwappedIntakes(entry, [entry]), 750);
});

it('offers nothing when every ingredient is excluded', () => {
  const excludedIngredientIds = new Set(catalogue.ingredientsById.keys());
  const request = { ...planRequest, entry: lunch, goal, excludedIngredientIds };
  expect(suggestSwaps(request, catalogue)).toEqual([]);
});
