import type {Queryable} from '../../src/database/database.js';

/** The number of statements in this database that are waiting for a lock. */
export async function countBlockedStatements(
  database: Queryable,
): Promise<number> {
  const {rows} = await database.query(
    `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return rows.length;
}
