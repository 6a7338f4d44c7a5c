import fc from 'fast-check';
import { AISLES, ALLERGENS } from '../src/domain/catalogue';
import { addCalendarDays, getMonthKey } from '../src/domain/dates';
import type { DateKey } from '../src/domain/dates';
import { DIETS } from '../src/domain/diet';
import type { CachedEntitlement } from '../src/domain/entitlement';
import { FILTER_IDS } from '../src/domain/filters';
import { LANGUAGES } from '../src/domain/language';
import { MAX_NAME_LENGTH, parseNameInput } from '../src/domain/nameInput';
import {
  KCAL_GOAL_RULE,
  PROTEIN_GOAL_RULE,
  QUICK_KCAL_RULE,
  QUICK_PROTEIN_RULE,
  WEIGHT_RULE,
} from '../src/domain/numberInput';
import type { NumberRule } from '../src/domain/numberInput';
import { getPeriod, setPeriod } from '../src/domain/periodMap';
import type { PeriodMap } from '../src/domain/periodMap';
import { SLOTS, takeEntriesWithinLimit } from '../src/domain/planEntry';
import type { PlanEntry, QuickMeal, RecipeMeal } from '../src/domain/planEntry';
import {
  FOCUSES,
  MAX_GOAL_ADJUSTMENT,
  MEALS_PER_DAY_CHOICES,
  THEME_SETTINGS,
  WEEKDAY_MINUTES_CHOICES,
} from '../src/domain/settings';
import type { Settings } from '../src/domain/settings';
import { isWeekEmpty, MAX_RECENT_QUICK_MEALS } from '../src/domain/userData';
import type { CookLogMonth, StoredData, UserData, Week, WeightEntry } from '../src/domain/userData';

/** Pass to `fc.assert`, so that every run checks the same cases. */
export const PROPERTY_OPTIONS = { seed: 20_270_111, numRuns: 100 };

const FIRST_MONDAY = '2023-12-25';
const WEEK_COUNT = 220;

/** Like `fc.record`, but only with the ordinary prototype, as `JSON.parse` returns it. */
function createRecordArbitrary<Value>(model: {
  [Name in keyof Value]: fc.Arbitrary<Value[Name]>;
}): fc.Arbitrary<Value> {
  return fc.record<Value>(model, { noNullPrototype: true });
}

function createNumberArbitrary({ min, max, decimalCount }: NumberRule): fc.Arbitrary<number> {
  const factor = 10 ** decimalCount;
  return fc.integer({ min: min * factor, max: max * factor }).map(value => value / factor);
}

/** Mostly ids that the catalogue lacks. */
const idArbitrary = fc.stringMatching(/^[a-z][a-z0-9-]{0,20}$/);
const idSetArbitrary = fc.uniqueArray(idArbitrary, { maxLength: 4 });

export const dateKeyArbitrary = fc
  .nat(WEEK_COUNT * 7)
  .map(dayCount => addCalendarDays(FIRST_MONDAY, dayCount));

const instantArbitrary = fc
  .date({ min: new Date(0), max: new Date(Date.UTC(2100, 0)), noInvalidDate: true })
  .map(date => date.toISOString());

const nameArbitrary = fc.string({ unit: 'binary', maxLength: MAX_NAME_LENGTH }).map(text => {
  const result = parseNameInput(text);
  return 'name' in result ? result.name : 'Café "crème"';
});

export const settingsArbitrary = createRecordArbitrary<Settings>({
  language: fc.constantFrom(...LANGUAGES),
  theme: fc.constantFrom(...THEME_SETTINGS),
  kcalGoal: createNumberArbitrary(KCAL_GOAL_RULE),
  proteinGoal: createNumberArbitrary(PROTEIN_GOAL_RULE),
  focus: fc.constantFrom(...FOCUSES),
  goalAdjustment: fc.integer({ min: -MAX_GOAL_ADJUSTMENT, max: MAX_GOAL_ADJUSTMENT }),
  suggestionResumeDate: fc.option(dateKeyArbitrary),
  activeFilters: fc.shuffledSubarray([...FILTER_IDS]),
  onboarded: fc.boolean(),
  dietPreferences: createRecordArbitrary({
    diet: fc.constantFrom(...DIETS),
    excludedAllergens: fc.shuffledSubarray([...ALLERGENS]),
    dislikedIngredientIds: idSetArbitrary,
  }),
  plannerOptions: createRecordArbitrary<Settings['plannerOptions']>({
    mealsPerDay: fc.constantFrom(null, ...MEALS_PER_DAY_CHOICES),
    maxWeekdayMinutes: fc.constantFrom(null, ...WEEKDAY_MINUTES_CHOICES),
    cookOnceEatTwice: fc.boolean(),
  }),
  alwaysAtHomeIngredientIds: idSetArbitrary,
});

const quickMealArbitrary = createRecordArbitrary<QuickMeal>({
  kind: fc.constant('quick'),
  name: nameArbitrary,
  kcal: createNumberArbitrary(QUICK_KCAL_RULE),
  protein: createNumberArbitrary(QUICK_PROTEIN_RULE),
});

const recipeMealArbitrary = createRecordArbitrary<RecipeMeal>({
  kind: fc.constant('recipe'),
  recipeId: idArbitrary,
  scale: fc.double({ min: 0.001, max: 100, noNaN: true }),
  boosterIds: idSetArbitrary,
});

function createEntryArbitrary(date: fc.Arbitrary<DateKey>): fc.Arbitrary<PlanEntry> {
  const entryState = createRecordArbitrary({
    id: fc.uuid(),
    date,
    slot: fc.constantFrom(...SLOTS),
    cooked: fc.boolean(),
  });
  return fc
    .tuple(fc.oneof(recipeMealArbitrary, quickMealArbitrary), entryState, dateKeyArbitrary)
    .map(([meal, state, cookLogDate]) =>
      meal.kind === 'recipe' && state.cooked
        ? { ...meal, ...state, cookLogDate }
        : { ...meal, ...state },
    );
}

function createWeekArbitrary(weekStart: DateKey): fc.Arbitrary<Week> {
  const date = fc.nat(6).map(dayIndex => addCalendarDays(weekStart, dayIndex));
  const customItem = createRecordArbitrary({
    id: fc.uuid(),
    name: nameArbitrary,
    aisle: fc.constantFrom(null, ...AISLES),
    ticked: fc.boolean(),
  });
  return createRecordArbitrary<Week>({
    entries: fc
      .uniqueArray(createEntryArbitrary(date), { selector: entry => entry.id })
      .map(entries => takeEntriesWithinLimit([], entries)),
    highDays: fc.uniqueArray(date, { maxLength: 3 }),
    tickedGrams: fc.dictionary(idArbitrary, fc.double({ min: 0, max: 50_000, noNaN: true }), {
      maxKeys: 4,
      noNullPrototype: true,
    }),
    customItems: fc.uniqueArray(customItem, { selector: item => item.id, maxLength: 4 }),
  });
}

const planArbitrary = fc
  .array(
    fc
      .nat(WEEK_COUNT)
      .map(weekIndex => addCalendarDays(FIRST_MONDAY, weekIndex * 7))
      .chain(weekStart => fc.tuple(fc.constant(weekStart), createWeekArbitrary(weekStart))),
    { maxLength: 5 },
  )
  .map(weeks => {
    const plan: PeriodMap<Week> = {};
    for (const [weekStart, week] of weeks) if (!isWeekEmpty(week)) setPeriod(plan, weekStart, week);
    return plan;
  });

const weightsArbitrary = fc
  .uniqueArray(fc.tuple(dateKeyArbitrary, createNumberArbitrary(WEIGHT_RULE)), {
    selector: ([date]) => date,
    maxLength: 40,
    size: 'medium',
  })
  .map(weights => {
    const months: PeriodMap<WeightEntry[]> = {};
    for (const [date, kg] of [...weights].sort()) {
      const monthKey = getMonthKey(date);
      setPeriod(months, monthKey, [...(getPeriod(months, monthKey) ?? []), { date, kg }]);
    }
    return months;
  });

const cookLogArbitrary = fc
  .array(fc.tuple(dateKeyArbitrary, fc.uniqueArray(idArbitrary, { minLength: 1, maxLength: 4 })))
  .map(days => {
    const months: PeriodMap<CookLogMonth> = {};
    for (const [date, recipeIds] of days) {
      const monthKey = getMonthKey(date);
      setPeriod(months, monthKey, { ...getPeriod(months, monthKey), [date]: recipeIds });
    }
    return months;
  });

export const userDataArbitrary = createRecordArbitrary<UserData>({
  settings: settingsArbitrary,
  favourites: fc.uniqueArray(
    createRecordArbitrary({ recipeId: idArbitrary, createdAt: instantArbitrary }),
    { selector: favourite => favourite.recipeId },
  ),
  recentQuickMeals: fc.array(quickMealArbitrary, { maxLength: MAX_RECENT_QUICK_MEALS }),
  plan: planArbitrary,
  weights: weightsArbitrary,
  cookLog: cookLogArbitrary,
});

const entitlementArbitrary = createRecordArbitrary<CachedEntitlement>({
  isPro: fc.boolean(),
  productId: idArbitrary,
  expiresAt: instantArbitrary,
  checkedAt: instantArbitrary,
});

export const storedDataArbitrary: fc.Arbitrary<StoredData> = fc
  .tuple(userDataArbitrary, fc.option(entitlementArbitrary))
  .map(([userData, entitlement]) => ({ ...userData, entitlement }));

/** `text` with one span replaced, which covers a deletion, an insertion and a changed character. */
export function createDamagedTextArbitrary(text: string): fc.Arbitrary<string> {
  const replacement = fc.oneof(
    fc.string({ maxLength: 3 }),
    fc.constantFrom('0', '9', '-', 'e9', 'null', '[]', '{}', '"', '\0'),
  );
  return fc
    .tuple(fc.noBias(fc.nat(text.length)), fc.nat(4), replacement)
    .map(
      ([start, length, inserted]) => text.slice(0, start) + inserted + text.slice(start + length),
    );
}
