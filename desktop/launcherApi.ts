/** What the page and the launcher exchange. No type here has a password, hash, username or title. */
import * as v from 'valibot';
import {BUREAUS, countSchema, findingSchema} from '../core/records';
import type {CreditFreeze, TaskArea} from '../core/records';
import type {ScanSummary} from '../core/sync/syncState';

const httpsUrlSchema = v.pipe(v.string(), v.url(), v.startsWith('https://'));

export const storedFindingSchema = v.object({
  ...findingSchema.entries,
  /** Joins the breached and the reused finding of one account. */
  accountId: v.string(),
  changePasswordUrl: v.nullable(v.string()),
});
export type StoredFinding = v.InferOutput<typeof storedFindingSchema>;

export const scanRequestSchema = v.object({
  loginCount: countSchema,
  uncheckedCount: countSchema,
  accounts: v.array(
    v.object({
      id: v.string(),
      findingIds: v.object({breached: v.string(), reused: v.string()}),
      isChecked: v.boolean(),
      changePasswordUrl: v.nullable(v.string()),
    }),
  ),
  findings: v.array(v.omit(findingSchema, ['fixed', 'updatedAt'])),
});
export type ScanRequest = v.InferOutput<typeof scanRequestSchema>;

export const accountRequestSchema = v.object({
  accountId: v.string(),
  fixed: v.boolean(),
});
export type AccountRequest = v.InferOutput<typeof accountRequestSchema>;

export const freezeRequestSchema = v.object({
  bureau: v.picklist(BUREAUS),
  isFrozen: v.boolean(),
});
export type FreezeRequest = v.InferOutput<typeof freezeRequestSchema>;

export const pairingRequestSchema = v.object({code: v.string()});
export const linkRequestSchema = v.object({url: httpsUrlSchema});

export type UnpairResponse = {wasPhoneNotified: boolean};

export type LauncherErrorCode =
  | 'forbidden'
  | 'invalid_request'
  | 'invalid_code'
  | 'no_server'
  | 'no_credential_store'
  | 'internal_error';

export type SyncProblem =
  | 'offline'
  | 'busy'
  | 'failed'
  | 'credentialStore'
  | 'missingCode'
  | 'invalidMessage'
  | 'newerVersion';

export type TaskCount = {area: TaskArea; openCount: number; doneCount: number};

export type PairingStatus = {
  /** False while findings from before the pairing wait for the user's confirmation. */
  isSharingFindings: boolean;
  /** Null until the phone has been heard from. */
  lastReceivedAt: string | null;
  /** The last exchange with the relay that succeeded during this launch. */
  lastSyncedAt: string | null;
  problem: SyncProblem | null;
  planName: string | null;
  freezes: CreditFreeze[];
  taskCounts: TaskCount[];
};

export type CompanionStatus = {
  idKey: string;
  rangeUrl: string;
  /** True when `rangeUrl` serves sample data. */
  isSample: boolean;
  lastScan: ScanSummary | null;
  /** Changes whenever the findings do, so that the page polls only this status. */
  findingsRevision: number;
  /** Where a data file that could not be read at launch was moved. */
  unreadableDataPath: string | null;
  pairing: PairingStatus | null;
  wasUnpairedByPhone: boolean;
};
