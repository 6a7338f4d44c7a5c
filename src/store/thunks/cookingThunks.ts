import type { CookLog } from '../../domain/cookLog';
import type { EntryReference } from '../../domain/planEntry';
import { selectEditableTodayEntries, selectEntry } from '../selectors/planSelectors';
import { selectToday } from '../selectors/sessionSelectors';
import { addCookLog, removeCookLog } from '../slices/cookLogSlice';
import { markEntryCooked, unmarkEntryCooked } from '../slices/planSlice';
import type { AppThunk, RootState } from '../types';

/** Searches every week, because an entry can be cooked ahead of its date or moved afterwards. */
function isLogShared(state: RootState, log: CookLog, exceptEntryId?: string): boolean {
  for (const year of Object.values(state.plan)) {
    for (const { entries } of Object.values(year)) {
      // An index loop, because this reads up to ten years of entries during a tap.
      for (let index = 0; index < entries.length; index += 1) {
        const entry = entries[index];
        if (entry?.cookLogDate !== log.date || entry.id === exceptEntryId) continue;
        if (entry.kind === 'recipe' && entry.recipeId === log.recipeId) return true;
      }
    }
  }
  return false;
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
  (recipeId: string, isCooked: boolean): AppThunk<'changed' | 'logShared'> =>
  (dispatch, getState) => {
    const state = getState();
    const log = { date: selectToday(state), recipeId };
    // An entry that was cooked on an earlier day keeps its mark and that day's log.
    const entry = selectEditableTodayEntries(state, recipeId).find(({ cooked, cookLogDate }) =>
      isCooked ? !cooked : cookLogDate === log.date,
    );
    if (entry) dispatch(setEntryCooked(entry, isCooked));
    else if (isCooked) dispatch(addCookLog(log));
    else if (isLogShared(state, log)) return 'logShared';
    else dispatch(removeCookLog(log));
    return 'changed';
  };
