const SLICE_DURATION_MS = 10;
/** Reading the clock for each item would cost more than most visits. */
const ITEMS_PER_CLOCK_READ = 250;

export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Visits `items` in several tasks, so that a long list never delays a scan or a frame. */
export async function forEachSlice<Item>(
  items: Iterable<Item>,
  visit: (item: Item) => void,
  signal?: AbortSignal
): Promise<void> {
  let visitedCount = 0;
  let sliceStartTime = Date.now();
  for (const item of items) {
    visit(item);
    visitedCount += 1;
    if (
      visitedCount % ITEMS_PER_CLOCK_READ === 0 &&
      Date.now() - sliceStartTime >= SLICE_DURATION_MS
    ) {
      await yieldToEventLoop();
      sliceStartTime = Date.now();
      if (signal?.aborted) {
        return;
      }
    }
  }
}
