import {toBase64} from '@exodus/bytes/base64.js';
import {utf8fromString} from '@exodus/bytes/utf8.js';
import {screen} from '@testing-library/react-native';
import {AxiosError} from 'axios';
import {deriveChannel} from '../../../../core/sync/channel';
import {createCipher} from '../../../../core/sync/message';
import type {ScanSummary} from '../../../../core/sync/syncState';
import {
  createFindings,
  SAMPLE_FINDINGS,
} from '../../../../dev/fakes/sampleFindings';
import {
  createStandInDesktop,
  type BareFinding,
} from '../../../../dev/fakes/standInDesktop';
import {
  pairDesktop,
  REAL_SCAN,
  REUSED_FINDING,
} from '../../../__tests__/support/desktop';
import {advanceTime, launchApp} from '../../../__tests__/support/launchApp';
import {
  createTestPhone,
  type TestPhone,
} from '../../../__tests__/support/testPhone';
import {SYNC_DEBOUNCE_MS} from '../../../store/actions/syncActions';
import {POLL_INTERVAL_MS} from '../useSyncPolling';

const CODE_PATTERN = /^(\w{4}\s){5}\w{4}$/;

async function openFindings(phone: TestPhone) {
  const app = await launchApp(phone);
  await app.openTab('Checks');
  await app.press(/Password findings/);
  return app;
}

async function openScan(
  findings: BareFinding[],
  scan: Partial<ScanSummary> = {},
) {
  const phone = createTestPhone();
  const {desktop, pairingCode} = await pairDesktop(phone);
  await desktop.pushFindings(findings, {...REAL_SCAN, ...scan});
  return {phone, desktop, pairingCode, app: await openFindings(phone)};
}

test('acceptance check 9: a stand-in desktop finding appears and can be marked fixed', async () => {
  const phone = createTestPhone();
  const app = await openFindings(phone);
  await app.press('Pair your computer');
  const desktop = createStandInDesktop({
    pairingCode: screen.getByText(CODE_PATTERN).props.children,
    relay: phone.services.relay,
  });

  await desktop.pushFindings([REUSED_FINDING]);
  await advanceTime(POLL_INTERVAL_MS);
  await app.press('See password findings');
  expect(screen.getByText('Used on 3 accounts')).toBeOnTheScreen();

  await app.press(/example-shop\.test/);
  await app.press('Mark done');
  await app.press('Close');
  expect(screen.getByText('Fixed')).toBeOnTheScreen();

  await advanceTime(SYNC_DEBOUNCE_MS);
  await desktop.sync();
  expect(desktop.getState().findings).toMatchObject([
    {...REUSED_FINDING, fixed: true},
  ]);
});

test('a keychain error while pairing is shown', async () => {
  const phone = createTestPhone();
  jest
    .spyOn(phone.services.secretStore, 'setSecret')
    .mockRejectedValue(new Error('Locked'));
  const app = await openFindings(phone);

  await app.press('Pair your computer');

  expect(screen.getByText(/couldn't save a pairing code/)).toBeOnTheScreen();
});

test('a pairing code that could not be read is read again', async () => {
  const phone = createTestPhone();
  const app = await openFindings(phone);
  jest
    .spyOn(phone.services.secretStore, 'getSecret')
    .mockRejectedValueOnce(new Error('Locked'));

  await app.press('Pair your computer');
  await advanceTime(POLL_INTERVAL_MS);

  expect(screen.getByText(CODE_PATTERN)).toBeOnTheScreen();
});

test('a paired computer without a scan is not a clean result', async () => {
  const phone = createTestPhone();
  await (await pairDesktop(phone)).desktop.sync();

  await openFindings(phone);

  expect(
    screen.getByRole('heading', {name: 'No scan results yet'}),
  ).toBeOnTheScreen();
});

test.each([
  [{}, 'No problems found'],
  [{uncheckedCount: 2}, 'Results are incomplete'],
  [{loginCount: 0}, 'No logins were checked'],
  [{isSample: true}, 'Sample results only'],
])('a scan without findings and with %j reads "%s"', async (scan, name) => {
  await openScan([], scan);

  expect(screen.getByRole('heading', {name})).toBeOnTheScreen();
});

test('findings beyond the sync limit are counted', async () => {
  await openScan(createFindings(5002));

  expect(screen.getByText('5,000 passwords to change')).toBeOnTheScreen();
  expect(
    screen.getByText('2 more problems on your computer'),
  ).toBeOnTheScreen();
});

test("the list explains Home's higher count", async () => {
  const {app} = await openScan(SAMPLE_FINDINGS);
  expect(screen.getByText('7 passwords to change')).toBeOnTheScreen();
  expect(
    screen.getByText(/^Home counts 9 problems, because 2 passwords are both/),
  ).toBeOnTheScreen();

  await app.press('Back');
  await app.openTab('Home');

  expect(screen.getByLabelText('Password problems: 9 open')).toBeOnTheScreen();
});

test('a fix stops reading as a sample once a real scan confirms its finding', async () => {
  const {app, desktop} = await openScan([REUSED_FINDING], {isSample: true});
  await app.press(/example-shop\.test/);
  expect(screen.getByText(/This is a sample result/)).toBeOnTheScreen();

  await desktop.pushFindings([], REAL_SCAN);
  await advanceTime(SYNC_DEBOUNCE_MS);

  expect(screen.queryByText(/This is a sample result/)).toBeNull();
});

test('a filter hides the other accounts', async () => {
  const {app} = await openScan(SAMPLE_FINDINGS);

  await app.pressByRole('radio', 'Reused (5)');

  expect(screen.getByText('trailmap.test')).toBeOnTheScreen();
  expect(screen.queryByText('example-shop.test')).toBeNull();
});

test('offline, stored findings are shown as possibly out of date', async () => {
  const {phone, app} = await openScan([REUSED_FINDING]);
  await app.quit();
  jest
    .spyOn(phone.services.relay, 'getMessage')
    .mockRejectedValue(new AxiosError('Network Error'));

  await openFindings(phone);

  expect(screen.getByText('example-shop.test')).toBeOnTheScreen();
  expect(
    screen.getByText(/These results may be out of date/),
  ).toBeOnTheScreen();
});

test('after a failed sync, an earlier clean scan does not read as clean', async () => {
  const {phone, app} = await openScan([]);
  await app.quit();
  jest
    .spyOn(phone.services.secretStore, 'getSecret')
    .mockRejectedValue(new Error('Locked'));

  await openFindings(phone);

  expect(
    screen.getByRole('heading', {name: 'May be out of date'}),
  ).toBeOnTheScreen();
});

test('a message from a newer companion asks for an update and withholds a clean result', async () => {
  const {phone, pairingCode, app} = await openScan([]);
  await app.quit();
  const channel = deriveChannel(pairingCode, 'desktop');
  const ciphertext = createCipher(channel, 'to-phone').encrypt(
    utf8fromString(JSON.stringify({formatVersion: 2})),
  );
  await phone.services.relay.putMessage(
    channel.credential,
    'to-phone',
    toBase64(ciphertext),
  );

  await openFindings(phone);

  expect(screen.getByText('Update Porchlight on this phone')).toBeOnTheScreen();
  expect(
    screen.getByRole('heading', {name: 'May be out of date'}),
  ).toBeOnTheScreen();
});

test('unpairing on the desktop is explained', async () => {
  const {phone, desktop, app} = await openScan([REUSED_FINDING]);
  await app.quit();

  await desktop.unpair();
  await openFindings(phone);

  expect(screen.getByText('Your computer ended the pairing')).toBeOnTheScreen();
});

test('Settings shows the pairing and can end it', async () => {
  const phone = createTestPhone();
  await (await pairDesktop(phone)).desktop.sync();
  const app = await launchApp(phone);
  await app.openTab('Settings');

  await app.press(/Paired · last update today/);
  await app.press('Unpair');
  await app.press('Yes, unpair');
  await app.press('Back');

  expect(screen.getByText('No computer paired')).toBeOnTheScreen();
});
