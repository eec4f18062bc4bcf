import {describe, expect, test} from 'vitest';
import type {Finding} from '../../../core/records';
import {buildAccounts} from '../accounts';
import {buildFindings} from '../findings';
import {hashLogin, hashPassword} from '../hashedLogins';
import {reconcileFindings} from '../reconcileFindings';

const FIRST_SCAN_AT = '2027-01-01T00:00:00.000Z';
const RESCAN_AT = '2027-02-01T00:00:00.000Z';

/** Scans one login per site. The password "breached" is breached, and "unchecked" gets no result. */
function applyScan(
  stored: Finding[],
  passwordsBySite: Record<string, string>,
  updatedAt = RESCAN_AT,
): Finding[] {
  const logins = Object.entries(passwordsBySite).map(([site, password]) =>
    hashLogin({title: '', username: 'ana', password, urls: [`${site}.test`]}),
  );
  const breachCounts = new Map(
    Object.values(passwordsBySite)
      .filter(password => password !== 'unchecked')
      .map(password => [
        hashPassword(password),
        password === 'breached' ? 7 : 0,
      ]),
  );
  const accounts = buildAccounts(logins, breachCounts, 'test-key');
  return reconcileFindings(
    stored,
    {accounts, findings: buildFindings(accounts)},
    updatedAt,
  );
}

function getOpenDomains(findings: Finding[]): string[] {
  return findings
    .filter(finding => !finding.fixed)
    .map(finding => finding.domain);
}

describe('a breached finding', () => {
  const stored = applyScan([], {shop: 'breached'}, FIRST_SCAN_AT);
  const markedFixed = stored.map(finding => ({...finding, fixed: true}));

  test('is created open', () => {
    expect(stored).toMatchObject([
      {kind: 'breached', fixed: false, updatedAt: FIRST_SCAN_AT},
    ]);
  });

  test('keeps its timestamp when the result is the same', () => {
    expect(applyScan(stored, {shop: 'breached'})).toEqual(stored);
  });

  test('is fixed when the account is present and clean', () => {
    expect(applyScan(stored, {shop: 'new'})).toMatchObject([
      {fixed: true, updatedAt: RESCAN_AT},
    ]);
  });

  test('is reopened when the problem remains', () => {
    expect(applyScan(markedFixed, {shop: 'breached'})).toMatchObject([
      {fixed: false, updatedAt: RESCAN_AT},
    ]);
  });

  test('is unchanged when the account is absent', () => {
    expect(applyScan(stored, {bank: 'new'})).toEqual(stored);
  });

  test('is unchanged when the password is unchecked', () => {
    expect(applyScan(stored, {shop: 'unchecked'})).toEqual(stored);
  });
});

describe('reuse', () => {
  const stored = applyScan(
    [],
    {a: 'same', b: 'same', c: 'same'},
    FIRST_SCAN_AT,
  );

  test('clears for the account that changed when the whole group is scanned', () => {
    expect(applyScan(stored, {a: 'new', b: 'same', c: 'same'})).toMatchObject([
      {fixed: true},
      {fixed: false, reuseCount: 2},
      {fixed: false, reuseCount: 2},
    ]);
  });

  test('stays when a member of the group is absent', () => {
    expect(applyScan(stored, {a: 'new', b: 'other'})).toEqual(stored);
  });

  test('stays when a member of the group is unchecked', () => {
    expect(applyScan(stored, {a: 'new', b: 'other', c: 'unchecked'})).toEqual(
      stored,
    );
  });

  test('does not clear over two scans that each cover part of the group', () => {
    const afterFirstPart = applyScan(stored, {a: 'same', b: 'same'});
    expect(getOpenDomains(applyScan(afterFirstPart, {c: 'same'}))).toEqual([
      'a.test',
      'b.test',
      'c.test',
    ]);
  });

  test('adds an account found in a partial scan to the previous group', () => {
    const findings = applyScan(stored, {a: 'same', d: 'same'});
    expect(findings.at(-1)).toMatchObject({
      domain: 'd.test',
      reuseGroupId: stored[0].reuseGroupId,
    });
  });
});
