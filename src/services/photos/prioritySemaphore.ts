export interface PrioritySemaphore {
  /** Resolves when a permit is free. The caller must then call `release` once. */
  acquire(key: string): Promise<void>;
  release(): void;
  /** Replaces the keys that get a permit before the others. Equal keys are first in, first out. */
  setPriorityKeys(keys: readonly string[]): void;
}

export function createPrioritySemaphore(permitCount: number): PrioritySemaphore {
  const waiters: { key: string; resolve: () => void }[] = [];
  let freePermitCount = permitCount;
  let priorityKeys = new Set<string>();

  return {
    acquire(key) {
      if (freePermitCount === 0) return new Promise(resolve => waiters.push({ key, resolve }));
      freePermitCount -= 1;
      return Promise.resolve();
    },
    release() {
      const priorityIndex = waiters.findIndex(({ key }) => priorityKeys.has(key));
      const [nextWaiter] = waiters.splice(Math.max(priorityIndex, 0), 1);
      if (nextWaiter) nextWaiter.resolve();
      else freePermitCount += 1;
    },
    setPriorityKeys(keys) {
      priorityKeys = new Set(keys);
    },
  };
}
