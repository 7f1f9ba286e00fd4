import { type ReactElement, type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, Switch, Text, TextInput, View } from 'react-native';

import { PALETTES } from '@/theme/palette';

// The panel is mounted outside the app's theme, so it cannot use the app's components.
const palette = PALETTES.dark;

export function PanelSection(props: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <Text accessibilityRole="header" style={styles.title}>
        {props.title}
      </Text>
      {props.children}
    </View>
  );
}

export function PanelButton(props: { label: string; onPress: () => void }): ReactElement {
  return (
    <Pressable
      accessibilityRole="button"
      className="active:opacity-60"
      onPress={props.onPress}
      style={styles.button}>
      <Text style={styles.text}>{props.label}</Text>
    </Pressable>
  );
}

interface PanelFormProps {
  label: string;
  submitLabel: string;
  defaultValue?: string;
  onSubmit: (value: string) => void;
}

/** One text field with a button that submits its trimmed, non-empty value. */
export function PanelForm({
  label,
  submitLabel,
  defaultValue = '',
  onSubmit,
}: PanelFormProps): ReactElement {
  const [value, setValue] = useState(defaultValue);

  function submitValue(): void {
    if (value.trim() !== '') {
      onSubmit(value.trim());
    }
  }

  return (
    <View style={styles.row}>
      <TextInput
        accessibilityLabel={label}
        placeholder={label}
        placeholderTextColor={palette.muted}
        autoCapitalize="none"
        autoCorrect={false}
        value={value}
        onChangeText={setValue}
        onSubmitEditing={submitValue}
        style={[styles.text, styles.input]}
      />
      <PanelButton label={submitLabel} onPress={submitValue} />
    </View>
  );
}

export function PanelSwitch(props: {
  label: string;
  onChange: (isOn: boolean) => void;
}): ReactElement {
  const [isOn, setIsOn] = useState(false);
  return (
    <View style={styles.row}>
      <Text style={styles.text}>{props.label}</Text>
      <Switch
        accessibilityLabel={props.label}
        value={isOn}
        onValueChange={value => {
          setIsOn(value);
          props.onChange(value);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  title: { fontFamily: 'Inter-Bold', fontSize: 13, color: palette.offline },
  text: { fontFamily: 'Inter-Medium', fontSize: 13, color: palette.foreground },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderRadius: 8,
    borderColor: palette['input-border'],
  },
  button: {
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: 8,
    backgroundColor: palette.border,
  },
});
