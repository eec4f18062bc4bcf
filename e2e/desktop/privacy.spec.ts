import {execFileSync} from 'node:child_process';
import {createHash} from 'node:crypto';
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {expect} from '@playwright/test';
import {deriveChannel} from '../../core/sync/channel';
import {DATABASE_URL, SERVER_URL} from '../support/addresses';
import {test as companionTest} from './support/fixtures';
import {LOGINS} from './support/logins';
import {startRecordingProxy} from './support/recordingProxy';

function hashText(algorithm: string, text: string): string {
  return createHash(algorithm).update(text).digest('hex');
}

const PASSWORDS = LOGINS.map(login => login.password);
const SECRETS = [
  ...PASSWORDS,
  ...PASSWORDS.map(password => hashText('sha1', password).slice(5)),
];
const USERNAMES = LOGINS.map(login => login.username);
const DOMAINS = LOGINS.map(login => login.domain);

function findValues(text: string, values: string[]): string[] {
  const searchText = text.toLowerCase();
  return values.filter(value => searchText.includes(value.toLowerCase()));
}

/** Drops NUL bytes, so that text stored as UTF-16 matches too. */
function readAllFiles(directory: string): string {
  return readdirSync(directory, {recursive: true, withFileTypes: true})
    .filter(entry => entry.isFile())
    .map(entry => readFileSync(join(entry.parentPath, entry.name), 'latin1'))
    .join('\n')
    .replaceAll('\0', '');
}

type Traffic = {range: string; relay: string; page: string};

/** `traffic` pairs and scans, and leaves the findings waiting on the relay. */
const test = companionTest.extend<{traffic: Traffic}>({
  traffic: [
    async ({companion, rangeServer, standInPhone}, provide) => {
      const rangeProxy = await startRecordingProxy(rangeServer.url);
      const relayProxy = await startRecordingProxy(SERVER_URL);
      const pageRequests: string[] = [];
      companion.page
        .context()
        .on('request', request =>
          pageRequests.push(`${request.url()} ${request.postData()}`),
        );
      await companion.launch({
        rangeUrl: rangeProxy.url,
        serverUrl: relayProxy.url,
      });
      await companion.pairPhone(standInPhone.pairingCode);
      await companion.scanLogins(LOGINS);
      await companion.page.context().close();
      await companion.quit();
      rangeProxy.close();
      relayProxy.close();
      await provide({
        range: rangeProxy.getTraffic(),
        relay: relayProxy.getTraffic(),
        page: pageRequests.join('\n'),
      });
    },
    {auto: true},
  ],
});

test('the range endpoint receives one prefix per password and nothing else', ({
  traffic,
}) => {
  const prefixes = [...traffic.range.matchAll(/^GET \/range\/(\S*)/gm)].map(
    match => match[1],
  );

  expect(new Set(prefixes)).toEqual(
    new Set(
      PASSWORDS.map(password =>
        hashText('sha1', password).slice(0, 5).toUpperCase(),
      ),
    ),
  );
  expect(
    findValues(traffic.range, [...SECRETS, ...USERNAMES, ...DOMAINS, 'cookie']),
  ).toEqual([]);
});

test('the launcher receives no password, hash or username', ({traffic}) => {
  expect(traffic.page).toContain('findingIds');
  expect(findValues(traffic.page, [...SECRETS, ...USERNAMES])).toEqual([]);
});

test('relay traffic has no password, hash, username, domain or pairing code', async ({
  traffic,
  standInPhone,
}) => {
  const ciphertexts = [
    ...traffic.relay.matchAll(/"ciphertext":"([^"]+)"/g),
  ].map(match => atob(match[1]!));

  expect((await standInPhone.sync()).findings).toHaveLength(8);
  expect(
    findValues([traffic.relay, ...ciphertexts].join(), [
      ...SECRETS,
      ...USERNAMES,
      ...DOMAINS,
      standInPhone.pairingCode,
    ]),
  ).toEqual([]);
});

test('the relay’s table has no password, hash, username or domain', ({
  standInPhone,
}) => {
  const {credential} = deriveChannel(standInPhone.pairingCode, 'phone');

  const table = execFileSync(
    'psql',
    [
      '--tuples-only',
      '--no-align',
      '--command',
      "SELECT *, encode(ciphertext, 'escape') FROM sync_messages",
      DATABASE_URL,
    ],
    {encoding: 'latin1', maxBuffer: Infinity},
  );

  expect(table).toContain(hashText('sha256', credential));
  expect(
    findValues(table, [...SECRETS, ...USERNAMES, ...DOMAINS, credential]),
  ).toEqual([]);
});

test('no stored file has a password, hash, username or pairing code', ({
  companion,
  companionDirectory,
  standInPhone,
}) => {
  const content =
    readAllFiles(companion.dataDirectory) +
    readAllFiles(join(companionDirectory, 'profile'));

  expect(content.includes('example-shop.test')).toBe(true);
  expect(
    findValues(content, [...SECRETS, ...USERNAMES, standInPhone.pairingCode]),
  ).toEqual([]);
});

companionTest(
  'the Worker cannot reach a third origin',
  async ({companion, rangeServer}) => {
    const thirdOrigin = await startRecordingProxy(rangeServer.url);
    rangeServer.setFault({kind: 'delay', delayMs: 3000});
    const workerStarted = companion.page.waitForEvent('worker');
    await companion.dragFiles([await companion.writeExport(LOGINS)]);

    const request = (await workerStarted).evaluate(
      url => fetch(url),
      `${thirdOrigin.url}/range/00000`,
    );

    await expect(request).rejects.toThrow('Failed to fetch');
    expect(thirdOrigin.getTraffic()).toBe('');
    thirdOrigin.close();
  },
);
