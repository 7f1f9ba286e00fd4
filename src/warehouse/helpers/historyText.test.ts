import { i18n } from '@/i18n/i18n';

import { getHistoryTitle, listHistoryDetails } from './historyText';

const t = i18n.getFixedT('en', 'assets');

const createEntry = fields => ({
  source: null,
  event_name: null,
  note: null,
  changes: [],
  is_superseded: false,
  ...fields,
});

test('the title of a dispatch names its event', () => {
  expect(getHistoryTitle(t, createEntry({ type: 'dispatched', event_name: 'Winter Gala' }))).toBe(
    'Dispatched to Winter Gala'
  );
});

test('a cleared tag reads as removed', () => {
  const changes = [{ field: 'nfc_uid', old_value: '04A1', new_value: null }];

  expect(getHistoryTitle(t, createEntry({ type: 'tag_written', source: 'nfc', changes }))).toBe(
    'NFC tag removed'
  );
});

test('a new EPC that drops the old TID reads as written', () => {
  const changes = [
    { field: 'rfid_epc', old_value: 'AA01', new_value: 'AA02' },
    { field: 'rfid_tid', old_value: 'BB01', new_value: null },
  ];

  expect(getHistoryTitle(t, createEntry({ type: 'tag_written', source: 'rfid', changes }))).toBe(
    'RFID tag written'
  );
});

test('an edit lists old and new values under the names that users know', () => {
  const changes = [{ field: 'shelf_location', old_value: 'A1', new_value: 'B2' }];

  expect(listHistoryDetails(t, createEntry({ type: 'edited', changes }))).toEqual([
    'Shelf: A1 → B2',
  ]);
});

test.each([
  ['Winter Gala', 'Moved to Winter Gala'],
  [null, 'Moved to the warehouse'],
])('the title of a move with event %p is %p', (event_name, expected) => {
  expect(getHistoryTitle(t, createEntry({ type: 'moved', event_name }))).toBe(expected);
});
