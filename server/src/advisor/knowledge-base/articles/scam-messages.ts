import type {Article} from '../article.js';

export const SCAM_MESSAGE_ARTICLES: readonly Article[] = [
  {
    id: 'scam-warning-signs',
    title: 'How to tell if something is a scam',
    questions: [
      'is this a scam',
      'how can I tell if an email or text is real or fake',
      'what is phishing and how do I spot it',
      'I got a message saying my account is suspended and I must verify it',
      'how do I check whether a link is safe before I click',
      'the email comes from the official address, can it still be fake',
    ],
    keywords:
      'scam phishing legit real fake suspicious spot tell signs suspended verify sender',
    opening:
      'Scams and phishing follow a pattern: contact you did not expect, pressure to act now, and a request for money, a password or a code. Logos, sender addresses and caller ID can all be spoofed.',
    steps: [
      "Slow down. Don't click links, open attachments, reply or call a number in the message.",
      'Contact the company directly, through its official app, its website or the number on your card.',
      'Look closely at the sender and the real link address. Watch for misspelled or extra words.',
      'Treat any request for gift cards, crypto or a wire transfer as a scam.',
      'Paste the message into Scam check for a second opinion.',
      'Report it, block the sender and delete it. Forward scam texts to 7726.',
    ],
  },
  {
    id: 'scam-verifying-a-message',
    title: 'Confirming that a message is real',
    questions: [
      'how do I verify that a message really came from the company',
      'is it safe to reply or tap the link',
      'how do I find the real customer service number',
    ],
    keywords: 'verify confirm genuine official customer service',
    opening:
      'A careful scam can look just like the real thing, so confirm anything important in a way that the sender does not control.',
    steps: [
      'Ask yourself whether you were expecting it.',
      'Open the official app, or type the web address yourself, instead of clicking a link.',
      'To call, use the number on your card or bill. Numbers in search ads can be fake.',
      'Never send a password, a code or money because a message asks.',
    ],
  },
  {
    id: 'scam-delivery-or-toll',
    title: 'Package, toll and ticket texts',
    questions: [
      'I got a text from usps saying my package cannot be delivered',
      'text says I have an unpaid toll and must pay today',
      'fedex wants a small redelivery or customs fee',
      'dmv text says my license will be suspended over a ticket',
    ],
    keywords:
      'usps ups fedex dhl package parcel delivery redelivery toll ezpass dmv ticket fee',
    opening:
      'An unexpected text about a package, toll or ticket, with a link to pay, is almost always phishing. The small fee is bait to get your card number.',
    steps: [
      "Don't click the link or reply.",
      'Check directly on the official website or app, with the tracking number from your own order.',
      'Forward the text to 7726, then tap Report Junk and delete it. Fake USPS messages can also go to spam@uspis.gov.',
      'If you entered a card, call your bank now for a new card and dispute any charges.',
    ],
  },
  {
    id: 'scam-verification-code',
    title: 'Someone asks for your verification code',
    questions: [
      'someone is asking me to send them the code I just received',
      'a buyer wants a six digit code to prove I am real',
      'a stranger says their code was sent to my number by mistake',
      'I gave a scammer the google voice code',
      'I read the code out to a caller, what now',
    ],
    keywords:
      'code verification digit asking send gave read google voice prove',
    opening:
      'Never share a verification code. The person asking is trying to get into your account, or to open one, such as Google Voice, with your number. No real bank, buyer or friend needs it.',
    steps: [
      "Don't give the code. Stop replying and block them.",
      'Read the message with the code to see which account it is for.',
      'If you already shared it, change your password there, sign out other devices, and check the recovery email and phone.',
      'If it was from a bank, call the number on your card right away.',
      'If it was from Google Voice, search Google Voice Help for how to reclaim your number.',
    ],
  },
  {
    id: 'scam-bluff-blackmail-email',
    title: 'An email claims to have hacked you and demands payment',
    questions: [
      'I got an email saying they hacked my webcam and want bitcoin',
      'a threatening email knows my password',
      'email says they installed pegasus and recorded me watching porn',
      'blackmail email was sent from my own address and has a picture of my house',
    ],
    keywords:
      'email blackmail bitcoin webcam porn adult pegasus ransom demand threat password hours',
    opening:
      "Don't pay. This is a mass-mailed bluff, known as a sextortion email, and there is almost certainly no video. The password, phone number or address came from an old data breach, and the sender address can be spoofed.",
    steps: [
      "Don't reply or open attachments.",
      'If you still use that password anywhere, change it now.',
      'Turn on two-factor sign-in for your email, and look over recent sign-ins.',
      'Mark it as spam and ignore any follow-ups.',
      'You can report it to the FBI at ic3.gov.',
    ],
  },
  {
    id: 'scam-fake-invoice',
    title: 'A bill or receipt for something you did not buy',
    questions: [
      'I got an invoice for a norton or geek squad renewal I never ordered',
      'paypal email says I was charged and to call this number to cancel',
      'amazon called about an iphone order I did not make',
      'they say they refunded too much and I have to send it back',
    ],
    keywords:
      'invoice receipt renewal subscription refund norton mcafee geek squad order confirmation',
    opening:
      'This is usually a refund scam. There is no charge. They want you to call, then they ask for remote access or claim they refunded too much. Such invoices can even arrive through the real PayPal.',
    steps: [
      "Don't call the number, click or pay.",
      'Check your bank statement and the account directly, in the official app.',
      'If there is no charge, report the message as phishing and delete it.',
      'If there is a real unauthorized charge, call the number on your card to dispute it.',
      'If you let them into your computer, disconnect it, uninstall their program and tell your bank.',
    ],
  },
  {
    id: 'scam-wrong-number',
    title: 'Wrong-number texts and replying to a scammer',
    questions: [
      'a stranger texted the wrong number and now wants to chat',
      'I replied to a scam text, am I in danger',
      'I answered a scam call and said yes',
      'random person on whatsapp sent hello and a photo',
      'should I mess with the scammer or call back',
    ],
    keywords:
      'wrong number stranger random replied answered responded yes chat hello voice',
    opening:
      "A friendly wrong-number message is often the start of a romance or crypto investment scam. Just replying or answering a call can't hack your phone. It does show that your number is active, so you may get more.",
    steps: [
      "Stop replying. Don't call back or tease them.",
      'Block the number, and forward texts to 7726.',
      "Don't click links, share details or send money.",
      'If you gave a password or card number, change the password or call your bank.',
      'Keep an eye on your statements for charges you do not know.',
    ],
  },
  {
    id: 'scam-prize',
    title: 'Prizes, grants and inheritances',
    questions: [
      'they say I won a sweepstakes but have to pay taxes first',
      'a letter says I inherited money from a distant relative',
      'I was approved for a government grant or loan if I pay a fee upfront',
      'a lottery winner wants to give me money',
      'is this free giveaway real',
    ],
    keywords:
      'won winner prize lottery sweepstakes inheritance grant giveaway upfront advance fee',
    opening:
      'If you have to pay to get money, it is an advance-fee scam. Real prizes are free, and you cannot win a contest you never entered. Each fee is followed by another.',
    steps: [
      "Don't pay, and don't give bank details or your Social Security number.",
      "Don't deposit a check from them. It is a fake check and will bounce.",
      'Stop replying and block them.',
      'If you paid, call your bank or the payment company now and ask for a reversal.',
      'Report it at reportfraud.ftc.gov.',
    ],
  },
  {
    id: 'scam-unordered-package',
    title: 'A package you did not order',
    questions: [
      'I keep receiving packages I never ordered',
      'a parcel came with my name on it and a qr code inside',
      'someone is sending cheap stuff from amazon to my house',
    ],
    keywords:
      'package parcel unordered arrived received brushing seeds doorstep',
    opening:
      'This is usually brushing: a seller ships cheap goods so it can post fake reviews in your name. Less often, a thief ordered with your card and hopes to collect the package.',
    steps: [
      "Don't scan a QR code inside, pay anything or send the package on.",
      'Check your shopping accounts and card statements for unauthorized orders, and dispute any.',
      'Change your password at that store, and report the package to it.',
      "If it is valuable, call the retailer yourself. Don't hand it to anyone who comes for it.",
      'Check your credit reports at annualcreditreport.com.',
    ],
  },
  {
    id: 'scam-spam-calls',
    title: 'Stopping spam calls and texts',
    questions: [
      'how do I stop robocalls and spam texts',
      'I get dozens of scam calls every day',
      'someone signed my number up for telemarketers',
      'should I reply stop to junk texts or change my number',
      'I keep getting added to spam group texts',
    ],
    keywords:
      'spam calls texts robocall telemarketer junk block stop constant nonstop unknown',
    opening:
      "You can't stop them all, but you can silence most. A flood usually fades when you don't respond.",
    steps: [
      "Turn on your phone's setting to silence or screen unknown callers, and to filter unknown senders.",
      "Turn on your carrier's free spam blocking.",
      "Don't answer, press keys or click. Reply STOP only to companies you know.",
      'Forward spam texts to 7726, then block the sender.',
      'Join the Do Not Call Registry at donotcall.gov. It stops lawful sales calls, though not scammers.',
      'Opt out of people-search sites that list your number.',
    ],
  },
  {
    id: 'scam-spam-email',
    title: 'Spam, or a sudden flood of email',
    questions: [
      'why am I suddenly getting so much spam email',
      'I got hundreds of newsletter signup emails in one hour',
      'is it safe to click unsubscribe',
      'how do I stop phishing emails and calendar invites',
    ],
    keywords:
      'spam email junk flood inbox newsletter subscription bombing unsubscribe thousands calendar',
    opening:
      'Steady spam usually means your address was in a leak. A sudden flood of sign-ups is different. It is called email bombing, and it may be hiding a real alert about a purchase or a password change.',
    steps: [
      'After a flood, search your inbox for "order", "password" and "transfer". Check your bank and shopping accounts for unauthorized charges.',
      'Change your password on any account involved, and turn on two-factor sign-in.',
      'Mark junk as spam, which trains the filter. Unsubscribe only from companies you know.',
      'Remove unknown calendar subscriptions without opening their links.',
      'Use an email alias for future sign-ups.',
    ],
  },
  {
    id: 'scam-spoofed-sender',
    title: 'Calls or emails that pretend to come from you',
    questions: [
      'people keep calling me back saying I called them',
      'scammers are using my phone number',
      'I got a call or text from my own number',
      'I am getting bounced emails that I never sent',
      'can caller id be faked',
    ],
    keywords:
      'spoof spoofed caller id own number bounce undeliverable calling back',
    opening:
      "This is usually spoofing. Scammers can put any number in caller ID, or any address on an email, without touching your account. It doesn't mean you were hacked, and it tends to pass within days or weeks.",
    steps: [
      'Check your phone bill and Sent folder. If the calls or messages are not there, they were spoofed.',
      'If they are there, change your password, sign out other devices and call your carrier.',
      'Record a voicemail greeting that explains it, and silence unknown callers.',
      'Report number spoofing at consumercomplaints.fcc.gov.',
    ],
  },
];
