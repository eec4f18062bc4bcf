import type {LucideIcon} from 'lucide-react-native';
import Lock from 'lucide-react-native/icons/lock';
import Search from 'lucide-react-native/icons/search';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {BRAND_COLORS} from '../../../core/palette';
import {BrandGradient} from './BrandGradient';
import {Icon} from './Icon';

type Props = {
  icon: LucideIcon;
  /** The three small icons around the main one. */
  accentIcons?: [LucideIcon, LucideIcon, LucideIcon];
  size?: number;
};

/** `left` and `top` are fractions of the illustration's size. */
const ACCENTS = [
  {index: 0, left: 0.08, top: 0.12, color: 'accent'},
  {index: 1, left: 0.78, top: 0.3, color: 'success'},
  {index: 2, left: 0.18, top: 0.77, color: 'warning'},
] as const;

export function Illustration({
  icon: Glyph,
  accentIcons = [Lock, Search, Sparkles],
  size = 184,
}: Props): ReactElement {
  const getSquare = (
    fraction: number,
    radiusFraction: number,
  ): {width: number; height: number; borderRadius: number} => ({
    width: size * fraction,
    height: size * fraction,
    borderRadius: size * fraction * radiusFraction,
  });
  return (
    <View
      aria-hidden
      className="items-center justify-center self-center"
      style={getSquare(1, 0.5)}>
      <View
        className="absolute bg-accent opacity-5"
        style={getSquare(1, 0.5)}
      />
      <View
        className="absolute bg-accent opacity-10"
        style={getSquare(0.72, 0.5)}
      />
      <View
        className="items-center justify-center overflow-hidden"
        style={getSquare(0.43, 0.29)}>
        <BrandGradient />
        <View>
          <Glyph
            color={BRAND_COLORS.onGradient}
            size={size * 0.22}
            strokeWidth={1.75}
          />
        </View>
      </View>
      {ACCENTS.map(({index, left, top, color}) => (
        <View
          key={index}
          className="absolute items-center justify-center border border-border bg-surface"
          style={{
            ...getSquare(0.18, 0.32),
            left: size * left,
            top: size * top,
          }}>
          <Icon icon={accentIcons[index]} color={color} size={size * 0.09} />
        </View>
      ))}
    </View>
  );
}
