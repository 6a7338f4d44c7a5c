/** Calls `runTask` for each of `items` in order, with at most `workerCount` calls pending. */
export async function runWorkers<Item>(
  items: Item[],
  workerCount: number,
  runTask: (item: Item, index: number) => Promise<void>,
): Promise<void> {
  // The workers share this iterator, so each item is taken once.
  const queue = items.entries();
  const runWorker = async (): Promise<void> => {
    for (const [index, item] of queue) await runTask(item, index);
  };
  await Promise.all(Array.from({ length: workerCount }, runWorker));
}
