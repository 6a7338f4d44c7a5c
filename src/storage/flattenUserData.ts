import { listPeriods } from '../domain/periodMap';
import type { UserData } from '../domain/userData';

/** The members of a backup file, by name. */
export type BackupMembers = Record<string, unknown>;

/** Names every member, so that nothing else in `data`, such as the entitlement, is exported. */
export function flattenUserData(data: UserData): BackupMembers {
  const weeks = listPeriods(data.plan);
  return {
    settings: data.settings,
    favourites: data.favourites,
    recentQuickMeals: data.recentQuickMeals,
    planEntries: weeks.flatMap(([, week]) => week.entries),
    highDays: weeks.flatMap(([, week]) => week.highDays),
    groceryTicks: weeks.flatMap(([weekStart, week]) =>
      Object.entries(week.tickedGrams).map(([ingredientId, grams]) => ({
        weekStart,
        ingredientId,
        grams,
      })),
    ),
    customGroceryItems: weeks.flatMap(([weekStart, week]) =>
      week.customItems.map(item => ({ weekStart, ...item })),
    ),
    weights: listPeriods(data.weights).flatMap(([, weights]) => weights),
    cookLog: listPeriods(data.cookLog).flatMap(([, month]) =>
      Object.entries(month).flatMap(([date, recipeIds]) =>
        recipeIds.map(recipeId => ({ date, recipeId })),
      ),
    ),
  };
}
