import { listDeliveryLines } from './deliveryNote';

function listLines(models, items) {
  return listDeliveryLines({ pickList: { models } as never, items });
}

test('listDeliveryLines omits a unit that went to maintenance after it was picked', () => {
  const lines = listLines(
    [{ model_id: 'spot', name: 'Spot 700', picked_count: 2 }],
    [
      { model_id: 'spot', code: 'MH-0001', state: 'out' },
      { model_id: 'spot', code: 'MH-0002', state: 'maintenance' },
    ]
  );

  expect(lines).toEqual([{ model: 'Spot 700', quantity: 1, codes: ['MH-0001'] }]);
});

test('listDeliveryLines takes the picked quantity of a bulk model', () => {
  const lines = listLines(
    [{ model_id: 'cable', name: 'XLR 10 m', is_bulk: true, picked_count: 40 }],
    []
  );

  expect(lines).toEqual([{ model: 'XLR 10 m', quantity: 40, codes: [] }]);
});

test('listDeliveryLines omits a model that is quoted and not picked', () => {
  expect(listLines([{ model_id: 'hazer', name: 'Hazer', picked_count: 0 }], [])).toEqual([]);
});
