import * as v from 'valibot';
import {countSchema, timestampSchema} from '../records';

/** A device's position in the exchange. It is stored with the pairing and holds no secret. */
export const syncProgressSchema = v.object({
  lastSentSequence: countSchema,
  /** Hash of the last state that the relay accepted. Null forces the next send. */
  lastSentDigest: v.nullable(v.string()),
  lastSentAt: v.nullable(timestampSchema),
  lastReceivedSequence: countSchema,
  /** Null until the other device has been heard from. */
  lastReceivedAt: v.nullable(timestampSchema),
  /** The latest `updatedAt` received; see `createEditTimestamp`. */
  latestReceivedTimestamp: v.nullable(timestampSchema),
});
export type SyncProgress = v.InferOutput<typeof syncProgressSchema>;

export const INITIAL_SYNC_PROGRESS: SyncProgress = {
  lastSentSequence: 0,
  lastSentDigest: null,
  lastSentAt: null,
  lastReceivedSequence: 0,
  lastReceivedAt: null,
  latestReceivedTimestamp: null,
};

/** Starts from the clock, so a device that enters the same code again is not taken for a replay. */
export function getNextSequence(progress: SyncProgress, now: Date): number {
  return Math.max(progress.lastSentSequence + 1, now.getTime());
}
