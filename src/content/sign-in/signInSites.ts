import {DOMAIN_ALIASES} from '../../../core/domainAliases';
import {getCanonicalDomain} from '../../../core/domainNames';
import {BANKING_SITES} from './sites/banking';
import {CARRIER_SITES} from './sites/carriers';
import {EMAIL_SITES} from './sites/email';
import {ENTERTAINMENT_SITES} from './sites/entertainment';
import {GOVERNMENT_SITES} from './sites/government';
import {PAYMENT_SITES} from './sites/payments';
import {SHOPPING_SITES} from './sites/shopping';
import {SOCIAL_SITES} from './sites/social';
import type {SignInSite} from './types';

/** The sites with a guide of their own, email providers first. Site search also lists them. */
export const SIGN_IN_SITES: readonly SignInSite[] = [
  ...EMAIL_SITES,
  ...BANKING_SITES,
  ...PAYMENT_SITES,
  ...GOVERNMENT_SITES,
  ...CARRIER_SITES,
  ...SHOPPING_SITES,
  ...SOCIAL_SITES,
  ...ENTERTAINMENT_SITES,
].map(entry => ({
  ...entry,
  aliases: [
    ...(entry.otherNames ?? []),
    ...(DOMAIN_ALIASES[entry.domain] ?? []),
  ],
  isEmailProvider: EMAIL_SITES.includes(entry),
  recommendedMethod: entry.supportedMethods[0] ?? null,
}));

const SITE_BY_DOMAIN = new Map(SIGN_IN_SITES.map(site => [site.domain, site]));

/** `domain` may be an alias, a subdomain or a URL. */
export function findSignInSite(domain: string): SignInSite | undefined {
  return SITE_BY_DOMAIN.get(getCanonicalDomain(domain) ?? '');
}
