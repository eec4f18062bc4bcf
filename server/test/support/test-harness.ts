import {afterAll, beforeAll} from 'vitest';
import {
  startTestApplication,
  type TestApplication,
  type TestApplicationOptions,
} from './test-application.js';
import {TestDatabase} from './test-database.js';

export interface TestHarness {
  database: TestDatabase;
  /** Starts one more server on the file's database. */
  startApplication(options?: TestApplicationOptions): Promise<TestApplication>;
  /** Runs after the file's tests; call it earlier to release connections. */
  closeApplications(): Promise<void>;
}

/** Call at the top of a test file, which then has a database of its own. */
export function createTestHarness(): TestHarness {
  const database = new TestDatabase();
  const applications: TestApplication[] = [];

  async function startApplication(
    options?: TestApplicationOptions,
  ): Promise<TestApplication> {
    const application = await startTestApplication(database.url, options);
    applications.push(application);
    return application;
  }

  async function closeApplications(): Promise<void> {
    await Promise.all(
      applications.splice(0).map(application => application.close()),
    );
  }

  beforeAll(async () => {
    await database.create();
  });
  afterAll(async () => {
    await closeApplications();
    await database.drop();
  });

  return {database, startApplication, closeApplications};
}
