import {expect, test, type Page} from '@playwright/test';
import {subDays} from 'date-fns/subDays';
import sampleData from '../../dev/mock-server/sampleData.json';
import type {AppData} from '../../src/domain/appData';
import type {Breach, SignInMethod} from '../../src/domain/records';
import {addWatchedSite} from '../../src/domain/sites/watchedSites';
import {capturePhone} from '../support/capturePhone';
import {getVisibleText, openPhone, openTab, press} from '../support/phone';
import {getSiteField, openSites, swipeSiteRow} from '../support/sites';

const LONG_LABEL = 'Tri-County Mutual Benefit Cooperative Members Association';

const SITES: [label: string, domain: string, method: SignInMethod][] = [
  ['Example Shop', 'example-shop.test', 'none'],
  ['Google', 'google.com', 'none'],
  ['Yahoo', 'yahoo.com', 'passkey'],
  ['PayPal', 'paypal.com', 'sms'],
  ['Trailmap', 'trailmap.test', 'app'],
  ['My credit union', '', 'none'],
  [LONG_LABEL, 'tri-county-mutual-benefit-cooperative.test', 'none'],
];

function seedSites(draft: AppData, now: Date) {
  for (const [label, domain, signInMethod] of SITES) {
    addWatchedSite(draft, {id: label, label, domain, signInMethod}, now);
  }
}

/** Serves the sample breaches and one that Example Shop suffered last month. */
async function routeCatalogue(
  page: Page,
  {isComplete = true, ageDayCount = 0} = {},
) {
  const now = new Date();
  const newBreach: Breach = {
    id: 'ExampleShopRewards',
    title: 'Example Shop Rewards',
    domain: 'example-shop.test',
    breachDate: subDays(now, 30).toISOString().slice(0, 10),
    addedAt: now.toISOString(),
    dataClasses: ['Email addresses', 'Passwords', 'Partial credit card data'],
    isVerified: true,
  };
  const refreshedAt = subDays(now, ageDayCount).toISOString();
  await page.route('**/api/breaches', route =>
    route.fulfill({
      headers: {'x-catalogue-refreshed-at': refreshedAt},
      json: {
        breaches: [...sampleData.breaches, newBreach],
        isComplete,
        updatedAt: refreshedAt,
      },
    }),
  );
}

async function captureSite(page: Page, label: string, name: string) {
  await press(page, new RegExp(`^${label}`));
  await capturePhone(page, name);
  await press(page, 'Back');
}

test('adding a site', async ({page}) => {
  await routeCatalogue(page);
  await openPhone(page);
  await openSites(page);
  await capturePhone(page, 'sites-empty');
  await press(page, 'Add a site');
  await capturePhone(page, 'site-add');
  await getSiteField(page).fill('tr');
  await capturePhone(page, 'site-add-matches');
  await press(page, /^Add Trailmap/);
  await capturePhone(page, 'site-add-method');
  await page.getByRole('radio', {name: /^None/}).click();
  await capturePhone(page, 'site-add-done');
  await getSiteField(page).fill('www.trailmap.test');
  await getSiteField(page).press('Enter');
  await capturePhone(page, 'site-add-duplicate');
});

test('the site list and a site in each status', async ({page}) => {
  await routeCatalogue(page);
  await openPhone(page, {seed: seedSites});
  await page.getByText('New breach at').waitFor();
  await capturePhone(page, 'home-site-alert');
  await openTab(page, 'Checks');
  await capturePhone(page, 'checks-site-alert');
  await press(page, /Sites you use/);
  await capturePhone(page, 'sites');
  await captureSite(page, 'Example Shop', 'site-new-breach');
  await captureSite(page, 'Google', 'site-no-known-breach');
  await captureSite(page, LONG_LABEL, 'site-long');
  await press(page, /^Trailmap/);
  await press(page, /^Fix: Trailmap/);
  await press(page, 'Mark done');
  await press(page, 'Close');
  await capturePhone(page, 'site-fixed');
  await press(page, 'Back');
  await swipeSiteRow(page, 'Google');
  await capturePhone(page, 'sites-swiped');
  await press(page, 'Delete Google');
  await capturePhone(page, 'sites-delete');
});

test('a site without a web address', async ({page}) => {
  await routeCatalogue(page);
  await openPhone(page, {seed: seedSites});
  await openSites(page);
  await press(page, /^My credit union/);
  await capturePhone(page, 'site-not-watched');
  await press(page, 'Add its web address');
  await press(page, 'Start watching');
  await capturePhone(page, 'site-address-error');
});

test('the site list without a current catalogue', async ({page}) => {
  await page.route('**/api/breaches', () => {});
  await openPhone(page, {seed: seedSites});
  await openSites(page);
  await capturePhone(page, 'sites-loading');
  await expect(getVisibleText(page, /You're offline/)).toBeVisible();
  await capturePhone(page, 'sites-offline');
  await routeCatalogue(page, {isComplete: false});
  await press(page, 'Check now');
  await capturePhone(page, 'sites-incomplete');
  await routeCatalogue(page, {ageDayCount: 3});
  await press(page, 'Check now');
  await capturePhone(page, 'sites-stale');
  await page.route('**/api/breaches', route => route.fulfill({json: {}}));
  await press(page, 'Check now');
  await captureSite(page, 'Google', 'site-check-failed');
});

test('passkeys and 2FA', async ({page}) => {
  await routeCatalogue(page);
  await openPhone(page);
  await openTab(page, 'Fixes');
  await press(page, /Passkeys and 2FA/);
  await capturePhone(page, 'sign-in-empty');
  await openPhone(page, {seed: seedSites});
  await openTab(page, 'Fixes');
  await press(page, /Passkeys and 2FA/);
  await capturePhone(page, 'sign-in-list');
  await captureSite(page, 'Example Shop', 'sign-in-guide-general');
  await press(page, /^Google/);
  await page.getByRole('checkbox').first().click();
  await capturePhone(page, 'sign-in-guide');
  await press(page, 'I turned it on');
  await page.getByRole('radio', {name: /^Passkey Your face/}).click();
  await capturePhone(page, 'sign-in-guide-done');
});
