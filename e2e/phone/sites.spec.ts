import {randomUUID} from 'node:crypto';
import {expect, test, type Page} from '@playwright/test';
import {addWatchedSite} from '../../src/domain/sites/watchedSites';
import {getVisibleText, openPhone, openTab, press} from '../support/phone';
import {getSiteField, openSites, swipeSiteRow} from '../support/sites';

async function openPhoneWithSites(page: Page, labels: string[]) {
  await openPhone(page, {
    seed(draft, now) {
      for (const label of labels) {
        const site = {id: label, label, domain: `${label}.test`};
        addWatchedSite(draft, {...site, signInMethod: 'none'}, now);
      }
    },
  });
}

test('acceptance check 5: a published breach of a watched site leads to its fix', async ({
  page,
}) => {
  const domain = `shop-${randomUUID().slice(0, 8)}.test`;
  await openPhone(page);
  await openSites(page);
  await press(page, 'Add a site');
  await getSiteField(page).fill(`https://www.${domain}/login`);
  await getSiteField(page).press('Enter');
  await page.getByRole('radio', {name: /^Passkey/}).click();
  await press(page, 'Done');
  await expect(getVisibleText(page, 'Sample check only')).toBeVisible();

  await press(page, 'Developer panel');
  await press(page, 'Publish a breach');
  await expect(page.getByText(`Published a breach of ${domain}`)).toBeVisible();
  await press(page, 'Run the background task');
  await expect(page.getByText('The task raised 1 alert.')).toBeVisible();
  await page.reload();
  await press(page, new RegExp(`New breach at ${domain}`));

  await expect(getVisibleText(page, /so you may be affected/)).toBeVisible();
});

test('a swipe deletes one site, also after a relaunch', async ({page}) => {
  await openPhoneWithSites(page, ['Alder', 'Birch']);
  await openSites(page);

  await swipeSiteRow(page, 'Alder');
  await press(page, 'Delete Alder');
  await press(page, 'Delete site');
  await expect(getVisibleText(page, 'Watching 1 site')).toBeVisible();
  await page.reload();
  await openSites(page);

  await expect(page.getByRole('button', {name: /^Birch/})).toBeVisible();
  await expect(page.getByRole('button', {name: /^Alder/})).toHaveCount(0);
});

test('a site still opens after a cancelled deletion', async ({page}) => {
  await openPhoneWithSites(page, ['Alder']);
  await openSites(page);
  await swipeSiteRow(page, 'Alder');
  await press(page, 'Delete Alder');
  await press(page, 'Cancel');
  await expect(page.getByRole('button', {name: 'Delete Alder'})).toHaveCount(0);

  await press(page, /^Alder/);

  await expect(page.getByRole('heading', {name: 'Alder'})).toBeVisible();
});

test('a recorded sign-in method shows in the account list', async ({page}) => {
  await openPhoneWithSites(page, ['Alder']);
  await openTab(page, 'Fixes');
  await press(page, /Passkeys and 2FA/);
  await press(page, /^Alder/);

  await press(page, 'I turned it on');
  await page.getByRole('radio', {name: /^Authenticator app/}).click();
  await press(page, 'Back');

  await expect(
    page.getByRole('heading', {name: 'On for 1 of 1'}),
  ).toBeVisible();
});
