import {randomBytes} from 'node:crypto';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getLocalDatabaseUrl,
  migrateDatabase,
  replaceDatabaseName,
} from '../../dev/local-database.js';
import {Database} from '../../src/database/database.js';

/** A uniquely named, migrated database on the PostgreSQL server at DATABASE_URL. */
export class TestDatabase extends Database {
  constructor(
    readonly url = replaceDatabaseName(
      getLocalDatabaseUrl(),
      `porchlight_test_${randomBytes(8).toString('hex')}`,
    ),
  ) {
    super({connectionString: url, max: 4});
  }

  async create(): Promise<this> {
    await createDatabaseIfMissing(this.url);
    await migrateDatabase(this.url);
    return this;
  }

  async drop(): Promise<void> {
    await this.close();
    await dropDatabase(this.url);
  }
}
