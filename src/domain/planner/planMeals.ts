import type { Catalogue } from '../catalogue';
import { findMeals } from './findMeals';
import { findShortfall } from './shortfall';
import type { PlanRequest, PlanResult } from './types';

/** Fills `request.days` to their goals. Pure: equal requests give equal results. */
export function planMeals(request: PlanRequest, catalogue: Catalogue): PlanResult {
  const meals = findMeals(request, catalogue);
  return { meals, shortfall: findShortfall(request, meals, catalogue) };
}
