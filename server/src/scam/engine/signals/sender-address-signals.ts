import {classifyHost} from '../domains/classify-host.js';
import {THROWAWAY_SUFFIXES} from '../domains/domain-lists.js';
import {isFreeMailboxHost} from '../domains/is-free-mailbox.js';
import {isRandomLabel} from '../domains/is-random-label.js';
import {getNameWords} from '../domains/match-name.js';
import {hasLookalikeLetters} from '../message/fold-spelling.js';
import {getUnverifiedLinks} from '../message/link-ownership.js';
import type {Message} from '../message/parse-message.js';
import type {Finding} from './finding.js';
import {compilePhrases} from './phrase-signal.js';

const ORGANIZATION_NAME =
  /\b(?:support|security|billing|bank|admin(?:istrator)?|help ?desk|department|dept|customer (?:service|care)|invoice|payroll|rewards?|delivery|lottery|federal|account|orders?|payments?|renewal|subscription|notifications?)\b/i;
const AUTOMATED_BILLING = compilePhrases([
  /(?:order|invoice|purchase|transaction|subscription|customer|billing) (?:id|no|number)/,
  /auto(?:matic(?:ally)?)?[- ]?(?:renew|debit)\w{0,3}/,
  /(?:been|successfully) (?:charged|debited|renewed)/,
  /thanks?(?: you)? for your (?:order|purchase|payment|subscription)/,
]);
const BRACKETED_ADDRESS = /<[^<>]{0,64}@/;

function detectFreeMailbox({
  headers: {from},
  prose,
  phoneNumbers,
}: Message): Finding | undefined {
  if (!from?.host || !isFreeMailboxHost(from.host)) {
    return undefined;
  }
  const isBillWithPhoneNumber =
    phoneNumbers.length > 0 && prose.text.search(AUTOMATED_BILLING) >= 0;
  if (!isBillWithPhoneNumber && !ORGANIZATION_NAME.test(from.displayName)) {
    return undefined;
  }
  return {
    code: 'sender_free_mailbox',
    weight: isBillWithPhoneNumber ? 2.25 : 2,
    title: 'It came from a personal email account',
    detail: `Established companies and agencies don't write from ${from.host.domain}.`,
    matchedSubstrings: [from.sourceText],
  };
}

function detectUnusualDomain({
  headers: {from},
  isSenderNamedAfterDomain,
}: Message): Finding | undefined {
  if (!from?.host || classifyHost(from.host) === 'official') {
    return undefined;
  }
  const {host} = from;
  const isUnusual =
    (isRandomLabel(host.label) && !isSenderNamedAfterDomain) ||
    THROWAWAY_SUFFIXES.has(host.suffix) ||
    classifyHost(host) === 'shared_host' ||
    !host.hasKnownSuffix;
  if (!isUnusual) {
    return undefined;
  }
  return {
    code: 'sender_unusual_address',
    weight: 1.5,
    title: "The sender's address looks odd",
    detail: `${host.domain} doesn't look like an established company's own address.`,
    matchedSubstrings: [from.sourceText],
  };
}

function detectGeneratedAddress({
  headers: {from},
  isSenderNamedAfterDomain,
}: Message): Finding | undefined {
  if (
    !from?.host ||
    isSenderNamedAfterDomain ||
    isFreeMailboxHost(from.host) ||
    !['unknown', 'shared_host'].includes(classifyHost(from.host))
  ) {
    return undefined;
  }
  const {hostname, domain} = from.host;
  const subdomain = hostname.slice(0, -domain.length);
  // "jschmidt" looks random but abbreviates the display name.
  const localPart = from.localPart.toLowerCase();
  const isNamedMailbox = getNameWords(from.displayName).some(
    word => word.length > 2 && localPart.includes(word),
  );
  if (
    !isRandomLabel(subdomain) &&
    (isNamedMailbox || !isRandomLabel(localPart))
  ) {
    return undefined;
  }
  return {
    code: 'sender_unusual_address',
    weight: 2,
    title: "The sender's address looks made up",
    detail: 'Part of it looks like random letters or numbers.',
    matchedSubstrings: [from.sourceText],
  };
}

function detectMalformedAddress({
  headers: {from},
  claimedBrands,
}: Message): Finding | undefined {
  if (!from || from.host || !BRACKETED_ADDRESS.test(from.sourceText)) {
    return undefined;
  }
  return {
    code: 'sender_unusual_address',
    weight: claimedBrands.length > 0 ? 2.5 : 1.5,
    title: "The sender's address is broken",
    detail: "It isn't a complete email address, so it hides who sent this.",
    matchedSubstrings: [from.sourceText],
  };
}

function detectDisguisedName({headers: {from}}: Message): Finding | undefined {
  if (!from?.displayName.split(/\P{L}/u).some(hasLookalikeLetters)) {
    return undefined;
  }
  return {
    code: 'wording_obfuscated',
    weight: 2.25,
    title: "The sender's name is disguised",
    detail: 'Look-alike letters are used to slip past spam filters.',
    matchedSubstrings: [from.sourceText],
  };
}

function hasRoleAddressAndLink(message: Message): boolean {
  const {from} = message.headers;
  const nameWords = getNameWords(from?.displayName ?? '');
  const isPersonalAddress =
    nameWords.some(word => from?.localPart.toLowerCase().includes(word)) ||
    /[._][a-z]{3}/.test(from?.localPart ?? '');
  return (
    from?.displayName !== '' &&
    !isPersonalAddress &&
    getUnverifiedLinks(message).length > 0
  );
}

/** The counterpart of `detectUnverifiedLink` for email: bait from an address unrelated to the sender's name. */
export function detectUnverifiedSender(
  message: Message,
  findings: Finding[],
): Finding | undefined {
  const {from} = message.headers;
  if (!from?.host || message.isSenderNamedAfterDomain) {
    return undefined;
  }
  const hasLure = findings.some(({isLure}) => isLure);
  const isUnverified = isFreeMailboxHost(from.host)
    ? hasLure
    : classifyHost(from.host) === 'unknown' &&
      (hasLure || hasRoleAddressAndLink(message));
  if (!isUnverified) {
    return undefined;
  }
  return {
    code: 'sender_unusual_address',
    weight: 1,
    title: "We don't recognize the sender",
    detail: `We can't confirm who is behind this address at ${from.host.domain}.`,
    matchedSubstrings: [from.sourceText],
  };
}

export const SENDER_ADDRESS_DETECTORS = [
  detectFreeMailbox,
  detectUnusualDomain,
  detectGeneratedAddress,
  detectMalformedAddress,
  detectDisguisedName,
];
