import { createFormatter } from '@/i18n/createFormatter';

import { describeShortage, formatBookingEnd, listAmountRows } from './quoteText';

const formatter = createFormatter('en-GB', {
  time_zone: 'Europe/Lisbon',
  currency: 'EUR',
  minor_unit_digits: 2,
});

test('a booking that ends at midnight is named by the day before', () => {
  expect(formatBookingEnd('2100-01-16T00:00:00Z', formatter)).toBe('15 Jan 2100');
});

test('a booking that ends during a day is named with its time', () => {
  expect(formatBookingEnd('2100-01-15T22:00:00Z', formatter)).toBe('15 Jan 2100, 22:00');
});

test('a shortage names five bookings and counts the rest', () => {
  const bookings = Array(7).fill({ quantity: 1, event_name: 'Gala', end_at: null });

  const text = describeShortage({ shortCount: 2, usableCount: 7, bookings }, formatter);

  expect(text.split('\n')).toEqual([
    '2 short, with 7 in stock.',
    ...Array(5).fill('1 is overdue from Gala.'),
    'And 2 more bookings.',
  ]);
});

test('the amount rows omit a discount and services of zero', () => {
  const amounts = {
    equipment_total: '100.00',
    service_total: '0.00',
    discount_percent: '0',
    discount_amount: '0.00',
    tax_percent: '21',
    tax_amount: '21.00',
    total: '121.00',
  };

  expect(listAmountRows(amounts, formatter).map(row => row.label)).toEqual([
    'Equipment',
    'Tax 21%',
    'Total',
  ]);
});
