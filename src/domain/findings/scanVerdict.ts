import type {AppData} from '../appData';
import type {AccountGroups} from './findingAccounts';

/** Only `allFixed` and `clean` are good news. */
export type ScanVerdict =
  | 'open'
  | 'noScan'
  | 'incomplete'
  | 'noLogins'
  | 'sample'
  | 'outOfDate'
  | 'allFixed'
  | 'clean';

export function getScanVerdict(
  {open, fixed}: AccountGroups,
  {sync: {pairing}, unreadable}: Pick<AppData, 'sync' | 'unreadable'>,
): ScanVerdict {
  if (open.length > 0) {
    return 'open';
  }
  if (!pairing?.lastScan) {
    return 'noScan';
  }
  const {loginCount, uncheckedCount, isSample} = pairing.lastScan;
  // An unreadable record may have been a finding.
  if (
    uncheckedCount > 0 ||
    pairing.omittedFindingCount > 0 ||
    unreadable.count > 0
  ) {
    return 'incomplete';
  }
  if (loginCount === 0) {
    return 'noLogins';
  }
  if (isSample) {
    return 'sample';
  }
  if (pairing.hasDiscardedMessage) {
    return 'outOfDate';
  }
  return fixed.length > 0 ? 'allFixed' : 'clean';
}

/** After a failed sync, a newer scan may be waiting, so good news is withheld. */
export function getVerdictAfterFailedSync(verdict: ScanVerdict): ScanVerdict {
  return verdict === 'allFixed' || verdict === 'clean' ? 'outOfDate' : verdict;
}
