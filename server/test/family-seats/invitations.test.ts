import type supertest from 'supertest';
import {beforeAll, beforeEach, expect, test} from 'vitest';
import {FakeReceiptVerifier} from '../../dev/fake-receipt-verifier.js';
import {getPurchaseToken} from '../access-tokens/token-requests.js';
import {countStatus} from '../advisor/advisor-requests.js';
import {createTestHarness} from '../support/test-harness.js';
import {
  addMember,
  createInvitationCode,
  listSeats,
  redeemCode,
  requestInvitation,
} from './family-requests.js';

const harness = createTestHarness();
let http: supertest.Agent;
let secondHttp: supertest.Agent;
let ownerToken: string;

beforeAll(async () => {
  const options = {receiptVerifier: new FakeReceiptVerifier()};
  http = (await harness.startApplication(options)).http;
  secondHttp = (await harness.startApplication(options)).http;
});
beforeEach(async () => {
  ownerToken = await getPurchaseToken(http, {tier: 'family'});
});

function sendTenAcrossInstances(
  send: (agent: supertest.Agent) => supertest.Test,
): Promise<supertest.Response[]> {
  return Promise.all(
    Array.from({length: 10}, (_, index) => send(index % 2 ? http : secondHttp)),
  );
}

test('the list tells invited seats from joined ones', async () => {
  await addMember(http, ownerToken);
  await createInvitationCode(http, ownerToken);

  expect(await listSeats(http, ownerToken)).toEqual([
    {seatIndex: 1, state: 'joined'},
    {seatIndex: 2, state: 'invited'},
  ]);
});

test('ten concurrent invitations create four codes', async () => {
  const responses = await sendTenAcrossInstances(agent =>
    requestInvitation(agent, ownerToken),
  );

  expect([countStatus(responses, 201), countStatus(responses, 409)]).toEqual([
    4, 6,
  ]);
});

test('ten concurrent redemptions of one code admit one device', async () => {
  const invitationCode = await createInvitationCode(http, ownerToken);

  const responses = await sendTenAcrossInstances(agent =>
    redeemCode(agent, invitationCode),
  );

  expect([countStatus(responses, 200), countStatus(responses, 409)]).toEqual([
    1, 9,
  ]);
});

test('a code is accepted in any case and spacing', async () => {
  const invitationCode = await createInvitationCode(http, ownerToken);

  const response = await redeemCode(
    http,
    ` ${invitationCode.toLowerCase().replaceAll('-', '  ')}\n`,
  );

  expect(response.body.tier).toBe('family');
});

test('a second device cannot redeem a used code', async () => {
  const {invitationCode} = await addMember(http, ownerToken);

  const response = await redeemCode(http, invitationCode);

  expect([response.status, response.body.code]).toEqual([
    409,
    'invitation_used',
  ]);
});

test('the same device can repeat a redemption whose response was lost', async () => {
  const {invitationCode, installId} = await addMember(http, ownerToken);

  expect((await redeemCode(http, invitationCode, installId)).status).toBe(200);
});

test('a device cannot hold two seats', async () => {
  const {installId} = await addMember(http, ownerToken);

  const response = await redeemCode(
    http,
    await createInvitationCode(http, ownerToken),
    installId,
  );

  expect([response.status, response.body.code]).toEqual([
    409,
    'already_member',
  ]);
});

test('an unknown code is not found', async () => {
  const response = await redeemCode(http, '0000-0000-0000-0000');

  expect([response.status, response.body.code]).toEqual([
    404,
    'invitation_not_found',
  ]);
});

test('a Premium subscriber cannot invite', async () => {
  const response = await requestInvitation(
    http,
    await getPurchaseToken(http, {tier: 'premium'}),
  );

  expect([response.status, response.body.code]).toEqual([
    403,
    'not_family_owner',
  ]);
});

test('a member cannot invite', async () => {
  const {accessToken} = await addMember(http, ownerToken);

  const response = await requestInvitation(http, accessToken);

  expect([response.status, response.body.code]).toEqual([
    403,
    'not_family_owner',
  ]);
});
