import {
  CONFIRM_EMAIL,
  CONFIRM_EMAIL_WITHIN_DAY,
  STATE_LIMIT_WARNING,
} from './sharedText';
import type {BrokerEntry} from './types';

/** The single-site brokers with the widest estimated reach, in priority order. */
export const MAJOR_BROKERS: readonly BrokerEntry[] = [
  {
    key: 'truepeoplesearch',
    name: 'TruePeopleSearch',
    sites: [
      {
        name: 'TruePeopleSearch',
        domain: 'truepeoplesearch.com',
        searchPattern: {
          template:
            'https://www.truepeoplesearch.com/results?name={first}%20{last}&citystatezip={city},{ST}',
        },
      },
    ],
    optOutUrl: 'https://www.truepeoplesearch.com/removal',
    privacyEmail: 'support@truepeoplesearch.com',
    minutes: 5,
    removalTime: '3 days',
    needsListingUrl: true,
    instructions: [
      'Enter your email and pass the "not a robot" check. Give your listing\'s link when asked.',
      CONFIRM_EMAIL,
    ],
    warning: STATE_LIMIT_WARNING,
  },
  {
    key: 'fastpeoplesearch',
    name: 'FastPeopleSearch',
    sites: [
      {
        name: 'FastPeopleSearch',
        domain: 'fastpeoplesearch.com',
        searchPattern: {
          template:
            'https://www.fastpeoplesearch.com/name/{first}-{last}_{city}-{st}',
        },
      },
    ],
    optOutUrl: 'https://www.fastpeoplesearch.com/optout',
    alternateOptOutUrl: 'https://www.fastpeoplesearch.com/removal',
    privacyEmail: 'support@fastpeoplesearch.com',
    minutes: 5,
    removalTime: '3 days',
    needsListingUrl: true,
    instructions: [
      'Enter your email and pass the "not a robot" check. Keep your listing\'s link handy.',
      CONFIRM_EMAIL_WITHIN_DAY,
    ],
    warning: STATE_LIMIT_WARNING,
  },
  {
    key: 'peoplefinders',
    name: 'PeopleFinders',
    sites: [
      {
        name: 'PeopleFinders',
        domain: 'peoplefinders.com',
        searchPattern: {
          template:
            'https://www.peoplefinders.com/people/{first}-{last}/{st}/{city}?landing=all',
        },
      },
    ],
    optOutUrl: 'https://www.peoplefinders.com/opt-out',
    alternateOptOutUrl: 'https://www.peoplefinders.com/do-not-sell',
    privacyEmail: 'customercare@peoplefinders.com',
    minutes: 5,
    removalTime: '3 days',
    instructions: [
      'Enter your name and email, and pass the "not a robot" check.',
      CONFIRM_EMAIL,
      'Give your street address and birth date if asked, so they can find your record.',
    ],
  },
  {
    key: 'mylife',
    name: 'MyLife',
    sites: [
      {
        name: 'MyLife',
        domain: 'mylife.com',
        searchPattern: {
          template:
            'https://www.mylife.com/pub-multisearch.pubview?searchFirstName={first}&searchLastName={last}&searchLocation={city}%2C+{ST}&whyReg=peoplesearch&whySub=Member+Profile+Sub&pageType=ps',
        },
      },
    ],
    optOutUrl: 'https://www.mylife.com/privacyrequest',
    privacyEmail: 'privacy@mylife.com',
    minutes: 10,
    removalTime: '14 business days',
    needsListingUrl: true,
    instructions: [
      "Fill in the form with your listing's link, birth date and email.",
      'Pass the "not a robot" check and send the form. Skip any paid offers.',
      'Watch for their email and confirm the request.',
    ],
    warning:
      'MyLife may push you to make an account, send ID or call. Try emailing them before you send ID.',
  },
  {
    key: 'thatsthem',
    name: 'ThatsThem',
    sites: [{name: 'ThatsThem', domain: 'thatsthem.com'}],
    optOutUrl: 'https://thatsthem.com/optout',
    privacyEmail: 'optout@thatsthem.com',
    minutes: 3,
    removalTime: '3 days',
    instructions: [
      'Enter your name, street address, email and phone number as the listing shows them.',
      'Send the form. A Spokeo removal does not cover this site.',
    ],
  },
  {
    key: 'checkpeople',
    name: 'CheckPeople',
    sites: [{name: 'CheckPeople', domain: 'checkpeople.com'}],
    optOutUrl: 'https://checkpeople.com/opt-out',
    privacyEmail: 'compliance@checkpeople.com',
    minutes: 5,
    instructions: [
      'Enter your email and pass the "not a robot" check.',
      CONFIRM_EMAIL,
      'Give your legal name and birth date when asked, and choose your record.',
    ],
  },
  {
    key: 'smartbackgroundchecks',
    name: 'SmartBackgroundChecks',
    sites: [
      {
        name: 'SmartBackgroundChecks',
        domain: 'smartbackgroundchecks.com',
        searchPattern: {
          template:
            'https://www.smartbackgroundchecks.com/people/{first}-{last}/{city}/{st}',
        },
      },
    ],
    optOutUrl: 'https://www.smartbackgroundchecks.com/optout',
    alternateOptOutUrl: 'https://www.smartbackgroundchecks.com/remove',
    privacyEmail: 'support@fastpeoplesearch.com',
    minutes: 5,
    removalTime: '3 days',
    needsListingUrl: true,
    instructions: [
      'Fill in the form with your email and your listing\'s link, and pass the "not a robot" check.',
      CONFIRM_EMAIL,
    ],
  },
  {
    key: 'nationalpublicdata',
    name: 'National Public Data',
    sites: [
      {
        name: 'National Public Data',
        domain: 'nationalpublicdata.com',
        searchPattern: {
          template:
            'https://nationalpublicdata.com/search/?name={first}%20{last}&city={city}&state={st}',
        },
      },
    ],
    optOutUrl: 'https://nationalpublicdata.com/optout.html',
    privacyEmail: 'support@nationalpublicdata.com',
    minutes: 3,
    needsListingUrl: true,
    instructions: [
      "Paste your listing's link and enter your email.",
      CONFIRM_EMAIL,
    ],
  },
  {
    key: 'familytreenow',
    name: 'FamilyTreeNow',
    sites: [{name: 'FamilyTreeNow', domain: 'familytreenow.com'}],
    optOutUrl: 'https://www.familytreenow.com/optout',
    privacyEmail: 'privacy@familytreenow.com',
    minutes: 5,
    removalTime: '3 days',
    instructions: [
      'Enter your email and pass the "not a robot" check. Give your birth date if asked.',
      CONFIRM_EMAIL,
    ],
    warning: STATE_LIMIT_WARNING,
  },
  {
    key: 'usphonebook',
    name: 'USPhoneBook',
    sites: [
      {
        name: 'USPhoneBook',
        domain: 'usphonebook.com',
        searchPattern: {
          template: 'https://www.usphonebook.com/{first}-{last}/{ST}/{city}',
        },
      },
    ],
    optOutUrl: 'https://www.usphonebook.com/removal',
    alternateOptOutUrl: 'https://www.usphonebook.com/opt-out',
    privacyEmail: 'support@usphonebook.com',
    minutes: 5,
    instructions: [
      'Enter your name and email, and pass the "not a robot" check.',
      CONFIRM_EMAIL_WITHIN_DAY,
    ],
    warning: STATE_LIMIT_WARNING,
  },
  {
    key: 'searchpeoplefree',
    name: 'SearchPeopleFree',
    sites: [
      {
        name: 'SearchPeopleFree',
        domain: 'searchpeoplefree.com',
        searchPattern: {
          template:
            'https://searchpeoplefree.com/find/{first}-{last}/{st}/{city}',
        },
      },
    ],
    optOutUrl: 'https://www.searchpeoplefree.com/opt-out',
    privacyEmail: 'support@fastpeoplesearch.com',
    minutes: 5,
    removalTime: '3 days',
    instructions: [
      'Enter your name, email and street address.',
      'Pass the "not a robot" check and send the form. If an email arrives, follow its link.',
    ],
  },
];
