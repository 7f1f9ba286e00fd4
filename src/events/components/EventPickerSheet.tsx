import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/States';
import { PickerSheet } from '@/components/list/PickerSheet';
import { type EventFilter, useEvents } from '@/events/hooks/useEvents';
import { useDebouncedValue } from '@/helpers/useDebouncedValue';
import type { Schema } from '@/lib/api/types';

import { EventRow } from './EventRow';

interface EventPickerSheetProps {
  title?: string;
  /** Defaults to the events that are neither closed nor cancelled. */
  filter?: EventFilter;
  /** Leaves closing to the caller, for a choice that can still fail. */
  staysOpen?: boolean;
  onSelect: (event: Schema<'Event'>) => void;
  onClose: () => void;
}

export function EventPickerSheet({
  title,
  staysOpen,
  filter = { open: true },
  onSelect,
  onClose,
}: EventPickerSheetProps): ReactElement {
  const { t } = useTranslation('events');
  const [search, setSearch] = useState('');
  const query = useEvents({ ...filter, search: useDebouncedValue(search) });
  function selectEvent(event: Schema<'Event'>): void {
    if (!staysOpen) {
      onClose();
    }
    onSelect(event);
  }

  return (
    <PickerSheet
      title={title ?? t('picker.title')}
      search={search}
      onSearchChange={setSearch}
      query={query}
      renderRow={event => <EventRow event={event} onPress={() => selectEvent(event)} />}
      empty={
        <EmptyState
          icon="calendar-outline"
          title={t('picker.emptyTitle')}
          message={t('picker.emptyMessage')}
        />
      }
      onClose={onClose}
    />
  );
}
