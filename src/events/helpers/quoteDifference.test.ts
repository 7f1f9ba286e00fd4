import type { Schema } from '@/lib/api/types';

import { listMissingQuantities, sumQuoteDifferences } from './quoteDifference';

function createModel(fields: Partial<Schema<'PickListModel'>>) {
  return {
    model_id: 'model',
    is_bulk: false,
    case_count: 0,
    maintenance_count: 0,
    quoted_count: null,
    ...fields,
  } as Schema<'PickListModel'>;
}

test('sumQuoteDifferences does not offset a shortage by another model’s surplus', () => {
  const models = [
    createModel({ picked_count: 4, quoted_count: 6 }),
    createModel({ picked_count: 3 }),
  ];

  expect(sumQuoteDifferences(models)).toEqual({ shortCount: 2, extraCount: 3 });
});

test('sumQuoteDifferences ignores cases that the quote omits', () => {
  expect(sumQuoteDifferences([createModel({ picked_count: 2, case_count: 2 })]).extraCount).toBe(0);
});

test('listMissingQuantities requests the difference of a tagged model', () => {
  expect(listMissingQuantities([createModel({ picked_count: 4, quoted_count: 6 })])).toEqual([
    { model_id: 'model', quantity: 2 },
  ]);
});

test('listMissingQuantities requests the total of a bulk model', () => {
  expect(
    listMissingQuantities([createModel({ picked_count: 30, quoted_count: 40, is_bulk: true })])
  ).toEqual([{ model_id: 'model', quantity: 40 }]);
});

test('listMissingQuantities requests a replacement for a unit in maintenance', () => {
  expect(
    listMissingQuantities([createModel({ picked_count: 6, quoted_count: 6, maintenance_count: 1 })])
  ).toEqual([{ model_id: 'model', quantity: 1 }]);
});
