import { addDays, getToday, normalizeMidnight, toWallClock } from '@/helpers/zonedTime';
import type { Schema } from '@/lib/api/types';

import { i18n } from './i18n';

/** A `date` is a calendar date, `YYYY-MM-DD`. An `instant` is shown in the company's time zone. */
export interface Formatter {
  locale: string;
  formatNumber(value: number | string, maxFractionDigits?: number): string;
  formatMoney(amount: string | number): string;
  /** `15 Jan`, with the year when it is not the current one, unless `options` chooses the parts. */
  formatDate(date: string, options?: Intl.DateTimeFormatOptions): string;
  /** Like `formatDate`, but names today, yesterday and tomorrow. */
  formatRelativeDate(date: string): string;
  formatDateRange(startDate: string, endDate: string): string;
  formatTime(instant: string): string;
  /** Formats `HH:mm`, which belongs to no time zone. */
  formatTimeOfDay(time: string): string;
  /** `Yesterday, 07:42`. */
  formatDateTime(instant: string): string;
  /** Returns the company's calendar date at `instant`. */
  toDate(instant: string): string;
  getToday(): string;
}

type CompanyFormats = Pick<Schema<'Company'>, 'time_zone' | 'currency' | 'minor_unit_digits'>;

// Constructing an `Intl` format costs far more than using one, and lists format many values.
const dateFormats = new Map<string, Intl.DateTimeFormat>();
const numberFormats = new Map<string, Intl.NumberFormat>();

export function createFormatter(locale: string, company: CompanyFormats): Formatter {
  const timeZone = company.time_zone;
  const toDate = (instant: string): string => toWallClock(instant, timeZone).date;

  function formatDate(date: string, options?: Intl.DateTimeFormatOptions): string {
    const isCurrentYear = date.slice(0, 4) === getToday(timeZone).slice(0, 4);
    const parts = options ?? {
      day: 'numeric',
      month: 'short',
      year: isCurrentYear ? undefined : 'numeric',
    };
    return getDateFormat(locale, { ...parts, timeZone: 'UTC' }).format(
      new Date(`${date}T00:00:00Z`)
    );
  }

  function formatRelativeDate(date: string): string {
    const today = getToday(timeZone);
    const names = {
      [addDays(today, -1)]: i18n.t('dates.yesterday'),
      [today]: i18n.t('dates.today'),
      [addDays(today, 1)]: i18n.t('dates.tomorrow'),
    };
    return names[date] ?? formatDate(date);
  }

  function formatDateRange(startDate: string, endDate: string): string {
    if (startDate === endDate) {
      return formatDate(startDate);
    }
    // Hermes has no `formatRange`. In every supported language, the day is a date's first number.
    return startDate.slice(0, 7) === endDate.slice(0, 7)
      ? formatDate(endDate).replace(/\d+/, endDay => `${Number(startDate.slice(8))} – ${endDay}`)
      : `${formatDate(startDate)} – ${formatDate(endDate)}`;
  }

  function formatTimeOfDay(time: string): string {
    const format = getDateFormat(locale, { timeStyle: 'short', timeZone: 'UTC' });
    return normalizeMidnight(format.format(new Date(`1970-01-01T${time}Z`)));
  }

  function formatTime(instant: string): string {
    return formatTimeOfDay(toWallClock(instant, timeZone).time);
  }

  return {
    locale,
    formatNumber: (value, maximumFractionDigits = 3) =>
      getNumberFormat(locale, { maximumFractionDigits }).format(Number(value)),
    formatMoney: amount =>
      getNumberFormat(locale, {
        style: 'currency',
        currency: company.currency,
        minimumFractionDigits: company.minor_unit_digits,
        maximumFractionDigits: company.minor_unit_digits,
      }).format(Number(amount)),
    formatDate,
    formatRelativeDate,
    formatDateRange,
    formatTime,
    formatTimeOfDay,
    formatDateTime: instant => `${formatRelativeDate(toDate(instant))}, ${formatTime(instant)}`,
    toDate,
    getToday: () => getToday(timeZone),
  };
}

function getDateFormat(locale: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  return getOrCreate(
    dateFormats,
    [locale, options],
    () => new Intl.DateTimeFormat(locale, options)
  );
}

function getNumberFormat(locale: string, options: Intl.NumberFormatOptions): Intl.NumberFormat {
  return getOrCreate(
    numberFormats,
    [locale, options],
    () => new Intl.NumberFormat(locale, options)
  );
}

function getOrCreate<Value>(
  cache: Map<string, Value>,
  keyParts: unknown[],
  create: () => Value
): Value {
  const key = JSON.stringify(keyParts);
  const value = cache.get(key) ?? create();
  cache.set(key, value);
  return value;
}
