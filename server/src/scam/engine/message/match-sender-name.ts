import {OFFICIAL_SOUNDING_WORDS} from '../domains/domain-lists.js';
import {isFreeMailboxHost} from '../domains/is-free-mailbox.js';
import {
  abbreviatesName,
  containsName,
  getNameWords,
} from '../domains/match-name.js';
import type {Host} from '../domains/parse-host.js';
import type {Message} from './parse-message.js';

/** A shorter label occurs in unrelated words by chance. */
const MIN_MENTIONED_LABEL_LENGTH = 6;

/** Whether `text` names the domain's owner, as "Powered by Invoice Cloud" does for "invoicecloud.net". */
function mentionsOwner(text: string, {label, domain}: Host): boolean {
  return (
    label.length >= MIN_MENTIONED_LABEL_LENGTH &&
    getNameWords(label).length > 0 &&
    text.replaceAll(domain, '').replace(/[ '&]/g, '').includes(label)
  );
}

/**
 * Whether the domain of the From address carries the sender's name: the display name, as in
 * "Oak Dental <hi@oakdental.com>", or a name in the body.
 */
export function matchSenderName({
  headers: {from},
  claimedBrands,
  prose,
}: Pick<Message, 'headers' | 'claimedBrands' | 'prose'>): boolean {
  if (
    !from?.host ||
    isFreeMailboxHost(from.host) ||
    claimedBrands.some(({isInDisplayName}) => isInDisplayName)
  ) {
    return false;
  }
  const {host, displayName} = from;
  // "phantom-claims.app" carries the name "Phantom", but in the way that a fake does.
  if (
    host.label.includes('-') &&
    host.label.search(OFFICIAL_SOUNDING_WORDS) >= 0
  ) {
    return false;
  }
  // Phishing kits forge the recipient's own domain and paste it in as the name: "firm.org Admin <it@firm.org>".
  if (displayName.split(' ').includes(host.domain)) {
    return false;
  }
  return (
    containsName(host, displayName) ||
    abbreviatesName(host, displayName) ||
    (claimedBrands.length === 0 && mentionsOwner(prose.text, host))
  );
}
