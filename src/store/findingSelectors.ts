import type {AppData} from '../domain/appData';
import {groupAccounts} from '../domain/findings/findingAccounts';
import {getScanVerdict, type ScanVerdict} from '../domain/findings/scanVerdict';
import {createSelector} from './selectors';

export const selectAccountGroups = createSelector(
  [(data: AppData) => data.findings],
  groupAccounts,
);

export function selectScanVerdict(data: AppData): ScanVerdict {
  return getScanVerdict(selectAccountGroups(data), data);
}
