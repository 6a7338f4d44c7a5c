import { ALLERGENS } from '../../src/domain/catalogue';
import { addCalendarDays, getWeekStart } from '../../src/domain/dates';
import type { DateKey } from '../../src/domain/dates';
import { getPeriod, setPeriod } from '../../src/domain/periodMap';
import { createPlanEntry } from '../../src/domain/planEntry';
import type { Meal, QuickMeal, RecipeMeal, Slot } from '../../src/domain/planEntry';
import { createUuid } from '../../src/domain/random';
import { createEmptyWeek, MAX_CUSTOM_ITEMS_PER_WEEK } from '../../src/domain/userData';
import type { UserData, Week } from '../../src/domain/userData';
import { addWeight } from './history';
import type { ScenarioContext } from './history';

// Every exported function in this file mutates `data`.

/** Both names are within three characters of `MAX_NAME_LENGTH`. */
export const LONG_QUICK_MEAL: QuickMeal = {
  kind: 'quick',
  name: 'Birthday dinner at the Italian restaurant with tiramisu and two glasses of wine',
  kcal: 3000,
  protein: 112.5,
};
export const LONG_ITEM_NAME =
  'Dishwasher tablets, the large lemon box from the bottom shelf if it is on offer';

/** Planned today and tomorrow, so that it can be cooked as a batch. */
export const BATCH_RECIPE_ID = 'sesame-chicken-rice-bowl';
export const AT_HOME_INGREDIENT_ID = 'soy-sauce';

const STALLED_DAY_COUNT = 28;

function createRecipeMeal(recipeId: string, scale = 1): RecipeMeal {
  return { kind: 'recipe', recipeId, scale, boosterIds: [] };
}

function getOrCreateWeek(data: UserData, date: DateKey): Week {
  const week = getPeriod(data.plan, getWeekStart(date)) ?? createEmptyWeek();
  setPeriod(data.plan, getWeekStart(date), week);
  return week;
}

/**
 * Today is a full high day, with a long name, a recipe that the catalogue lacks, every booster and
 * a batch. This week's list has a long item, outdated ticks and a staple at home. Last week has a
 * meal that no longer fits today, and next week's list is at its limit.
 */
export function addEdgeCases(data: UserData, { today, catalogue, random }: ScenarioContext): void {
  const addEntry = (dayOffset: number, slot: Slot, meal: Meal): void => {
    const date = addCalendarDays(today, dayOffset);
    getOrCreateWeek(data, date).entries.push(
      createPlanEntry(createUuid(random), meal, { date, slot }),
    );
  };
  const addItem = (week: Week, name: string): void => {
    week.customItems.push({ id: createUuid(random), name, aisle: 'produce', ticked: false });
  };
  const batchRecipe = catalogue.recipesById.get(BATCH_RECIPE_ID);
  if (!batchRecipe) throw new Error(`The catalogue lacks recipe "${BATCH_RECIPE_ID}"`);
  const boosterIds = batchRecipe.boosters.map(booster => booster.id);

  addEntry(0, 'breakfast', createRecipeMeal('berry-skyr-bowl', 1.37));
  addEntry(0, 'lunch', { ...createRecipeMeal(BATCH_RECIPE_ID, 2.5), boosterIds });
  addEntry(0, 'dinner', LONG_QUICK_MEAL);
  addEntry(0, 'snack', createRecipeMeal('recipe-of-a-later-version'));
  addEntry(0, 'snack', createRecipeMeal('berry-skyr-bowl', 0.5));
  addEntry(0, 'snack', createRecipeMeal('berry-skyr-bowl', 0.5));
  addEntry(1, 'lunch', createRecipeMeal(BATCH_RECIPE_ID));
  addEntry(-6, 'dinner', createRecipeMeal('salmon-potato-wedges'));
  addEntry(-7, 'dinner', createRecipeMeal('salmon-potato-wedges'));

  const currentWeek = getOrCreateWeek(data, today);
  currentWeek.highDays.push(today);
  for (const { ingredientId, grams } of batchRecipe.ingredients)
    currentWeek.tickedGrams[ingredientId] = grams;
  addItem(currentWeek, LONG_ITEM_NAME);

  const nextWeek = getOrCreateWeek(data, addCalendarDays(today, 7));
  for (let number = 1; number <= MAX_CUSTOM_ITEMS_PER_WEEK; number += 1)
    addItem(nextWeek, `Item ${number}`);

  data.recentQuickMeals = [LONG_QUICK_MEAL];
  data.settings.alwaysAtHomeIngredientIds = [AT_HOME_INGREDIENT_ID];
}

/** Excludes nearly every recipe, so that most planned meals and favourites conflict. */
export function addStrictDiet(data: UserData): void {
  data.settings.dietPreferences = {
    diet: 'vegan',
    excludedAllergens: [...ALLERGENS],
    dislikedIngredientIds: ['olive-oil', 'rapeseed-oil', 'smoked-paprika'],
  };
}

/** Four weeks of constant weight with the focus `cut`, after one accepted goal suggestion. */
export function addStalledWeights(data: UserData, { today }: ScenarioContext): void {
  for (let daysAgo = STALLED_DAY_COUNT - 1; daysAgo >= 0; daysAgo -= 1) {
    addWeight(data, { date: addCalendarDays(today, -daysAgo), kg: daysAgo % 2 ? 104.25 : 104.5 });
  }
  data.settings.goalAdjustment = -100;
}
