import type {Article} from '../article.js';

export const APP_FEATURES_ARTICLES: readonly Article[] = [
  {
    id: 'app-score',
    title: 'How your security score works',
    questions: [
      'why is my security score so low',
      'how do I raise my score in this app',
      'what should I fix first',
      'what should I do next on my list of fixes',
      'why is my score only 68',
      'how is the score calculated',
      'my score did not go up after a fix',
      'how do I get to 100',
      'what does my score mean',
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
    id: 'app-desktop',
    title: 'The desktop companion and password findings',
    questions: [
      'how do I scan my saved passwords with the desktop app',
      'how do I pair my computer with my phone',
      'why are my password findings empty or not syncing',
      'does porchlight see my passwords',
      'where do I find the pairing code',
      'do I need the desktop app',
      'can the phone app check my passwords',
      'how do I get the scan results from my computer onto my phone',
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
      'how do I add a site to watch',
      'what does this alert on my sites mean',
      'how often are my sites checked',
      'what should I do when one of my sites has a breach',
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
      'can I check a photo of a text',
      'why does it say no readable text',
      'how many breaches does the email check search',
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
];
