import {expect, test, type Page} from '@playwright/test';
import axios from 'axios';
import {deriveChannel} from '../../core/sync/channel';
import {createHttpRelayClient} from '../../core/sync/httpRelayClient';
import {createCipher} from '../../core/sync/message';
import {createFindings, SAMPLE_FINDINGS} from '../../dev/fakes/sampleFindings';
import {createStandInDesktop} from '../../dev/fakes/standInDesktop';
import {SERVER_URL} from '../support/addresses';
import {capturePhone} from '../support/capturePhone';
import {openPasswordFindings, showPairingCode} from '../support/pairing';
import {
  getVisibleText,
  openPhone,
  openTab,
  press,
  setOffline,
} from '../support/phone';

const INBOX_URL = '**/api/sync-messages/to-phone';
const SECRET_STORE = 'window.porchlight.runtime.services.secretStore';
const REAL_SCAN = {isSample: false, loginCount: 214};

const relay = createHttpRelayClient(axios.create({baseURL: SERVER_URL}));

async function createDesktop(page: Page) {
  return createStandInDesktop({
    pairingCode: await showPairingCode(page),
    relay,
  });
}

/** Opening the screen syncs. */
async function reopenFindings(page: Page) {
  await press(page, 'Back');
  await press(page, /Password findings/);
}

async function captureWithText(
  page: Page,
  name: string,
  text: string | RegExp,
) {
  await expect(getVisibleText(page, text)).toBeVisible();
  await capturePhone(page, name);
}

test.beforeEach(async ({page}) => {
  await openPhone(page);
  await openPasswordFindings(page);
});

test('pairing', async ({page}) => {
  await capturePhone(page, 'findings-empty');
  const desktop = await createDesktop(page);
  await capturePhone(page, 'pairing-code');
  await setOffline(page, true);
  await captureWithText(page, 'pairing-offline', "You're offline");
  await setOffline(page, false);
  await desktop.sync();
  await captureWithText(page, 'pairing-done', 'Your computer is paired');
  await press(page, 'Unpair');
  await capturePhone(page, 'pairing-unpair');
  await press(page, 'Cancel');
  await press(page, 'See password findings');
  await capturePhone(page, 'findings-no-scan');
  await desktop.unpair();
  await captureWithText(page, 'findings-unpaired', 'ended the pairing');
});

test('the list and a fix', async ({page}) => {
  await (await createDesktop(page)).pushFindings(SAMPLE_FINDINGS, REAL_SCAN);
  await press(page, 'See password findings');
  await capturePhone(page, 'findings-list');
  await press(page, /recipe-club/);
  await capturePhone(page, 'findings-fix');
  await press(page, 'Mark done');
  await setOffline(page, true);
  await press(page, 'Close');
  await page.getByRole('radio', {name: 'Fixed'}).click();
  await captureWithText(page, 'findings-fixed-offline', "You're offline");
  await setOffline(page, false);
  await press(page, 'Try again');
  await press(page, 'Back');
  await capturePhone(page, 'findings-hub');
  await openTab(page, 'Settings');
  await capturePhone(page, 'pairing-settings');
});

test('scans without open findings', async ({page}) => {
  const desktop = await createDesktop(page);
  await desktop.pushFindings([], REAL_SCAN);
  await press(page, 'See password findings');
  await capturePhone(page, 'findings-clean');
  await desktop.pushFindings([], {...REAL_SCAN, uncheckedCount: 12});
  await reopenFindings(page);
  await captureWithText(page, 'findings-incomplete', 'Results are incomplete');
  await desktop.pushFindings([], {...REAL_SCAN, loginCount: 0});
  await reopenFindings(page);
  await captureWithText(page, 'findings-no-logins', 'No logins were checked');
  await desktop.pushFindings([], {...REAL_SCAN, isSample: true});
  await reopenFindings(page);
  await captureWithText(page, 'findings-sample', 'Sample results only');
  await desktop.pushFindings(
    SAMPLE_FINDINGS.map(finding => ({...finding, fixed: true})),
    REAL_SCAN,
  );
  await reopenFindings(page);
  await captureWithText(page, 'findings-all-fixed', 'All fixed');
});

test('more findings than the phone holds', async ({page}) => {
  const desktop = await createDesktop(page);
  await desktop.pushFindings(
    [
      {
        domain: 'greater-metropolitan-teachers-credit-union.test',
        kind: 'breached',
        reuseCount: 1250,
        breachCount: 52_256_179,
      },
      ...createFindings(5200),
    ],
    {isSample: true, uncheckedCount: 38},
  );
  await press(page, 'See password findings');
  await captureWithText(page, 'findings-many', '5,000 passwords to change');
});

test('sync problems', async ({page}) => {
  await (await createDesktop(page)).pushFindings([], REAL_SCAN);
  await press(page, 'See password findings');
  await page.route(INBOX_URL, route => route.fulfill({status: 500}));
  await reopenFindings(page);
  await captureWithText(page, 'findings-sync-failed', "That didn't work");
  await page.route(INBOX_URL, route =>
    route.fulfill({
      json: {message: {id: crypto.randomUUID(), ciphertext: 'AAAA'}},
    }),
  );
  await press(page, 'Computer sync');
  await captureWithText(page, 'pairing-ignored', 'An update was ignored');
  await page.evaluate(() => localStorage.removeItem('secret:pairingCode'));
  await press(page, 'Sync now');
  await captureWithText(
    page,
    'pairing-missing-code',
    'Pair your computer again',
  );
});

test('a busy relay and a newer companion', async ({page}) => {
  const pairingCode = await showPairingCode(page);
  await createStandInDesktop({pairingCode, relay}).pushFindings([], REAL_SCAN);
  await expect(getVisibleText(page, 'Your computer is paired')).toBeVisible();
  await page.route(INBOX_URL, route => route.fulfill({status: 429}));
  await press(page, 'Sync now');
  await captureWithText(page, 'pairing-busy', 'Busy, retry in a minute');
  await page.unroute(INBOX_URL);

  const channel = deriveChannel(pairingCode, 'desktop');
  const ciphertext = createCipher(channel, 'to-phone').encrypt(
    Buffer.from(JSON.stringify({formatVersion: 2})),
  );
  await relay.putMessage(
    channel.credential,
    'to-phone',
    Buffer.from(ciphertext).toString('base64'),
  );
  await press(page, 'See password findings');
  await captureWithText(page, 'findings-newer-version', 'Update Porchlight');
});

test('a keychain that fails or is slow', async ({page}) => {
  await page.evaluate(
    `void (${SECRET_STORE}.getSecret = () => Promise.reject(new Error('Locked')))`,
  );
  await press(page, 'Pair your computer');
  await captureWithText(page, 'pairing-keychain-error', "Sync didn't start");

  await page.reload();
  await openPasswordFindings(page);
  await page.evaluate(
    `void (${SECRET_STORE}.getSecret = () => new Promise(() => {}))`,
  );
  await press(page, 'Finish pairing');
  await captureWithText(page, 'pairing-code-loading', 'Your pairing code');
});
