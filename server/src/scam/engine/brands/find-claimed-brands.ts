import {isFreeMailboxHost} from '../domains/is-free-mailbox.js';
import {containsName} from '../domains/match-name.js';
import {foldSpelling} from '../message/fold-spelling.js';
import {
  createMappedText,
  getMatchSpan,
  getSourceSubstring,
  type MappedText,
} from '../message/mapped-text.js';
import type {Mailbox} from '../message/parse-headers.js';
import {BRANDS} from './brand-index.js';
import type {Brand} from './brand.js';
import {findImitatedBrand} from './find-imitated-brand.js';

export interface BrandClaim {
  brand: Brand;
  isInDisplayName: boolean;
  sourceText: string;
}

/** "Wells Fargo", "WellsFargo" and "wells-fargo" have the same key. */
function getAliasKey(alias: string): string {
  return alias.replace(/[ .'-]/g, '');
}

const BRANDS_BY_ALIAS = new Map(
  BRANDS.flatMap(brand =>
    brand.aliases.map(alias => [getAliasKey(alias), brand] as const),
  ),
);

const ALIAS_PATTERNS = BRANDS.flatMap(brand => brand.aliases)
  .sort((first, second) => second.length - first.length)
  .map(alias => alias.replace(/[ .'-]/g, "[ .'-]?"));

/** Matches any brand alias in lower-case text. */
export const BRAND_ALIAS = new RegExp(
  String.raw`\b(?<!-(?=ups))(?:${ALIAS_PATTERNS.join('|')})\b`,
  'g',
);

const CLAIM_PREFIX =
  /(?:^\W{0,6}(?:(?:free ?msg|alert|notice|urgent|from|frm|the|dear)\W{1,4})?|(?:this is|message from|notice from|thank you for (?:choosing|using)|sincerely,|regards,) (?:the )?|©(?: \d{4})? ?)$/;
const CLAIM_SUFFIX =
  /^(?: \w+)?\W{0,2}(?::|\b(?:account|acct|id|card|debit|wallet|membership|subscription|package|parcel|box|shipment|alerts?|notice|notification|support|team|security|fraud|customer|member|shopper|user|online|rewards?|points|bill|billing|refund|toll)\b)/;
const DEPARTMENT_WORD =
  /alert|bank|support|service|secur|team|online|\bid\b|pay|store|deliver|reward|cloud|notif|express|live|member|prime|gift|wallet|account/;
const CONTEXT_LENGTH = 40;
/** Brands named later than this are usually footer links or third parties. */
const MAX_CLAIM_INDEX = 500;

function findMentions(
  lowerCaseText: MappedText,
): (BrandClaim & {isClaim: boolean})[] {
  const {text} = lowerCaseText;
  return [...text.slice(0, MAX_CLAIM_INDEX).matchAll(BRAND_ALIAS)].flatMap(
    match => {
      const span = getMatchSpan(match);
      const brand = BRANDS_BY_ALIAS.get(getAliasKey(match[0]));
      const sourceText = getSourceSubstring(lowerCaseText, span);
      if (!brand || (brand.isCommonWord && sourceText === brand.aliases[0])) {
        return [];
      }
      const isClaim =
        CLAIM_PREFIX.test(text.slice(0, span.start)) ||
        CLAIM_SUFFIX.test(text.slice(span.end, span.end + CONTEXT_LENGTH));
      return [{brand, sourceText, isClaim, isInDisplayName: false}];
    },
  );
}

function findDisplayNameClaims(from: Mailbox | undefined): BrandClaim[] {
  if (!from) {
    return [];
  }
  const folded = foldSpelling(
    createMappedText(from.displayName.replaceAll('_', ' ')),
  );
  const text = folded.text.replace(/[A-Z]+/g, letters => letters.toLowerCase());
  // "Ohio Turnpike E-ZPass <ezpass@ohioturnpike.org>" speaks for the turnpike, but a name that
  // starts with a brand speaks for that brand.
  if (
    text.search(BRAND_ALIAS) > 0 &&
    from.host &&
    !isFreeMailboxHost(from.host) &&
    containsName(from.host, text.replace(BRAND_ALIAS, '')) &&
    !findImitatedBrand(from.host)
  ) {
    return [];
  }
  return (
    findMentions({...folded, text})
      // "Chase Miller" is a person, but "Chase" and "Chase Alerts" are the bank.
      .filter(
        ({brand, sourceText}) =>
          !brand.isCommonWord ||
          text === sourceText.toLowerCase() ||
          DEPARTMENT_WORD.test(text),
      )
      .map(({brand}) => ({
        brand,
        sourceText: from.sourceText,
        isInDisplayName: true,
      }))
  );
}

/** Returns the brands that the message presents as its sender, not those it only mentions. */
export function findClaimedBrands(
  prose: MappedText,
  from: Mailbox | undefined,
): BrandClaim[] {
  return [
    ...findDisplayNameClaims(from),
    ...findMentions(prose).filter(({isClaim}) => isClaim),
  ];
}
