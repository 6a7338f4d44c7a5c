import { countDaysBetween } from '../../domain/dates';
import type { DateKey } from '../../domain/dates';
import type { WeightEntry } from '../../domain/userData';
import { CHART_DAY_COUNT } from '../../domain/weightTrend';

export interface WeightAxis {
  minKg: number;
  middleKg: number;
  maxKg: number;
}

/** Fits `entries`, which is not empty, on an axis whose three labels are whole kilograms. */
export function fitWeightAxis(entries: readonly WeightEntry[]): WeightAxis {
  const weights = entries.map(entry => entry.kg);
  const lowKg = Math.floor(Math.min(...weights));
  const highKg = Math.ceil(Math.max(...weights));
  const halfRangeKg = Math.max(1, Math.ceil((highKg - lowKg) / 2));
  const middleKg = Math.round((lowKg + highKg) / 2);
  return { minKg: middleKg - halfRangeKg, middleKg, maxKg: middleKg + halfRangeKg };
}

/** From 0 on the chart's first day to 1 on `today`. */
export function getDateFraction(date: DateKey, today: DateKey): number {
  return 1 + countDaysBetween(today, date) / (CHART_DAY_COUNT - 1);
}

/** From 0 at the top of the axis to 1 at its bottom. */
export function getWeightFraction(kg: number, { minKg, maxKg }: WeightAxis): number {
  return (maxKg - kg) / (maxKg - minKg);
}
