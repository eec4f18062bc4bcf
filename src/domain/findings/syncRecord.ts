import * as v from 'valibot';
import {countSchema, timestampSchema} from '../../../core/records';
import {syncProgressSchema} from '../../../core/sync/progress';
import {scanSummarySchema} from '../../../core/sync/syncState';

/** The pairing code itself is in the keychain. */
const pairingSchema = v.object({
  /** Random. It tells an exchange in flight whether its pairing still exists. */
  id: v.string(),
  progress: syncProgressSchema,
  lastScan: v.nullable(scanSummarySchema),
  omittedFindingCount: countSchema,
  /** True from a message that failed authentication until the next valid one. */
  hasDiscardedMessage: v.boolean(),
});
export type Pairing = v.InferOutput<typeof pairingSchema>;

export const syncRecordSchema = v.object({
  pairing: v.optional(pairingSchema),
  wasUnpairedByDesktop: v.optional(v.boolean()),
  /** The latest `updatedAt` in any message from the companion. It outlives the pairing, as received freezes do. */
  latestReceivedAt: v.optional(timestampSchema),
});
export type SyncRecord = v.InferOutput<typeof syncRecordSchema>;

export const INITIAL_SYNC_RECORD: SyncRecord = {};

/** Forgets the last scan and asks the companion for its state again, after stored findings may have been lost. */
export function requestFullSync(sync: SyncRecord): SyncRecord {
  const {pairing} = sync;
  if (!pairing) {
    return sync;
  }
  const progress = {
    ...pairing.progress,
    lastReceivedSequence: 0,
    lastSentDigest: null,
  };
  return {...sync, pairing: {...pairing, lastScan: null, progress}};
}
