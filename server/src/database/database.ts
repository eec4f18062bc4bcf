import {Logger, type OnApplicationShutdown} from '@nestjs/common';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;

/** What a repository needs: the pool, or the client of a transaction. */
export interface Queryable {
  query<Row extends pg.QueryResultRow>(
    statement: string | pg.QueryConfig,
    values?: unknown[],
  ): Promise<pg.QueryResult<Row>>;
}

export class Database implements Queryable, OnApplicationShutdown {
  private readonly logger = new Logger(Database.name);
  private readonly pool: pg.Pool;

  constructor(poolOptions: pg.PoolConfig) {
    this.pool = new pg.Pool({
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      ...poolOptions,
    });
    // An 'error' event without a listener ends the process. The pool reports idle
    // clients only, so a client in a transaction needs its own listener.
    this.pool.on('connect', client => {
      client.on('error', error =>
        this.logger.warn(`Database connection lost: ${error.message}`),
      );
    });
    this.pool.on('error', () => {});
  }

  query<Row extends pg.QueryResultRow>(
    statement: string | pg.QueryConfig,
    values?: unknown[],
  ): Promise<pg.QueryResult<Row>> {
    return this.pool.query<Row>(statement, values);
  }

  /** Commits when `operation` resolves and rolls back when it rejects. */
  async runInTransaction<Result>(
    operation: (client: pg.PoolClient) => Promise<Result>,
  ): Promise<Result> {
    const client = await this.pool.connect();
    let isClientBroken = false;
    try {
      await client.query('BEGIN');
      const result = await operation(client);
      await client.query('COMMIT');
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch(() => {
        isClientBroken = true;
      });
      throw error;
    } finally {
      client.release(isClientBroken);
    }
  }

  close(): Promise<void> {
    return this.pool.end();
  }

  onApplicationShutdown(): Promise<void> {
    return this.close();
  }
}
