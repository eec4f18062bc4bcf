import type {Article} from '../article.js';

export const HACKED_ACCOUNT_ARTICLES: readonly Article[] = [
  {
    id: 'hacked-first-steps',
    title: 'Someone got into your account',
    questions: [
      'someone got into my account, what do I do',
      'I think I have been hacked',
      'the hacker changed my password and email and I am locked out',
      'how do I kick a hacker out of my account',
      'how can I tell if someone else is using my account',
    ],
    keywords: 'hack account compromised takeover recover changed',
    opening:
      'Work from a device you trust. Secure your email first, because it can reset everything else.',
    steps: [
      'Change the password to a unique one. If you are locked out, use "Forgot password" or the official account recovery page.',
      'Look for an email about the change. It often has a way to undo it.',
      'Sign out of all other devices, and turn on two-factor sign-in.',
      'Check recent activity, the recovery email and phone, and connected apps.',
      'Change the password anywhere you reused it.',
      'Dispute unauthorized purchases, and warn your contacts.',
      "Contact only the site's own support. People who offer recovery for a fee are scammers.",
    ],
  },
  {
    id: 'hacked-email',
    title: 'Your email was hacked',
    questions: [
      'my gmail was hacked and I cannot get back in',
      'someone has access to my email account',
      'my contacts are getting spam from my email',
      'emails are disappearing or being forwarded',
      'the hacker changed my recovery phone on my outlook or yahoo',
    ],
    keywords:
      'hack email gmail google outlook hotmail yahoo inbox forwarding contacts recovery',
    opening: 'Your email can reset your other accounts, so deal with it today.',
    steps: [
      "If you are locked out, use the provider's account recovery from a device and place you normally use. Try g.co/recover, account.live.com/acsr or login.yahoo.com/forgot.",
      'Change your password to a unique one, and sign out of all other devices.',
      'Remove forwarding rules, filters, app passwords and connected apps that you did not add.',
      'Check the recovery phone and email, then turn on two-factor sign-in.',
      'Look in Sent and Trash for password resets, and secure those accounts.',
      "Warn your contacts. If you can't get it back, move your bank and other accounts to a new address.",
    ],
  },
  {
    id: 'hacked-social-media',
    title: 'Your social media was hacked',
    questions: [
      'my facebook was hacked and they changed the email',
      'I cannot get back into my instagram',
      'someone is posting and messaging my friends from my account',
      'my snapchat, tiktok or twitter got taken over',
      'my whatsapp was stolen',
    ],
    keywords:
      'hack facebook instagram snapchat tiktok twitter whatsapp discord posting',
    opening:
      "Use only the platform's own account recovery, from a device you have used before. Anyone who offers to get it back for a fee is a scammer.",
    steps: [
      'Go to facebook.com/hacked or instagram.com/hacked. Elsewhere, tap "Forgot password". For WhatsApp, register your number again.',
      'Look for an email saying your details changed, and use it to undo the change.',
      'You may be asked for ID or a video selfie.',
      'Once in, change your password, log out other devices and remove unknown linked accounts.',
      'Turn on two-factor sign-in, and secure your email too.',
      'Warn your friends not to send money or codes.',
    ],
  },
  {
    id: 'hacked-shopping-or-gaming',
    title: 'A shopping, streaming or game account was hacked',
    questions: [
      'someone ordered things on my amazon account',
      'a stranger is using my netflix or spotify',
      'my steam or playstation account was stolen',
      'my airline miles or rewards points were taken',
      'someone got into my uber or doordash',
    ],
    keywords:
      'hack amazon ebay walmart netflix spotify hulu steam playstation xbox roblox minecraft epic uber doordash miles rewards orders',
    opening:
      'These accounts are usually taken with a password that was reused and leaked in a breach.',
    steps: [
      'Change your password to a unique one, and sign out of all devices.',
      "If you are locked out, contact the company's official support. Old receipts help prove the account is yours.",
      'Cancel unknown orders, and remove strange addresses, profiles and saved cards.',
      'Ask the company to refund unauthorized purchases. Dispute them with your bank if it will not, though some services then close the account.',
      'Turn on two-factor sign-in, and secure your email too.',
    ],
  },
  {
    id: 'hacked-apple-account',
    title: 'Your Apple Account was hacked',
    questions: [
      'someone got into my icloud',
      'my apple id password was changed and it was not me',
      'there is a device I do not recognize on my apple id',
    ],
    keywords: 'hack apple icloud id device trusted',
    opening:
      'Your Apple Account can hold your photos, messages, passwords and location, so secure it right away.',
    steps: [
      'Change your password in Settings or at account.apple.com. If you are locked out, start account recovery at iforgot.apple.com.',
      "Remove devices you don't recognize from the device list.",
      'Check the trusted phone numbers and email addresses, and make sure two-factor sign-in is on.',
      'Review your purchases, and report unauthorized ones to Apple.',
      'Never give a code to a caller who claims to be from Apple.',
    ],
  },
  {
    id: 'hacked-bank-account',
    title: 'Money was taken from your bank or payment account',
    questions: [
      'my bank account was hacked and money is missing',
      'someone transferred money out of my savings',
      'my paypal or cash app was hacked',
      'there are withdrawals I did not make, will I get my money back',
      'the bank denied my fraud claim',
    ],
    keywords:
      'bank checking savings hack drained withdrawal transfer unauthorized missing paypal venmo claim',
    opening:
      'Call now. Federal rules, known as Regulation E, limit your loss from unauthorized electronic transfers if you report them within 60 days of the statement.',
    steps: [
      "Call the bank's fraud department on the number on your card, or use the payment app's official support.",
      'Dispute each transaction, and confirm it in writing. Ask about provisional credit.',
      'Ask for a new card or account number.',
      'From a device you trust, change your bank and email passwords, and turn on two-factor sign-in.',
      'File a police report and keep your records.',
      'If the claim is denied, ask for the evidence, appeal, and complain to the CFPB at consumerfinance.gov/complaint.',
    ],
  },
  {
    id: 'hacked-repeatedly',
    title: 'You keep getting hacked',
    questions: [
      'why do my accounts keep getting hacked',
      'I changed my password but they got back in again',
      'several of my accounts were hacked one after another',
    ],
    keywords: 'hack keep again repeatedly multiple several constantly',
    opening:
      'There is usually one cause behind it: a reused password, someone inside your email, or malware on a device.',
    steps: [
      'From a different device, secure your email first. Check its forwarding rules and recovery details.',
      'Give every account a unique password, using a password manager.',
      'Sign out of all devices on each account, and remove unknown connected apps.',
      'Turn on two-factor sign-in or a passkey.',
      "Scan your computer for malware and remove browser extensions you don't know. If it continues, reinstall the system.",
    ],
  },
  {
    id: 'hacked-attempts',
    title: 'Codes, reset emails or sign-in alerts you did not ask for',
    questions: [
      'I keep getting verification codes I did not request',
      'I got a password reset email that I never asked for',
      'someone keeps trying to log in to my account from another country',
      'I see lots of unsuccessful sign in attempts',
      'I got an alert about a new login from a place I have never been',
      'my phone keeps asking me to approve a sign in',
    ],
    keywords:
      'attempt trying unrequested request reset code login alert unusual country russia china approve prompt',
    opening:
      "Someone may be trying your account, or may have mistyped their own details. Failed attempts are common and don't mean they got in. An unexpected sign-in code or prompt can mean they know your password.",
    steps: [
      "Don't click links in the message, approve a prompt or share a code.",
      'Open the site yourself and review recent activity. Locations are only approximate.',
      "If a sign-in succeeded or got as far as a code, change your password and sign out devices you don't know.",
      'Use a unique password, and turn on two-factor sign-in or a passkey.',
      'Secure your email in the same way. After that, you can ignore failed attempts.',
    ],
  },
  {
    id: 'hacked-impersonation',
    title: 'A fake profile or account uses your details',
    questions: [
      'someone made a fake profile with my name and pictures',
      'my friends are getting requests from a copy of my account',
      'someone signed up for an account using my email address',
    ],
    keywords:
      'fake profile impersonating pretending duplicate copy pictures signed registered using',
    opening:
      "Copying your name and photos, or typing your email into a sign-up form, doesn't need any access to your accounts. It usually doesn't mean you were hacked.",
    steps: [
      'Take screenshots, then report the profile to the platform for impersonation. Ask friends to report it too.',
      'Warn your contacts not to accept requests or send money.',
      "If an account was made with your email, don't confirm it. Ask the site to remove your address.",
      'Limit who can see your photos and friends list.',
      'To be safe, change your password and turn on two-factor sign-in.',
    ],
  },
  {
    id: 'account-forgot-password',
    title: 'You forgot a password',
    questions: [
      'I forgot my password and cannot get into my account',
      'how do I recover my old email account without the recovery phone',
      'how do I reset or change my password',
      'how do I get into my own account or phone when I am locked out',
    ],
    keywords: 'forgot forgotten password passcode reset recover own locked',
    opening:
      "Use the service's own account recovery. Nobody else can get you in, whatever they charge.",
    steps: [
      "Look in your password manager, or your browser's or phone's saved passwords.",
      'Go to the site yourself and choose "Forgot password", on a device and network you have used before.',
      'If the recovery email or phone is out of date, choose "Try another way" or contact official support.',
      "For a forgotten phone passcode, follow the maker's steps. They usually erase the phone, which you then restore from a backup.",
      'Once in, save a new, unique password and update your recovery details.',
    ],
  },
];
