import {expect} from '@playwright/test';
import {test} from './desktop/support/fixtures';
import {LOGINS} from './desktop/support/logins';
import {openPasswordFindings, showPairingCode} from './support/pairing';
import {
  checkEmail,
  finishOnboarding,
  getVisibleText,
  openTab,
  press,
} from './support/phone';
import {buyPlan, createInvitation, submitInvitationCode} from './support/plans';
import {submitMessage} from './support/scamCheck';

const TOLL_TEXT =
  'E-ZPass final notice: you have an unpaid toll of $6.99. Pay today to avoid a late fee and license suspension: https://ezpass-billing.example/pay';

test('a person who typed her card number into a toll scam is led to urgent recovery steps', async ({
  page,
}) => {
  await finishOnboarding(page);
  await press(page, 'Check a suspicious message');
  await submitMessage(page, TOLL_TEXT);
  await expect(getVisibleText(page, 'This is a scam')).toBeVisible();

  await press(page, 'I already clicked or paid');
  await page.getByRole('checkbox', {name: 'I gave my card number'}).click();
  await press(page, 'Show me what to do');
  await expect(page.getByRole('checkbox').first()).toContainText(/card/);

  await page.reload();
  await expect(getVisibleText(page, 'Act now')).toBeVisible();
  await expect(page.getByRole('button', {name: /Urgent/})).toBeVisible();
});

test('a person in 25 breaches sees progress and one next fix while the score is at its floor', async ({
  page,
}) => {
  await finishOnboarding(page);
  await press(page, 'Check my email');
  await checkEmail(page, 'many@example.test');

  await press(page, 'Fix all 25');
  await press(page, 'Mark done');

  await expect(getVisibleText(page, '1 of 29 fixes done.')).toBeVisible();
  await expect(getVisibleText(page, 'Do this next')).toBeVisible();
  await press(page, /About \d+ minutes/);
  await expect(page.getByRole('button', {name: 'Mark done'})).toBeVisible();
});

test('a Family buyer scans a Chrome export, and a second phone shares the plan but no findings', async ({
  page: owner,
  browser,
  companion,
}) => {
  await finishOnboarding(owner);
  await buyPlan(owner, 'Family');
  await press(owner, 'Invite your family');
  const invitationCode = await createInvitation(owner);
  await owner.reload();

  await openPasswordFindings(owner);
  await companion.pairPhone(await showPairingCode(owner));
  await press(owner, 'See password findings');
  await companion.openPage('Passwords');
  await companion.scanLogins(LOGINS);
  await press(owner, 'Fix the most urgent');
  await expect(
    owner.getByRole('heading', {name: /^Change your .+ password$/}),
  ).toBeVisible();

  const member = await browser.newPage();
  await finishOnboarding(member);
  await openTab(member, 'Settings');
  await press(member, /^Join a family plan/);
  await submitInvitationCode(member, invitationCode);
  await expect(getVisibleText(member, "You're in a family plan")).toBeVisible();
  await member.reload();
  await expect(getVisibleText(member, 'Not checked yet')).toBeVisible();
  await expect(
    getVisibleText(member, 'Start with an email check'),
  ).toBeVisible();
  await member.close();
});
