import type supertest from 'supertest';
import {beforeAll, expect, test} from 'vitest';
import {getToken} from '../access-tokens/token-requests.js';
import {createTestHarness} from '../support/test-harness.js';
import {askAdvisor, SAMPLE_QUESTION} from './advisor-requests.js';

const harness = createTestHarness();
let http: supertest.Agent;
let accessToken: string;

beforeAll(async () => {
  ({http} = await harness.startApplication());
  accessToken = await getToken(http, {grantType: 'trial'});
});

test('without a model, the answer is a labelled guide with numbered steps', async () => {
  const response = await askAdvisor(http, accessToken);

  expect(response.body).toMatchObject({
    answer: expect.stringMatching(/^A credit freeze .+\n\n1\. .+\n2\. /),
    answerSource: 'knowledge_base',
    guideTitle: 'How to freeze your credit',
    isRefusal: false,
  });
});

test('a question and a pasted item at their limits are answered', async () => {
  const response = await askAdvisor(http, accessToken, {
    question: SAMPLE_QUESTION.padEnd(2000, '?'),
    pasted: 'é'.repeat(50_000),
  });

  expect(response.status).toBe(200);
});

test.each([
  ['an extra key', {sites: ['example.test']}, 'sites'],
  ['an oversized question', {question: 'a'.repeat(2001)}, '2000'],
  ['a blank question', {question: ' \n'}, 'question'],
  ['an oversized pasted item', {pasted: 'a'.repeat(50_001)}, '50000'],
  ['a tab outside the list', {tab: 'example.test'}, 'tab'],
])(
  '%s is refused with a message that names it',
  async (_title, fields, expectedText) => {
    const response = await askAdvisor(http, accessToken, fields);

    expect(response.status).toBe(400);
    expect(response.body).toEqual({
      code: 'invalid_request',
      message: expect.stringContaining(expectedText),
    });
  },
);

test('a month that is current nowhere is refused', async () => {
  const response = await askAdvisor(http, accessToken).set(
    'X-Month-Key',
    '2099-01',
  );

  expect([response.status, response.body.code]).toEqual([
    400,
    'invalid_month_key',
  ]);
});
