import {Injectable} from '@nestjs/common';
import pg from 'pg';
import {Database} from '../database/database.js';

export interface Seat {
  ownerSubject: string;
  seatIndex: number;
  memberHash: string | null;
  planExpiresAt: Date;
}

export type ClaimResult =
  'claimed' | 'invitation_unavailable' | 'member_has_seat';

const UNIQUE_VIOLATION_SQLSTATE = '23505';

const SELECT_SEATS = `
  SELECT owner_subject AS "ownerSubject", seat_index AS "seatIndex",
         member_hash AS "memberHash", expires_at AS "planExpiresAt"
  FROM family_seats JOIN family_plans USING (owner_subject)`;

@Injectable()
export class FamilySeatsRepository {
  constructor(private readonly database: Database) {}

  async listSeats(ownerSubject: string): Promise<Seat[]> {
    const {rows} = await this.database.query<Seat>(
      `${SELECT_SEATS} WHERE owner_subject = $1 ORDER BY seat_index`,
      [ownerSubject],
    );
    return rows;
  }

  async findSeatByMember(memberHash: string): Promise<Seat | undefined> {
    const {rows} = await this.database.query<Seat>(
      `${SELECT_SEATS} WHERE member_hash = $1`,
      [memberHash],
    );
    return rows[0];
  }

  async findSeatByInvitation(
    invitationHash: string,
  ): Promise<Seat | undefined> {
    const {rows} = await this.database.query<Seat>(
      `${SELECT_SEATS} WHERE invitation_hash = $1`,
      [invitationHash],
    );
    return rows[0];
  }

  /** Returns false when the seat is taken. The primary key decides between concurrent calls. */
  async insertSeat(
    ownerSubject: string,
    seatIndex: number,
    invitationHash: string,
  ): Promise<boolean> {
    const {rowCount} = await this.database.query(
      `INSERT INTO family_seats (owner_subject, seat_index, invitation_hash) VALUES ($1, $2, $3)
       ON CONFLICT (owner_subject, seat_index) DO NOTHING`,
      [ownerSubject, seatIndex, invitationHash],
    );
    return rowCount === 1;
  }

  /** Succeeds again for the same member, so that a lost response can be retried. */
  async claimSeat(
    invitationHash: string,
    memberHash: string,
  ): Promise<ClaimResult> {
    try {
      const {rowCount} = await this.database.query(
        `UPDATE family_seats SET member_hash = $2
         WHERE invitation_hash = $1 AND (member_hash IS NULL OR member_hash = $2)`,
        [invitationHash, memberHash],
      );
      return rowCount === 1 ? 'claimed' : 'invitation_unavailable';
    } catch (error) {
      if (
        error instanceof pg.DatabaseError &&
        error.code === UNIQUE_VIOLATION_SQLSTATE
      ) {
        return 'member_has_seat';
      }
      throw error;
    }
  }

  async deleteSeat(ownerSubject: string, seatIndex: number): Promise<void> {
    await this.database.query(
      'DELETE FROM family_seats WHERE owner_subject = $1 AND seat_index = $2',
      [ownerSubject, seatIndex],
    );
  }

  async deleteSeatOfMember(memberHash: string): Promise<void> {
    await this.database.query(
      'DELETE FROM family_seats WHERE member_hash = $1',
      [memberHash],
    );
  }
}
