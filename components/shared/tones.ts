import type { ColorToken } from '@/lib/theme/tokens';

/** Pairs of a background and a content color that has AA contrast on it. */
export const TONES = {
  primary: { className: 'bg-primary-subtle', color: 'primary-text' },
  secondary: { className: 'bg-secondary-subtle', color: 'secondary-text' },
  tertiary: { className: 'bg-tertiary-subtle', color: 'tertiary-text' },
  accent: { className: 'bg-accent-subtle', color: 'accent-text' },
  neutral: { className: 'bg-surface-muted', color: 'foreground-muted' },
  error: { className: 'bg-error-subtle', color: 'error' },
  surface: { className: 'bg-surface', color: 'primary-text' },
  transparent: { className: 'bg-transparent', color: 'primary-text' },
  solidPrimary: { className: 'bg-primary', color: 'on-primary' },
  solidSecondary: { className: 'bg-secondary', color: 'on-primary' },
} satisfies Record<string, { className: string; color: ColorToken }>;

export type Tone = keyof typeof TONES;
