import {createHmac, randomUUID} from 'node:crypto';
import {Injectable} from '@nestjs/common';
import {Cron, CronExpression} from '@nestjs/schedule';
import {normalizeIp} from '@nestjs/throttler';
import {Configuration} from '../configuration/configuration.js';
import {Database} from '../database/database.js';
import {ApiError} from '../http/api-error.js';
import type {
  GetSyncMessageResponse,
  PutSyncMessageResponse,
} from './sync-message.schemas.js';
import {
  type Mailbox,
  type RelayUsage,
  SyncMessagesRepository,
} from './sync-messages.repository.js';

export const MAX_MESSAGE_BYTES = 4 * 1024 * 1024;
const RETENTION_DAYS = 30;
/** Keeps each purge statement, which blocks writers, short. */
const PURGE_BATCH_ROW_COUNT = 500;

@Injectable()
export class SyncMessagesService {
  constructor(
    private readonly configuration: Configuration,
    private readonly database: Database,
    private readonly repository: SyncMessagesRepository,
  ) {}

  /** Replaces the mailbox's message. A refused message leaves the previous one in place. */
  async putMessage(
    mailbox: Mailbox,
    ciphertext: Buffer,
    clientAddress: string,
  ): Promise<PutSyncMessageResponse> {
    if (ciphertext.length > MAX_MESSAGE_BYTES) {
      throw new ApiError(
        413,
        'payload_too_large',
        `ciphertext has ${ciphertext.length} bytes; the limit is ${MAX_MESSAGE_BYTES}.`,
      );
    }
    const id = randomUUID();
    // normalizeIp treats an IPv6 /64 subnet as one client, as the rate limiter does.
    const clientHash = createHmac('sha256', this.configuration.tokenSecret)
      .update(`relay-client:${normalizeIp(clientAddress)}`)
      .digest();
    await this.database.runInTransaction(async transaction => {
      await this.repository.upsertMessage(transaction, mailbox, {
        id,
        ciphertext,
        clientHash,
        retentionDays: RETENTION_DAYS,
      });
      this.assertWithinLimits(
        await this.repository.getUsage(transaction, clientHash),
      );
    });
    return {id};
  }

  async getMessage(mailbox: Mailbox): Promise<GetSyncMessageResponse> {
    const message = await this.repository.findMessage(mailbox);
    return {
      message: message
        ? {id: message.id, ciphertext: message.ciphertext.toString('base64')}
        : null,
    };
  }

  acknowledgeMessage(mailbox: Mailbox, messageId: string): Promise<void> {
    return this.repository.deleteMessage(mailbox, messageId);
  }

  deleteChannelMessages(channelHash: Buffer): Promise<void> {
    return this.repository.deleteChannelMessages(channelHash);
  }

  @Cron(CronExpression.EVERY_HOUR)
  async purgeExpiredMessages(): Promise<void> {
    let rowCount: number;
    do {
      rowCount = await this.repository.deleteExpiredMessages(
        PURGE_BATCH_ROW_COUNT,
      );
    } while (rowCount === PURGE_BATCH_ROW_COUNT);
  }

  private assertWithinLimits({totalBytes, clientBytes}: RelayUsage): void {
    const {relayByteLimit, relayByteLimitPerClient} = this.configuration;
    if (clientBytes > relayByteLimitPerClient) {
      throw new ApiError(
        429,
        'relay_client_limit',
        `Messages waiting from this address would exceed ${relayByteLimitPerClient} bytes.`,
      );
    }
    if (totalBytes > relayByteLimit) {
      throw new ApiError(
        503,
        'relay_full',
        'The relay has reached its storage limit. Retry later.',
      );
    }
  }
}
