import type { StoredData } from '../../src/domain/userData';
import type { KeyValueStorage } from '../../src/services/types';
import { encodeStoredData, FORMAT_VERSION, VERSION_KEY } from '../../src/storage/storageFormat';
import { createMemoryStorage } from '../memoryStorage';
import type { FaultyStorage } from '../memoryStorage';
import type { StorageFault } from './previewOptions';

const LOCAL_STORAGE_KEY = 'gramwise';

function readLocalEntries(): Record<string, string> {
  return JSON.parse(localStorage.getItem(LOCAL_STORAGE_KEY) ?? '{}') as Record<string, string>;
}

/** Keeps all entries in one localStorage item, which makes a batch atomic as it is on a phone. */
export function createLocalStorage(): KeyValueStorage {
  function updateEntries(update: (entries: Record<string, string>) => void): Promise<void> {
    return new Promise(resolve => {
      const entries = readLocalEntries();
      update(entries);
      localStorage.setItem(LOCAL_STORAGE_KEY, JSON.stringify(entries));
      resolve();
    });
  }

  return {
    getAllKeys: () => Promise.resolve(Object.keys(readLocalEntries())),
    getMany(keys) {
      const entries = readLocalEntries();
      return Promise.resolve(Object.fromEntries(keys.map(key => [key, entries[key] ?? null])));
    },
    setMany: batch => updateEntries(entries => Object.assign(entries, batch)),
    removeMany: keys => updateEntries(entries => keys.forEach(key => delete entries[key])),
  };
}

export function clearLocalStorage(): void {
  localStorage.removeItem(LOCAL_STORAGE_KEY);
}

export function createScenarioStorage(data: StoredData, fault: StorageFault | null): FaultyStorage {
  const entries = encodeStoredData(data);
  if (fault === 'corrupt') entries.favourites = '[{"recipeId":';
  if (fault === 'newer-version') entries[VERSION_KEY] = String(FORMAT_VERSION + 1);
  const storage = createMemoryStorage(entries);
  storage.faults.failReads = fault === 'unreadable';
  storage.faults.failWrites = fault === 'failing-writes';
  if (fault === 'unresponsive') storage.getAllKeys = () => new Promise(() => undefined);
  return storage;
}
