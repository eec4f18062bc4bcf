import {expect, test} from '@playwright/test';
import {capturePhone} from '../support/capturePhone';
import {
  getVisibleText,
  openPhone,
  openTab,
  press,
  setOffline,
} from '../support/phone';
import {buyPlan, sendQuestion, startTrial} from '../support/plans';
import {openScamCheck, PARCEL_SCAM, submitMessage} from '../support/scamCheck';

const ADVISOR_URL = '**/api/advisor';
const QUESTION = 'Someone got into my email and changed the password';

test('a conversation', async ({page}) => {
  await openPhone(page);
  await openTab(page, 'Advisor');
  await capturePhone(page, 'advisor-free');
  await startTrial(page);
  await openTab(page, 'Advisor');
  await capturePhone(page, 'advisor-empty');
  await sendQuestion(page, QUESTION);
  await expect(getVisibleText(page, 'From our guides')).toBeVisible();
  await capturePhone(page, 'advisor-answer');
  await sendQuestion(page, 'What is a good recipe for banana bread?');
  await capturePhone(page, 'advisor-refusal');
  await press(page, 'Clear history');
  await capturePhone(page, 'advisor-clear');
});

test('failures and the limit', async ({page}) => {
  await openPhone(page);
  await buyPlan(page, 'Plus');
  await press(page, 'Continue');
  await openTab(page, 'Advisor');
  await sendQuestion(page, 'A very long question. '.repeat(100));
  await capturePhone(page, 'advisor-too-long');
  await setOffline(page, true);
  await sendQuestion(page, QUESTION);
  await capturePhone(page, 'advisor-offline');
  await setOffline(page, false);
  await page.route(ADVISOR_URL, route => route.fulfill({status: 429}));
  await press(page, 'Try again');
  await capturePhone(page, 'advisor-busy');
  await page.route(ADVISOR_URL, route => route.fulfill({status: 502}));
  await press(page, 'Try again');
  await capturePhone(page, 'advisor-failed');
  await page.route(ADVISOR_URL, route =>
    route.fulfill({status: 402, json: {code: 'quota_exhausted'}}),
  );
  await press(page, 'Try again');
  await capturePhone(page, 'paywall-advisor-quota');
  await press(page, 'Back');
  await capturePhone(page, 'advisor-limit');
});

test('the free question about a scam check', async ({page}) => {
  await openScamCheck(page);
  await submitMessage(page, PARCEL_SCAM);
  await press(page, 'Ask advisor about this');
  await capturePhone(page, 'advisor-pasted');
  await press(page, "What's sent");
  await capturePhone(page, 'advisor-request');
  await press(page, 'Close');
  await press(page, /^Send$/);
  await capturePhone(page, 'advisor-pasted-answer');
});

test('waiting for an answer', async ({page}) => {
  await openPhone(page);
  await startTrial(page);
  await openTab(page, 'Advisor');
  await page.route(ADVISOR_URL, () => {});
  await sendQuestion(page, QUESTION);
  await capturePhone(page, 'advisor-loading');
});

test('an answer from a model', async ({page}) => {
  await openPhone(page);
  await startTrial(page);
  await openTab(page, 'Advisor');
  await page.route(ADVISOR_URL, route =>
    route.fulfill({
      json: {
        answer: [
          'You can usually get the account back. Start now.',
          '1. Use "Forgot password" on your email provider\'s sign-in page.',
          '2. Choose a new password and sign out of every other device.',
          '3. Remove any forwarding rule or recovery address you did not add.',
          'Then warn your contacts about messages from that address.',
        ].join('\n'),
        answerSource: 'model',
        isRefusal: false,
        remainingQuestionCount: 149,
      },
    }),
  );
  await sendQuestion(page, QUESTION);
  await expect(getVisibleText(page, 'Written by AI')).toBeVisible();
  await capturePhone(page, 'advisor-model-answer');
});
