import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type {ReactElement} from 'react';
import {getDueBrokers} from '../../domain/brokers/brokerProgress';
import {toDay} from '../../domain/dates';
import {formatCount} from '../formatting/counts';
import {useAppData} from '../hooks/useAppData';
import {useAppNavigation} from '../hooks/useAppNavigation';
import {Card} from './Card';
import {IconTile} from './IconTile';
import {ListRow} from './ListRow';

/** The in-app form of the broker reminder. It shows whether or not notifications are allowed. */
export function DueRecheckCard(): ReactElement | null {
  const navigation = useAppNavigation();
  const [broker, ...otherBrokers] = useAppData((data, now) =>
    getDueBrokers(data, toDay(now)),
  );
  if (!broker) {
    return null;
  }
  return (
    <Card tone="warning">
      <ListRow
        leading={
          <IconTile icon={CalendarClock} tone="warning" fill="surface" />
        }
        title={`Check ${broker.name} again`}
        subtitle={
          otherBrokers.length > 0
            ? `Then ${formatCount(otherBrokers.length, 'more data broker')}`
            : 'See if your listing is gone'
        }
        onPress={() =>
          navigation.navigate('BrokerDetail', {brokerKey: broker.key})
        }
      />
    </Card>
  );
}
