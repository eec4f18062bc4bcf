import type {Article} from '../article.js';

export const SCAM_RECOVERY_ARTICLES: readonly Article[] = [
  {
    id: 'after-clicking-link',
    title: 'You clicked a suspicious link',
    questions: [
      'I clicked a link in a scam text but did not enter anything',
      'I accidentally opened a phishing email, am I hacked',
      'I scanned a sketchy qr code',
      'I opened an attachment from someone I do not know',
      'can I get a virus just from clicking a link',
    ],
    keywords:
      'clicked link opened tapped attachment pdf qr accidentally phishing',
    opening:
      'If you only opened the page or message, you are most likely fine. The harm in phishing usually comes from typing something in, or running a download.',
    steps: [
      'Close the page and enter nothing.',
      'Delete anything that downloaded. If you opened it, run a malware scan.',
      'Update your device and browser.',
      'If you typed a password, change your password now and turn on two-factor sign-in.',
      'If you typed card details, call your bank for a new card.',
      'Report the message and delete it. Forward texts to 7726.',
    ],
  },
  {
    id: 'after-entering-password',
    title: 'You typed your password into a fake site',
    questions: [
      'I entered my login on a phishing page',
      'I fell for a fake email and gave them my password',
      'I signed in and then realized the site was fake',
    ],
    keywords: 'entered typed gave password login fake phishing page fell',
    opening:
      'Act now, and you may well be ahead of them. Assume the phishing site has that password.',
    steps: [
      'Go to the real site or app yourself and change your password.',
      'Sign out of all other devices, and turn on two-factor sign-in.',
      'Check the recovery email and phone, forwarding rules and recent activity.',
      'Change it anywhere you reused the same password.',
      'For a bank account, call the fraud department. For a work account, tell IT right away.',
    ],
  },
  {
    id: 'after-giving-card',
    title: 'You gave a scammer your card or bank details',
    questions: [
      'I put my credit card number into a scam website',
      'I gave my debit card details to a caller',
      'a scammer has my account and routing number',
      'what can someone do with my bank account number',
    ],
    keywords: 'gave entered card details cvv routing account number scammer',
    opening:
      'Call your bank now, even if nothing has been charged. A card number can be used weeks later, and an account and routing number allow withdrawals and fake checks.',
    steps: [
      "Lock the card in the bank's app, and call the number on the back.",
      'Ask to cancel it and get a new card, or a new account number.',
      'Dispute any unauthorized charges, and turn on transaction alerts.',
      'Change any password you also entered.',
      'Expect calls that pretend to be your bank. Hang up and call back yourself.',
    ],
  },
  {
    id: 'after-giving-personal-details',
    title: 'A scammer has your name, address or number',
    questions: [
      'I gave a scammer my name, address and phone number',
      'I filled in a fake survey with my birthday and email',
      'how did the scammer get my personal information',
      'what can they do with the info I gave them',
    ],
    keywords:
      'gave scammer name address birthday personal info filled form survey knows',
    opening:
      'Your name, address, phone and birthday are mostly public already, through breaches and data brokers. On their own they mainly bring more spam and phishing.',
    steps: [
      'Stop contact and block them.',
      'Be wary of follow-up calls and messages that quote those details.',
      'Turn on two-factor sign-in for email and banking, and set a PIN with your phone carrier.',
      'If you also gave a Social Security number or ID, freeze your credit and go to identitytheft.gov.',
      'If you gave a card or password, call your bank or change the password now.',
    ],
  },
  {
    id: 'after-paying-gift-card',
    title: 'You paid a scammer with gift cards',
    questions: [
      'I bought gift cards and gave the numbers to a scammer',
      'can I get my money back from a gift card scam',
      'someone wants to be paid in apple or google play cards',
      'my gift card was already empty when I tried to use it',
    ],
    keywords: 'giftcard itunes steam play prepaid vanilla scratched',
    opening:
      'Only scammers demand gift cards as payment. If you paid, act quickly. A refund is not certain, but money still on the card can sometimes be frozen.',
    steps: [
      'Keep the card and the store receipt.',
      'Call the gift card company that issued the card, using the number on the back. Say it was used in a scam, and ask the issuer for a refund.',
      "Stop contact with the scammer, and don't buy more.",
      'Report it to the FTC at reportfraud.ftc.gov, and to your local police.',
      'Ignore anyone who offers to recover the money for a fee.',
    ],
  },
  {
    id: 'after-sending-money',
    title: 'You sent money to a scammer',
    questions: [
      'I got scammed, what do I do now',
      'I sent money by zelle, venmo or cash app to a scammer, can I get it back',
      'I wired money and realized it was fraud',
      'I paid with a bitcoin atm or western union',
      'my bank denied my claim because I authorized the payment',
    ],
    keywords:
      'scammed sent paid lost money back refund zelle venmo cashapp wire western union reverse',
    opening:
      'Act today and always ask for a reversal. A refund is not guaranteed, especially for a payment you sent yourself, but speed helps.',
    steps: [
      "Card or bank transfer: call your bank's fraud department to dispute it. For a wire, ask for a recall.",
      'Zelle, Venmo, Cash App or PayPal: report it in the app and to the linked bank.',
      'Western Union, MoneyGram or crypto: contact the company. Crypto is usually irreversible.',
      'Cash by mail: ask postal inspectors at 877-876-2455 to intercept it.',
      'Keep all records. Report it at reportfraud.ftc.gov, at ic3.gov and to the police.',
      'If the bank refuses, appeal in writing and complain to the CFPB at consumerfinance.gov/complaint.',
      'Send nothing more, and ignore recovery scams that promise your money back for a fee.',
    ],
  },
  {
    id: 'scam-reporting',
    title: 'Where to report a scam',
    questions: [
      'where do I report a scam or a scammer',
      'how do I report a phishing email or fake website',
      'will the police do anything about online fraud',
      'can a scammer be traced or caught',
    ],
    keywords:
      'report reporting authorities police ftc fbi complaint trace caught',
    opening:
      'You may not hear back, but reports help shut scams down and give your bank a record. Leave tracing the scammer to law enforcement.',
    steps: [
      'If money is involved, call your bank first.',
      'Report any scam to the FTC at reportfraud.ftc.gov, and online losses to the FBI at ic3.gov.',
      'Forward texts to 7726 and phishing emails to reportphishing@apwg.org.',
      'Report the account or listing to the platform, and tell the company being impersonated.',
      'For misuse of your identity, use identitytheft.gov. File a police report if you lost money.',
    ],
  },
  {
    id: 'scam-protecting-relative',
    title: 'Helping a relative who is being scammed',
    questions: [
      'my elderly father keeps falling for scams, how do I protect him',
      'my mom will not believe me that it is a scam',
      'how do I convince my grandmother to stop sending money',
      'how can I keep my parents safe online',
    ],
    keywords:
      'elderly senior aging dementia parent convince believe protect falling keeps',
    opening:
      'Shame and argument push people closer to the scammer. Stay on their side, and ask questions without blame.',
    steps: [
      'Read about the same scam together, and agree to talk before any money is sent.',
      "Tell their bank's fraud department. With their consent, add a trusted contact and account alerts.",
      'Silence unknown callers on their phone, turn on two-factor sign-in and help them freeze their credit.',
      'Call the National Elder Fraud Hotline at 833-372-8311, or the AARP helpline at 877-908-3360.',
      'Report losses at reportfraud.ftc.gov. If they cannot protect themselves, ask Adult Protective Services or a lawyer about a power of attorney.',
    ],
  },
];
