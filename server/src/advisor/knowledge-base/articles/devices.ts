import type {Article} from '../article.js';

export const DEVICE_ARTICLES: readonly Article[] = [
  {
    id: 'device-spying',
    title: 'Someone you know may be spying on you',
    questions: [
      'I think my ex is reading my messages and tracking my location',
      'how do I find spyware on my phone',
      'someone knows things from my private conversations',
      'is my roommate monitoring my computer',
      'my ex still has my passwords',
      'how do I check for a hidden tracker or airtag',
    ],
    keywords:
      'spy stalkerware tracking monitoring watching reading keylogger private knows ex airtag location',
    opening:
      'Most often the person knows a password or is still signed in to your account. Spyware, also called stalkerware, is less common but possible. If they could hurt you, plan first, because they may notice changes. The National Domestic Violence Hotline is 800-799-7233.',
    steps: [
      'Use a different device that they have never touched, and save any evidence.',
      'Change your passwords, sign out other devices and turn on two-factor sign-in.',
      'Check location sharing, linked devices and email forwarding. On iPhone, run Safety Check.',
      'Look through installed programs for remote access or monitoring apps, and run a scan.',
      "Change your screen lock, and take your phone's unknown-tracker alerts seriously.",
      'A factory reset removes most spyware. You can also report it to the police.',
    ],
  },
  {
    id: 'device-malware',
    title: 'Your computer may have malware',
    questions: [
      'I think my computer has a virus',
      'I downloaded and ran a suspicious file',
      'my mouse moved on its own, is my pc hacked',
      'my files are encrypted and there is a ransom note',
      'my browser keeps redirecting to strange sites',
    ],
    keywords:
      'malware computer infected trojan ransomware downloaded ran exe redirect mouse',
    opening: 'Stop using it for banking or email until it is clean.',
    steps: [
      'Disconnect it from the internet.',
      'From another device, change your important passwords and sign out all sessions.',
      "Run a full antivirus scan. Uninstall programs, extensions and remote access tools you don't know.",
      'If anything serious is found, back up your documents and reinstall the system.',
      "If files are held for ransom, don't pay. Check nomoreransom.org, and report it at ic3.gov.",
    ],
  },
  {
    id: 'device-phone-hacked',
    title: 'Is your phone hacked?',
    questions: [
      'how can I tell if my phone has been hacked',
      'my phone is acting strange and the battery drains fast',
      'can an iphone or android get a virus',
      'can someone watch me through my camera or listen to me',
      'will a factory reset get rid of a hacker',
    ],
    keywords:
      'phone hack malware acting weird camera microphone listening ads factory',
    opening:
      'An up-to-date phone is rarely hacked. Odd behavior usually comes from a bad app or a compromised account.',
    steps: [
      'Install updates and restart.',
      "Remove apps, profiles and device admin apps you don't know, since spyware can hide there. On Android, run a Play Protect scan.",
      'Review which apps can use the camera, microphone and location.',
      'Change your Apple or Google password, sign out unknown devices and turn on two-factor sign-in.',
      'If you are still worried, back up your photos and do a factory reset.',
    ],
  },
  {
    id: 'device-wifi-and-vpn',
    title: 'Public Wi-Fi, VPNs and your home network',
    questions: [
      'is public wifi safe for banking',
      'do I need a vpn',
      'how do I secure my home router',
      'I think someone is on my wifi',
      'someone has my ip address, what can they do',
    ],
    keywords: 'wifi vpn router network hotel airport ip public',
    opening:
      "Most sites and apps encrypt their traffic, so public Wi-Fi is usually fine. A VPN hides your browsing from the network, but doesn't stop scams or malware. An IP address reveals only your rough area.",
    steps: [
      "Don't click past browser security warnings, or install anything that a network asks for.",
      'If you are unsure of a network, use mobile data.',
      'At home, use WPA2 or WPA3 with a long password. Changing it removes unknown devices.',
      "Change the router's admin password, install its updates and turn off remote management.",
    ],
  },
  {
    id: 'security-basics',
    title: 'The basics of staying safe online',
    questions: [
      'how do I protect myself online',
      'what are the most important things to do for my security',
      'where should I start to secure my accounts',
      'do I need antivirus',
      'how can I avoid getting hacked',
    ],
    keywords:
      'basics protect secure safe online prevent avoid tips antivirus updates privacy',
    opening: 'A few habits prevent most problems. Take them one at a time.',
    steps: [
      'Use a unique password for every account, kept in a password manager.',
      'Turn on two-factor sign-in or a passkey, starting with your email.',
      'Freeze your credit. It is free.',
      'Turn on automatic updates and backups, and use a screen lock. Built-in antivirus is enough for most people.',
      'When a message asks for money, a password or a code, stop and contact the company yourself.',
    ],
  },
  {
    id: 'device-disposal',
    title: 'Old devices and old accounts',
    questions: [
      'how do I wipe my phone or laptop before I sell it',
      'is my data safe if I give my phone to a repair shop',
      'how do I find and delete old accounts I do not use',
    ],
    keywords:
      'wipe sell trade recycle dispose repair old unused accounts delete close',
    opening:
      'What you no longer use can still expose your data, so clear it out.',
    steps: [
      'Back up the device, and move your authenticator codes first.',
      'Sign out of your Apple, Google or Microsoft account, remove the SIM and do a factory reset.',
      "For a repair, use the phone's repair mode if it has one, and keep your passcode to yourself if you can.",
      'Find old accounts in your saved passwords, or search your inbox for "welcome".',
      'Remove saved cards and details, then delete the account.',
    ],
  },
];
