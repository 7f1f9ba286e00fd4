const NAVY = '#0B1F36';
const LIME = '#8EB021';

const fixedColors = {
  header: NAVY,
  'on-header': '#FFFFFF',
  'on-header-muted': '#B6C2D4',
  'on-header-accent': '#B5D84A',
  accent: LIME,
  'on-accent': NAVY,
  offline: '#FBBF24',
  /** Black on white, for QR codes and printed documents in both themes. */
  ink: '#000000',
  paper: '#FFFFFF',
  'avatar-1': '#2B5C94',
  'avatar-2': '#587010',
  'avatar-3': '#7C3AED',
  'avatar-4': '#9D174D',
};

const light = {
  ...fixedColors,
  primary: NAVY,
  'on-primary': '#FFFFFF',
  'accent-text': '#587010',
  background: '#F5F7FA',
  card: '#FFFFFF',
  border: '#E5E7EB',
  'input-border': '#C5CCD6',
  track: '#E9EDF2',
  /** The selected part of a `track`. */
  thumb: '#FFFFFF',
  foreground: '#0F172A',
  muted: '#5B6A80',
  success: '#047857',
  info: '#1D4ED8',
  warning: '#92400E',
  danger: '#B91C1C',
  'accent-tint': '#EEF3DE',
  'success-tint': '#E0F6EE',
  'info-tint': '#E6EFFE',
  'warning-tint': '#FDEFD8',
  'danger-tint': '#FDE9E9',
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;

const dark: Palette = {
  ...fixedColors,
  primary: LIME,
  'on-primary': NAVY,
  'accent-text': '#B5D84A',
  background: '#08121F',
  card: '#111F33',
  border: '#223450',
  'input-border': '#3A4F70',
  track: '#1B2B44',
  thumb: '#43597D',
  foreground: '#F1F5F9',
  muted: '#94A3B8',
  success: '#34D399',
  info: '#93C5FD',
  warning: '#FBBF24',
  danger: '#F87171',
  'accent-tint': '#243530',
  'success-tint': '#12353F',
  'info-tint': '#20334E',
  'warning-tint': '#323531',
  'danger-tint': '#312A3C',
};

export const PALETTES = { light, dark };

/** Converts `#RRGGBB` values to the `--color-<name>: R G B` variables that Tailwind classes read. */
export function createColorVariables(palette: Palette): Record<string, string> {
  return Object.fromEntries(
    Object.entries(palette).map(([name, hex]) => [
      `--color-${name}`,
      [1, 3, 5].map(offset => parseInt(hex.slice(offset, offset + 2), 16)).join(' '),
    ])
  );
}
