import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

interface FakeViewfinderProps {
  code: string | null;
  isTorchOn: boolean;
}

/** Draws a dark flight case, with a label when `code` is in view. */
export function FakeViewfinder({ code, isTorchOn }: FakeViewfinderProps): ReactElement {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.scene]}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id="light" r="70%">
            <Stop offset="0" stopColor={isTorchOn ? '#8A94A3' : '#46505E'} />
            <Stop offset="1" stopColor="#171C24" />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#light)" />
      </Svg>
      {code ? (
        <View style={styles.label}>
          <QRCode value={code} size={76} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { alignItems: 'center', justifyContent: 'center', backgroundColor: '#171C24' },
  label: {
    padding: 10,
    borderRadius: 6,
    backgroundColor: 'white',
    transform: [{ rotate: '-7deg' }],
  },
});
