import {expect, test, type Page} from '@playwright/test';
import {capturePhone} from '../support/capturePhone';
import {
  getVisibleText,
  openPhone,
  openTab,
  press,
  setOffline,
} from '../support/phone';
import {
  dragCropCorner,
  openScamCheck,
  PARCEL_SCAM,
  selectOption,
  submitMessage,
} from '../support/scamCheck';

const LONG_EMAIL = `From: PayPal Support <service@paypa1-help.example>
Subject: Your account has been limited

Dear customer,

We noticed unusual activity on card 4111 1111 1111 1111. Confirm your password within 24 hours or your account will be closed.

Restore access [https://paypa1-help.example/account/verification/restore-access?token=a81f3c]

${'This notice was sent to you as part of our commitment to keeping your account protected. '.repeat(5)}`;

const MESSAGES = {
  suspicious:
    'Your order is ready for review. Please confirm your details at https://bit.ly/3xK9p',
  safe: 'Your Amazon package was delivered to your front door. See the photo at https://www.amazon.com/orders',
  inconclusive: 'Hola, su paquete no pudo ser entregado por la tarde.',
  'long-email': LONG_EMAIL,
};

async function captureResult(page: Page, name: string) {
  await expect(page.getByRole('heading', {name: 'Why'})).toBeVisible();
  await capturePhone(page, `scam-result-${name}`);
}

async function configureService(page: Page, name: string, properties: object) {
  await page.evaluate(
    `Object.assign(window.porchlight.runtime.services.${name}, ${JSON.stringify(properties)})`,
  );
}

test('scam check form and its errors', async ({page}) => {
  await openScamCheck(page);
  await capturePhone(page, 'scam-empty');
  await selectOption(page, 'Email');
  await press(page, 'Check this message');
  await capturePhone(page, 'scam-email-required');
  await submitMessage(page, 'word '.repeat(12_000));
  await capturePhone(page, 'scam-too-long');

  await selectOption(page, 'Text');
  await setOffline(page, true);
  await submitMessage(page, PARCEL_SCAM);
  await capturePhone(page, 'scam-offline');
  await press(page, 'Back');
  await capturePhone(page, 'scam-discard');
  await press(page, 'Cancel');
  await setOffline(page, false);
  await page.route('**/api/scam', route => route.fulfill({status: 429}));
  await press(page, 'Check this message');
  await capturePhone(page, 'scam-busy');
  await page.route('**/api/scam', () => {});
  await press(page, 'Check this message');
  await capturePhone(page, 'scam-loading');
});

test('scam verdicts and history', async ({page}) => {
  await openScamCheck(page);
  await submitMessage(page, PARCEL_SCAM);
  await captureResult(page, 'scam');
  await press(page, 'See next steps');
  await capturePhone(page, 'scam-next-steps');
  await press(page, /^Back$/);
  await press(page, 'Delete this check');
  await capturePhone(page, 'scam-delete');
  await press(page, 'Cancel');
  await press(page, /^Back$/);
  await capturePhone(page, 'scam-quota-used');

  for (const [name, text] of Object.entries(MESSAGES)) {
    await page.evaluate(
      'window.porchlight.runtime.store.update(draft => {draft.plan.freeScamCheckCount = 0})',
    );
    await submitMessage(page, text);
    await captureResult(page, name);
    await press(page, /^Back$/);
  }
  await capturePhone(page, 'scam-history');
});

test('scam check of a photo', async ({page}) => {
  await openScamCheck(page);
  await selectOption(page, 'Photo');
  await capturePhone(page, 'scam-photo-empty');
  await press(page, 'Choose a photo');
  await dragCropCorner(page, 'topLeft', 0.25);
  await dragCropCorner(page, 'bottomRight', -0.5);
  await capturePhone(page, 'scam-photo-crop');
  await selectOption(page, 'Pick from a list');
  await capturePhone(page, 'scam-photo-lines');
  await press(page, 'Use 6 lines');
  await capturePhone(page, 'scam-photo-review');
  await press(page, 'Clear');

  await configureService(page, 'textRecognizer', {lines: []});
  await press(page, 'Choose a photo');
  await expect(getVisibleText(page, 'No readable text')).toBeVisible();
  await capturePhone(page, 'scam-photo-no-text');
  for (const status of ['cancelled', 'denied', 'failed']) {
    await configureService(page, 'photoPicker', {result: {status}});
    await press(page, 'Choose a photo');
    await capturePhone(page, `scam-photo-${status}`);
  }
});

test('scam recovery', async ({page}) => {
  await openPhone(page);
  await openTab(page, 'Checks');
  await press(page, /^I already clicked or paid/);
  await press(page, 'Show me what to do');
  await capturePhone(page, 'scam-recovery-required');
  await page.getByRole('checkbox', {name: 'I gave my card number'}).click();
  await page.getByRole('checkbox', {name: 'I gave a password'}).click();
  await capturePhone(page, 'scam-recovery');
  await press(page, 'Show me what to do');
  await capturePhone(page, 'scam-recovery-plan');
});
