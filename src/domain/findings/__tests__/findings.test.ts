import {
  createFindings,
  SAMPLE_FINDINGS,
} from '../../../../dev/fakes/sampleFindings';
import type {BareFinding} from '../../../../dev/fakes/standInDesktop';
import {createDraft} from '../../../__tests__/support/createDraft';
import {findTask, getTaskId} from '../../tasks/taskRecord';
import {
  getTaskContent,
  setTaskDone,
  startTask,
} from '../../tasks/taskTransitions';
import {groupAccounts} from '../findingAccounts';
import {getFindingTaskRef} from '../findingFix';
import {addPairing, updatePairing} from '../pairing';
import {getScanVerdict} from '../scanVerdict';

const NOW = new Date('2027-01-10T12:00:00.000Z');
const UPDATED_AT = '2027-01-09T12:00:00.000Z';

function createData(findings: BareFinding[] = SAMPLE_FINDINGS) {
  const data = createDraft();
  for (const finding of findings) {
    const id = finding.id ?? `${finding.kind}:${finding.domain}`;
    data.findings[id] = {
      id,
      breachCount: 0,
      fixed: false,
      updatedAt: UPDATED_AT,
      syncedAt: UPDATED_AT,
      ...finding,
    };
  }
  return data;
}

function getContent(findingId: string, findings?: BareFinding[]) {
  return getTaskContent(createData(findings), getFindingTaskRef(findingId));
}

describe('accounts', () => {
  test('are listed once each, worst first', () => {
    const {open} = groupAccounts(createData().findings);

    expect(open.map(({finding}) => finding.domain)).toEqual([
      'example-shop.test',
      'quiz-corner.test',
      'trailmap.test',
      '',
      'bluebird-air.test',
      'city-library.test',
      'recipe-club.test',
    ]);
  });

  test('with both findings are under both filters', () => {
    const {breached, reused} = groupAccounts(createData().findings);

    expect(breached.filter(account => reused.includes(account))).toHaveLength(
      2,
    );
  });

  test('on one site with one password stay separate', () => {
    const finding = {
      domain: 'a.test',
      kind: 'reused',
      reuseCount: 2,
      reuseGroupId: 'group',
    } as const;
    const data = createData([
      {...finding, id: 'first'},
      {...finding, id: 'second'},
    ]);

    expect(groupAccounts(data.findings).open).toHaveLength(2);
  });

  test('stay open while one of their findings is open', () => {
    const account = {domain: 'a.test', reuseCount: 2, reuseGroupId: 'group'};
    const data = createData([
      {...account, kind: 'breached', fixed: true},
      {...account, kind: 'reused'},
    ]);

    expect(groupAccounts(data.findings)).toMatchObject({
      open: [{isBreached: false, isReused: true}],
      fixed: [],
    });
  });
});

describe('the fix', () => {
  test('names the other sites of the reuse group', () => {
    expect(getContent('reused:recipe-club.test')?.summary).toContain(
      'on bluebird-air.test and city-library.test.',
    );
  });

  test('counts the sites that it has no room to name', () => {
    const findings = createFindings(12).map(finding => ({
      ...finding,
      reuseGroupId: 'group',
    }));

    expect(getContent('reused:site-0.test', findings)?.summary).toContain(
      'and 3 more.',
    );
  });

  test('links to the password page of a site that has a guide', () => {
    const content = getContent('breached:capitalone.com', [
      {domain: 'capitalone.com', kind: 'breached', reuseCount: 0},
    ]);

    expect(content?.steps[0]?.link?.url).toBe(
      'https://myaccounts.capitalone.com/Security/changePassword',
    );
  });

  test('has no link to any other domain, which may come from a package name', () => {
    expect(getContent('breached:trailmap.test')?.steps[0]).toEqual({
      text: expect.stringContaining('the way you usually do'),
    });
  });

  test('of a login without a site points to the computer', () => {
    expect(getContent('breached:')?.steps[0]).toEqual({
      text: expect.stringContaining('on your computer'),
    });
  });

  test('finishes both findings of the account and no others', () => {
    const data = createData();
    const ref = getFindingTaskRef('breached:trailmap.test');
    const reusedRef = getFindingTaskRef('reused:trailmap.test');
    startTask(data, ref, NOW);
    startTask(data, reusedRef, NOW);

    setTaskDone(data, getTaskId(ref), true, NOW);

    const fixedFindings = Object.values(data.findings).filter(
      ({fixed}) => fixed,
    );
    expect(fixedFindings.map(({id}) => id)).toEqual([
      ref.refId,
      reusedRef.refId,
    ]);
    expect(findTask(data, reusedRef)?.state).toBe('done');
  });

  test('reopens its finding with a later timestamp', () => {
    const data = createData();
    const ref = getFindingTaskRef('breached:example-shop.test');
    startTask(data, ref, NOW);
    setTaskDone(data, getTaskId(ref), true, NOW);

    setTaskDone(data, getTaskId(ref), false, NOW);

    expect(data.findings[ref.refId]).toMatchObject({
      fixed: false,
      updatedAt: '2027-01-10T12:00:00.001Z',
    });
  });
});

describe('with every listed finding fixed, the verdict', () => {
  function createFixedData() {
    const data = createData(
      SAMPLE_FINDINGS.map(finding => ({...finding, fixed: true})),
    );
    addPairing(data, 'pairing-1');
    updatePairing(data, {
      lastScan: {
        scannedAt: UPDATED_AT,
        loginCount: 40,
        uncheckedCount: 0,
        isSample: false,
      },
    });
    return data;
  }

  test.each([
    [{}, 'allFixed'],
    [{omittedFindingCount: 1}, 'incomplete'],
    [{hasDiscardedMessage: true}, 'outOfDate'],
  ])('for a pairing with %j is %s', (changes, expected) => {
    const data = createFixedData();
    updatePairing(data, changes);

    expect(getScanVerdict(groupAccounts(data.findings), data)).toBe(expected);
  });

  test('is incomplete while a stored record is unreadable', () => {
    const data = {...createFixedData(), unreadable: {count: 1}};

    expect(getScanVerdict(groupAccounts(data.findings), data)).toBe(
      'incomplete',
    );
  });
});
