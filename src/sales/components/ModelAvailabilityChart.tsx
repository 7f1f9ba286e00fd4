import { clsx } from 'clsx';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import { Pill } from '@/components/common/Pill';
import { QueryContent } from '@/components/common/QueryContent';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { addDays } from '@/helpers/zonedTime';
import { useFormatter } from '@/i18n/useFormatter';
import type { Schema } from '@/lib/api/types';
import { useAppNavigation } from '@/navigation/routes';
import { useDailyAvailability } from '@/sales/hooks/useAvailability';
import { formatBookingEnd } from '@/sales/quotes/quoteText';
import { useIsDesk } from '@/theme/useIsDesk';

/** How many units of a model are free on each day, and the events that take the rest. */
export function ModelAvailabilityChart({ modelId }: { modelId: string }): ReactElement {
  const { t } = useTranslation('quotes');
  const { getToday, formatDateRange } = useFormatter();
  const dayCount = useIsDesk() ? 14 : 7;
  const [startDate, setStartDate] = useState(getToday);
  const query = useDailyAvailability(modelId, { start_date: startDate, day_count: dayCount });
  return (
    <Section
      title={t('chart.title')}
      summary={query.data && t('chart.summary', { usableCount: query.data.usable_count })}>
      <QueryContent query={query} isCompact>
        {({ days, usable_count: usableCount, bookings }) => (
          <RowGroup>
            <View>
              <View className="flex-row items-center p-1">
                <IconButton
                  variant="plain"
                  icon="chevron-back"
                  label={t('chart.earlier')}
                  isDisabled={startDate <= getToday()}
                  onPress={() => setStartDate(addDays(startDate, -dayCount))}
                />
                <Text variant="row" className="flex-1 text-center">
                  {formatDateRange(startDate, addDays(startDate, dayCount - 1))}
                </Text>
                <IconButton
                  variant="plain"
                  icon="chevron-forward"
                  label={t('chart.later')}
                  onPress={() => setStartDate(addDays(startDate, dayCount))}
                />
              </View>
              <View
                className={clsx(
                  'flex-row gap-1.5 px-3.5 pb-3.5',
                  query.isPlaceholderData && 'opacity-40'
                )}>
                {days.map(day => (
                  <DayBar key={day.date} day={day} usableCount={usableCount} />
                ))}
              </View>
            </View>
            {bookings.map(booking => (
              <BookingRow key={booking.event_id + booking.start_at} booking={booking} />
            ))}
            {bookings.length === 0 && (
              <Text color="muted" className="p-3.5">
                {t('chart.unbooked')}
              </Text>
            )}
          </RowGroup>
        )}
      </QueryContent>
    </Section>
  );
}

function DayBar({
  day,
  usableCount,
}: {
  day: Schema<'DayAvailability'>;
  usableCount: number;
}): ReactElement {
  const { t } = useTranslation('quotes');
  const { formatDate, formatNumber } = useFormatter();
  const count = day.available_count;
  const isShort = count < 0;
  const freePercent = count > 0 ? (100 * count) / usableCount : 0;
  const countLabel = isShort ? t('stock.short', { count: -count }) : t('stock.free', { count });
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatDate(day.date)}: ${countLabel}`}
      className="flex-1 items-center gap-1">
      <Text
        variant="pill"
        color={isShort ? 'danger' : 'foreground'}
        numberOfLines={1}
        adjustsFontSizeToFit>
        {formatNumber(count)}
      </Text>
      <View
        className={clsx(
          'h-24 w-full justify-end overflow-hidden rounded-md',
          isShort ? 'bg-danger-tint' : 'bg-track'
        )}>
        <View className="bg-accent" style={{ height: `${freePercent}%` }} />
      </View>
      <Text
        variant="caption"
        color="muted"
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        className="text-center">
        {`${formatDate(day.date, { weekday: 'short' })}\n${formatDate(day.date, { day: 'numeric' })}`}
      </Text>
    </View>
  );
}

function BookingRow({ booking }: { booking: Schema<'Booking'> }): ReactElement {
  const { t } = useTranslation('quotes');
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const start = formatter.formatDate(formatter.toDate(booking.start_at));
  return (
    <Row
      title={booking.event_name}
      subtitle={
        booking.end_at
          ? `${start} – ${formatBookingEnd(booking.end_at, formatter)}`
          : t('chart.overdue', { start })
      }
      trailing={
        <Pill
          tone={booking.end_at ? 'info' : 'danger'}
          label={t('chart.booked', { count: booking.quantity })}
        />
      }
      onPress={() => navigation.push('Event', { id: booking.event_id })}
    />
  );
}
