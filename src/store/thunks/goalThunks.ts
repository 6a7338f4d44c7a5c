import { selectGoalSuggestion } from '../selectors/progressSelectors';
import { selectToday } from '../selectors/sessionSelectors';
import { adjustGoal } from '../slices/settingsSlice';
import type { AppThunk } from '../types';

/** Does nothing when there is no suggestion, so a double tap adjusts the goal once. */
export const applyGoalSuggestion = (): AppThunk => (dispatch, getState) => {
  const suggestion = selectGoalSuggestion(getState());
  if (!suggestion) return;
  dispatch(adjustGoal({ kcalChange: suggestion.kcalChange, today: selectToday(getState()) }));
};
