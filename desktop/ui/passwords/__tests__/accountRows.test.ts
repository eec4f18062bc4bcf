import {expect, it} from 'vitest';
import {createFinding} from '../../../../core/sync/__tests__/support';
import type {StoredFinding} from '../../../launcherApi';
import type {Account} from '../../../scanner/types';
import {buildAccountRows} from '../results/accountRows';

const REUSED: StoredFinding = {
  ...createFinding({id: 'reused'}),
  accountId: 'shop',
  changePasswordUrl: null,
};
const BREACHED: StoredFinding = {
  ...REUSED,
  id: 'breached',
  kind: 'breached',
  breachCount: 9,
};
const CLEAN_ACCOUNT: Account = {
  id: 'shop',
  domain: 'shop.test',
  title: 'Shop',
  username: 'maria',
  changePasswordUrl: null,
  status: 'clean',
  isChecked: true,
  breachCount: 0,
  reuseCount: 0,
  findingIds: {breached: 'breached', reused: 'reused'},
};

it('shows both findings of an account in one row', () => {
  expect(buildAccountRows([REUSED, BREACHED], [])).toMatchObject([
    {status: 'breached', breachCount: 9, reuseCount: 3, username: null},
  ]);
});

it('keeps an account open while one of its findings is', () => {
  expect(
    buildAccountRows([REUSED, {...BREACHED, fixed: true}], []),
  ).toMatchObject([{status: 'reused', breachCount: 0}]);
});

it('shows stored reuse that a scan of part of the group did not clear', () => {
  expect(buildAccountRows([REUSED], [CLEAN_ACCOUNT])).toMatchObject([
    {status: 'reused', username: 'maria'},
  ]);
});

it('shows a fixed account as not checked when its request failed', () => {
  const account: Account = {
    ...CLEAN_ACCOUNT,
    status: 'unchecked',
    isChecked: false,
  };

  expect(
    buildAccountRows([{...BREACHED, fixed: true}], [account]),
  ).toMatchObject([{status: 'unchecked'}]);
});

it('names a login without a website by its title', () => {
  const account = {...CLEAN_ACCOUNT, domain: null};

  expect(buildAccountRows([{...REUSED, domain: ''}], [account])).toMatchObject([
    {name: 'Shop'},
  ]);
});
