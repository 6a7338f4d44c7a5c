import { formatDateKey } from '../../domain/dates';
import { setCurrentTime } from '../slices/sessionSlice';
import type { AppThunk } from '../types';

/** Reads the clock, which decides today's date and whether the entitlement has expired. */
export const updateCurrentTime =
  (): AppThunk =>
  (dispatch, _getState, { clock }) => {
    const now = clock.getNow();
    dispatch(setCurrentTime({ nowMs: now.getTime(), today: formatDateKey(now) }));
  };
