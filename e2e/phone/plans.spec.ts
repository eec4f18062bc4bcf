import {expect, test} from '@playwright/test';
import {
  FIX_QUESTIONS,
  SUGGESTED_QUESTIONS,
  VERDICT_QUESTION,
} from '../../src/domain/advisor/suggestedQuestions';
import {toMonthKey} from '../../src/domain/dates';
import {addWatchedSite} from '../../src/domain/sites/watchedSites';
import {SERVER_URL} from '../support/addresses';
import {getVisibleText, openPhone, openTab, press} from '../support/phone';
import {
  buyPlan,
  createInvitation,
  sendQuestion,
  startTrial,
  submitInvitationCode,
} from '../support/plans';
import {PARCEL_SCAM} from '../support/scamCheck';

const QUESTION = 'How do I freeze my credit?';

test('the trial unlocks a real answer, which survives a relaunch', async ({
  page,
}) => {
  await openPhone(page);
  await startTrial(page);
  await expect(getVisibleText(page, 'Trial · 7 days left')).toBeVisible();
  await openTab(page, 'Advisor');

  await sendQuestion(page, QUESTION);

  await expect(getVisibleText(page, /Equifax/)).toBeVisible();
  await page.reload();
  await openTab(page, 'Advisor');
  await expect(getVisibleText(page, 'From our guides')).toBeVisible();
  await expect(getVisibleText(page, '149 of 150 questions left')).toBeVisible();
});

test('acceptance check 6: the server stops Plus at 30 questions, and the app offers an upgrade', async ({
  page,
  request,
}) => {
  await openPhone(page);
  await buyPlan(page, 'Plus');
  await press(page, 'Continue');
  await openTab(page, 'Advisor');
  const requestPromise = page.waitForRequest('**/api/advisor');
  await sendQuestion(page, QUESTION);
  const firstRequest = await requestPromise;
  await expect(getVisibleText(page, '29 of 30 questions left')).toBeVisible();
  for (let index = 0; index < 29; index++) {
    await request.post(`${SERVER_URL}/advisor`, {
      headers: firstRequest.headers(),
      data: firstRequest.postData(),
    });
  }

  await sendQuestion(page, QUESTION);

  await expect(
    getVisibleText(page, "You've used all 30 questions this month"),
  ).toBeVisible();
  await expect(page.getByRole('button', {name: 'Get Premium'})).toBeVisible();
});

test('acceptance check 7: the request from Sites holds only the question and the tab name', async ({
  page,
}) => {
  await openPhone(page, {
    seed: (draft, now) =>
      addWatchedSite(
        draft,
        {
          id: 'shop',
          domain: 'example-shop.test',
          label: 'Example Shop',
          signInMethod: 'none',
        },
        now,
      ),
  });
  await startTrial(page);
  await openTab(page, 'Checks');
  await press(page, /^Sites you use/);
  await press(page, /^Ask advisor/);
  const requestPromise = page.waitForRequest('**/api/advisor');

  await sendQuestion(page, QUESTION);

  const request = await requestPromise;
  expect(request.postDataJSON()).toStrictEqual({
    question: QUESTION,
    tab: 'Sites',
  });
  expect(JSON.stringify(await request.allHeaders())).not.toContain(
    'example-shop',
  );
  await expect(getVisibleText(page, 'From our guides')).toBeVisible();
});

test('a second phone joins a Family plan and loses it on revocation', async ({
  page: owner,
  browser,
}) => {
  await openPhone(owner);
  await buyPlan(owner, 'Family');
  await press(owner, 'Invite your family');
  const code = await createInvitation(owner);
  await press(owner, 'Close');

  const member = await (await browser.newContext()).newPage();
  await openPhone(member);
  await press(member, 'Free plan');
  await press(member, /^Join a family plan/);
  await submitInvitationCode(member, code.toLowerCase().replaceAll('-', ' '));
  await expect(getVisibleText(member, "You're in a family plan")).toBeVisible();
  await member.reload();
  await openTab(member, 'Advisor');
  await sendQuestion(member, QUESTION);
  await expect(
    getVisibleText(member, '149 of 150 questions left'),
  ).toBeVisible();

  await press(owner, 'Refresh');
  await expect(getVisibleText(owner, /^Joined$/)).toBeVisible();
  await press(owner, 'Remove Person 2');
  await press(owner, /^Remove$/);
  await expect(getVisibleText(owner, '1 of 5 seats in use')).toBeVisible();

  await sendQuestion(member, QUESTION);
  await expect(
    getVisibleText(member, 'The advisor comes with a plan'),
  ).toBeVisible();
  await member.context().close();
});

test('a tier from the developer panel survives a relaunch', async ({page}) => {
  await openPhone(page);
  await press(page, 'Developer panel');
  await page.getByRole('radio', {name: 'Plus'}).click();
  await press(page, 'Close');

  await page.reload();
  await openTab(page, 'Advisor');
  await sendQuestion(page, QUESTION);

  await expect(getVisibleText(page, '29 of 30 questions left')).toBeVisible();
});

test('the guides answer every suggested and prefilled question', async ({
  request,
}) => {
  const tokenResponse = await request.post(`${SERVER_URL}/access-tokens`, {
    data: {installId: crypto.randomUUID(), grantType: 'trial'},
  });
  const {accessToken} = await tokenResponse.json();
  const headers = {
    Authorization: `Bearer ${accessToken}`,
    'X-Month-Key': toMonthKey(new Date()),
  };
  const suggestions = Object.entries(SUGGESTED_QUESTIONS).flatMap(
    ([tab, questions]) => questions.map(question => ({question, tab})),
  );
  const fixQuestions = Object.values(FIX_QUESTIONS).map(area => ({
    question: area.advisorQuestion,
    tab: area.advisorTab,
  }));
  const verdictQuestions = [PARCEL_SCAM, 'See you at lunch on Friday'].flatMap(
    pasted =>
      [VERDICT_QUESTION, ...SUGGESTED_QUESTIONS.Scam].map(question => ({
        question,
        tab: 'Scam',
        pasted,
      })),
  );

  for (const data of [...suggestions, ...fixQuestions, ...verdictQuestions]) {
    const response = await request.post(`${SERVER_URL}/advisor`, {
      headers,
      data,
    });
    expect
      .soft(await response.json(), data.question)
      .toMatchObject({isRefusal: false});
  }
});
