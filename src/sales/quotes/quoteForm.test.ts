import {
  calculateAmounts,
  createLineSchema,
  createQuoteValues,
  jobSchema,
  quoteSchema,
  toLineValues,
} from './quoteForm';
import { createLine } from './quoteLines';

const PAR_LINE = createLine({ model: 'Par', qty: 7, days: 3, unit_price: '19.99' });

function listInvalidFields(schema, values) {
  return schema.safeParse(values).error?.issues.map(issue => issue.path.join('.'));
}

test('the total accepts a decimal comma in a percentage', () => {
  const values = { lines: [PAR_LINE], discount_percent: '12,5', tax_percent: '21' };

  expect(calculateAmounts(values, 2).total).toBe('444.46');
});

test('the total treats a blank or invalid percentage as zero', () => {
  const values = { lines: [PAR_LINE], discount_percent: '', tax_percent: 'x' };

  expect(calculateAmounts(values, 2).total).toBe('419.79');
});

test('a discount above 100 is invalid', () => {
  const values = { ...createQuoteValues('client', '2030-06-01', '0'), discount_percent: '101' };

  expect(listInvalidFields(quoteSchema, values)).toEqual(['discount_percent']);
});

test('an end date before the start date is invalid', () => {
  const job = { name: '', venue: '', start_date: '2030-06-02', end_date: '2030-06-01' };

  expect(listInvalidFields(jobSchema, job)).toEqual(['end_date']);
});

test('a sub-hired quantity above the quantity is invalid', () => {
  const values = { ...toLineValues(PAR_LINE), sub_hired_qty: '8' };

  expect(listInvalidFields(createLineSchema(PAR_LINE, 2), values)).toEqual(['sub_hired_qty']);
});

test('a service line requires a description', () => {
  const line = createLine({ days: 1 });

  expect(listInvalidFields(createLineSchema(line, 2), toLineValues(line))).toEqual(['title']);
});
