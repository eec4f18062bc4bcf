import {Injectable} from '@nestjs/common';
import {Database, type Queryable} from '../../database/database.js';
import type {Breach} from '../breach.schemas.js';
import {updateCoverage} from '../lookup/update-coverage.js';

export interface CatalogueState {
  revision: number;
  updatedAt: Date;
  refreshedAt: Date | null;
}

interface CatalogueContent extends CatalogueState {
  breaches: Breach[];
  hasSamples: boolean;
}

const STATE_COLUMNS =
  'revision, updated_at AS "updatedAt", refreshed_at AS "refreshedAt"';

/** Serializes catalogue writers across instances. Readers are not blocked. */
async function lockCatalogue(transaction: Queryable): Promise<CatalogueState> {
  const {rows} = await transaction.query<CatalogueState>(
    `SELECT ${STATE_COLUMNS} FROM breach_catalogue FOR UPDATE`,
  );
  return rows[0]!;
}

function increaseRevision(transaction: Queryable): Promise<unknown> {
  return transaction.query(
    'UPDATE breach_catalogue SET revision = revision + 1, updated_at = now()',
  );
}

/** Returns the number of inserted rows. ON CONFLICT would consume a key for every known breach. */
async function insertUnknownBreaches(
  transaction: Queryable,
  breaches: Breach[],
): Promise<number> {
  const {rowCount} = await transaction.query(
    `INSERT INTO breaches (id, facts)
     SELECT value ->> 'id', value FROM jsonb_array_elements($1)
     WHERE NOT EXISTS (SELECT FROM breaches WHERE id = value ->> 'id')`,
    [JSON.stringify(breaches)],
  );
  return rowCount ?? 0;
}

/** Returns the number of changed rows. */
async function updateKnownBreaches(
  transaction: Queryable,
  breaches: Breach[],
): Promise<number> {
  const {rowCount} = await transaction.query(
    `UPDATE breaches SET facts = value FROM jsonb_array_elements($1)
     WHERE id = value ->> 'id' AND facts <> value`,
    [JSON.stringify(breaches)],
  );
  return rowCount ?? 0;
}

@Injectable()
export class CatalogueRepository {
  constructor(private readonly database: Database) {}

  async getState(): Promise<CatalogueState> {
    const {rows} = await this.database.query<CatalogueState>(
      `SELECT ${STATE_COLUMNS} FROM breach_catalogue`,
    );
    return rows[0]!;
  }

  async getCatalogue(): Promise<CatalogueContent> {
    const {rows} = await this.database.query<CatalogueContent>(
      `SELECT ${STATE_COLUMNS},
              (SELECT coalesce(jsonb_agg(facts ORDER BY id), '[]') FROM breaches) AS breaches,
              EXISTS (SELECT FROM breach_imports WHERE is_sample) AS "hasSamples"
       FROM breach_catalogue`,
    );
    return rows[0]!;
  }

  /** Adds the breaches that are missing and changes no other. */
  seedBreaches(breaches: Breach[]): Promise<void> {
    return this.database.runInTransaction(async transaction => {
      await lockCatalogue(transaction);
      if ((await insertUnknownBreaches(transaction, breaches)) > 0) {
        await increaseRevision(transaction);
      }
    });
  }

  /** Upserts the provider's breaches, deletes none, and records the refresh time. Returns the number of changes. */
  saveRefresh(breaches: Breach[]): Promise<number> {
    return this.database.runInTransaction(async transaction => {
      const {refreshedAt} = await lockCatalogue(transaction);
      const updatedCount = await updateKnownBreaches(transaction, breaches);
      const insertedCount = await insertUnknownBreaches(transaction, breaches);
      // The first refresh changes `isComplete` even when it changes no breach.
      if (updatedCount + insertedCount > 0 || refreshedAt === null) {
        await increaseRevision(transaction);
        await updateCoverage(transaction);
      }
      await transaction.query(
        'UPDATE breach_catalogue SET refreshed_at = now()',
      );
      return updatedCount + insertedCount;
    });
  }
}
