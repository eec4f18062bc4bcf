import {classifyHost, type HostType} from '../domains/classify-host.js';
import {
  THROWAWAY_SUFFIXES,
  UNCOMMON_SUFFIXES,
  WORD_LIKE_SUFFIXES,
} from '../domains/domain-lists.js';
import {parseHost, type Host} from '../domains/parse-host.js';
import {getSourceSubstring, type MappedText, type Span} from './mapped-text.js';

export interface Link {
  host: Host;
  type: HostType;
  /** The text before "@" in the authority, which browsers ignore. */
  userinfo?: string;
  path: string;
  /** The host that the visible text of a `label [href]` link shows. */
  labelHost?: Host;
  span: Span;
  sourceText: string;
}

// The lookbehind starts a match only at the start of a token, and every repetition is bounded or final.
const LINK = new RegExp(
  String.raw`(?:(?<scheme>https?:\/\/)(?:(?<userinfo>[^\s/@<>[\]]{1,200})@)?|(?<![\p{L}\p{N}_@-]|[\p{L}\p{N}]\.))` +
    String.raw`(?<host>(?:[\p{L}\p{N}_-]{1,63}\.){1,12}[\p{L}\p{N}-]{1,63}|(?<=:\/\/)(?:\d{8,10}|0x[\da-f]{8}|\[[\da-f:]{2,39}\]))` +
    String.raw`(?![\p{L}\p{N}@-])(?::\d{1,5})?(?<path>[/?#][^\s<>[\]()"|]*)?`,
  'giu',
);
const COMMON_SUFFIX =
  /^(?:com|net|org|gov|edu|mil|io|co|app|example|test|invalid|[a-z]+\.[a-z]+)$/;
const TRAILING_PUNCTUATION = ".,;:!?'*";

/** Text without a scheme is a link only when it is unlikely to be two words around a period. */
function isPlausibleBareLink(
  host: Host,
  hostText: string,
  path: string,
): boolean {
  if (host.isIpAddress) {
    return path.length > 1 && hostText === host.hostname;
  }
  if (!host.hasKnownSuffix) {
    return false;
  }
  if (
    COMMON_SUFFIX.test(host.suffix) ||
    host.hostname.startsWith('www.') ||
    /^\/\w/.test(path)
  ) {
    return true;
  }
  const startsSentence = /\.[A-Z][a-z]*$/.test(hostText);
  if (startsSentence || host.label.length < 3) {
    return false;
  }
  const isAbusedSuffix =
    THROWAWAY_SUFFIXES.has(host.suffix) || UNCOMMON_SUFFIXES.has(host.suffix);
  return (
    /[a-z]-[a-z0-9]/.test(host.label) ||
    classifyHost(host) !== 'unknown' ||
    (isAbusedSuffix &&
      (!WORD_LIKE_SUFFIXES.has(host.suffix) ||
        host.label.length >= 9 ||
        host.suffix === 'top'))
  );
}

function trimEnd(text: string, end: number): number {
  let trimmedEnd = end;
  while (TRAILING_PUNCTUATION.includes(text.charAt(trimmedEnd - 1))) {
    trimmedEnd--;
  }
  return trimmedEnd;
}

/** Finds links without requesting them. A `label [href]` pair yields one link, to the href. */
export function extractLinks(body: MappedText): Link[] {
  const links: Link[] = [];
  for (const match of body.text.matchAll(LINK)) {
    const {
      scheme,
      userinfo,
      host: hostText = '',
      path = '',
    } = match.groups ?? {};
    const host = parseHost(hostText);
    if (!host || (!scheme && !isPlausibleBareLink(host, hostText, path))) {
      continue;
    }
    const span = {
      start: match.index,
      end: trimEnd(body.text, match.index + match[0].length),
    };
    const link: Link = {
      host,
      type: classifyHost(host),
      userinfo,
      path,
      span,
      sourceText: getSourceSubstring(body, span),
    };
    const previous = links.at(-1);
    if (
      previous &&
      /^ ?\[$/.test(body.text.slice(previous.span.end, span.start))
    ) {
      links[links.length - 1] = {
        ...link,
        labelHost: previous.host,
        span: {start: previous.span.start, end: span.end},
      };
    } else {
      links.push(link);
    }
  }
  return links;
}
