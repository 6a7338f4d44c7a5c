import { addCalendarDays, countDaysBetween } from './dates';
import type { DateKey } from './dates';
import { KCAL_GOAL_RULE } from './numberInput';
import { MAX_GOAL_ADJUSTMENT } from './settings';
import type { Focus, Settings } from './settings';
import type { WeightEntry } from './userData';
import { calculateWeightTrend } from './weightTrend';

export const PAUSE_DAYS_AFTER_CHANGE = 14;
export const PAUSE_DAYS_AFTER_DISMISSAL = 7;

// A shorter span mostly measures water weight.
const MIN_TREND_SPAN_DAYS = 7;

export type SuggestionReason = 'fastLoss' | 'slowGain' | 'slowLoss';

export interface GoalSuggestion {
  reason: SuggestionReason;
  kcalChange: number;
  /** The day goal once the suggestion is applied. */
  newKcalGoal: number;
}

const KCAL_CHANGES: Record<SuggestionReason, number> = {
  fastLoss: 100,
  slowGain: 100,
  slowLoss: -100,
};

function hasTwoWeekHistory(weights: readonly WeightEntry[], today: DateKey): boolean {
  const firstDate = addCalendarDays(today, -20);
  const lastDate = addCalendarDays(today, -13);
  return weights.some(({ date }) => date >= firstDate && date <= lastDate);
}

function findReason(
  weights: readonly WeightEntry[],
  focus: Focus,
  today: DateKey,
): SuggestionReason | null {
  const trend = calculateWeightTrend(weights, today);
  if (!trend || countDaysBetween(trend.start.date, trend.end.date) < MIN_TREND_SPAN_DAYS)
    return null;
  if (trend.kgPerWeek < -1) return 'fastLoss';
  if (focus === 'bulk' && trend.kgPerWeek < 0.1) return 'slowGain';
  if (focus === 'cut' && trend.kgPerWeek > -0.25 && hasTwoWeekHistory(weights, today))
    return 'slowLoss';
  return null;
}

/** `weights` is sorted by date. */
export function suggestGoalChange(
  weights: readonly WeightEntry[],
  settings: Pick<Settings, 'focus' | 'kcalGoal' | 'goalAdjustment' | 'suggestionResumeDate'>,
  today: DateKey,
): GoalSuggestion | null {
  if (settings.suggestionResumeDate !== null && today < settings.suggestionResumeDate) return null;
  const reason = findReason(weights, settings.focus, today);
  if (!reason) return null;

  const kcalChange = KCAL_CHANGES[reason];
  const newAdjustment = settings.goalAdjustment + kcalChange;
  const newKcalGoal = settings.kcalGoal + newAdjustment;
  if (Math.abs(newAdjustment) > MAX_GOAL_ADJUSTMENT || newKcalGoal < KCAL_GOAL_RULE.min)
    return null;
  return { reason, kcalChange, newKcalGoal };
}
