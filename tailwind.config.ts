import type { Config } from 'tailwindcss';

import { PALETTES } from './src/theme/palette';

const colors = Object.fromEntries(
  Object.keys(PALETTES.light).map(name => [name, `rgb(var(--color-${name}) / <alpha-value>)`])
);

export default {
  content: ['./src/**/*.{ts,tsx}', './web/**/*.tsx', './dev/**/*.tsx', '!./**/*.test.*'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    // Android selects a weight by file, so each weight is a family named by its PostScript name.
    fontFamily: {
      regular: ['Inter-Regular'],
      medium: ['Inter-Medium'],
      semibold: ['Inter-SemiBold'],
      bold: ['Inter-Bold'],
    },
    fontWeight: {},
  },
} satisfies Config;
