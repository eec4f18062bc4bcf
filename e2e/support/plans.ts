import {expect, type Page} from '@playwright/test';
import {getVisibleText, openTab, press} from './phone';

export async function startTrial(page: Page) {
  await openTab(page, 'Home');
  await press(page, 'Free plan');
  await press(page, 'Start 7-day free trial');
  await press(page, 'Continue');
}

/** Ends on the purchase's confirmation. */
export async function buyPlan(page: Page, tierName: string) {
  await openTab(page, 'Home');
  await press(page, 'Free plan');
  await page.getByRole('radio', {name: new RegExp(`^${tierName}`)}).click();
  await press(page, `Get ${tierName}`);
  await expect(getVisibleText(page, `${tierName} is ready`)).toBeVisible();
}

export async function sendQuestion(page: Page, question: string) {
  await page.getByRole('textbox', {name: 'Your question'}).fill(question);
  await press(page, /^Send$/);
}

/** Leaves the code's sheet open. */
export async function createInvitation(page: Page) {
  await press(page, 'Invite someone');
  return getVisibleText(page, /^(\w{4}-){3}\w{4}$/).innerText();
}

export async function submitInvitationCode(page: Page, code: string) {
  await page.getByRole('textbox', {name: 'Invitation code'}).fill(code);
  await press(page, /^Join$/);
}
