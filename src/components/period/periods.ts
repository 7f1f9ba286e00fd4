import dayjs from 'dayjs';

/** Calendar dates, both included, named as in the API's query strings. */
export interface Period {
  start_date: string;
  end_date: string;
}

/** Each preset as whole months or years, counted from the current one. */
const PRESETS = {
  last12Months: { unit: 'month', first: -11, last: 0 },
  last3Months: { unit: 'month', first: -2, last: 0 },
  thisMonth: { unit: 'month', first: 0, last: 0 },
  lastMonth: { unit: 'month', first: -1, last: -1 },
  next3Months: { unit: 'month', first: 1, last: 3 },
  thisYear: { unit: 'year', first: 0, last: 0 },
  lastYear: { unit: 'year', first: -1, last: -1 },
} as const;

export type PeriodPreset = keyof typeof PRESETS;

export const PERIOD_PRESETS = Object.keys(PRESETS) as PeriodPreset[];

export function getPresetPeriod(preset: PeriodPreset, today: string): Period {
  const { unit, first, last } = PRESETS[preset];
  return {
    start_date: dayjs(today).add(first, unit).startOf(unit).format('YYYY-MM-DD'),
    end_date: dayjs(today).add(last, unit).endOf(unit).format('YYYY-MM-DD'),
  };
}
