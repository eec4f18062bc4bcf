import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import {LOGO} from '../../../core/logo';
import {BRAND_COLORS} from '../../../core/palette';

export function Logo({size}: {size: number}): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${LOGO.size} ${LOGO.size}`}>
        <Rect
          width={LOGO.size}
          height={LOGO.size}
          rx={LOGO.tileRadius}
          fill={BRAND_COLORS.gradientStart}
        />
        <Path d={LOGO.shield} fill={BRAND_COLORS.onGradient} />
        <Path d={LOGO.lamp} fill={BRAND_COLORS.lampDark} />
        <Path d={LOGO.lampBase} fill={BRAND_COLORS.gradientEnd} />
      </Svg>
    </View>
  );
}
