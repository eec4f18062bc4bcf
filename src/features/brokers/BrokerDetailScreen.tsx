import {useEffect, useRef, type ReactElement} from 'react';
import {View, type ScrollView} from 'react-native';
import {findBrokerGroup} from '../../content/brokers/brokerGroups';
import type {BrokerGroup} from '../../content/brokers/types';
import {REVIEW_DATES} from '../../content/reviewDates';
import {AppText} from '../../shared/components/AppText';
import {AskAdvisorRow} from '../../shared/components/AskAdvisorRow';
import {MissingRecordScreen} from '../../shared/components/MissingRecordScreen';
import {Screen} from '../../shared/components/Screen';
import {formatDate} from '../../shared/formatting/dates';
import type {ScreenProps} from '../../shared/routes';
import {BrokerActions} from './BrokerActions';
import {BrokerHeading} from './BrokerHeading';
import {OptOutSection} from './OptOutSection';
import {OtherWaysSection} from './OtherWaysSection';
import {SearchSection} from './SearchSection';
import {StatusNotice} from './StatusNotice';
import {useBrokerProfile} from './useBrokerProfile';
import {useBrokerRecord} from './useBrokerRecord';

function BrokerDetail({broker}: {broker: BrokerGroup}): ReactElement {
  const profileState = useBrokerProfile();
  const {status} = useBrokerRecord(broker.key);
  const scrollRef = useRef<ScrollView>(null);

  const previousStatus = useRef(status);
  const optOutOffset = useRef(0);

  // A new listing leads on to the opt-out steps; other statuses have their notice at the top.
  useEffect(() => {
    if (status !== previousStatus.current) {
      previousStatus.current = status;
      scrollRef.current?.scrollTo({
        y: status === 'listed' ? optOutOffset.current : 0,
      });
    }
  }, [status]);

  return (
    <Screen
      title="Data broker"
      scrollRef={scrollRef}
      footer={<BrokerActions broker={broker} />}>
      <BrokerHeading broker={broker} />
      <StatusNotice broker={broker} />
      <SearchSection broker={broker} profileState={profileState} />
      <View
        onLayout={({nativeEvent}) => {
          optOutOffset.current = nativeEvent.layout.y;
        }}>
        <OptOutSection broker={broker} />
      </View>
      <OtherWaysSection broker={broker} profile={profileState.profile} />
      <AskAdvisorRow tab="Brokers" />
      <AppText variant="secondary" color="muted" className="text-center">
        Steps reviewed {formatDate(REVIEW_DATES.brokers)}
      </AppText>
    </Screen>
  );
}

export function BrokerDetailScreen({
  route,
}: ScreenProps<'BrokerDetail'>): ReactElement {
  const broker = findBrokerGroup(route.params.brokerKey);
  return broker ? (
    <BrokerDetail key={broker.key} broker={broker} />
  ) : (
    <MissingRecordScreen title="Data broker" />
  );
}
