import type {ReactElement} from 'react';
import type {AppData} from '../../domain/appData';
import {toDay} from '../../domain/dates';
import {getPairingState} from '../../domain/findings/pairing';
import {AREAS} from '../../shared/areas';
import {IconTile} from '../../shared/components/IconTile';
import {ListRow} from '../../shared/components/ListRow';
import {Pill} from '../../shared/components/Pill';
import {formatNumber} from '../../shared/formatting/counts';
import {formatRecentDate} from '../../shared/formatting/dates';
import {SCAN_VERDICT_TITLES} from '../../shared/formatting/scanVerdicts';
import {useAppData} from '../../shared/hooks/useAppData';
import {useAppNavigation} from '../../shared/hooks/useAppNavigation';
import {useSyncStatus} from '../../shared/hooks/useSyncStatus';
import {
  selectAccountGroups,
  selectScanVerdict,
} from '../../store/findingSelectors';

function selectSubtitle(data: AppData, now: Date): string {
  const verdict = selectScanVerdict(data);
  if (verdict !== 'open') {
    return getPairingState(data) === 'paired'
      ? SCAN_VERDICT_TITLES[verdict]
      : 'Pair your computer to scan';
  }
  const lastScan = data.sync.pairing?.lastScan;
  if (!lastScan) {
    return 'From your computer';
  }
  return lastScan.isSample
    ? SCAN_VERDICT_TITLES.sample
    : `Scanned ${formatRecentDate(lastScan.scannedAt, toDay(now))}`;
}

export function FindingsHubRow(): ReactElement {
  const navigation = useAppNavigation();
  const subtitle = useAppData(selectSubtitle);
  const openCount = useAppData(data => selectAccountGroups(data).open.length);
  const isPaired = useAppData(data => getPairingState(data) === 'paired');
  const {problem} = useSyncStatus();
  return (
    <ListRow
      leading={<IconTile icon={AREAS.password.icon} />}
      title="Password findings"
      subtitle={isPaired && problem ? SCAN_VERDICT_TITLES.outOfDate : subtitle}
      badge={
        openCount > 0 && (
          <Pill tone="danger" label={`${formatNumber(openCount)} to fix`} />
        )
      }
      onPress={() => navigation.navigate('PasswordFindings')}
    />
  );
}
