import { InfiniteQueryObserver, QueryClient } from '@tanstack/react-query';

import { sleep } from '@/lib/sleep';

import { invalidateTopics } from './invalidation';

jest.useFakeTimers();

/** Each page holds the server's revision at the time of its request. */
async function loadFirstPage() {
  const server = { revision: 1 };
  const queryClient = new QueryClient();
  const observer = new InfiniteQueryObserver(queryClient, {
    queryKey: ['clients'],
    meta: { topics: ['client.updated'] },
    async queryFn() {
      const { revision } = server;
      await sleep(100);
      return { revision };
    },
    initialPageParam: 0,
    getNextPageParam: (_page, pages) => pages.length,
  });
  observer.subscribe(() => undefined);
  await jest.advanceTimersByTimeAsync(100);
  return { server, queryClient, observer };
}

test('an invalidation during a request for the next page keeps that page and refreshes both', async () => {
  const { server, queryClient, observer } = await loadFirstPage();
  void observer.fetchNextPage();
  await jest.advanceTimersByTimeAsync(50);

  server.revision = 2;
  void invalidateTopics(queryClient, ['client.updated']);
  await jest.advanceTimersByTimeAsync(1000);

  expect(observer.getCurrentResult().data.pages).toEqual([{ revision: 2 }, { revision: 2 }]);
});
