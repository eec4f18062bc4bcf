/**
 * The scanner's API. It runs in a browser Worker and in Node.
 *
 * - scanExports.ts: `scanExports(options: ScanOptions): Promise<Scan>`
 * - rejections.ts: `ExportsRejectedError`, whose `rejections` is a `Rejection[]`
 * - reconcileFindings.ts: `reconcileFindings(storedFindings, outcome: ScanOutcome, updatedAt)`
 * - limits.ts: `MAX_FILE_BYTES`; rangeClient.ts: `DEFAULT_RANGE_URL`
 *
 * Every type here except `Scan` and the options is plain JSON data, and none
 * holds a password or a password hash.
 */
import type {Finding, FindingKind} from '../../core/records';

export type ExportFile = {name: string; bytes: Uint8Array};

/** `reading` counts files; `checking` counts distinct passwords. */
export type ScanProgress = {
  phase: 'reading' | 'checking';
  completedCount: number;
  totalCount: number;
};

export type CheckOptions = {
  /** Aborting rejects the promise with `signal.reason`. */
  signal?: AbortSignal;
  /** Called at most about 100 times per phase. */
  onProgress?: (progress: ScanProgress) => void;
};

export type ScanOptions = CheckOptions & {
  files: ExportFile[];
  /** Base URL, to which `/range/<prefix>` is appended. */
  rangeUrl: string;
  /** A random secret of this desktop install. It keys every id in the report. */
  idKey: string;
  /** Omit it in a browser, where the header would fail the provider's preflight. */
  userAgent?: string;
  retryPolicy?: Partial<RetryPolicy>;
};

export type RetryPolicy = {
  attemptCount: number;
  /** Attempt n gets n times this, so that a slow connection still completes. */
  timeoutStepMs: number;
  /** The delay before the first retry. It triples each time, with jitter. */
  initialDelayMs: number;
  /** After this long without a valid response, no further attempt starts. */
  outageTimeoutMs: number;
};

export type Scan = {
  report: ScanReport;
  /** Queries only the unchecked passwords again, and returns the whole updated report. */
  retryUnchecked: (options?: CheckOptions) => Promise<ScanReport>;
};

export type ScanReport = {
  files: FileResult[];
  /** Worst first. */
  accounts: Account[];
  /** Worst first. An account that is breached and reused has one of each kind. */
  findings: ScanFinding[];
  /** Logins with a password, in all files. Several logins can be one account. */
  loginCount: number;
  /** Logins whose range request failed. */
  uncheckedCount: number;
};

export type SkipReason = 'noPassword' | 'notLogin' | 'deleted';

export type FileResult = {
  name: string;
  /** For display, such as "Bitwarden (JSON)". */
  format: string;
  loginCount: number;
  skippedCounts: Record<SkipReason, number>;
};

/** The first that applies, in this order. `clean` means checked, not breached and not reused. */
export type AccountStatus = 'breached' | 'reused' | 'unchecked' | 'clean';

/** One username on one site. `title` and `username` are for the window only: never store or sync them. */
export type Account = {
  id: string;
  domain: string | null;
  /** The entry's name in the export; show it when `domain` is null. */
  title: string;
  username: string;
  changePasswordUrl: string | null;
  status: AccountStatus;
  /** False when a range request failed. A `reused` account can also be unchecked. */
  isChecked: boolean;
  /** How many times the provider has seen the password in breaches. */
  breachCount: number;
  /** Accounts that share the password, this one included; 0 when it is not reused. */
  reuseCount: number;
  reuseGroupId?: string;
  /** The id that a finding of each kind has for this account, whether or not it exists. */
  findingIds: Record<FindingKind, string>;
};

/** `domain` is empty for a login without an address, because a title can contain the username. */
export type ScanFinding = Omit<Finding, 'fixed' | 'updatedAt'>;

/** The part of a `ScanReport` that `reconcileFindings` reads. It has no title or username. */
export type ScanOutcome = {
  accounts: Pick<Account, 'findingIds' | 'isChecked'>[];
  findings: ScanFinding[];
};

export type RejectionCode =
  | 'encrypted'
  | 'noPasswordColumn'
  | 'undecodablePassword'
  | 'malformed'
  | 'unsupportedFormat'
  | 'empty'
  | 'tooLarge'
  | 'tooManyLogins';

/** If any file is rejected, `scanExports` sends no request and throws `ExportsRejectedError`. */
export type Rejection = {
  fileName: string;
  code: RejectionCode;
  /** For the user: the cause and what to do. It does not repeat `fileName`. */
  message: string;
};
