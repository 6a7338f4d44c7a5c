import type { KeyValueStorage } from '../services/types';
import { TOMBSTONE } from './storageFormat';
import type { StorageEntries } from './storageFormat';

// Before Android 12, SQLite accepts at most 999 parameters in one statement.
const MAX_KEYS_PER_CALL = 500;

function splitKeys(keys: string[]): string[][] {
  return Array.from({ length: Math.ceil(keys.length / MAX_KEYS_PER_CALL) }, (_, index) =>
    keys.slice(index * MAX_KEYS_PER_CALL, (index + 1) * MAX_KEYS_PER_CALL),
  );
}

export async function readEntries(
  storage: KeyValueStorage,
  keys: string[],
): Promise<StorageEntries> {
  const entries: StorageEntries = {};
  for (const chunk of splitKeys(keys)) {
    for (const [key, text] of Object.entries(await storage.getMany(chunk))) {
      if (text !== null) entries[key] = text;
    }
  }
  return entries;
}

export async function removeKeys(storage: KeyValueStorage, keys: string[]): Promise<void> {
  for (const chunk of splitKeys(keys)) await storage.removeMany(chunk);
}

/** Removes the keys that hold a tombstone in `entries`. Never rejects. */
export async function removeTombstones(
  storage: KeyValueStorage,
  entries: StorageEntries,
): Promise<void> {
  try {
    await removeKeys(
      storage,
      Object.keys(entries).filter(key => entries[key] === TOMBSTONE),
    );
  } catch {
    // A tombstone holds no data and reads as a missing key. The next load removes it.
  }
}
