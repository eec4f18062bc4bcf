import {splitWords} from '../split-words.js';
import type {Host} from './parse-host.js';

/** Providers that give out addresses under many country suffixes. */
const INTERNATIONAL_PROVIDERS = new Set(
  splitWords('yahoo hotmail outlook live gmx yandex mail'),
);

const FREE_MAILBOX_DOMAINS = new Set(
  splitWords(`
    gmail.com googlemail.com ymail.com msn.com aol.com icloud.com me.com proton.me protonmail.com
    zohomail.com qq.com 163.com comcast.net att.net verizon.net sbcglobal.net bellsouth.net cox.net
    charter.net earthlink.net netscape.net
  `),
);

/** Whether anyone can get an address at `host`. A provider sends its own notices from subdomains. */
export function isFreeMailboxHost({hostname, domain, label}: Host): boolean {
  return (
    hostname === domain &&
    (FREE_MAILBOX_DOMAINS.has(domain) || INTERNATIONAL_PROVIDERS.has(label))
  );
}
