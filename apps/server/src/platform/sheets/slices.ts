import { setImmediate } from 'node:timers/promises';

const SLICE_MS = 0.5;

/** Visits every item, and lets other requests run every half millisecond. */
export async function forEachInSlices<Item>(
  items: Iterable<Item>,
  visit: (item: Item) => void,
): Promise<void> {
  let sliceStartedAt = performance.now();
  for (const item of items) {
    visit(item);
    if (performance.now() - sliceStartedAt > SLICE_MS) {
      await setImmediate();
      sliceStartedAt = performance.now();
    }
  }
}
