import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { QueryContent } from '@/components/common/QueryContent';
import { EmptyState } from '@/components/common/States';
import { Page } from '@/components/layout/Page';
import { CardList } from '@/components/list/CardList';
import { isEventOpen } from '@/events/helpers/schedule';
import { useShareDeliveryNote } from '@/events/hooks/useDeliveryNote';
import { useEvent } from '@/events/hooks/useEvents';
import { usePickList } from '@/events/hooks/usePickList';
import { useStoredPickList } from '@/events/hooks/useStoredPickList';
import type { Schema } from '@/lib/api/types';
import { usePermission } from '@/lib/workspace';
import type { ScreenProps } from '@/navigation/routes';

import { AddGearSheets, type AddGearStep } from './ui/AddGearSheets';
import { PickListSummary } from './ui/PickListSummary';
import { PickModelRow } from './ui/PickModelRow';
import { UnitsSheet } from './ui/UnitsSheet';

export function PickListPage({ route, navigation }: ScreenProps<'PickList'>): ReactElement {
  const { eventId } = route.params;
  const { t } = useTranslation('events');
  const event = useEvent(eventId).data;
  const query = usePickList(eventId);
  const stored = useStoredPickList(eventId, query.error);
  const shareDeliveryNote = useShareDeliveryNote();
  const [addStep, setAddStep] = useState<AddGearStep | null>(null);
  const [openModelId, setOpenModelId] = useState<string | null>(null);
  const isEditable = event !== undefined && isEventOpen(event) && stored === undefined;
  const canEdit = usePermission('edit_pick_lists') && isEditable;
  const isQuoted = isEditable && event.quote_id !== null;
  const pickList = stored?.pickList ?? query.data;
  const models = pickList?.models ?? [];
  const hasModels = models.length > 0;
  const openModel = models.find(model => model.model_id === openModelId);
  const startAdding = (): void => setAddStep({ name: 'method' });
  const openScanner = (): void => navigation.navigate('PickListScan', { eventId });

  // A model that has left the list must not reopen its sheet when it is added again.
  if (openModelId !== null && openModel === undefined) {
    setOpenModelId(null);
  }

  function openLine(model: Schema<'PickListModel'>): void {
    if (model.is_bulk) {
      setAddStep({ name: 'quantity', model });
    } else {
      setOpenModelId(model.model_id);
    }
  }

  const header = (
    <>
      {stored && (
        <Notice tone="neutral" icon="cloud-offline-outline" message={t('pickList.storedCopy')} />
      )}
      {pickList && hasModels && (
        <PickListSummary
          eventId={eventId}
          pickList={pickList}
          isQuoted={isQuoted}
          canEdit={canEdit}
        />
      )}
    </>
  );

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
        header={header}
        renderRow={model => (
          <PickModelRow
            model={model}
            isQuoted={isQuoted}
            onPress={canEdit || !model.is_bulk ? () => openLine(model) : undefined}
          />
        )}
        placeholder={
          <QueryContent query={{ ...query, data: pickList }}>
            {() => (
              <EmptyState
                icon="list-outline"
                title={t(canEdit ? 'pickList.emptyTitle' : 'pickList.readOnlyEmptyTitle')}
                message={t(canEdit ? 'pickList.emptyMessage' : 'pickList.readOnlyEmptyMessage')}>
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
      {openModel && (
        <UnitsSheet
          eventId={eventId}
          model={openModel}
          canEdit={canEdit}
          onAddMore={() => {
            setOpenModelId(null);
            setAddStep({ name: 'quantity', model: openModel });
          }}
          onClose={() => setOpenModelId(null)}
        />
      )}
    </Page>
  );
}
