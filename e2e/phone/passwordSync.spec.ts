import {expect} from '@playwright/test';
import {test} from '../desktop/support/fixtures';
import {LOGINS} from '../desktop/support/logins';
import {openPasswordFindings, showPairingCode} from '../support/pairing';
import {getVisibleText, openPhone, press} from '../support/phone';

test.describe('with the real companion', () => {
  test.beforeEach(async ({page, companion}) => {
    await openPhone(page);
    await openPasswordFindings(page);
    await companion.pairPhone(await showPairingCode(page));
    await press(page, 'See password findings');
    await companion.openPage('Passwords');
    await companion.scanLogins(LOGINS);
    await expect(getVisibleText(page, '6 passwords to change')).toBeVisible();
  });

  test('an exported password fixed on the phone is fixed on the desktop', async ({
    page,
    companion,
  }) => {
    await press(page, /trailmap\.test/);
    await expect(
      getVisibleText(page, /same password on quiz-corner\.test/),
    ).toBeVisible();

    await press(page, 'Mark done');

    await companion.clickButton('Fixed 1');
    await expect(companion.getAccounts()).toHaveText([/trailmap.*Fixed/]);
  });

  test('an account fixed on the desktop is fixed on the phone after a relaunch', async ({
    page,
    companion,
  }) => {
    await companion.getAccounts('example-shop.test').click();
    await companion.clickButton('Mark fixed');

    await expect(async () => {
      await page.reload();
      await openPasswordFindings(page);
      await expect(getVisibleText(page, '1 of 6 fixed')).toBeVisible({
        timeout: 5000,
      });
    }).toPass();
  });
});

test('the developer panel pushes findings that are marked as samples', async ({
  page,
}) => {
  await openPhone(page);
  await openPasswordFindings(page);

  await press(page, 'Developer panel');
  await press(page, 'Push sample findings');
  await expect(getVisibleText(page, 'holds 9 findings')).toBeVisible();
  await press(page, 'Close');

  await expect(getVisibleText(page, 'These are sample results')).toBeVisible();
});
