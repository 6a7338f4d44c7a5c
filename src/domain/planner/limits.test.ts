import fc from 'fast-check';
import { createEntries } from '../../../bench/planner/requests';
import { dateKeyArbitrary, PROPERTY_OPTIONS, settingsArbitrary } from '../../../test/arbitraries';
import { catalogue } from '../../data/catalogue';
import { ALLERGENS } from '../catalogue';
import { getWeekDates, getWeekStart, isWeekday } from '../dates';
import { calculateDayGoal } from '../dayGoal';
import { findExcludedIngredientIds, hasExcludedIngredient } from '../diet';
import { KCAL_GOAL_RULE } from '../numberInput';
import {
  calculateIntake,
  getEntriesOnDate,
  getMealAmounts,
  SLOTS,
  takeEntriesWithinLimit,
} from '../planEntry';
import type { Meal, PlanEntry, RecipeMeal } from '../planEntry';
import { removeFloatError } from '../rounding';
import { planMeals } from './planMeals';
import { suggestSwaps } from './suggestSwaps';
import type { PlannedMeal, PlanRequest, PlanResult, SwapRequest } from './types';

const CASE_COUNT = 300;

const mealArbitrary: fc.Arbitrary<Meal> = fc.oneof(
  fc.record({
    kind: fc.constant('recipe'),
    recipeId: fc.constantFrom('removed-recipe', ...catalogue.recipes.map(recipe => recipe.id)),
    scale: fc.constantFrom(0.5, 1, 1.37, 2, 4),
    boosterIds: fc.constant([]),
  }),
  fc.record({
    kind: fc.constant('quick'),
    name: fc.constant('Canteen'),
    kcal: fc.integer({ min: 1, max: 3000 }),
    protein: fc.nat(300),
  }),
);

function createEntriesArbitrary(dates: string[]): fc.Arbitrary<PlanEntry[]> {
  const position = fc.record({ date: fc.constantFrom(...dates), slot: fc.constantFrom(...SLOTS) });
  return fc
    .array(fc.tuple(mealArbitrary, position), { maxLength: 30, size: 'max' })
    .map(pairs => createEntries(pairs.map(([meal, { date, slot }]) => ({ ...meal, date, slot }))))
    .map(entries => takeEntriesWithinLimit([], entries));
}

/** Any settings that the app accepts, with any existing entries, high days and past days. */
const requestArbitrary: fc.Arbitrary<PlanRequest> = dateKeyArbitrary.chain(today => {
  const dates = getWeekDates(getWeekStart(today));
  return fc
    .record({
      settings: settingsArbitrary.filter(
        ({ kcalGoal, goalAdjustment }) => kcalGoal + goalAdjustment >= KCAL_GOAL_RULE.min,
      ),
      excludedAllergens: fc.oneof(
        fc.subarray([...ALLERGENS], { maxLength: 2 }),
        fc.subarray([...ALLERGENS]),
      ),
      dislikedIngredientIds: fc.subarray(
        catalogue.ingredients.map(({ id }) => id),
        { maxLength: 6 },
      ),
      favouriteIds: fc.subarray(
        catalogue.recipes.map(({ id }) => id),
        { maxLength: 30 },
      ),
      highDays: fc.subarray(dates),
      weekEntries: fc.oneof(fc.constant([]), createEntriesArbitrary(dates)),
      seed: fc.integer(),
    })
    .map(
      ({
        settings,
        excludedAllergens,
        dislikedIngredientIds,
        favouriteIds,
        highDays,
        weekEntries,
        seed,
      }) => ({
        days: dates
          .filter(date => date >= today)
          .map(date => ({ date, goal: calculateDayGoal(settings, highDays.includes(date)) })),
        weekEntries,
        previousWeekEntries: [],
        favouriteRecipeIds: new Set(favouriteIds),
        excludedIngredientIds: findExcludedIngredientIds(catalogue.ingredients, {
          diet: settings.dietPreferences.diet,
          excludedAllergens,
          dislikedIngredientIds,
        }),
        options: settings.plannerOptions,
        seed,
      }),
    );
});

const requests = fc.sample(fc.noBias(requestArbitrary), {
  ...PROPERTY_OPTIONS,
  numRuns: CASE_COUNT,
});

function getRecipe({ recipeId }: RecipeMeal) {
  return catalogue.recipesById.get(recipeId)!;
}

function getGoal(request: PlanRequest, date: string) {
  return request.days.find(day => day.date === date)!.goal;
}

function countUses(meals: readonly Meal[], recipeId: string) {
  return meals.filter(meal => meal.kind === 'recipe' && meal.recipeId === recipeId).length;
}

/** One proposed meal, with its request and every meal of the week once it is accepted. */
interface Proposal {
  request: PlanRequest;
  meal: PlannedMeal;
  week: (Meal & Pick<PlannedMeal, 'date' | 'slot'>)[];
}

function listPlanProposals(request: PlanRequest, { meals }: PlanResult): Proposal[] {
  return meals.map(meal => ({ request, meal, week: [...request.weekEntries, ...meals] }));
}

function listSwapProposals(request: PlanRequest): Proposal[] {
  const entry = request.weekEntries.find(({ date }) => date >= request.days[0].date);
  if (!entry) return [];
  const swapRequest: SwapRequest = { ...request, entry, goal: getGoal(request, entry.date) };
  const others = request.weekEntries.filter(other => other !== entry);
  return suggestSwaps(swapRequest, catalogue).map(swap => {
    const meal = { ...swap, date: entry.date, slot: entry.slot };
    return { request, meal, week: [...others, meal] };
  });
}

const cases = requests.map(request => ({ request, result: planMeals(request, catalogue) }));
const planProposals = cases.flatMap(({ request, result }) => listPlanProposals(request, result));
const swapProposals = requests.flatMap(listSwapProposals);

function expectEvery(proposals: Proposal[], isValid: (proposal: Proposal) => boolean) {
  expect(proposals.length).toBeGreaterThan(CASE_COUNT);
  expect(proposals.find(proposal => !isValid(proposal))).toBeUndefined();
}

describe.each([
  ['planMeals', planProposals],
  ['suggestSwaps', swapProposals],
])('%s, for any request', (_, proposals) => {
  it('uses no excluded ingredient, boosters included', () => {
    expectEvery(
      proposals,
      ({ request, meal }) =>
        !hasExcludedIngredient(getMealAmounts(meal, catalogue), request.excludedIngredientIds),
    );
  });

  it('puts each recipe in a slot of its category', () => {
    const slots = {
      breakfast: ['breakfast'],
      main: ['lunch', 'dinner'],
      snack: ['snack'],
      dessert: ['snack'],
    };
    expectEvery(proposals, ({ meal }) => slots[getRecipe(meal).category].includes(meal.slot));
  });

  it('uses no recipe twice in a day', () => {
    expectEvery(
      proposals,
      ({ meal, week }) => countUses(getEntriesOnDate(week, meal.date), meal.recipeId) === 1,
    );
  });

  it('uses no recipe more than twice in the week', () => {
    expectEvery(proposals, ({ meal, week }) => countUses(week, meal.recipeId) <= 2);
  });

  it('keeps the weekday time limit', () => {
    expectEvery(
      proposals,
      ({ request, meal }) =>
        !isWeekday(meal.date) ||
        getRecipe(meal).minutes <= (request.options.maxWeekdayMinutes ?? Infinity),
    );
  });

  it('gives a whole calorie target from 100 to 3000', () => {
    expectEvery(proposals, ({ meal }) => {
      const kcalTarget = removeFloatError(getRecipe(meal).kcalPerServing * meal.scale);
      return Number.isInteger(kcalTarget) && kcalTarget >= 100 && kcalTarget <= 3000;
    });
  });

  it('keeps the scale from 0.5 to 4', () => {
    expectEvery(proposals, ({ meal }) => meal.scale >= 0.5 && meal.scale <= 4);
  });
});

describe('planMeals, for any request', () => {
  it('adds meals only on the requested days', () => {
    expectEvery(planProposals, ({ request, meal }) =>
      request.days.some(day => day.date === meal.date),
    );
  });

  it('leaves no day with more than six entries', () => {
    expectEvery(planProposals, ({ meal, week }) => getEntriesOnDate(week, meal.date).length <= 6);
  });

  it('adds no second breakfast, lunch or dinner', () => {
    expectEvery(
      planProposals,
      ({ meal, week }) =>
        meal.slot === 'snack' ||
        getEntriesOnDate(week, meal.date).filter(({ slot }) => slot === meal.slot).length === 1,
    );
  });

  it('keeps the scale at 2 or less for goals of up to 3600 kcal', () => {
    expectEvery(
      planProposals,
      ({ request, meal }) => getGoal(request, meal.date).kcal > 3600 || meal.scale <= 2,
    );
  });

  it('keeps each meal within 45% of the kcal goal', () => {
    expectEvery(
      planProposals,
      ({ request, meal }) =>
        calculateIntake([meal], catalogue).kcal <= getGoal(request, meal.date).kcal * 0.45,
    );
  });

  it('reports a shortfall whenever a day ends more than 2% over its kcal goal', () => {
    const proposals = cases
      .filter(({ result }) => result.shortfall === null)
      .flatMap(({ request, result }) => listPlanProposals(request, result));
    expectEvery(
      proposals,
      ({ request, meal, week }) =>
        calculateIntake(getEntriesOnDate(week, meal.date), catalogue).kcal <=
        getGoal(request, meal.date).kcal * 1.02,
    );
  });

  it('leaves the existing entries unchanged', () => {
    fc.assert(
      fc.property(requestArbitrary, request => {
        const entriesBefore = JSON.stringify(request.weekEntries);
        planMeals(request, catalogue);
        expect(JSON.stringify(request.weekEntries)).toBe(entriesBefore);
      }),
      { ...PROPERTY_OPTIONS, numRuns: 25 },
    );
  });
});
