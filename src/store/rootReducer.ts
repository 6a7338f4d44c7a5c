import { combineSlices, createAction } from '@reduxjs/toolkit';
import type { UnknownAction } from '@reduxjs/toolkit';
import type { UserData } from '../domain/userData';
import { freezeUserData } from './freezeUserData';
import { selectIsPro } from './selectors/sessionSelectors';
import { cookLogSlice } from './slices/cookLogSlice';
import { entitlementSlice } from './slices/entitlementSlice';
import { favouritesSlice } from './slices/favouritesSlice';
import { planSlice } from './slices/planSlice';
import { recentQuickMealsSlice } from './slices/recentQuickMealsSlice';
import { sessionSlice } from './slices/sessionSlice';
import { settingsSlice, toggleAlwaysAtHome } from './slices/settingsSlice';
import { weightsSlice } from './slices/weightsSlice';
import type { RootState } from './types';

/** Replaces everything but the entitlement and the session. */
export const replaceUserData = createAction<UserData>('userData/replaceUserData');

const reduceSlices = combineSlices(
  cookLogSlice,
  entitlementSlice,
  favouritesSlice,
  planSlice,
  recentQuickMealsSlice,
  sessionSlice,
  settingsSlice,
  weightsSlice,
);

function requiresPro(action: UnknownAction): boolean {
  return action.type.startsWith(`${planSlice.name}/`) || toggleAlwaysAtHome.match(action);
}

export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  if (state && replaceUserData.match(action)) {
    const { entitlement, session } = state;
    return { ...freezeUserData(action.payload), entitlement, session };
  }
  if (state && requiresPro(action) && !selectIsPro(state)) return state;
  return reduceSlices(state, action);
}
