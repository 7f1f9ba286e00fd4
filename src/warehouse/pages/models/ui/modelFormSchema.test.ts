import { createModelFormSchema, toModelFormValues } from './modelFormSchema';

const parseForm = changes =>
  createModelFormSchema(2).safeParse({
    ...toModelFormValues(undefined, 'en'),
    name: 'XLR',
    ...changes,
  });

test('a quantity is ignored while "Count by quantity" is off', () => {
  expect(parseForm({ isBulk: false, bulk_quantity: '600' }).data?.bulk_quantity).toBeNull();
});

test('bulk stock without a quantity is reported under that field', () => {
  expect(parseForm({ isBulk: true }).error?.issues[0]?.path).toEqual(['bulk_quantity']);
});

test('a cleared day rate is saved as zero', () => {
  expect(parseForm({ day_rate: '' }).data?.day_rate).toBe('0');
});
