import {FREE_MAILBOX_DOMAINS} from '../domains/domain-lists.js';
import type {Host} from '../domains/parse-host.js';
import type {Link} from '../message/extract-links.js';
import type {Message} from '../message/parse-message.js';

const SIGNATURE = /^\W{0,2}([a-z][a-z0-9&' .-]{2,40}?)(?::|\]| - )/;
const GENERIC_SIGNATURE_WORD =
  /^(?:alerts?|notice|urgent|final|security|secure|account|support|bank|delivery|package|parcel|postal|toll|tolls|parking|invoice|domain|admin|services?|payment|customer|reminder|important|update|warning|fraud|billing|cloud|storage|rewards?|refund|online|the|your|mail|post)$/;
const MIN_NAME_LENGTH = 4;

function containsName(host: Host, name: string): boolean {
  const words = name
    .toLowerCase()
    .replaceAll("'", '')
    .split(/[^a-z0-9]+/);
  return words.some(
    word =>
      word.length >= MIN_NAME_LENGTH &&
      !GENERIC_SIGNATURE_WORD.test(word) &&
      host.label.includes(word),
  );
}

/** Whether the domain of the From address carries the display name, as in "Oak Dental <hi@oakdental.com>". */
export function isSenderNamedAfterDomain({headers: {from}}: Message): boolean {
  if (!from?.host || FREE_MAILBOX_DOMAINS.has(from.host.hostname)) {
    return false;
  }
  const compactName = from.displayName.toLowerCase().replace(/[^a-z0-9]/g, '');
  return (
    compactName.includes(from.host.label.replaceAll('-', '')) ||
    containsName(from.host, from.displayName)
  );
}

/**
 * Whether `host` belongs to a sender outside the brand table, judging by its From address or by the name
 * that opens a text ("Oak Dental: ... oakdental.com"). This is consistency, not proof.
 */
export function isSendersOwnLink(host: Host, message: Message): boolean {
  const {from} = message.headers;
  if (from?.host) {
    const isImpersonating = message.claimedBrands.some(
      ({isInDisplayName}) => isInDisplayName,
    );
    return (
      from.host.label === host.label &&
      !isImpersonating &&
      (from.displayName === '' || isSenderNamedAfterDomain(message))
    );
  }
  const signature = SIGNATURE.exec(message.prose.text)?.[1];
  return (
    signature !== undefined &&
    message.claimedBrands.length === 0 &&
    !host.label.includes('-') &&
    /^(?:com|org|net)$/.test(host.suffix) &&
    containsName(host, signature)
  );
}

/** Returns the links that nothing ties to an official body, a messaging service or the sender. */
export function getUnverifiedLinks(message: Message): Link[] {
  return message.links.filter(
    ({host, type}) =>
      type !== 'official' &&
      type !== 'messaging_service' &&
      !(type === 'unknown' && isSendersOwnLink(host, message)),
  );
}
