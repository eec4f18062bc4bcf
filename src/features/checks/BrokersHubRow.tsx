import type {ReactElement} from 'react';
import {BROKER_GROUPS} from '../../content/brokers/brokerGroups';
import {
  countCheckedBrokers,
  getBrokersWithStatus,
  getDueBrokers,
} from '../../domain/brokers/brokerProgress';
import {toDay} from '../../domain/dates';
import {AREAS} from '../../shared/areas';
import {IconTile} from '../../shared/components/IconTile';
import {ListRow} from '../../shared/components/ListRow';
import {Pill} from '../../shared/components/Pill';
import {useAppData} from '../../shared/hooks/useAppData';
import {useAppNavigation} from '../../shared/hooks/useAppNavigation';

function getBadge(
  dueCount: number,
  listedCount: number,
): ReactElement | undefined {
  if (dueCount > 0) {
    return <Pill tone="warning" label={`${dueCount} due`} />;
  }
  return listedCount > 0 ? (
    <Pill tone="danger" label={`${listedCount} listed`} />
  ) : undefined;
}

export function BrokersHubRow(): ReactElement {
  const navigation = useAppNavigation();
  const {checkedCount, dueCount, listedCount} = useAppData((data, now) => ({
    checkedCount: countCheckedBrokers(data),
    dueCount: getDueBrokers(data, toDay(now)).length,
    listedCount: getBrokersWithStatus(data, 'listed').length,
  }));
  return (
    <ListRow
      leading={<IconTile icon={AREAS.broker.icon} />}
      title="Data brokers"
      subtitle={
        checkedCount === 0
          ? 'Find sites that sell your details'
          : `${checkedCount} of ${BROKER_GROUPS.length} checked`
      }
      badge={getBadge(dueCount, listedCount)}
      onPress={() => navigation.navigate('Brokers')}
    />
  );
}
