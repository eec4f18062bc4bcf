import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import type {BrokerGroup} from '../../content/brokers/types';
import {BROKER_STATUSES, type BrokerStatus} from '../../domain/records';
import {ListCard} from '../../shared/components/Card';
import {ChoiceRow} from '../../shared/components/ChoiceRow';
import {PageTitle} from '../../shared/components/Headings';
import {Pill} from '../../shared/components/Pill';
import {Sheet} from '../../shared/components/Sheet';
import {TextLink} from '../../shared/components/TextLink';
import {formatCount} from '../../shared/formatting/counts';
import {useAnnouncement} from '../../shared/hooks/useAnnouncement';
import {addBreakOpportunities} from './addBreakOpportunities';
import {STATUS_DISPLAYS} from './statusDisplays';
import {useBrokerRecord} from './useBrokerRecord';

function getSubtitle({sites, minutes}: BrokerGroup): string {
  const duration = `About ${formatCount(minutes, 'minute')}.`;
  return sites.length > 1
    ? `${duration} One request covers ${sites.length} sites.`
    : `${duration} Removal is free.`;
}

export function BrokerHeading({broker}: {broker: BrokerGroup}): ReactElement {
  const {status, setStatus} = useBrokerRecord(broker.key);
  const [isChoosingStatus, setIsChoosingStatus] = useState(false);
  const {name, tone, icon} = STATUS_DISPLAYS[status];
  useAnnouncement(`${broker.name}: ${name}`);

  function chooseStatus(newStatus: BrokerStatus): void {
    setStatus(newStatus);
    setIsChoosingStatus(false);
  }

  return (
    <View className="-mb-2">
      <PageTitle
        title={addBreakOpportunities(broker.name)}
        subtitle={getSubtitle(broker)}
      />
      <View className="flex-row flex-wrap items-center justify-between gap-x-4 pt-1">
        <Pill label={name} tone={tone} icon={icon} />
        <TextLink
          label="Change status"
          onPress={() => setIsChoosingStatus(true)}
        />
      </View>
      <Sheet
        isVisible={isChoosingStatus}
        title="Where does it stand?"
        onClose={() => setIsChoosingStatus(false)}>
        <View role="radiogroup" aria-label="Status">
          <ListCard>
            {BROKER_STATUSES.map(option => (
              <ChoiceRow
                key={option}
                role="radio"
                title={STATUS_DISPLAYS[option].name}
                subtitle={STATUS_DISPLAYS[option].description}
                isChecked={option === status}
                onPress={() => chooseStatus(option)}
              />
            ))}
          </ListCard>
        </View>
      </Sheet>
    </View>
  );
}
