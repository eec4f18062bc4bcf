import {randomUUID} from 'node:crypto';
import type supertest from 'supertest';

export interface Member {
  installId: string;
  accessToken: string;
  invitationCode: string;
}

export function requestInvitation(
  http: supertest.Agent,
  ownerToken: string,
): supertest.Test {
  return http.post('/family-seats').auth(ownerToken, {type: 'bearer'});
}

export async function createInvitationCode(
  http: supertest.Agent,
  ownerToken: string,
): Promise<string> {
  return (await requestInvitation(http, ownerToken).expect(201)).body
    .invitationCode;
}

export function redeemCode(
  http: supertest.Agent,
  invitationCode: string,
  installId: string = randomUUID(),
): supertest.Test {
  return http.post('/family-seats/redeem').send({installId, invitationCode});
}

export async function addMember(
  http: supertest.Agent,
  ownerToken: string,
): Promise<Member> {
  const installId = randomUUID();
  const invitationCode = await createInvitationCode(http, ownerToken);
  const response = await redeemCode(http, invitationCode, installId).expect(
    200,
  );
  return {installId, invitationCode, accessToken: response.body.accessToken};
}

export async function listSeats(
  http: supertest.Agent,
  ownerToken: string,
): Promise<unknown[]> {
  return (
    await http
      .get('/family-seats')
      .auth(ownerToken, {type: 'bearer'})
      .expect(200)
  ).body.seats;
}

export function revokeSeat(
  http: supertest.Agent,
  ownerToken: string,
  seatIndex: number,
): supertest.Test {
  return http
    .delete(`/family-seats/${seatIndex}`)
    .auth(ownerToken, {type: 'bearer'});
}
