import {getCanonicalDomain} from '../../../core/domainNames';
import type {Breach} from '../records';

/** Returns one breach per site. A list or a malware log is not a site where the user has an account. */
export function getWatchableBreaches(breaches: Breach[]): Breach[] {
  const siteBreaches = breaches.filter(
    ({domain, isFabricated, isSpamList, isMalware, isStealerLog}) =>
      getCanonicalDomain(domain) !== null &&
      !isFabricated &&
      !isSpamList &&
      !isMalware &&
      !isStealerLog,
  );
  return [
    ...new Map(
      siteBreaches.map(breach => [getCanonicalDomain(breach.domain), breach]),
    ).values(),
  ];
}
