import { formatPickerValue, parsePickerValue } from './pickerValue';

test.each([
  ['date', '2027-03-14'],
  ['date', '2028-02-29'],
  ['time', '00:00'],
  ['time', '23:59'],
])('the %s value %s is unchanged by parsing and formatting', (mode, value) => {
  expect(formatPickerValue(mode, parsePickerValue(mode, value))).toBe(value);
});

test('parsePickerValue returns the present for an empty value', () => {
  jest.useFakeTimers({ now: 1_000 });

  expect(parsePickerValue('date', '')).toEqual(new Date(1_000));
  jest.useRealTimers();
});
