import {buildAccounts} from './accounts';
import {type BreachCounts, checkHashes} from './checkHashes';
import {buildFindings} from './findings';
import {type HashedLogin, hashLogin} from './hashedLogins';
import type {RangeOptions} from './rangeClient';
import {readExports} from './readExports';
import type {
  CheckOptions,
  FileResult,
  Scan,
  ScanOptions,
  ScanReport,
} from './types';

/**
 * Reads password-manager exports and finds their breached and reused passwords.
 * Rejects with `ExportsRejectedError`, before any request, if a file is unreadable.
 */
export async function scanExports(options: ScanOptions): Promise<Scan> {
  const {files, idKey, rangeUrl, userAgent, retryPolicy} = options;
  const {fileResults, logins} = readExports(files, options);
  const checkRemaining = createChecker(
    fileResults,
    logins.map(hashLogin),
    idKey,
    {rangeUrl, userAgent, retryPolicy},
  );
  return {
    report: await checkRemaining(options),
    retryUnchecked: checkRemaining,
  };
}

/** The returned function outlives the scan, so its scope holds hashes but no file or password. */
function createChecker(
  files: FileResult[],
  logins: HashedLogin[],
  idKey: string,
  rangeOptions: RangeOptions,
): Scan['retryUnchecked'] {
  const breachCounts: BreachCounts = new Map();
  const isUnchecked = (hash: string): boolean => !breachCounts.has(hash);

  return async ({
    signal,
    onProgress,
  }: CheckOptions = {}): Promise<ScanReport> => {
    const hashes = logins.flatMap(login => login.passwordHashes);
    const newCounts = await checkHashes(new Set(hashes.filter(isUnchecked)), {
      ...rangeOptions,
      signal,
      onProgress,
    });
    newCounts.forEach((count, hash) => breachCounts.set(hash, count));

    const accounts = buildAccounts(logins, breachCounts, idKey);
    return {
      files,
      accounts,
      findings: buildFindings(accounts),
      loginCount: logins.length,
      uncheckedCount: logins.filter(login =>
        login.passwordHashes.some(isUnchecked),
      ).length,
    };
  };
}
