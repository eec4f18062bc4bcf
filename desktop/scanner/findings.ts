import type {FindingKind} from '../../core/records';
import type {Account, ScanFinding} from './types';

/** Breached findings first; within a kind, in the order of `accounts`. */
export function buildFindings(accounts: Account[]): ScanFinding[] {
  return [
    ...accounts
      .filter(account => account.breachCount > 0)
      .map(account => createFinding(account, 'breached')),
    ...accounts
      .filter(account => account.reuseCount > 0)
      .map(account => createFinding(account, 'reused')),
  ];
}

function createFinding(account: Account, kind: FindingKind): ScanFinding {
  const {findingIds, domain, reuseCount, breachCount, reuseGroupId} = account;
  return {
    id: findingIds[kind],
    domain: domain ?? '',
    kind,
    reuseCount,
    breachCount,
    ...(reuseGroupId && {reuseGroupId}),
  };
}
