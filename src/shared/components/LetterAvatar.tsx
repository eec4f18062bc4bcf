import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {SOFT_BACKGROUND_CLASSES, type Tone} from '../theme/tones';
import {AppText} from './AppText';

/** Stands in for a site's icon, because fetching icons would disclose the user's accounts. */
export function LetterAvatar({
  name,
  tone = 'accent',
}: {
  name: string;
  tone?: Tone;
}): ReactElement {
  const [initial = '?'] = name.trim();
  return (
    <View
      aria-hidden
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-icon',
        SOFT_BACKGROUND_CLASSES[tone],
      )}>
      <AppText variant="section" color={tone} maxFontSizeMultiplier={1.3}>
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}
