import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {SpringPressable} from './SpringPressable';

type Props = {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  role?: 'button' | 'link';
};

/** A left-aligned text action with a full-size touch target. */
export function TextLink({
  label,
  onPress,
  icon,
  role = 'button',
}: Props): ReactElement {
  return (
    <SpringPressable
      role={role}
      onPress={() => onPress()}
      className="max-w-full self-start">
      <View className="min-h-12 flex-row items-center gap-1.5">
        <AppText variant="strong" color="accent" className="shrink">
          {label}
        </AppText>
        {icon && <Icon icon={icon} color="accent" size={16} />}
      </View>
    </SpringPressable>
  );
}
