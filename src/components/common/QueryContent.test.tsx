import '@/i18n/i18n';

import { render, screen } from '@testing-library/react-native';

import { ApiError } from '@/lib/api/ApiError';

import { QueryContent } from './QueryContent';
import { Text } from './Text';

function renderCachedQuery(error) {
  render(
    <QueryContent query={{ data: 'Hazer 1500', error, refetch: jest.fn() }}>
      {name => <Text>{name}</Text>}
    </QueryContent>
  );
}

test('cached data is shown when the server is unreachable', () => {
  renderCachedQuery(new ApiError(null, null));

  expect(screen.getByText('Hazer 1500')).toBeOnTheScreen();
});

test('a deleted record is shown as not found, without Retry', () => {
  renderCachedQuery(new ApiError(404, { code: 'not_found', message: 'This was not found.' }));

  expect(screen.getByRole('heading', { name: 'Not found' })).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});
