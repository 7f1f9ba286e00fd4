import { normalizeMidnight, toInstant, toWallClock } from './zonedTime';

/** Makes `Intl` reject `timeZone`, as a device with an old time zone database does. */
function removeTimeZone(timeZone) {
  const { DateTimeFormat } = Intl;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options.timeZone === timeZone) {
      throw new RangeError('Invalid timezone name!');
    }
    return new DateTimeFormat(locale, options);
  });
}

afterEach(() => jest.restoreAllMocks());

test('toWallClock returns the date of the time zone, not of UTC', () => {
  expect(toWallClock('2027-02-28T11:00:00Z', 'Pacific/Auckland')).toEqual({
    date: '2027-03-01',
    time: '00:00',
  });
});

test('toWallClock uses an older name of a time zone that the device lacks', () => {
  removeTimeZone('Europe/Kyiv');

  expect(toWallClock('2027-07-01T12:00:00Z', 'Europe/Kyiv').time).toBe('15:00');
});

test('toWallClock uses the standard offset of a lacking time zone that has no other name', () => {
  removeTimeZone('America/Ciudad_Juarez');

  expect(toWallClock('2027-01-01T12:00:00Z', 'America/Ciudad_Juarez').time).toBe('05:00');
});

test('toWallClock uses UTC for a time zone that neither the device nor the app knows', () => {
  expect(toWallClock('2027-01-01T12:00:00Z', 'Europe/Atlantis').time).toBe('12:00');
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
