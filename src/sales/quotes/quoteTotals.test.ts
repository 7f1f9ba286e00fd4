import testCases from '../../../test-cases/quote-totals.json';
import { calculateLineTotal, calculateQuoteTotals } from './quoteTotals';

test.each(testCases)('$name', ({ minor_unit_digits: digits, expected, ...pricing }) => {
  const lineTotals = pricing.lines.map(line => calculateLineTotal(line, digits));

  expect({ line_totals: lineTotals, ...calculateQuoteTotals(pricing, digits) }).toEqual(expected);
});
