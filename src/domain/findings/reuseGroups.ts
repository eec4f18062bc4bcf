import {current, isDraft} from 'immer';
import {lruMemoize} from 'reselect';
import type {AppData} from '../appData';
import type {PasswordFinding} from '../records';

type Findings = AppData['findings'];

type ReuseIndex = {
  byGroup: Map<string, PasswordFinding[]>;
  byGroupAndDomain: Map<string, PasswordFinding[]>;
};

function getGroupAndDomainKey({reuseGroupId, domain}: PasswordFinding): string {
  return `${reuseGroupId} ${domain}`;
}

function appendFinding(
  groups: Map<string, PasswordFinding[]>,
  key: string,
  finding: PasswordFinding,
): void {
  const group = groups.get(key) ?? [];
  group.push(finding);
  groups.set(key, group);
}

const buildReuseIndex = lruMemoize((findings: Findings): ReuseIndex => {
  const index: ReuseIndex = {byGroup: new Map(), byGroupAndDomain: new Map()};
  for (const finding of Object.values(findings)) {
    if (finding.reuseGroupId !== undefined) {
      appendFinding(index.byGroup, finding.reuseGroupId, finding);
      appendFinding(
        index.byGroupAndDomain,
        getGroupAndDomainKey(finding),
        finding,
      );
    }
  }
  return index;
});

/** Iterating a draft would create a proxy for each finding. */
function getReuseIndex(findings: Findings): ReuseIndex {
  return buildReuseIndex(isDraft(findings) ? current(findings) : findings);
}

/**
 * Returns the breached and the reused finding of one account. Usernames do not
 * sync, so the two are matched by domain and reuse group; when that is
 * ambiguous, `finding` stands alone.
 */
export function getAccountFindings(
  findings: Findings,
  finding: PasswordFinding,
): PasswordFinding[] {
  const matches =
    getReuseIndex(findings).byGroupAndDomain.get(
      getGroupAndDomainKey(finding),
    ) ?? [];
  const isOneAccount =
    matches.length === 2 && matches[0]?.kind !== matches[1]?.kind;
  return isOneAccount ? matches : [finding];
}

/** Returns the other named sites that still use the password of `finding`, sorted. */
export function getOtherReuseDomains(
  findings: Findings,
  {reuseGroupId, domain}: PasswordFinding,
): string[] {
  if (reuseGroupId === undefined) {
    return [];
  }
  const group = getReuseIndex(findings).byGroup.get(reuseGroupId) ?? [];
  const domains = group
    .filter(
      other => !other.fixed && other.domain !== '' && other.domain !== domain,
    )
    .map(other => other.domain);
  return [...new Set(domains)].sort();
}
