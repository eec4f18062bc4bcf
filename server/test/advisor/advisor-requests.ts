import type supertest from 'supertest';

export const SAMPLE_QUESTION = 'How do I freeze my credit?';
export const PARCEL_SCAM =
  'USPS: Your package is on hold. Pay the $1.99 redelivery fee within 12 hours at https://usps-redelivery.top/pay';

export function createAdvisorHeaders(
  accessToken: string,
  monthKey = new Date().toISOString().slice(0, 7),
): Record<string, string> {
  return {Authorization: `Bearer ${accessToken}`, 'X-Month-Key': monthKey};
}

export function askAdvisor(
  http: supertest.Agent,
  accessToken: string,
  fields: object = {},
): supertest.Test {
  return http
    .post('/advisor')
    .set(createAdvisorHeaders(accessToken))
    .send({question: SAMPLE_QUESTION, tab: 'Advisor', ...fields});
}

export async function getRemainingCount(
  http: supertest.Agent,
  accessToken: string,
  monthKey?: string,
): Promise<number> {
  const response = await http
    .get('/advisor/quota')
    .set(createAdvisorHeaders(accessToken, monthKey))
    .expect(200);
  return response.body.remainingQuestionCount;
}

export function countStatus(
  responses: supertest.Response[],
  status: number,
): number {
  return responses.filter(response => response.status === status).length;
}
