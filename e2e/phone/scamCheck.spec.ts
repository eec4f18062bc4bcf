import {expect, test} from '@playwright/test';
import {EMAIL_FORMS} from '../../src/domain/email-decoding/__tests__/emailForms';
import {getVisibleText, openTab, press} from '../support/phone';
import {
  dragCropCorner,
  openScamCheck,
  PARCEL_SCAM,
  selectOption,
  submitMessage,
} from '../support/scamCheck';

const FLAGGED_HEADLINE = /^This (is a scam|looks suspicious)$/;

test('acceptance check 3: a parcel fee text is flagged with a reason and saved in history', async ({
  page,
}) => {
  await openScamCheck(page);
  await submitMessage(page, PARCEL_SCAM);
  await expect(getVisibleText(page, FLAGGED_HEADLINE)).toBeVisible();
  await expect(
    page.getByTestId('evidence').filter({hasText: 'usps-redeliver.example'}),
  ).toBeVisible();

  await page.reload();
  await openTab(page, 'Checks');
  await press(page, /^Scam check/);
  await press(page, /^(Scam|Suspicious) · today/);
  await expect(getVisibleText(page, /real .*usps\.com/i)).toBeVisible();
});

test('a cropped photo sends only the lines inside the box', async ({page}) => {
  await openScamCheck(page);
  await selectOption(page, 'Photo');
  await press(page, 'Choose a photo');
  await dragCropCorner(page, 'topLeft', 0.25);
  await dragCropCorner(page, 'bottomRight', -0.5);
  await press(page, 'Use 6 lines');

  const request = page.waitForRequest('**/api/scam');
  await press(page, 'Check this message');
  expect((await request).postDataJSON().text).toMatch(
    /^E-ZPass: [^]*tollpay\.example\/bill$/,
  );
  await expect(getVisibleText(page, FLAGGED_HEADLINE)).toBeVisible();
});

test('a base64 HTML email is decoded and flagged', async ({page}) => {
  await openScamCheck(page);
  await selectOption(page, 'Email');
  await submitMessage(page, EMAIL_FORMS['base64 HTML']);
  await expect(getVisibleText(page, FLAGGED_HEADLINE)).toBeVisible();
  await expect(
    getVisibleText(page, /Subject: Your account is limited/),
  ).toBeVisible();
});
