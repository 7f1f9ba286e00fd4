import { useQuery } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import { Page } from '@/components/layout/Page';

import { createMemoryServer } from '../../../dev/memoryServer/createMemoryServer';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { setAppState } from '../../../dev/testing/setAppState';

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Shows a query of the topic `client.updated`, and forgets the requests of the start. */
async function openClients() {
  const server = createMemoryServer();
  const fetchClients = jest.fn(async () => server.company.revision);
  function Clients() {
    useQuery({
      queryKey: ['clients'],
      queryFn: fetchClients,
      meta: { topics: ['client.updated'] },
    });
    return <Page title="Clients" />;
  }
  await renderScreen({ Clients }, { server });
  await advanceTime(2000);
  fetchClients.mockClear();
  server.requests.length = 0;
  return { server, fetchClients };
}

async function changeClientsForThreeSeconds({ company }) {
  for (let index = 0; index < 60; index += 1) {
    company.write('client.updated', [], () => undefined);
    await advanceTime(50);
  }
}

test('a stream of changes refetches a query once a second', async () => {
  const { server, fetchClients } = await openClients();

  await changeClientsForThreeSeconds(server);

  expect(fetchClients).toHaveBeenCalledTimes(3);
});

test('the last change of a stream is refetched', async () => {
  const { server, fetchClients } = await openClients();

  await changeClientsForThreeSeconds(server);
  await advanceTime(1000);

  expect(await fetchClients.mock.results.at(-1).value).toBe(server.company.revision);
});

test('a change of another topic does not refetch a query', async () => {
  const { server, fetchClients } = await openClients();

  server.company.write('quote.updated', [], () => undefined);
  await advanceTime(2000);

  expect(fetchClients).not.toHaveBeenCalled();
});

test('a return to the foreground catches up with the server', async () => {
  const { server } = await openClients();

  setAppState('active');
  await advanceTime(100);

  expect(server.requests).toContain('GET /assets/changes');
});
