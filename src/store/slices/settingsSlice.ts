import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { addCalendarDays } from '../../domain/dates';
import type { DateKey } from '../../domain/dates';
import type { DietPreferences } from '../../domain/diet';
import type { FilterId } from '../../domain/filters';
import { PAUSE_DAYS_AFTER_CHANGE, PAUSE_DAYS_AFTER_DISMISSAL } from '../../domain/goalSuggestion';
import type { Language } from '../../domain/language';
import { createDefaultSettings } from '../../domain/settings';
import type { Goals, PlannerOptions, ThemeSetting } from '../../domain/settings';
import { toggleItem } from '../../domain/toggleItem';
import type { WeightEntry } from '../../domain/userData';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: createDefaultSettings('en'),
  reducers: {
    completeOnboarding(
      settings,
      action: PayloadAction<{ goals: Goals; startWeight: WeightEntry | null }>,
    ) {
      Object.assign(settings, action.payload.goals);
      settings.onboarded = true;
    },
    setLanguage(settings, action: PayloadAction<Language>) {
      settings.language = action.payload;
    },
    setTheme(settings, action: PayloadAction<ThemeSetting>) {
      settings.theme = action.payload;
    },
    saveGoals(settings, action: PayloadAction<{ goals: Goals; today: DateKey }>) {
      const { goals, today } = action.payload;
      if (goals.kcalGoal !== settings.kcalGoal) settings.goalAdjustment = 0;
      if (goals.focus !== settings.focus) {
        settings.suggestionResumeDate = addCalendarDays(today, PAUSE_DAYS_AFTER_CHANGE);
      }
      Object.assign(settings, goals);
    },
    adjustGoal(settings, action: PayloadAction<{ kcalChange: number; today: DateKey }>) {
      settings.goalAdjustment += action.payload.kcalChange;
      settings.suggestionResumeDate = addCalendarDays(
        action.payload.today,
        PAUSE_DAYS_AFTER_CHANGE,
      );
    },
    dismissSuggestion(settings, action: PayloadAction<{ today: DateKey }>) {
      settings.suggestionResumeDate = addCalendarDays(
        action.payload.today,
        PAUSE_DAYS_AFTER_DISMISSAL,
      );
    },
    resetGoalAdjustment(settings) {
      settings.goalAdjustment = 0;
    },
    toggleFilter(settings, action: PayloadAction<FilterId>) {
      settings.activeFilters = toggleItem(settings.activeFilters, action.payload);
    },
    clearFilters(settings) {
      settings.activeFilters = [];
    },
    updateDietPreferences(settings, action: PayloadAction<Partial<DietPreferences>>) {
      Object.assign(settings.dietPreferences, action.payload);
    },
    toggleDislikedIngredient({ dietPreferences }, action: PayloadAction<string>) {
      dietPreferences.dislikedIngredientIds = toggleItem(
        dietPreferences.dislikedIngredientIds,
        action.payload,
      );
    },
    updatePlannerOptions(settings, action: PayloadAction<Partial<PlannerOptions>>) {
      Object.assign(settings.plannerOptions, action.payload);
    },
    toggleAlwaysAtHome(settings, action: PayloadAction<string>) {
      settings.alwaysAtHomeIngredientIds = toggleItem(
        settings.alwaysAtHomeIngredientIds,
        action.payload,
      );
    },
  },
});

export const {
  adjustGoal,
  clearFilters,
  completeOnboarding,
  dismissSuggestion,
  resetGoalAdjustment,
  saveGoals,
  setLanguage,
  setTheme,
  toggleAlwaysAtHome,
  toggleDislikedIngredient,
  toggleFilter,
  updateDietPreferences,
  updatePlannerOptions,
} = settingsSlice.actions;
