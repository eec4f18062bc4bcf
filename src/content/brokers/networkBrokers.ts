import {CONFIRM_EMAIL} from './sharedText';
import type {BrokerEntry} from './types';

/** Opt-outs that each cover several sites, in priority order. */
export const NETWORK_BROKERS: readonly BrokerEntry[] = [
  {
    key: 'whitepages',
    name: 'Whitepages',
    sites: [
      {name: 'Whitepages', domain: 'whitepages.com'},
      {
        name: '411.com',
        domain: '411.com',
        searchPattern: {
          template: 'https://www.411.com/person-search/{first}-{last}/{ST}',
        },
      },
      {
        name: 'PeopleSearch.com',
        domain: 'peoplesearch.com',
        searchPattern: {
          template:
            'https://peoplesearch.com/search?s_name={first}%20{last}&s_loc={ST}',
        },
      },
    ],
    optOutUrl: 'https://www.whitepages.com/suppression-requests',
    alternateOptOutUrl: 'https://www.whitepages.com/suppression_requests',
    privacyEmail: 'privacyrequest@whitepages.com',
    minutes: 10,
    removalTime: '1 to 3 days',
    needsListingUrl: true,
    instructions: [
      "Paste your listing's link and confirm that it is you.",
      'Enter a phone number where you can take an automated call.',
      'Answer the call and key in the code shown on the screen.',
    ],
    warning:
      'A paid "Premium" listing can remain. Email them if you still see one.',
  },
  {
    key: 'spokeo',
    name: 'Spokeo',
    sites: [
      {
        name: 'Spokeo',
        domain: 'spokeo.com',
        searchPattern: {
          template: 'https://www.spokeo.com/{first}-{last}/{state}/{city}',
        },
      },
      {
        name: 'AnyWho',
        domain: 'anywho.com',
        searchPattern: {
          template:
            'https://www.anywho.com/people/{first}+{last}/{state}/{city}',
          isLowerCase: true,
        },
      },
      {
        name: 'Free People Directory',
        domain: 'freepeopledirectory.com',
        searchPattern: {
          template:
            'https://www.freepeopledirectory.com/name/{first}-{last}/{ST}/{city}',
        },
      },
    ],
    optOutUrl: 'https://www.spokeo.com/optout',
    privacyEmail: 'privacy@spokeo.com',
    minutes: 5,
    removalTime: '1 to 2 days',
    needsListingUrl: true,
    instructions: [
      'Paste your listing\'s link, enter your email and pass the "not a robot" check.',
      CONFIRM_EMAIL,
      'If you have more than one listing, do the same for each.',
    ],
  },
  {
    key: 'beenverified',
    name: 'BeenVerified',
    sites: [
      {name: 'BeenVerified', domain: 'beenverified.com'},
      {name: 'PeopleSmart', domain: 'peoplesmart.com'},
      {name: 'NumberGuru', domain: 'numberguru.com'},
      {name: 'Ownerly', domain: 'ownerly.com'},
    ],
    optOutUrl: 'https://www.beenverified.com/app/optout/search',
    alternateOptOutUrl:
      'https://www.beenverified.com/svc/optout/search/optouts',
    privacyEmail: 'privacy@beenverified.com',
    minutes: 5,
    removalTime: '1 to 3 days',
    instructions: [
      'Search for your name on that page and choose your record.',
      'Enter your email and pass the "not a robot" check.',
      CONFIRM_EMAIL,
    ],
    warning:
      'The form allows one removal per email address. Email them about any other listings.',
  },
  {
    key: 'peopleconnect',
    name: 'Intelius',
    sites: [
      {name: 'Intelius', domain: 'intelius.com'},
      {name: 'TruthFinder', domain: 'truthfinder.com'},
      {name: 'Instant Checkmate', domain: 'instantcheckmate.com'},
      {name: 'US Search', domain: 'ussearch.com'},
      {name: 'Zabasearch', domain: 'zabasearch.com'},
      {name: 'Addresses.com', domain: 'addresses.com'},
    ],
    optOutUrl: 'https://suppression.peopleconnect.us/login',
    privacyEmail: 'privacy@intelius.com',
    minutes: 10,
    removalTime: '3 to 14 days',
    instructions: [
      'Enter your email. The page is run by PeopleConnect, which owns these sites.',
      CONFIRM_EMAIL,
      "Enter your legal name and birth date. Check the date, since you can't change it later.",
      'Choose your record and set it to "Suppressed".',
    ],
  },
];
