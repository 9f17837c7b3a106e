/** Small enough that a phone reads, validates or inserts one batch without a visible pause. */
const BATCH_RECORD_COUNT = 50;

/** Awaited between units of work, so that it can yield to the UI, or reject to cancel the work. */
export type ProgressCallback = (completedCount: number, totalCount: number) => Promise<void>;

export function splitIntoBatches<Item>(items: Item[], batchSize = BATCH_RECORD_COUNT): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

/** Returns a function that adds `count` to the completed work and reports the sum. */
export function createProgressCounter(totalCount: number, onProgress?: ProgressCallback) {
  let completedCount = 0;
  return async (count = 1) => {
    completedCount += count;
    await onProgress?.(completedCount, totalCount);
  };
}
