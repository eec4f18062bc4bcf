import {Injectable} from '@nestjs/common';
import {Database} from '../database/database.js';

@Injectable()
export class TrialsRepository {
  constructor(private readonly database: Database) {}

  /** Returns the stored end, which is `endsAt` only for a subject's first call. */
  async insertTrialIfMissing(subject: string, endsAt: Date): Promise<Date> {
    // The no-op update makes RETURNING yield the existing row, also under concurrency.
    const {rows} = await this.database.query<{endsAt: Date}>(
      `INSERT INTO trials (subject, ends_at) VALUES ($1, $2)
       ON CONFLICT (subject) DO UPDATE SET ends_at = trials.ends_at
       RETURNING ends_at AS "endsAt"`,
      [subject, endsAt],
    );
    return rows[0]!.endsAt;
  }

  async deleteTrialsEndedBefore(cutoff: Date): Promise<void> {
    await this.database.query('DELETE FROM trials WHERE ends_at < $1', [
      cutoff,
    ]);
  }
}
