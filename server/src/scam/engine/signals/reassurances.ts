import {
  findBrandByHost,
  findBrandByPhoneNumber,
  isBrandHost,
} from '../brands/brand-index.js';
import {classifyHost} from '../domains/classify-host.js';
import {
  THROWAWAY_SUFFIXES,
  UNCOMMON_SUFFIXES,
  USER_CONTENT_DOMAINS,
} from '../domains/domain-lists.js';
import {isFreeMailboxHost} from '../domains/is-free-mailbox.js';
import type {Message} from '../message/parse-message.js';
import type {Finding} from './finding.js';
import {getUnverifiedLinks} from '../message/link-ownership.js';
import {compilePhrases, findPhrases} from './phrase-signal.js';

const MAX_PARTNER_LINK_SHARE = 0.25;
const REDIRECT_PATH = /^\/(?:url\b|amp\/|l\.php|redir|slink|link\?)/i;
const CODE_DELIVERY = compilePhrases([
  /(?:code|otp|pin|passcode)(?: for [\w. ]{1,25})?(?: is)?:? (?:[a-z]{1,2}-)?\d{3}[ -]?\d{1,5}/,
  /\d{3}[ -]?\d{1,5} (?:is|as) (?:your|the) ~ (?:code|otp|pin|passcode|password)/,
]);

const ACCOUNT_DIGITS = compilePhrases([
  /(?:\w{0,6}card|account|acct?|a\/c|checking|savings) (?:no |number )?(?:ending(?: in| with)?:? |\d{0,4}[x*.]{1,12})\d{3,6}/,
  /(?:on|from|in) (?:acct|account) \d{4}(?![\d-])/,
]);

function hasUnverifiedPhoneNumber({phoneNumbers}: Message): boolean {
  return phoneNumbers.some(phoneNumber => !findBrandByPhoneNumber(phoneNumber));
}

function detectOfficialLinks(message: Message): Finding | undefined {
  const officialLinks = message.links.filter(({type}) => type === 'official');
  const link =
    officialLinks.find(({host}) =>
      message.claimedBrands.some(({brand}) => isBrandHost(brand, host)),
    ) ?? officialLinks.find(({host}) => !USER_CONTENT_DOMAINS.has(host.domain));
  // Email can borrow a brand's footer links, so there the sender decides.
  if (
    !link ||
    message.headers.from?.host ||
    getUnverifiedLinks(message).length > 0 ||
    officialLinks.some(({path}) => REDIRECT_PATH.test(path))
  ) {
    return undefined;
  }
  const brand = findBrandByHost(link.host);
  return {
    code: 'reassurance_official_link',
    weight:
      hasUnverifiedPhoneNumber(message) || message.emailAddresses.length > 0
        ? -2
        : -4,
    title: brand
      ? `The link goes to ${brand.name}`
      : 'The link goes to an official site',
    detail: `${link.host.domain} is ${brand ? 'their real address' : 'a kind of address that only vetted institutions can get'}.`,
    matchedSubstrings: [link.sourceText],
  };
}

/** Real email has a few partner and tracking links among its own; a forgery depends on its foreign ones. */
function getOfficialSenderWeight(message: Message): number {
  const unverifiedCount = getUnverifiedLinks(message).length;
  if (unverifiedCount === 0) {
    return -6;
  }
  return unverifiedCount <= MAX_PARTNER_LINK_SHARE * message.links.length
    ? -4
    : -3;
}

function detectOfficialSender(message: Message): Finding | undefined {
  const {from} = message.headers;
  if (
    !from?.host ||
    isFreeMailboxHost(from.host) ||
    classifyHost(from.host) !== 'official'
  ) {
    return undefined;
  }
  const brand = findBrandByHost(from.host);
  const {domain, suffix} = from.host;
  // A hijacked school mailbox can link to any brand, so there only the school's own link counts.
  const hasOfficialLink = message.links.some(
    ({host, type}) =>
      type === 'official' &&
      (brand !== undefined || suffix !== 'edu' || host.domain === domain),
  );
  const hasUnverifiedLink = getUnverifiedLinks(message).length > 0;
  // School and agency mailboxes are often hijacked, and From alone is easy to forge.
  if (!hasOfficialLink && (hasUnverifiedLink || !brand)) {
    return undefined;
  }
  return {
    code: 'reassurance_official_sender',
    weight: hasOfficialLink ? getOfficialSenderWeight(message) : -2.75,
    title: brand
      ? `The sender's address belongs to ${brand.name}`
      : "The sender's address is an official one",
    detail: `${from.host.domain} is a real address, though a sender's address can be forged.`,
    matchedSubstrings: [from.sourceText],
  };
}

function detectOfficialPhone(message: Message): Finding | undefined {
  const [phoneNumber] = message.phoneNumbers;
  const brand =
    phoneNumber === undefined ? undefined : findBrandByPhoneNumber(phoneNumber);
  if (
    !brand ||
    hasUnverifiedPhoneNumber(message) ||
    getUnverifiedLinks(message).length > 0
  ) {
    return undefined;
  }
  return {
    code: 'reassurance_official_phone',
    weight: message.headers.from ? -1 : -3.5,
    title: `The phone number belongs to ${brand.name}`,
    detail: 'It matches their published customer service number.',
    matchedSubstrings: message.phoneNumbers.slice(0, 1),
  };
}

function detectConsistentSender(message: Message): Finding | undefined {
  const link = message.links.find(({isSendersOwn}) => isSendersOwn);
  if (!link) {
    return undefined;
  }
  // A scammer can be consistent too, but usually on a cheap domain.
  const isEstablishedEmail =
    message.headers.from !== undefined &&
    !THROWAWAY_SUFFIXES.has(link.host.suffix) &&
    !UNCOMMON_SUFFIXES.has(link.host.suffix);
  const emailWeight = getUnverifiedLinks(message).length > 0 ? -2.75 : -4;
  return {
    code: 'reassurance_consistent_sender',
    weight: isEstablishedEmail ? emailWeight : -1,
    title: "The link matches the sender's name",
    detail: `${link.host.domain} fits who the message says it's from, though we can't confirm who owns it.`,
    matchedSubstrings: [link.sourceText],
  };
}

function detectConsistentAddress(message: Message): Finding | undefined {
  const {from} = message.headers;
  if (
    !from?.host ||
    classifyHost(from.host) !== 'unknown' ||
    !message.isSenderNamedAfterDomain ||
    getUnverifiedLinks(message).length > 0
  ) {
    return undefined;
  }
  return {
    code: 'reassurance_consistent_sender',
    weight: -1.5,
    title: "The sender's address matches their name",
    detail: `${from.host.domain} fits who the message says it's from, though an address can be forged.`,
    matchedSubstrings: [from.sourceText],
  };
}

function detectCodeDelivery(message: Message): Finding | undefined {
  const matchedSubstrings = findPhrases(message, CODE_DELIVERY);
  if (
    matchedSubstrings.length === 0 ||
    getUnverifiedLinks(message).length > 0 ||
    hasUnverifiedPhoneNumber(message)
  ) {
    return undefined;
  }
  return {
    code: 'reassurance_code_delivery',
    weight: -1.5,
    title: "It gives you a code and doesn't ask for one",
    detail: 'Never read the code to anyone who calls or texts you.',
    matchedSubstrings,
  };
}

function detectAccountDigits(message: Message): Finding | undefined {
  const matchedSubstrings = findPhrases(message, ACCOUNT_DIGITS);
  if (
    matchedSubstrings.length === 0 ||
    message.headers.from ||
    getUnverifiedLinks(message).length > 0
  ) {
    return undefined;
  }
  return {
    code: 'reassurance_account_digits',
    weight: -2.5,
    title: 'It names the last digits of an account',
    detail: 'Mass scams rarely know them, so check that they match yours.',
    matchedSubstrings,
  };
}

export const REASSURANCE_DETECTORS = [
  detectAccountDigits,
  detectOfficialLinks,
  detectOfficialSender,
  detectOfficialPhone,
  detectConsistentSender,
  detectConsistentAddress,
  detectCodeDelivery,
];
