import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { createNativeDatePicker } from './datePicker.adapter';

const CHOSEN_DATE = new Date(2027, 2, 20, 12);

function openPicker(os) {
  const { Picker } = createNativeDatePicker(os);
  const onChange = jest.fn();
  render(<Picker mode="date" value="2027-03-14" accessibilityLabel="Start" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Start' }));
  return onChange;
}

function chooseIosDate() {
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, CHOSEN_DATE);
}

test('on Android, the date that the dialog confirms is reported', () => {
  jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation(({ onValueChange }) => onValueChange({}, CHOSEN_DATE));

  expect(openPicker('android')).toHaveBeenCalledWith('2027-03-20');
});

test('on iOS, OK reports the chosen date', () => {
  const onChange = openPicker('ios');
  chooseIosDate();

  fireEvent.press(screen.getByRole('button', { name: 'OK' }));

  expect(onChange.mock.calls).toEqual([['2027-03-20']]);
});

test('on iOS, closing the picker discards the chosen date', () => {
  const onChange = openPicker('ios');
  chooseIosDate();

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(screen.queryByRole('button', { name: 'OK' })).toBeNull();
  expect(onChange).not.toHaveBeenCalled();
});
