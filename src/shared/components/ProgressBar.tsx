import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {SOLID_BACKGROUND_CLASSES, type Tone} from '../theme/tones';

type Props = {label: string; value: number; maximum: number; tone?: Tone};

export function ProgressBar({
  label,
  value,
  maximum,
  tone = 'accent',
}: Props): ReactElement {
  const percent = maximum > 0 ? (100 * value) / maximum : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={maximum}
      aria-valuenow={value}
      className="h-2 overflow-hidden rounded-full bg-border">
      <View
        className={clsx('h-2 rounded-full', SOLID_BACKGROUND_CLASSES[tone])}
        style={{width: `${percent}%`}}
      />
    </View>
  );
}
