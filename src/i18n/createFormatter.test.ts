import { createFormatter } from './createFormatter';

const COMPANY = { time_zone: 'Pacific/Auckland', currency: 'BRL', minor_unit_digits: 2 };

test.each([
  ['en-GB', '2100-06-03', '1 – 3 Jun 2100'],
  ['en-US', '2100-06-03', 'Jun 1 – 3, 2100'],
  ['en-GB', '2100-07-03', '1 Jun 2100 – 3 Jul 2100'],
])('formatDateRange in %s from 1 June to %s gives %p', (locale, endDate, expected) => {
  expect(createFormatter(locale, COMPANY).formatDateRange('2100-06-01', endDate)).toBe(expected);
});

test('formatMoney uses the separators of the locale', () => {
  expect(createFormatter('pt-BR', COMPANY).formatMoney('1250.50')).toBe('R$\u00a01.250,50');
});
