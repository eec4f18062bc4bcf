import {
  CONFIRM_EMAIL,
  CONFIRM_EMAIL_WITHIN_DAY,
  ENTER_EMAILED_CODE,
  STATE_LIMIT_WARNING,
} from './sharedText';
import type {BrokerEntry} from './types';

/** These follow `MAJOR_BROKERS`, in priority order. */
export const OTHER_BROKERS: readonly BrokerEntry[] = [
  {
    key: 'cyberbackgroundchecks',
    name: 'CyberBackgroundChecks',
    sites: [
      {
        name: 'CyberBackgroundChecks',
        domain: 'cyberbackgroundchecks.com',
        searchPattern: {
          template:
            'https://www.cyberbackgroundchecks.com/people/{first}-{last}/{st}/{city}',
        },
      },
    ],
    optOutUrl: 'https://www.cyberbackgroundchecks.com/removal',
    privacyEmail: 'support@fastpeoplesearch.com',
    minutes: 5,
    removalTime: '2 days',
    instructions: [
      'Enter your email and pass the "not a robot" check.',
      CONFIRM_EMAIL,
      'Give your birth date and street address if asked, so they can find your record.',
    ],
    warning: STATE_LIMIT_WARNING,
  },
  {
    key: 'advancedbackgroundchecks',
    name: 'AdvancedBackgroundChecks',
    sites: [
      {
        name: 'AdvancedBackgroundChecks',
        domain: 'advancedbackgroundchecks.com',
        searchPattern: {
          template:
            'https://www.advancedbackgroundchecks.com/find/name/{first}-{last}/in/{ST}/{city}',
          isLowerCase: true,
        },
      },
    ],
    optOutUrl: 'https://www.advancedbackgroundchecks.com/opt-out',
    privacyEmail: 'support@fastpeoplesearch.com',
    minutes: 5,
    removalTime: '3 days',
    needsListingUrl: true,
    instructions: [
      'Enter your email and pass the "not a robot" check. Paste your listing\'s link when asked.',
      CONFIRM_EMAIL,
    ],
    warning: STATE_LIMIT_WARNING,
  },
  {
    key: 'fastbackgroundcheck',
    name: 'FastBackgroundCheck',
    sites: [
      {
        name: 'FastBackgroundCheck',
        domain: 'fastbackgroundcheck.com',
        searchPattern: {
          template:
            'https://www.fastbackgroundcheck.com/people/{first}-{last}/{city}-{st}',
        },
      },
    ],
    optOutUrl: 'https://www.fastbackgroundcheck.com/optout',
    alternateOptOutUrl: 'https://www.fastbackgroundcheck.com/opt-out',
    privacyEmail: 'support@fastbackgroundcheck.com',
    minutes: 5,
    instructions: ['Fill in the form with your name and email.', CONFIRM_EMAIL],
  },
  {
    key: 'peoplesearchnow',
    name: 'PeopleSearchNow',
    sites: [
      {
        name: 'PeopleSearchNow',
        domain: 'peoplesearchnow.com',
        searchPattern: {
          template:
            'https://peoplesearchnow.com/person/{first}-{last}_{city}_{st}/',
        },
      },
    ],
    optOutUrl: 'https://www.peoplesearchnow.com/opt-out',
    privacyEmail: 'support@fastpeoplesearch.com',
    minutes: 5,
    removalTime: '3 days',
    needsListingUrl: true,
    instructions: [
      'Give your email and your listing\'s link, and pass the "not a robot" check.',
      CONFIRM_EMAIL,
    ],
  },
  {
    key: 'usapeoplesearch',
    name: 'USA People Search',
    sites: [
      {
        name: 'USA People Search',
        domain: 'usa-people-search.com',
        searchPattern: {
          template:
            'https://usa-people-search.com/name/{first}-{last}/{city}-{state}',
          isLowerCase: true,
        },
      },
    ],
    optOutUrl: 'https://www.usa-people-search.com/removal',
    alternateOptOutUrl: 'https://www.usa-people-search.com/manage',
    privacyEmail: 'support@fastpeoplesearch.com',
    minutes: 5,
    removalTime: '3 days',
    instructions: [
      'Fill in the form with your email, and pass the "not a robot" check.',
      CONFIRM_EMAIL_WITHIN_DAY,
    ],
  },
  {
    key: 'infotracer',
    name: 'InfoTracer',
    sites: [{name: 'InfoTracer', domain: 'infotracer.com'}],
    optOutUrl: 'https://infotracer.com/optout/',
    privacyEmail: 'privacy@infotracer.com',
    minutes: 5,
    removalTime: '3 days',
    instructions: [
      'Enter your name, city and state, and choose your record.',
      'Enter your email and pass the "not a robot" check.',
      CONFIRM_EMAIL,
    ],
  },
  {
    key: 'spyfly',
    name: 'SpyFly',
    sites: [{name: 'SpyFly', domain: 'spyfly.com'}],
    optOutUrl: 'https://www.spyfly.com/help-center/privacy-requests',
    privacyEmail: 'privacyinfo@spyfly.com',
    minutes: 5,
    instructions: [
      'Look for the request to remove your information.',
      'Enter your details, age and email, and pass the "not a robot" check.',
      ENTER_EMAILED_CODE,
    ],
  },
  {
    key: 'spydialer',
    name: 'Spy Dialer',
    sites: [{name: 'Spy Dialer', domain: 'spydialer.com'}],
    optOutUrl: 'https://www.spydialer.com/optout',
    privacyEmail: 'support@spydialer.com',
    minutes: 5,
    removalTime: '3 days or more',
    instructions: [
      'Enter your email and street address, and pass the "not a robot" check.',
      CONFIRM_EMAIL_WITHIN_DAY,
    ],
  },
  {
    key: 'socialcatfish',
    name: 'Social Catfish',
    sites: [{name: 'Social Catfish', domain: 'socialcatfish.com'}],
    optOutUrl: 'https://socialcatfish.com/opt-out/',
    privacyEmail: 'privacyrequests@socialcatfish.com',
    minutes: 5,
    removalTime: '15 days',
    needsListingUrl: true,
    instructions: [
      'Paste your listing\'s link, add your email and pass the "not a robot" check.',
      CONFIRM_EMAIL,
    ],
  },
  {
    key: 'unmask',
    name: 'UnMask',
    sites: [{name: 'UnMask', domain: 'unmask.com'}],
    optOutUrl: 'https://unmask.com/opt-out/',
    privacyEmail: 'compliance@unmask.com',
    minutes: 5,
    instructions: [
      'Enter your name, city and state, and pass the "not a robot" check.',
      'Choose your record and give your email.',
      CONFIRM_EMAIL,
    ],
  },
  {
    key: 'voterrecords',
    name: 'VoterRecords.com',
    sites: [{name: 'VoterRecords.com', domain: 'voterrecords.com'}],
    optOutUrl: 'https://voterrecords.com/faq',
    privacyEmail: 'admin@voterrecords.com',
    minutes: 5,
    instructions: [
      'That page explains the process. Then search the site for your own record.',
      'Scroll to the bottom of your record and look for the opt-out link.',
      'Send the form. If an email arrives, follow its link.',
    ],
    warning:
      'This hides the listing on that site. It does not change your voter registration.',
  },
  {
    key: 'propertyrecs',
    name: 'PropertyRecs',
    sites: [
      {
        name: 'PropertyRecs',
        domain: 'propertyrecs.com',
        searchPattern: {
          template:
            'https://dashboard.propertyrecs.com/opt-out/records?name={first}%20{last}&city={city}&state={ST}&cityState={city},%20{ST}',
        },
      },
    ],
    optOutUrl: 'https://dashboard.propertyrecs.com/opt-out',
    privacyEmail: 'privacy@propertyrecs.com',
    minutes: 3,
    instructions: [
      'Search for your name on that page.',
      'Choose your record, pass the "not a robot" check and send the request.',
    ],
  },
  {
    key: 'publicdatacheck',
    name: 'Public Data Check',
    sites: [{name: 'Public Data Check', domain: 'publicdatacheck.com'}],
    optOutUrl: 'https://www.publicdatacheck.com/help-center/privacy-requests',
    privacyEmail: 'privacyinfo@publicdatacheck.com',
    minutes: 5,
    removalTime: '1 day',
    instructions: [
      "Look for the removal request. The form matches SpyFly's, but each site needs its own.",
      'Enter your details, age and email, and pass the "not a robot" check.',
      ENTER_EMAILED_CODE,
    ],
  },
  {
    key: 'searchpublicrecords',
    name: 'Search Public Records',
    sites: [{name: 'Search Public Records', domain: 'searchpublicrecords.com'}],
    optOutUrl:
      'https://www.searchpublicrecords.com/help-center/privacy-requests',
    privacyEmail: 'privacyinfo@searchpublicrecords.com',
    minutes: 5,
    removalTime: '1 day',
    instructions: [
      'Look for the removal request. A SpyFly removal does not cover this site.',
      'Enter your details, age and email, and pass the "not a robot" check.',
      ENTER_EMAILED_CODE,
    ],
  },
  {
    key: 'recordsfinder',
    name: 'RecordsFinder',
    sites: [{name: 'RecordsFinder', domain: 'recordsfinder.com'}],
    optOutUrl: 'https://recordsfinder.com/optout/',
    privacyEmail: 'privacy@recordsfinder.com',
    minutes: 5,
    instructions: ['Enter your name, street address and email.', CONFIRM_EMAIL],
  },
];
