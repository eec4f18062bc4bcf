import type supertest from 'supertest';
import {afterAll, afterEach, beforeAll} from 'vitest';
import {
  type MockServer,
  startMockServer,
} from '../../../dev/mock-server/startMockServer.js';
import {FakeReceiptVerifier} from '../../dev/fake-receipt-verifier.js';
import type {TestApplicationOptions} from '../support/test-application.js';
import type {TestDatabase} from '../support/test-database.js';
import {createTestHarness} from '../support/test-harness.js';

export interface ModelHarness {
  database: TestDatabase;
  getMock(): MockServer;
  /** Starts a server whose model is the mock server. It is closed after the test. */
  startServer(options?: TestApplicationOptions): Promise<supertest.Agent>;
}

export function createModelHarness(): ModelHarness {
  const harness = createTestHarness();
  let mock: MockServer;

  beforeAll(async () => {
    mock = await startMockServer({port: 0});
  });
  afterEach(async () => {
    mock.resetState();
    await harness.closeApplications();
  });
  afterAll(() => mock.close());

  async function startServer(
    options: TestApplicationOptions = {},
  ): Promise<supertest.Agent> {
    const application = await harness.startApplication({
      ...options,
      receiptVerifier: new FakeReceiptVerifier(),
      configuration: {
        modelBaseUrl: mock.modelBaseUrl,
        modelName: 'test-model',
        ...options.configuration,
      },
    });
    return application.http;
  }

  return {database: harness.database, getMock: () => mock, startServer};
}

export function formatCompletionBody(choice: object): string {
  return JSON.stringify({
    choices: [{index: 0, finish_reason: 'stop', ...choice}],
  });
}
