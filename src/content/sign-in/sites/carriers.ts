import type {SignInSiteEntry} from '../types';

export const CARRIER_SITES: readonly SignInSiteEntry[] = [
  {
    name: 'Verizon',
    domain: 'verizon.com',
    otherNames: ['Verizon Wireless'],
    supportedMethods: ['sms'],
    links: {
      twoStepHelp:
        'https://www.verizon.com/support/keeping-your-account-safe-faqs/',
    },
    finalStep: {
      text: 'Look for SIM Protection and Number Lock, and turn both on. They help stop thieves from taking your number.',
    },
  },
  {
    name: 'AT&T',
    domain: 'att.com',
    otherNames: ['ATT'],
    supportedMethods: ['sms'],
    links: {
      twoStepHelp: 'https://www.att.com/support/article/my-account/KM1249672/',
      changePassword: 'https://www.att.com/acctmgmt/profile/overview',
    },
    finalStep: {
      text: 'Look for Wireless Account Lock and turn it on. It is free, and helps stop thieves from taking your number.',
    },
  },
  {
    name: 'T-Mobile',
    domain: 't-mobile.com',
    otherNames: ['TMobile', 'Sprint'],
    supportedMethods: ['app', 'sms'],
    links: {
      twoStepHelp:
        'https://www.t-mobile.com/support/account/set-up-and-manage-your-t-mobile-id#heading4',
    },
    methodNotes: {app: 'Text codes or security questions stay on as a backup.'},
    finalStep: {
      text: 'Look for SIM Protection and turn it on. It helps stop thieves from taking your number.',
      link: {
        label: 'Open SIM Protection',
        url: 'https://www.t-mobile.com/my-account/settings/security/fraud-block/sim-swap',
      },
    },
  },
  {
    name: 'Xfinity',
    domain: 'xfinity.com',
    otherNames: ['Comcast'],
    supportedMethods: ['sms'],
    links: {
      twoStepHelp:
        'https://www.xfinity.com/support/articles/two-step-verification-xfinity-app-setup/',
      changePassword: 'https://customer.xfinity.com/users/me/update-password',
    },
  },
];
