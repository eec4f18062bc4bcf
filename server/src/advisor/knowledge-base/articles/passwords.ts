import type {Article} from '../article.js';

export const PASSWORD_ARTICLES: readonly Article[] = [
  {
    id: 'password-strength',
    title: 'How to make a strong password',
    questions: [
      'how do I make a strong password that I can remember',
      'how long should a password be',
      'is a longer password better than one with symbols and numbers',
      'are four random words or a sentence secure',
      'how do hackers guess or crack passwords',
      'why do sites require special characters or limit the length',
    ],
    keywords:
      'password strong weak length long passphrase words symbols characters complex crack guess brute random generator meter',
    opening:
      'Length and randomness matter more than symbols. Cracking programs try leaked passwords, dictionary words, names, dates, quotes and keyboard patterns first, so anything predictable is weak.',
    steps: [
      'Let a password manager generate a random password of 16 or more characters, or the longest the site allows.',
      'For one you must remember, use a passphrase of five or six random, unrelated words.',
      'If the site demands a capital, number or symbol, just add one.',
      'Leave out personal details, lyrics and swaps like @ for a.',
      'Keep every password unique. Even a strong one is unsafe once it is reused.',
      'Add two-factor sign-in to important accounts.',
    ],
  },
  {
    id: 'password-variations',
    title: 'Small changes to an old password',
    questions: [
      'can I just add a number or symbol to the end of my old password',
      'is it ok to use a base password plus the name of the site',
      'does repeating or reversing my password make it stronger',
      'I have a formula for my passwords, is that safe',
      'my passwords are all slightly different versions of the same one',
    ],
    keywords:
      'password variation similar pattern formula base scheme system repeat double twice tweak increment swap letters',
    opening:
      'Small changes add very little. Cracking programs try predictable patterns automatically: a new digit, a doubled word, swapped letters or the name of the site. One leaked password gives away the rest.',
    steps: [
      'Treat similar passwords as reuse of the same password.',
      'Replace them with random, unique passwords from a password manager.',
      'For one you have to memorize, use a passphrase of five or six unrelated words.',
      'Start with email and banking, and turn on two-factor sign-in there.',
    ],
  },
  {
    id: 'password-reuse',
    title: 'Using the same password in several places',
    questions: [
      'I use the same password for everything, how bad is that',
      'do I really need a different password for every site',
      'is it fine to reuse one password on unimportant accounts',
      'I have hundreds of accounts, which passwords should I change first',
    ],
    keywords:
      'password reuse same different unique everything every throwaway unimportant',
    opening:
      'Reuse is the most common way accounts are taken over. When one site has a breach, criminals try that login everywhere else. This is called credential stuffing, and it works however strong the password is.',
    steps: [
      'Set up a password manager, so you have only one password to remember.',
      'Give your email a unique password first. It can reset all the others.',
      'Next do banking, your phone carrier, and your Apple or Google account.',
      'Change the rest as you sign in to them, and close accounts you no longer use.',
      'Turn on two-factor sign-in where it is offered.',
    ],
  },
  {
    id: 'password-change-frequency',
    title: 'How often to change passwords',
    questions: [
      'how often should I change my passwords',
      'work makes me change my password every 90 days, does that help',
      'I have had the same password for years, is that a problem',
    ],
    keywords:
      'password often regularly frequency rotate expire months days years periodically',
    opening:
      "You don't need to change a strong, unique password on a schedule. Guidance from NIST, the US standards agency, advises against it, because forced changes lead to predictable patterns.",
    steps: [
      'Change a password when it was in a breach or leak, or you think it is compromised.',
      'Change it if it is weak, reused, or known to someone who should no longer have it.',
      'If work requires changes, use a password manager or a new random passphrase each time.',
      'Turn on two-factor sign-in. It helps far more than regular changes.',
    ],
  },
  {
    id: 'password-storage-by-sites',
    title: 'How websites store your password',
    questions: [
      'why can a site not just tell me my password when I forget it',
      'a website emailed me my password in plain text',
      'what does it mean that leaked passwords were hashed and salted',
      'can employees of a website see my password',
      'how does a site know my new password matches an old one',
    ],
    keywords:
      'password hash salted encrypted plain text plaintext store reset emailed bcrypt',
    opening:
      'A careful site never keeps your password. It stores a hash, a scrambled one-way fingerprint, and compares it when you sign in. That is why it can reset your password but cannot tell you the old one.',
    steps: [
      'If a site can show or email your password, it is keeping it in plain text or a reversible form. That is unsafe, so tell them and store little there.',
      'Change that password, and anywhere you reused the same password.',
      'If hashed passwords leak, change yours anyway. Short or common ones can be cracked.',
      'Use a unique password for every site, kept in a password manager.',
    ],
  },
  {
    id: 'password-exposed-by-mistake',
    title: 'You showed or typed your password in the wrong place',
    questions: [
      'I accidentally typed my password into the username box or a search bar',
      'I pasted my password in a chat by mistake',
      'someone saw me type my password',
      'I entered my email password on a different website',
      'I forgot to log out on a public or shared computer',
    ],
    keywords:
      'password accidentally mistake wrong field box pasted saw shoulder library logout',
    opening:
      'The risk is often small, but what you type can be kept in logs and history. Changing the password takes a minute and settles it.',
    steps: [
      'From your own device, change the password, and anywhere you reused it.',
      'In the security settings, sign out of all other devices.',
      'Delete the message, search history or saved login if you can.',
      'Turn on two-factor sign-in, and review recent activity.',
      'Let a password manager fill in passwords. It offers them only on the right site.',
    ],
  },
  {
    id: 'password-writing-down',
    title: 'Writing passwords down',
    questions: [
      'is it ok to write my passwords in a notebook',
      'I keep my passwords in a notes app or spreadsheet',
      'where is the best place to keep all my passwords',
      'how can my elderly mother keep track of her passwords',
    ],
    keywords:
      'password write written paper notebook book notes spreadsheet excel document track',
    opening:
      'A paper notebook kept somewhere safe at home is fine, and far better than reusing passwords. An ordinary note, email or spreadsheet is riskier, because it is not encrypted from anyone who gets into your device or account.',
    steps: [
      'Keep the notebook in a locked drawer, not in a bag or beside the computer.',
      'Write a long, unique password for each account.',
      'Move passwords from notes and files into a password manager, which is encrypted and fills them in for you.',
      'Delete the old file, and empty the trash.',
    ],
  },
  {
    id: 'password-sharing',
    title: 'Sharing a password',
    questions: [
      'what is the safest way to send someone a password',
      'is it ok to share my streaming login with family',
      'my partner or boss wants my password',
      'customer support asked for my password',
      'an app asks for my bank username and password to link my account',
    ],
    keywords:
      'password share send give ask spouse partner boss support netflix plaid link',
    opening:
      "Never give a password to someone who contacts you, including support staff. Real companies don't ask. With people you trust, share as little as you can.",
    steps: [
      'Prefer a family plan, guest access or a separate login.',
      "If you must share, use a password manager's sharing feature instead of text or email.",
      'Make it a unique password that you use nowhere else.',
      "To link a bank, prefer services that send you to the bank's own site to sign in, and revoke access you no longer need.",
      'Change the password and sign out other devices when the sharing ends.',
    ],
  },
  {
    id: 'password-security-questions',
    title: 'Security questions',
    questions: [
      'should I answer security questions truthfully',
      "my mother's maiden name and first pet were leaked",
      'are security questions safe',
    ],
    keywords: 'security questions answers maiden pet secret hint lie fake quiz',
    opening:
      "True answers can be guessed, looked up or leaked. They work like a weak second password, and they don't have to be true.",
    steps: [
      'Make up a random answer for each site, such as three unrelated words.',
      'Save the answers in your password manager.',
      'Change any answer that was in a breach or appears on social media.',
      'Where you can, use two-factor sign-in and backup codes instead.',
    ],
  },
];
