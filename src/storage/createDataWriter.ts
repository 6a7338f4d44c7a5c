import type { StoredData } from '../domain/userData';
import type { KeyValueStorage } from '../services/types';
import { removeKeys, removeTombstones } from './storageAccess';
import {
  encodeChanges,
  encodeValue,
  FORMAT_VERSION,
  INVALID_KEY_PREFIX,
  VERSION_KEY,
} from './storageFormat';
import type { StorageEntries } from './storageFormat';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

export interface DataWriter {
  /** Writes what differs by reference from the previous call's `data`, as one atomic batch. */
  saveData(data: StoredData): void;
  /** Retries at once, and resolves to whether every earlier change is saved. Never rejects. */
  flushWrites(): Promise<boolean>;
  /** Deletes the copies of invalid values. Never rejects: a failure is retried like a write. */
  deleteInvalidValues(): Promise<void>;
  /** Cancels the scheduled retry of a failed write. The next change or flush still retries. */
  cancelRetry(): void;
}

/** `onFailureChange` is called when writes start to fail, and again when they are all saved. */
export function createDataWriter(
  storage: KeyValueStorage,
  loadedData: StoredData,
  onFailureChange: (hasFailed: boolean) => void,
): DataWriter {
  let previousData = loadedData;
  let isFirstChange = true;
  let pendingEntries: StorageEntries = {};
  let isInvalidValueDeletionPending = false;
  let failureCount = 0;
  let retryTimeout: ReturnType<typeof setTimeout> | undefined;
  let lastAttempt = Promise.resolve(true);

  async function writePendingEntries(): Promise<void> {
    const batch = pendingEntries;
    if (Object.keys(batch).length === 0) return;
    pendingEntries = {};
    try {
      await storage.setMany(batch);
    } catch (error) {
      pendingEntries = { ...batch, ...pendingEntries };
      throw error;
    }
    await removeTombstones(storage, batch);
  }

  async function removeInvalidValues(): Promise<void> {
    const keys = await storage.getAllKeys();
    await removeKeys(
      storage,
      keys.filter(key => key.startsWith(INVALID_KEY_PREFIX)),
    );
    isInvalidValueDeletionPending = false;
  }

  function cancelRetry(): void {
    clearTimeout(retryTimeout);
  }

  async function attemptWrite(): Promise<boolean> {
    cancelRetry();
    try {
      await writePendingEntries();
      if (isInvalidValueDeletionPending) await removeInvalidValues();
    } catch {
      const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
      retryTimeout = setTimeout(() => void flushWrites(), delayMs);
      failureCount += 1;
      if (failureCount === 1) onFailureChange(true);
      return false;
    }
    if (failureCount > 0) {
      failureCount = 0;
      onFailureChange(false);
    }
    return true;
  }

  /** Attempts run one at a time, which keeps batches and the removal of tombstones in order. */
  function flushWrites(): Promise<boolean> {
    lastAttempt = lastAttempt.then(attemptWrite, attemptWrite);
    return lastAttempt;
  }

  function saveData(data: StoredData): void {
    const changes = encodeChanges(previousData, data);
    previousData = data;
    if (Object.keys(changes).length === 0) return;
    if (isFirstChange) {
      // A new install has neither key, and a history without settings would load as damaged.
      changes[VERSION_KEY] = encodeValue(FORMAT_VERSION);
      changes.settings = encodeValue(data.settings);
      isFirstChange = false;
    }
    Object.assign(pendingEntries, changes);
    void flushWrites();
  }

  async function deleteInvalidValues(): Promise<void> {
    isInvalidValueDeletionPending = true;
    await flushWrites();
  }

  return { saveData, flushWrites, deleteInvalidValues, cancelRetry };
}
