import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Chip } from '@/components/common/Chips';
import { OptionSheet } from '@/components/list/OptionSheet';
import { PickerSheet } from '@/components/list/PickerSheet';
import type { ListFilter } from '@/components/list/useListFilter';
import { useDebouncedValue } from '@/helpers/useDebouncedValue';
import { ClientRow } from '@/sales/components/ClientRow';
import { useClient, useClients } from '@/sales/hooks/useClients';

export const EVENT_FILTERS = {
  overdue: z.literal('true'),
  status: z.enum(['planned', 'dispatched', 'live', 'returned', 'closed', 'cancelled']),
  clientId: z.uuid(),
};

export function EventFilterChips({
  filter,
  changeFilter,
}: ListFilter<typeof EVENT_FILTERS>): ReactElement {
  const { t } = useTranslation('events');
  const [openSheet, setOpenSheet] = useState<'status' | 'client' | null>(null);
  const client = useClient(filter.clientId).data;
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <Chip
        label={t('overdue')}
        isSelected={filter.overdue !== undefined}
        onPress={() => changeFilter({ overdue: filter.overdue ? undefined : 'true' })}
      />
      <Chip
        label={filter.status ? t(`statuses.${filter.status}`) : t('fields.status')}
        icon={filter.status ? 'close' : 'chevron-down'}
        isSelected={filter.status !== undefined}
        onPress={() =>
          filter.status ? changeFilter({ status: undefined }) : setOpenSheet('status')
        }
      />
      <Chip
        label={client?.name ?? t('fields.client')}
        icon={filter.clientId ? 'close' : 'chevron-down'}
        isSelected={filter.clientId !== undefined}
        onPress={() =>
          filter.clientId ? changeFilter({ clientId: undefined }) : setOpenSheet('client')
        }
      />
      {openSheet === 'status' && (
        <OptionSheet
          title={t('fields.status')}
          options={EVENT_FILTERS.status.options.map(value => ({
            value,
            label: t(`statuses.${value}`),
          }))}
          value={filter.status}
          onSelect={status => changeFilter({ status })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'client' && (
        <ClientFilterSheet onSelect={clientId => changeFilter({ clientId })} onClose={closeSheet} />
      )}
    </>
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
