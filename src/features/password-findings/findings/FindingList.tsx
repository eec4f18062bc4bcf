import {FlashList} from '@shopify/flash-list';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import type {
  AccountGroups,
  FindingAccount,
} from '../../../domain/findings/findingAccounts';
import {AppText} from '../../../shared/components/AppText';
import {AskAdvisorRow} from '../../../shared/components/AskAdvisorRow';
import {FilterPills} from '../../../shared/components/FilterPills';
import {ListGap} from '../../../shared/components/ListGap';
import {LIST_CONTENT_STYLE} from '../../../shared/components/Screen';
import {formatNumber} from '../../../shared/formatting/counts';
import {useAppData} from '../../../shared/hooks/useAppData';
import {useRefreshControl} from '../../../shared/hooks/useRefreshControl';
import {selectAccountGroups} from '../../../store/findingSelectors';
import {SyncProblemNotice} from '../SyncProblemNotice';
import {FindingRow} from './FindingRow';
import {ScanCaveats} from './ScanCaveats';
import {ScanHeading} from './ScanHeading';

type Filter = keyof AccountGroups;

const FILTERS: {value: Filter; name: string}[] = [
  {value: 'open', name: 'To fix'},
  {value: 'breached', name: 'Breached'},
  {value: 'reused', name: 'Reused'},
  {value: 'fixed', name: 'Fixed'},
];

function renderAccount({item}: {item: FindingAccount}): ReactElement {
  return <FindingRow account={item} />;
}

function ListFooter(): ReactElement {
  return (
    <View className="gap-3 pt-3">
      <AskAdvisorRow tab="Passwords" />
      <AppText variant="secondary" color="muted" className="px-1">
        Your passwords and usernames stay on your computer.
      </AppText>
    </View>
  );
}

export function FindingList(): ReactElement {
  const refreshControl = useRefreshControl();
  const groups = useAppData(selectAccountGroups);
  const [selectedFilter, setSelectedFilter] = useState<Filter>('open');
  const options = FILTERS.filter(({value}) => groups[value].length > 0).map(
    ({value, name}) => ({
      value,
      label: `${name} (${formatNumber(groups[value].length)})`,
    }),
  );
  const filter =
    groups[selectedFilter].length > 0
      ? selectedFilter
      : (options[0]?.value ?? 'open');

  const header = (
    <View className="gap-3 pb-2">
      <SyncProblemNotice consequence="These results may be out of date. Your changes are saved on this phone." />
      <ScanHeading />
      <ScanCaveats />
      {options.length > 1 && (
        <FilterPills
          label="Passwords to show"
          options={options}
          value={filter}
          onChange={setSelectedFilter}
        />
      )}
    </View>
  );

  return (
    <FlashList
      data={groups[filter]}
      keyExtractor={({finding}) => finding.id}
      renderItem={renderAccount}
      ItemSeparatorComponent={ListGap}
      ListHeaderComponent={header}
      ListFooterComponent={ListFooter}
      maintainVisibleContentPosition={{disabled: true}}
      refreshControl={refreshControl}
      contentContainerStyle={LIST_CONTENT_STYLE}
    />
  );
}
