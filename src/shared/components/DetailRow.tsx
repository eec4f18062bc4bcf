import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Tone} from '../theme/tones';
import {AppText} from './AppText';
import {Icon} from './Icon';

type Props = {icon: LucideIcon; tone?: Tone; title: string; text: string};

/** A reason or a fact inside a padded card. */
export function DetailRow({
  icon,
  tone = 'accent',
  title,
  text,
}: Props): ReactElement {
  return (
    <View className="flex-row gap-3">
      <View className="pt-0.5">
        <Icon icon={icon} color={tone} size={20} />
      </View>
      <View className="flex-1">
        <AppText variant="strong">{title}</AppText>
        <AppText variant="secondary" color="muted">
          {text}
        </AppText>
      </View>
    </View>
  );
}
