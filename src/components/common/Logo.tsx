import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { usePalette } from '@/theme/PaletteScope';

export function Logo({ size }: { size: number }): ReactElement {
  const { accent, 'on-accent': mark } = usePalette();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48" fill="none">
        <Rect width={48} height={48} rx={12} fill={accent} />
        <Rect x={9} y={23} width={22} height={16} rx={3} fill={mark} />
        <Path d="M9 29.5h22" stroke={accent} strokeWidth={1.8} />
        <Rect x={17.5} y={27} width={5} height={5} rx={1.2} fill={accent} />
        <Path
          d="M28 15.5a10 10 0 0 1 8 8.5M29 8.5a17 17 0 0 1 13.5 14.5"
          stroke={mark}
          strokeWidth={3}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
