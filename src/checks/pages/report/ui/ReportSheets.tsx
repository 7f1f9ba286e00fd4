import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/common/ActionSheet';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { QueryList } from '@/components/list/QueryList';
import { Photo } from '@/components/photos/Photo';
import { joinDetails } from '@/helpers/text';
import { useAppNavigation } from '@/navigation/routes';

import type { ReportItem } from '../../../helpers/report';
import { useReportItems } from '../../../hooks/useCheckReport';
import type { Loss } from '../../../hooks/useMarkAsLost';
import { ReportRow } from './ReportRow';

interface CheckedItemsSheetProps {
  checkId: string;
  onClose: () => void;
}

export function CheckedItemsSheet({ checkId, onClose }: CheckedItemsSheetProps): ReactElement {
  const { t } = useTranslation('checkReports');
  const query = useReportItems(checkId, 'checked');
  return (
    <Sheet hasList title={t('report.checkedItems')} onClose={onClose}>
      <QueryList
        query={{ ...query, data: query.data?.map(item => ({ ...item, id: item.item_id })) }}
        renderRow={item => <ReportRow item={item} />}
        empty={null}
      />
    </Sheet>
  );
}

interface ItemSheetProps {
  item: ReportItem;
  onOpenAsset: () => void;
  onClose: () => void;
}

export function DamageDetailsSheet(props: ItemSheetProps): ReactElement {
  const { item, onOpenAsset, onClose } = props;
  const { t } = useTranslation('checkReports');
  return (
    <Sheet
      title={joinDetails(item.name, item.code)}
      onClose={onClose}
      footer={
        <Button variant="outline" label={t('item.open')} onPress={onOpenAsset} className="flex-1" />
      }>
      {item.damage_photo_url ? (
        <Photo photoUrl={item.damage_photo_url} label={t('damage.photo')} />
      ) : null}
      <Text selectable>{item.damage_note || t('damage.noNote')}</Text>
    </Sheet>
  );
}

export function MissingItemSheet(
  props: ItemSheetProps & { onMarkAsLost?: (loss: Loss) => void }
): ReactElement {
  const { item, onOpenAsset, onMarkAsLost, onClose } = props;
  const { t } = useTranslation('checkReports');
  const navigation = useAppNavigation();
  return (
    <ActionSheet
      title={joinDetails(item.name, item.code)}
      onClose={onClose}
      actions={[
        { icon: 'cube-outline', label: t('item.open'), onPress: onOpenAsset },
        {
          icon: 'locate-outline',
          label: t('item.find'),
          onPress: () => navigation.navigate('FindItem', { assetId: item.item_id }),
        },
        onMarkAsLost !== undefined &&
          item.can_mark_lost && {
            icon: 'alert-circle-outline',
            label: t('loss.action'),
            isDestructive: true,
            onPress: () => onMarkAsLost({ input: { asset_ids: [item.item_id] }, count: 1 }),
          },
      ]}
    />
  );
}
