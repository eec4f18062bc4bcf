import type {Config} from 'tailwindcss';
import {BRAND_COLORS, PALETTES} from './palette';

/** The `theme.extend` of both the phone's and the companion's Tailwind configuration. */
export const TAILWIND_THEME = {
  colors: {
    brand: BRAND_COLORS.gradientStart,
    ...Object.fromEntries(
      Object.keys(PALETTES.light).map(token => [
        token,
        `var(--color-${token})`,
      ]),
    ),
  },
  borderRadius: {icon: '14px', button: '16px', card: '20px', hero: '24px'},
  fontSize: {
    title: ['28px', '34px'],
    heading: ['21px', '27px'],
    section: ['17px', '23px'],
    body: ['16px', '23px'],
    // No line height: on iOS it shifts the text of a single-line input.
    input: '17px',
    secondary: ['14px', '20px'],
    label: ['13px', '17px'],
  },
} satisfies Config['theme'];
