import { createSelector } from '@reduxjs/toolkit';
import { getWeekStart } from '../../domain/dates';
import type { DateKey } from '../../domain/dates';
import { isEntitlementActive } from '../../domain/entitlement';
import type { Language } from '../../domain/language';
import type { RootState } from '../types';

export const selectToday = (state: RootState): DateKey => state.session.today;
export const selectSelectedDate = (state: RootState): DateKey => state.session.selectedDate;
export const selectLanguage = (state: RootState): Language => state.settings.language;

export const selectCurrentWeekStart = createSelector([selectToday], getWeekStart);
export const selectSelectedWeekStart = createSelector([selectSelectedDate], getWeekStart);

/** True also after the subscription has ended. */
export const selectHasSubscribed = (state: RootState): boolean => state.entitlement !== null;

export const selectIsPro = createSelector(
  [(state: RootState) => state.entitlement, (state: RootState) => state.session.nowMs],
  isEntitlementActive,
);
