import { createEntries, createGoal, createRequest } from '../../../bench/planner/requests';
import { measureWeek } from '../../../bench/planner/weekMetrics';
import { catalogue } from '../../data/catalogue';
import { addCalendarDays } from '../dates';
import type { Diet } from '../diet';
import { findLeftoverEntries } from '../leftovers';
import { calculateIntake, getEntriesOnDate } from '../planEntry';
import type { Intake, PlanEntry, Slot } from '../planEntry';
import { removeFloatError } from '../rounding';
import { isPortionStep } from '../scaling';
import type { PlannerOptions } from '../settings';
import { planMeals } from './planMeals';
import type { PlannedMeal, PlanRequest } from './types';

const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';
const GOAL = { kcal: 2000, protein: 150 };

function createWeekRequest(
  goal: Intake = GOAL,
  options: Partial<PlannerOptions> = {},
  diet: Diet = 'any',
): PlanRequest {
  const request = createRequest({ goal, seed: 1, weekIndex: 0 }, diet);
  return { ...request, options: { ...request.options, ...options } };
}

function createMondayRequest(weekEntries: PlanEntry[]): PlanRequest {
  return { ...createWeekRequest(), days: [{ date: MONDAY, goal: GOAL }], weekEntries };
}

function createQuickEntry(slot: Slot, kcal: number, protein: number): PlanEntry {
  return {
    id: `${slot}-${kcal}`,
    kind: 'quick',
    name: 'Canteen',
    kcal,
    protein,
    date: MONDAY,
    slot,
    cooked: false,
  };
}

function listMeals(request: PlanRequest): PlannedMeal[] {
  return planMeals(request, catalogue).meals;
}

function listSlots(request: PlanRequest): Slot[] {
  return getEntriesOnDate(listMeals(request), MONDAY).map(meal => meal.slot);
}

function listSharedRecipeMeals(meals: PlannedMeal[], otherMeals: PlannedMeal[]): PlannedMeal[] {
  return meals.filter(meal => otherMeals.some(other => other.recipeId === meal.recipeId));
}

describe('goals', () => {
  it.each([
    [1400, 0.28, 'any'],
    [1400, 0.4, 'any'],
    [2400, 0.34, 'any'],
    [3600, 0.28, 'any'],
    [3600, 0.4, 'any'],
    [1800, 0.38, 'vegetarian'],
    [2200, 0.3, 'vegan'],
  ] as const)(
    'meets %d kcal at a protein share of %d on every day, diet %s',
    (kcal, share, diet) => {
      const request = createWeekRequest(createGoal(kcal, share), {}, diet);
      expect(measureWeek(request, listMeals(request)).onTargetShare).toBe(1);
    },
  );

  // Two vegan mains exceed 37% protein, and each may be used twice.
  it.each([
    [1800, 0.4],
    [3300, 0.37],
  ])('meets %d kcal at a protein share of %d on four vegan days', (kcal, share) => {
    const request = createWeekRequest(createGoal(kcal, share), {}, 'vegan');
    expect(measureWeek(request, listMeals(request)).onTargetShare).toBeGreaterThanOrEqual(4 / 7);
  });

  it('gives a high day its own goal', () => {
    const request = {
      ...createWeekRequest(),
      days: [
        { date: MONDAY, goal: GOAL },
        { date: TUESDAY, goal: { ...GOAL, kcal: 2400 } },
      ],
    };
    expect(measureWeek(request, listMeals(request)).onTargetShare).toBe(1);
  });

  it('keeps the kcal goal at a low protein share', () => {
    const request = createWeekRequest(createGoal(4500, 0.12));
    expect(measureWeek(request, listMeals(request)).kcalOnTargetShare).toBe(1);
  });

  it('lowers the protein share with boosters when the goal has a low one', () => {
    const meals = listMeals(createWeekRequest(createGoal(3200, 0.2)));
    const boosted = calculateIntake(meals, catalogue);
    const plain = calculateIntake(
      meals.map(meal => ({ ...meal, boosterIds: [] })),
      catalogue,
    );
    expect(boosted.protein / boosted.kcal).toBeLessThan((plain.protein / plain.kcal) * 0.9);
  });

  it('gives most meals a plain portion or a round calorie target', () => {
    const meals = listMeals(createWeekRequest());
    const roundMeals = meals.filter(({ recipeId, scale }) => {
      const kcalTarget = removeFloatError(
        catalogue.recipesById.get(recipeId)!.kcalPerServing * scale,
      );
      return isPortionStep(scale) || kcalTarget % 10 === 0;
    });
    expect(roundMeals.length / meals.length).toBeGreaterThan(0.9);
  });
});

describe('existing entries', () => {
  it('fills the other slots of a day that has a breakfast', () => {
    expect(listSlots(createMondayRequest([createQuickEntry('breakfast', 450, 30)]))).toEqual([
      'lunch',
      'dinner',
      'snack',
    ]);
  });

  it('counts a quick entry towards the goal', () => {
    const entry = createQuickEntry('lunch', 800, 45);
    const { kcal } = calculateIntake(
      [entry, ...listMeals(createMondayRequest([entry]))],
      catalogue,
    );
    expect(Math.abs(kcal - GOAL.kcal)).toBeLessThanOrEqual(40);
  });

  it('adds nothing to a day that is on target', () => {
    const request = createMondayRequest([createQuickEntry('dinner', 1970, 152)]);
    expect(planMeals(request, catalogue)).toEqual({ meals: [], shortfall: null });
  });

  it('adds nothing to a week that it has just filled', () => {
    const request = createWeekRequest();
    expect(listMeals({ ...request, weekEntries: createEntries(listMeals(request)) })).toEqual([]);
  });

  it('closes a small gap with a snack although dinner is empty', () => {
    expect(listSlots(createMondayRequest([createQuickEntry('lunch', 1820, 135)]))).toEqual([
      'snack',
    ]);
  });

  it('adds snacks when the three meals leave a large gap', () => {
    const entries = (['breakfast', 'lunch', 'dinner'] as const).map(slot =>
      createQuickEntry(slot, 480, 36),
    );
    expect(listSlots(createMondayRequest(entries))).toEqual(['snack', 'snack']);
  });
});

describe('options', () => {
  it.each([3, 4, 5, 6])('plans %d meals a day when asked to', mealsPerDay => {
    expect(listSlots(createWeekRequest(GOAL, { mealsPerDay }))).toHaveLength(mealsPerDay);
  });

  it.each([
    [1200, 3],
    [2000, 4],
    [2600, 5],
    [3400, 6],
  ])('splits %d kcal into %d meals by default', (kcal, mealCount) => {
    expect(listSlots(createWeekRequest(createGoal(kcal, 0.3)))).toHaveLength(mealCount);
  });

  it('serves no main on consecutive days by default', () => {
    const mains = listMeals(createWeekRequest()).filter(
      ({ slot }) => slot === 'lunch' || slot === 'dinner',
    );
    const repeats = mains.flatMap(meal =>
      listSharedRecipeMeals([meal], getEntriesOnDate(mains, addCalendarDays(meal.date, 1))),
    );
    expect(repeats).toEqual([]);
  });

  it('gives every dinner but the last a leftover lunch with "cook once, eat twice"', () => {
    const entries = createEntries(listMeals(createWeekRequest(GOAL, { cookOnceEatTwice: true })));
    const leftoverSlots = entries
      .filter(entry => entry.kind === 'recipe')
      .filter(entry => entry.slot === 'dinner')
      .flatMap(dinner =>
        findLeftoverEntries(dinner, entries, catalogue).filter(
          ({ date }) => date === addCalendarDays(dinner.date, 1),
        ),
      )
      .map(leftover => leftover.slot);
    expect(leftoverSlots).toEqual(Array(6).fill('lunch'));
  });

  it('serves an existing dinner again at the next lunch with "cook once, eat twice"', () => {
    const dinner = listMeals(createWeekRequest()).find(meal => meal.slot === 'dinner')!;
    const request = {
      ...createWeekRequest(GOAL, { cookOnceEatTwice: true }),
      days: [{ date: TUESDAY, goal: GOAL }],
      weekEntries: createEntries([dinner]),
      seed: 2,
    };
    expect(listMeals(request).find(meal => meal.slot === 'lunch')?.recipeId).toBe(dinner.recipeId);
  });
});

describe('variety', () => {
  it('returns the same week for the same seed', () => {
    expect(listMeals(createWeekRequest())).toEqual(listMeals(createWeekRequest()));
  });

  it('changes most meals for another seed', () => {
    const meals = listMeals(createWeekRequest());
    const otherMeals = listMeals({ ...createWeekRequest(), seed: 2 });
    const unchangedMeals = meals.filter(
      (meal, index) => meal.recipeId === otherMeals[index].recipeId,
    );
    expect(unchangedMeals.length).toBeLessThan(meals.length / 4);
  });

  it("avoids the previous week's recipes", () => {
    const previousMeals = listMeals(createWeekRequest());
    const meals = listMeals({
      ...createWeekRequest(),
      previousWeekEntries: createEntries(previousMeals),
    });
    expect(listSharedRecipeMeals(meals, previousMeals).length).toBeLessThan(meals.length / 4);
  });

  it('plans a favourite although it is among the most expensive mains', () => {
    const mains = catalogue.recipes.filter(recipe => recipe.category === 'main');
    const favourite = mains.sort(
      (first, second) => second.costPerServingEur - first.costPerServingEur,
    )[10];
    const meals = listMeals({
      ...createWeekRequest(),
      favouriteRecipeIds: new Set([favourite.id]),
    });
    expect(meals.map(meal => meal.recipeId)).toContain(favourite.id);
  });
});

describe('shortfall', () => {
  const findShortfall = (request: PlanRequest) => planMeals(request, catalogue).shortfall;

  it('is null when every day meets its goal', () => {
    expect(findShortfall(createWeekRequest())).toBeNull();
  });

  it('keeps the kcal goal when the protein goal is out of reach', () => {
    const request = createWeekRequest({ kcal: 1200, protein: 400 });
    expect(measureWeek(request, listMeals(request)).kcalOnTargetShare).toBe(1);
  });

  it('reports the goals when no catalogue meal could meet them, whatever else is set', () => {
    const request = createWeekRequest(
      { kcal: 1200, protein: 400 },
      { maxWeekdayMinutes: 30 },
      'vegetarian',
    );
    expect(findShortfall(request)).toMatchObject({
      kind: 'proteinLow',
      dayCount: 7,
      cause: 'goals',
    });
  });

  it('reports the exclusions rather than a harmless option', () => {
    const request = createWeekRequest(createGoal(2000, 0.46), { maxWeekdayMinutes: 45 }, 'vegan');
    expect(findShortfall(request)).toMatchObject({ kind: 'proteinLow', cause: 'exclusions' });
  });

  it('reports an option rather than harmless exclusions', () => {
    const request = createWeekRequest(createGoal(3600, 0.4), { mealsPerDay: 3 }, 'noPork');
    expect(findShortfall(request)?.cause).toBe('options');
  });

  it('reports by how much existing entries exceed the goal', () => {
    expect(findShortfall(createMondayRequest([createQuickEntry('dinner', 2350, 150)]))).toEqual({
      kind: 'kcalHigh',
      dayCount: 1,
      averageGap: 350,
      cause: 'existingEntries',
    });
  });

  it('reports existing entries that use the kcal without the protein', () => {
    expect(
      findShortfall(createMondayRequest([createQuickEntry('dinner', 1700, 20)])),
    ).toMatchObject({
      kind: 'proteinLow',
      cause: 'existingEntries',
    });
  });

  it('returns no meals and the whole gap when every ingredient is excluded', () => {
    const excludedIngredientIds = new Set(catalogue.ingredientsById.keys());
    expect(planMeals({ ...createWeekRequest(), excludedIngredientIds }, catalogue)).toEqual({
      meals: [],
      shortfall: { kind: 'kcalLow', dayCount: 7, averageGap: 2000, cause: 'exclusions' },
    });
  });
});
