import type {Queryable} from '../../database/database.js';

/** Call last in every transaction that changes `breach_imports` or `breaches`. */
export async function updateCoverage(transaction: Queryable): Promise<void> {
  // The lock is a separate statement, so that the summary sees the previous holder's commit.
  await transaction.query('SELECT FROM breach_coverage FOR UPDATE');
  await transaction.query(`
    UPDATE breach_coverage SET (breach_count, updated_at) = (
      SELECT count(*) FILTER (WHERE NOT is_sample),
             coalesce(max(imported_at) FILTER (WHERE NOT is_sample), max(imported_at))
      FROM breach_imports JOIN breaches ON key = breach_key
      WHERE is_searchable
    )`);
}
