import type { Language } from '../domain/language';
import type { StoredData } from '../domain/userData';
import type { KeyValueStorage } from '../services/types';
import { decodeStoredData } from './decodeStoredData';
import { readEntries, removeTombstones } from './storageAccess';
import { INVALID_KEY_PREFIX, isNewerVersion, VERSION_KEY } from './storageFormat';
import type { StorageEntries } from './storageFormat';
import { parseJson } from './validation/primitives';

export type LoadResult =
  | { status: 'loaded'; data: StoredData; hasInvalidValues: boolean }
  | { status: 'unreadable' }
  | { status: 'newerVersion' };

/** Returns `invalid/<key>/<number>` with the first number that `existingKeys` lacks. */
function createCopyKey(key: string, existingKeys: readonly string[]): string {
  for (let copyNumber = 1; ; copyNumber += 1) {
    const copyKey = `${INVALID_KEY_PREFIX}${key}/${copyNumber}`;
    if (!existingKeys.includes(copyKey)) return copyKey;
  }
}

async function readAndRepair(
  storage: KeyValueStorage,
  defaultLanguage: Language,
): Promise<LoadResult> {
  const allKeys = await storage.getAllKeys();
  const dataKeys = allKeys.filter(key => !key.startsWith(INVALID_KEY_PREFIX));
  const entries = await readEntries(storage, dataKeys);
  if (isNewerVersion(parseJson(entries[VERSION_KEY] ?? ''))) return { status: 'newerVersion' };

  const { data, repairedEntries } = decodeStoredData(entries, defaultLanguage);
  const invalidKeys = Object.keys(repairedEntries);
  if (invalidKeys.length > 0) {
    const copies: StorageEntries = {};
    for (const key of invalidKeys) {
      const invalidText = entries[key];
      if (invalidText !== undefined) copies[createCopyKey(key, allKeys)] = invalidText;
    }
    // One batch, so that no invalid value is replaced without its copy.
    await storage.setMany({ ...copies, ...repairedEntries });
  }
  await removeTombstones(storage, { ...entries, ...repairedEntries });
  return { status: 'loaded', data, hasInvalidValues: invalidKeys.length > 0 };
}

/**
 * Reads and validates everything in `storage`. Never rejects.
 *
 * An invalid value is copied under `invalid/` and replaced with its valid part, so
 * `hasInvalidValues` is true for one load only. The status is `unreadable` when a read fails, and
 * also when that copy cannot be written, because a later save would overwrite the original.
 */
export async function loadStoredData(
  storage: KeyValueStorage,
  defaultLanguage: Language,
): Promise<LoadResult> {
  try {
    return await readAndRepair(storage, defaultLanguage);
  } catch {
    return { status: 'unreadable' };
  }
}
