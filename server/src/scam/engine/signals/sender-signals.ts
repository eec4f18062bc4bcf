import {findBrandByHost, isBrandHost} from '../brands/brand-index.js';
import {findImitatedBrand} from '../brands/find-imitated-brand.js';
import {classifyHost} from '../domains/classify-host.js';
import {THROWAWAY_SUFFIXES} from '../domains/domain-lists.js';
import {isFreeMailboxHost} from '../domains/is-free-mailbox.js';
import {isRandomLabel} from '../domains/is-random-label.js';
import type {Message} from '../message/parse-message.js';
import type {Finding} from './finding.js';
import {getNameWords} from '../domains/match-name.js';
import {
  getUnverifiedLinks,
  isSenderNamedAfterDomain,
} from '../message/link-ownership.js';

const ORGANIZATION_NAME =
  /\b(?:support|security|billing|bank|admin(?:istrator)?|help ?desk|department|dept|customer (?:service|care)|invoice|payroll|rewards?|delivery|lottery|federal|account)\b/i;
const AUTHENTICATION_FAILURE = /\bdmarc=fail\b|\b(?:spf|dkim)=(?:soft)?fail\b/i;
const AUTHENTICATION_PASS = /\bdmarc=pass\b|\bdkim=pass\b/i;

function detectSenderBrandMismatch({
  headers: {from},
  claimedBrands,
}: Message): Finding | undefined {
  const host = from?.host;
  const [claim] = claimedBrands;
  if (!from || !host || !claim) {
    return undefined;
  }
  const isFreeMailbox =
    isFreeMailboxHost(host) && from.localPart !== 'postmaster';
  const isKnownSender =
    claimedBrands.some(({brand}) => isBrandHost(brand, host)) ||
    classifyHost(host) === 'official';
  const isLookalike =
    !isFreeMailbox && findImitatedBrand(host)?.brand === claim.brand;
  if (
    !claim.isInDisplayName ||
    isLookalike ||
    (isKnownSender && !isFreeMailbox)
  ) {
    return undefined;
  }
  return {
    code: 'sender_brand_mismatch',
    weight: classifyHost(host) === 'messaging_service' ? 1 : 3.5,
    category: claim.brand.category,
    title: `The sender isn't ${claim.brand.name}`,
    detail: `It came from ${isFreeMailbox ? 'a personal account at ' : ''}${host.domain}, and the real address is ${claim.brand.domains[0]}.`,
    matchedSubstrings: [from.sourceText],
  };
}

/** The body speaks for a brand that neither the sender's name nor its address mentions. */
function detectUnrelatedSender(message: Message): Finding | undefined {
  const {from} = message.headers;
  const [claim] = message.claimedBrands;
  if (
    !from?.host ||
    !claim ||
    classifyHost(from.host) !== 'unknown' ||
    isSenderNamedAfterDomain(message)
  ) {
    return undefined;
  }
  return {
    code: 'sender_brand_mismatch',
    weight: 1.25,
    category: claim.brand.category,
    title: `The sender isn't ${claim.brand.name}`,
    detail: `It came from ${from.host.domain}, and the real address is ${claim.brand.domains[0]}.`,
    matchedSubstrings: [from.sourceText],
  };
}

function detectSenderLookalike({
  headers: {from},
}: Message): Finding | undefined {
  if (
    !from?.host ||
    classifyHost(from.host) !== 'unknown' ||
    isFreeMailboxHost(from.host)
  ) {
    return undefined;
  }
  const imitation = findImitatedBrand(from.host);
  if (!imitation) {
    return undefined;
  }
  const {brand, isBlatant} = imitation;
  return {
    code: 'sender_lookalike',
    weight: isBlatant ? 3.5 : 1.5,
    category: brand.category,
    title: isBlatant
      ? `The sender isn't ${brand.name}`
      : `The sender may not be ${brand.name}`,
    detail: `${from.host.domain} borrows the name, but the real address is ${brand.domains[0]}.`,
    matchedSubstrings: [from.sourceText],
  };
}

function detectFreeMailbox({headers: {from}}: Message): Finding | undefined {
  if (
    !from?.host ||
    !isFreeMailboxHost(from.host) ||
    !ORGANIZATION_NAME.test(from.displayName)
  ) {
    return undefined;
  }
  return {
    code: 'sender_free_mailbox',
    weight: 2,
    title: 'It came from a personal email account',
    detail: `A real company or agency wouldn't write from ${from.host.domain}.`,
    matchedSubstrings: [from.sourceText],
  };
}

function detectUnusualAddress(message: Message): Finding | undefined {
  const {from} = message.headers;
  if (!from?.host || classifyHost(from.host) === 'official') {
    return undefined;
  }
  const {host} = from;
  const isRandom =
    isRandomLabel(host.label) && !isSenderNamedAfterDomain(message);
  if (
    !isRandom &&
    !THROWAWAY_SUFFIXES.has(host.suffix) &&
    classifyHost(host) !== 'shared_host' &&
    host.hasKnownSuffix
  ) {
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

function detectReplyToMismatch({
  headers: {from, replyTo},
}: Message): Finding | undefined {
  if (!from?.host || !replyTo?.host || !isFreeMailboxHost(replyTo.host)) {
    return undefined;
  }
  if (
    replyTo.host.domain === from.host.domain &&
    replyTo.localPart === from.localPart
  ) {
    return undefined;
  }
  return {
    code: 'sender_reply_to_mismatch',
    // Document and payment services send on a customer's behalf and route replies to the customer.
    weight:
      findBrandByHost(from.host) && !isFreeMailboxHost(from.host) ? 0.75 : 1.75,
    title: 'Your reply would go somewhere else',
    detail: `Replies go to a personal account at ${replyTo.host.domain}, not to the sender's address.`,
    matchedSubstrings: [replyTo.sourceText],
  };
}

function detectAuthenticationFailure({
  headers: {authenticationResults},
}: Message): Finding | undefined {
  const failure = authenticationResults?.value.match(
    AUTHENTICATION_FAILURE,
  )?.[0];
  if (!authenticationResults || !failure) {
    return undefined;
  }
  const hasDmarcFailure = /\bdmarc=fail\b/i.test(authenticationResults.value);
  // Forwarding breaks SPF for real mail, but its signature still verifies.
  if (
    !hasDmarcFailure &&
    AUTHENTICATION_PASS.test(authenticationResults.value)
  ) {
    return undefined;
  }
  return {
    code: 'sender_authentication_failed',
    weight: hasDmarcFailure ? 3 : 1.5,
    overridesReassurance: true,
    title: 'The sender may be forged',
    detail:
      "Your email provider couldn't confirm that it came from the address shown.",
    matchedSubstrings: authenticationResults.sourceText.includes(failure)
      ? [failure]
      : [],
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
  if (
    !from?.host ||
    !(findings.some(({isLure}) => isLure) || hasRoleAddressAndLink(message)) ||
    isSenderNamedAfterDomain(message)
  ) {
    return undefined;
  }
  if (classifyHost(from.host) !== 'unknown' && !isFreeMailboxHost(from.host)) {
    return undefined;
  }
  return {
    code: 'sender_unusual_address',
    weight: 1,
    title: "We don't recognize the sender",
    detail: `Nothing ties this address at ${from.host.domain} to a company you deal with.`,
    matchedSubstrings: [from.sourceText],
  };
}

export const SENDER_DETECTORS = [
  detectSenderBrandMismatch,
  detectUnrelatedSender,
  detectSenderLookalike,
  detectFreeMailbox,
  detectUnusualAddress,
  detectReplyToMismatch,
  detectAuthenticationFailure,
];
