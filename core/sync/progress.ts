import {number, object, string} from 'yup';
import type {ObjectSchema} from 'yup';

/** A device's position in the exchange. It is stored with the pairing and holds no secret. */
export type SyncProgress = {
  lastSentSequence: number;
  /** Hash of the last state that the relay accepted. Null forces the next send. */
  lastSentDigest: string | null;
  lastSentAt: string | null;
  lastReceivedSequence: number;
  /** Null until the other device has been heard from. */
  lastReceivedAt: string | null;
  /** The latest `updatedAt` received; see `createEditTimestamp`. */
  latestReceivedTimestamp: string | null;
};

export const INITIAL_SYNC_PROGRESS: SyncProgress = {
  lastSentSequence: 0,
  lastSentDigest: null,
  lastSentAt: null,
  lastReceivedSequence: 0,
  lastReceivedAt: null,
  latestReceivedTimestamp: null,
};

export const syncProgressSchema: ObjectSchema<SyncProgress> = object({
  lastSentSequence: number().integer().min(0).required(),
  lastSentDigest: string().nullable().defined(),
  lastSentAt: string().nullable().defined(),
  lastReceivedSequence: number().integer().min(0).required(),
  lastReceivedAt: string().nullable().defined(),
  latestReceivedTimestamp: string().nullable().defined(),
});

/** Starts from the clock, so a device that enters the same code again is not taken for a replay. */
export function getNextSequence(progress: SyncProgress, now: Date): number {
  return Math.max(progress.lastSentSequence + 1, now.getTime());
}
