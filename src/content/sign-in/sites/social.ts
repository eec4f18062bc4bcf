import type {SignInSiteEntry} from '../types';

export const SOCIAL_SITES: readonly SignInSiteEntry[] = [
  {
    name: 'Facebook',
    domain: 'facebook.com',
    otherNames: ['Messenger'],
    supportedMethods: ['passkey', 'app', 'sms'],
    links: {
      securitySettings: 'https://www.facebook.com/settings',
      twoStepHelp: 'https://www.facebook.com/help/148233965247823',
      passkeyHelp: 'https://www.facebook.com/help/1181045243159511',
      changePassword:
        'https://accountscenter.facebook.com/password_and_security/password/change',
    },
    menuPath: [
      'Settings',
      'Accounts Center',
      'Password and security',
      'Two-factor authentication',
    ],
    methodNotes: {passkey: 'Do this in the Facebook phone app.'},
  },
  {
    name: 'Instagram',
    domain: 'instagram.com',
    otherNames: ['Threads'],
    supportedMethods: ['app', 'sms'],
    links: {
      twoStepHelp: 'https://help.instagram.com/566810106808145',
      changePassword:
        'https://accountscenter.instagram.com/password_and_security/password/change/',
    },
    menuPath: [
      'Settings',
      'Accounts Center',
      'Password and security',
      'Two-factor authentication',
    ],
  },
  {
    name: 'WhatsApp',
    domain: 'whatsapp.com',
    supportedMethods: ['passkey', 'sms'],
    links: {
      twoStepHelp: 'https://www.whatsapp.com/faq/en/general/26000021',
      passkeyHelp: 'https://faq.whatsapp.com/1850567238795036/',
    },
    menuPath: ['Settings', 'Account', 'Two-step verification'],
    passkeyMenuPath: ['Settings', 'Account', 'Passkeys'],
    customSteps: {
      sms: [
        {
          text: 'Open WhatsApp. It already texts you a code when you set up a new phone.',
        },
        {
          text: 'Look for Settings, then Account, then Two-step verification.',
          link: {
            label: 'Open WhatsApp help',
            url: 'https://www.whatsapp.com/faq/en/general/26000021',
          },
        },
        {
          text: 'Turn it on. You may be asked to choose a PIN and add an email address. Never share the PIN or a code.',
        },
      ],
    },
  },
  {
    name: 'TikTok',
    domain: 'tiktok.com',
    supportedMethods: ['passkey', 'app', 'sms'],
    links: {
      twoStepHelp:
        'https://support.tiktok.com/en/safety-hc/account-and-user-safety/account-safety',
      passkeyHelp:
        'https://support.tiktok.com/en/log-in-troubleshoot/log-in/log-in-with-a-passkey',
      changePassword: 'https://www.tiktok.com/login/email/forget-password',
    },
    menuPath: [
      'Settings and privacy',
      'Security & permissions',
      '2-step verification',
    ],
  },
  {
    name: 'X',
    domain: 'x.com',
    otherNames: ['Twitter'],
    supportedMethods: ['passkey', 'app', 'sms'],
    links: {
      twoStepHelp:
        'https://help.x.com/en/managing-your-account/two-factor-authentication',
      passkeyHelp:
        'https://help.x.com/managing-your-account/how-to-use-passkey',
      changePassword: 'https://x.com/settings/password',
    },
    menuPath: [
      'Settings and privacy',
      'Security and account access',
      'Security',
      'Two-factor authentication',
    ],
    methodNotes: {sms: 'Text codes need a paid X Premium plan.'},
  },
  {
    name: 'Snapchat',
    domain: 'snapchat.com',
    supportedMethods: ['passkey', 'app', 'sms'],
    links: {
      twoStepHelp: 'https://help.snapchat.com/hc/sections/5685887734676',
      passkeyHelp: 'https://help.snapchat.com/hc/articles/27317385968532',
      changePassword: 'https://accounts.snapchat.com/accounts/change_password',
    },
    menuPath: ['Settings', 'Two-Factor Authentication'],
  },
  {
    name: 'LinkedIn',
    domain: 'linkedin.com',
    supportedMethods: ['passkey', 'app', 'sms'],
    links: {
      twoStepHelp: 'https://www.linkedin.com/help/linkedin/answer/544',
      passkeyHelp: 'https://www.linkedin.com/help/linkedin/answer/a1621596',
      changePassword: 'https://www.linkedin.com/psettings/change-password',
    },
    menuPath: [
      'Settings & Privacy',
      'Sign in & security',
      'Two-step verification',
    ],
  },
  {
    name: 'Reddit',
    domain: 'reddit.com',
    supportedMethods: ['passkey', 'app'],
    links: {
      securitySettings: 'https://www.reddit.com/settings/',
      twoStepHelp: 'https://www.reddithelp.com/hc/en-us/articles/360043470031',
      passkeyHelp: 'https://support.reddithelp.com/hc/articles/49063461551252',
      changePassword: 'https://www.reddit.com/settings/',
    },
    menuPath: [
      'Settings',
      'Account (or Safety & Privacy)',
      'Two-factor authentication',
    ],
  },
  {
    name: 'Pinterest',
    domain: 'pinterest.com',
    supportedMethods: ['sms'],
    links: {
      twoStepHelp:
        'https://help.pinterest.com/en/articles/two-factor-authentication',
      changePassword: 'https://www.pinterest.com/settings/account-settings',
    },
  },
  {
    name: 'Discord',
    domain: 'discord.com',
    supportedMethods: ['passkey', 'app', 'sms'],
    links: {
      securitySettings: 'https://discord.com/settings/account',
      twoStepHelp: 'https://support.discord.com/hc/en-us/articles/219576828',
      passkeyHelp: 'https://support.discord.com/hc/articles/25966860846231',
      changePassword: 'https://discord.com/settings/account',
    },
    menuPath: ['User Settings', 'My Account', 'Enable Two-Factor Auth'],
  },
];
