/**
 * The Porchlight mark: a lamp inside a shield, drawn on a square of `size` units.
 * On a `BRAND_COLORS.gradientStart` tile, fill `shield` with `onGradient`,
 * `lamp` with `lampDark` and `lampBase` with `gradientEnd`.
 */
export const LOGO = {
  size: 48,
  tileRadius: 13,
  shield:
    'M24 8.5c3.6 2.4 7.4 3.7 11.2 4.1 0.8 0.1 1.3 0.7 1.3 1.5v9.6c0 7.6-5 13.1-11.9 15.9a1.6 1.6 0 0 1-1.2 0C16.5 36.8 11.5 31.3 11.5 23.7v-9.6c0-0.8 0.5-1.4 1.3-1.5 3.8-0.4 7.6-1.7 11.2-4.1z',
  lamp: 'M24 15.5a6 6 0 0 1 3.6 10.8c-0.5 0.4-0.8 0.9-0.8 1.5h-5.6c0-0.6-0.3-1.1-0.8-1.5A6 6 0 0 1 24 15.5z',
  lampBase: 'M21.4 29.2h5.2v1a2 2 0 0 1-2 2h-1.2a2 2 0 0 1-2-2z',
};
