import { useCallback } from 'react';
import type { Recipe } from '../domain/catalogue';
import type { DateKey } from '../domain/dates';
import { useAppNavigation } from './useAppNavigation';

/** The function keeps its identity, so that memoised cards do not re-render. */
export function useOpenRecipe(planDate?: DateKey): (recipe: Recipe) => void {
  const navigation = useAppNavigation();
  return useCallback(
    recipe => navigation.navigate('MealDetail', { recipeId: recipe.id, planDate }),
    [navigation, planDate],
  );
}
