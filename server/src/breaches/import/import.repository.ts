import {pipeline} from 'node:stream/promises';
import type pg from 'pg';
import {from as copyFrom} from 'pg-copy-streams';

export interface IndexedBreach {
  key: number;
  isSearchable: boolean;
}

/** The statements of one import, all in the same transaction. */
export class ImportRepository {
  constructor(private readonly transaction: pg.PoolClient) {}

  async findBreach(breachId: string): Promise<IndexedBreach | undefined> {
    const {rows} = await this.transaction.query<IndexedBreach>(
      'SELECT key, is_searchable AS "isSearchable" FROM breaches WHERE id = $1',
      [breachId],
    );
    return rows[0];
  }

  /** `hashBatches` yields hexadecimal hashes. */
  async stageHashes(hashBatches: AsyncIterable<string[]>): Promise<void> {
    await this.transaction.query(
      'CREATE TEMPORARY TABLE staged_hashes (address_hash bytea NOT NULL) ON COMMIT DROP',
    );
    await pipeline(
      async function* () {
        for await (const hashes of hashBatches) {
          // COPY's text format needs the backslash of a bytea literal doubled.
          yield hashes.map(hash => `\\\\x${hash}\n`).join('');
        }
      },
      this.transaction.query(copyFrom('COPY staged_hashes FROM STDIN')),
    );
  }

  /** Returns the number of hashes that the breach did not have yet. */
  async insertStagedHashes(breachKey: number): Promise<number> {
    // Sorted input visits each index page once, and gives concurrent imports one lock order.
    const {rowCount} = await this.transaction.query(
      `INSERT INTO breach_addresses (address_hash, breach_key)
       SELECT address_hash, $1 FROM staged_hashes ORDER BY address_hash
       ON CONFLICT DO NOTHING`,
      [breachKey],
    );
    return rowCount ?? 0;
  }

  /** Keeps the lookup on its index plan after the table has grown. */
  async updateStatistics(): Promise<void> {
    await this.transaction.query('ANALYZE breach_addresses');
  }

  /** A list that has ever received sample addresses stays a sample. */
  async recordImport(breachKey: number, isSample: boolean): Promise<void> {
    await this.transaction.query(
      `INSERT INTO breach_imports (breach_key, is_sample, imported_at)
       VALUES ($1, $2, clock_timestamp())
       ON CONFLICT (breach_key) DO UPDATE
       SET is_sample = breach_imports.is_sample OR excluded.is_sample, imported_at = excluded.imported_at`,
      [breachKey, isSample],
    );
  }

  async isSampleList(breachKey: number): Promise<boolean> {
    const {rowCount} = await this.transaction.query(
      'SELECT FROM breach_imports WHERE breach_key = $1 AND is_sample',
      [breachKey],
    );
    return rowCount === 1;
  }
}
