import type {ReactElement} from 'react';
import type {BrokerGroup} from '../../content/brokers/types';
import {Card} from '../../shared/components/Card';
import {LetterAvatar} from '../../shared/components/LetterAvatar';
import {ListRow} from '../../shared/components/ListRow';
import {Pill} from '../../shared/components/Pill';
import {formatCount} from '../../shared/formatting/counts';
import {formatRecentDate} from '../../shared/formatting/dates';
import {useToday} from '../../shared/hooks/useAppData';
import {useAppNavigation} from '../../shared/hooks/useAppNavigation';
import {addBreakOpportunities} from './addBreakOpportunities';
import {DUE_DISPLAY, STATUS_DISPLAYS} from './statusDisplays';
import {useBrokerRecord} from './useBrokerRecord';

function formatCoverage({sites, minutes}: BrokerGroup): string {
  const duration = `${minutes} min`;
  return sites.length > 1
    ? `${formatCount(sites.length, 'site')} · ${duration}`
    : `About ${duration}`;
}

export function BrokerRow({broker}: {broker: BrokerGroup}): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const {status, recheckAt, isDue} = useBrokerRecord(broker.key);
  const {shortName, tone, icon} = isDue ? DUE_DISPLAY : STATUS_DISPLAYS[status];
  return (
    <Card>
      <ListRow
        leading={<LetterAvatar name={broker.name} tone={tone} />}
        title={addBreakOpportunities(broker.name)}
        subtitle={
          recheckAt && !isDue
            ? `Check again ${formatRecentDate(recheckAt, today)}`
            : formatCoverage(broker)
        }
        badge={<Pill label={shortName} tone={tone} icon={icon} />}
        onPress={() =>
          navigation.navigate('BrokerDetail', {brokerKey: broker.key})
        }
      />
    </Card>
  );
}
