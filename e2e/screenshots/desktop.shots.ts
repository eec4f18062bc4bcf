import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import {expect} from '@playwright/test';
import type {Page} from '@playwright/test';
import type {TaskArea, TaskState} from '../../core/records';
import type {SyncState} from '../../core/sync/syncState';
import {LOCKED_SECRET_STORE} from '../../desktop/launcher/__tests__/secretStores';
import {DATA_FILE_NAME} from '../../desktop/launcher/dataStore';
import {test} from '../desktop/support/fixtures';
import {CLEAN_LOGINS, createLogins, LOGINS} from '../desktop/support/logins';

const OUTPUT_DIRECTORY = 'build/screenshots/desktop';
const updatedAt = '2027-01-04T12:00:00.000Z';

const TASKS: [TaskArea, TaskState][] = [
  ['email', 'done'],
  ['email', 'done'],
  ['email', 'open'],
  ['broker', 'inProgress'],
  ['freeze', 'done'],
  ['mfa', 'open'],
  ['password', 'done'],
];

const PHONE_STATE: Partial<SyncState> = {
  planName: 'Premium',
  freezes: [
    {bureau: 'equifax', state: 'frozen', frozenAt: '2027-01-04', updatedAt},
    {bureau: 'experian', state: 'frozen', frozenAt: '2027-01-04', updatedAt},
    {bureau: 'transunion', state: 'lifted', liftUntil: '2099-02-01', updatedAt},
  ],
  tasks: TASKS.map(([area, state], index) => ({
    id: `task-${index}`,
    area,
    state,
    updatedAt,
  })),
};

/** Waits for `expectedText`, then saves and audits the window in both color schemes. */
async function captureWindow(
  page: Page,
  name: string,
  expectedText: string,
): Promise<void> {
  await expect(page.getByText(expectedText).first()).toBeVisible();
  await page.mouse.move(0, 0);
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({colorScheme});
    await page.screenshot({
      path: join(OUTPUT_DIRECTORY, `${name}-${colorScheme}.png`),
    });
    const {violations} = await new AxeBuilder({page}).setLegacyMode().analyze();
    const problems = violations.flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html}`),
    );
    expect.soft(problems, `${name}, ${colorScheme}`).toEqual([]);
  }
}

test('desktop: before the results', async ({companion, rangeServer}) => {
  const {page} = companion;
  await captureWindow(page, 'welcome', 'Drop your export here');

  await companion.dragFiles([
    await companion.writeExport(
      '{"encrypted": true, "encKeyValidation_DO_NOT_EDIT": "x"}',
      'bitwarden_export.json',
    ),
    await companion.writeExport(
      'title,note\nWi-Fi,Ask Sam\n',
      'securenotes.csv',
    ),
  ]);
  await captureWindow(page, 'rejected', 'We couldn’t read 2 files');

  await companion.dragFiles([
    await companion.writeExport([{...LOGINS[0]!, password: ''}]),
  ]);
  await captureWindow(page, 'no-logins', 'This export has no passwords');

  await page.route('**/api/scans', route => route.fulfill({status: 500}));
  await companion.dragFiles([await companion.writeExport(LOGINS)]);
  await captureWindow(page, 'scan-failed', 'The scan didn’t finish');

  rangeServer.setFault({kind: 'delay', delayMs: 300});
  const largeExport = await companion.writeExport(createLogins(1200));
  await companion.dragFiles([largeExport]);
  await expect(page.getByText(/^[1-9]\d* of/)).toBeVisible();
  await captureWindow(page, 'scanning', 'of 1,200 passwords');
  await companion.clickButton('Cancel');

  await companion.dragFiles([largeExport], 'dragOver');
  await captureWindow(page, 'dragging', 'Drop to scan');

  await writeFile(join(companion.dataDirectory, DATA_FILE_NAME), '{');
  await companion.launch();
  await captureWindow(page, 'unreadable-data', 'couldn’t be read');

  await companion.quit();
  await captureWindow(page, 'stopped', 'Porchlight has stopped');
});

test('desktop: results', async ({companion}) => {
  const {page} = companion;
  await companion.scanLogins(LOGINS);
  await companion.getAccounts('quiz-corner.test').click();
  await captureWindow(page, 'results', 'Delete your export now');

  await companion.clickButton('Delete file');
  await companion.clickButton('Mark fixed');
  await captureWindow(page, 'results-fixed', 'Marked fixed');

  await companion.clickButton('Dismiss');
  await page.getByRole('searchbox').fill('dentist');
  await captureWindow(page, 'results-no-match', 'No account matches');

  await companion.clickButton('Erase results');
  await captureWindow(page, 'erase-dialog', 'Erase these results?');

  await companion.launch();
  await captureWindow(page, 'results-restored', 'Usernames aren’t saved');

  await page.setViewportSize({width: 680, height: 830});
  await captureWindow(page, 'results-narrow', 'Your passwords');
});

test('desktop: clean, sample, incomplete and large scans', async ({
  companion,
  rangeServer,
}) => {
  const {page} = companion;
  await companion.scanLogins(CLEAN_LOGINS);
  await captureWindow(page, 'results-clean', 'No problems found');

  await companion.launch();
  await captureWindow(page, 'results-clean-restored', 'No problems found');

  await companion.launch({isSample: true});
  await companion.scanLogins(CLEAN_LOGINS);
  await captureWindow(page, 'results-sample', 'Sample scan finished');

  await companion.launch();
  rangeServer.setFault({kind: 'rate_limit'});
  await companion.scanLogins(CLEAN_LOGINS);
  await captureWindow(page, 'results-incomplete', 'Scan incomplete');

  rangeServer.resetState();
  await companion.scanLogins([
    {
      domain:
        'greater-tri-county-association-of-retired-teachers-cooperative.test',
      username:
        'maria.guadalupe.alvarez-fitzgerald@retired-teachers.example.test',
      password: '123456',
    },
    ...createLogins(9999, 100),
  ]);
  await companion.clickButton('Keep');
  await captureWindow(page, 'results-large', '10,000 passwords to change');
});

test.describe(() => {
  test.use({fileWritePermission: 'block'});

  test('desktop: deletion refused', async ({companion}) => {
    await companion.scanLogins(LOGINS);
    await companion.clickButton('Delete file');
    await captureWindow(companion.page, 'deletion-refused', 'wasn’t deleted');
  });
});

test('desktop: pairing and sync', async ({
  companion,
  rangeServer,
  standInPhone,
}) => {
  const {page} = companion;
  await companion.launch({secretStore: LOCKED_SECRET_STORE});
  await companion.openPage('Freezes and fixes');
  await captureWindow(page, 'fixes-unpaired', 'Pair your phone to see');

  await companion.openPage('Your phone');
  await captureWindow(page, 'pairing', 'Pairing code');

  await companion.submitPairingCode('7K2M QX91 4HTB 0RDW C8NE 5YFA');
  await captureWindow(page, 'pairing-typo', 'has a typo');

  await companion.submitPairingCode(standInPhone.pairingCode);
  await captureWindow(page, 'pairing-no-keychain', 'locked or missing');

  await companion.launch();
  await companion.scanLogins(LOGINS);
  await companion.pairPhone(standInPhone.pairingCode);
  await captureWindow(page, 'phone-waiting', 'Waiting for phone');

  await standInPhone.update(PHONE_STATE);
  await companion.clickButton('Send results');
  await captureWindow(page, 'phone-synced', 'Sync is on');

  await companion.clickButton('Unpair');
  await captureWindow(page, 'unpair-dialog', 'Unpair this phone?');
  await page.keyboard.press('Escape');

  await companion.openPage('Freezes and fixes');
  await captureWindow(page, 'fixes', '2 of 4 frozen');

  rangeServer.setFault({kind: 'drop'});
  await companion.launch({serverUrl: rangeServer.url});
  await companion.openPage('Your phone');
  await captureWindow(page, 'phone-offline', 'You’re offline');

  await standInPhone.unpair();
  await companion.launch();
  await companion.openPage('Your phone');
  await captureWindow(page, 'phone-unpaired', 'ended the pairing');
});
