import type { Language } from '../domain/language';
import { setPeriod } from '../domain/periodMap';
import type { PeriodMap } from '../domain/periodMap';
import { createDefaultSettings } from '../domain/settings';
import type { StoredData } from '../domain/userData';
import { encodeValue, FORMAT_VERSION, TOMBSTONE, VERSION_KEY } from './storageFormat';
import type { StorageEntries } from './storageFormat';
import { parseEntitlement } from './validation/parseEntitlement';
import { parseFavourites, parseRecentQuickMeals } from './validation/parseMeals';
import { parseCookLogMonth, parseWeek, parseWeightMonth } from './validation/parsePeriods';
import type { PeriodParser } from './validation/parsePeriods';
import { parseSettings } from './validation/parseSettings';
import { parseJson } from './validation/primitives';
import type { ReportInvalid } from './validation/primitives';

interface DecodedData {
  data: StoredData;
  /** For each key that failed validation, the encoded valid part of its value. */
  repairedEntries: StorageEntries;
}

function parseVersion(value: unknown, reportInvalid: ReportInvalid): number {
  if (value !== FORMAT_VERSION) reportInvalid(value);
  return FORMAT_VERSION;
}

/** Validates `entries` as the current format version. Keys of no known section are ignored. */
export function decodeStoredData(entries: StorageEntries, defaultLanguage: Language): DecodedData {
  const repairedEntries: StorageEntries = {};

  function decodeKey<Value>(
    key: string,
    parseValue: (value: unknown, reportInvalid: ReportInvalid) => Value,
  ): Value | undefined {
    const text = entries[key];
    if (text === undefined || text === TOMBSTONE) return undefined;
    let isValid = true;
    const value = parseValue(parseJson(text), () => {
      isValid = false;
    });
    if (!isValid) repairedEntries[key] = encodeValue(value);
    return value;
  }

  function decodePeriods<Value>(section: string, parsePeriod: PeriodParser<Value>) {
    const periods: PeriodMap<Value> = {};
    const prefix = `${section}/`;
    for (const key of Object.keys(entries).filter(candidate => candidate.startsWith(prefix))) {
      const periodKey = key.slice(prefix.length);
      const period = decodeKey(key, (value, report) => parsePeriod(periodKey, value, report));
      if (period !== undefined) setPeriod(periods, periodKey, period);
    }
    return periods;
  }

  decodeKey(VERSION_KEY, parseVersion);
  const history = {
    favourites: decodeKey('favourites', parseFavourites) ?? [],
    recentQuickMeals: decodeKey('recentQuickMeals', parseRecentQuickMeals) ?? [],
    plan: decodePeriods('plan', parseWeek),
    weights: decodePeriods('weights', parseWeightMonth),
    cookLog: decodePeriods('cookLog', parseCookLogMonth),
  };
  const entitlement = decodeKey('entitlement', parseEntitlement) ?? null;

  // Onboarding saves a weight and offers an import, so it must not restart over a history.
  const hasHistory = Object.values(history).some(section => Object.keys(section).length > 0);
  const defaults = { ...createDefaultSettings(defaultLanguage), onboarded: hasHistory };
  const settings = decodeKey('settings', (value, report) => parseSettings(value, defaults, report));
  if (!settings && hasHistory) repairedEntries.settings = encodeValue(defaults);

  return { data: { settings: settings ?? defaults, ...history, entitlement }, repairedEntries };
}
