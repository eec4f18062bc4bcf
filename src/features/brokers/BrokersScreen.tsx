import {FlashList} from '@shopify/flash-list';
import EyeOff from 'lucide-react-native/icons/eye-off';
import UserSearch from 'lucide-react-native/icons/user-search';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {BROKER_GROUPS} from '../../content/brokers/brokerGroups';
import {GOOGLE_RESULTS_REMOVAL} from '../../content/brokers/removalPrograms';
import type {BrokerGroup} from '../../content/brokers/types';
import {
  findNextBroker,
  getBrokersWithStatus,
} from '../../domain/brokers/brokerProgress';
import {toDay} from '../../domain/dates';
import {BROKER_STATUSES, type BrokerStatus} from '../../domain/records';
import {AskAdvisorRow} from '../../shared/components/AskAdvisorRow';
import {Button} from '../../shared/components/Button';
import {Card} from '../../shared/components/Card';
import {FilterPills} from '../../shared/components/FilterPills';
import {Section} from '../../shared/components/Headings';
import {ListGap} from '../../shared/components/ListGap';
import {LIST_CONTENT_STYLE, ScreenFrame} from '../../shared/components/Screen';
import {StateView} from '../../shared/components/StateView';
import {useAppData} from '../../shared/hooks/useAppData';
import type {ScreenProps} from '../../shared/routes';
import {BrokerRow} from './BrokerRow';
import {BrokersHeader} from './BrokersHeader';
import {GuideRow} from './GuideRow';
import {STATUS_DISPLAYS} from './statusDisplays';

type Filter = BrokerStatus | 'all';

const FILTER_OPTIONS: {value: Filter; label: string}[] = [
  {value: 'all', label: 'All'},
  ...BROKER_STATUSES.map(status => ({
    value: status,
    label: STATUS_DISPLAYS[status].shortName,
  })),
];

function renderItem({item}: {item: BrokerGroup}): ReactElement {
  return <BrokerRow broker={item} />;
}

function ListFooter(): ReactElement {
  return (
    <View className="pt-3">
      <Section title="More help">
        <Card>
          <GuideRow
            icon={EyeOff}
            subtitle="Keep your address out of search results"
            guide={GOOGLE_RESULTS_REMOVAL}
          />
        </Card>
        <AskAdvisorRow tab="Brokers" />
      </Section>
    </View>
  );
}

export function BrokersScreen({
  navigation,
}: ScreenProps<'Brokers'>): ReactElement {
  const [filter, setFilter] = useState<Filter>('all');
  const brokers = useAppData(data =>
    filter === 'all' ? BROKER_GROUPS : getBrokersWithStatus(data, filter),
  );
  const nextBroker = useAppData((data, now) =>
    findNextBroker(data, toDay(now)),
  );

  const header = (
    <View className="gap-3 pb-2">
      <BrokersHeader />
      <FilterPills
        label="Status"
        options={FILTER_OPTIONS}
        value={filter}
        onChange={setFilter}
      />
    </View>
  );

  const emptyState = (
    <StateView
      icon={UserSearch}
      size={132}
      title="None with this status"
      text="This list only knows what you have marked so far.">
      <Button
        variant="secondary"
        label="Show all"
        onPress={() => setFilter('all')}
      />
    </StateView>
  );

  const footer = nextBroker && (
    <Button
      label={`Next: ${nextBroker.name}`}
      onPress={() =>
        navigation.navigate('BrokerDetail', {brokerKey: nextBroker.key})
      }
    />
  );

  return (
    <ScreenFrame title="Data brokers" footer={footer}>
      <FlashList
        data={brokers}
        keyExtractor={({key}) => key}
        renderItem={renderItem}
        ItemSeparatorComponent={ListGap}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        ListFooterComponent={ListFooter}
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={LIST_CONTENT_STYLE}
      />
    </ScreenFrame>
  );
}
