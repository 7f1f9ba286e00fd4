import type { ComponentType, ReactNode } from 'react';

export interface DatePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, without a time zone. Empty when nothing is chosen. */
  value: string;
  onChange: (value: string) => void;
  accessibilityLabel: string;
  /** The closed control. Pressing it opens the platform's picker. */
  children: ReactNode;
}

export interface DatePickerPort {
  Picker: ComponentType<DatePickerProps>;
}
