import {domainToUnicode} from 'node:url';
import {distance} from 'fastest-levenshtein';
import {
  OFFICIAL_SOUNDING_WORDS,
  THROWAWAY_SUFFIXES,
  UNCOMMON_SUFFIXES,
} from '../domains/domain-lists.js';
import type {Host} from '../domains/parse-host.js';
import {foldToAscii} from '../message/fold-spelling.js';
import {BRANDS} from './brand-index.js';
import type {Brand} from './brand.js';

/** Shorter names occur inside unrelated words: "ups" in "groups". */
const MIN_SUBSTRING_LENGTH = 6;
const MIN_TYPO_LENGTH = 7;

/** Collapses characters that look alike, so "paypa1" and "paypal" compare equal. */
function getSkeleton(name: string): string {
  return name
    .replaceAll('rn', 'm')
    .replaceAll('vv', 'w')
    .replaceAll('0', 'o')
    .replace(/[1i]/g, 'l');
}

const BRAND_NAMES = BRANDS.flatMap(brand =>
  brand.aliases
    .map(alias => alias.replace(/[^a-z0-9]/g, ''))
    .filter(name => name.length >= 3 && name !== 'postalservice')
    .map(name => ({brand, name, skeleton: getSkeleton(name)})),
);

type BrandName = (typeof BRAND_NAMES)[number];

function isImitation(
  {brand, name, skeleton}: BrandName,
  part: string,
  partSkeleton: string,
  isDecorated: boolean,
): boolean {
  if (partSkeleton === skeleton) {
    return part !== name
      ? name.length >= 4
      : isDecorated || (!brand.isCommonWord && name.length >= 4);
  }
  if (brand.isCommonWord || name.length < MIN_SUBSTRING_LENGTH) {
    const remainder = part.startsWith(name) ? part.slice(name.length) : '';
    return name === 'usps'
      ? part.includes(name)
      : remainder.search(OFFICIAL_SOUNDING_WORDS) === 0;
  }
  const isTypo =
    name.length >= MIN_TYPO_LENGTH &&
    Math.abs(part.length - name.length) <= 1 &&
    distance(part, name) === 1;
  return isTypo || partSkeleton.includes(skeleton);
}

export interface Imitation {
  brand: Brand;
  /** False for a domain such as "walmartemail.com", which the brand could own without being listed. */
  isBlatant: boolean;
}

/** Returns the brand whose name `host` borrows or misspells. `host` must not be an official one. */
export function findImitatedBrand(host: Host): Imitation | undefined {
  const name = foldToAscii(domainToUnicode(host.hostname))
    .toLowerCase()
    .slice(0, -host.suffix.length - 1);
  const isDecorated =
    name.search(OFFICIAL_SOUNDING_WORDS) >= 0 ||
    /[.-](?:com|us|id|pay)\b/.test(host.hostname.replace(/\.com$/, ''));
  const parts = new Set([
    ...name.split(/[.-]/),
    ...name.replaceAll('-', '').split('.'),
  ]);
  for (const part of parts) {
    const partSkeleton = getSkeleton(part);
    const match = BRAND_NAMES.find(brandName =>
      isImitation(brandName, part, partSkeleton, isDecorated),
    );
    if (match) {
      const isPlainName = host.label.replaceAll('-', '').includes(match.name);
      const isPlainSuffix =
        !THROWAWAY_SUFFIXES.has(host.suffix) &&
        !UNCOMMON_SUFFIXES.has(host.suffix);
      const hasDecoratedLabel =
        host.label.search(OFFICIAL_SOUNDING_WORDS) >= 0 ||
        /\d/.test(host.label) ||
        host.suffix.startsWith('com.');
      return {
        brand: match.brand,
        isBlatant: !isPlainName || !isPlainSuffix || hasDecoratedLabel,
      };
    }
  }
  return undefined;
}
