import type {SignInSiteEntry} from '../types';

export const PAYMENT_SITES: readonly SignInSiteEntry[] = [
  {
    name: 'PayPal',
    domain: 'paypal.com',
    supportedMethods: ['passkey', 'app', 'sms'],
    links: {
      twoStepHelp: 'https://www.paypal.com/us/cshelp/article/help167',
      passkeyHelp: 'https://www.paypal.com/us/cshelp/article/help997',
      changePassword:
        'https://www.paypal.com/myaccount/security/password/change',
    },
    menuPath: ['Settings', 'Security', '2-step verification'],
    methodNotes: {
      passkey: 'PayPal allows one passkey.',
      app: 'Do this on the website. Text codes stay on as a backup.',
      sms: 'Do this on the website, not in the PayPal app.',
    },
  },
  {
    name: 'Venmo',
    domain: 'venmo.com',
    supportedMethods: ['sms'],
    links: {
      twoStepHelp: 'https://help.venmo.com/hc/en-us/articles/217532397',
      changePassword:
        'https://account.venmo.com/settings/profile/change-password',
    },
  },
  {
    name: 'Cash App',
    domain: 'cash.app',
    supportedMethods: ['app'],
    links: {twoStepHelp: 'https://cash.app/help/en/en-us/3127'},
  },
  {
    name: 'Coinbase',
    domain: 'coinbase.com',
    supportedMethods: ['passkey', 'app', 'sms'],
    links: {
      securitySettings: 'https://accounts.coinbase.com/security',
      twoStepHelp:
        'https://help.coinbase.com/en/coinbase/getting-started/verify-my-account/how-do-i-set-up-2-factor-authentication',
      passkeyHelp:
        'https://help.coinbase.com/en/coinbase/getting-started/verify-my-account/how-do-i-set-up-2-factor-authentication',
      changePassword: 'https://accounts.coinbase.com/security',
    },
  },
  {
    name: 'Intuit',
    domain: 'intuit.com',
    otherNames: ['TurboTax', 'QuickBooks'],
    supportedMethods: ['app', 'sms'],
    links: {
      twoStepHelp: 'https://accounts-help.intuit.com/app/intuit/1995123',
      changePassword:
        'https://accounts.intuit.com/app/account-manager/security/password',
    },
  },
];
