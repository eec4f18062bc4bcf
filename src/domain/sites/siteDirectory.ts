import {getRegistrableDomain} from '../../../core/domainNames';
import {SIGN_IN_SITES} from '../../content/sign-in/signInSites';
import type {AppData} from '../appData';
import type {Breach} from '../records';
import {getBreachIndex} from './breachIndex';
import type {SiteIdentity} from './watchedSites';

export type DirectoryEntry = SiteIdentity & {
  /** The search keys of the site's names and domains. */
  keys: string[];
  /** The search keys of its names from the second word on, from the third word on, and so on. */
  wordKeys: string[];
};

/** The sites that search offers, well-known ones first, keyed by canonical domain. */
export type SiteDirectory = ReadonlyMap<string, DirectoryEntry>;

const COMBINING_MARKS = /[\u0300-\u036f]/g;
const SEPARATORS = /[\s.,:!'’&()/_-]/g;
const TRAILING_PARENTHESES = /\s+\([^)]*\)$/;

/** Ignores case, accents, spaces and punctuation. */
export function createSearchKey(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(SEPARATORS, '');
}

function createWordKeys(name: string): string[] {
  const words = name.split(' ');
  return words
    .slice(1)
    .map((_, index) => createSearchKey(words.slice(index + 1).join('')));
}

function createEntry(
  {domain, label}: SiteIdentity,
  otherNames: readonly string[],
): DirectoryEntry {
  const names = [...new Set([label, domain, ...otherNames])];
  return {
    domain,
    label,
    keys: names.map(createSearchKey),
    wordKeys: names.flatMap(createWordKeys),
  };
}

/** The title of a subdomain's breach names only a part of the site, so it is not used. */
function getCatalogueLabel(domain: string, breaches: Breach[]): string {
  const [shortestTitle = domain] = breaches
    .filter(breach => breach.domain === getRegistrableDomain(breach.domain))
    .map(breach => breach.title.replace(TRAILING_PARENTHESES, ''))
    .sort((a, b) => a.length - b.length);
  return shortestTitle;
}

export function createSiteDirectory(
  breaches: AppData['breaches'],
): SiteDirectory {
  const directory = new Map(
    SIGN_IN_SITES.map(({domain, name, aliases}) => [
      domain,
      createEntry({domain, label: name}, aliases),
    ]),
  );
  for (const [domain, siteBreaches] of getBreachIndex(breaches)) {
    if (!directory.has(domain)) {
      const label = getCatalogueLabel(domain, siteBreaches);
      const titles = siteBreaches.map(breach => breach.title);
      directory.set(domain, createEntry({domain, label}, titles));
    }
  }
  return directory;
}
