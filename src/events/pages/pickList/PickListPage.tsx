import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/components/common/Button';
import { QueryContent } from '@/components/common/QueryContent';
import { EmptyState } from '@/components/common/States';
import { Page } from '@/components/layout/Page';
import { CardList } from '@/components/list/CardList';
import { isEventOpen } from '@/events/helpers/schedule';
import { useShareDeliveryNote } from '@/events/hooks/useDeliveryNote';
import { useEvent } from '@/events/hooks/useEvents';
import { usePickList } from '@/events/hooks/usePickList';
import { usePermission } from '@/lib/workspace';
import type { ScreenProps } from '@/navigation/routes';

import { AddGearSheets, type AddGearStep } from './ui/AddGearSheets';
import { ModelSheet } from './ui/ModelSheet';
import { PickListSummary } from './ui/PickListSummary';
import { PickModelRow } from './ui/PickModelRow';

export function PickListPage({ route, navigation }: ScreenProps<'PickList'>): ReactElement {
  const { eventId } = route.params;
  const { t } = useTranslation('events');
  const event = useEvent(eventId).data;
  const query = usePickList(eventId);
  const shareDeliveryNote = useShareDeliveryNote();
  const [addStep, setAddStep] = useState<AddGearStep | null>(null);
  const [openModelId, setOpenModelId] = useState<string | null>(null);
  const isOpen = event !== undefined && isEventOpen(event);
  const canEdit = usePermission('edit_pick_lists') && isOpen;
  const isQuoted = isOpen && event.quote_id !== null;
  const pickList = query.data;
  const models = pickList?.models ?? [];
  const hasModels = models.length > 0;
  const openModel = models.find(model => model.model_id === openModelId);
  const startAdding = (): void => setAddStep({ name: 'method' });
  const openScanner = (): void => navigation.navigate('PickListScan', { eventId });

  // A model that has left the list must not reopen its sheet when it is added again.
  if (openModelId !== null && openModel === undefined) {
    setOpenModelId(null);
  }

  return (
    <Page
      isNarrow
      title={t('pickList.title')}
      subtitle={event?.name}
      actions={[
        event !== undefined &&
          hasModels && {
            icon: 'share-outline',
            label: t('deliveryNote.title'),
            onPress: () => shareDeliveryNote(event),
          },
      ]}
      footer={
        canEdit &&
        hasModels && (
          <>
            <IconButton
              size="large"
              icon="scan-outline"
              label={t('scan.title')}
              onPress={openScanner}
            />
            <Button icon="add" label={t('pickList.add')} onPress={startAdding} className="flex-1" />
          </>
        )
      }>
      <CardList
        items={models}
        getKey={model => model.model_id}
        header={
          pickList &&
          hasModels && (
            <PickListSummary
              eventId={eventId}
              pickList={pickList}
              isQuoted={isQuoted}
              canEdit={canEdit}
            />
          )
        }
        renderRow={model => (
          <PickModelRow
            model={model}
            isQuoted={isQuoted}
            onPress={canEdit || !model.is_bulk ? () => setOpenModelId(model.model_id) : undefined}
          />
        )}
        placeholder={
          <QueryContent query={query}>
            {() => (
              <EmptyState
                icon="list-outline"
                title={t('pickList.emptyTitle')}
                message={t('pickList.emptyMessage')}>
                {canEdit && <Button label={t('pickList.addFirst')} onPress={startAdding} />}
              </EmptyState>
            )}
          </QueryContent>
        }
        onRefresh={query.refetch}
      />
      {event && (
        <AddGearSheets
          event={event}
          lines={models}
          step={addStep}
          onStepChange={setAddStep}
          onScan={openScanner}
        />
      )}
      {event && openModel && (
        <ModelSheet
          event={event}
          model={openModel}
          canEdit={canEdit}
          onClose={() => setOpenModelId(null)}
        />
      )}
    </Page>
  );
}
