const SLICE_SIZE = 2000;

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
  for (const item of items) {
    visit(item);
    visitedCount += 1;
    if (visitedCount % SLICE_SIZE === 0) {
      await yieldToEventLoop();
      if (signal?.aborted) {
        return;
      }
    }
  }
}
