import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {ColorToken} from '../../../core/palette';
import {useTheme} from '../theme/useTheme';

type Props = {
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
  strokeWidth?: number;
};

/** Decorative: the text or label beside it carries the meaning. */
export function Icon({
  icon: Glyph,
  color = 'text',
  size = 22,
  strokeWidth = 2,
}: Props): ReactElement {
  const {palette} = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={palette[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}
