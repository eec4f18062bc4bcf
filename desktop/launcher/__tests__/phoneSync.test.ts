import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {describe, expect, it, onTestFinished} from 'vitest';
import {startMockServer} from '../../../dev/mock-server/startMockServer';
import {DATA_FILE_NAME} from '../dataStore';
import {createMemorySecretStore, LOCKED_SECRET_STORE} from './secretStores';
import {createStandInPhone} from './standInPhone';
import {SCAN, startTestLauncher} from './testLauncher';

async function startDevices() {
  const relay = await startMockServer({port: 0});
  onTestFinished(() => relay.close());
  const launcher = await startTestLauncher({serverUrl: relay.url});
  return {relay, launcher, phone: createStandInPhone(relay.url)};
}

/** Pairs, scans and delivers the scan to the phone. */
async function startSyncedDevices() {
  const devices = await startDevices();
  const {launcher, phone} = devices;
  await phone.update({planName: 'Premium'});
  await launcher.http.put('/pairing', {code: phone.pairingCode});
  await launcher.http.post('/scans', SCAN);
  await launcher.syncNow();
  await phone.sync();
  return devices;
}

describe('pairing', () => {
  it('refuses a mistyped code without contacting the relay', async () => {
    const {launcher, relay} = await startDevices();

    const {data} = await launcher.http.put('/pairing', {code: 'ABCD'});

    expect(data.code).toBe('invalid_code');
    expect(relay.getRequests()).toEqual([]);
  });

  it('is refused without a server address', async () => {
    const {phone} = await startDevices();
    const {http} = await startTestLauncher({serverUrl: undefined});

    const {data} = await http.put('/pairing', {code: phone.pairingCode});

    expect(data.code).toBe('no_server');
  });

  it('shares nothing with a second phone before confirmation', async () => {
    const {launcher, relay} = await startSyncedDevices();
    const secondPhone = createStandInPhone(relay.url);
    await launcher.http.patch('/freezes', {bureau: 'equifax', isFrozen: true});

    await launcher.http.put('/pairing', {code: secondPhone.pairingCode});

    expect(await secondPhone.sync()).toMatchObject({
      findings: [],
      lastScan: null,
      freezes: [],
    });
  });
});

describe('sync', () => {
  it('tells the phone that a scan was partial', async () => {
    const {phone} = await startSyncedDevices();

    expect((await phone.sync()).lastScan).toMatchObject({
      loginCount: 5,
      uncheckedCount: 2,
    });
  });

  it('continues after a restart', async () => {
    const {launcher, phone} = await startSyncedDevices();
    await launcher.close();
    await phone.markFixed('shop.test');

    const restarted = await startTestLauncher(launcher.options);
    await restarted.syncNow();

    expect((await restarted.http.get('/findings')).data).toMatchObject([
      {accountId: 'shop', fixed: true},
    ]);
  });

  it('lets a rescan reopen a finding whose "fixed" had not arrived yet', async () => {
    const {launcher, phone} = await startSyncedDevices();
    await phone.markFixed('shop.test');

    await launcher.http.post('/scans', SCAN);
    await launcher.syncNow();

    expect((await phone.sync()).findings).toMatchObject([{fixed: false}]);
  });

  it.each([
    ['offline', {kind: 'drop'}],
    ['busy', {kind: 'rate_limit'}],
    ['failed', {kind: 'response', status: 200, body: '<html></html>'}],
  ] as const)('reports %s until the relay recovers', async (problem, fault) => {
    const {launcher, relay} = await startSyncedDevices();

    relay.setFault(fault);
    await launcher.syncNow();
    expect((await launcher.getStatus()).pairing?.problem).toBe(problem);

    relay.setFault(null);
    await launcher.syncNow();
    expect((await launcher.getStatus()).pairing?.problem).toBeNull();
  });

  it.each([
    ['credentialStore', LOCKED_SECRET_STORE],
    ['missingCode', createMemorySecretStore()],
  ])('reports %s after a restart', async (problem, secretStore) => {
    const {launcher} = await startSyncedDevices();
    await launcher.close();

    const restarted = await startTestLauncher({
      ...launcher.options,
      secretStore,
    });
    await restarted.syncNow();

    expect((await restarted.getStatus()).pairing?.problem).toBe(problem);
  });
});

describe('unpairing', () => {
  it('by the phone erases its state and the secret, and keeps the findings', async () => {
    const {launcher, phone} = await startSyncedDevices();
    const {dataDirectory, secretStore} = launcher.options;

    await phone.unpair();
    await launcher.syncNow();

    const content = await readFile(join(dataDirectory, DATA_FILE_NAME), 'utf8');
    expect(content).not.toContain('Premium');
    expect(content).toContain('shop.test');
    expect(await secretStore.readSecret()).toBeNull();
  });

  it('notifies the phone', async () => {
    const {launcher, phone} = await startSyncedDevices();

    const {data} = await launcher.http.delete('/pairing');

    expect(data).toEqual({wasPhoneNotified: true});
    expect((await phone.sync()).findings).toEqual([]);
  });

  it('succeeds offline and says that the phone was not notified', async () => {
    const {launcher, relay} = await startSyncedDevices();
    relay.setFault({kind: 'drop'});

    const {data} = await launcher.http.delete('/pairing');

    expect(data).toEqual({wasPhoneNotified: false});
    expect((await launcher.getStatus()).pairing).toBeNull();
  });
});
