import {parse} from 'tldts';
import {DOMAIN_ALIASES} from './domainAliases';

/** Reserved by RFC 2606, so it is absent from the Public Suffix List. */
const TEST_SUFFIX = 'test';

const CANONICAL_DOMAIN_BY_ALIAS = new Map(
  Object.entries(DOMAIN_ALIASES).flatMap(([canonicalDomain, aliases]) =>
    aliases.map(alias => [alias, canonicalDomain] as const),
  ),
);

/**
 * Returns the lower-case registrable domain of a hostname or URL, or null if
 * `input` is an IP address or has no known public suffix. Tenants of a shared
 * host (alice.github.io, bob.github.io) are distinct domains.
 */
export function getRegistrableDomain(input: string): string | null {
  const {domain, hostname, isIcann, isPrivate, publicSuffix} = parse(
    input.trim().toLowerCase(),
    {allowPrivateDomains: true},
  );
  if (hostname === null) {
    return null;
  }
  // A private suffix such as wordpress.com is also its operator's own site.
  if (isPrivate && (domain === null || domain === `www.${publicSuffix}`)) {
    return parse(hostname).domain;
  }
  return isIcann || isPrivate || publicSuffix === TEST_SUFFIX ? domain : null;
}

/** As `getRegistrableDomain`, with an alias resolved to its canonical domain. */
export function getCanonicalDomain(input: string): string | null {
  const domain = getRegistrableDomain(input);
  if (domain === null) {
    return null;
  }
  return CANONICAL_DOMAIN_BY_ALIAS.get(domain) ?? domain;
}
