import * as v from 'valibot';
import {timestampSchema} from '../../../core/records';

export const syncRecordSchema = v.object({
  /** The latest `updatedAt` in any message from the companion. */
  latestReceivedAt: v.optional(timestampSchema),
});
export type SyncRecord = v.InferOutput<typeof syncRecordSchema>;

export const INITIAL_SYNC_RECORD: SyncRecord = {};
