import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { announceAddition } from '@/events/helpers/announcements';
import { useAddPickItems } from '@/events/hooks/usePickList';

import { EventPickerSheet } from './EventPickerSheet';
import { PickRejectionSheet } from './PickRejectionSheet';

interface AddToPickListSheetProps {
  assetIds: string[];
  /** Called once the server has answered, such as to clear a selection. */
  onAdded?: () => void;
  onClose: () => void;
}

/** Asks for an event, adds `assetIds` to its pick list and explains any rejection. */
export function AddToPickListSheet({
  assetIds,
  onAdded,
  onClose,
}: AddToPickListSheetProps): ReactElement {
  const { t } = useTranslation('events');
  const addItems = useAddPickItems();

  function finish(): void {
    onClose();
    onAdded?.();
  }

  function addToEvent({ id }: { id: string }): void {
    if (addItems.isPending) {
      return;
    }
    addItems.mutate(
      { eventId: id, assetIds },
      {
        onSuccess: addition => {
          if (addition.rejected.length === 0) {
            announceAddition(addition);
            finish();
          }
        },
      }
    );
  }

  if (addItems.data?.rejected.length) {
    return <PickRejectionSheet addition={addItems.data} onClose={finish} />;
  }
  return (
    <EventPickerSheet
      staysOpen
      title={t('pickList.addTo', { count: assetIds.length })}
      onSelect={addToEvent}
      onClose={onClose}
    />
  );
}
