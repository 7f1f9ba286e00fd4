import { getPresetPeriod } from './periods';

test('getPresetPeriod covers the whole of a shorter previous month', () => {
  expect(getPresetPeriod('lastMonth', '2028-03-31')).toEqual({
    start_date: '2028-02-01',
    end_date: '2028-02-29',
  });
});

test('getPresetPeriod counts the current month among the last twelve', () => {
  expect(getPresetPeriod('last12Months', '2027-01-10')).toEqual({
    start_date: '2026-02-01',
    end_date: '2027-01-31',
  });
});
