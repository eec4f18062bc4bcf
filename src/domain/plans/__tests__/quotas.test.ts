import {createDraft} from '../../../__tests__/support/createDraft';
import {getAdvisorQuota, setRemainingQuestionCount} from '../advisorQuota';
import type {Tier} from '../planRecords';
import {
  canCheckEmail,
  canCheckScam,
  countEmailCheck,
  countScamCheck,
  getCurrentUsage,
  getQuotaResetDay,
} from '../quotas';

// Local times, because the month changes in the device's time zone.
const JANUARY_END = new Date(2027, 0, 31, 23, 59, 59);
const FEBRUARY_START = new Date(2027, 1, 1);

function createTierDraft(tier: Tier) {
  const draft = createDraft();
  draft.plan.billing = {tier};
  return draft;
}

test('usage restarts at local midnight on the first of the month', () => {
  const draft = createDraft();
  draft.usage = {
    monthKey: '2027-01',
    emailChecks: 1,
    scamChecks: 2,
    advisorQuestions: 3,
  };

  expect(getCurrentUsage(draft, JANUARY_END)).toEqual(draft.usage);
  expect(getCurrentUsage(draft, FEBRUARY_START)).toEqual({
    monthKey: '2027-02',
    emailChecks: 0,
    scamChecks: 0,
    advisorQuestions: 0,
  });
});

test.each([
  [JANUARY_END, '2027-02-01'],
  [new Date(2027, 11, 1), '2028-01-01'],
])('the reset day after %s is %s', (now, expected) => {
  expect(getQuotaResetDay(now)).toBe(expected);
});

test('the free tier has one email check a month', () => {
  const draft = createDraft();
  countEmailCheck(draft, JANUARY_END);

  expect(canCheckEmail(draft, JANUARY_END)).toBe(false);
  expect(canCheckEmail(draft, FEBRUARY_START)).toBe(true);
});

test('the free scam check does not return in a new month', () => {
  const draft = createDraft();
  countScamCheck(draft, JANUARY_END);

  expect(canCheckScam(draft, FEBRUARY_START)).toBe(false);
});

test('a paid tier has no limit on checks', () => {
  const draft = createTierDraft('patch');
  countEmailCheck(draft, JANUARY_END);
  draft.plan.freeScamCheckCount = 1;

  expect(canCheckEmail(draft, JANUARY_END)).toBe(true);
  expect(canCheckScam(draft, JANUARY_END)).toBe(true);
});

test('a scam check on a paid tier leaves the free one unused', () => {
  const draft = createTierDraft('patch');
  countScamCheck(draft, JANUARY_END);
  draft.plan.billing = {tier: 'free'};

  expect(canCheckScam(draft, JANUARY_END)).toBe(true);
});

test.each<[Tier, number, boolean]>([
  ['free', 0, true],
  ['patch', 30, true],
  ['premium', 150, false],
  ['family', 150, false],
])('%s has %i questions', (tier, remainingCount, hasUpgrade) => {
  expect(getAdvisorQuota(createTierDraft(tier), JANUARY_END)).toMatchObject({
    remainingCount,
    hasUpgrade,
  });
});

test('paid questions return in a new month', () => {
  const draft = createTierDraft('patch');
  setRemainingQuestionCount(draft, 0, JANUARY_END);

  expect(getAdvisorQuota(draft, JANUARY_END).remainingCount).toBe(0);
  expect(getAdvisorQuota(draft, FEBRUARY_START).remainingCount).toBe(30);
});

test('the free follow-up question does not return in a new month', () => {
  const draft = createDraft();
  expect(getAdvisorQuota(draft, JANUARY_END, true).remainingCount).toBe(1);

  setRemainingQuestionCount(draft, 0, JANUARY_END);

  expect(getAdvisorQuota(draft, FEBRUARY_START, true).remainingCount).toBe(0);
});

test('questions asked in the trial do not count against a purchase', () => {
  const draft = createTierDraft('patch');
  draft.plan.trialEndsAt = JANUARY_END.toISOString();
  setRemainingQuestionCount(draft, 100, new Date(2027, 0, 30));

  expect(getAdvisorQuota(draft, JANUARY_END).remainingCount).toBe(30);
});
