import type {SignInSiteEntry} from '../types';

export const BANKING_SITES: readonly SignInSiteEntry[] = [
  {
    name: 'Chase',
    domain: 'chase.com',
    otherNames: ['JPMorgan Chase'],
    supportedMethods: ['passkey', 'sms'],
    links: {
      twoStepHelp:
        'https://www.chase.com/digital/resources/privacy-security/security/how-you-can-protect',
      passkeyHelp:
        'https://www.chase.com/digital/resources/privacy-security/security/how-you-can-protect',
    },
    methodNotes: {passkey: 'Do this on the website, not in the Chase app.'},
  },
  {
    name: 'Bank of America',
    domain: 'bankofamerica.com',
    otherNames: ['BofA'],
    supportedMethods: ['sms'],
    links: {
      twoStepHelp:
        'https://www.bankofamerica.com/security-center/online-banking/',
      changePassword:
        'https://secure.bankofamerica.com/auth/security-center/main/?activity=changePasscode',
    },
  },
  {
    name: 'Wells Fargo',
    domain: 'wellsfargo.com',
    supportedMethods: ['passkey', 'sms'],
    links: {
      twoStepHelp:
        'https://www.wellsfargo.com/privacy-security/advanced-access',
      passkeyHelp:
        'https://www.wellsfargo.com/help/security-and-fraud/passkey-faqs/',
    },
  },
  {
    name: 'Capital One',
    domain: 'capitalone.com',
    supportedMethods: ['passkey', 'sms'],
    links: {
      twoStepHelp:
        'https://www.capitalone.com/digital/mobile-app-verification/',
      passkeyHelp:
        'https://www.capitalone.com/help-center/credit-cards/passkey-support/',
      changePassword:
        'https://myaccounts.capitalone.com/Security/changePassword',
    },
  },
  {
    name: 'Citi',
    domain: 'citi.com',
    otherNames: ['Citibank'],
    supportedMethods: ['sms'],
    links: {
      twoStepHelp:
        'https://online.citi.com/JRS/pands/detail.do?ID=SecurityCenter&section=security_tools',
      changePassword:
        'https://online.citi.com/US/ag/profile-update/change-password',
    },
  },
  {
    name: 'U.S. Bank',
    domain: 'usbank.com',
    otherNames: ['US Bank'],
    supportedMethods: ['passkey', 'sms'],
    links: {
      passkeyHelp: 'https://www.usbank.com/online-mobile-banking/passkey.html',
    },
  },
  {
    name: 'American Express',
    domain: 'americanexpress.com',
    otherNames: ['Amex'],
    supportedMethods: ['sms'],
    links: {
      changePassword:
        'https://www.americanexpress.com/en-us/account/password/manage',
    },
  },
  {
    name: 'Discover',
    domain: 'discover.com',
    otherNames: ['Discover Card'],
    supportedMethods: ['sms'],
    links: {
      twoStepHelp:
        'https://www.discover.com/credit-cards/member-benefits/security-center/protect-account/account-verification.html',
      changePassword:
        'https://card.discover.com/cardmembersvcs/personalprofile/pp/UpdateDetails?ICMPGN=MYPROFILE_USERID_PASSWORD_TXT',
    },
  },
  {
    name: 'Fidelity',
    domain: 'fidelity.com',
    supportedMethods: ['passkey', 'app', 'sms'],
    links: {
      twoStepHelp: 'https://www.fidelity.com/security/extra-security-login',
      passkeyHelp: 'https://www.fidelity.com/security/extra-security-login',
      changePassword:
        'https://fps.fidelity.com/ftgw/Fps/Fidelity/RtlCust/ChangePIN/Init',
    },
  },
  {
    name: 'Charles Schwab',
    domain: 'schwab.com',
    otherNames: ['Schwab'],
    supportedMethods: ['passkey', 'sms'],
    links: {
      twoStepHelp: 'https://www.schwab.com/help/two-factor-authentication',
      passkeyHelp: 'https://www.schwab.com/schwabsafe/keepingsafe',
    },
  },
  {
    name: 'Robinhood',
    domain: 'robinhood.com',
    supportedMethods: ['passkey', 'sms'],
    links: {
      securitySettings: 'https://robinhood.com/account/settings/security',
      twoStepHelp: 'https://robinhood.com/support/articles/verifying-its-you/',
      passkeyHelp: 'https://robinhood.com/us/en/support/articles/passkeys/',
      changePassword: 'https://robinhood.com/account/settings/security',
    },
  },
];
