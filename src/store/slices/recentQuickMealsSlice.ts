import { createSlice } from '@reduxjs/toolkit';
import type { QuickMeal } from '../../domain/planEntry';
import { MAX_RECENT_QUICK_MEALS } from '../../domain/userData';
import { applyPlanChange } from './planSlice';

export const recentQuickMealsSlice = createSlice({
  name: 'recentQuickMeals',
  initialState: [] as QuickMeal[],
  reducers: {},
  extraReducers: builder =>
    builder.addCase(applyPlanChange, (recentMeals, { payload }) => {
      for (const entry of payload.added) {
        if (entry.kind !== 'quick') continue;
        const { kind, name, kcal, protein } = entry;
        const index = recentMeals.findIndex(meal => meal.name.toLowerCase() === name.toLowerCase());
        if (index >= 0) recentMeals.splice(index, 1);
        recentMeals.unshift({ kind, name, kcal, protein });
        recentMeals.splice(MAX_RECENT_QUICK_MEALS);
      }
    }),
});
