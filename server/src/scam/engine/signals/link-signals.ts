import {isBrandHost} from '../brands/brand-index.js';
import {getUnverifiedLinks, linksToSender} from '../message/link-ownership.js';
import type {Message, MessageLink} from '../message/parse-message.js';
import {type Finding, sumWeights} from './finding.js';
import {LINK_RULES} from './link-rules.js';

/** Bounds the cost of the lookalike search. Further hosts still count as unverified. */
const MAX_INSPECTED_HOST_COUNT = 40;

function inspectLink(link: MessageLink, message: Message): Finding[] {
  return LINK_RULES.flatMap(rule => {
    const finding = rule(link, message);
    return finding ? [{...finding, matchedSubstrings: [link.sourceText]}] : [];
  });
}

/** Returns the findings of the riskiest link. Adding up all links would condemn any long newsletter. */
export function detectLinkRisks(message: Message): Finding[] {
  const links = message.links.filter(({type}) => type !== 'official');
  const linksByKey = new Map(
    links.map(link => [
      `${link.labelHost?.domain} ${link.userinfo} ${link.host.hostname}`,
      link,
    ]),
  );
  return [...linksByKey.values()]
    .slice(0, MAX_INSPECTED_HOST_COUNT)
    .map(link => inspectLink(link, message))
    .reduce(
      (riskiest, findings) =>
        sumWeights(findings) > sumWeights(riskiest) ? findings : riskiest,
      [],
    );
}

export function detectBrandMismatch(message: Message): Finding | undefined {
  const [link] = getUnverifiedLinks(message);
  const [claim] = message.claimedBrands;
  if (!link || !claim || (!claim.isInDisplayName && linksToSender(message))) {
    return undefined;
  }
  const {brand} = claim;
  const {from} = message.headers;
  // Real email mixes the brand's own links with partners' and trackers'; a real text has only its own.
  if (
    from?.host &&
    isBrandHost(brand, from.host) &&
    message.links.some(
      ({host, type}) => type === 'official' && isBrandHost(brand, host),
    )
  ) {
    return undefined;
  }
  return {
    code: 'link_brand_mismatch',
    weight:
      link.type === 'shortener' || (from && !claim.isInDisplayName) ? 1.25 : 2,
    category: brand.category,
    title: `The link isn't ${brand.name}`,
    detail: `The real address is ${brand.domains[0]}.`,
    matchedSubstrings: [link.sourceText],
  };
}

function getUnverifiedLinkWeight(
  link: MessageLink,
  isEmail: boolean,
  hasLure: boolean,
): number {
  if (isEmail) {
    return hasLure || link.type === 'shared_host' ? 1.5 : 0.5;
  }
  // Businesses text short, memorable domains; hyphens and digits mark one made for a campaign.
  const isImprovised = link.type === 'unknown' && /[-\d]/.test(link.host.label);
  return (hasLure ? 1.5 : 1.25) + (isImprovised ? 0.5 : 0);
}

/** Bait alone is common in real messages, and so is an unknown link. Together they are how phishing works. */
export function detectUnverifiedLink(
  message: Message,
  findings: Finding[],
): Finding | undefined {
  const [link] = getUnverifiedLinks(message);
  if (!link || linksToSender(message)) {
    return undefined;
  }
  return {
    code: 'link_unverified',
    weight: getUnverifiedLinkWeight(
      link,
      message.headers.from !== undefined,
      findings.some(({isLure}) => isLure),
    ),
    title: "We don't recognize the link",
    detail: `We can't confirm who is behind this ${link.host.domain} link.`,
    matchedSubstrings: [link.sourceText],
  };
}
