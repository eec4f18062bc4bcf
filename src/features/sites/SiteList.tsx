import {FlashList} from '@shopify/flash-list';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import type {WatchedSite} from '../../domain/records';
import type {SiteSummary} from '../../domain/sites/siteSummaries';
import {AppText} from '../../shared/components/AppText';
import {AskAdvisorRow} from '../../shared/components/AskAdvisorRow';
import {BreachCredit} from '../../shared/components/BreachCredit';
import {FilterPills} from '../../shared/components/FilterPills';
import {PageTitle} from '../../shared/components/Headings';
import {ListGap} from '../../shared/components/ListGap';
import {LIST_CONTENT_STYLE} from '../../shared/components/Screen';
import {formatCount, formatNumber} from '../../shared/formatting/counts';
import {useAppData} from '../../shared/hooks/useAppData';
import {useRefreshControl} from '../../shared/hooks/useRefreshControl';
import {selectWatchedCount} from '../../store/siteSelectors';
import {CatalogueNotice} from './CatalogueNotice';
import {DeleteSiteSheet} from './DeleteSiteSheet';
import {SwipeableSiteRow} from './SwipeableSiteRow';
import {useCatalogueCheck} from './useCatalogueCheck';
import {useLastCheckText} from './useLastCheckText';

const FILTERS: {name: string; matches: (summary: SiteSummary) => boolean}[] = [
  {name: 'All', matches: () => true},
  {name: 'New', matches: ({status}) => status === 'newBreach'},
  {name: 'Breached', matches: ({entries}) => entries.length > 0},
  {name: 'Not watched', matches: ({status}) => status === 'notWatched'},
];

function ListTitle(): ReactElement {
  const watchedCount = useAppData(selectWatchedCount);
  const lastCheckText = useLastCheckText();
  const {isPending} = useCatalogueCheck();
  return (
    <PageTitle
      title={`Watching ${formatCount(watchedCount, 'site')}`}
      subtitle={isPending ? 'Checking for new breaches…' : lastCheckText}
    />
  );
}

function ListFooter(): ReactElement {
  return (
    <View className="gap-3 pt-3">
      <AppText variant="secondary" color="muted" className="px-1">
        Swipe left on a site to delete it. This list never leaves your phone.
      </AppText>
      <AskAdvisorRow tab="Sites" />
      <BreachCredit />
    </View>
  );
}

export function SiteList({
  summaries,
}: {
  summaries: SiteSummary[];
}): ReactElement {
  const refreshControl = useRefreshControl();
  const [filterName, setFilterName] = useState('All');
  const [siteToDelete, setSiteToDelete] = useState<WatchedSite>();
  const groups = FILTERS.map(({name, matches}) => ({
    name,
    items: summaries.filter(matches),
  })).filter(({items}) => items.length > 0);
  const selectedGroup = groups.find(({name}) => name === filterName);
  const closeSheet = (): void => setSiteToDelete(undefined);

  const header = (
    <View className="gap-3 pb-3">
      <ListTitle />
      <CatalogueNotice />
      {groups.some(({items}) => items.length < summaries.length) && (
        <FilterPills
          label="Sites to show"
          options={groups.map(({name, items}) => ({
            value: name,
            label: `${name} (${formatNumber(items.length)})`,
          }))}
          value={selectedGroup?.name ?? 'All'}
          onChange={setFilterName}
        />
      )}
    </View>
  );

  return (
    <>
      <FlashList
        data={selectedGroup?.items ?? summaries}
        keyExtractor={({site}) => site.id}
        renderItem={({item}) => (
          <SwipeableSiteRow
            key={item.site.id}
            summary={item}
            onDelete={() => setSiteToDelete(item.site)}
          />
        )}
        ItemSeparatorComponent={ListGap}
        ListHeaderComponent={header}
        ListFooterComponent={ListFooter}
        maintainVisibleContentPosition={{disabled: true}}
        refreshControl={refreshControl}
        contentContainerStyle={LIST_CONTENT_STYLE}
      />
      {siteToDelete && (
        <DeleteSiteSheet
          site={siteToDelete}
          onClose={closeSheet}
          onDeleted={closeSheet}
        />
      )}
    </>
  );
}
