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
  onSelect: (event: Schema<'Event'>) => void;
  onClose: () => void;
}

/** Picks an event and closes. */
export function EventPickerSheet({ onSelect, ...props }: EventPickerSheetProps): ReactElement {
  return (
    <EventListSheet
      {...props}
      onSelect={event => {
        props.onClose();
        onSelect(event);
      }}
    />
  );
}

/** Like `EventPickerSheet`, but it stays open after `onSelect`. */
export function EventListSheet({
  title,
  filter = { open: true },
  onSelect,
  onClose,
}: EventPickerSheetProps): ReactElement {
  const { t } = useTranslation('events');
  const [search, setSearch] = useState('');
  const query = useEvents({ ...filter, search: useDebouncedValue(search) });
  return (
    <PickerSheet
      title={title ?? t('picker.title')}
      search={search}
      onSearchChange={setSearch}
      query={query}
      renderRow={event => <EventRow event={event} onPress={() => onSelect(event)} />}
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
