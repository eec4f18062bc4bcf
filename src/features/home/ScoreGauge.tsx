import type {ReactElement} from 'react';
import {Text, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {BRAND_COLORS} from '../../../core/palette';
import {MAXIMUM_SCORE} from '../../domain/score/score';

const SIZE = 112;
const STROKE_WIDTH = 11;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;

// Three quarters of a circle, open at the bottom.
const END_OFFSET = RADIUS * Math.SQRT1_2;
const ARC = `M ${SIZE / 2 - END_OFFSET} ${SIZE / 2 + END_OFFSET} A ${RADIUS} ${RADIUS} 0 1 1 ${SIZE / 2 + END_OFFSET} ${SIZE / 2 + END_OFFSET}`;
const ARC_LENGTH = 1.5 * Math.PI * RADIUS;

export function ScoreGauge({score}: {score: number}): ReactElement {
  const stroke = {
    d: ARC,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
    strokeLinecap: 'round',
  } as const;
  return (
    <View
      accessible
      role="img"
      aria-label={`Security score: ${score} of ${MAXIMUM_SCORE}`}>
      <Svg width={SIZE} height={SIZE}>
        <Path
          {...stroke}
          stroke={BRAND_COLORS.onGradient}
          strokeOpacity={0.22}
        />
        {score > 0 && (
          <Path
            {...stroke}
            stroke={BRAND_COLORS.lamp}
            strokeDasharray={[(ARC_LENGTH * score) / MAXIMUM_SCORE, ARC_LENGTH]}
          />
        )}
      </Svg>
      <View className="absolute inset-0 items-center justify-center pt-3">
        <Text
          allowFontScaling={false}
          className="text-4xl font-extrabold text-white">
          {score}
        </Text>
        <Text allowFontScaling={false} className="text-sm text-white">
          of {MAXIMUM_SCORE}
        </Text>
      </View>
    </View>
  );
}
