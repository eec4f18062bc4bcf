import type {StoredFinding} from '../../../launcherApi';
import {groupBy} from '../../../scanner/groupBy';
import type {Account, AccountStatus} from '../../../scanner/types';

export type RowStatus = AccountStatus | 'fixed';

export type AccountRow = {
  id: string;
  name: string;
  /** Null for a result of an earlier scan, because usernames are never stored. */
  username: string | null;
  changePasswordUrl: string | null;
  status: RowStatus;
  isChecked: boolean;
  breachCount: number;
  reuseCount: number;
  reuseGroupId: string | undefined;
};

const UNNAMED_ACCOUNT = 'Login without a website';
const STATUS_ORDER: RowStatus[] = [
  'breached',
  'reused',
  'unchecked',
  'fixed',
  'clean',
];

export function isOpen(row: AccountRow): boolean {
  return row.status === 'breached' || row.status === 'reused';
}

function createFindingsRow(
  findings: [StoredFinding, ...StoredFinding[]],
  account: Account | undefined,
): AccountRow {
  const [{accountId, domain, changePasswordUrl}] = findings;
  const openFindings = findings.filter(finding => !finding.fixed);
  const shownFindings = openFindings.length > 0 ? openFindings : findings;
  const breached = shownFindings.find(finding => finding.kind === 'breached');
  const reused = shownFindings.find(finding => finding.kind === 'reused');
  const isChecked = account?.isChecked ?? true;
  const openStatus = breached ? 'breached' : 'reused';
  const closedStatus = isChecked ? 'fixed' : 'unchecked';
  return {
    id: accountId,
    name: domain || account?.title || UNNAMED_ACCOUNT,
    username: account?.username ?? null,
    changePasswordUrl,
    status: openFindings.length > 0 ? openStatus : closedStatus,
    isChecked,
    breachCount: breached?.breachCount ?? 0,
    reuseCount: reused?.reuseCount ?? 0,
    reuseGroupId: reused?.reuseGroupId,
  };
}

function createScannedRow(account: Account): AccountRow {
  return {
    ...account,
    name: account.domain || account.title || UNNAMED_ACCOUNT,
    reuseGroupId: account.reuseGroupId,
  };
}

function compareRows(first: AccountRow, second: AccountRow): number {
  return (
    STATUS_ORDER.indexOf(first.status) - STATUS_ORDER.indexOf(second.status) ||
    second.breachCount - first.breachCount ||
    second.reuseCount - first.reuseCount ||
    (first.reuseGroupId ?? '').localeCompare(second.reuseGroupId ?? '') ||
    first.name.localeCompare(second.name)
  );
}

/** Joins the stored findings with the accounts of this window's scan, worst first. */
export function buildAccountRows(
  findings: StoredFinding[],
  scannedAccounts: Account[],
): AccountRow[] {
  const accountsById = new Map(
    scannedAccounts.map(account => [account.id, account]),
  );
  const findingsByAccount = groupBy(findings, finding => finding.accountId);
  return [
    ...[...findingsByAccount].map(([accountId, accountFindings]) =>
      createFindingsRow(accountFindings, accountsById.get(accountId)),
    ),
    ...scannedAccounts
      .filter(account => !findingsByAccount.has(account.id))
      .map(createScannedRow),
  ].sort(compareRows);
}
