import {Injectable} from '@nestjs/common';
import {Database} from '../../database/database.js';
import type {Breach} from '../breach.schemas.js';

/** One row per match, or one row with a null `breach` when there is none. */
export interface LookupRow {
  breachCount: number;
  updatedAt: Date | null;
  breach: Breach | null;
  isSample: boolean | null;
}

// One statement reads one snapshot, so the coverage never includes a list that was not searched.
export const LOOKUP_STATEMENT = `
  SELECT coverage.breach_count AS "breachCount", coverage.updated_at AS "updatedAt",
         matches.facts AS breach, matches.is_sample AS "isSample"
  FROM breach_coverage AS coverage
  LEFT JOIN (
    SELECT facts, is_sample
    FROM breach_addresses
    JOIN breach_imports USING (breach_key)
    JOIN breaches ON key = breach_key
    WHERE address_hash = $1 AND is_searchable
  ) AS matches ON true
  WHERE coverage.is_singleton
  ORDER BY matches.facts ->> 'breachDate' DESC, matches.facts ->> 'id'`;

@Injectable()
export class LookupRepository {
  constructor(private readonly database: Database) {}

  async findMatches(addressHash: Buffer): Promise<LookupRow[]> {
    const {rows} = await this.database.query<LookupRow>({
      name: 'find-breach-matches',
      text: LOOKUP_STATEMENT,
      values: [addressHash],
    });
    return rows;
  }
}
