import {describe, expect, test} from 'vitest';
import type {ScanReport} from '../types';
import {createChromeFile, createFile} from './support/exports';
import {scanFiles, startRangeServer} from './support/rangeServer';

type Logins = Parameters<typeof createChromeFile>[0];

async function scanLogins(
  logins: Logins,
  idKey = 'test-key',
): Promise<ScanReport> {
  const server = await startRangeServer({password: 900, hunter2: 30});
  return (await scanFiles(server, [createChromeFile(logins)], {idKey})).report;
}

describe('one password is not reuse', () => {
  test.each([
    [
      'on subdomains of one site',
      'https://www.shop.test',
      'https://m.shop.test',
    ],
    ['on aliases of one service', 'https://twitter.com', 'https://x.com'],
    [
      'on a site and its app',
      'https://shop.test',
      'android://aGFzaA==@test.shop.app/',
    ],
  ])('%s', async (_description, firstUrl, secondUrl) => {
    const report = await scanLogins([
      [firstUrl, 'Ana', 's3cret'],
      [secondUrl, 'ana', 's3cret'],
    ]);
    expect(report).toMatchObject({
      loginCount: 2,
      accounts: [{status: 'clean'}],
      findings: [],
    });
  });
});

describe('one password is reuse', () => {
  test.each([
    ['on two sites', 'https://shop.test', 'https://bank.test', 'ana'],
    [
      'for two usernames on one site',
      'https://shop.test',
      'https://shop.test',
      'ben',
    ],
    [
      'on two tenants of a shared host',
      'https://a.github.io',
      'https://b.github.io',
      'ana',
    ],
    ['on two routers', 'http://192.168.0.1', 'http://192.168.1.1', 'ana'],
  ])('%s', async (_description, firstUrl, secondUrl, secondUsername) => {
    const {findings} = await scanLogins([
      [firstUrl, 'ana', 's3cret'],
      [secondUrl, secondUsername, 's3cret'],
    ]);
    const expected = {
      kind: 'reused',
      reuseCount: 2,
      reuseGroupId: findings[0].reuseGroupId,
    };
    expect(findings).toMatchObject([expected, expected]);
  });
});

test('reuse is found across files', async () => {
  const {report} = await scanFiles(await startRangeServer(), [
    createChromeFile([['https://shop.test', 'ana', 's3cret']]),
    createChromeFile([['https://bank.test', 'ana', 's3cret']]),
  ]);
  expect(report.findings).toHaveLength(2);
});

test('a breached and reused password gives a finding of each kind', async () => {
  const {findings} = await scanLogins([
    ['https://a.test', 'ana', 'password'],
    ['https://b.test', 'ana', 'password'],
  ]);
  expect(findings.map(({kind, domain}) => `${kind} ${domain}`)).toEqual([
    'breached a.test',
    'breached b.test',
    'reused a.test',
    'reused b.test',
  ]);
});

test('the worst of an account’s passwords wins', async () => {
  const {findings} = await scanLogins(
    ['s3cret', 'password', 'hunter2'].map(password => [
      'https://shop.test',
      'ana',
      password,
    ]),
  );
  expect(findings).toMatchObject([{kind: 'breached', breachCount: 900}]);
});

test('accounts are ordered worst first', async () => {
  const {accounts} = await scanLogins([
    ['https://a.test', 'ana', 'unique'],
    ['https://b.test', 'ana', 'shared'],
    ['https://c.test', 'ana', 'shared'],
    ['https://d.test', 'ana', 'hunter2'],
    ['https://e.test', 'ana', 'password'],
  ]);
  expect(accounts.map(account => account.domain)).toEqual([
    'e.test',
    'd.test',
    'b.test',
    'c.test',
    'a.test',
  ]);
});

test('finding and group ids do not depend on the password', async () => {
  const scanPair = (password: string) =>
    scanLogins([
      ['https://a.test', 'ana', password],
      ['https://b.test', 'ana', password],
    ]);
  expect((await scanPair('first')).findings).toEqual(
    (await scanPair('second')).findings,
  );
});

test('finding ids differ between installs', async () => {
  const logins: Logins = [['https://shop.test', 'ana', 'password']];
  const [first] = (await scanLogins(logins, 'first-key')).findings;
  const [second] = (await scanLogins(logins, 'second-key')).findings;
  expect(first.id).not.toBe(second.id);
});

test('the finding of a login without a URL does not hold its title', async () => {
  const server = await startRangeServer({password: 900});
  const {report} = await scanFiles(server, [
    createFile('Title,URL,Username,Password\nLaptop (ana),,ana,password'),
  ]);
  expect(report.findings).toEqual([
    {
      id: expect.stringMatching(/^[0-9a-f]{32}$/),
      domain: '',
      kind: 'breached',
      breachCount: 900,
      reuseCount: 0,
    },
  ]);
});

test('the change-password URL uses only the host of the login URL', async () => {
  const {accounts} = await scanLogins([
    ['http://ana:token@id.shop.test/login?session=1', 'ana', 's3cret'],
  ]);
  expect(accounts[0].changePasswordUrl).toBe(
    'https://id.shop.test/.well-known/change-password',
  );
});

test('the report counts a file’s skipped rows by reason', async () => {
  const csv =
    'type,name,login_password\nlogin,Shop,s3cret\nlogin,Bank,\nnote,A,\nnote,B,';
  const {report} = await scanFiles(await startRangeServer(), [
    createFile(csv, 'vault.csv'),
  ]);
  expect(report.files).toEqual([
    {
      name: 'vault.csv',
      format: 'Bitwarden (CSV)',
      loginCount: 1,
      skippedCounts: {noPassword: 1, notLogin: 2, deleted: 0},
    },
  ]);
});
