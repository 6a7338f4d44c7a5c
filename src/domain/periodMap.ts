/**
 * Values by year, then by period key (a week's Monday or a month). With two levels, an immutable
 * update copies at most one year's keys, however long the history is.
 */
export type PeriodMap<Value> = Record<string, Record<string, Value>>;

function getYearKey(periodKey: string): string {
  return periodKey.slice(0, 4);
}

export function getPeriod<Value>(map: PeriodMap<Value>, periodKey: string): Value | undefined {
  return map[getYearKey(periodKey)]?.[periodKey];
}

/** Mutates `map`. */
export function setPeriod<Value>(map: PeriodMap<Value>, periodKey: string, value: Value): void {
  const year = (map[getYearKey(periodKey)] ??= {});
  year[periodKey] = value;
}

/** Mutates `map`, and leaves no empty year behind. */
export function deletePeriod<Value>(map: PeriodMap<Value>, periodKey: string): void {
  const yearKey = getYearKey(periodKey);
  const year = map[yearKey];
  if (!year) return;
  delete year[periodKey];
  if (Object.keys(year).length === 0) delete map[yearKey];
}

function compareByPeriodKey([firstKey]: [string, unknown], [secondKey]: [string, unknown]): number {
  return firstKey < secondKey ? -1 : 1;
}

/** Returns `[periodKey, value]` pairs, oldest first. */
export function listPeriods<Value>(map: PeriodMap<Value>): [string, Value][] {
  return Object.values(map)
    .flatMap(year => Object.entries(year))
    .sort(compareByPeriodKey);
}

/** The values of `firstKey` and of all later periods, oldest first. Earlier years are not read. */
export function listPeriodsFrom<Value>(map: PeriodMap<Value>, firstKey: string): Value[] {
  return Object.entries(map)
    .filter(([yearKey]) => yearKey >= getYearKey(firstKey))
    .flatMap(([, year]) => Object.entries(year).filter(([periodKey]) => periodKey >= firstKey))
    .sort(compareByPeriodKey)
    .map(([, value]) => value);
}
