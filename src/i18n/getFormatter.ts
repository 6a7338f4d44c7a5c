import { weakMapMemoize } from '@reduxjs/toolkit';
import type { TFunction } from 'i18next';
import { catalogue } from '../data/catalogue';
import type { Recipe } from '../domain/catalogue';
import { getLocalized } from '../domain/language';
import type { Language } from '../domain/language';
import type { Meal } from '../domain/planEntry';
import { createDateFormatter } from './dateFormatter';
import type { DateFormatter } from './dateFormatter';
import { getI18n } from './getI18n';
import { createNumberFormatter } from './numberFormatter';
import type { NumberFormatter } from './numberFormatter';

/** Everything that turns data into text in one language. */
export interface Formatter extends NumberFormatter, DateFormatter {
  language: Language;
  t: TFunction;
  getRecipeTitle: (recipe: Recipe) => string;
  getRecipeSteps: (recipe: Recipe) => string[];
  getIngredientName: (ingredientId: string) => string;
  getMealName: (meal: Meal) => string;
}

export const getFormatter = weakMapMemoize((language: Language): Formatter => {
  const t = getI18n(language).getFixedT(language);
  const getRecipeTitle = (recipe: Recipe): string => getLocalized(recipe.titles, language);
  return {
    ...createNumberFormatter(language, t),
    ...createDateFormatter(language, t),
    language,
    t,
    getRecipeTitle,
    getRecipeSteps: recipe =>
      getLocalized(recipe.steps, language).map(step => step.replace(/ °C/g, '\u00a0°C')),
    getIngredientName: ingredientId => {
      const ingredient = catalogue.ingredientsById.get(ingredientId);
      return ingredient ? getLocalized(ingredient.names, language) : '';
    },
    getMealName: meal => {
      if (meal.kind === 'quick') return meal.name;
      const recipe = catalogue.recipesById.get(meal.recipeId);
      return recipe ? getRecipeTitle(recipe) : t('meal.unknown');
    },
  };
});
