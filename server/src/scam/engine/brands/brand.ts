import type {Category} from '../scam-analysis.js';
import {splitWords} from '../split-words.js';

export interface Brand {
  name: string;
  /** Lower-case spellings that identify the brand in text. */
  aliases: string[];
  /** The first domain is the one shown to the user. */
  domains: string[];
  /** Ten-digit customer service numbers. */
  phoneNumbers: string[];
  /** The name is also an ordinary word, so it counts only when capitalized. */
  isCommonWord: boolean;
  /** The category of a scam that impersonates the brand and has no clearer pretext. */
  category: Category;
}

interface BrandOptions {
  aliases?: string[];
  phoneNumbers?: string[];
  isCommonWord?: boolean;
}

export type BrandRow = [name: string, domains: string, options?: BrandOptions];

export function defineBrands(category: Category, rows: BrandRow[]): Brand[] {
  return rows.map(([name, domains, options = {}]) => ({
    name,
    aliases: [
      name.toLowerCase().replace(/^the /, ''),
      ...(options.aliases ?? []),
    ],
    domains: splitWords(domains),
    phoneNumbers: options.phoneNumbers ?? [],
    isCommonWord: options.isCommonWord ?? false,
    category,
  }));
}
