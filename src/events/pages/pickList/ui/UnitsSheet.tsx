import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { showToast } from '@/components/common/overlay.store';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { Sheet } from '@/components/common/Sheet';
import { QueryList } from '@/components/list/QueryList';
import { useAddPickItems, usePickItems, useRemovePickItems } from '@/events/hooks/usePickList';
import { joinDetails } from '@/helpers/text';
import type { Schema } from '@/lib/api/types';
import { useAppNavigation } from '@/navigation/routes';
import type { Tone } from '@/theme/tones';

type PickItemState = Schema<'PickItemState'>;

const STATE_TONES: Record<PickItemState, Tone> = {
  to_dispatch: 'neutral',
  at_other_event: 'warning',
  maintenance: 'warning',
  out: 'info',
  returned: 'success',
  lost: 'danger',
  unused: 'neutral',
};
const DEPARTED_STATES: PickItemState[] = ['out', 'returned'];

interface UnitsSheetProps {
  eventId: string;
  model: Schema<'PickListModel'>;
  canEdit: boolean;
  onAddMore: () => void;
  onClose: () => void;
}

/** The picked units of a tagged model. */
export function UnitsSheet({
  eventId,
  model,
  canEdit,
  onAddMore,
  onClose,
}: UnitsSheetProps): ReactElement {
  const { t } = useTranslation('events');
  const navigation = useAppNavigation();
  const query = usePickItems(eventId, model.model_id);
  const removeItems = useRemovePickItems(eventId, useAnnounceRemoval(eventId));

  function renderRow(item: Schema<'PickItem'>): ReactElement {
    const isRemovable = canEdit && !DEPARTED_STATES.includes(item.state);
    return (
      <Row
        title={item.code}
        subtitle={joinDetails(
          item.name !== model.name && item.name,
          item.case_code ? t('pickList.inCase', { code: item.case_code }) : item.shelf_location,
          !item.is_listed && t('pickList.notListed')
        )}
        trailing={
          <Pill tone={STATE_TONES[item.state]} label={t(`pickList.states.${item.state}`)} />
        }
        action={
          isRemovable && (
            <IconButton
              variant="plain"
              icon="close"
              label={t('pickList.removeUnit', { code: item.code })}
              onPress={() => removeItems.mutate({ asset_ids: [item.asset_id] })}
            />
          )
        }
        onPress={() => {
          onClose();
          navigation.push('Asset', { id: item.asset_id });
        }}
      />
    );
  }

  return (
    <Sheet
      hasList
      title={model.name}
      onClose={onClose}
      footer={
        canEdit && (
          <>
            {model.to_dispatch_count > 0 && (
              <Button
                variant="outline"
                label={t('pickList.removeAll')}
                isBusy={removeItems.isPending}
                onPress={() => removeItems.mutate({ model_id: model.model_id })}
                className="flex-1"
              />
            )}
            <Button label={t('pickList.addMore')} onPress={onAddMore} className="flex-1" />
          </>
        )
      }>
      <QueryList
        query={query}
        renderRow={renderRow}
        empty={<Notice tone="neutral" message={t('pickList.noUnits')} />}
      />
    </Sheet>
  );
}

/** A removal asks no question, and its toast offers to undo it. */
function useAnnounceRemoval(eventId: string): (removal: Schema<'PickRemoval'>) => void {
  const { t } = useTranslation('events');
  const addItems = useAddPickItems();
  return ({ removed_asset_ids: assetIds }) =>
    showToast(t('pickList.removed', { count: assetIds.length }), 'info', {
      label: t('pickList.undo'),
      onPress: () => addItems.mutate({ eventId, assetIds }),
    });
}
