import { useTranslation } from 'react-i18next';

import type { MenuAction } from '@/components/common/ActionSheet';
import type { IconName } from '@/components/common/Icon';
import { askConfirmation, showToast } from '@/components/common/overlay.store';
import { isEventOpen } from '@/events/helpers/schedule';
import { type EventEnding, useEndEvent } from '@/events/hooks/useEvents';
import type { Schema } from '@/lib/api/types';
import { usePermission } from '@/lib/workspace';
import { useAppNavigation } from '@/navigation/routes';

/** Returns each way to end the event, or `false` for one that the user or its status rules out. */
export function useEndingActions(
  id: string,
  event: Schema<'Event'> | undefined
): Record<EventEnding, MenuAction | false> {
  const { t } = useTranslation('events');
  const navigation = useAppNavigation();
  const endEvent = useEndEvent(id);
  const canEdit = usePermission('edit_sales');
  const canDelete = usePermission('administer');

  async function confirmEnding(ending: EventEnding): Promise<void> {
    if (event?.out_count) {
      showToast(t('gearStillOut', { count: event.out_count }), 'warning');
      return;
    }
    const count = event?.to_dispatch_count ?? 0;
    const isConfirmed = await askConfirmation({
      title: t(`${ending}.title`, { name: event?.name }),
      message:
        count > 0
          ? `${t('becomesFree', { count })} ${t(`${ending}.message`)}`
          : t(`${ending}.message`),
      confirmLabel: t(`${ending}.action`),
      cancelLabel: t('keepEvent'),
      isDestructive: ending !== 'close',
    });
    if (isConfirmed) {
      endEvent.mutate(ending, {
        onSuccess: () => {
          showToast(t(`${ending}.done`));
          if (ending === 'delete') {
            navigation.goBack();
          }
        },
      });
    }
  }

  function createAction(ending: EventEnding, icon: IconName): MenuAction {
    return {
      icon,
      label: t(`${ending}.action`),
      isDestructive: ending !== 'close',
      onPress: () => confirmEnding(ending),
    };
  }

  const canEnd = canEdit && event !== undefined && isEventOpen(event);
  return {
    close: canEnd && createAction('close', 'lock-closed-outline'),
    cancel: canEnd && createAction('cancel', 'close-circle-outline'),
    delete: canDelete && createAction('delete', 'trash-outline'),
  };
}
