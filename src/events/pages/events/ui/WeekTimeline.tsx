import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { IconButton } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { EventStatusPill, getEventTone } from '@/events/components/EventStatusPill';
import { DAYS_PER_WEEK, getWeekSpan, getWeekStart, isEventOpen } from '@/events/helpers/schedule';
import { useEventFormatter } from '@/events/hooks/useEventFormatter';
import { joinDetails } from '@/helpers/text';
import { addDays } from '@/helpers/zonedTime';
import { useFormatter } from '@/i18n/useFormatter';
import type { Schema } from '@/lib/api/types';
import { useWorkspace } from '@/lib/workspace';
import { useAppNavigation } from '@/navigation/routes';
import { usePalette } from '@/theme/PaletteScope';
import { TONES } from '@/theme/tones';

interface WeekHeaderProps {
  weekStart: string;
  onChange: (weekStart: string) => void;
}

export function WeekHeader({ weekStart, onChange }: WeekHeaderProps): ReactElement {
  const { t } = useTranslation('events');
  const { formatDateRange, getToday } = useFormatter();
  const currentWeekStart = getWeekStart(getToday());
  return (
    <>
      <View className="flex-row items-center gap-2">
        <Text role="heading" aria-level={2} variant="section" className="flex-1">
          {formatDateRange(weekStart, addDays(weekStart, DAYS_PER_WEEK - 1))}
        </Text>
        {weekStart !== currentWeekStart && (
          <IconButton
            icon="today-outline"
            label={t('week.current')}
            onPress={() => onChange(currentWeekStart)}
          />
        )}
        <IconButton
          icon="chevron-back"
          label={t('week.previous')}
          onPress={() => onChange(addDays(weekStart, -DAYS_PER_WEEK))}
        />
        <IconButton
          icon="chevron-forward"
          label={t('week.next')}
          onPress={() => onChange(addDays(weekStart, DAYS_PER_WEEK))}
        />
      </View>
      <DayHeadings weekStart={weekStart} />
    </>
  );
}

function listWeekDates(weekStart: string): string[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(weekStart, index));
}

function DayHeadings({ weekStart }: { weekStart: string }): ReactElement {
  const formatter = useFormatter();
  const today = formatter.getToday();
  return (
    <View className="flex-row px-[15px]">
      {listWeekDates(weekStart).map(date => (
        <View
          key={date}
          className={clsx('flex-1 items-center rounded-xl py-1.5', date === today && 'bg-primary')}>
          <Text
            variant="caption"
            color={date === today ? 'on-primary' : 'muted'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}>
            {formatter.formatDate(date, { weekday: 'short' })}
          </Text>
          <Text
            variant="row"
            color={date === today ? 'on-primary' : 'foreground'}
            maxFontSizeMultiplier={1.5}>
            {formatter.formatDate(date, { day: 'numeric' })}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** An event with a bar for the days of the week on which its gear is away. */
export function WeekRow({
  event,
  weekStart,
}: {
  event: Schema<'Event'>;
  weekStart: string;
}): ReactElement {
  const navigation = useAppNavigation();
  const { formatDates } = useEventFormatter();
  const palette = usePalette();
  const span = getWeekSpan(event, weekStart, useWorkspace().company.time_zone);
  const activeColor =
    event.status === 'planned' && !event.is_overdue ? 'accent' : TONES[getEventTone(event)].color;
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Event', { id: event.id })}
      className="gap-2.5 px-3.5 py-3 hover:bg-track/50 active:bg-track">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <Text variant="row" numberOfLines={1}>
            {event.name}
          </Text>
          <Text variant="detail" color="muted" numberOfLines={1}>
            {joinDetails(formatDates(event), event.venue)}
          </Text>
        </View>
        <EventStatusPill event={event} />
      </View>
      <View aria-hidden className="h-2.5 flex-row items-center">
        {listWeekDates(weekStart).map(date => (
          <View key={date} className="mx-0.5 h-1 flex-1 rounded-full bg-track" />
        ))}
        <View
          className={clsx(
            'absolute h-full',
            !span.startsEarlier && 'rounded-l-full',
            !span.endsLater && 'rounded-r-full'
          )}
          style={{
            left: `${(span.offset / DAYS_PER_WEEK) * 100}%`,
            width: `${(span.dayCount / DAYS_PER_WEEK) * 100}%`,
            backgroundColor: palette[isEventOpen(event) ? activeColor : 'input-border'],
          }}
        />
      </View>
    </Pressable>
  );
}
