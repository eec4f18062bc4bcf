import {expect, test} from '@playwright/test';
import {
  checkEmail,
  finishOnboarding,
  getVisibleText,
  openPhone,
  press,
} from '../support/phone';

test('acceptance check 1: the real server lists breaches, and a second check opens the Paywall', async ({
  page,
}) => {
  await finishOnboarding(page);
  await press(page, 'Check my email');

  await checkEmail(page, 'sample@example.test');

  await expect(getVisibleText(page, 'Found in 3 breaches')).toBeVisible();
  expect(
    await page.evaluate(
      'window.porchlight.runtime.store.getData().usage.emailChecks',
    ),
  ).toBe(1);

  await press(page, 'Back');
  await checkEmail(page, 'many@example.test');

  await expect(
    getVisibleText(page, "You've used this month's free email check"),
  ).toBeVisible();
});

test('an address outside the sample index is not reported as clean', async ({
  page,
}) => {
  await openPhone(page);
  await press(page, 'Check my email');

  await checkEmail(page, 'someone@example.test');

  await expect(
    getVisibleText(page, 'your address was not checked'),
  ).toBeVisible();
});

test('a pressed button springs inward', async ({page}) => {
  await openPhone(page);
  const button = page.getByRole('button', {name: 'Check my email'});
  await button.hover();

  await page.mouse.down();

  await expect(button.locator('> div')).toHaveCSS('transform', /matrix\(0\.97/);
});
