import type {SignInSiteEntry} from '../types';

export const ENTERTAINMENT_SITES: readonly SignInSiteEntry[] = [
  {
    name: 'Netflix',
    domain: 'netflix.com',
    supportedMethods: [],
    links: {changePassword: 'https://www.netflix.com/password'},
  },
  {
    name: 'Spotify',
    domain: 'spotify.com',
    supportedMethods: [],
    links: {changePassword: 'https://www.spotify.com/account/change-password/'},
  },
  {
    name: 'Disney+',
    domain: 'disneyplus.com',
    otherNames: ['Disney Plus', 'Disney', 'Hulu', 'ESPN'],
    supportedMethods: [],
    links: {changePassword: 'https://my.disney.com/edit/password'},
  },
  {
    name: 'Twitch',
    domain: 'twitch.tv',
    supportedMethods: ['app', 'sms'],
    links: {
      securitySettings: 'https://www.twitch.tv/settings/security',
      twoStepHelp: 'https://help.twitch.tv/s/article/two-factor-authentication',
      changePassword: 'https://www.twitch.tv/settings/security',
    },
    methodNotes: {app: 'Twitch also asks for a mobile number.'},
  },
  {
    name: 'Steam',
    domain: 'steampowered.com',
    supportedMethods: ['app'],
    links: {
      twoStepHelp:
        'https://help.steampowered.com/en/faqs/view/06B0-26E6-2CF8-254C',
      changePassword:
        'https://help.steampowered.com/en/wizard/HelpChangePassword?redir=store/account/',
    },
    customSteps: {
      app: [
        {
          text: "Install Steam's own phone app and sign in. It takes the place of an authenticator app.",
        },
        {
          text: 'Look for Steam Guard and add the authenticator. Steam asks for a phone number as a backup.',
          link: {
            label: 'Open Steam help',
            url: 'https://help.steampowered.com/en/faqs/view/06B0-26E6-2CF8-254C',
          },
        },
        {
          text: 'If you are shown a recovery code, write it down and keep it at home.',
        },
      ],
    },
  },
  {
    name: 'PlayStation',
    domain: 'playstation.com',
    otherNames: ['PSN', 'Sony'],
    supportedMethods: ['passkey', 'app', 'sms'],
    links: {
      securitySettings:
        'https://id.sonyentertainmentnetwork.com/id/management/#/p/security',
      twoStepHelp: 'https://www.playstation.com/support/account/2sv-psn-login/',
      passkeyHelp: 'https://www.playstation.com/passkey/',
      changePassword:
        'https://id.sonyentertainmentnetwork.com/id/management/#/p/security',
    },
  },
  {
    name: 'Nintendo',
    domain: 'nintendo.com',
    supportedMethods: ['passkey', 'app'],
    links: {
      twoStepHelp:
        'https://en-americas-support.nintendo.com/app/answers/detail/a_id/27496',
      passkeyHelp:
        'https://en-americas-support.nintendo.com/app/answers/detail/a_id/62531',
      changePassword: 'https://accounts.nintendo.com/password/edit',
    },
    methodNotes: {app: "Child and supervised accounts can't use it."},
  },
  {
    name: 'Epic Games',
    domain: 'epicgames.com',
    otherNames: ['Fortnite'],
    supportedMethods: ['app', 'sms'],
    links: {
      securitySettings: 'https://www.epicgames.com/account/password',
      twoStepHelp: 'https://www.epicgames.com/help/c74/c112/a3218',
      changePassword: 'https://www.epicgames.com/account/password',
    },
    menuPath: ['Account', 'Password & Security', 'Two-Factor Authentication'],
  },
  {
    name: 'Roblox',
    domain: 'roblox.com',
    supportedMethods: ['passkey', 'app'],
    links: {
      twoStepHelp: 'https://en.help.roblox.com/hc/en-us/articles/212459863',
      passkeyHelp: 'https://en.help.roblox.com/hc/articles/20669991483156',
      changePassword: 'https://www.roblox.com/my/account#!/info',
    },
  },
];
