import { useColorScheme } from 'react-native';

import { usePreferences } from '@/lib/preferences.store';

import { type Palette, PALETTES } from './palette';

/** Returns the palette of the chosen theme, without the overrides of an enclosing `PaletteScope`. */
export function useThemePalette(): Palette {
  const systemScheme = useColorScheme();
  const theme = usePreferences(preferences => preferences.theme);
  return (theme === 'system' ? systemScheme : theme) === 'dark' ? PALETTES.dark : PALETTES.light;
}
