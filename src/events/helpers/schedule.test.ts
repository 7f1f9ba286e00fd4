import { getDaysFilter, getEventDates, getWeekSpan, getWeekStart } from './schedule';

test('getEventDates ends an event that runs until midnight on the day before', () => {
  const event = { start_at: '2027-01-15T08:00:00Z', end_at: '2027-01-18T08:00:00Z' };

  expect(getEventDates(event, 'America/Los_Angeles')).toEqual({
    firstDate: '2027-01-15',
    lastDate: '2027-01-17',
  });
});

test('getDaysFilter covers 23 hours on the day that clocks go forward', () => {
  expect(getDaysFilter('2027-03-14', 1, 'America/New_York')).toEqual({
    from: '2027-03-14T05:00:00.000Z',
    to: '2027-03-15T04:00:00.000Z',
  });
});

test.each(['2027-01-11', '2027-01-14', '2027-01-17'])('getWeekStart of %s is Monday 11', date => {
  expect(getWeekStart(date)).toBe('2027-01-11');
});

test('getWeekSpan clips an event that continues into the next week', () => {
  const event = { start_at: '2027-01-15T10:00:00Z', end_at: '2027-01-20T10:00:00Z' };

  expect(getWeekSpan(event, '2027-01-11', 'UTC')).toEqual({
    offset: 4,
    dayCount: 3,
    startsEarlier: false,
    endsLater: true,
  });
});
