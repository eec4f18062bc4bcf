import type {ReactElement} from 'react';
import {LOGO} from '../../../core/logo';
import {BRAND_COLORS} from '../../../core/palette';

const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${LOGO.size} ${LOGO.size}">
  <rect width="100%" height="100%" rx="${LOGO.tileRadius}" fill="${BRAND_COLORS.gradientStart}"/>
  <path d="${LOGO.shield}" fill="${BRAND_COLORS.onGradient}"/>
  <path d="${LOGO.lamp}" fill="${BRAND_COLORS.lampDark}"/>
  <path d="${LOGO.lampBase}" fill="${BRAND_COLORS.gradientEnd}"/>
</svg>`;
const LOGO_URL = `data:image/svg+xml,${encodeURIComponent(LOGO_SVG)}`;

/** Also sets the window's icon: React moves the `link` element into the head. */
export function Logo(): ReactElement {
  return (
    <div className="flex items-center gap-2.5 px-2 text-heading font-extrabold tracking-tight">
      <link rel="icon" href={LOGO_URL} />
      <img src={LOGO_URL} alt="" className="size-9" />
      Porchlight
    </div>
  );
}
