import {getCanonicalDomain} from '../../../core/domainNames';
import {
  createSearchKey,
  type DirectoryEntry,
  type SiteDirectory,
} from './siteDirectory';
import type {SiteIdentity} from './watchedSites';

const MAXIMUM_RESULT_COUNT = 20;
const MAXIMUM_NAME_WORD_COUNT = 5;
const URL_PREFIX = /^(https?:?\/\/)?(www[. ])?/i;

/** Resolves a URL, domain, alias or known name. Any other text becomes a label with an empty `domain`. */
export function resolveSiteInput(
  directory: SiteDirectory,
  text: string,
): SiteIdentity {
  const domain = getCanonicalDomain(text);
  if (domain !== null) {
    return {domain, label: directory.get(domain)?.label ?? domain};
  }
  const key = createSearchKey(text);
  const entry = [...directory.values()].find(({keys}) => keys.includes(key));
  return entry
    ? {domain: entry.domain, label: entry.label}
    : {domain: '', label: text.trim().replace(/\s+/g, ' ')};
}

/** Matches only at the start of a word, so "nival" does not find Carnival. */
function findPrefixMatches(
  directory: SiteDirectory,
  text: string,
): DirectoryEntry[] {
  const prefix = createSearchKey(text.trim().replace(URL_PREFIX, ''));
  if (prefix === '') {
    return [];
  }
  const hasPrefix = (key: string): boolean => key.startsWith(prefix);
  const entries = [...directory.values()];
  return [
    ...new Set([
      ...entries.filter(entry => entry.keys.some(hasPrefix)),
      ...entries.filter(entry => entry.wordKeys.some(hasPrefix)),
    ]),
  ];
}

/** Finds a name that `text` starts with as whole words, as in "Chase bank" or the mistyped "amazon.con". */
function findLeadingNameMatches(
  directory: SiteDirectory,
  text: string,
): DirectoryEntry[] {
  const words = text
    .trim()
    .replace(URL_PREFIX, '')
    .split(/[\s.,]+/, MAXIMUM_NAME_WORD_COUNT);
  const nameKeys = words.map((_, index) =>
    createSearchKey(words.slice(0, index + 1).join('')),
  );
  return [...directory.values()].filter(({keys}) =>
    keys.some(key => nameKeys.includes(key)),
  );
}

/** Always includes what `text` resolves to: first if it has a domain, otherwise last. */
export function searchSites(
  directory: SiteDirectory,
  text: string,
): SiteIdentity[] {
  const resolvedSite = resolveSiteInput(directory, text);
  const prefixMatches = findPrefixMatches(directory, text);
  const isUnmatched = resolvedSite.domain === '' && prefixMatches.length === 0;
  const entries = isUnmatched
    ? findLeadingNameMatches(directory, text)
    : prefixMatches;
  const matches = entries
    .filter(entry => entry.domain !== resolvedSite.domain)
    .slice(0, MAXIMUM_RESULT_COUNT - 1)
    .map(({domain, label}) => ({domain, label}));
  return resolvedSite.domain === ''
    ? [...matches, resolvedSite]
    : [resolvedSite, ...matches];
}
