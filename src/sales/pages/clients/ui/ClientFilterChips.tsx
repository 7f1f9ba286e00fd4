import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/common/Chips';
import { OptionSheet } from '@/components/list/OptionSheet';
import { CLIENT_KINDS } from '@/sales/clientKinds';
import { type ClientFilter, useClientCities } from '@/sales/hooks/useClients';

interface ClientFilterChipsProps {
  filter: ClientFilter;
  onChange: (filter: ClientFilter) => void;
}

export function ClientFilterChips({ filter, onChange }: ClientFilterChipsProps): ReactElement {
  const { t } = useTranslation('clients');
  const cities = useClientCities().data ?? [];
  const [isChoosingCity, setIsChoosingCity] = useState(false);

  function toggle<Key extends keyof ClientFilter>(key: Key, value: ClientFilter[Key]): void {
    onChange({ ...filter, [key]: filter[key] === value ? undefined : value });
  }

  return (
    <ChipRow>
      {CLIENT_KINDS.map(kind => (
        <Chip
          key={kind}
          label={t(`kinds.${kind}`)}
          isSelected={filter.kind === kind}
          onPress={() => toggle('kind', kind)}
        />
      ))}
      {cities.length > 0 && (
        <Chip
          label={filter.city ?? t('fields.city')}
          icon={filter.city ? 'close' : 'chevron-down'}
          isSelected={filter.city !== undefined}
          onPress={() => (filter.city ? toggle('city', filter.city) : setIsChoosingCity(true))}
        />
      )}
      <Chip
        label={t('fields.active')}
        isSelected={filter.active === true}
        onPress={() => toggle('active', true)}
      />
      <Chip
        label={t('inactive')}
        isSelected={filter.active === false}
        onPress={() => toggle('active', false)}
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
          onSelect={city => toggle('city', city)}
          onClose={() => setIsChoosingCity(false)}
        />
      )}
    </ChipRow>
  );
}
