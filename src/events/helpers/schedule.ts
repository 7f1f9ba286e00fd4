import dayjs from 'dayjs';

import { addDays, countDaysBetween, toInstant, toWallClock } from '@/helpers/zonedTime';
import type { Schema } from '@/lib/api/types';

export const DAYS_PER_WEEK = 7;

type EventWindow = Pick<Schema<'Event'>, 'start_at' | 'end_at'>;

/** The first and last calendar date on which the gear is away. An end at midnight starts no day. */
export function getEventDates(
  { start_at, end_at }: EventWindow,
  timeZone: string
): { firstDate: string; lastDate: string } {
  return {
    firstDate: toWallClock(start_at, timeZone).date,
    lastDate: toWallClock(Date.parse(end_at) - 1, timeZone).date,
  };
}

export function getDayStart(date: string, timeZone: string): string {
  return toInstant({ date, time: '00:00' }, timeZone);
}

/** Returns the filter for the events that overlap `dayCount` days from `firstDate`. */
export function getDaysFilter(
  firstDate: string,
  dayCount: number,
  timeZone: string
): { from: string; to: string } {
  return {
    from: getDayStart(firstDate, timeZone),
    to: getDayStart(addDays(firstDate, dayCount), timeZone),
  };
}

/** Weeks start on Monday, which keeps a weekend's job in one week. */
export function getWeekStart(date: string): string {
  return addDays(date, -((dayjs(date).day() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK));
}

export interface WeekSpan {
  /** The index of the first day in the week. */
  offset: number;
  dayCount: number;
  startsEarlier: boolean;
  endsLater: boolean;
}

/** Returns the days of the week from `weekStart` that `event` covers. */
export function getWeekSpan(event: EventWindow, weekStart: string, timeZone: string): WeekSpan {
  const { firstDate, lastDate } = getEventDates(event, timeZone);
  const startIndex = countDaysBetween(weekStart, firstDate);
  const endIndex = countDaysBetween(weekStart, lastDate) + 1;
  const clamp = (index: number): number => Math.min(Math.max(index, 0), DAYS_PER_WEEK);
  return {
    offset: clamp(startIndex),
    dayCount: clamp(endIndex) - clamp(startIndex),
    startsEarlier: startIndex < 0,
    endsLater: endIndex > DAYS_PER_WEEK,
  };
}

export function isEventOpen({ status }: Pick<Schema<'Event'>, 'status'>): boolean {
  return status !== 'closed' && status !== 'cancelled';
}
