import type { Catalogue } from '../../src/domain/catalogue';
import { addCalendarDays, getMonthKey, getWeekDates, getWeekStart } from '../../src/domain/dates';
import type { DateKey } from '../../src/domain/dates';
import { calculateDayGoal } from '../../src/domain/dayGoal';
import { getPeriod, setPeriod } from '../../src/domain/periodMap';
import { createPlanEntry, getMealAmounts } from '../../src/domain/planEntry';
import type { PlanEntry } from '../../src/domain/planEntry';
import { createUuid } from '../../src/domain/random';
import type { RandomSource } from '../../src/domain/random';
import { roundNumber } from '../../src/domain/rounding';
import { sumAmounts } from '../../src/domain/scaling';
import type { UserData, Week, WeightEntry } from '../../src/domain/userData';
import { createDayMenu, FOUR_COURSES, SIX_COURSES } from './dayMenus';

// Every function in this file mutates `data`.

export interface ScenarioContext {
  now: Date;
  today: DateKey;
  catalogue: Catalogue;
  random: RandomSource;
}

const HIGH_DAY_INDEX = 5;
const DISTINCT_WEEK_COUNT = 4;
const CURRENT_KG = 81.6;
const CUT_DAY_COUNT = 84;
const KG_LOST_PER_DAY = 0.065;

export function addCookLog(data: UserData, date: DateKey, recipeId: string): void {
  const month = getPeriod(data.cookLog, getMonthKey(date)) ?? {};
  month[date] = [...new Set([...(month[date] ?? []), recipeId])];
  setPeriod(data.cookLog, getMonthKey(date), month);
}

export function addWeight(data: UserData, entry: WeightEntry): void {
  const monthKey = getMonthKey(entry.date);
  setPeriod(data.weights, monthKey, [...(getPeriod(data.weights, monthKey) ?? []), entry]);
}

/** One weight a day up to today: a steady weight, then twelve weeks of loss. */
export function addWeights(data: UserData, dayCount: number, context: ScenarioContext): void {
  for (let daysAgo = dayCount - 1; daysAgo >= 0; daysAgo -= 1) {
    const date = addCalendarDays(context.today, -daysAgo);
    const trendKg = CURRENT_KG + Math.min(daysAgo, CUT_DAY_COUNT) * KG_LOST_PER_DAY;
    const kg = roundNumber(trendKg + (context.random() - 0.5) * 0.5, 1);
    addWeight(data, { date, kg });
  }
}

function tickEveryThirdIngredient(entries: PlanEntry[], catalogue: Catalogue): Week['tickedGrams'] {
  const amounts = sumAmounts(entries.flatMap(entry => getMealAmounts(entry, catalogue)));
  const ticked = amounts.filter((_, index) => index % 3 === 0);
  return Object.fromEntries(ticked.map(({ ingredientId, grams }) => [ingredientId, grams]));
}

/**
 * Fills the current week and the weeks before it. Saturdays are high days, and every meal up to
 * today's breakfast is cooked and logged.
 */
export function addPlannedWeeks(
  data: UserData,
  { weekCount, entriesPerDay }: { weekCount: number; entriesPerDay: 4 | 6 },
  { today, catalogue, random }: ScenarioContext,
): void {
  const courses = entriesPerDay === 4 ? FOUR_COURSES : SIX_COURSES;
  const weekMenus = Array.from({ length: DISTINCT_WEEK_COUNT }, () =>
    getWeekDates(today).map((_, dayIndex) => {
      const goal = calculateDayGoal(data.settings, dayIndex === HIGH_DAY_INDEX);
      return createDayMenu(courses, goal, catalogue, random);
    }),
  );

  for (let weeksAgo = weekCount - 1; weeksAgo >= 0; weeksAgo -= 1) {
    const weekStart = addCalendarDays(getWeekStart(today), -7 * weeksAgo);
    const dayMenus = weekMenus[weeksAgo % DISTINCT_WEEK_COUNT] ?? [];
    const entries = getWeekDates(weekStart).flatMap((date, dayIndex) =>
      (dayMenus[dayIndex] ?? []).map(({ slot, meal }): PlanEntry => {
        const entry = createPlanEntry(createUuid(random), meal, { date, slot });
        if (date > today || (date === today && slot !== 'breakfast')) return entry;
        addCookLog(data, date, meal.recipeId);
        return { ...entry, cooked: true, cookLogDate: date };
      }),
    );
    setPeriod(data.plan, weekStart, {
      entries,
      highDays: [addCalendarDays(weekStart, HIGH_DAY_INDEX)],
      tickedGrams: tickEveryThirdIngredient(entries, catalogue),
      customItems: [{ id: createUuid(random), name: 'Espresso', aisle: null, ticked: false }],
    });
  }
}
