import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {clsx} from 'clsx';
import type {LucideIcon} from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Settings from 'lucide-react-native/icons/settings';
import type {ReactElement} from 'react';
import {Text, View} from 'react-native';
import {Icon} from '../shared/components/Icon';
import {SpringPressable} from '../shared/components/SpringPressable';
import {formatCount} from '../shared/formatting/counts';
import {useAppData} from '../shared/hooks/useAppData';
import type {TabParams} from '../shared/routes';
import {selectUnreadAlerts} from '../store/selectors';

const TAB_ICONS: Record<keyof TabParams, LucideIcon> = {
  Home: House,
  Checks: ScanSearch,
  Fixes: ListChecks,
  Advisor: MessageCircle,
  Settings,
};

type TabProps = {
  name: keyof TabParams;
  isSelected: boolean;
  alertCount: number;
  onPress: () => void;
};

function Tab({name, isSelected, alertCount, onPress}: TabProps): ReactElement {
  return (
    <SpringPressable
      role="tab"
      aria-selected={isSelected}
      aria-label={
        alertCount > 0
          ? `${name}, ${formatCount(alertCount, 'new alert')}`
          : name
      }
      onPress={onPress}
      className="flex-1">
      <View className="items-center gap-0.5 py-2">
        <View
          className={clsx(
            'h-8 w-14 items-center justify-center rounded-full',
            isSelected ? 'bg-accent-soft' : 'bg-surface',
          )}>
          <Icon
            icon={TAB_ICONS[name]}
            color={isSelected ? 'accent' : 'muted'}
          />
          {alertCount > 0 && (
            <View className="absolute -top-1 right-1.5 h-[18px] min-w-[18px] items-center justify-center rounded-full bg-danger px-1">
              <Text
                allowFontScaling={false}
                className="text-xs font-bold text-on-accent">
                {alertCount > 9 ? '9+' : alertCount}
              </Text>
            </View>
          )}
        </View>
        <Text
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          className={clsx(
            'text-xs font-semibold',
            isSelected ? 'text-accent' : 'text-muted',
          )}>
          {name}
        </Text>
      </View>
    </SpringPressable>
  );
}

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const alertCount = useAppData(data => selectUnreadAlerts(data).length);
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface"
      style={{paddingBottom: insets.bottom}}>
      {state.routes.map(({key, name}, index) => (
        <Tab
          key={key}
          name={name as keyof TabParams}
          isSelected={index === state.index}
          alertCount={name === 'Home' ? alertCount : 0}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </View>
  );
}
