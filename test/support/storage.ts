import type { CookLog } from '../../src/domain/cookLog';
import type { PlanEntry } from '../../src/domain/planEntry';
import type { CookLogMonth, Week, WeightEntry } from '../../src/domain/userData';
import type { FakeServices } from '../fakes';

export function readStorage({ keyValueStorage }: FakeServices): Record<string, string> {
  return Object.fromEntries(keyValueStorage.entries);
}

/** The values of the `<section>/<period>` keys, oldest first. */
function readPeriods<Value>(services: FakeServices, section: string): Value[] {
  const storage = readStorage(services);
  return Object.keys(storage)
    .filter(key => key.startsWith(`${section}/`))
    .sort()
    .map(key => JSON.parse(storage[key]));
}

export function readEntries(services: FakeServices): PlanEntry[] {
  return readPeriods<Week>(services, 'plan').flatMap(week => week.entries);
}

export function readWeights(services: FakeServices): WeightEntry[] {
  return readPeriods<WeightEntry[]>(services, 'weights').flat();
}

export function readCookLogs(services: FakeServices): CookLog[] {
  return readPeriods<CookLogMonth>(services, 'cookLog')
    .flatMap(month => Object.entries(month))
    .flatMap(([date, recipeIds]) => recipeIds.map(recipeId => ({ date, recipeId })));
}
