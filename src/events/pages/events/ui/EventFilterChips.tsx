import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/common/Chips';
import { OptionSheet } from '@/components/list/OptionSheet';
import { PickerSheet } from '@/components/list/PickerSheet';
import type { EventFilter } from '@/events/hooks/useEvents';
import { useDebouncedValue } from '@/helpers/useDebouncedValue';
import { ClientRow } from '@/sales/components/ClientRow';
import { useClient, useClients } from '@/sales/hooks/useClients';

const STATUSES = ['planned', 'dispatched', 'live', 'returned', 'closed', 'cancelled'] as const;

interface EventFilterChipsProps {
  filter: EventFilter;
  onChange: (filter: EventFilter) => void;
}

export function EventFilterChips({ filter, onChange }: EventFilterChipsProps): ReactElement {
  const { t } = useTranslation('events');
  const [openSheet, setOpenSheet] = useState<'status' | 'client' | null>(null);
  const client = useClient(filter.client_id).data;
  const change = (fields: EventFilter): void => onChange({ ...filter, ...fields });
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <ChipRow>
      <Chip
        label={t('overdue')}
        isSelected={filter.overdue === true}
        onPress={() => change({ overdue: filter.overdue ? undefined : true })}
      />
      <Chip
        label={filter.status ? t(`statuses.${filter.status}`) : t('fields.status')}
        icon={filter.status ? 'close' : 'chevron-down'}
        isSelected={filter.status !== undefined}
        onPress={() => (filter.status ? change({ status: undefined }) : setOpenSheet('status'))}
      />
      <Chip
        label={client?.name ?? t('fields.client')}
        icon={filter.client_id ? 'close' : 'chevron-down'}
        isSelected={filter.client_id !== undefined}
        onPress={() =>
          filter.client_id ? change({ client_id: undefined }) : setOpenSheet('client')
        }
      />
      {openSheet === 'status' && (
        <OptionSheet
          title={t('fields.status')}
          options={STATUSES.map(value => ({ value, label: t(`statuses.${value}`) }))}
          value={filter.status}
          onSelect={status => change({ status })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'client' && (
        <ClientFilterSheet onSelect={id => change({ client_id: id })} onClose={closeSheet} />
      )}
    </ChipRow>
  );
}

/** Unlike a form's client picker, it includes inactive clients and creates none. */
function ClientFilterSheet({
  onSelect,
  onClose,
}: {
  onSelect: (clientId: string) => void;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('events');
  const [search, setSearch] = useState('');
  return (
    <PickerSheet
      title={t('fields.client')}
      search={search}
      onSearchChange={setSearch}
      query={useClients({ search: useDebouncedValue(search) })}
      renderRow={client => (
        <ClientRow
          client={client}
          onPress={() => {
            onClose();
            onSelect(client.id);
          }}
        />
      )}
      empty={null}
      onClose={onClose}
    />
  );
}
