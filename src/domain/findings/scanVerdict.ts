import type {AccountGroups} from './findingAccounts';
import type {Pairing} from './syncRecord';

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
  pairing: Pairing | undefined,
): ScanVerdict {
  if (open.length > 0) {
    return 'open';
  }
  if (!pairing?.lastScan) {
    return 'noScan';
  }
  const {loginCount, uncheckedCount, isSample} = pairing.lastScan;
  if (uncheckedCount > 0 || pairing.omittedFindingCount > 0) {
    return 'incomplete';
  }
  if (loginCount === 0) {
    return 'noLogins';
  }
  if (isSample) {
    return 'sample';
  }
  return fixed.length > 0 ? 'allFixed' : 'clean';
}

/** After a failed sync, a newer scan may be waiting, so good news is withheld. */
export function getVerdictAfterFailedSync(verdict: ScanVerdict): ScanVerdict {
  return verdict === 'allFixed' || verdict === 'clean' ? 'outOfDate' : verdict;
}
