import { render, screen } from '@testing-library/react-native';

import { nativeKeyboard } from './keyboard.adapter';

function renderCapture() {
  jest.useFakeTimers();
  const onText = jest.fn();
  render(<nativeKeyboard.Capture onText={onText} />);
  const { props } = screen.getByTestId('keyboard-capture', { includeHiddenElements: true });
  return { props, getText: () => onText.mock.calls.flat().join('') };
}

test('Capture reports each character once, and Enter as a line feed', () => {
  const { props, getText } = renderCapture();

  props.onChangeText('M');
  props.onChangeText('MH-1');
  props.onSubmitEditing();
  props.onChangeText('MH-1MH-2');

  expect(getText()).toBe('MH-1\nMH-2');
});

test('Capture reports a whole record after the field was cleared', () => {
  const { props, getText } = renderCapture();
  props.onChangeText('MH-1');

  jest.advanceTimersByTime(1000);
  props.onChangeText('MH-2');

  expect(getText()).toBe('MH-1MH-2');
});
