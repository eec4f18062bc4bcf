import type {Article} from '../article.js';

export const PHONE_ARTICLES: readonly Article[] = [
  {
    id: 'phone-lost',
    title: 'Your phone was lost or stolen',
    questions: [
      'my phone was stolen, what do I do',
      'I lost my phone and it has all my accounts on it',
      'can a thief get my data if the phone is locked',
      'how do I find or erase my missing phone',
      'my laptop or tablet was stolen',
      'find my shows my stolen phone at an address',
    ],
    keywords:
      'phone lost stolen missing thief pickpocket findmy locate erase imei left laptop',
    opening:
      'A device with a screen lock is hard to get into, but act quickly.',
    steps: [
      'Use Find My at icloud.com/find, or android.com/find, to mark it as lost and lock it.',
      'Call your carrier to suspend the SIM and block the phone by its IMEI number.',
      'Change your Apple or Google password, then email and banking.',
      'Tell your bank about cards in the phone wallet.',
      "File a police report. Don't confront a thief yourself.",
      "If it won't come back, erase it remotely. Don't remove it from your account, which would turn off Activation Lock.",
      'Texts saying it was found are usually phishing.',
    ],
  },
  {
    id: 'phone-stolen-with-passcode',
    title: 'A thief has your phone and its passcode',
    questions: [
      'my phone was snatched while it was unlocked',
      'the thief knew my passcode and changed my apple id password',
      'they stole my phone and took money from my banking apps',
      'I cannot sign in to find my because the code goes to the stolen phone',
    ],
    keywords: 'phone stolen thief passcode unlocked snatched mugged robbed',
    opening:
      'With an unlocked phone, a thief can reach your money and accounts. Borrow a device and start now.',
    steps: [
      'Mark it as lost with Find My at icloud.com/find, or at android.com/lock. Neither needs a text code.',
      'Call your carrier to suspend the SIM and move your number to a new one.',
      'Call your banks and payment apps. Lock cards and dispute unauthorized transfers.',
      'Change your Apple or Google password. If you are locked out, use iforgot.apple.com or g.co/recover.',
      'Change your email password and others saved on the phone.',
      'File a police report, and freeze your credit.',
    ],
  },
  {
    id: 'phone-thief-messages',
    title: 'Messages about your stolen phone',
    questions: [
      'I got a text saying my lost iphone was found with a link to sign in',
      'someone who has my stolen phone wants me to remove it from find my',
      'my stolen phone is in china and they are threatening to sell my data',
      'should I remove the stolen device from my icloud account',
    ],
    keywords:
      'stolen iphone found located remove findmy icloud activation china texting threat',
    opening:
      "These are phishing messages and bluffs from the thieves. Activation Lock makes the phone hard to resell, so they need you to turn it off. If they could get in, they wouldn't be asking.",
    steps: [
      "Don't remove the phone from Find My or your account.",
      "Don't click links, reply, or give your passcode or password.",
      'Check it yourself at icloud.com/find. You can erase it there and still keep it on your account.',
      'Block the senders, tap Report Junk and forward texts to 7726.',
      'If you entered your password, change it now.',
    ],
  },
  {
    id: 'phone-theft-preparation',
    title: 'Protecting your phone before it goes missing',
    questions: [
      'how do I protect my phone in case it gets stolen',
      'what is stolen device protection',
      'is face id or a fingerprint safer than a pin',
      'is it safe to use banking apps and apple pay on my phone',
    ],
    keywords:
      'phone protect prepare case theft protection screen lock passcode biometric before',
    opening:
      'A few settings make a stolen phone a nuisance instead of a disaster.',
    steps: [
      'Use a passcode of six or more digits, and unlock with your face or fingerprint in public.',
      'Turn on Find My, and Stolen Device Protection on iPhone or Theft Protection on Android.',
      'Hide message previews on the lock screen, and require a separate unlock for banking apps.',
      'Turn on automatic backups.',
      'Keep backup codes and your main passwords somewhere other than the phone.',
    ],
  },
  {
    id: 'sim-swap-response',
    title: 'Your phone number was taken over',
    questions: [
      'I think I got sim swapped',
      'my phone suddenly says no service or sos only and I am getting password resets',
      'someone ported my number to another carrier',
      'I got a text that my sim was changed and I did not do it',
      'someone cloned my phone or sim card',
      'someone else is receiving my calls and texts',
    ],
    keywords:
      'simswap sim cloned ported number carrier service sos stolen transferred',
    opening:
      'In a SIM swap, someone moves your number to their phone to receive your sign-in codes. Act right away.',
    steps: [
      'Call your carrier from another phone, or visit a store with ID. Have it restore your number on a new SIM and turn off any call forwarding.',
      'Set a new account PIN, turn on number lock and remove unknown authorized users.',
      'Call your bank, and check for transfers.',
      'Change your email and banking passwords, and switch from text codes to an authenticator app.',
      'Freeze your credit, and report it at identitytheft.gov and to the police.',
      'If your service still works, the cause is more likely a shared account or spyware. Sign out unknown devices.',
    ],
  },
  {
    id: 'sim-swap-prevention',
    title: 'Preventing a SIM swap',
    questions: [
      'what is a sim swap and how does it work',
      'how do I protect myself from sim swapping',
      'does an esim or a sim pin stop sim swaps',
      'how do I lock my number so nobody can port it',
    ],
    keywords:
      'simswap sim prevent protect esim port pin carrier verizon tmobile att lock',
    opening:
      "In a SIM swap, a thief talks your carrier into moving your number to their phone. An eSIM, or the SIM PIN in your phone's settings, generally does not stop it. The protection is set with your carrier.",
    steps: [
      'Turn on the free lock: SIM Protection and Number Lock at Verizon, Wireless Account Lock at AT&T, or SIM Protection and port-out protection at T-Mobile.',
      'Set an account PIN and a unique password with the carrier.',
      'Use an authenticator app or passkey instead of text codes where you can.',
      'Never give a code or transfer PIN to a caller.',
      'If your phone suddenly loses service, call your carrier at once.',
    ],
  },
  {
    id: 'sim-swap-text-codes',
    title: 'Are text message codes safe enough?',
    questions: [
      'is sms two factor safe',
      'is an authenticator app better than text codes',
      'my bank only offers codes by text or email',
      'which kind of two factor is the most secure',
      'should I use a google voice number for 2fa',
    ],
    keywords: 'text 2fa code only better weak insecure simswap versus safer',
    opening:
      'Text codes are much better than no second step. They can be stolen through a SIM swap or phishing, so an authenticator app is stronger. A passkey or security key is the strongest.',
    steps: [
      'If text codes are the only choice, keep them on.',
      "Turn on your carrier's number lock or SIM protection, and set an account PIN.",
      'Where a stronger method is offered, add it, save the backup codes, then remove text codes.',
      'Use a unique password, and never read a code to anyone.',
    ],
  },
  {
    id: 'phone-number-change',
    title: 'Changing or inheriting a phone number',
    questions: [
      'I am changing my phone number, what happens to my accounts',
      'someone else has my old number now, can they get into my accounts',
      "my new number gets the previous owner's codes and calls",
    ],
    keywords: 'number changing old new recycled previous owner reassigned',
    opening:
      'Carriers reuse numbers, so whoever gets your old one can receive your codes.',
    steps: [
      'Before you give up a number, update it with your email, bank and social accounts.',
      'Switch to an authenticator app or passkey, and save the backup codes.',
      "If it is already gone, sign in another way and remove it, or use the site's account recovery.",
      "If you get someone else's codes, ignore them and don't pass them on.",
    ],
  },
];
