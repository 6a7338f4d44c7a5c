import type { Catalogue } from '../catalogue';
import { calculateIntake, getEntriesOnDate } from '../planEntry';
import type { Intake } from '../planEntry';
import { removeFloatError, roundNumber } from '../rounding';
import type { PlannerOptions } from '../settings';
import { findMeals } from './findMeals';
import { KCAL_TOLERANCE } from './limits';
import type { PlannedMeal, PlanRequest, Shortfall, ShortfallCause, ShortfallKind } from './types';

interface Miss {
  kind: ShortfallKind;
  gap: number;
}

/** A tie between kinds goes to the earlier one. */
const KINDS: readonly ShortfallKind[] = ['kcalLow', 'kcalHigh', 'proteinLow'];

const NO_OPTIONS: PlannerOptions = {
  mealsPerDay: null,
  maxWeekdayMinutes: null,
  cookOnceEatTwice: false,
};

interface Constraint {
  cause: ShortfallCause;
  isSet: (request: PlanRequest) => boolean;
  removeFromRequest: (request: PlanRequest) => PlanRequest;
}

/** From the easiest for the user to change to the hardest. */
const CONSTRAINTS: readonly Constraint[] = [
  {
    cause: 'options',
    isSet: ({ options }) =>
      options.mealsPerDay !== null ||
      options.maxWeekdayMinutes !== null ||
      options.cookOnceEatTwice,
    removeFromRequest: request => ({ ...request, options: NO_OPTIONS }),
  },
  {
    cause: 'existingEntries',
    isSet: request => request.weekEntries.length > 0,
    removeFromRequest: request => ({ ...request, weekEntries: [] }),
  },
  {
    cause: 'exclusions',
    isSet: request => request.excludedIngredientIds.size > 0,
    removeFromRequest: request => ({ ...request, excludedIngredientIds: new Set() }),
  },
];

/** Null when `intake` is on target. Protein is compared in the whole grams that the user sees. */
export function findMiss(intake: Intake, goal: Intake): Miss | null {
  const kcalGap = goal.kcal - intake.kcal;
  if (removeFloatError(Math.abs(kcalGap) - goal.kcal * KCAL_TOLERANCE) > 0) {
    return { kind: kcalGap > 0 ? 'kcalLow' : 'kcalHigh', gap: Math.abs(kcalGap) };
  }
  const proteinGap = goal.protein - roundNumber(intake.protein);
  return proteinGap > 0 ? { kind: 'proteinLow', gap: proteinGap } : null;
}

function listMisses(
  request: PlanRequest,
  meals: readonly PlannedMeal[],
  catalogue: Catalogue,
): Miss[] {
  const allMeals = [...request.weekEntries, ...meals];
  return request.days
    .map(({ date, goal }) =>
      findMiss(calculateIntake(getEntriesOnDate(allMeals, date), catalogue), goal),
    )
    .filter(miss => miss !== null);
}

/**
 * Removes the request's constraints one after another, and reports the first whose removal ends
 * every miss of `kind`. When a plan without any constraint still misses, the goals are the cause.
 */
function findCause(
  kind: ShortfallKind,
  request: PlanRequest,
  catalogue: Catalogue,
): ShortfallCause {
  const isResolvedWithout = (removed: readonly Constraint[]) => {
    const relaxed = removed.reduce(
      (result, constraint) => constraint.removeFromRequest(result),
      request,
    );
    const misses = listMisses(relaxed, findMeals(relaxed, catalogue), catalogue);
    return misses.every(miss => miss.kind !== kind);
  };

  const constraints = CONSTRAINTS.filter(constraint => constraint.isSet(request));
  const lastConstraint = constraints[constraints.length - 1];
  if (!lastConstraint || !isResolvedWithout(constraints)) return 'goals';
  const earlierConstraint = constraints
    .slice(0, -1)
    .find((_, index) => isResolvedWithout(constraints.slice(0, index + 1)));
  return (earlierConstraint ?? lastConstraint).cause;
}

/** The way in which most requested days miss their goal with `meals`, or null when none does. */
export function findShortfall(
  request: PlanRequest,
  meals: readonly PlannedMeal[],
  catalogue: Catalogue,
): Shortfall | null {
  const allMisses = listMisses(request, meals, catalogue);
  const misses = KINDS.map(kind => allMisses.filter(miss => miss.kind === kind)).reduce(
    (longest, group) => (group.length > longest.length ? group : longest),
  );
  const kind = misses[0]?.kind;
  if (!kind) return null;
  return {
    kind,
    dayCount: misses.length,
    averageGap: roundNumber(misses.reduce((sum, miss) => sum + miss.gap, 0) / misses.length),
    cause: findCause(kind, request, catalogue),
  };
}
