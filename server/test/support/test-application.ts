import type {NestFastifyApplication} from '@nestjs/platform-fastify';
import supertest from 'supertest';
import type {Configuration} from '../../src/configuration/configuration.js';
import {parseConfiguration} from '../../src/configuration/parse-configuration.js';
import {
  type ApplicationOptions,
  createApplication,
} from '../../src/create-application.js';

export interface TestApplicationOptions extends Omit<
  ApplicationOptions,
  'configuration'
> {
  configuration?: Partial<Configuration>;
}

export interface TestApplication {
  url: string;
  /** For example `await application.http.post('/scam').send({text})`. */
  http: supertest.Agent;
  /** For example `application.nest.get(SomeService)`. */
  nest: NestFastifyApplication;
  /** Safe to call more than once. */
  close(): Promise<void>;
}

/** The rate limiter, the request log and the catalogue refresh are off. */
function createTestConfiguration(databaseUrl: string): Configuration {
  return parseConfiguration({
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PORT: '0',
    TOKEN_SECRET: 'test-token-secret-with-32-characters',
    RATE_LIMIT_PER_MINUTE: '0',
    REQUEST_LOG: 'false',
    BREACH_CATALOGUE_URL: 'http://catalogue.invalid/',
    BREACH_REFRESH_INTERVAL_MS: '0',
  });
}

export async function startTestApplication(
  databaseUrl: string,
  options: TestApplicationOptions = {},
): Promise<TestApplication> {
  const configuration = Object.assign(
    createTestConfiguration(databaseUrl),
    options.configuration,
  );
  const nest = await createApplication({
    logger: ['error'],
    ...options,
    configuration,
  });
  await nest.listen(configuration.port, configuration.host);
  const url = await nest.getUrl();
  let closePromise: Promise<void> | undefined;
  return {
    url,
    http: supertest(url),
    nest,
    close: () => (closePromise ??= nest.close()),
  };
}
