import {createContext, useContext} from 'react';
import {PALETTES, type ColorScheme, type Palette} from '../../../core/palette';

export const ColorSchemeContext = createContext<ColorScheme>('light');

/** For icons, SVG and navigators, which cannot take Tailwind classes. */
export function useTheme(): {colorScheme: ColorScheme; palette: Palette} {
  const colorScheme = useContext(ColorSchemeContext);
  return {colorScheme, palette: PALETTES[colorScheme]};
}
