import {clsx} from 'clsx';
import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {useTheme} from '../theme/useTheme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {SpringPressable} from './SpringPressable';

const VARIANTS = {
  primary: {boxClass: 'min-h-[52px] bg-accent', color: 'on-accent'},
  secondary: {boxClass: 'min-h-[52px] bg-accent-soft', color: 'accent'},
  danger: {boxClass: 'min-h-[52px] bg-danger', color: 'on-accent'},
  text: {boxClass: 'min-h-12', color: 'accent'},
  dangerText: {boxClass: 'min-h-12', color: 'danger'},
} as const;

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** For screen readers, when `label` alone is ambiguous. */
  accessibilityLabel?: string;
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  className,
}: Props): ReactElement {
  const {palette} = useTheme();
  const {boxClass, color} = VARIANTS[variant];
  return (
    <SpringPressable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={className}>
      <View
        className={clsx(
          'flex-row items-center justify-center gap-2 rounded-button px-4 py-2',
          boxClass,
          isDisabled ? 'opacity-40' : 'opacity-100',
        )}>
        {isLoading && <ActivityIndicator aria-hidden color={palette[color]} />}
        {icon && !isLoading && <Icon icon={icon} color={color} size={20} />}
        <AppText variant="strong" color={color} className="shrink text-center">
          {label}
        </AppText>
      </View>
    </SpringPressable>
  );
}
