import type {CSSProperties} from 'react';
import {BRAND_COLORS} from '../../../core/palette';

export const BRAND_GRADIENT_STYLE: CSSProperties = {
  backgroundImage: `linear-gradient(135deg, ${BRAND_COLORS.gradientStart}, ${BRAND_COLORS.gradientEnd})`,
  color: BRAND_COLORS.onGradient,
};
