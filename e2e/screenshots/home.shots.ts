import {test} from '@playwright/test';
import {capturePhone} from '../support/capturePhone';
import {openPhone, openTab, press} from '../support/phone';

test('onboarding and the empty tabs', async ({page}) => {
  await openPhone(page, {showsOnboarding: true});
  for (const cardNumber of [1, 2, 3]) {
    await capturePhone(page, `onboarding-${cardNumber}`);
    await press(page, 'Next');
  }
  await capturePhone(page, 'onboarding-permission');
  await press(page, 'Not now');
  await capturePhone(page, 'home-empty');
  await openTab(page, 'Checks');
  await capturePhone(page, 'checks-empty');
  await openTab(page, 'Fixes');
  await capturePhone(page, 'fixes-new-install');
});
