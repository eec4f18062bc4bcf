import type {BrokerSite} from '../../content/brokers/types';
import type {BrokerProfile} from './brokerProfile';
import {splitFullName} from './splitFullName';
import {findUsState} from './stateLookup';

const PLACEHOLDER = /\{(first|last|city|state|st|ST)\}/g;
type Placeholder = 'first' | 'last' | 'city' | 'state' | 'st' | 'ST';

function getPlaceholderValues(
  {fullName, city, region}: BrokerProfile,
  isLowerCase: boolean,
): Record<Placeholder, string> {
  const applyCase = (text: string): string =>
    isLowerCase ? text.toLowerCase() : text;
  const {first, last} = splitFullName(fullName);
  return {
    first: applyCase(first),
    last: applyCase(last),
    city: applyCase(city),
    state: applyCase(findUsState(region)?.name ?? region),
    st: region.toLowerCase(),
    ST: region,
  };
}

function encodeValue(value: string, isInQuery: boolean): string {
  const text = isInQuery ? value : value.replace(/ /g, '-');
  // `encodeURIComponent` leaves the apostrophe as it is.
  return encodeURIComponent(text).replace(/'/g, '%27');
}

/**
 * Returns the site's search for `profile`, or its home page without a profile
 * or a pattern. The result contains profile plaintext and must not be stored.
 */
export function createBrokerSearchUrl(
  {domain, searchPattern}: BrokerSite,
  profile: BrokerProfile | undefined,
): string {
  if (!searchPattern || !profile) {
    return `https://${domain}`;
  }
  const {template, isLowerCase = false} = searchPattern;
  const values = getPlaceholderValues(profile, isLowerCase);
  return template.replace(
    PLACEHOLDER,
    (_match, name: Placeholder, offset: number) =>
      encodeValue(values[name], template.slice(0, offset).includes('?')),
  );
}
