import { createEventSchema } from './eventForm';

const VALUES = {
  name: 'Winter Gala',
  client_id: 'client',
  venue: '',
  notes: '',
  start: { date: '2027-03-01', time: '08:00' },
  end: { date: '2027-03-01', time: '23:00' },
};

test('the event schema reads times in the company’s time zone', () => {
  expect(createEventSchema('Pacific/Auckland').parse(VALUES)).toMatchObject({
    start_at: '2027-02-28T19:00:00.000Z',
    end_at: '2027-03-01T10:00:00.000Z',
  });
});

test('the event schema keeps the seconds of an unchanged time', () => {
  const event = { start_at: '2027-03-01T08:00:30Z', end_at: '2027-03-01T20:00:30Z' };

  expect(createEventSchema('UTC', event).parse(VALUES)).toMatchObject({
    start_at: event.start_at,
    end_at: '2027-03-01T23:00:00.000Z',
  });
});

test('the event schema reports an end that equals the start under the end date', () => {
  const { error } = createEventSchema('UTC').safeParse({ ...VALUES, end: VALUES.start });

  expect(error?.issues.map(issue => issue.path)).toEqual([['end', 'date']]);
});
