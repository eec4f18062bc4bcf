import {randomBytes} from 'node:crypto';
import * as v from 'valibot';
import {creditFreezeSchema} from '../../core/records';
import {syncProgressSchema} from '../../core/sync/progress';
import {scanSummarySchema, syncedTaskSchema} from '../../core/sync/syncState';
import {storedFindingSchema} from '../launcherApi';

const FORMAT_VERSION = 1;

/** Everything that came from the phone is in here, so unpairing erases it in one write. */
const pairingSchema = v.object({
  progress: syncProgressSchema,
  isSharingFindings: v.boolean(),
  freezes: v.array(creditFreezeSchema),
  tasks: v.array(syncedTaskSchema),
  planName: v.nullable(v.string()),
});
export type Pairing = v.InferOutput<typeof pairingSchema>;

export const companionDataSchema = v.object({
  formatVersion: v.literal(FORMAT_VERSION),
  /** Keys the finding ids of this install. */
  idKey: v.string(),
  findings: v.array(storedFindingSchema),
  lastScan: v.nullable(scanSummarySchema),
  pairing: v.nullable(pairingSchema),
});
export type CompanionData = v.InferOutput<typeof companionDataSchema>;

export function createCompanionData(): CompanionData {
  return {
    formatVersion: FORMAT_VERSION,
    idKey: randomBytes(32).toString('hex'),
    findings: [],
    lastScan: null,
    pairing: null,
  };
}

/** Returns `data` unchanged when it has no pairing. */
export function updatePairing(
  data: CompanionData,
  changes: Partial<Pairing>,
): CompanionData {
  return data.pairing
    ? {...data, pairing: {...data.pairing, ...changes}}
    : data;
}
