import {test} from '@playwright/test';
import {
  REAL_COVERAGE,
  SAMPLE_EMAIL,
} from '../../src/__tests__/support/breachFixtures';
import {capturePhone} from '../support/capturePhone';
import {checkEmail, openPhone, press, setOffline} from '../support/phone';

const LOOKUP_URL = '**/api/breaches/lookup';

test.beforeEach(async ({page}) => {
  await openPhone(page);
  await press(page, 'Check my email');
});

test('the form and its failures', async ({page}) => {
  await capturePhone(page, 'email-empty');
  await checkEmail(page, 'abc@');
  await capturePhone(page, 'email-invalid');
  await checkEmail(page, 'ann@gmial.com');
  await capturePhone(page, 'email-typo');
  await press(page, 'Close');
  await setOffline(page, true);
  await checkEmail(page, SAMPLE_EMAIL);
  await capturePhone(page, 'email-offline');
  await setOffline(page, false);
  await page.route(LOOKUP_URL, route => route.fulfill({status: 429}));
  await checkEmail(page, SAMPLE_EMAIL);
  await capturePhone(page, 'email-busy');
  await page.route(LOOKUP_URL, route => route.fulfill({status: 500}));
  await checkEmail(page, SAMPLE_EMAIL);
  await capturePhone(page, 'email-failed');
  await page.route(LOOKUP_URL, () => {});
  await checkEmail(page, SAMPLE_EMAIL);
  await capturePhone(page, 'email-loading');
});

test('results and history', async ({page}) => {
  await checkEmail(
    page,
    'a.rather.long.address.for.a.small.screen@example.test',
  );
  await capturePhone(page, 'email-result-not-checked');
  await press(page, 'Back');
  await checkEmail(page, SAMPLE_EMAIL);
  await capturePhone(page, 'email-result');
  await press(page, 'Watch these sites');
  await capturePhone(page, 'email-watch-sites');
  await press(page, 'Close');
  await press(page, 'Delete this check');
  await capturePhone(page, 'email-delete');
  await press(page, 'Cancel');
  await press(page, 'Back');
  await capturePhone(page, 'email-history');
});

test('an address in 25 breaches', async ({page}) => {
  await checkEmail(page, 'many@example.test');
  await capturePhone(page, 'email-result-many');
});

test('an address that was not found', async ({page}) => {
  await page.route(LOOKUP_URL, route =>
    route.fulfill({json: {breaches: [], coverage: REAL_COVERAGE}}),
  );
  await checkEmail(page, 'ann@example.test');
  await capturePhone(page, 'email-result-not-found');
});
