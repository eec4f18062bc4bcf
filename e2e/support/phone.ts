import {expect, type Page} from '@playwright/test';
import {createEmptyData, type AppData} from '../../src/domain/appData';
import {getChangedEntries} from '../../src/store/persistence/getChangedEntries';
import {PREVIEW_URL} from './addresses';

type Options = {
  /** Edits the data that the app finds in storage at its first start. */
  seed?: (draft: AppData, now: Date) => void;
  showsOnboarding?: boolean;
};

function createStoredEntries({seed, showsOnboarding = false}: Options) {
  const data = structuredClone(createEmptyData());
  if (!showsOnboarding) {
    Object.assign(data.preferences, {
      hasSeenOnboarding: true,
      notificationsRequested: true,
      notificationsAllowed: true,
    });
  }
  seed?.(data, new Date());
  return getChangedEntries(createEmptyData(), data);
}

/** Opens the preview as a fresh install. `page.reload()` is then a relaunch from storage. */
export async function openPhone(page: Page, options: Options = {}) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: {top: 44, bottom: 24},
  });
  await page.goto(`${PREVIEW_URL}/mock/health`);
  await page.evaluate(entries => {
    localStorage.clear();
    for (const [key, value] of Object.entries(entries)) {
      localStorage.setItem(`data:${key}`, value);
    }
  }, createStoredEntries(options));
  await page.goto(PREVIEW_URL);
  await expect(page.getByRole('heading').first()).toBeVisible({
    timeout: 60_000,
  });
}

export async function press(page: Page, name: string | RegExp) {
  await page.getByRole('button', {name}).last().click();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', {name}).click();
}

/** Finds text on the visible screen; screens lower in the stack stay in the document. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({visible: true}).last();
}

export async function setOffline(page: Page, isOffline: boolean) {
  await page.evaluate(`window.porchlight.network.isOffline = ${isOffline}`);
}

/** Submits `email` on the Email check screen. */
export async function checkEmail(page: Page, email: string) {
  await page.getByRole('textbox', {name: 'Email address'}).fill(email);
  await press(page, 'Check this address');
}

/** Starts from a fresh install and ends on Home. */
export async function finishOnboarding(page: Page) {
  await openPhone(page, {showsOnboarding: true});
  await press(page, 'Skip');
  await press(page, 'Turn on alerts');
}
