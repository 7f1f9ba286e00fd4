import { act, screen } from '@testing-library/react-native';

import { Page } from '@/components/layout/Page';
import { useAdapters } from '@/lib/ports/adapters';

import { FAKE_HANDHELD } from '../../../dev/fakes/reader.fake';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { useReaderSupervisor } from '../hooks/useReader';

test('a command that the reader refuses shows a message', async () => {
  let supervisor;
  let reader;
  function Search() {
    supervisor = useReaderSupervisor();
    reader = useAdapters().reader;
    return <Page title="Search" />;
  }
  await renderScreen({ Search });
  const connection = await reader.connect(FAKE_HANDHELD.id);
  jest.spyOn(reader, 'connect').mockResolvedValue(connection);
  await act(() => supervisor.connect(FAKE_HANDHELD.id));
  jest.spyOn(connection, 'setPower').mockRejectedValue(new Error('Battery too low'));

  await act(() => supervisor.setPower(10));

  expect(screen.getByText(/The reader did not respond/)).toBeTruthy();
});
