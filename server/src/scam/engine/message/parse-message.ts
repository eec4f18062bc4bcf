import {
  findClaimedBrands,
  type BrandClaim,
} from '../brands/find-claimed-brands.js';
import {FILE_STORAGE_DOMAINS} from '../domains/domain-lists.js';
import {cleanText} from './clean-text.js';
import {extractLinks, type Link} from './extract-links.js';
import {findObfuscatedWords, foldSpelling} from './fold-spelling.js';
import {isSendersOwnLink} from './link-ownership.js';
import {
  applyReplacements,
  getMatchSpan,
  getSourceSubstring,
  replaceMatches,
  type MappedText,
} from './mapped-text.js';
import {matchSenderName} from './match-sender-name.js';
import {
  findHeaderReplacements,
  parseHeaders,
  type Headers,
} from './parse-headers.js';

export interface MessageLink extends Link {
  /** The host is unlisted and matches the sender's address or name. */
  isSendersOwn: boolean;
}

export interface Message {
  headers: Headers;
  links: MessageLink[];
  /** Source text of each phone number and email address in the body. */
  phoneNumbers: string[];
  emailAddresses: string[];
  obfuscatedWords: string[];
  claimedBrands: BrandClaim[];
  /** The domain of the From address carries the sender's name. */
  isSenderNamedAfterDomain: boolean;
  /**
   * The subject and body in lower case, with "\n" only between paragraphs. Links, addresses, phone numbers
   * and money are the tokens `_link_`, `_email_`, `_phone_` and `_amount_small|medium|large`. Masked characters are "0".
   */
  prose: MappedText;
}

const EMAIL_ADDRESS =
  /(?<![\w.+-])[\w.+-]{1,64}@(?:[a-z0-9-]{1,63}\.){1,6}[a-z]{2,20}/gi;
/** A US number may have the letter O for a zero, which scams use to get past filters. */
const PHONE_NUMBER =
  /(?<![\w#$.-])(?:(?:\+? ?1[ .-]{0,3})?(?:\(\d[\dO]{2}\)|\d[\dO]{2})[ .\n-]{0,3}[\dO]{3}[ .\n-]{0,3}[\dO]{4}|\+\d(?:[ ()-]{0,2}\d){8,13}|0\d{9,10})(?![\w-])/g;
const AMOUNT =
  /(?:(?:\bus ?)?[$£€₹]|\b(?:usd|eur|gbp|inr|php|rs\.?)) ?\d(?:[\d,.]{0,16}\d)?(?: ?(?:million|billion|[km])\b)?|\b\d(?:[\d,.]{0,16}\d)? ?(?:million )?(?:[$£€]|(?:usdt?|dollars|euros?|pounds)\b)/g;
const IMAGE_PATH = /^[^?#]*\.(?:png|jpe?g|gif)$/i;
const SMALL_AMOUNT_LIMIT = 20;
const LARGE_AMOUNT_LIMIT = 100_000;

function getAmountToken(amount: string): string {
  const value = Number.parseFloat(amount.replace(/^\D+|,/g, ''));
  if (value >= LARGE_AMOUNT_LIMIT || /illion|\d ?m$/.test(amount)) {
    return ' _amount_large';
  }
  return value < SMALL_AMOUNT_LIMIT && !amount.endsWith('k')
    ? ' _amount_small'
    : ' _amount_medium';
}

/** The text form of an email lists its logos and banners as links, which nobody is asked to open. */
function isStoredImage({host, path}: Link): boolean {
  return FILE_STORAGE_DOMAINS.has(host.domain) && IMAGE_PATH.test(path);
}

function findSourceMatches(mapped: MappedText, pattern: RegExp): string[] {
  return [...mapped.text.matchAll(pattern)].map(match =>
    getSourceSubstring(mapped, getMatchSpan(match)),
  );
}

function normalizeProse(mapped: MappedText): MappedText {
  const folded = foldSpelling(mapped);
  let prose = {
    ...folded,
    text: folded.text.replace(/[A-Z]+/g, letters => letters.toLowerCase()),
  };
  prose = replaceMatches(prose, /[‘’`´]/g, "'");
  prose = replaceMatches(prose, /•{3,}/g, mask => '0'.repeat(mask.length));
  prose = replaceMatches(prose, AMOUNT, getAmountToken);
  // A period after an abbreviation does not end the sentence.
  prose = replaceMatches(prose, /\.(?<=\b(?:mrs?|ms|dr|no|acct|u\.s)\.)/g, '');
  return replaceMatches(prose, /\s{2,}|\n/g, whitespace =>
    whitespace.includes('\n\n') ? '\n' : ' ',
  );
}

export function parseMessage(text: string): Message {
  const cleaned = cleanText(text);
  const headers = parseHeaders(cleaned);
  const body = applyReplacements(cleaned, findHeaderReplacements(cleaned.text));
  const links = extractLinks(body);
  const withoutLinks = applyReplacements(
    body,
    links.map(({span}) => ({...span, text: ' _link_'})),
  );
  const withoutAddresses = replaceMatches(
    withoutLinks,
    EMAIL_ADDRESS,
    ' _email_',
  );
  const withoutContacts = replaceMatches(
    withoutAddresses,
    PHONE_NUMBER,
    ' _phone_',
  );
  const prose = normalizeProse(withoutContacts);
  const claimedBrands = findClaimedBrands(prose, headers.from);
  const context = {
    headers,
    prose,
    claimedBrands,
    isSenderNamedAfterDomain: matchSenderName({headers, prose, claimedBrands}),
  };
  return {
    ...context,
    links: links
      .filter(link => !(headers.from && isStoredImage(link)))
      .map(link => ({
        ...link,
        isSendersOwn:
          link.type === 'unknown' && isSendersOwnLink(link.host, context),
      })),
    phoneNumbers: findSourceMatches(withoutAddresses, PHONE_NUMBER),
    emailAddresses: findSourceMatches(withoutLinks, EMAIL_ADDRESS),
    obfuscatedWords: findObfuscatedWords(withoutContacts),
  };
}
