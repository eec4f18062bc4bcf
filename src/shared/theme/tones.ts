/** The meaning of a color. Each tone has a foreground and a soft background. */
export type Tone = 'accent' | 'danger' | 'warning' | 'success' | 'muted';

// Tailwind generates only the class names that appear whole in the source.
export const SOFT_BACKGROUND_CLASSES: Record<Tone, string> = {
  accent: 'bg-accent-soft',
  danger: 'bg-danger-soft',
  warning: 'bg-warning-soft',
  success: 'bg-success-soft',
  muted: 'bg-muted-soft',
};

export const SOLID_BACKGROUND_CLASSES: Record<Tone, string> = {
  accent: 'bg-accent',
  danger: 'bg-danger',
  warning: 'bg-warning',
  success: 'bg-success',
  muted: 'bg-muted',
};
