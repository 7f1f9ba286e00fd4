import { useTranslation } from 'react-i18next';

import type { BulkAction } from '@/components/list/bulkAction';
import { endEvent } from '@/events/api/events.api';
import { isEventOpen } from '@/events/helpers/schedule';
import type { Schema } from '@/lib/api/types';
import { useApi, usePermission } from '@/lib/workspace';

type Event = Schema<'Event'>;

const ENDINGS = [
  { ending: 'close', icon: 'lock-closed-outline', isDestructive: false },
  { ending: 'cancel', icon: 'close-circle-outline', isDestructive: true },
] as const;

export function useEventBulkActions(): BulkAction<Event>[] {
  const { t } = useTranslation('events');
  const api = useApi();
  const actions = ENDINGS.map(({ ending, ...appearance }): BulkAction<Event> => ({
    ...appearance,
    label: t(`${ending}.bulkAction`),
    appliesTo: isEventOpen,
    getConfirmation: count => ({
      title: t(`${ending}.bulkTitle`, { count }),
      message: `${t('reservationsEnd')} ${t(`${ending}.message`)}`,
      cancelLabel: t('keepEvents'),
    }),
    apply: event => endEvent(api, event.id, ending),
    getDoneMessage: count => t(`${ending}.bulkDone`, { count }),
  }));
  return usePermission('edit_sales') ? actions : [];
}
