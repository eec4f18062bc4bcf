import {expect, test, type Page} from '@playwright/test';
import {toMonthKey} from '../../src/domain/dates';
import {capturePhone} from '../support/capturePhone';
import {
  checkEmail,
  getVisibleText,
  openPhone,
  openTab,
  press,
  setOffline,
} from '../support/phone';
import {
  buyPlan,
  createInvitation,
  submitInvitationCode,
} from '../support/plans';
import {openScamCheck, PARCEL_SCAM, submitMessage} from '../support/scamCheck';

const SEATS_URL = '**/api/family-seats';

/** The server does not know the seeded seat, so token requests are blocked. */
async function openMemberPhone(page: Page, expiresAt: string) {
  await page.route('**/api/access-tokens', route => route.abort());
  await openPhone(page, {
    seed: ({plan}) => {
      plan.familySeat = {state: 'joined', expiresAt};
    },
  });
}

test('the Paywall and its outcomes', async ({page}) => {
  await openPhone(page);
  await press(page, 'Free plan');
  await capturePhone(page, 'paywall');
  await page.getByRole('radio', {name: 'Yearly'}).click();
  for (const outcome of ['pending', 'cancelled', 'failed', 'unavailable']) {
    await page.evaluate(`window.porchlight.billing.outcome = '${outcome}'`);
    await press(page, 'Get Premium');
    await capturePhone(page, `paywall-${outcome}`);
  }
  await press(page, 'Start 7-day free trial');
  await capturePhone(page, 'paywall-trial-started');
  await press(page, 'Continue');
  await openTab(page, 'Settings');
  await capturePhone(page, 'plan-settings-trial');
});

test('the Paywall after the free checks', async ({page}) => {
  await openScamCheck(page, (draft, now) => {
    draft.plan.freeScamCheckCount = 1;
    draft.usage = {...draft.usage, monthKey: toMonthKey(now), emailChecks: 1};
  });
  await submitMessage(page, PARCEL_SCAM);
  await capturePhone(page, 'paywall-scam-quota');
  await page.reload();
  await press(page, 'Check my email');
  await checkEmail(page, 'ann@example.test');
  await capturePhone(page, 'paywall-email-quota');
});

test('a family', async ({page: owner, browser}) => {
  await openPhone(owner);
  await buyPlan(owner, 'Family');
  await capturePhone(owner, 'paywall-purchased');
  await press(owner, 'Invite your family');
  const code = await createInvitation(owner);
  await capturePhone(owner, 'family-invitation');
  await press(owner, 'Close');

  const member = await (await browser.newContext()).newPage();
  await openPhone(member);
  await openTab(member, 'Settings');
  await press(member, /^Join a family plan/);
  await submitInvitationCode(member, 'AAAA-BBBB-CCCC-DDDD');
  await capturePhone(member, 'family-join-unknown-code');
  await submitInvitationCode(member, code);
  await capturePhone(member, 'family-member');

  await createInvitation(owner);
  await press(owner, 'Close');
  await press(owner, 'Refresh');
  await capturePhone(owner, 'family-owner');
  await press(owner, 'Remove Person 2');
  await capturePhone(owner, 'family-remove');
  await press(owner, /^Remove$/);
  await press(owner, 'Back');
  await press(owner, 'Family plan');
  await capturePhone(owner, 'paywall-subscriber');
  await setOffline(owner, true);
  await press(owner, /^Your family/);
  await capturePhone(owner, 'family-owner-offline');

  await member.reload();
  await openTab(member, 'Settings');
  await press(member, /^Join a family plan/);
  await capturePhone(member, 'family-revoked');
  await member.context().close();
});

test('a family that loads and fills up', async ({page}) => {
  await openPhone(page);
  await buyPlan(page, 'Family');
  await page.route(SEATS_URL, () => {});
  await press(page, 'Invite your family');
  await capturePhone(page, 'family-loading');
  await press(page, 'Back');
  await page.unroute(SEATS_URL);
  await openTab(page, 'Settings');
  await press(page, /^Your family/);
  for (let index = 0; index < 4; index++) {
    await createInvitation(page);
    await press(page, 'Close');
  }
  await expect(getVisibleText(page, '5 of 5 seats in use')).toBeVisible();
  await capturePhone(page, 'family-full');
});

test("a member's Paywall and leaving", async ({page}) => {
  await openMemberPhone(page, '2999-01-01T00:00:00.000Z');
  await press(page, 'Family plan');
  await capturePhone(page, 'paywall-member');
  await press(page, /^Your family/);
  await press(page, 'Leave this plan');
  await capturePhone(page, 'family-leave');
});

test('a lapsed member with nothing to restore', async ({page}) => {
  await openMemberPhone(page, '2020-01-01T00:00:00.000Z');
  await press(page, 'Free plan');
  await press(page, /^Restore purchases/);
  await capturePhone(page, 'paywall-nothing-to-restore');
  await press(page, /^Join a family plan/);
  await capturePhone(page, 'family-lapsed');
});
