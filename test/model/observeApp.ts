import type { CookLogMonth, Favourite, Week, WeightEntry } from '../../src/domain/userData';
import { selectGroceryList } from '../../src/store/selectors/grocerySelectors';
import { selectDaySummaries } from '../../src/store/selectors/planSelectors';
import {
  selectGoalSuggestion,
  selectStreak,
  selectWeightTrend,
} from '../../src/store/selectors/progressSelectors';
import { selectIsPro, selectToday } from '../../src/store/selectors/sessionSelectors';
import type { RootState } from '../../src/store/types';
import type { Figures } from './reference/figures';
import type { Facts } from './reference/model';

/** Reads the format of docs/data.md without the app's decoder, which would repair a bad value. */
export function readStoredFacts(storedTexts: Map<string, string>): Facts {
  const readValue = (key: string, defaultText = '[]') =>
    JSON.parse(storedTexts.get(key) ?? defaultText);
  const readPeriods = <Value>(section: string): [string, Value][] =>
    [...storedTexts.keys()]
      .filter(key => key.startsWith(`${section}/`))
      .map(key => [key.slice(section.length + 1), readValue(key)]);

  const weeks = readPeriods<Week>('plan');
  const settings = readValue('settings', '{}');
  return {
    settings: {
      language: settings.language,
      kcalGoal: settings.kcalGoal,
      proteinGoal: settings.proteinGoal,
      focus: settings.focus,
      goalAdjustment: settings.goalAdjustment,
      suggestionResumeDate: settings.suggestionResumeDate,
      alwaysAtHomeIngredientIds: settings.alwaysAtHomeIngredientIds,
    },
    entries: weeks.flatMap(([, week]) => week.entries),
    highDays: weeks.flatMap(([, week]) => week.highDays),
    ticks: weeks.flatMap(([weekStart, week]) =>
      Object.entries(week.tickedGrams).map(([ingredientId, grams]) => ({
        weekStart,
        ingredientId,
        grams,
      })),
    ),
    customItems: weeks.flatMap(([weekStart, week]) =>
      week.customItems.map(item => ({ weekStart, ...item })),
    ),
    cookLogs: readPeriods<CookLogMonth>('cookLog')
      .flatMap(([, month]) => Object.entries(month))
      .flatMap(([date, recipeIds]) => recipeIds.map(recipeId => ({ date, recipeId }))),
    weights: readPeriods<WeightEntry[]>('weights').flatMap(([, month]) => month),
    favouriteIds: readValue('favourites').map(({ recipeId }: Favourite) => recipeId),
    recentQuickMeals: readValue('recentQuickMeals'),
  };
}

export function selectFigures(state: RootState): Figures {
  const { sections, totalEur } = selectGroceryList(state);
  return {
    today: selectToday(state),
    isPro: selectIsPro(state),
    days: selectDaySummaries(state).map(day => ({
      date: day.date,
      kcal: day.planned.kcal,
      protein: day.planned.protein,
      eatenProtein: day.eaten.protein,
      kcalGoal: day.goal.kcal,
      proteinStatus: day.proteinStatus,
    })),
    groceryRows: sections.flatMap(({ aisle, rows }) =>
      rows.map(row => ({ key: `${aisle}/${row.ingredientId}`, grams: row.grams })),
    ),
    groceryTotalEur: totalEur,
    streak: selectStreak(state),
    kgPerWeek: selectWeightTrend(state)?.kgPerWeek ?? null,
    suggestedKcalChange: selectGoalSuggestion(state)?.kcalChange ?? null,
  };
}
