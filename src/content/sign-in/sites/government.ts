import type {SignInSiteEntry} from '../types';

export const GOVERNMENT_SITES: readonly SignInSiteEntry[] = [
  {
    name: 'Login.gov',
    domain: 'login.gov',
    supportedMethods: ['passkey', 'app', 'sms'],
    isPasskeySecondStep: true,
    links: {
      twoStepHelp:
        'https://www.login.gov/help/get-started/authentication-methods/',
      passkeyHelp:
        'https://www.login.gov/help/creating-an-account/two-factor-authentication/',
      changePassword: 'https://secure.login.gov/manage/password',
    },
  },
  {
    name: 'ID.me',
    domain: 'id.me',
    supportedMethods: ['passkey', 'app', 'sms'],
    isPasskeySecondStep: true,
    links: {
      twoStepHelp: 'https://help.id.me/hc/en-us/articles/360018113053',
      passkeyHelp: 'https://help.id.me/hc/en-us/articles/360018113053',
      changePassword: 'https://account.id.me/signin/password',
    },
  },
  {
    name: 'Social Security',
    domain: 'ssa.gov',
    otherNames: ['SSA', 'my Social Security'],
    supportedMethods: ['passkey', 'app', 'sms'],
    isPasskeySecondStep: true,
    signInProvider: 'Login.gov or ID.me',
    links: {twoStepHelp: 'https://www.ssa.gov/myaccount/'},
  },
  {
    name: 'IRS',
    domain: 'irs.gov',
    otherNames: ['Internal Revenue Service'],
    supportedMethods: ['passkey', 'app', 'sms'],
    isPasskeySecondStep: true,
    signInProvider: 'ID.me',
    links: {
      twoStepHelp:
        'https://www.irs.gov/privacy-disclosure/secure-access-how-to-register-for-certain-online-self-help-tools',
      passkeyHelp: 'https://help.id.me/hc/en-us/articles/360018113053',
    },
  },
  {
    name: 'USPS',
    domain: 'usps.com',
    otherNames: ['Postal Service', 'Post Office'],
    supportedMethods: ['app', 'sms'],
    links: {
      twoStepHelp:
        'https://faq.usps.com/s/article/Multifactor-Authentication-MFA',
    },
  },
];
