import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Ionicons from '@react-native-vector-icons/ionicons/static';
import { type ReactElement, useState } from 'react';
import {
  Keyboard,
  Modal,
  PlatformColor,
  type PlatformOSType,
  Pressable,
  Text,
  View,
} from 'react-native';

import { PALETTES } from '@/theme/palette';

import type { DatePickerPort, DatePickerProps } from '../ports/datePicker.port';
import { formatPickerValue, parsePickerValue } from './pickerValue';

function PickerButton({
  value,
  accessibilityLabel,
  children,
  onPress,
}: DatePickerProps & { onPress: () => void }): ReactElement {
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={accessibilityLabel}
      accessibilityValue={{ text: value }}
      className="active:opacity-70"
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}>
      {children}
    </Pressable>
  );
}

function AndroidDatePicker(props: DatePickerProps): ReactElement {
  const { mode, value, onChange } = props;

  function openDialog(): void {
    DateTimePickerAndroid.open({
      mode,
      value: parsePickerValue(mode, value),
      onValueChange: (_event, date) => onChange(formatPickerValue(mode, date)),
    });
  }

  return <PickerButton {...props} onPress={openDialog} />;
}

/** iOS has no picker dialog, so the inline control is shown in a modal with system colours. */
function IosDatePicker(props: DatePickerProps): ReactElement {
  const { mode, value, onChange, accessibilityLabel } = props;
  const [draft, setDraft] = useState<Date | null>(null);
  const closeModal = (): void => setDraft(null);

  return (
    <>
      <PickerButton {...props} onPress={() => setDraft(parsePickerValue(mode, value))} />
      {draft !== null && (
        <Modal transparent animationType="fade" onRequestClose={closeModal}>
          <View className="flex-1 items-center justify-center" onAccessibilityEscape={closeModal}>
            <Pressable
              accessible={false}
              className="absolute inset-0 bg-ink/50"
              onPress={closeModal}
            />
            <View
              className="rounded-2xl py-3"
              style={{ backgroundColor: PlatformColor('secondarySystemGroupedBackground') }}>
              <View className="flex-row items-center gap-3 px-4">
                <Text
                  accessibilityRole="header"
                  className="flex-1 font-semibold text-[17px]"
                  style={{ color: PlatformColor('label') }}>
                  {accessibilityLabel}
                </Text>
                <Pressable
                  accessibilityRole="button"
                  accessibilityLabel="OK"
                  className="h-11 w-11 items-center justify-center rounded-full bg-accent active:opacity-70"
                  onPress={() => {
                    onChange(formatPickerValue(mode, draft));
                    closeModal();
                  }}>
                  <Ionicons name="checkmark" size={24} color={PALETTES.light['on-accent']} />
                </Pressable>
              </View>
              <DateTimePicker
                mode={mode}
                display={mode === 'date' ? 'inline' : 'spinner'}
                value={draft}
                onValueChange={(_event, date) => setDraft(date)}
              />
            </View>
          </View>
        </Modal>
      )}
    </>
  );
}

export function createNativeDatePicker(os: PlatformOSType): DatePickerPort {
  return { Picker: os === 'ios' ? IosDatePicker : AndroidDatePicker };
}
