import '@/i18n/i18n';

import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderOnPhone } from '../../../dev/testing/renderOnPhone';
import { showToast } from './overlay.store';
import { OverlayHost } from './OverlayHost';

test('a toast closes when its action is pressed, so that the action runs once', () => {
  const undo = jest.fn();
  renderOnPhone(<OverlayHost />);
  act(() => showToast('2 items removed', 'info', { label: 'Undo', onPress: undo }));

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(undo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('2 items removed')).toBeNull();
});
