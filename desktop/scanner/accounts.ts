import {hmac} from '@noble/hashes/hmac.js';
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, utf8ToBytes} from '@noble/hashes/utils.js';
import type {BreachCounts} from './checkHashes';
import {groupBy} from './groupBy';
import type {HashedLogin} from './hashedLogins';
import type {Account, AccountStatus} from './types';

const ID_BYTES = 16;
const STATUS_ORDER: AccountStatus[] = [
  'breached',
  'reused',
  'unchecked',
  'clean',
];

type IdFactory = (parts: string[]) => string;
type ReuseGroup = {id: string; accountCount: number};

/** Merges logins into accounts, worst first. Of an account's passwords, the worst result wins. */
export function buildAccounts(
  logins: HashedLogin[],
  breachCounts: BreachCounts,
  idKey: string,
): Account[] {
  const createId = createIdFactory(idKey);
  const reuseGroups = findReuseGroups(logins, createId);
  return [...groupBy(logins, getAccountKey)]
    .map(([accountKey, accountLogins]): Account => {
      const {site, title, username} =
        accountLogins.find(login => login.site?.changePasswordUrl) ??
        accountLogins[0];
      const hashes = accountLogins.flatMap(login => login.passwordHashes);
      const isChecked = hashes.every(hash => breachCounts.has(hash));
      const breachCount = hashes.reduce(
        (maxCount, hash) => Math.max(maxCount, breachCounts.get(hash) ?? 0),
        0,
      );
      const [reuseGroup] = hashes
        .flatMap(hash => reuseGroups.get(hash) ?? [])
        .sort((first, second) => second.accountCount - first.accountCount);
      const reuseCount = reuseGroup?.accountCount ?? 0;
      return {
        id: createId(['account', accountKey]),
        domain: site?.domain ?? null,
        title,
        username,
        changePasswordUrl: site?.changePasswordUrl ?? null,
        status: getStatus(breachCount, reuseCount, isChecked),
        isChecked,
        breachCount,
        reuseCount,
        ...(reuseGroup && {reuseGroupId: reuseGroup.id}),
        findingIds: {
          breached: createId(['breached', accountKey]),
          reused: createId(['reused', accountKey]),
        },
      };
    })
    .sort(compareAccounts);
}

function getAccountKey({site, title, username}: HashedLogin): string {
  const siteKey = site ? ['domain', site.canonicalDomain] : ['title', title];
  return JSON.stringify([...siteKey, username]).toLowerCase();
}

/** Groups by password hash. A group's id derives from its members, never from the password. */
function findReuseGroups(
  logins: HashedLogin[],
  createId: IdFactory,
): Map<string, ReuseGroup> {
  const uses = logins.flatMap(login =>
    login.passwordHashes.map(hash => ({hash, login})),
  );
  const reuseGroups = new Map<string, ReuseGroup>();
  for (const [hash, hashUses] of groupBy(uses, use => use.hash)) {
    const accountKeys = new Set(hashUses.map(use => getAccountKey(use.login)));
    if (accountKeys.size > 1) {
      reuseGroups.set(hash, {
        id: createId(['group', ...[...accountKeys].sort()]),
        accountCount: accountKeys.size,
      });
    }
  }
  return reuseGroups;
}

function createIdFactory(idKey: string): IdFactory {
  const keyedHash = hmac.create(sha256, utf8ToBytes(idKey));
  return parts => {
    const message = utf8ToBytes(JSON.stringify(parts));
    const digest = keyedHash.clone().update(message).digest();
    return bytesToHex(digest.subarray(0, ID_BYTES));
  };
}

function getStatus(
  breachCount: number,
  reuseCount: number,
  isChecked: boolean,
): AccountStatus {
  if (breachCount > 0) {
    return 'breached';
  }
  if (reuseCount > 0) {
    return 'reused';
  }
  return isChecked ? 'clean' : 'unchecked';
}

function compareAccounts(first: Account, second: Account): number {
  return (
    STATUS_ORDER.indexOf(first.status) - STATUS_ORDER.indexOf(second.status) ||
    second.breachCount - first.breachCount ||
    second.reuseCount - first.reuseCount ||
    (first.domain ?? first.title).localeCompare(second.domain ?? second.title)
  );
}
