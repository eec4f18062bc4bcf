import Laptop from 'lucide-react-native/icons/laptop';
import type {ReactElement} from 'react';
import type {AppData} from '../../domain/appData';
import {toDay} from '../../domain/dates';
import {IconTile} from '../../shared/components/IconTile';
import {ListRow} from '../../shared/components/ListRow';
import {formatRecentDate} from '../../shared/formatting/dates';
import {useAppData} from '../../shared/hooks/useAppData';
import {useAppNavigation} from '../../shared/hooks/useAppNavigation';
import {useSyncStatus} from '../../shared/hooks/useSyncStatus';

function selectSubtitle({sync: {pairing}}: AppData, now: Date): string {
  if (!pairing) {
    return 'No computer paired';
  }
  const {lastReceivedAt} = pairing.progress;
  return lastReceivedAt === null
    ? 'Waiting for your computer'
    : `Paired · last update ${formatRecentDate(lastReceivedAt, toDay(now))}`;
}

export function SyncStatusRow(): ReactElement {
  const navigation = useAppNavigation();
  const subtitle = useAppData(selectSubtitle);
  const {problem} = useSyncStatus();
  return (
    <ListRow
      leading={<IconTile icon={Laptop} tone={problem ? 'warning' : 'accent'} />}
      title="Computer sync"
      subtitle={problem ? "The last sync didn't finish" : subtitle}
      onPress={() => navigation.navigate('Pairing')}
    />
  );
}
