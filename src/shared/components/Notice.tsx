import type {LucideIcon} from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import type {Tone} from '../theme/tones';
import {AppText} from './AppText';
import {Card} from './Card';
import {Icon} from './Icon';

type Props = {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Actions, as `TextLink`s. */
  children?: ReactNode;
};

export function Notice({
  text,
  title,
  tone = 'accent',
  icon = Info,
  children,
}: Props): ReactElement {
  return (
    <Card tone={tone} className="flex-row gap-3 p-4">
      <Icon icon={icon} color={tone} size={20} />
      <View className="flex-1">
        {title !== undefined && (
          <AppText variant="secondaryStrong">{title}</AppText>
        )}
        <AppText variant="secondary">{text}</AppText>
        {children ? (
          <View className="-mb-3 flex-row flex-wrap gap-x-6">{children}</View>
        ) : null}
      </View>
    </Card>
  );
}
