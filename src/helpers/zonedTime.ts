// Converts between instants and wall-clock time. dayjs's timezone plugin parses the output of
// `toLocaleString`, which Hermes does not support, so offsets come from `Intl` directly.

import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { resolveTimeZone } from './resolveTimeZone';

dayjs.extend(utc);

const DATE_FORMAT = 'YYYY-MM-DD';

/** `date` is `YYYY-MM-DD` and `time` is `HH:mm`. */
export interface WallClock {
  date: string;
  time: string;
}

const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

export function toWallClock(instant: string | number | Date, timeZone: string): WallClock {
  const parts = getPartsFormat(timeZone).formatToParts(new Date(instant));
  const part = Object.fromEntries(parts.map(({ type, value }) => [type, value]));
  return {
    date: `${part.year}-${part.month}-${part.day}`,
    time: normalizeMidnight(`${part.hour}:${part.minute}`),
  };
}

/** Hermes on Android asks ICU for hours from 1 to 24, so it can format 00:30 as `24:30`. */
export function normalizeMidnight(time: string): string {
  return time.replace(/^24/, '00');
}

/** Returns the ISO 8601 instant at which clocks in `timeZone` show `wallClock`. */
export function toInstant(wallClock: WallClock, timeZone: string): string {
  const target = readAsUtc(wallClock);
  const correct = (guess: number): number =>
    guess + target - readAsUtc(toWallClock(guess, timeZone));
  // The second correction handles a change of offset between the first guess and the result.
  return new Date(correct(correct(target))).toISOString();
}

export function getToday(timeZone: string): string {
  return toWallClock(Date.now(), timeZone).date;
}

export function addDays(date: string, dayCount: number): string {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return dayjs.utc(endDate).diff(dayjs.utc(startDate), 'day');
}

function readAsUtc({ date, time }: WallClock): number {
  return dayjs.utc(`${date}T${time}`).valueOf();
}

function getPartsFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    formatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone: resolveTimeZone(timeZone),
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  formatsByTimeZone.set(timeZone, format);
  return format;
}
