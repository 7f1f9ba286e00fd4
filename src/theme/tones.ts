import type { ColorName } from './palette';

/** The meaning of a pill, tile or notice. Its colour stands on a tint of itself. */
export type Tone = 'accent' | 'success' | 'info' | 'warning' | 'danger' | 'neutral';

export const TONES: Record<Tone, { color: ColorName; tintClassName: string }> = {
  accent: { color: 'accent-text', tintClassName: 'bg-accent-tint' },
  success: { color: 'success', tintClassName: 'bg-success-tint' },
  info: { color: 'info', tintClassName: 'bg-info-tint' },
  warning: { color: 'warning', tintClassName: 'bg-warning-tint' },
  danger: { color: 'danger', tintClassName: 'bg-danger-tint' },
  neutral: { color: 'muted', tintClassName: 'bg-track' },
};
