import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { getExistingData, QueryContent } from '@/components/common/QueryContent';
import { Row, ValueRow } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { Tile } from '@/components/common/Tile';
import { useDeleteAction } from '@/components/common/useDeleteAction';
import { ScrollPage } from '@/components/layout/Page';
import { Photo } from '@/components/photos/Photo';
import { useFormatter } from '@/i18n/useFormatter';
import type { Schema } from '@/lib/api/types';
import { usePermission } from '@/lib/workspace';
import { type ScreenProps, useAppNavigation } from '@/navigation/routes';
import { ModelAvailabilityChart } from '@/sales/components/ModelAvailabilityChart';
import { ASSET_STATUSES, STATUS_STYLES } from '@/warehouse/helpers/assetSummary';
import { useDeleteModel, useModel } from '@/warehouse/hooks/useModels';

type Model = Schema<'Model'>;

const BULK_STATUSES = ['warehouse', 'event'] as const;

export function ModelPage({ route, navigation }: ScreenProps<'Model'>): ReactElement {
  const { id } = route.params;
  const { t } = useTranslation(['assets', 'common']);
  const query = useModel(id);
  const model = getExistingData(query);
  const canManageAssets = usePermission('manage_assets');
  const canEditRate = usePermission('edit_sales');
  const deleteAction = useDeleteAction(useDeleteModel(), {
    record: model,
    message: t('models.deleteMessage'),
    onDeleted: navigation.goBack,
  });
  return (
    <ScrollPage
      title={model?.name ?? t('fields.model')}
      subtitle={model && t('models.owned', { count: model.counts.total })}
      actions={[
        (canManageAssets || canEditRate) &&
          model !== undefined && {
            icon: 'create-outline',
            label: t('common:actions.edit'),
            onPress: () => navigation.navigate('ModelForm', { id }),
          },
      ]}
      menu={[deleteAction]}
      onRefresh={query.refetch}>
      <QueryContent query={query}>{data => <ModelDetails model={data} />}</QueryContent>
    </ScrollPage>
  );
}

function ModelDetails({ model }: { model: Model }): ReactElement {
  const { t } = useTranslation('assets');
  const navigation = useAppNavigation();
  const canManageAssets = usePermission('manage_assets');
  return (
    <>
      {!model.active && <Notice tone="neutral" message={t('models.inactiveNotice')} />}
      {model.photo_url ? <Photo photoUrl={model.photo_url} label={model.name} /> : null}
      <ModelFields model={model} />
      <ModelStock model={model} />
      <ModelAvailabilityChart modelId={model.id} />
      {canManageAssets && model.bulk_quantity === null && (
        <Button
          variant="outline"
          icon="add"
          label={t('models.registerUnits')}
          onPress={() => navigation.navigate('BatchRegister', { model: model.name })}
        />
      )}
    </>
  );
}

function ModelFields({ model }: { model: Model }): ReactElement {
  const { t } = useTranslation('assets');
  const { formatMoney, formatNumber } = useFormatter();
  const { replacement_value, weight_kg, watts } = model;
  return (
    <RowGroup>
      <ValueRow label={t('fields.name')}>{model.name}</ValueRow>
      <ValueRow label={t('models.fields.day_rate')}>{formatMoney(model.day_rate)}</ValueRow>
      {replacement_value !== null && (
        <ValueRow label={t('models.fields.replacement_value')}>
          {formatMoney(replacement_value)}
        </ValueRow>
      )}
      {weight_kg !== null && (
        <ValueRow label={t('models.fields.weight_kg')}>{`${formatNumber(weight_kg)} kg`}</ValueRow>
      )}
      {watts !== null && (
        <ValueRow label={t('models.fields.watts')}>{`${formatNumber(watts)} W`}</ValueRow>
      )}
      <ValueRow label={t('models.tracking')}>
        {t(`models.filters.${model.bulk_quantity === null ? 'tagged' : 'bulk'}`)}
      </ValueRow>
    </RowGroup>
  );
}

function ModelStock({ model }: { model: Model }): ReactElement {
  const { t } = useTranslation('assets');
  const { formatNumber } = useFormatter();
  const navigation = useAppNavigation();
  const isTagged = model.bulk_quantity === null;
  return (
    <Section
      title={t('models.stock')}
      action={
        isTagged &&
        model.counts.total > 0 && {
          label: t('models.showUnits'),
          onPress: () => navigation.push('Assets', { modelId: model.id }),
        }
      }>
      <RowGroup>
        {(isTagged ? ASSET_STATUSES : BULK_STATUSES).map(status => (
          <Row
            key={status}
            title={t(`statuses.${status}`)}
            leading={<Tile {...STATUS_STYLES[status]} size={32} />}
            trailing={<Text variant="section">{formatNumber(model.counts[status])}</Text>}
            onPress={
              isTagged && model.counts[status] > 0
                ? () => navigation.push('Assets', { modelId: model.id, status })
                : undefined
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
