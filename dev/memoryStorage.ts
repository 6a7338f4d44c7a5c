import type { KeyValueStorage } from '../src/services/types';

interface StorageFaults {
  /** Makes `getAllKeys` and `getMany` reject. */
  failReads: boolean;
  /** Makes `setMany` and `removeMany` reject without changing anything. */
  failWrites: boolean;
  /** The number of writes that still succeed. Later ones fail, as if the process had stopped. */
  remainingWriteCount: number;
}

export interface FaultyStorage extends KeyValueStorage {
  /** Mutable: a change applies from the next call. */
  faults: StorageFaults;
}

export interface MemoryStorage extends FaultyStorage {
  /** The stored values. Changing them directly bypasses `faults` and `writtenBatches`. */
  entries: Map<string, string>;
  /** The argument of each successful `setMany`, oldest first. */
  writtenBatches: Record<string, string>[];
}

/** Wraps `storage` so that its calls fail as `faults` says. */
function addFaultInjection(storage: KeyValueStorage): FaultyStorage {
  const faults = { failReads: false, failWrites: false, remainingWriteCount: Infinity };

  function runRead<Result>(read: () => Promise<Result>): Promise<Result> {
    return faults.failReads ? Promise.reject(new Error('Injected storage read failure')) : read();
  }

  function runWrite(write: () => Promise<void>): Promise<void> {
    if (faults.failWrites || faults.remainingWriteCount <= 0) {
      return Promise.reject(new Error('Injected storage write failure'));
    }
    faults.remainingWriteCount -= 1;
    return write();
  }

  return {
    faults,
    getAllKeys: () => runRead(() => storage.getAllKeys()),
    getMany: keys => runRead(() => storage.getMany(keys)),
    setMany: batch => runWrite(() => storage.setMany(batch)),
    removeMany: keys => runWrite(() => storage.removeMany(keys)),
  };
}

export function createMemoryStorage(initialEntries: Record<string, string> = {}): MemoryStorage {
  const entries = new Map(Object.entries(initialEntries));
  const writtenBatches: Record<string, string>[] = [];
  const storage = addFaultInjection({
    getAllKeys: () => Promise.resolve([...entries.keys()]),
    getMany: keys =>
      Promise.resolve(Object.fromEntries(keys.map(key => [key, entries.get(key) ?? null]))),
    setMany: batch => {
      for (const [key, value] of Object.entries(batch)) entries.set(key, value);
      writtenBatches.push({ ...batch });
      return Promise.resolve();
    },
    removeMany: keys => {
      for (const key of keys) entries.delete(key);
      return Promise.resolve();
    },
  });
  return { ...storage, entries, writtenBatches };
}
