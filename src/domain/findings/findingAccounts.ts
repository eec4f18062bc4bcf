import {compareFindings} from '../../../core/sync/syncState';
import type {AppData} from '../appData';
import type {PasswordFinding} from '../records';
import {getAccountFindings} from './reuseGroups';

export type FindingAccount = {
  /** The account's worst finding, so it is fixed only when all of them are. */
  finding: PasswordFinding;
  isBreached: boolean;
  isReused: boolean;
};

export type AccountGroups = Record<
  'open' | 'breached' | 'reused' | 'fixed',
  FindingAccount[]
>;

function getAccounts(findings: AppData['findings']): FindingAccount[] {
  const listedIds = new Set<string>();
  const accounts: FindingAccount[] = [];
  for (const finding of Object.values(findings).sort(compareFindings)) {
    if (listedIds.has(finding.id)) {
      continue;
    }
    const accountFindings = getAccountFindings(findings, finding);
    accountFindings.forEach(({id}) => listedIds.add(id));
    const kinds = accountFindings
      .filter(({fixed}) => fixed === finding.fixed)
      .map(({kind}) => kind);
    accounts.push({
      finding,
      isBreached: kinds.includes('breached'),
      isReused: kinds.includes('reused'),
    });
  }
  return accounts;
}

/** Each group is ordered worst first. `breached` and `reused` hold open accounts only, and can overlap. */
export function groupAccounts(findings: AppData['findings']): AccountGroups {
  const accounts = getAccounts(findings);
  const open = accounts.filter(({finding}) => !finding.fixed);
  return {
    open,
    breached: open.filter(account => account.isBreached),
    reused: open.filter(account => account.isReused),
    fixed: accounts.filter(({finding}) => finding.fixed),
  };
}
