import Landmark from 'lucide-react-native/icons/landmark';
import type {ReactElement} from 'react';
import {BROKER_GROUPS} from '../../content/brokers/brokerGroups';
import {CALIFORNIA_DROP} from '../../content/brokers/removalPrograms';
import {countCheckedBrokers} from '../../domain/brokers/brokerProgress';
import {Card} from '../../shared/components/Card';
import {DueRecheckCard} from '../../shared/components/DueRecheckCard';
import {PageTitle} from '../../shared/components/Headings';
import {ProgressBar} from '../../shared/components/ProgressBar';
import {useAppData} from '../../shared/hooks/useAppData';
import {GuideRow} from './GuideRow';
import {ProfileCard} from './ProfileCard';
import {useBrokerProfile} from './useBrokerProfile';

function getSubtitle(checkedCount: number): string {
  if (checkedCount === 0) {
    return 'These sites sell names, addresses and phone numbers. You search each one, and we guide the removal.';
  }
  return checkedCount === BROKER_GROUPS.length
    ? 'Listings can come back, so look again every few months.'
    : 'Work down the list, a few at a time.';
}

export function BrokersHeader(): ReactElement {
  const profileState = useBrokerProfile();
  const checkedCount = useAppData(countCheckedBrokers);
  const title = `${checkedCount} of ${BROKER_GROUPS.length} checked`;
  return (
    <>
      <PageTitle title={title} subtitle={getSubtitle(checkedCount)} />
      <ProgressBar
        label={title}
        value={checkedCount}
        maximum={BROKER_GROUPS.length}
      />
      <DueRecheckCard />
      <ProfileCard state={profileState} />
      {profileState.profile?.region === CALIFORNIA_DROP.stateCode && (
        <Card>
          <GuideRow
            icon={Landmark}
            subtitle="Use DROP, the state's free service"
            guide={CALIFORNIA_DROP}
          />
        </Card>
      )}
    </>
  );
}
