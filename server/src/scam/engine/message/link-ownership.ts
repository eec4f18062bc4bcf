import {classifyHost} from '../domains/classify-host.js';
import {THROWAWAY_SUFFIXES} from '../domains/domain-lists.js';
import {isFreeMailboxHost} from '../domains/is-free-mailbox.js';
import {
  abbreviatesName,
  containsName,
  getNameWords,
  spellsName,
} from '../domains/match-name.js';
import type {Host} from '../domains/parse-host.js';
import type {Message, MessageLink} from './parse-message.js';

type SenderContext = Pick<
  Message,
  'headers' | 'claimedBrands' | 'prose' | 'isSenderNamedAfterDomain'
>;

/** The name that opens a text: "Oak Dental: ..." or "[Oak Dental] ...". */
const SIGNATURE = /^\W{0,2}([a-z][a-z0-9&' .-]{2,40}?)(?::|\]| - )/;

/** A display name that claims no identity, so it cannot disagree with the domain. */
const ROLE_NAME =
  /^(?:support|customer (?:service|care)|(?:no|do not)[ -]?reply)?$/i;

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
  // A store's platform sends its email, so only the display name identifies the store.
  if (classifyHost(from.host) === 'messaging_service') {
    return (
      message.claimedBrands.length === 0 && spellsName(host, from.displayName)
    );
  }
  const isSameOwner =
    from.host.domain === host.domain ||
    (host.suffix === 'com' && abbreviatesName(host, from.host.label)) ||
    (from.host.label === host.label && !THROWAWAY_SUFFIXES.has(host.suffix));
  return (
    isSameOwner &&
    (ROLE_NAME.test(from.displayName) || message.isSenderNamedAfterDomain)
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
