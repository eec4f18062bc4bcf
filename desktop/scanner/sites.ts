import {parse} from 'tldts';
import {getCanonicalDomain, getRegistrableDomain} from '../../core/domainNames';

export type Site = {
  domain: string;
  /** Equal for the aliases of one service. */
  canonicalDomain: string;
  changePasswordUrl: string | null;
};

/** Chrome writes `android://<certificate hash>@<package>/`, Bitwarden `androidapp://<package>`. */
const APP_URL_PATTERN =
  /^(?:android|androidapp|iosapp):\/\/(?:[^@]*@)?([\w.]+)/i;

/** The site of the first web address, or else of the first app. */
export function findSite(urls: string[]): Site | null {
  const webUrls = urls.filter(url => !APP_URL_PATTERN.test(url));
  return (
    webUrls.map(getWebSite).find(Boolean) ??
    urls.map(getAppSite).find(Boolean) ??
    null
  );
}

function getWebSite(url: string): Site | null {
  const {hostname, domain: unlistedDomain} = parse(url);
  const domain = getRegistrableDomain(url);
  if (domain) {
    return {
      domain,
      canonicalDomain: getCanonicalDomain(domain) ?? domain,
      // The W3C's well-known URL, which a site redirects to its own page.
      changePasswordUrl: `https://${hostname}/.well-known/change-password`,
    };
  }
  // A router or an intranet host has no public suffix but is still a site.
  const localName = unlistedDomain ?? hostname;
  return localName && /^https?:\/\//i.test(url)
    ? {domain: localName, canonicalDomain: localName, changePasswordUrl: null}
    : null;
}

/**
 * A package name is by convention a reversed domain, which joins an app's login
 * to the same account on the web. Nothing proves ownership, so it gets no link.
 */
function getAppSite(url: string): Site | null {
  const packageName = APP_URL_PATTERN.exec(url)?.[1];
  const site = packageName
    ? getWebSite(packageName.split('.').reverse().join('.'))
    : null;
  return site && {...site, changePasswordUrl: null};
}
