import {useEffect, useRef, useState, type ReactElement} from 'react';
import type {ScrollView} from 'react-native';
import {findBrokerGroup} from '../../content/brokers/brokerGroups';
import type {BrokerGroup} from '../../content/brokers/types';
import {REVIEW_DATES} from '../../content/reviewDates';
import {AppText} from '../../shared/components/AppText';
import {AskAdvisorRow} from '../../shared/components/AskAdvisorRow';
import {MissingRecordScreen} from '../../shared/components/MissingRecordScreen';
import {Screen} from '../../shared/components/Screen';
import {ScrollAnchor} from '../../shared/components/ScrollAnchor';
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
  const [listedAnswerCount, setListedAnswerCount] = useState(0);

  // Every status but `listed` has its notice or its first step at the top.
  useEffect(() => {
    if (status !== previousStatus.current && status !== 'listed') {
      scrollRef.current?.scrollTo({y: 0});
    }
    previousStatus.current = status;
  }, [status]);

  return (
    <Screen
      title="Data broker"
      scrollRef={scrollRef}
      footer={
        <BrokerActions
          broker={broker}
          onListed={() => setListedAnswerCount(count => count + 1)}
        />
      }>
      <BrokerHeading broker={broker} />
      <StatusNotice broker={broker} />
      <SearchSection broker={broker} profileState={profileState} />
      {/* A new key mounts the anchor again, so it scrolls after the notice above it is gone. */}
      <ScrollAnchor
        key={listedAnswerCount}
        scrollRef={scrollRef}
        isEnabled={listedAnswerCount > 0}>
        <OptOutSection broker={broker} />
      </ScrollAnchor>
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
