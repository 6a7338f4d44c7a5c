import type { DateKey } from './dates';
import type { DietPreferences } from './diet';
import type { FilterId } from './filters';
import type { Language } from './language';

export const THEME_SETTINGS = ['system', 'light', 'dark'] as const;
export type ThemeSetting = (typeof THEME_SETTINGS)[number];

export const FOCUSES = ['cut', 'maintain', 'bulk'] as const;
export type Focus = (typeof FOCUSES)[number];

export const MAX_GOAL_ADJUSTMENT = 500;
export const MEALS_PER_DAY_CHOICES = [3, 4, 5, 6] as const;
export const WEEKDAY_MINUTES_CHOICES = [20, 30, 45] as const;

export interface PlannerOptions {
  /** One of `MEALS_PER_DAY_CHOICES`, or null to follow the kcal goal. */
  mealsPerDay: number | null;
  /** One of `WEEKDAY_MINUTES_CHOICES`, or null for no limit. */
  maxWeekdayMinutes: number | null;
  cookOnceEatTwice: boolean;
}

export interface Goals {
  kcalGoal: number;
  proteinGoal: number;
  focus: Focus;
}

export interface Settings extends Goals {
  language: Language;
  theme: ThemeSetting;
  goalAdjustment: number;
  /** The first date on which a goal suggestion may show again. */
  suggestionResumeDate: DateKey | null;
  activeFilters: FilterId[];
  onboarded: boolean;
  dietPreferences: DietPreferences;
  plannerOptions: PlannerOptions;
  alwaysAtHomeIngredientIds: string[];
}

export function createDefaultSettings(language: Language): Settings {
  return {
    language,
    theme: 'system',
    kcalGoal: 2000,
    proteinGoal: 150,
    focus: 'cut',
    goalAdjustment: 0,
    suggestionResumeDate: null,
    activeFilters: [],
    onboarded: false,
    dietPreferences: { diet: 'any', excludedAllergens: [], dislikedIngredientIds: [] },
    plannerOptions: { mealsPerDay: null, maxWeekdayMinutes: null, cookOnceEatTwice: false },
    alwaysAtHomeIngredientIds: [],
  };
}
