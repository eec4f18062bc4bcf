import type {GuideStep} from '../guideStep';
import {OFFICIAL_CONTACTS} from '../officialContacts';

export type RemovalProgram = {
  title: string;
  summary: string;
  link: NonNullable<GuideStep['link']>;
  steps: readonly GuideStep[];
};

const DROP_LINK = {
  label: 'Open DROP',
  url: 'https://consumer.drop.privacy.ca.gov',
};

/** California's Delete Request and Opt-out Platform, for residents of `stateCode` only. */
export const CALIFORNIA_DROP: RemovalProgram & {stateCode: string} = {
  stateCode: 'CA',
  title: 'Californians can ask them all at once',
  summary:
    "DROP is the state's free service. One request goes to more than 500 registered data brokers.",
  link: DROP_LINK,
  steps: [
    {
      text: 'Open DROP and confirm that you live in California.',
      link: DROP_LINK,
    },
    {text: 'Enter your name, birth date and email, and send the request.'},
    {text: 'Allow up to 90 days to see a result.'},
    {
      text: 'Check these sites again afterward. Some may keep details from public records.',
    },
  ],
};

export const GOOGLE_RESULTS_REMOVAL: RemovalProgram = {
  title: 'Hide listings from Google',
  summary:
    'Google can hide search results that show your address or phone number. It is free. The page itself stays online.',
  ...OFFICIAL_CONTACTS.googleResults,
  steps: [
    {
      text: 'Open "Results about you". Sign in to Google if asked.',
      ...OFFICIAL_CONTACTS.googleResults,
    },
    {text: 'Enter your name, address, phone number and email.'},
    {text: 'When Google finds a match, ask it to remove that result.'},
  ],
};
