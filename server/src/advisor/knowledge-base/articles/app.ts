import type {Article} from '../article.js';

export const APP_ARTICLES: readonly Article[] = [
  {
    id: 'app-privacy',
    title: 'What Porchlight sends and keeps',
    questions: [
      'does this app store my data or sell it',
      'what can the advisor see about me',
      'do you keep my questions or my email address',
      'do I need an account to use porchlight',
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
    id: 'app-score',
    title: 'How your security score works',
    questions: [
      'why is my security score so low',
      'how do I raise my score in this app',
      'what should I fix first',
      'what should I do next on my list of fixes',
    ],
    keywords: 'securityscore score points raise improve calculated fixes tasks',
    opening:
      'Your score starts from 100. It loses 10 points for each open breach fix, 8 for each unfrozen bureau, 6 for each unfixed password, 5 for each broker listing and 5 for each watched site without a second sign-in step.',
    steps: [
      'Start with "Do this next" on Home. Urgent scam recovery comes first, then identity or money risks, then passwords.',
      'Freeze your credit at all four bureaus, which is worth 32 points.',
      'Work through Fixes, and mark each one done.',
      'The score covers only what you have checked, so run an email check and add your sites.',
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
    id: 'app-desktop',
    title: 'The desktop companion and password findings',
    questions: [
      'how do I scan my saved passwords with the desktop app',
      'how do I pair my computer with my phone',
      'why are my password findings empty or not syncing',
      'does porchlight see my passwords',
    ],
    keywords: 'thisapp desktop companion pairing findings scan sync',
    opening:
      'The desktop companion finds breached and reused passwords. Your passwords never leave the computer. Only the first five characters of a one-way hash go to the breach database, and findings reach your phone encrypted.',
    steps: [
      'Export your passwords from your browser or password manager, and open the file in the companion.',
      'Delete the export afterward, since anyone can read it.',
      'Type the pairing code from your phone into the companion.',
      'On the phone, open Password findings under Checks and pull down to refresh.',
      'Change each listed password to a unique one, and mark it fixed.',
    ],
  },
  {
    id: 'app-watched-sites',
    title: 'Watched sites and their alerts',
    questions: [
      'how does watching a site for breaches work',
      'which sites should I add to my list',
      'I got an alert that a site I use was breached, am I affected',
      'why am I not getting breach notifications from the app',
    ],
    keywords: 'watched watch sites list add alert notification thisapp',
    opening:
      'Porchlight compares your sites with newly published breaches about once a day. The list stays on your phone. An alert means the site was breached, so you may be affected.',
    steps: [
      'Open Sites you use, under Checks. Add your email, bank, carrier and shopping accounts first.',
      'Allow notifications. Without them, alerts appear only in the app.',
      'After an alert, change your password on that site and anywhere you reused it.',
      'Turn on two-factor sign-in, and follow the rest of the fix.',
    ],
  },
  {
    id: 'app-checks',
    title: 'What the email and scam checks can tell you',
    questions: [
      'how does the email check work in this app',
      'how do I check a screenshot with scam check',
      'how accurate is the scam checker and what does likely safe mean',
    ],
    keywords: 'thisapp checker verdict accurate likely screenshot',
    opening:
      'Both checks can find problems, but neither can prove that you are safe. An email check covers only the breaches we can search. "Likely safe" means we saw no strong scam signs, and we cannot verify the sender.',
    steps: [
      'Open Checks, and choose the email check or the scam check.',
      'For a message, paste the text or email, or pick a photo of it.',
      'Read the reasons, and follow the suggested fix.',
      'If a message asks for money, a password or a code, confirm it with the sender another way.',
    ],
  },
  {
    id: 'app-delete-data',
    title: 'Deleting your Porchlight data',
    questions: [
      'how do I delete all my data from this app',
      'how do I clear my history in porchlight',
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
