import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/common/Button';
import { Pill } from '@/components/common/Pill';
import { EmptyState } from '@/components/common/States';
import { ChoiceChips } from '@/components/list/ChoiceChips';
import { ListPage } from '@/components/list/ListPage';
import type { Column } from '@/components/list/Table';
import { useListFilter } from '@/components/list/useListFilter';
import { type ListSort, useListSort } from '@/components/list/useListSort';
import { useFormatter } from '@/i18n/useFormatter';
import type { Schema } from '@/lib/api/types';
import { usePermission } from '@/lib/workspace';
import type { ScreenProps } from '@/navigation/routes';
import { ModelRow } from '@/warehouse/components/ModelRow';
import { useModelBulkActions } from '@/warehouse/hooks/useModelBulkActions';
import { type ModelFilter, useModels } from '@/warehouse/hooks/useModels';

type Model = Schema<'Model'>;

const FILTERS = { show: z.enum(['tagged', 'bulk', 'inactive']) };

const MODEL_FILTERS: Record<z.infer<typeof FILTERS.show>, ModelFilter> = {
  tagged: { is_bulk: false },
  bulk: { is_bulk: true },
  inactive: { active: false },
};

export function ModelsPage({ navigation }: ScreenProps<'Models'>): ReactElement {
  const { t } = useTranslation('assets');
  const canCreate = usePermission('manage_assets');
  const listFilter = useListFilter(FILTERS);
  const { filter, changeFilter, debouncedSearch } = listFilter;
  const sort = useListSort([
    'name',
    'tracking',
    'total_count',
    'warehouse_count',
    'event_count',
    'day_rate',
  ]);
  const query = useModels({
    search: debouncedSearch,
    ...(filter.show && MODEL_FILTERS[filter.show]),
    ...sort.order,
  });
  const openForm = (): void => navigation.navigate('ModelForm');

  const chips = (
    <ChoiceChips
      allLabel={t('models.filters.all')}
      values={FILTERS.show.options}
      value={filter.show}
      getLabel={show => t(`models.filters.${show}`)}
      onChange={show => changeFilter({ show })}
    />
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
    <ListPage
      title={t('models.title')}
      actions={[
        canCreate && { icon: 'add', label: t('models.new'), isPrimary: true, onPress: openForm },
      ]}
      query={query}
      listFilter={listFilter}
      searchPlaceholder={t('models.searchPlaceholder')}
      chips={chips}
      columns={useColumns(sort)}
      renderRow={(model, overrides) => <ModelRow model={model} {...overrides} />}
      onOpen={({ id }) => navigation.navigate('Model', { id })}
      bulk={{ actions: useModelBulkActions(), getName: model => model.name }}
      empty={emptyState}
    />
  );
}

function useColumns({
  getColumnSort,
}: ListSort<NonNullable<ModelFilter['sort']>>): Column<Model>[] {
  const { t } = useTranslation('assets');
  const { formatMoney, formatNumber } = useFormatter();
  const countColumn = (title: string, count: 'total' | 'warehouse' | 'event'): Column<Model> => ({
    title,
    weight: 1.5,
    minWidth: 80,
    isNumeric: true,
    sort: getColumnSort(`${count}_count`),
    render: model => formatNumber(model.counts[count]),
  });
  return [
    {
      title: t('fields.name'),
      weight: 4,
      sort: getColumnSort('name'),
      render: model => model.name,
    },
    {
      title: t('models.tracking'),
      weight: 1.8,
      minWidth: 128,
      sort: getColumnSort('tracking'),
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
    { ...countColumn(t('statuses.warehouse'), 'warehouse'), isOptional: true },
    { ...countColumn(t('statuses.event'), 'event'), isOptional: true },
    {
      title: t('models.fields.day_rate'),
      weight: 1.6,
      minWidth: 88,
      sort: getColumnSort('day_rate'),
      isNumeric: true,
      render: model => formatMoney(model.day_rate),
    },
  ];
}
