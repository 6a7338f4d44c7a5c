import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { catalogue } from '../../data/catalogue';
import type { Recipe } from '../../domain/catalogue';
import { findExcludedIngredientIds, hasExcludedIngredient } from '../../domain/diet';
import { matchesFilters } from '../../domain/filters';
import { isRecipeLocked, sortUnlockedFirst } from '../../domain/recipeAccess';
import { createSearchIndex, parseSearchTerms, searchRecipes } from '../../domain/search';
import type { RootState } from '../types';
import { selectIsPro, selectLanguage } from './sessionSelectors';

export interface RecipeResults {
  recipes: Recipe[];
  /** Matches of the filters and the query that the diet preferences hide. */
  hiddenCount: number;
}

export const selectExcludedIngredientIds = createSelector(
  [(state: RootState) => state.settings.dietPreferences],
  preferences => findExcludedIngredientIds(catalogue.ingredients, preferences),
);

export const selectExcludedRecipeIds = createSelector(
  [selectExcludedIngredientIds],
  (excludedIds): ReadonlySet<string> => {
    const excluded = catalogue.recipes.filter(recipe =>
      hasExcludedIngredient(recipe.ingredients, excludedIds),
    );
    return new Set(excluded.map(recipe => recipe.id));
  },
);

export const selectFavouriteIds = createSelector(
  [(state: RootState) => state.favourites],
  (favourites): ReadonlySet<string> => new Set(favourites.map(({ recipeId }) => recipeId)),
);

/** Newest first. A favourite that the catalogue lacks stays stored and is not listed. */
export const selectFavouriteRecipes = createSelector(
  [(state: RootState) => state.favourites],
  favourites =>
    favourites.flatMap(({ recipeId }) => catalogue.recipesById.get(recipeId) ?? []).reverse(),
);

const selectSearchIndex = createSelector([selectLanguage], language =>
  createSearchIndex(catalogue, language),
);

const selectFilteredRecipes = createSelector(
  [(state: RootState) => state.settings.activeFilters],
  filterIds => catalogue.recipes.filter(recipe => matchesFilters(recipe, filterIds)),
);

export const selectRecipeResults = createSelector(
  [
    selectFilteredRecipes,
    selectExcludedRecipeIds,
    selectIsPro,
    (_state: RootState, query: string) => query,
    // The index is built on the first search, not at launch.
    (state: RootState, query: string) => (query === '' ? null : selectSearchIndex(state)),
  ],
  (filteredRecipes, excludedRecipeIds, isPro, query, searchIndex): RecipeResults => {
    const isLocked = (recipe: Recipe): boolean => isRecipeLocked(recipe, isPro);
    const matches = searchIndex
      ? searchRecipes(filteredRecipes, parseSearchTerms(query), searchIndex, isLocked)
      : filteredRecipes;
    const allowed = matches.filter(recipe => !excludedRecipeIds.has(recipe.id));
    return {
      recipes: sortUnlockedFirst(allowed, isPro),
      hiddenCount: matches.length - allowed.length,
    };
  },
  // The default cache would keep every query. Explore and the meal picker have one query each.
  { memoize: lruMemoize, memoizeOptions: { maxSize: 2 } },
);
