import type { TFunction } from 'i18next';

import type { Schema } from '@/lib/api/types';

type HistoryEntry = Schema<'AssetHistoryEntry'>;
type Translate = TFunction<'assets'>;

const NO_VALUE = '—';

export function getHistoryTitle(t: Translate, entry: HistoryEntry): string {
  const { type, event_name: event, changes } = entry;
  const kind = t(`history.sources.${entry.source ?? 'rfid'}`);
  if (type === 'dispatched' && event) {
    return t('history.dispatchedTo', { event });
  }
  if (type === 'returned' && event) {
    return t('history.returnedFrom', { event });
  }
  if (type === 'moved') {
    return event ? t('history.movedTo', { event }) : t('history.movedToWarehouse');
  }
  const isTagRemoved = changes.some(
    ({ field, new_value }) => field !== 'rfid_tid' && new_value === null
  );
  if (type === 'tag_written' && isTagRemoved) {
    return t('history.tagRemoved', { kind });
  }
  return t(`history.types.${type}`, { kind, case: entry.case_name });
}

/** Returns the lines below an entry's title and time. */
export function listHistoryDetails(t: Translate, entry: HistoryEntry): string[] {
  const isEventInTitle = ['dispatched', 'returned', 'moved'].includes(entry.type);
  const lines = [
    !isEventInTitle && entry.event_name,
    entry.note,
    ...entry.changes.map(change => describeChange(t, change)),
    entry.is_superseded && t('history.superseded'),
  ];
  return lines.filter((line): line is string => Boolean(line));
}

function describeChange(
  t: Translate,
  { field, old_value, new_value }: Schema<'AssetFieldChange'>
): string {
  if (field === 'photo_url') {
    return t('history.photoChanged');
  }
  if (field === 'is_case') {
    return t(new_value === 'true' ? 'history.becameCase' : 'history.noLongerCase');
  }
  const values = old_value === null ? new_value : `${old_value} → ${new_value ?? NO_VALUE}`;
  return `${t(`fields.${field}`, { defaultValue: field })}: ${values}`;
}
