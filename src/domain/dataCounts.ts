import { listPeriods } from './periodMap';
import type { PeriodMap } from './periodMap';
import type { UserData } from './userData';

export type DataCounts = Record<'plan' | 'weights' | 'cookLog' | 'favourites', number>;

function sumPeriods<Value>(map: PeriodMap<Value>, countItems: (value: Value) => number): number {
  return listPeriods(map).reduce((sum, [, value]) => sum + countItems(value), 0);
}

/** The numbers of plan entries, weights, days with a cook log, and favourites. */
export function countUserData(data: UserData): DataCounts {
  return {
    plan: sumPeriods(data.plan, week => week.entries.length),
    weights: sumPeriods(data.weights, month => month.length),
    cookLog: sumPeriods(data.cookLog, month => Object.keys(month).length),
    favourites: data.favourites.length,
  };
}
