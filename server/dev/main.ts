import {ConsoleLogger} from '@nestjs/common';
import {
  type Environment,
  parseConfiguration,
} from '../src/configuration/parse-configuration.js';
import {createApplication} from '../src/create-application.js';
import {Database} from '../src/database/database.js';
import {runCommand} from '../src/run-command.js';
import {FakeReceiptVerifier} from './fake-receipt-verifier.js';
import {
  createDatabaseIfMissing,
  getLocalDatabaseUrl,
  migrateDatabase,
} from './local-database.js';
import {seedSamples} from './seed-samples.js';

function getDevelopmentEnvironment(): Environment {
  const {env} = process;
  const catalogueUrl =
    env.BREACH_CATALOGUE_URL ||
    `http://127.0.0.1:${env.MOCK_PORT || 4010}/api/v3/breaches`;
  const isCatalogueLocal = ['127.0.0.1', 'localhost'].includes(
    new URL(catalogueUrl).hostname,
  );
  return {
    ...env,
    DATABASE_URL: getLocalDatabaseUrl(),
    HOST: env.HOST || '127.0.0.1',
    TOKEN_SECRET: env.TOKEN_SECRET || 'development-only-token-secret-0000',
    RATE_LIMIT_PER_MINUTE: env.RATE_LIMIT_PER_MINUTE || '600',
    BREACH_CATALOGUE_URL: catalogueUrl,
    // A breach published on the mock server appears within a second. A real provider keeps the default interval.
    BREACH_REFRESH_INTERVAL_MS:
      env.BREACH_REFRESH_INTERVAL_MS || (isCatalogueLocal ? '1000' : undefined),
  };
}

await runCommand(async () => {
  const configuration = parseConfiguration(getDevelopmentEnvironment());
  await createDatabaseIfMissing(configuration.databaseUrl);
  await migrateDatabase(configuration.databaseUrl);

  const application = await createApplication({
    configuration,
    receiptVerifier: new FakeReceiptVerifier(),
    logger: new ConsoleLogger({compact: true}),
  });
  await seedSamples(application.get(Database));
  application.enableShutdownHooks();
  await application.listen(configuration.port, configuration.host);
  console.log(`Server listening on ${await application.getUrl()}`);
});
