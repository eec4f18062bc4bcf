import {beforeAll, expect, it} from 'vitest';
import {
  MAX_TEXT_LENGTH,
  scamResponseSchema,
} from '../../src/scam/scam.schemas.js';
import type {TestApplication} from '../support/test-application.js';
import {createTestHarness} from '../support/test-harness.js';

const harness = createTestHarness();
let application: TestApplication;

beforeAll(async () => {
  application = await harness.startApplication();
});

it('answers an urgent parcel fee with a scam verdict and reasons', async () => {
  const text =
    'Your parcel is held. Pay the $2 customs fee within 24 hours: parcel-fees.example/pay';
  const response = await application.http
    .post('/scam')
    .send({text})
    .expect(200);
  const {verdict, reasons} = scamResponseSchema.parse(response.body);
  expect(verdict).toBe('scam');
  expect(reasons).not.toEqual([]);
});

it('accepts text at the size limit', async () => {
  const response = await application.http
    .post('/scam')
    .send({text: '•'.repeat(MAX_TEXT_LENGTH)});
  expect(response.status).toBe(200);
});

it.each([
  ['empty text', '', 'text: must not be empty'],
  ['blank text', ' \n ', 'text: must not be empty'],
  [
    'oversized text',
    'a'.repeat(MAX_TEXT_LENGTH + 1),
    'text: must be at most 50000 characters',
  ],
])('refuses %s and says why', async (_, text, message) => {
  const response = await application.http
    .post('/scam')
    .send({text})
    .expect(400);
  expect(response.body).toEqual({code: 'invalid_request', message});
});

it('refuses any key other than text', async () => {
  const response = await application.http
    .post('/scam')
    .send({text: 'Hello there', sites: []});
  expect(response.status).toBe(400);
});
