import type {Finding} from '../../core/records';
import {groupBy} from './groupBy';
import type {ScanFinding, ScanOutcome} from './types';

/**
 * Applies a scan to the stored findings and returns the new list. A finding that
 * does not change is returned as the same object; the others get `updatedAt`.
 *
 * - A finding whose account is absent or unchecked stays as it is.
 * - A problem that remains is reopened, and one that is gone is marked fixed.
 * - Reuse clears only when every account of the previous group was checked.
 */
export function reconcileFindings<Stored extends Finding>(
  storedFindings: Stored[],
  outcome: ScanOutcome,
  updatedAt: string,
): (Stored | Finding)[] {
  const checkedIds = new Set(
    outcome.accounts
      .filter(account => account.isChecked)
      .flatMap(account => Object.values(account.findingIds)),
  );
  const partialGroups = findPartialGroups(storedFindings, checkedIds);
  const currentFindings = keepPartialGroups(outcome.findings, partialGroups);
  const currentById = new Map(currentFindings.map(item => [item.id, item]));
  const storedIds = new Set(storedFindings.map(finding => finding.id));

  const reconcileFinding = (stored: Stored): Stored => {
    if (!checkedIds.has(stored.id)) {
      return stored;
    }
    const current = currentById.get(stored.id);
    if (current) {
      return !stored.fixed && hasSameResult(stored, current)
        ? stored
        : {
            ...stored,
            reuseGroupId: undefined,
            ...current,
            fixed: false,
            updatedAt,
          };
    }
    return stored.fixed || partialGroups.has(stored.id)
      ? stored
      : {...stored, fixed: true, updatedAt};
  };

  return [
    ...storedFindings.map(reconcileFinding),
    ...currentFindings
      .filter(finding => !storedIds.has(finding.id))
      .map(finding => ({...finding, fixed: false, updatedAt})),
  ];
}

/** The reuse findings, by id, of the groups that have a member outside `checkedIds`. */
function findPartialGroups(
  storedFindings: Finding[],
  checkedIds: Set<string>,
): Map<string, Finding> {
  const groups = groupBy(
    storedFindings.filter(finding => finding.kind === 'reused'),
    finding => finding.reuseGroupId ?? finding.id,
  );
  return new Map(
    [...groups.values()]
      .filter(members => members.some(member => !checkedIds.has(member.id)))
      .flat()
      .map(member => [member.id, member]),
  );
}

/**
 * A group found in part of a previous group keeps the previous id and size.
 * Otherwise the absent members would form a group of their own and clear too early.
 */
function keepPartialGroups(
  findings: ScanFinding[],
  partialGroups: Map<string, Finding>,
): ScanFinding[] {
  const previousByGroupId = new Map<string | undefined, Finding>();
  for (const {id, reuseGroupId} of findings) {
    const previous = partialGroups.get(id);
    if (previous && reuseGroupId) {
      previousByGroupId.set(reuseGroupId, previous);
    }
  }
  return findings.map(finding => {
    const previous = previousByGroupId.get(finding.reuseGroupId);
    return previous
      ? {
          ...finding,
          reuseGroupId: previous.reuseGroupId,
          reuseCount: Math.max(finding.reuseCount, previous.reuseCount),
        }
      : finding;
  });
}

function hasSameResult(first: ScanFinding, second: ScanFinding): boolean {
  return (
    first.domain === second.domain &&
    first.reuseCount === second.reuseCount &&
    first.breachCount === second.breachCount &&
    first.reuseGroupId === second.reuseGroupId
  );
}
