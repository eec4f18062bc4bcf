import {randomUUID} from 'node:crypto';
import type supertest from 'supertest';
import {vi} from 'vitest';
import {addDays} from '../../src/access-tokens/days.js';
import type {VerifiedPurchase} from '../../src/access-tokens/receipt-verifier.js';

export function createReceipt({
  tier = 'patch',
  purchaseId = randomUUID(),
  expiresAt = addDays(new Date(), 30),
}: Partial<VerifiedPurchase> = {}): string {
  return `dev:${tier}:${purchaseId}:${expiresAt.getTime()}`;
}

/** Uses a new install id unless `fields` has one. */
export function requestToken(
  http: supertest.Agent,
  fields: object,
): supertest.Test {
  return http.post('/access-tokens').send({installId: randomUUID(), ...fields});
}

export async function getToken(
  http: supertest.Agent,
  fields: object,
): Promise<string> {
  const response = await requestToken(http, fields).expect(200);
  return response.body.accessToken;
}

export function getPurchaseToken(
  http: supertest.Agent,
  purchase?: Partial<VerifiedPurchase>,
): Promise<string> {
  return getToken(http, {
    grantType: 'purchase',
    receipt: createReceipt(purchase),
  });
}

/** Sets the clock of the servers in this process. Undo it with `vi.useRealTimers()`. */
export function setClock(time: Date | string): void {
  vi.useFakeTimers({toFake: ['Date'], now: new Date(time)});
}
