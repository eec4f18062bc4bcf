import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {TaskArea} from '../../../core/records';
import {AREAS} from '../../shared/areas';
import {AppText} from '../../shared/components/AppText';
import {Card} from '../../shared/components/Card';
import {IconTile} from '../../shared/components/IconTile';
import {SpringPressable} from '../../shared/components/SpringPressable';
import {formatNumber} from '../../shared/formatting/counts';
import {useAppData} from '../../shared/hooks/useAppData';
import {useAppNavigation} from '../../shared/hooks/useAppNavigation';
import {selectOpenCounts} from '../../store/selectors';

/** Always shown. With nothing open, a tile leads to the screen where that area starts. */
const START_ROUTES = {
  email: 'EmailCheck',
  freeze: 'CreditFreeze',
  mfa: 'SignInList',
  broker: 'Brokers',
} as const;
const PERMANENT_AREAS = ['email', 'freeze', 'mfa', 'broker'] as const;
const OCCASIONAL_AREAS = ['site', 'password', 'scam'] as const;

function AreaTile({
  area,
  count,
  onPress,
}: {
  area: TaskArea;
  count: number;
  onPress: () => void;
}): ReactElement {
  const {icon, tone, pluralName} = AREAS[area];
  return (
    <SpringPressable
      aria-label={`${pluralName}: ${count} open`}
      onPress={onPress}
      className="min-w-[45%] grow basis-0 flex-row"
      contentStyle={styles.tileContent}>
      <Card className="flex-1 gap-2.5 p-3.5">
        <View className="flex-row flex-wrap items-center justify-between">
          <IconTile icon={icon} tone={tone} />
          <AppText variant="title" color={count > 0 ? 'text' : 'muted'}>
            {formatNumber(count)}
          </AppText>
        </View>
        <AppText variant="secondaryStrong" maxFontSizeMultiplier={1.5}>
          {pluralName}
        </AppText>
      </Card>
    </SpringPressable>
  );
}

export function AreaCounts(): ReactElement {
  const navigation = useAppNavigation();
  const counts = useAppData(selectOpenCounts);
  const openFixes = (area: TaskArea): void =>
    navigation.navigate('Tabs', {screen: 'Fixes', params: {area}});
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {PERMANENT_AREAS.map(area => (
        <AreaTile
          key={area}
          area={area}
          count={counts[area]}
          onPress={() =>
            counts[area] === 0 || area === 'freeze'
              ? navigation.navigate(START_ROUTES[area])
              : openFixes(area)
          }
        />
      ))}
      {OCCASIONAL_AREAS.filter(area => counts[area] > 0).map(area => (
        <AreaTile
          key={area}
          area={area}
          count={counts[area]}
          onPress={() => openFixes(area)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Nested rows stretch each card to the height of its neighbor.
  tileContent: {flex: 1, flexDirection: 'row'},
});
