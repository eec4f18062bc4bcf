import {clsx} from 'clsx';
import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {
  SOFT_BACKGROUND_CLASSES,
  SOLID_BACKGROUND_CLASSES,
  type Tone,
} from '../theme/tones';
import {Icon} from './Icon';

type Props = {
  icon: LucideIcon;
  tone?: Tone;
  /** `surface` is for a tile on a tinted card. */
  fill?: 'soft' | 'solid' | 'surface';
};

export function IconTile({
  icon,
  tone = 'accent',
  fill = 'soft',
}: Props): ReactElement {
  const backgroundClass = {
    soft: SOFT_BACKGROUND_CLASSES[tone],
    solid: SOLID_BACKGROUND_CLASSES[tone],
    surface: 'bg-surface',
  }[fill];
  return (
    <View
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-icon',
        backgroundClass,
      )}>
      <Icon icon={icon} color={fill === 'solid' ? 'on-accent' : tone} />
    </View>
  );
}
