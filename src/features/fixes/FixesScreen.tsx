import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {FlashList} from '@shopify/flash-list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import {useEffect, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {TASK_AREAS, type TaskArea} from '../../../core/records';
import {getFixItemKey, type FixItem} from '../../domain/score/fixItems';
import {AREAS} from '../../shared/areas';
import {Button} from '../../shared/components/Button';
import {Card} from '../../shared/components/Card';
import {FilterPills} from '../../shared/components/FilterPills';
import {FixItemRow} from '../../shared/components/FixItemRow';
import {PageTitle} from '../../shared/components/Headings';
import {ListGap} from '../../shared/components/ListGap';
import {ProgressBar} from '../../shared/components/ProgressBar';
import {LIST_CONTENT_STYLE, ScreenFrame} from '../../shared/components/Screen';
import {SegmentedControl} from '../../shared/components/SegmentedControl';
import {StateView} from '../../shared/components/StateView';
import {formatFixProgress, formatNumber} from '../../shared/formatting/counts';
import {useAppData} from '../../shared/hooks/useAppData';
import {useRefreshControl} from '../../shared/hooks/useRefreshControl';
import type {TabParams} from '../../shared/routes';
import {selectDoneItems, selectOpenItems} from '../../store/selectors';
import {FixGuideRows} from './FixGuideRows';

type ListName = 'open' | 'done';

const EMPTY_STATES = {
  open: {
    title: 'Nothing to do here',
    text: 'This list only knows what you have checked so far.',
  },
  done: {
    title: 'No finished fixes yet',
    text: 'Each fix you finish is kept here.',
  },
};

function renderItem({item}: {item: FixItem}): ReactElement {
  return (
    <Card>
      <FixItemRow item={item} />
    </Card>
  );
}

function getAreaOptions(
  items: FixItem[],
  selectedArea: TaskArea | undefined,
): {value: TaskArea | 'all'; label: string}[] {
  const usedAreas = new Set(items.map(item => item.area));
  return [
    {value: 'all', label: 'All'},
    ...TASK_AREAS.filter(
      area => usedAreas.has(area) || area === selectedArea,
    ).map(area => ({value: area, label: AREAS[area].pluralName})),
  ];
}

export function FixesScreen({
  route: {params},
  navigation,
}: BottomTabScreenProps<TabParams, 'Fixes'>): ReactElement {
  const refreshControl = useRefreshControl();
  const openItems = useAppData(selectOpenItems);
  const doneItems = useAppData(selectDoneItems);
  const [listName, setListName] = useState<ListName>('open');
  const [area, setArea] = useState(params?.area);

  // Another screen has asked for an area's open fixes.
  useEffect(() => {
    setArea(params?.area);
    setListName('open');
  }, [params]);

  const items = listName === 'open' ? openItems : doneItems;
  const areaOptions = getAreaOptions(items, area);
  const progress = formatFixProgress(doneItems.length, openItems.length);

  const header = (
    <View className="gap-3 pb-3">
      <PageTitle title="Fixes" subtitle={progress} />
      <ProgressBar
        label={progress}
        tone="success"
        value={doneItems.length}
        maximum={doneItems.length + openItems.length}
      />
      <FixGuideRows />
      <SegmentedControl<ListName>
        label="Fixes to show"
        options={[
          {value: 'open', label: `To do (${formatNumber(openItems.length)})`},
          {value: 'done', label: `Done (${formatNumber(doneItems.length)})`},
        ]}
        value={listName}
        onChange={setListName}
      />
      {(area !== undefined || areaOptions.length > 2) && (
        <FilterPills
          label="Area"
          options={areaOptions}
          value={area ?? 'all'}
          onChange={value => setArea(value === 'all' ? undefined : value)}
        />
      )}
    </View>
  );

  const emptyState = (
    <StateView icon={ListChecks} size={132} {...EMPTY_STATES[listName]}>
      {listName === 'open' ? (
        <Button
          variant="secondary"
          label="Go to Checks"
          onPress={() => navigation.navigate('Checks')}
        />
      ) : (
        <Button
          variant="secondary"
          label="See what to do"
          onPress={() => setListName('open')}
        />
      )}
    </StateView>
  );

  return (
    <ScreenFrame isTab>
      <FlashList
        data={area ? items.filter(item => item.area === area) : items}
        keyExtractor={getFixItemKey}
        renderItem={renderItem}
        ItemSeparatorComponent={ListGap}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        maintainVisibleContentPosition={{disabled: true}}
        refreshControl={refreshControl}
        contentContainerStyle={LIST_CONTENT_STYLE}
      />
    </ScreenFrame>
  );
}
