import { normalizeMidnight, toInstant, toWallClock } from './zonedTime';

test('toWallClock returns the date of the time zone, not of UTC', () => {
  expect(toWallClock('2027-02-28T11:00:00Z', 'Pacific/Auckland')).toEqual({
    date: '2027-03-01',
    time: '00:00',
  });
});

test('toInstant uses the offset that applies just after clocks go forward', () => {
  expect(toInstant({ date: '2027-03-14', time: '03:30' }, 'America/Los_Angeles')).toBe(
    '2027-03-14T10:30:00.000Z'
  );
});

test.each([
  ['24:30', '00:30'],
  ['12:24', '12:24'],
])('normalizeMidnight of %s is %s', (time, expected) => {
  expect(normalizeMidnight(time)).toBe(expected);
});
