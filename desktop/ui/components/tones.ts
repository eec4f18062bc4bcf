export type Tone = 'accent' | 'danger' | 'warning' | 'success' | 'muted';

export const TONE_TEXT: Record<Tone, string> = {
  accent: 'text-accent',
  danger: 'text-danger',
  warning: 'text-warning',
  success: 'text-success',
  muted: 'text-muted',
};

export const TONE_BACKGROUND: Record<Tone, string> = {
  accent: 'bg-accent-soft',
  danger: 'bg-danger-soft',
  warning: 'bg-warning-soft',
  success: 'bg-success-soft',
  muted: 'bg-muted-soft',
};
