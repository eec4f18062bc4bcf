import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../../shared/components/AppText';
import {Button} from '../../shared/components/Button';
import {Card} from '../../shared/components/Card';
import {DueRecheckCard} from '../../shared/components/DueRecheckCard';
import {Entrance} from '../../shared/components/Entrance';
import {FixItemRow} from '../../shared/components/FixItemRow';
import {Section} from '../../shared/components/Headings';
import {Logo} from '../../shared/components/Logo';
import {Screen} from '../../shared/components/Screen';
import {SpringPressable} from '../../shared/components/SpringPressable';
import {useAppData} from '../../shared/hooks/useAppData';
import {useAppNavigation} from '../../shared/hooks/useAppNavigation';
import {useOpenFix} from '../../shared/hooks/useOpenFix';
import {useRefreshControl} from '../../shared/hooks/useRefreshControl';
import {selectOpenItems, selectStanding} from '../../store/selectors';
import {AlertCards} from './AlertCards';
import {AreaCounts} from './AreaCounts';
import {FirstCheckCard} from './FirstCheckCard';
import {NotificationsOffNotice, UnreadableDataNotice} from './HomeNotices';
import {PlanPill} from './PlanPill';
import {ScoreCard} from './ScoreCard';

export function HomeScreen(): ReactElement {
  const navigation = useAppNavigation();
  const openFix = useOpenFix();
  const refreshControl = useRefreshControl();
  const standing = useAppData(selectStanding);
  const nextItem = useAppData((data, now) => selectOpenItems(data, now)[0]);
  const hasEmailCheck = useAppData(data =>
    Object.values(data.emailChecks).some(check => check.status === 'ok'),
  );
  const isUrgent = standing === 'urgent';
  return (
    <Screen isTab refreshControl={refreshControl}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <View className="flex-row items-center gap-2.5">
          <Logo size={36} />
          <AppText variant="title" role="heading">
            Porchlight
          </AppText>
        </View>
        <PlanPill />
      </View>
      <UnreadableDataNotice />
      {isUrgent && nextItem && (
        <Card tone="danger">
          <FixItemRow item={nextItem} />
          <Button
            label="See what to do now"
            className="mx-4 mb-4"
            onPress={() => openFix(nextItem)}
          />
        </Card>
      )}
      <Entrance>
        <SpringPressable onPress={() => navigation.navigate('ScoreBreakdown')}>
          <ScoreCard>
            <AppText
              variant="secondaryStrong"
              color="white"
              className="underline">
              How it adds up
            </AppText>
          </ScoreCard>
        </SpringPressable>
      </Entrance>
      <AlertCards />
      <DueRecheckCard />
      {nextItem && !isUrgent && standing !== 'notChecked' && (
        <Entrance index={1}>
          <Section title="Do this next">
            <Card>
              <FixItemRow item={nextItem} />
            </Card>
          </Section>
        </Entrance>
      )}
      {!hasEmailCheck && !isUrgent && (
        <Entrance index={1}>
          <FirstCheckCard />
        </Entrance>
      )}
      <NotificationsOffNotice />
      <Entrance index={2}>
        <Section title="Open fixes">
          <AreaCounts />
        </Section>
      </Entrance>
    </Screen>
  );
}
