import type {ReactElement} from 'react';
import type {AppData} from '../../domain/appData';
import {toDay} from '../../domain/dates';
import {AREAS} from '../../shared/areas';
import {IconTile} from '../../shared/components/IconTile';
import {ListRow} from '../../shared/components/ListRow';
import {Pill} from '../../shared/components/Pill';
import {formatNumber} from '../../shared/formatting/counts';
import {formatRecentDate} from '../../shared/formatting/dates';
import {useAppData} from '../../shared/hooks/useAppData';
import {useAppNavigation} from '../../shared/hooks/useAppNavigation';
import {selectUnreadAlerts} from '../../store/selectors';
import {
  selectCatalogueState,
  selectWatchedCount,
} from '../../store/siteSelectors';

function formatCheckState(data: AppData, now: Date): string {
  const {fetchedAt} = data.catalogue;
  if (fetchedAt === undefined) {
    return 'not checked yet';
  }
  switch (selectCatalogueState(data, now)) {
    case 'sample':
      return 'sample data only';
    case 'incomplete':
      return 'only partly checked';
    case 'stale':
      return 'check is out of date';
    default:
      return `checked ${formatRecentDate(fetchedAt, toDay(now))}`;
  }
}

function selectSubtitle(data: AppData, now: Date): string {
  const watchedCount = selectWatchedCount(data);
  return watchedCount === 0
    ? 'Get an alert when one is breached'
    : `${formatNumber(watchedCount)} watched · ${formatCheckState(data, now)}`;
}

export function SitesHubRow(): ReactElement {
  const navigation = useAppNavigation();
  const subtitle = useAppData(selectSubtitle);
  const alertCount = useAppData(data => selectUnreadAlerts(data).length);
  return (
    <ListRow
      leading={<IconTile icon={AREAS.site.icon} />}
      title="Sites you use"
      subtitle={subtitle}
      badge={
        alertCount > 0 && (
          <Pill tone="danger" label={`${formatNumber(alertCount)} new`} />
        )
      }
      onPress={() => navigation.navigate('Sites')}
    />
  );
}
