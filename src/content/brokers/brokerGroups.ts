import type {GuideStep} from '../guideStep';
import {MAJOR_BROKERS} from './majorBrokers';
import {NETWORK_BROKERS} from './networkBrokers';
import {OTHER_BROKERS} from './otherBrokers';
import type {BrokerEntry, BrokerGroup} from './types';

function createFallbackSteps({
  alternateOptOutUrl,
  name,
  privacyEmail,
  sites,
}: BrokerEntry): GuideStep[] {
  const alternateSteps = alternateOptOutUrl
    ? [
        {
          text: 'Try their other removal page.',
          link: {label: 'Open the other page', url: alternateOptOutUrl},
        },
      ]
    : [];
  return [
    ...alternateSteps,
    {
      text: 'Scroll to the bottom of their home page. Look for "Opt out", "Do not sell" or "Privacy".',
      link: {label: `Open ${name}`, url: `https://${sites[0].domain}`},
    },
    {text: `Still no luck? Email your request to ${privacyEmail}.`},
  ];
}

function createBrokerGroup(entry: BrokerEntry): BrokerGroup {
  const {needsListingUrl, instructions, ...details} = entry;
  const listingSteps = needsListingUrl
    ? [
        {
          text: `Open your listing on ${entry.name} and copy its link. Don't pay for a report.`,
        },
      ]
    : [];
  return {
    ...details,
    steps: [
      ...listingSteps,
      {
        text: `Go to the ${entry.name} removal page.`,
        link: {label: 'Open the removal page', url: entry.optOutUrl},
      },
      ...instructions.map(text => ({text})),
    ],
    fallbackSteps: createFallbackSteps(entry),
  };
}

/** One group per opt-out, in priority order. */
export const BROKER_GROUPS: readonly BrokerGroup[] = [
  ...NETWORK_BROKERS,
  ...MAJOR_BROKERS,
  ...OTHER_BROKERS,
].map(createBrokerGroup);

export function findBrokerGroup(key: string): BrokerGroup | undefined {
  return BROKER_GROUPS.find(group => group.key === key);
}
