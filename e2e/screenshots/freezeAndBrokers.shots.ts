import {expect, test, type Page} from '@playwright/test';
import {addDays} from 'date-fns/addDays';
import {BUREAUS} from '../../core/records';
import {BROKER_GROUPS} from '../../src/content/brokers/brokerGroups';
import type {AppData} from '../../src/domain/appData';
import {setBrokerStatus} from '../../src/domain/brokers/brokerStatus';
import {toDay} from '../../src/domain/dates';
import {liftFreeze, markFrozen} from '../../src/domain/freezes/freezeChanges';
import {capturePhone} from '../support/capturePhone';
import {getVisibleText, openPhone, openTab, press} from '../support/phone';

type Seed = (draft: AppData, now: Date) => void;

async function openFreeze(page: Page, seed?: Seed) {
  await openPhone(page, {seed});
  await press(page, /^Credit freezes/);
}

async function openBrokers(page: Page, seed?: Seed) {
  await openPhone(page, {seed});
  await openTab(page, 'Checks');
  await press(page, /^Data brokers/);
}

async function fillProfile(page: Page, fullName: string, city: string) {
  await page.getByLabel('Full name').fill(fullName);
  await page.getByLabel('City or town').fill(city);
  await page.getByLabel('State', {exact: true}).fill('California');
  await page.getByLabel('Phone (optional)').fill('415.555.0132');
}

async function saveProfile(page: Page, fullName: string, city: string) {
  await press(page, /^Add your details/);
  await fillProfile(page, fullName, city);
  await press(page, 'Save');
  await expect(getVisibleText(page, fullName)).toBeVisible();
}

/** Makes one method of a device service reject, or never settle. */
async function injectFault(
  page: Page,
  methodPath: string,
  fault: 'rejects' | 'pending' = 'rejects',
) {
  const result =
    fault === 'rejects'
      ? 'Promise.reject(new Error("Injected fault"))'
      : 'new Promise(() => {})';
  await page.evaluate(
    `void (window.porchlight.runtime.services.${methodPath} = () => ${result})`,
  );
}

test('credit freeze: first visit and guides', async ({page}) => {
  await openFreeze(page);
  await capturePhone(page, 'freeze-empty');
  await injectFault(page, 'linkOpener.openUrl');
  await press(page, 'Open site');
  await capturePhone(page, 'freeze-browser-failed');
  for (const [title, name] of [
    [/^How a freeze works/, 'facts'],
    [/^Phone and mail/, 'contacts'],
    [/^More you can protect/, 'related'],
  ] as const) {
    await press(page, title);
    await capturePhone(page, `freeze-${name}`);
    await press(page, 'Close');
  }
});

test('credit freeze: frozen and lifted', async ({page}) => {
  await openFreeze(page, (draft, now) => {
    markFrozen(draft, 'equifax', addDays(now, -6));
    markFrozen(draft, 'experian', addDays(now, -6));
  });
  await capturePhone(page, 'freeze-half');
  await press(page, /^Equifax/);
  await capturePhone(page, 'freeze-frozen');
  await press(page, 'Temporarily lift');
  const dayField = page.getByLabel('Last day of the lift');
  await dayField.fill('2020-01-01');
  await press(page, 'Save lift');
  await capturePhone(page, 'freeze-lift-past');
  await dayField.fill(toDay(addDays(new Date(), 7)));
  await press(page, 'Save lift');
  await capturePhone(page, 'freeze-lifted');
  await press(page, 'Mark not frozen');
  await capturePhone(page, 'freeze-undo');
});

test('credit freeze: all frozen, one after a lift', async ({page}) => {
  await openFreeze(page, (draft, now) => {
    const earlierDate = addDays(now, -30);
    BUREAUS.forEach(bureau => markFrozen(draft, bureau, earlierDate));
    liftFreeze(draft, 'experian', toDay(addDays(now, -2)), earlierDate);
  });
  await capturePhone(page, 'freeze-done');
});

test('brokers: first visit and the profile form', async ({page}) => {
  await openBrokers(page);
  await capturePhone(page, 'brokers-empty');
  await press(page, /^Add your details/);
  await capturePhone(page, 'broker-profile-empty');
  await page.getByLabel('State', {exact: true}).fill('New');
  await page.getByLabel('Phone (optional)').fill('555');
  await press(page, 'Save');
  await capturePhone(page, 'broker-profile-errors');
  await press(page, /^Back$/);
  await capturePhone(page, 'broker-profile-discard');
  await press(page, 'Cancel');
  await fillProfile(page, 'Dana Whitfield', 'Fresno');
  await injectFault(page, 'secretStore.getSecret');
  await press(page, 'Save');
  await capturePhone(page, 'broker-profile-save-failed');
});

test('brokers: from search to request', async ({page}) => {
  await openBrokers(page);
  await saveProfile(page, 'Dana Whitfield', 'Fresno');
  await press(page, /^Californians/);
  await capturePhone(page, 'brokers-drop');
  await press(page, 'Close');
  await press(page, 'Next: Whitepages');
  await capturePhone(page, 'broker-unchecked');
  await press(page, "I'm listed");
  await page.getByRole('checkbox').first().click();
  await capturePhone(page, 'broker-listed');
  await press(page, /^Email a removal request/);
  await capturePhone(page, 'broker-email');
  await press(page, 'Close');
  await press(page, /^Removal page moved/);
  await capturePhone(page, 'broker-page-moved');
  await press(page, 'Close');
  await press(page, 'Mark requested');
  await capturePhone(page, 'broker-requested');
  await press(page, 'Change status');
  await capturePhone(page, 'broker-status');
});

test('brokers: every status, and a due re-check', async ({page}) => {
  await openBrokers(page, (draft, now) => {
    setBrokerStatus(draft, 'whitepages', 'removed', now);
    setBrokerStatus(draft, 'spokeo', 'requested', addDays(now, -46));
    setBrokerStatus(draft, 'beenverified', 'requested', addDays(now, -5));
    setBrokerStatus(draft, 'peopleconnect', 'listed', now);
    setBrokerStatus(draft, 'truepeoplesearch', 'notListed', now);
  });
  await saveProfile(
    page,
    "María de los Ángeles O'Sullivan-Featherstonehaugh Jr.",
    'Rancho Santa Margarita',
  );
  await capturePhone(page, 'brokers-filled');
  await press(page, /^Check Spokeo again/);
  await capturePhone(page, 'broker-due');
  await press(page, /^Removed$/);
  await capturePhone(page, 'broker-removed');
  await press(page, /^Back$/);
  await press(page, /^María/);
  await press(page, 'Delete my details');
  await capturePhone(page, 'broker-profile-delete');
});

test('brokers: all checked, and the longest name', async ({page}) => {
  await openBrokers(page, (draft, now) => {
    BROKER_GROUPS.forEach(({key}) =>
      setBrokerStatus(draft, key, 'notListed', now),
    );
    setBrokerStatus(draft, 'advancedbackgroundchecks', 'requested', now);
    draft.preferences.notificationsRequested = false;
  });
  await capturePhone(page, 'brokers-done');
  await page.getByRole('radio', {name: 'Removed'}).click();
  await capturePhone(page, 'brokers-filter-empty');
  await page.getByRole('radio', {name: 'Requested'}).click();
  await press(page, /^Advanced/);
  await injectFault(page, 'linkOpener.openUrl');
  await page.getByRole('link', {name: /^Search/}).click();
  await capturePhone(page, 'broker-notifications-off');
});

test('brokers: a profile that cannot be read', async ({page}) => {
  await openBrokers(page, draft => {
    draft.brokerProfile = {ciphertext: '00'};
  });
  await capturePhone(page, 'brokers-key-missing');
  await injectFault(page, 'secretStore.getSecret');
  await press(page, 'Enter my details');
  await capturePhone(page, 'broker-profile-keychain-failed');
  await press(page, /^Back$/);
  await press(page, /^Back$/);
  await press(page, /^Data brokers/);
  await capturePhone(page, 'brokers-keychain-failed');
  await injectFault(page, 'secretStore.getSecret', 'pending');
  await press(page, 'Try again');
  await capturePhone(page, 'brokers-loading');
});
