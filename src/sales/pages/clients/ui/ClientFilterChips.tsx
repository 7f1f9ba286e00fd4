import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Chip } from '@/components/common/Chips';
import { ChoiceChips } from '@/components/list/ChoiceChips';
import { OptionSheet } from '@/components/list/OptionSheet';
import type { ListFilter } from '@/components/list/useListFilter';
import { LIMITS } from '@/lib/api/generated/limits';
import { CLIENT_KINDS } from '@/sales/clientKinds';
import { useClientCities } from '@/sales/hooks/useClients';

export const CLIENT_FILTERS = {
  kind: z.enum(CLIENT_KINDS),
  city: z.string().min(1).max(LIMITS.ShortText.max),
  status: z.enum(['active', 'inactive']),
};

export function ClientFilterChips({
  filter,
  changeFilter,
}: ListFilter<typeof CLIENT_FILTERS>): ReactElement {
  const { t } = useTranslation('clients');
  const cities = useClientCities().data ?? [];
  const [isChoosingCity, setIsChoosingCity] = useState(false);
  return (
    <>
      <ChoiceChips
        values={CLIENT_KINDS}
        value={filter.kind}
        getLabel={kind => t(`kinds.${kind}`)}
        onChange={kind => changeFilter({ kind })}
      />
      {cities.length > 0 && (
        <Chip
          label={filter.city ?? t('fields.city')}
          icon={filter.city ? 'close' : 'chevron-down'}
          isSelected={filter.city !== undefined}
          onPress={() =>
            filter.city ? changeFilter({ city: undefined }) : setIsChoosingCity(true)
          }
        />
      )}
      <ChoiceChips
        values={CLIENT_FILTERS.status.options}
        value={filter.status}
        getLabel={status => t(status === 'active' ? 'fields.active' : 'inactive')}
        onChange={status => changeFilter({ status })}
      />
      {isChoosingCity && (
        <OptionSheet
          title={t('fields.city')}
          options={cities.map(city => ({
            value: city.name,
            label: city.name,
            description: t('count', { count: city.client_count }),
          }))}
          value={filter.city}
          onSelect={city => changeFilter({ city })}
          onClose={() => setIsChoosingCity(false)}
        />
      )}
    </>
  );
}
