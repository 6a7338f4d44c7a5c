import type { CookLog } from '../../domain/cookLog';
import { listPeriods } from '../../domain/periodMap';
import type { EntryReference } from '../../domain/planEntry';
import { selectEditableTodayEntries, selectEntry } from '../selectors/planSelectors';
import { selectToday } from '../selectors/sessionSelectors';
import { addCookLog, removeCookLog } from '../slices/cookLogSlice';
import { markEntryCooked, unmarkEntryCooked } from '../slices/planSlice';
import type { AppThunk, RootState } from '../types';

/** Searches every week, because an entry can be cooked ahead of its date or moved afterwards. */
function isLogShared(state: RootState, log: CookLog, exceptEntryId?: string): boolean {
  return listPeriods(state.plan).some(([, week]) =>
    week.entries.some(
      entry =>
        entry.cookLogDate === log.date &&
        entry.kind === 'recipe' &&
        entry.recipeId === log.recipeId &&
        entry.id !== exceptEntryId,
    ),
  );
}

/** Marks a plan entry cooked or takes the mark back, together with its cook log. */
export const setEntryCooked =
  (reference: EntryReference, isCooked: boolean): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    const entry = selectEntry(state, reference);
    if (!entry || entry.cooked === isCooked) return;

    const today = selectToday(state);
    const logDate = entry.cookLogDate ?? (entry.date > today ? today : entry.date);
    const log = entry.kind === 'recipe' ? { date: logDate, recipeId: entry.recipeId } : null;
    if (isCooked) {
      dispatch(markEntryCooked({ entry, log }));
    } else {
      const removedLog = log && !isLogShared(state, log, entry.id) ? log : null;
      dispatch(unmarkEntryCooked({ entry, removedLog }));
    }
  };

/** Mark cooked outside the plan: logs today, and marks today's first uncooked entry of the recipe. */
export const setRecipeCooked =
  (recipeId: string, isCooked: boolean): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    const entry = selectEditableTodayEntries(state, recipeId).find(
      ({ cooked }) => cooked !== isCooked,
    );
    const log = { date: selectToday(state), recipeId };
    if (entry) dispatch(setEntryCooked(entry, isCooked));
    else if (isCooked) dispatch(addCookLog(log));
    else if (!isLogShared(state, log)) dispatch(removeCookLog(log));
  };
