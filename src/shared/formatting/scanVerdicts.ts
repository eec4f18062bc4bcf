import type {ScanVerdict} from '../../domain/findings/scanVerdict';

export const SCAN_VERDICT_TITLES: Record<
  Exclude<ScanVerdict, 'open'>,
  string
> = {
  noScan: 'No scan results yet',
  incomplete: 'Results are incomplete',
  noLogins: 'No logins were checked',
  sample: 'Sample results only',
  outOfDate: 'May be out of date',
  allFixed: 'All fixed',
  clean: 'No problems found',
};
