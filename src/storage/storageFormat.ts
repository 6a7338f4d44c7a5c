import type { PeriodMap } from '../domain/periodMap';
import type { StoredData } from '../domain/userData';

/** The version of the stored keys and of the backup file. */
export const FORMAT_VERSION = 1;
export const VERSION_KEY = 'formatVersion';

/** Prefixes the unmodified copy of a value that failed validation. */
export const INVALID_KEY_PREFIX = 'invalid/';

/**
 * The value of a deleted key. `removeMany` cannot join a `setMany` batch, so a batch overwrites
 * the key with this value, and the key is removed afterwards.
 */
export const TOMBSTONE = '"deleted"';

/** Each is stored under its own name. */
const SINGLE_SECTIONS = ['settings', 'favourites', 'recentQuickMeals', 'entitlement'] as const;
/** Each is stored under one `<section>/<period>` key per week or month. */
const PERIOD_SECTIONS = ['plan', 'weights', 'cookLog'] as const;

export type StorageEntries = Record<string, string>;

export function encodeValue(value: unknown): string {
  return value === null || value === undefined ? TOMBSTONE : JSON.stringify(value);
}

/** The keys whose values differ by reference, including those that only one side has. */
function listChangedKeys<Value>(
  previous: Record<string, Value> = {},
  next: Record<string, Value> = {},
): string[] {
  if (previous === next) return [];
  return Object.keys({ ...previous, ...next }).filter(key => previous[key] !== next[key]);
}

/**
 * Returns the entries that turn a storage holding `previous` into one holding `next`. Values are
 * compared by reference, and a section that `previous` lacks counts as changed.
 */
export function encodeChanges(previous: Partial<StoredData>, next: StoredData): StorageEntries {
  const entries: StorageEntries = {};
  for (const section of SINGLE_SECTIONS) {
    if (previous[section] !== next[section]) entries[section] = encodeValue(next[section]);
  }
  for (const section of PERIOD_SECTIONS) {
    const previousYears: PeriodMap<unknown> | undefined = previous[section];
    const nextYears: PeriodMap<unknown> = next[section];
    for (const year of listChangedKeys(previousYears, nextYears)) {
      for (const periodKey of listChangedKeys(previousYears?.[year], nextYears[year])) {
        entries[`${section}/${periodKey}`] = encodeValue(nextYears[year]?.[periodKey]);
      }
    }
  }
  return entries;
}

/** Returns every entry of a storage that holds exactly `data`. */
export function encodeStoredData(data: StoredData): StorageEntries {
  return {
    [VERSION_KEY]: encodeValue(FORMAT_VERSION),
    ...encodeChanges({ entitlement: null }, data),
  };
}

export function isNewerVersion(version: unknown): boolean {
  return typeof version === 'number' && Number.isInteger(version) && version > FORMAT_VERSION;
}
