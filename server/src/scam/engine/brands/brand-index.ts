import {findByHostname, type Host} from '../domains/parse-host.js';
import {splitWords} from '../split-words.js';
import type {Brand} from './brand.js';
import {AGENCIES, CARRIERS, TOLL_AGENCIES} from './carriers-and-agencies.js';
import {
  ONLINE_SERVICES,
  RETAILERS,
  SECURITY_VENDORS,
} from './consumer-brands.js';
import {BANKS, CRYPTO_SERVICES, INSURERS} from './financial-brands.js';

export const BRANDS: Brand[] = [
  ...CARRIERS,
  ...TOLL_AGENCIES,
  ...AGENCIES,
  ...BANKS,
  ...CRYPTO_SERVICES,
  ...INSURERS,
  ...ONLINE_SERVICES,
  ...SECURITY_VENDORS,
  ...RETAILERS,
];

/** Country suffixes under which an international brand holds its own name, as in "amazon.co.uk". */
const COUNTRY_SUFFIXES = new Set(
  splitWords('co.uk ca de fr it es nl pl ie in co.jp com.au com.mx com.br'),
);

const BRANDS_BY_DOMAIN = new Map(
  BRANDS.flatMap(brand =>
    brand.domains.map(domain => [domain, brand] as const),
  ),
);

const BRANDS_BY_PHONE_NUMBER = new Map(
  BRANDS.flatMap(brand =>
    brand.phoneNumbers.map(phoneNumber => [phoneNumber, brand] as const),
  ),
);

export function findBrandByHost(host: Host): Brand | undefined {
  const brand = findByHostname(BRANDS_BY_DOMAIN, host.hostname);
  if (brand || !COUNTRY_SUFFIXES.has(host.suffix)) {
    return brand;
  }
  const primaryDomain = `${host.label}.com`;
  const internationalBrand = BRANDS_BY_DOMAIN.get(primaryDomain);
  return internationalBrand?.domains[0] === primaryDomain
    ? internationalBrand
    : undefined;
}

export function isBrandHost(brand: Brand, host: Host): boolean {
  return brand.domains.includes(host.domain) || findBrandByHost(host) === brand;
}

export function findBrandByPhoneNumber(phoneNumber: string): Brand | undefined {
  return BRANDS_BY_PHONE_NUMBER.get(
    phoneNumber.replace(/\D/g, '').replace(/^1/, ''),
  );
}
