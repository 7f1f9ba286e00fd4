import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Chip, ChipRow } from '@/components/common/Chips';
import { Pill } from '@/components/common/Pill';
import { SearchField } from '@/components/common/SearchField';
import { EmptyState, NoMatchState } from '@/components/common/States';
import { Page } from '@/components/layout/Page';
import { QueryList } from '@/components/list/QueryList';
import type { Column } from '@/components/list/Table';
import { isEmptyResult, useListFilter } from '@/components/list/useListFilter';
import { useFormatter } from '@/i18n/useFormatter';
import type { Schema } from '@/lib/api/types';
import { usePermission } from '@/lib/workspace';
import type { ScreenProps } from '@/navigation/routes';
import { ModelRow } from '@/warehouse/components/ModelRow';
import { type ModelFilter, useModels } from '@/warehouse/hooks/useModels';

type Model = Schema<'Model'>;

const FILTER_NAMES = ['all', 'tagged', 'bulk', 'inactive'] as const;
type FilterName = (typeof FILTER_NAMES)[number];

const FILTERS: Record<FilterName, ModelFilter> = {
  all: {},
  tagged: { is_bulk: false },
  bulk: { is_bulk: true },
  inactive: { active: false },
};

export function ModelsPage({ navigation }: ScreenProps<'Models'>): ReactElement {
  const { t } = useTranslation('assets');
  const canCreate = usePermission('manage_assets');
  const columns = useColumns();
  const { search, setSearch, filter, setFilter, parameters, isFiltered, clearFilters } =
    useListFilter<ModelFilter>();
  const query = useModels(parameters);
  const hasNoModels = !isFiltered && isEmptyResult(query);

  const openModel = ({ id }: Model): void => navigation.navigate('Model', { id });
  const openForm = (): void => navigation.navigate('ModelForm');

  const chips = (
    <ChipRow>
      {FILTER_NAMES.map(name => (
        <Chip
          key={name}
          label={t(`models.filters.${name}`)}
          isSelected={
            FILTERS[name].is_bulk === filter.is_bulk && FILTERS[name].active === filter.active
          }
          onPress={() => setFilter(FILTERS[name])}
        />
      ))}
    </ChipRow>
  );
  const emptyState = (
    <EmptyState
      icon="albums-outline"
      title={t('models.empty.title')}
      message={t('models.empty.message')}>
      {canCreate && <Button label={t('models.empty.create')} onPress={openForm} />}
    </EmptyState>
  );
  return (
    <Page
      title={t('models.title')}
      actions={[
        canCreate && { icon: 'add', label: t('models.new'), isPrimary: true, onPress: openForm },
      ]}
      headerContent={
        !hasNoModels && (
          <SearchField
            value={search}
            onChange={setSearch}
            placeholder={t('models.searchPlaceholder')}
          />
        )
      }>
      <QueryList
        query={query}
        header={!hasNoModels && chips}
        renderRow={model => <ModelRow model={model} onPress={() => openModel(model)} />}
        table={{ columns, onPressRow: openModel }}
        empty={hasNoModels ? emptyState : <NoMatchState search={search} onClear={clearFilters} />}
      />
    </Page>
  );
}

function useColumns(): Column<Model>[] {
  const { t } = useTranslation('assets');
  const { formatMoney, formatNumber } = useFormatter();
  const countColumn = (title: string, count: keyof Model['counts']): Column<Model> => ({
    title,
    weight: 1.3,
    isNumeric: true,
    render: model => formatNumber(model.counts[count]),
  });
  return [
    { title: t('fields.name'), weight: 4, render: model => model.name },
    {
      title: t('models.tracking'),
      weight: 1.8,
      render: model =>
        model.active ? (
          <Pill
            tone="accent"
            label={t(`models.filters.${model.bulk_quantity === null ? 'tagged' : 'bulk'}`)}
          />
        ) : (
          <Pill label={t('models.inactive')} />
        ),
    },
    countColumn(t('models.fields.total'), 'total'),
    countColumn(t('statuses.warehouse'), 'warehouse'),
    countColumn(t('statuses.event'), 'event'),
    {
      title: t('models.fields.day_rate'),
      weight: 1.6,
      isNumeric: true,
      render: model => formatMoney(model.day_rate),
    },
  ];
}
