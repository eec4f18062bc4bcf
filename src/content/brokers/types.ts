import type {GuideStep} from '../guideStep';

/**
 * A search URL with placeholders:
 *
 * - `{first}`, `{last}`, `{city}`: as the user typed them
 * - `{state}`: the state's full name
 * - `{st}`, `{ST}`: the state's two-letter code, in lower case and in upper case
 *
 * Percent-encode each value. A space becomes "-" before the "?" and "%20" after it.
 */
export type SearchPattern = {
  template: string;
  /** `{first}`, `{last}`, `{city}` and `{state}` are lower-cased. `{ST}` is not. */
  isLowerCase?: boolean;
};

export type BrokerSite = {
  name: string;
  domain: string;
  /** If absent, the user searches from the site's home page. */
  searchPattern?: SearchPattern;
};

export type BrokerEntry = {
  /** Stored as `BrokerRecord.brokerKey`, so it never changes. */
  key: string;
  name: string;
  /** The sites that one opt-out covers, the main site first. */
  sites: readonly [BrokerSite, ...BrokerSite[]];
  optOutUrl: string;
  /** Another address that a source gives for the opt-out page. */
  alternateOptOutUrl?: string;
  privacyEmail: string;
  minutes: number;
  /** The site's own claim, as a phrase such as "3 days". */
  removalTime?: string;
  needsListingUrl?: boolean;
  /** What to do on the opt-out page, in order. */
  instructions: readonly string[];
  warning?: string;
};

export type BrokerGroup = Omit<
  BrokerEntry,
  'needsListingUrl' | 'instructions'
> & {
  steps: readonly GuideStep[];
  /** What to try if `optOutUrl` has moved, in order. */
  fallbackSteps: readonly GuideStep[];
};
