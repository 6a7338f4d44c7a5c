import { addCalendarDays, countDaysBetween, DAYS_PER_WEEK } from './dates';
import type { DateKey } from './dates';
import { removeFloatError } from './rounding';
import type { WeightEntry } from './userData';

export const CHART_DAY_COUNT = 56;
const TREND_DAY_COUNT = 14;
const MIN_TREND_ENTRY_COUNT = 4;

export interface WeightTrend {
  kgPerWeek: number;
  /** The fitted line at the dates of the first and the last entry in the window. */
  start: WeightEntry;
  end: WeightEntry;
}

/** The entries dated `today` or on the `dayCount - 1` days before it. */
export function takeRecentWeights(
  weights: readonly WeightEntry[],
  today: DateKey,
  dayCount: number,
): WeightEntry[] {
  const firstDate = addCalendarDays(today, 1 - dayCount);
  return weights.filter(({ date }) => date >= firstDate && date <= today);
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** The least-squares line over the last 14 days, or null. `weights` is sorted by date. */
export function calculateWeightTrend(
  weights: readonly WeightEntry[],
  today: DateKey,
): WeightTrend | null {
  const entries = takeRecentWeights(weights, today, TREND_DAY_COUNT);
  const first = entries[0];
  const last = entries[entries.length - 1];
  if (!first || !last || entries.length < MIN_TREND_ENTRY_COUNT) return null;

  const points = entries.map(({ date, kg }) => ({ day: countDaysBetween(today, date), kg }));
  const meanDay = sumValues(points.map(({ day }) => day)) / points.length;
  const meanKg = sumValues(points.map(({ kg }) => kg)) / points.length;
  const covariance = sumValues(points.map(({ day, kg }) => (day - meanDay) * (kg - meanKg)));
  const variance = sumValues(points.map(({ day }) => (day - meanDay) ** 2));
  const kgPerDay = covariance / variance;

  const predictWeight = (date: DateKey): WeightEntry => ({
    date,
    kg: meanKg + kgPerDay * (countDaysBetween(today, date) - meanDay),
  });
  return {
    kgPerWeek: removeFloatError(kgPerDay * DAYS_PER_WEEK),
    start: predictWeight(first.date),
    end: predictWeight(last.date),
  };
}
