import { type ReactElement, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

import { PALETTES } from '@/theme/palette';

import type { DevControls } from './createDevAdapters';
import { CameraSection } from './panel/CameraSection';
import { NetworkSection } from './panel/NetworkSection';
import { NfcSection } from './panel/NfcSection';
import { PrinterSection } from './panel/PrinterSection';
import { ReaderSection } from './panel/ReaderSection';

/** Drives the fake hardware. Collapsed, it is a handle inside the page's 16-point margin. */
export function DevPanel({ controls }: { controls: DevControls }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.overlay}>
      <Pressable
        accessibilityRole="button"
        accessibilityLabel="Simulated hardware"
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.handle}>
        <Text style={styles.handleText}>{isOpen ? '›' : '‹'}</Text>
      </Pressable>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={[styles.panel, !isOpen && styles.hidden]}
        contentContainerStyle={styles.content}>
        <CameraSection camera={controls.camera} />
        <NfcSection nfc={controls.nfc} />
        <ReaderSection reader={controls.reader} keyboard={controls.keyboard} />
        <PrinterSection printer={controls.printer} />
        <NetworkSection connectivity={controls.connectivity} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: '42%',
    right: 0,
    maxHeight: '46%',
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
  handle: {
    width: 14,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: PALETTES.dark.offline,
  },
  handleText: { fontFamily: 'Inter-Bold', fontSize: 16, color: PALETTES.dark.header },
  panel: { width: 280, borderBottomLeftRadius: 12, backgroundColor: PALETTES.dark.card },
  hidden: { display: 'none' },
  content: { gap: 16, padding: 12 },
});
