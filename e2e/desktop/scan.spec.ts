import {dirname} from 'node:path';
import {expect} from '@playwright/test';
import {test} from './support/fixtures';
import {
  CLEAN_LOGINS,
  createChromeCsv,
  createLogins,
  LOGINS,
} from './support/logins';

test('lists breached and reused accounts, worst first', async ({companion}) => {
  await companion.scanLogins(LOGINS);

  await expect(companion.getHeading('6 passwords to change')).toBeVisible();
  await expect(companion.getAccounts()).toHaveText([
    /example-shop.test.*Breached/,
    /quiz-corner.test.*Breached/,
    /trailmap.test.*hikingmaria.*Breached/,
    /bluebird-air.test.*Reused/,
    /city-library.test.*Reused/,
    /recipe-club.test.*Reused/,
  ]);
});

test('finds a password shared between two files', async ({companion}) => {
  await companion.dragFiles([
    await companion.writeExport([LOGINS[3]!], 'first.csv'),
    await companion.writeExport([LOGINS[4]!], 'second.csv'),
  ]);

  await expect(companion.getAccounts()).toHaveText([/Reused/, /Reused/]);
});

test('scans the file that the picker returns', async ({companion}) => {
  // The native dialog cannot be automated, so it is replaced by a handle to a private file.
  await companion.page.evaluate(async content => {
    const directory = await navigator.storage.getDirectory();
    const handle = await directory.getFileHandle('picked.csv', {create: true});
    await new Blob([content]).stream().pipeTo(await handle.createWritable());
    Object.assign(window, {showOpenFilePicker: async () => [handle]});
  }, createChromeCsv(LOGINS));

  await companion.clickButton('Choose files');

  await expect(companion.getAccounts()).toHaveCount(6);
});

test('shows the export steps of the chosen manager', async ({companion}) => {
  await companion.page.getByRole('radio', {name: 'Bitwarden'}).check();

  await expect(companion.getHeading('Export from Bitwarden')).toBeVisible();
});

test('reports a complete scan without findings as clean', async ({
  companion,
}) => {
  await companion.scanLogins(CLEAN_LOGINS);

  await expect(companion.getHeading('No problems found')).toBeVisible();
});

test('does not report a sample scan as clean', async ({companion}) => {
  await companion.launch({isSample: true});

  await companion.scanLogins(CLEAN_LOGINS);

  await expect(companion.page.getByText('Results are samples')).toBeVisible();
  await expect(companion.page.getByText(/No problems? found/)).toHaveCount(0);
});

test('cancelling stores no result', async ({companion, rangeServer}) => {
  rangeServer.setFault({kind: 'delay', delayMs: 3000});
  await companion.dragFiles([await companion.writeExport(createLogins(200))]);

  await companion.clickButton('Cancel');

  await expect(companion.getHeading('Drop your export here')).toBeVisible();
  await expect.poll(() => companion.page.workers()).toEqual([]);
});

test.describe('when the range endpoint answers with an HTML page', () => {
  test.beforeEach(async ({companion, rangeServer}) => {
    rangeServer.setFault({
      kind: 'response',
      status: 200,
      body: '<html></html>',
    });
    await companion.scanLogins([LOGINS[0]!, ...CLEAN_LOGINS]);
  });

  test('the logins are not checked, also after a restart', async ({
    companion,
  }) => {
    await expect(companion.getAccounts()).toHaveText(
      Array(3).fill(/Not checked/),
    );

    await companion.launch();

    await expect(companion.getHeading('Scan incomplete')).toBeVisible();
  });

  test('a cancelled retry can be started again', async ({
    companion,
    rangeServer,
  }) => {
    rangeServer.setFault({kind: 'delay', delayMs: 3000});

    await companion.clickButton('Try again');
    await companion.clickButton('Cancel');

    await expect(
      companion.page.getByRole('button', {name: 'Try again'}),
    ).toBeVisible();
  });

  test('a retry completes the scan', async ({companion, rangeServer}) => {
    rangeServer.resetState();

    await companion.clickButton('Try again');

    await expect(companion.getAccounts()).toHaveText([
      /example-shop.*Breached/,
    ]);
    await expect(companion.page.getByRole('alert')).toHaveCount(0);
  });
});

test.describe('an unusable file', () => {
  test('is named with its cause', async ({companion}) => {
    const content = '{"encrypted": true, "encKeyValidation_DO_NOT_EDIT": "x"}';

    await companion.dragFiles([
      await companion.writeExport(content, 'vault.json'),
    ]);

    await expect(companion.page.getByRole('listitem')).toHaveText(
      /vault.json.*encrypted/,
    );
  });

  test('is refused when it is a folder', async ({companion}) => {
    await companion.dragFiles([dirname(await companion.writeExport(LOGINS))]);

    await expect(companion.getHeading('We couldn’t read 1 file')).toBeVisible();
  });

  test('is not clean when it has no password', async ({companion}) => {
    const logins = [{domain: 'shop.test', username: 'maria', password: ''}];

    await companion.dragFiles([await companion.writeExport(logins)]);

    await expect(
      companion.getHeading('This export has no passwords'),
    ).toBeVisible();
  });
});
