import {Injectable} from '@nestjs/common';
import {Database} from '../database/database.js';

@Injectable()
export class FamilyPlansRepository {
  constructor(private readonly database: Database) {}

  async upsertPlan(ownerSubject: string, expiresAt: Date): Promise<void> {
    await this.database.query(
      `INSERT INTO family_plans (owner_subject, expires_at) VALUES ($1, $2)
       ON CONFLICT (owner_subject) DO UPDATE SET expires_at = $2`,
      [ownerSubject, expiresAt],
    );
  }

  async endPlan(ownerSubject: string, endsAt: Date): Promise<void> {
    await this.database.query(
      'UPDATE family_plans SET expires_at = $2 WHERE owner_subject = $1 AND expires_at > $2',
      [ownerSubject, endsAt],
    );
  }

  /** Also deletes the plans' seats. */
  async deletePlansEndedBefore(cutoff: Date): Promise<void> {
    await this.database.query(
      'DELETE FROM family_plans WHERE expires_at < $1',
      [cutoff],
    );
  }
}
