import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import type { DatePickerPort, DatePickerProps } from '@/lib/ports/datePicker.port';

function FakeDatePicker({
  value,
  onChange,
  accessibilityLabel,
  children,
}: DatePickerProps): ReactElement {
  return (
    <View>
      {children}
      <TextInput accessibilityLabel={accessibilityLabel} value={value} onChangeText={onChange} />
    </View>
  );
}

export const fakeDatePicker: DatePickerPort = { Picker: FakeDatePicker };
