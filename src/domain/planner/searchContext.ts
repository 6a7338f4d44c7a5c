import type { Catalogue, IngredientsById } from '../catalogue';
import type { PlannerRequest } from './types';
import { createWeekUsage } from './weekUsage';
import type { WeekUsage } from './weekUsage';

/** The inputs that the scorers of all meals share. */
export interface SearchContext {
  usage: WeekUsage;
  ingredientsById: IngredientsById;
  excludedIngredientIds: ReadonlySet<string>;
  cookOnceEatTwice: boolean;
}

export function createSearchContext(request: PlannerRequest, catalogue: Catalogue): SearchContext {
  return {
    usage: createWeekUsage(request.weekEntries, catalogue),
    ingredientsById: catalogue.ingredientsById,
    excludedIngredientIds: request.excludedIngredientIds,
    cookOnceEatTwice: request.options.cookOnceEatTwice,
  };
}
