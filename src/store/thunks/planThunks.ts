import { addCalendarDays, DAYS_PER_WEEK } from '../../domain/dates';
import { findDroppedTicks, listChangedWeeks } from '../../domain/planChange';
import type { PlanChange } from '../../domain/planChange';
import { copyCookedMark, createPlanEntry, takeEntriesWithinLimit } from '../../domain/planEntry';
import type { Meal, PlanEntry, PlanPosition } from '../../domain/planEntry';
import { createUuid } from '../../domain/random';
import {
  selectEntry,
  selectSelectedWeekEntries,
  selectWeek,
  selectWeekAround,
} from '../selectors/planSelectors';
import { selectIsPro, selectSelectedDate } from '../selectors/sessionSelectors';
import { applyPlanChange } from '../slices/planSlice';
import type { AppThunk, RootState } from '../types';

export type PlanChangeResult =
  { status: 'applied'; undoChange: PlanChange } | { status: 'dayFull' | 'readOnly' };

export type PositionedMeal = Meal & PlanPosition;

/** The entries of the weeks that `change` touches, without those that it removes. */
function selectRemainingEntries(state: RootState, change: PlanChange): PlanEntry[] {
  return listChangedWeeks(change)
    .flatMap(weekStart => selectWeek(state, weekStart).entries)
    .filter(entry => !change.removed.some(({ id }) => id === entry.id));
}

/** Applies all of `change` or none of it. */
export const changePlan =
  (change: PlanChange): AppThunk<PlanChangeResult> =>
  (dispatch, getState) => {
    const state = getState();
    if (!selectIsPro(state)) return { status: 'readOnly' };
    const accepted = takeEntriesWithinLimit(selectRemainingEntries(state, change), change.added);
    if (accepted.length < change.added.length) return { status: 'dayFull' };

    dispatch(applyPlanChange(change));
    const restoredTicks = Object.fromEntries(
      listChangedWeeks(change).map(weekStart => [
        weekStart,
        findDroppedTicks(selectWeek(state, weekStart), selectWeek(getState(), weekStart)),
      ]),
    );
    return {
      status: 'applied',
      undoChange: { added: change.removed, removed: change.added, restoredTicks },
    };
  };

/** Applies an `undoChange`. An entry keeps a cooked mark that was set or taken back since. */
export const undoPlanChange =
  (undoChange: PlanChange): AppThunk<PlanChangeResult> =>
  (dispatch, getState) => {
    const currentEntries = undoChange.removed.map(entry => selectEntry(getState(), entry));
    const added = undoChange.added.map(entry => {
      const current = currentEntries.find(candidate => candidate?.id === entry.id);
      return current ? copyCookedMark(current, entry) : entry;
    });
    return dispatch(changePlan({ ...undoChange, added }));
  };

export const addPlanEntries =
  (meals: readonly PositionedMeal[]): AppThunk<PlanChangeResult> =>
  (dispatch, _getState, { getRandomNumber }) => {
    const added = meals.map(meal => createPlanEntry(createUuid(getRandomNumber), meal, meal));
    return dispatch(changePlan({ added, removed: [] }));
  };

export const removePlanEntry = (entry: PlanEntry): AppThunk<PlanChangeResult> =>
  changePlan({ added: [], removed: [entry] });

/** `updatedEntry` has the id of `entry`, and may have another date, slot or meal. */
export const updatePlanEntry = (
  entry: PlanEntry,
  updatedEntry: PlanEntry,
): AppThunk<PlanChangeResult> => changePlan({ added: [updatedEntry], removed: [entry] });

export type RepeatMode = 'add' | 'replace';

export interface RepeatResult {
  result: PlanChangeResult;
  addedCount: number;
  skippedCount: number;
}

/** Copies the week before the selected week into it. `add` skips copies past the daily limit. */
export const repeatLastWeek =
  (mode: RepeatMode): AppThunk<RepeatResult> =>
  (dispatch, getState, { getRandomNumber }) => {
    const state = getState();
    const copies = selectWeekAround(state, selectSelectedDate(state), -1).entries.map(entry =>
      createPlanEntry(createUuid(getRandomNumber), entry, {
        date: addCalendarDays(entry.date, DAYS_PER_WEEK),
        slot: entry.slot,
      }),
    );
    const entries = selectSelectedWeekEntries(state);
    const change =
      mode === 'replace'
        ? { added: copies, removed: entries }
        : { added: takeEntriesWithinLimit(entries, copies), removed: [] };
    return {
      result: dispatch(changePlan(change)),
      addedCount: change.added.length,
      skippedCount: copies.length - change.added.length,
    };
  };
