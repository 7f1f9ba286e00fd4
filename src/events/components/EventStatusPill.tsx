import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/common/Pill';
import type { Schema } from '@/lib/api/types';
import type { Tone } from '@/theme/tones';

type EventState = Pick<Schema<'Event'>, 'status'> & { is_overdue?: boolean };

const STATUS_TONES: Record<Schema<'EventStatus'>, Tone> = {
  planned: 'neutral',
  dispatched: 'info',
  live: 'info',
  returned: 'success',
  closed: 'neutral',
  cancelled: 'warning',
};

export function getEventTone({ status, is_overdue }: EventState): Tone {
  return is_overdue ? 'danger' : STATUS_TONES[status];
}

export function EventStatusPill({ event }: { event: EventState }): ReactElement {
  const { t } = useTranslation('events');
  return (
    <Pill
      tone={getEventTone(event)}
      label={event.is_overdue ? t('overdue') : t(`statuses.${event.status}`)}
    />
  );
}
