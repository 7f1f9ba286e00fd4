import { formatDecimalInput, parseDecimalInput } from './decimalInput';

test.each([
  ['12,50', 'pt-BR', '12.50'],
  ['12.50', 'pt-BR', '12.50'],
  ['12,50', 'en', '12.50'],
  ['1.250,50', 'pt-BR', '1250.50'],
  ['1,250.50', 'en', '1250.50'],
  ['1,250', 'en', '1250'],
  ['1,250', 'pt-BR', '1.250'],
  ['0,125', 'en', '0.125'],
  [' ,5 ', 'es', '0.5'],
  ['1,250.50', 'pt-BR', null],
  ['-3', 'en', null],
  ['.', 'en', null],
])('parseDecimalInput reads %p in %s as %p', (input, locale, expected) => {
  expect(parseDecimalInput(input, locale)).toBe(expected);
});

test('formatDecimalInput uses the decimal separator of the locale', () => {
  expect(formatDecimalInput('1250.50', 'pt-BR')).toBe('1250,50');
});
