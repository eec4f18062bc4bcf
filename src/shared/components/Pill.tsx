import {clsx} from 'clsx';
import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {SOFT_BACKGROUND_CLASSES, type Tone} from '../theme/tones';
import {AppText} from './AppText';
import {Icon} from './Icon';

type Props = {label: string; tone?: Tone; icon?: LucideIcon};

export function Pill({label, tone = 'accent', icon}: Props): ReactElement {
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1 rounded-icon px-2.5 py-1',
        SOFT_BACKGROUND_CLASSES[tone],
      )}>
      {icon && <Icon icon={icon} color={tone} size={14} strokeWidth={2.5} />}
      <AppText variant="label" color={tone} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
