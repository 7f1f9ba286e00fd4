import dayjs from 'dayjs';

import type { DatePickerProps } from '../ports/datePicker.port';

type PickerMode = DatePickerProps['mode'];

/** Returns the local `Date` at which a picker opens. An empty `value` opens it at the present. */
export function parsePickerValue(mode: PickerMode, value: string): Date {
  if (value === '') {
    return new Date();
  }
  // Noon and a fixed day both avoid the hour that a daylight saving change skips.
  return dayjs(mode === 'date' ? `${value}T12:00` : `2000-01-01T${value}`).toDate();
}

export function formatPickerValue(mode: PickerMode, date: Date): string {
  return dayjs(date).format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm');
}
