import { abbreviateHexTag, chooseLatest } from './assetSummary';

const fetched = {
  id: 'asset',
  name: 'Hazer',
  code: 'HZ-1',
  model: 'Hazer',
  model_id: 'model',
  is_case: false,
  revision: 5,
  status: 'event' as const,
  current_event_id: 'gala',
  current_event_name: 'Winter Gala',
};

test('chooseLatest shows a queued move over the fetched asset', () => {
  const indexed = { ...fetched, status: 'warehouse' as const, current_event_id: null };

  expect(chooseLatest(fetched, indexed)).toMatchObject({
    status: 'warehouse',
    current_event_name: null,
  });
});

test('chooseLatest ignores an index that is behind', () => {
  expect(chooseLatest(fetched, { ...fetched, revision: 4, name: 'Old name' })).toBe(fetched);
});

test('abbreviateHexTag keeps the last four bytes of a long tag', () => {
  expect(abbreviateHexTag('E28011607A3F002A')).toBe('…7A 3F 00 2A');
});
