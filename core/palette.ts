export type ColorScheme = 'light' | 'dark';

const LIGHT_PALETTE = {
  background: '#f6f8fc',
  surface: '#ffffff',
  border: '#e1e6ef',
  /** Outline of an input or checkbox: at least 3:1 against `surface`. */
  outline: '#7b879a',
  text: '#16202e',
  muted: '#556173',
  'muted-soft': '#e9edf4',
  accent: '#1a66d9',
  'accent-soft': '#e8f0fe',
  'on-accent': '#ffffff',
  danger: '#b9241c',
  'danger-soft': '#fdeceb',
  warning: '#8a5300',
  'warning-soft': '#fef3d6',
  success: '#137333',
  'success-soft': '#e4f4e9',
};

export type ColorToken = keyof typeof LIGHT_PALETTE;
export type Palette = Record<ColorToken, string>;

export const PALETTES: Record<ColorScheme, Palette> = {
  light: LIGHT_PALETTE,
  dark: {
    background: '#0f172a',
    surface: '#1e293b',
    border: '#2c3a50',
    outline: '#74839b',
    text: '#f8fafc',
    muted: '#a3b1c6',
    'muted-soft': '#2c3a50',
    accent: '#7cb4ff',
    'accent-soft': '#22385c',
    'on-accent': '#0b1a33',
    danger: '#ff9a92',
    'danger-soft': '#44252e',
    warning: '#fdd663',
    'warning-soft': '#40391f',
    success: '#6fdc9c',
    'success-soft': '#183f37',
  },
};

/** The logo, illustrations and score card use these in both schemes. */
export const BRAND_COLORS = {
  gradientStart: '#1a66d9',
  gradientEnd: '#123a8c',
  lamp: '#fdd663',
  lampDark: '#f5ab00',
  onGradient: '#ffffff',
};

/** Returns the CSS variables that the Tailwind theme reads. */
export function getColorVariables(scheme: ColorScheme): Record<string, string> {
  return Object.fromEntries(
    Object.entries(PALETTES[scheme]).map(([token, color]) => [
      `--color-${token}`,
      color,
    ]),
  );
}
