import type {SignInSiteEntry} from '../types';

export const SHOPPING_SITES: readonly SignInSiteEntry[] = [
  {
    name: 'Amazon',
    domain: 'amazon.com',
    otherNames: ['Amazon Prime'],
    supportedMethods: ['passkey', 'app', 'sms'],
    links: {
      securitySettings: 'https://www.amazon.com/ax/account/manage',
      twoStepHelp:
        'https://www.amazon.com/gp/help/customer/display.html?nodeId=G3PWZPU52FKN7PW4',
      passkeyHelp:
        'https://www.amazon.com/gp/help/customer/display.html?nodeId=TPphmhSWBgcI9Ak87p',
      changePassword: 'https://www.amazon.com/ax/account/manage',
    },
    menuPath: ['Your Account', 'Login & security', '2-step verification'],
    methodNotes: {app: 'Amazon also asks for a phone number.'},
  },
  {
    name: 'Walmart',
    domain: 'walmart.com',
    supportedMethods: ['passkey'],
    links: {
      passkeyHelp:
        'https://www.walmart.com/help/article/passkeys/79bc4a57374146c497ebe3bf8d4f9b10',
      changePassword: 'https://www.walmart.com/account/profile',
    },
  },
  {
    name: 'eBay',
    domain: 'ebay.com',
    supportedMethods: ['passkey', 'app', 'sms'],
    links: {
      twoStepHelp:
        'https://www.ebay.com/help/account/protecting-account/tips-keeping-ebay-account-secure?id=4872#section2',
      passkeyHelp:
        'https://www.ebay.com/help/account/signing-account/signing-account?id=4189#section2',
      changePassword:
        'https://accounts.ebay.com/acctsec/security-center/chngpwd',
    },
    methodNotes: {passkey: 'eBay allows one passkey.'},
  },
  {
    name: 'Target',
    domain: 'target.com',
    supportedMethods: ['passkey', 'sms'],
    links: {
      securitySettings:
        'https://www.target.com/account/settings/signinsecurity',
      twoStepHelp: 'https://security.target.com/two-factor-auth/',
      passkeyHelp:
        'https://help.target.com/help/TargetGuestHelpArticleDetail?articleId=ka95d0000008R16AAE',
      changePassword: 'https://www.target.com/account/settings/signinsecurity',
    },
  },
  {
    name: 'Costco',
    domain: 'costco.com',
    supportedMethods: [],
    links: {changePassword: 'https://www.costco.com/ChangePassword'},
  },
  {
    name: 'Best Buy',
    domain: 'bestbuy.com',
    supportedMethods: ['passkey', 'app', 'sms'],
    links: {
      twoStepHelp:
        'https://www.bestbuy.com/site/help-topics/2-step-verification/pcmcat1561056149844.c',
      changePassword:
        'https://www.bestbuy.com/identity/accountSettings/page/password',
    },
  },
  {
    name: 'Home Depot',
    domain: 'homedepot.com',
    otherNames: ['The Home Depot'],
    supportedMethods: ['passkey'],
    links: {
      securitySettings: 'https://www.homedepot.com/myaccount/security',
      changePassword: 'https://www.homedepot.com/myaccount/security',
    },
  },
  {
    name: 'Etsy',
    domain: 'etsy.com',
    supportedMethods: ['app', 'sms'],
    links: {
      twoStepHelp:
        'https://help.etsy.com/hc/en-us/articles/115015569567#h_01EZCBHFZHS7NBB4VA7NFE9YMX',
      changePassword: 'https://www.etsy.com/your/account',
    },
  },
  {
    name: 'Uber',
    domain: 'uber.com',
    otherNames: ['Uber Eats'],
    supportedMethods: ['passkey', 'app', 'sms'],
    links: {
      twoStepHelp:
        'https://help.uber.com/riders/article/turn-on-2-step-verification?nodeId=b8bb9152-8c91-4f49-83c4-35cf2e1dcf72',
      passkeyHelp:
        'https://help.uber.com/riders/article/-?nodeId=61701cda-3615-43b2-8187-1440e91035d8',
      changePassword: 'https://account.uber.com/workflow?workflow=PASSWORD',
    },
    methodNotes: {
      app: 'Do this in the Uber app.',
      sms: 'Do this in the Uber app.',
    },
  },
  {
    name: 'DoorDash',
    domain: 'doordash.com',
    supportedMethods: [],
    links: {
      changePassword: 'https://www.doordash.com/accounts/password/reset/',
    },
  },
  {
    name: 'Airbnb',
    domain: 'airbnb.com',
    supportedMethods: ['sms'],
    links: {twoStepHelp: 'https://www.airbnb.com/help/article/501'},
    customSteps: {
      sms: [
        {
          text: 'Sign in to Airbnb and open your account settings.',
          link: {label: 'Open Airbnb', url: 'https://airbnb.com'},
        },
        {
          text: 'Make sure your mobile number and email address are up to date.',
        },
        {
          text: 'Airbnb decides when to ask for a code. Never share one with a host or guest.',
          link: {
            label: 'Open Airbnb help',
            url: 'https://www.airbnb.com/help/article/501',
          },
        },
      ],
    },
  },
];
