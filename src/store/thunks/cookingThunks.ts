import { weakMapMemoize } from '@reduxjs/toolkit';
import type { CookLog } from '../../domain/cookLog';
import type { EntryReference } from '../../domain/planEntry';
import type { Week } from '../../domain/userData';
import { selectEditableTodayEntries, selectEntry } from '../selectors/planSelectors';
import { selectToday } from '../selectors/sessionSelectors';
import { addCookLog, removeCookLog } from '../slices/cookLogSlice';
import { markEntryCooked, unmarkEntryCooked } from '../slices/planSlice';
import type { AppThunk, RootState } from '../types';

/** Cached by the year's identity, so that an unchanged year is read once. Empty without a log. */
const getLatestLogDate = weakMapMemoize((year: Record<string, Week>): string => {
  let latestDate = '';
  for (const { entries } of Object.values(year)) {
    for (const { cookLogDate } of entries) {
      if (cookLogDate && cookLogDate > latestDate) latestDate = cookLogDate;
    }
  }
  return latestDate;
});

/** Considers every year, because an entry can be cooked ahead of its date or moved afterwards. */
function isLogShared(state: RootState, log: CookLog, exceptEntryId?: string): boolean {
  return Object.values(state.plan)
    .filter(year => getLatestLogDate(year) >= log.date)
    .flatMap(year => Object.values(year))
    .some(week =>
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
