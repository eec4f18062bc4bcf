import type {Article} from '../article.js';

export const APP_PLANS_AND_PRIVACY_ARTICLES: readonly Article[] = [
  {
    id: 'app-privacy',
    title: 'What Porchlight sends and keeps',
    questions: [
      'does this app store my data or sell it',
      'what can the advisor see about me',
      'do you keep my questions or my email address',
      'do I need an account to use porchlight',
      'can you see which sites I have added',
      'is this app safe to trust',
      'are my questions private',
      'who reads the messages that I paste',
      'are you a real person or an ai',
      'what can you help me with',
      'does the advisor remember what I asked before',
      'is my data shared with anyone',
      'what is porchlight',
    ],
    keywords: 'thisapp privacy store keep send server advisor anonymous',
    opening:
      'Porchlight has no accounts, and your results stay on your phone. Our server keeps anonymous plan records and counters, and encrypted desktop sync messages. It keeps no email addresses, messages or questions.',
    steps: [
      'An email check sends a scrambled fingerprint of the address.',
      'A scam check sends only the text, with card numbers and codes masked. Photos stay on your phone.',
      'The advisor gets your question, the tab name, anything you pasted and an anonymous token. An AI model, when in use, gets the question, tab name and pasted text.',
      'Open the privacy page in Settings for the full list.',
    ],
  },
  {
    id: 'app-plans',
    title: 'Plans, limits and the free trial',
    questions: [
      'what do I get with the free plan and with premium',
      'how many advisor questions do I have and when do they reset',
      'how does the free trial work',
      'how do I cancel my subscription or restore my purchase',
      'how much does this app cost',
      'why can I not run another email check',
      'I ran out of questions',
      'will I be charged after the trial',
      'what is the difference between plus and premium',
      'how do I upgrade',
      'if I cancel do I lose my results',
      'how do I get a refund for this app',
    ],
    keywords:
      'thisapp plan plus premium trial subscription cancel restore limit quota',
    opening:
      'Free includes one email check a month and one scam check with one follow-up question. Paid plans unlock both checks. Plus has 30 advisor questions a month, and Premium and Family have 150. Guides, fixes and the desktop scan are always free.',
    steps: [
      'Open your plan in Settings to see what is left. Monthly counts reset on the first of the month.',
      'The 7-day trial gives you Premium once, needs no payment and ends by itself.',
      'To cancel, choose to manage your subscription, which opens your app store.',
      'On a new phone, choose to restore purchases.',
    ],
  },
  {
    id: 'app-family',
    title: 'Sharing a Family plan',
    questions: [
      'how do I invite someone to my family plan',
      'how do I join with an invitation code',
      'can my family members see my results',
      'how do I add my wife to my plan',
      'how many people can be on the family plan',
      'how do I remove someone from my plan',
      'my invitation code does not work',
    ],
    keywords: 'familyplan invite invitation seat member join',
    opening:
      "A Family plan covers you and four others, each on their own phone with 150 advisor questions a month. Nobody can see anyone else's results.",
    steps: [
      'The owner opens the plan in Settings and creates an invitation code.',
      'The other person enters it in Porchlight on their phone. Each code works for one device.',
      'A member can leave, and the owner can remove a member, at any time.',
    ],
  },
  {
    id: 'app-delete-data',
    title: 'Deleting your Porchlight data',
    questions: [
      'how do I delete all my data from this app',
      'how do I clear my history in porchlight',
      'how do I wipe everything and start over',
      'what happens to my data if I uninstall porchlight',
    ],
    keywords: 'thisapp delete erase clear history',
    opening:
      'Your records are on this phone, and you can erase them at any time. It cannot be undone.',
    steps: [
      'Open Settings, choose "Delete all data" and confirm.',
      'This erases your checks, sites, fixes, broker profile and desktop pairing.',
      'Your plan and its anonymous counters stay. Cancel a subscription separately, in your app store.',
    ],
  },
];
