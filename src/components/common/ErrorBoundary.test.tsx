import '@/i18n/i18n';

import { fireEvent, render, screen } from '@testing-library/react-native';

import { ErrorBoundary } from './ErrorBoundary';
import { Text } from './Text';

test('Retry renders the children again after a render error', () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const Child = jest.fn(() => {
    throw new Error('Render failed');
  });
  render(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>
  );
  Child.mockImplementation(() => <Text>Content</Text>);

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Content')).toBeVisible();
});
