import type {Article} from '../article.js';

export const SPAM_ARTICLES: readonly Article[] = [
  {
    id: 'scam-spam-calls',
    title: 'Stopping spam calls and texts',
    questions: [
      'how do I stop robocalls and spam texts',
      'I get dozens of scam calls every day',
      'someone signed my number up for telemarketers',
      'should I reply stop to junk texts or change my number',
      'I keep getting added to spam group texts',
      'my phone rings all day with fake numbers',
      'calls from numbers that look like mine',
      'how do I get off call lists',
      'extended warranty calls will not stop',
      'blocking does not help because the number changes',
      'I am on the do not call list and still get calls',
      'why am I suddenly getting so many scam texts',
      'someone gave out my number as a prank',
      'I keep getting texts meant for a different name',
      'insurance and loan offers call me constantly',
      'I get calls from scammers all day',
      'is there an app to block scam calls',
      'someone put my number on a website and now it will not stop ringing',
      'what should I do with a spam text',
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
      'I woke up to thousands of emails from random sites',
      'my inbox is flooded with confirmation emails in other languages',
      'someone is signing me up for mailing lists',
      'junk mail gets past my spam filter',
      'I get porn spam every day',
      'spam events appear in my calendar',
      'should I use an email alias',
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
      'angry strangers say I keep calling them',
      'someone is spoofing my number',
      'I get spam from my own email address',
      'mailer daemon failures for messages I did not send',
      'my friends get emails with my name but a different address',
      'people text me to stop calling them but I have not called anyone',
      'someone says they have a missed call from me',
      'why am I getting emails from myself',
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
