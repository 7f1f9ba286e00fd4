import { useTranslation } from 'react-i18next';

import { getEventDates } from '@/events/helpers/schedule';
import { joinDetails } from '@/helpers/text';
import { countDaysBetween, toWallClock } from '@/helpers/zonedTime';
import { useFormatter } from '@/i18n/useFormatter';
import type { Schema } from '@/lib/api/types';
import { useWorkspace } from '@/lib/workspace';

type Event = Schema<'Event'>;

interface EventFormatter {
  /** `15 Jan – 17 Jan`. */
  formatDates(event: Pick<Event, 'start_at' | 'end_at'>): string;
  /** What the event means today: `14:00`, `Until 18:00`, `Until 17 Jan` or `All day`. */
  formatToday(event: Event): string;
  /** `2 items not back · 3 days`. */
  formatOverdue(event: Event): string;
  formatWeight(weightKg: number): string;
  formatPower(watts: number): string;
}

export function useEventFormatter(): EventFormatter {
  const { t } = useTranslation('events');
  const timeZone = useWorkspace().company.time_zone;
  const { formatDate, formatDateRange, formatNumber, formatTime, getToday } = useFormatter();

  function isLaterToday(instant: string): boolean {
    const { date, time } = toWallClock(instant, timeZone);
    return date === getToday() && time !== '00:00';
  }

  return {
    formatDates(event) {
      const { firstDate, lastDate } = getEventDates(event, timeZone);
      return formatDateRange(firstDate, lastDate);
    },
    formatToday(event) {
      const { lastDate } = getEventDates(event, timeZone);
      if (isLaterToday(event.start_at)) {
        return formatTime(event.start_at);
      }
      if (isLaterToday(event.end_at)) {
        return t('until', { end: formatTime(event.end_at) });
      }
      return lastDate === getToday() ? t('allDay') : t('until', { end: formatDate(lastDate) });
    },
    formatOverdue(event) {
      const dayCount = countDaysBetween(getEventDates(event, timeZone).lastDate, getToday());
      const delay = dayCount > 0 ? t('days', { count: dayCount }) : formatTime(event.end_at);
      return joinDetails(t('notBack', { count: event.out_count }), delay);
    },
    formatWeight: weightKg => `${formatNumber(weightKg, weightKg < 100 ? 1 : 0)}\u00a0kg`,
    formatPower: watts => (watts < 1000 ? `${watts} W` : `${formatNumber(watts / 1000, 1)} kW`),
  };
}
