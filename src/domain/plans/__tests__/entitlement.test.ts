import {getFamilyRole, invitationCodeSchema} from '../family';
import {INITIAL_PLAN, type Plan} from '../planRecords';
import {resolveEntitlement} from '../resolveEntitlement';
import {canStartTrial, getRemainingTrialDayCount} from '../trial';

const NOW = new Date('2027-01-10T12:00:00.000Z');
const PAST = '2027-01-09T12:00:00.000Z';
const FUTURE = '2027-01-15T00:00:00.000Z';
const PLUS = {tier: 'patch', expiresAt: FUTURE} as const;
const SEAT = {state: 'joined', expiresAt: FUTURE} as const;

function createPlan(changes: Partial<Plan>): Plan {
  return {...INITIAL_PLAN, ...changes};
}

test.each<[string, Partial<Plan>, string, string, number]>([
  ['a new install', {}, 'free', 'free', 0],
  ['a Plus purchase', {billing: PLUS}, 'patch', 'purchase', 30],
  [
    'an expired purchase',
    {billing: {...PLUS, expiresAt: PAST}},
    'free',
    'free',
    0,
  ],
  ['a trial', {trialEndsAt: FUTURE}, 'premium', 'trial', 150],
  [
    'a trial at its last instant',
    {trialEndsAt: NOW.toISOString()},
    'free',
    'free',
    0,
  ],
  [
    'a trial that billing reports',
    {billing: {tier: 'free', trialEndsAt: FUTURE}},
    'premium',
    'trial',
    150,
  ],
  [
    'an ended trial that billing reports',
    {billing: {tier: 'premium', trialEndsAt: PAST}},
    'free',
    'free',
    0,
  ],
  [
    'Plus during a trial',
    {billing: PLUS, trialEndsAt: FUTURE},
    'premium',
    'trial',
    150,
  ],
  [
    'Plus after a trial',
    {billing: PLUS, trialEndsAt: PAST},
    'patch',
    'purchase',
    30,
  ],
  [
    'Premium during a trial',
    {billing: {...PLUS, tier: 'premium'}, trialEndsAt: FUTURE},
    'premium',
    'purchase',
    150,
  ],
  [
    'a seat and Plus',
    {billing: PLUS, familySeat: SEAT},
    'family',
    'family',
    150,
  ],
  [
    'an expired seat',
    {familySeat: {...SEAT, expiresAt: PAST}},
    'free',
    'free',
    0,
  ],
  ['a revoked seat', {familySeat: {state: 'revoked'}}, 'free', 'free', 0],
])('resolves %s', (_name, changes, tier, grantType, advisorLimit) => {
  expect(resolveEntitlement(createPlan(changes), NOW)).toMatchObject({
    tier,
    grantType,
    advisorLimit,
  });
});

test.each<[string, Partial<Plan>, boolean]>([
  ['a new install', {}, true],
  ['an ended trial', {trialEndsAt: PAST}, false],
  ['a subscriber', {billing: PLUS}, false],
])('canStartTrial for %s', (_name, changes, expected) => {
  expect(canStartTrial(createPlan(changes), NOW)).toBe(expected);
});

test('a started day of the trial counts as a day left', () => {
  expect(getRemainingTrialDayCount(FUTURE, NOW)).toBe(5);
});

test('a device clock behind the server never shows an eighth trial day', () => {
  expect(getRemainingTrialDayCount('2027-01-17T12:00:05.000Z', NOW)).toBe(7);
});

test.each<[string, Partial<Plan>]>([
  ['owner', {billing: {...PLUS, tier: 'family'}}],
  ['member', {familySeat: SEAT}],
  ['lapsed', {familySeat: {...SEAT, expiresAt: PAST}}],
  ['revoked', {familySeat: {state: 'revoked'}}],
  ['none', {billing: {tier: 'family', expiresAt: PAST}}],
])('finds the family role %s', (role, changes) => {
  expect(getFamilyRole(createPlan(changes), NOW)).toBe(role);
});

test('an invitation code is accepted in any case and spacing', () => {
  expect(invitationCodeSchema.validateSync(' 7g2k 0qwd\u2013m4xe-91TB\n')).toBe(
    '7G2K0QWDM4XE91TB',
  );
});
