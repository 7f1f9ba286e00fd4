import { vars } from 'nativewind';
import { createContext, type ReactElement, useContext, useMemo } from 'react';
import { View, type ViewProps } from 'react-native';

import { createColorVariables, type Palette, PALETTES } from './palette';

const PaletteContext = createContext<Palette>(PALETTES.light);

/** Returns the current colours, for props that take no class name. */
export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** A view whose descendants resolve colour classes and `usePalette` to `palette`. */
export function PaletteScope({
  palette,
  style,
  ...viewProps
}: ViewProps & { palette: Palette }): ReactElement {
  const variables = useMemo(() => vars(createColorVariables(palette)), [palette]);
  return (
    <PaletteContext value={palette}>
      <View {...viewProps} style={[variables, style]} />
    </PaletteContext>
  );
}
