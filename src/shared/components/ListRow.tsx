import {clsx} from 'clsx';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement, ReactNode} from 'react';
import {View, type AccessibilityProps} from 'react-native';
import {useIsLargeText} from '../hooks/useIsLargeText';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {SpringPressable} from './SpringPressable';

type Props = AccessibilityProps & {
  title: string;
  subtitle?: string;
  /** An `IconTile` or a `LetterAvatar`. */
  leading?: ReactNode;
  /** A `Pill`. It moves under the text when the row is too narrow. */
  badge?: ReactNode;
  /** Replaces the chevron that a pressable row without a badge shows. */
  trailing?: ReactNode;
  onPress?: () => void;
};

export function ListRow({
  title,
  subtitle,
  leading,
  badge,
  trailing,
  onPress,
  ...accessibilityProps
}: Props): ReactElement {
  const isLargeText = useIsLargeText();
  const hasChevron = onPress !== undefined && !badge && !trailing;
  const content = (
    <View className="min-h-14 flex-row items-center gap-3 px-4 py-3.5">
      {leading}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1.5">
        <View
          className={clsx(
            'shrink grow',
            isLargeText ? 'basis-full' : 'basis-36',
          )}>
          <AppText variant="strong">{title}</AppText>
          {subtitle !== undefined && (
            <AppText variant="secondary" color="muted">
              {subtitle}
            </AppText>
          )}
        </View>
        {badge}
      </View>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} color="muted" size={20} />}
    </View>
  );
  return onPress ? (
    <SpringPressable onPress={() => onPress()} {...accessibilityProps}>
      {content}
    </SpringPressable>
  ) : (
    content
  );
}
