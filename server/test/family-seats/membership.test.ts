import {randomUUID} from 'node:crypto';
import type supertest from 'supertest';
import {afterEach, beforeAll, beforeEach, expect, test, vi} from 'vitest';
import {FakeReceiptVerifier} from '../../dev/fake-receipt-verifier.js';
import {FamilySeatsService} from '../../src/family-seats/family-seats.service.js';
import {
  getPurchaseToken,
  requestToken,
  setClock,
} from '../access-tokens/token-requests.js';
import {askAdvisor, getRemainingCount} from '../advisor/advisor-requests.js';
import {createTestHarness} from '../support/test-harness.js';
import {
  addMember,
  createInvitationCode,
  listSeats,
  type Member,
  redeemCode,
  revokeSeat,
} from './family-requests.js';

const PLAN_END = '2027-04-01T00:00:00.000Z';

const harness = createTestHarness();
let http: supertest.Agent;
let familySeats: FamilySeatsService;
let purchaseId: string;
let ownerToken: string;
let member: Member;

beforeAll(async () => {
  const application = await harness.startApplication({
    receiptVerifier: new FakeReceiptVerifier(),
  });
  http = application.http;
  familySeats = application.nest.get(FamilySeatsService);
});
beforeEach(async () => {
  setClock('2027-03-10T12:00:00Z');
  purchaseId = randomUUID();
  ownerToken = await getPurchaseToken(http, {
    tier: 'family',
    purchaseId,
    expiresAt: new Date(PLAN_END),
  });
  member = await addMember(http, ownerToken);
});
afterEach(() => vi.useRealTimers());

function renewMemberToken(): supertest.Test {
  return requestToken(http, {installId: member.installId, grantType: 'family'});
}

test("a member's seat ends with the owner's purchase", async () => {
  expect((await renewMemberToken()).body).toMatchObject({
    tier: 'family',
    entitlementExpiresAt: PLAN_END,
  });
});

test('each device has its own 150 questions', async () => {
  await askAdvisor(http, member.accessToken).expect(200);

  expect(await getRemainingCount(http, member.accessToken)).toBe(149);
  expect(await getRemainingCount(http, ownerToken)).toBe(150);
});

test("re-inviting does not reset a seat's quota", async () => {
  await askAdvisor(http, member.accessToken).expect(200);
  await revokeSeat(http, ownerToken, 1).expect(204);

  const nextMember = await addMember(http, ownerToken);

  expect(await getRemainingCount(http, nextMember.accessToken)).toBe(149);
});

test('a revoked member gets no new token', async () => {
  await revokeSeat(http, ownerToken, 1);

  expect((await renewMemberToken()).body.code).toBe('seat_not_found');
});

test("a revoked member's current token stops working at once", async () => {
  await revokeSeat(http, ownerToken, 1);

  const response = await askAdvisor(http, member.accessToken);

  expect([response.status, response.body.code]).toEqual([401, 'token_revoked']);
});

test("a revoked member's token stays revoked after joining another family", async () => {
  await revokeSeat(http, ownerToken, 1);
  const otherOwnerToken = await getPurchaseToken(http, {tier: 'family'});
  const invitationCode = await createInvitationCode(http, otherOwnerToken);
  await redeemCode(http, invitationCode, member.installId).expect(200);

  const response = await askAdvisor(http, member.accessToken);

  expect([response.status, response.body.code]).toEqual([401, 'token_revoked']);
});

test('a revoked code cannot be redeemed again', async () => {
  await revokeSeat(http, ownerToken, 1);

  expect(
    (await redeemCode(http, member.invitationCode, member.installId)).status,
  ).toBe(404);
});

test("another family's owner cannot revoke the seat", async () => {
  await revokeSeat(http, await getPurchaseToken(http, {tier: 'family'}), 1);

  expect((await renewMemberToken()).status).toBe(200);
});

test('a seat index out of range is a bad request', async () => {
  expect((await revokeSeat(http, ownerToken, 5)).status).toBe(400);
});

test('leaving frees the seat', async () => {
  await http
    .post('/family-seats/leave')
    .send({installId: member.installId})
    .expect(204);

  expect(await listSeats(http, ownerToken)).toEqual([]);
});

test('an ended plan is refused with its end date', async () => {
  setClock(PLAN_END);

  expect((await renewMemberToken()).body).toMatchObject({
    code: 'family_plan_ended',
    endedAt: PLAN_END,
  });
});

test('an invitation to an ended plan is refused', async () => {
  const invitationCode = await createInvitationCode(http, ownerToken);
  setClock(PLAN_END);

  expect((await redeemCode(http, invitationCode)).body.code).toBe(
    'family_plan_ended',
  );
});

test("the owner's downgrade ends the seats", async () => {
  await getPurchaseToken(http, {tier: 'premium', purchaseId});

  expect((await renewMemberToken()).body.code).toBe('family_plan_ended');
});

test('a renewal that is reported late restores the seats', async () => {
  setClock('2027-04-29T00:00:00Z');
  await familySeats.purgeEndedPlans();

  await getPurchaseToken(http, {tier: 'family', purchaseId});

  expect((await renewMemberToken()).status).toBe(200);
});

test('seats are purged 30 days after the plan ends', async () => {
  setClock('2027-05-01T00:00:01Z');

  await familySeats.purgeEndedPlans();

  expect((await renewMemberToken()).body.code).toBe('seat_not_found');
});

test('a member of an ended plan can join another family', async () => {
  setClock(PLAN_END);
  const otherOwnerToken = await getPurchaseToken(http, {tier: 'family'});

  const response = await redeemCode(
    http,
    await createInvitationCode(http, otherOwnerToken),
    member.installId,
  );

  expect(response.status).toBe(200);
});
