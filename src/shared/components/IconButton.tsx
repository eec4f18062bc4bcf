import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {ColorToken} from '../../../core/palette';
import {Icon} from './Icon';
import {SpringPressable} from './SpringPressable';

type Props = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorToken;
};

export function IconButton({icon, label, onPress, color}: Props): ReactElement {
  return (
    <SpringPressable aria-label={label} onPress={() => onPress()}>
      <View className="h-12 w-12 items-center justify-center">
        <Icon icon={icon} color={color} size={24} />
      </View>
    </SpringPressable>
  );
}
