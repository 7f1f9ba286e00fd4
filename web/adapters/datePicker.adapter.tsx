import type { ReactElement } from 'react';

import type { DatePickerPort, DatePickerProps } from '@/lib/ports/datePicker.port';

/** Lays a transparent native input over the closed control. */
function BrowserDatePicker({
  mode,
  value,
  onChange,
  accessibilityLabel,
  children,
}: DatePickerProps): ReactElement {
  return (
    <div className="date-picker">
      <div aria-hidden>{children}</div>
      <input
        type={mode}
        aria-label={accessibilityLabel}
        value={value}
        // Without a maximum, the year field accepts six digits.
        max={mode === 'date' ? '9999-12-31' : undefined}
        onChange={event => onChange(event.target.value)}
        onClick={event => event.currentTarget.showPicker()}
      />
    </div>
  );
}

export const browserDatePicker: DatePickerPort = { Picker: BrowserDatePicker };
