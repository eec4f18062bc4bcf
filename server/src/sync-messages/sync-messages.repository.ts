import {Injectable} from '@nestjs/common';
import {Database, type Queryable} from '../database/database.js';
import type {Direction} from './sync-message.schemas.js';

export interface Mailbox {
  channelHash: Buffer;
  direction: Direction;
}

export interface StoredMessage {
  id: string;
  ciphertext: Buffer;
}

export interface RelayUsage {
  totalBytes: number;
  clientBytes: number;
}

@Injectable()
export class SyncMessagesRepository {
  constructor(private readonly database: Database) {}

  async upsertMessage(
    transaction: Queryable,
    {channelHash, direction}: Mailbox,
    message: StoredMessage & {clientHash: Buffer; retentionDays: number},
  ): Promise<void> {
    await transaction.query(
      `INSERT INTO sync_messages (channel_hash, direction, id, ciphertext, client_hash, expires_at)
       VALUES ($1, $2, $3, $4, $5, now() + make_interval(days => $6))
       ON CONFLICT (channel_hash, direction) DO UPDATE SET
         id = excluded.id,
         ciphertext = excluded.ciphertext,
         client_hash = excluded.client_hash,
         expires_at = excluded.expires_at`,
      [
        channelHash,
        direction,
        message.id,
        message.ciphertext,
        message.clientHash,
        message.retentionDays,
      ],
    );
  }

  async getUsage(
    transaction: Queryable,
    clientHash: Buffer,
  ): Promise<RelayUsage> {
    const {rows} = await transaction.query<RelayUsage>(
      `SELECT
         (SELECT charged_bytes FROM sync_usage)::float8 AS "totalBytes",
         coalesce(sum(charged_bytes), 0)::float8 AS "clientBytes"
       FROM sync_messages WHERE client_hash = $1`,
      [clientHash],
    );
    return rows[0]!;
  }

  async findMessage({
    channelHash,
    direction,
  }: Mailbox): Promise<StoredMessage | undefined> {
    const {rows} = await this.database.query<StoredMessage>(
      `SELECT id, ciphertext FROM sync_messages
       WHERE channel_hash = $1 AND direction = $2 AND expires_at > now()`,
      [channelHash, direction],
    );
    return rows[0];
  }

  async deleteMessage(
    {channelHash, direction}: Mailbox,
    messageId: string,
  ): Promise<void> {
    await this.database.query(
      'DELETE FROM sync_messages WHERE channel_hash = $1 AND direction = $2 AND id = $3',
      [channelHash, direction, messageId],
    );
  }

  async deleteChannelMessages(channelHash: Buffer): Promise<void> {
    await this.database.query(
      'DELETE FROM sync_messages WHERE channel_hash = $1',
      [channelHash],
    );
  }

  /** Returns the number of deleted rows. Skips rows that a request or another instance has locked. */
  async deleteExpiredMessages(maxRowCount: number): Promise<number> {
    const {rowCount} = await this.database.query(
      `DELETE FROM sync_messages WHERE (channel_hash, direction) IN (
         SELECT channel_hash, direction FROM sync_messages
         WHERE expires_at <= now() LIMIT $1 FOR UPDATE SKIP LOCKED
       )`,
      [maxRowCount],
    );
    return rowCount ?? 0;
  }
}
