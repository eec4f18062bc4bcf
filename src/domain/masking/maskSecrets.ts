import {findLinks, maskLinkTokens, replaceLinks} from './links';
import {maskCardNumbers} from './maskCardNumbers';
import {maskOneTimeCodes} from './maskOneTimeCodes';
import {maskPasswords} from './maskPasswords';
import {maskSocialSecurityNumbers} from './maskSocialSecurityNumbers';

const LINK_PLACEHOLDER = '\ufffc';

/** Each rule preserves the length of its input, so the links' indexes stay valid. */
const PROSE_RULES = [
  maskCardNumbers,
  maskSocialSecurityNumbers,
  maskPasswords,
  maskOneTimeCodes,
];

/**
 * Replaces each character of card numbers, Social Security numbers, one-time codes and labelled passwords with "•",
 * and link query values and fragments with "•••". Hosts, paths and phone numbers stay. Linear in `text.length`.
 */
export function maskSecrets(text: string): string {
  const links = findLinks(text);
  const prose = replaceLinks(text, links, link =>
    LINK_PLACEHOLDER.repeat(link.length),
  );
  const maskedProse = PROSE_RULES.reduce(
    (result, applyRule) => applyRule(result),
    prose,
  );
  return replaceLinks(maskedProse, links, maskLinkTokens);
}
