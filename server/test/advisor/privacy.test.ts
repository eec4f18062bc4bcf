import {inspect} from 'node:util';
import type {LoggerService} from '@nestjs/common';
import {beforeAll, expect, test} from 'vitest';
import {getPurchaseToken, getToken} from '../access-tokens/token-requests.js';
import {
  createInvitationCode,
  redeemCode,
} from '../family-seats/family-requests.js';
import {askAdvisor} from './advisor-requests.js';
import {createModelHarness} from './model-harness.js';

const INSTALL_ID = 'install-marker-0123456789';
const PURCHASE_ID = 'purchase-marker';
const REQUEST = {
  question: 'Is question-marker a scam?',
  pasted: 'Pay the fee now, pasted-marker',
};

const harness = createModelHarness();
const logEntries: string[] = [];
const secrets = [INSTALL_ID, PURCHASE_ID, 'question-marker', 'pasted-marker'];

function createRecordingLogger(): LoggerService {
  const record = (...values: unknown[]): void => {
    logEntries.push(inspect(values, {depth: null}));
  };
  return {
    log: record,
    error: record,
    warn: record,
    debug: record,
    verbose: record,
    fatal: record,
  };
}

async function dumpDatabase(): Promise<string> {
  const {rows} = await harness.database.query<{dump: string}>(
    "SELECT schema_to_xml('public', true, false, '')::text AS dump",
  );
  return rows[0]!.dump;
}

// Every grant type, an answer, a rejected request and a provider error that quotes the question.
beforeAll(async () => {
  const http = await harness.startServer({
    logger: createRecordingLogger(),
    configuration: {isRequestLogEnabled: true},
  });
  const ownerToken = await getPurchaseToken(http, {
    tier: 'family',
    purchaseId: PURCHASE_ID,
  });
  const invitationCode = await createInvitationCode(http, ownerToken);
  await redeemCode(http, invitationCode, INSTALL_ID).expect(200);
  secrets.push(ownerToken, invitationCode, invitationCode.replaceAll('-', ''));

  for (const grantType of ['free', 'trial', 'family']) {
    const accessToken = await getToken(http, {
      installId: INSTALL_ID,
      grantType,
    });
    await askAdvisor(http, accessToken, REQUEST).expect(200);
  }
  await askAdvisor(http, ownerToken, {
    ...REQUEST,
    installId: INSTALL_ID,
  }).expect(400);
  harness.getMock().setFault({
    kind: 'response',
    status: 400,
    body: JSON.stringify({error: {message: REQUEST.question}}),
  });
  await askAdvisor(http, ownerToken, REQUEST).expect(502);
});

test('a database dump holds counters, but no text, identifier or code', async () => {
  const dump = await dumpDatabase();

  expect(dump).toContain('questions:total');
  expect(secrets.filter(secret => dump.includes(secret))).toEqual([]);
});

test('the logs hold routes, but no text, identifier, code or token', () => {
  const log = logEntries.join('\n');

  expect(log).toContain('POST /advisor');
  expect(secrets.filter(secret => log.includes(secret))).toEqual([]);
});
