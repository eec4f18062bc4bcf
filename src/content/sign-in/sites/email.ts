import type {SignInSiteEntry} from '../types';

export const EMAIL_SITES: readonly SignInSiteEntry[] = [
  {
    name: 'Google',
    domain: 'google.com',
    otherNames: ['Gmail', 'YouTube'],
    supportedMethods: ['passkey', 'app', 'sms'],
    links: {
      securitySettings: 'https://myaccount.google.com/security',
      twoStepHelp: 'https://safety.google/authentication/',
      passkeyHelp: 'https://safety.google/authentication/passkey/',
      changePassword: 'https://myaccount.google.com/signinoptions/password',
    },
    menuPath: ['Security', 'How you sign in to Google', '2-Step Verification'],
    passkeyMenuPath: [
      'Security',
      'How you sign in to Google',
      'Passkeys and security keys',
    ],
  },
  {
    name: 'Apple',
    domain: 'apple.com',
    otherNames: ['iCloud', 'Apple ID', 'iTunes'],
    supportedMethods: ['passkey', 'sms'],
    links: {
      securitySettings: 'https://account.apple.com',
      twoStepHelp: 'https://support.apple.com/en-us/102660',
      passkeyHelp: 'https://support.apple.com/en-us/102660',
      changePassword: 'https://appleid.apple.com/account/manage',
    },
    menuPath: [
      'Settings',
      'your name',
      'Sign-In & Security',
      'Two-Factor Authentication',
    ],
    customSteps: {
      passkey: [
        {
          text: 'On your iPhone or iPad, open Settings and tap your name. Look for Sign-In & Security.',
        },
        {
          text: 'Make sure Two-Factor Authentication is on, and that the trusted phone number is yours.',
          link: {
            label: 'Open Apple help',
            url: 'https://support.apple.com/en-us/102660',
          },
        },
        {
          text: "When Apple's site offers to sign you in with your face or fingerprint, accept. This works on Apple devices only.",
          link: {label: 'Open Apple', url: 'https://account.apple.com'},
        },
      ],
    },
  },
  {
    name: 'Microsoft',
    domain: 'microsoft.com',
    otherNames: ['Outlook', 'Hotmail', 'Xbox'],
    supportedMethods: ['passkey', 'app', 'sms'],
    links: {
      securitySettings: 'https://account.microsoft.com/security',
      twoStepHelp: 'https://support.microsoft.com/en-us/help/12408/',
      changePassword: 'https://account.live.com/password/Change',
    },
    menuPath: ['Advanced security options', 'Two-step verification'],
  },
  {
    name: 'Yahoo',
    domain: 'yahoo.com',
    otherNames: ['Yahoo Mail'],
    supportedMethods: ['passkey', 'app', 'sms'],
    links: {
      twoStepHelp: 'https://help.yahoo.com/kb/SLN5013.html',
      passkeyHelp: 'https://help.yahoo.com/kb/SLN35635.html',
      changePassword: 'https://login.yahoo.com/account/change-password',
    },
    menuPath: ['Security', '2-step verification'],
    methodNotes: {
      app: 'Yahoo asks for two ways to recover your account first.',
    },
  },
  {
    name: 'AOL',
    domain: 'aol.com',
    otherNames: ['AOL Mail'],
    supportedMethods: ['passkey', 'app', 'sms'],
    isPasskeySecondStep: true,
    links: {
      twoStepHelp:
        'https://help.aol.com/articles/2-step-verification-stronger-than-your-password-alone',
      passkeyHelp:
        'https://help.aol.com/articles/2-step-verification-stronger-than-your-password-alone',
      changePassword: 'https://login.aol.com/account/change-password',
    },
  },
];
