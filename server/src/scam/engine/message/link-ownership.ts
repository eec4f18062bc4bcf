import {
  OFFICIAL_SOUNDING_WORDS,
  THROWAWAY_SUFFIXES,
} from '../domains/domain-lists.js';
import {isFreeMailboxHost} from '../domains/is-free-mailbox.js';
import {
  abbreviatesName,
  containsName,
  getNameWords,
} from '../domains/match-name.js';
import type {Host} from '../domains/parse-host.js';
import type {Message, MessageLink} from './parse-message.js';

type SenderContext = Pick<Message, 'headers' | 'claimedBrands' | 'prose'>;

/** The name that opens a text: "Oak Dental: ..." or "[Oak Dental] ...". */
const SIGNATURE = /^\W{0,2}([a-z][a-z0-9&' .-]{2,40}?)(?::|\]| - )/;

/** Whether the domain of the From address carries the display name, as in "Oak Dental <hi@oakdental.com>". */
export function isSenderNamedAfterDomain({
  headers: {from},
  claimedBrands,
}: SenderContext): boolean {
  if (
    !from?.host ||
    isFreeMailboxHost(from.host) ||
    claimedBrands.some(({isInDisplayName}) => isInDisplayName)
  ) {
    return false;
  }
  // "phantom-claims.app" carries the name "Phantom", but in the way that a fake does.
  if (
    from.host.label.includes('-') &&
    from.host.label.search(OFFICIAL_SOUNDING_WORDS) >= 0
  ) {
    return false;
  }
  return (
    containsName(from.host, from.displayName) ||
    abbreviatesName(from.host, from.displayName)
  );
}

function isNamedInText(
  host: Host,
  {prose, claimedBrands}: SenderContext,
): boolean {
  if (
    claimedBrands.length > 0 ||
    host.label.includes('-') ||
    THROWAWAY_SUFFIXES.has(host.suffix)
  ) {
    return false;
  }
  const opening = prose.text.slice(0, 200);
  const signature = SIGNATURE.exec(opening)?.[1] ?? '';
  return (
    containsName(host, signature) ||
    abbreviatesName(host, signature) ||
    (host.suffix.length === 3 && getNameWords(opening).includes(host.label))
  );
}

/**
 * Whether `host` belongs to a sender outside the brand table, judging by the From address of an email or by
 * the name in a text. This is consistency, not proof.
 */
export function isSendersOwnLink(host: Host, message: SenderContext): boolean {
  const {from} = message.headers;
  if (!from?.host) {
    return isNamedInText(host, message);
  }
  const isSameOwner =
    from.host.domain === host.domain ||
    (host.suffix === 'com' && abbreviatesName(host, from.host.label)) ||
    (from.host.label === host.label && !THROWAWAY_SUFFIXES.has(host.suffix));
  return (
    isSameOwner &&
    (from.displayName === '' || isSenderNamedAfterDomain(message))
  );
}

/** Whether an email links to its sender's own site. Its other links are then most likely partners and trackers. */
export function linksToSender(message: Message): boolean {
  const senderHost = message.headers.from?.host;
  return (
    senderHost !== undefined &&
    !isFreeMailboxHost(senderHost) &&
    message.links.some(
      ({host, type, isSendersOwn}) =>
        isSendersOwn ||
        (type === 'official' && host.domain === senderHost.domain),
    )
  );
}

/** Returns the links that nothing ties to an official body, a messaging service or the sender. */
export function getUnverifiedLinks(message: Message): MessageLink[] {
  return message.links.filter(
    ({type, isSendersOwn}) =>
      type !== 'official' && type !== 'messaging_service' && !isSendersOwn,
  );
}
