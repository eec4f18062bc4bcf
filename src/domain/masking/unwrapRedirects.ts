import {findLinks, replaceLinks} from './links';

/** Links that forward to the address in a query parameter: Outlook's Safe Links, Google's and Facebook's. */
const REDIRECTS = [
  {
    prefix: /^https?:\/\/[a-z\d]+\.safelinks\.protection\.outlook\.com\/\?/i,
    parameter: /[?&]url=([^&#]+)/g,
  },
  {
    prefix: /^https?:\/\/(?:www\.)?google\.com\/url\?/i,
    parameter: /[?&](?:q|url)=([^&#]+)/g,
  },
  {
    prefix: /^https?:\/\/lm?\.facebook\.com\/l\.php\?/i,
    parameter: /[?&]u=([^&#]+)/g,
  },
];
const MAX_REDIRECT_DEPTH = 3;

/** Returns undefined for an invalid percent-encoding. */
function decodeDestination(value: string): string | undefined {
  try {
    return decodeURIComponent(value).replace(/[\s<>[\]"]/g, encodeURIComponent);
  } catch {
    return undefined;
  }
}

/** Keeps `link` when it has several destinations, because one could be a decoy. */
function unwrapRedirect(link: string): string {
  const redirect = REDIRECTS.find(({prefix}) => prefix.test(link));
  const matches = redirect ? [...link.matchAll(redirect.parameter)] : [];
  const destination = decodeDestination(matches[0]?.[1] ?? '') ?? '';
  return matches.length === 1 && /^https?:\/\//i.test(destination)
    ? destination
    : link;
}

/** Replaces each known redirect with its destination, which masking the query would hide from the scam engine. */
export function unwrapRedirects(text: string): string {
  return replaceLinks(text, findLinks(text), link => {
    let destination = link;
    for (let depth = 0; depth < MAX_REDIRECT_DEPTH; depth++) {
      destination = unwrapRedirect(destination);
    }
    return destination;
  });
}
