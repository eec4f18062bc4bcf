import {findBrandByHost, isBrandHost} from '../brands/brand-index.js';
import type {Brand} from '../brands/brand.js';
import {findImitatedBrand} from '../brands/find-imitated-brand.js';
import {classifyHost} from '../domains/classify-host.js';
import {isFreeMailboxHost} from '../domains/is-free-mailbox.js';
import type {Host} from '../domains/parse-host.js';
import type {Message} from '../message/parse-message.js';
import type {Finding} from './finding.js';

const AUTHENTICATION_FAILURE = /\bdmarc=fail\b|\b(?:spf|dkim)=(?:soft)?fail\b/i;
const AUTHENTICATION_PASS = /\bdmarc=pass\b|\bdkim=pass\b/i;

/** Brands send through each other's platforms, and agencies through each other. A school sends for neither. */
function sendsOnBehalfOf({category}: Brand, host: Host): boolean {
  const isAgency = category === 'tax_benefits' || category === 'toll';
  return (
    classifyHost(host) === 'official' &&
    (findBrandByHost(host) !== undefined || (isAgency && host.suffix !== 'edu'))
  );
}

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
    sendsOnBehalfOf(claim.brand, host);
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
    message.isSenderNamedAfterDomain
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

export const SENDER_DETECTORS = [
  detectSenderBrandMismatch,
  detectUnrelatedSender,
  detectSenderLookalike,
  detectReplyToMismatch,
  detectAuthenticationFailure,
];
