import {Injectable} from '@nestjs/common';
import {Database} from '../../database/database.js';

export interface UsageCounter {
  subject: string;
  name: string;
  limit: number;
  expiresAt: Date;
}

interface CountRow {
  usedCount: number;
}

@Injectable()
export class UsageCountersRepository {
  constructor(private readonly database: Database) {}

  async getUsedCount({subject, name}: UsageCounter): Promise<number> {
    const {rows} = await this.database.query<CountRow>(
      'SELECT used_count AS "usedCount" FROM usage_counters WHERE subject = $1 AND name = $2',
      [subject, name],
    );
    return rows[0]?.usedCount ?? 0;
  }

  /** One atomic statement. Returns the new count, or undefined when the counter is at its limit. */
  async incrementCounter({
    subject,
    name,
    limit,
    expiresAt,
  }: UsageCounter): Promise<number | undefined> {
    const {rows} = await this.database.query<CountRow>({
      name: 'increment-usage-counter',
      text: `INSERT INTO usage_counters (subject, name, used_count, expires_at)
             SELECT $1, $2, 1, $4 WHERE $3::integer > 0
             ON CONFLICT (subject, name) DO UPDATE SET used_count = usage_counters.used_count + 1
             WHERE usage_counters.used_count < $3
             RETURNING used_count AS "usedCount"`,
      values: [subject, name, limit, expiresAt],
    });
    return rows[0]?.usedCount;
  }

  /** Returns the new count. */
  async decrementCounter({subject, name}: UsageCounter): Promise<number> {
    const {rows} = await this.database.query<CountRow>(
      `UPDATE usage_counters SET used_count = used_count - 1
       WHERE subject = $1 AND name = $2 AND used_count > 0
       RETURNING used_count AS "usedCount"`,
      [subject, name],
    );
    return rows[0]?.usedCount ?? 0;
  }

  async deleteExpiredCounters(now: Date): Promise<void> {
    await this.database.query(
      'DELETE FROM usage_counters WHERE expires_at <= $1',
      [now],
    );
  }
}
