import {parse} from 'tldts';
import {MASK_CHARACTER} from './maskCharacters';

export type LinkMatch = {index: number; text: string};

// The lookbehind starts a bare host only at the start of a token, and every other repetition is bounded or final.
const LINK =
  /(?:h(?:tt|xx)ps?:\/\/[^\s/?#<>[\]"]+|(?<![\w.-])(?:[a-z\d-]{1,63}\.){1,12}[a-z\d-]{1,63}(?::\d{1,5})?)(?:[/?#][^\s<>[\]"]*)?/gi;
const SCHEME = /^h(?:tt|xx)ps?:/i;
const RESERVED_SUFFIX = /\.(?:example|test|invalid)$/;
/** A number and the next sentence without a space, as in "482913.Do not share". */
const JOINED_SENTENCES = /^\d+\.[A-Z][a-z]*$/;
const NAMED_PARAMETER = /^[\w.-]{1,32}=(?=[^=])/;
const TRAILING_PUNCTUATION = ".,;:!?)'*";
const MASKED_TOKEN = MASK_CHARACTER.repeat(3);

function isLink(candidate: string): boolean {
  if (SCHEME.test(candidate)) {
    return true;
  }
  if (JOINED_SENTENCES.test(candidate)) {
    return false;
  }
  const {hostname, isIcann, isIp} = parse(candidate);
  return Boolean(isIcann || isIp) || RESERVED_SUFFIX.test(hostname ?? '');
}

function trimTrailingPunctuation(link: string): string {
  let end = link.length;
  while (end > 0 && TRAILING_PUNCTUATION.includes(link.charAt(end - 1))) {
    end--;
  }
  return link.slice(0, end);
}

export function findLinks(text: string): LinkMatch[] {
  return [...text.matchAll(LINK)]
    .map(match => ({
      index: match.index,
      text: trimTrailingPunctuation(match[0]),
    }))
    .filter(link => isLink(link.text));
}

export function replaceLinks(
  text: string,
  links: LinkMatch[],
  getReplacement: (link: string) => string,
): string {
  const parts: string[] = [];
  let offset = 0;
  for (const link of links) {
    parts.push(text.slice(offset, link.index), getReplacement(link.text));
    offset = link.index + link.text.length;
  }
  return parts.join('') + text.slice(offset);
}

/** Keeps the name of a `name=value` pair. Any other parameter may itself be a token. */
function maskParameter(parameter: string): string {
  return (NAMED_PARAMETER.exec(parameter)?.[0] ?? '') + MASKED_TOKEN;
}

export function maskLinkTokens(link: string): string {
  return link
    .replace(/#.+/, `#${MASKED_TOKEN}`)
    .replace(
      /\?([^#]+)/,
      (_match, query: string) => `?${query.replace(/[^&]+/g, maskParameter)}`,
    );
}
