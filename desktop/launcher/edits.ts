import {format} from 'date-fns/format';
import type {CreditFreeze} from '../../core/records';
import {EMPTY_SYNC_STATE} from '../../core/sync/syncState';
import {
  createEditTimestamp,
  getLatestTimestamp,
} from '../../core/sync/timestamps';
import type {
  AccountRequest,
  FreezeRequest,
  ScanRequest,
  StoredFinding,
} from '../launcherApi';
import {reconcileFindings} from '../scanner/reconcileFindings';
import {updatePairing} from './companionData';
import type {CompanionData} from './companionData';

function createUpdatedAt(
  {findings, pairing}: CompanionData,
  now: Date,
): string {
  const latestTimestamp = getLatestTimestamp(
    {...EMPTY_SYNC_STATE, findings, freezes: pairing?.freezes ?? []},
    pairing?.progress.latestReceivedTimestamp ?? null,
  );
  return createEditTimestamp(now, latestTimestamp);
}

export function recordScan(
  data: CompanionData,
  scan: ScanRequest,
  {now, isSample}: {now: Date; isSample: boolean},
): CompanionData {
  const updatedAt = createUpdatedAt(data, now);
  const foundIds = new Set(scan.findings.map(finding => finding.id));
  const accountsByFindingId = new Map(
    scan.accounts.flatMap(account =>
      Object.values(account.findingIds).map(id => [id, account] as const),
    ),
  );
  const findings = reconcileFindings(data.findings, scan, updatedAt).map(
    (finding): StoredFinding => {
      const account = accountsByFindingId.get(finding.id);
      if (!account) {
        return {accountId: finding.id, changePasswordUrl: null, ...finding};
      }
      // A problem that the scan confirms outranks an earlier "fixed" that is still on its way from the phone.
      const isConfirmed = account.isChecked && foundIds.has(finding.id);
      return {
        ...finding,
        accountId: account.id,
        changePasswordUrl: account.changePasswordUrl,
        updatedAt: isConfirmed ? updatedAt : finding.updatedAt,
      };
    },
  );
  const {loginCount, uncheckedCount} = scan;
  const scannedAt = now.toISOString();
  return {
    ...data,
    findings,
    lastScan: {scannedAt, loginCount, uncheckedCount, isSample},
  };
}

export function eraseResults(data: CompanionData): CompanionData {
  return {...data, findings: [], lastScan: null};
}

export function setAccountFixed(
  data: CompanionData,
  {accountId, fixed}: AccountRequest,
  now: Date,
): CompanionData {
  const updatedAt = createUpdatedAt(data, now);
  return {
    ...data,
    findings: data.findings.map(finding =>
      finding.accountId === accountId
        ? {...finding, fixed, updatedAt}
        : finding,
    ),
  };
}

export function setFreeze(
  data: CompanionData,
  {bureau, isFrozen}: FreezeRequest,
  now: Date,
): CompanionData {
  const updatedAt = createUpdatedAt(data, now);
  const freeze: CreditFreeze = isFrozen
    ? {bureau, state: 'frozen', frozenAt: format(now, 'yyyy-MM-dd'), updatedAt}
    : {bureau, state: 'notFrozen', updatedAt};
  const otherFreezes = (data.pairing?.freezes ?? []).filter(
    other => other.bureau !== bureau,
  );
  return updatePairing(data, {freezes: [...otherFreezes, freeze]});
}
