import type {Article} from '../article.js';

export const BREACH_ARTICLES: readonly Article[] = [
  {
    id: 'breach-first-steps',
    title: 'What to do when your email is in a data breach',
    questions: [
      'my email was found in a breach, what should I do now',
      'it says I have been pwned on several sites, how bad is that',
      'a company I use got hacked and my data was leaked',
      'does being in a breach mean my email account was hacked',
      'the breach was years ago, does it still matter',
      'should I delete my account or get a new email address after a leak',
    ],
    keywords:
      'breach leak pwned exposed compromised listed results company old',
    opening:
      "Being in a breach is common, and it doesn't mean anyone is inside your email. A company lost its copy of your details. The main risk is criminals trying a leaked password on your other accounts, even years later.",
    steps: [
      'See what leaked. Passwords, card numbers and Social Security numbers matter most.',
      'Change your password on the breached site, or close the account if you no longer use it.',
      'Change it anywhere you reused the same password or a similar one. Start with email and banking.',
      'Give each account a unique password, and let a password manager remember them.',
      'Turn on two-factor sign-in (2FA) or a passkey.',
      'If your Social Security number leaked, freeze your credit. If a card leaked, ask for a new one.',
      "Expect more spam and phishing. You don't need a new email address.",
    ],
  },
  {
    id: 'breach-explained',
    title: 'How your details end up in leaks',
    questions: [
      'what is a data breach',
      'how did my email and password get on the internet',
      'where do hackers get lists of logins',
      'what is a paste or a combo list',
      'what is credential stuffing',
      'what do criminals do with leaked data',
    ],
    keywords:
      'breach leak dump paste pastebin combo list collection stuffing database posted',
    opening:
      'In a data breach, criminals copy a company\'s customer records. Leaked logins are merged into big lists, posted as "pastes", sold and traded. Phishing pages and malware add more. Programs then try each login on other sites, which is called credential stuffing.',
    steps: [
      'Run an email check to see which known breaches include you.',
      'Treat every leaked password as public. Change your password wherever you reused it.',
      'Use a unique password for each site, kept in a password manager.',
      'Turn on two-factor sign-in, so a leaked password alone is not enough.',
      'Be wary of messages that quote your details to sound real.',
    ],
  },
  {
    id: 'breach-not-listed',
    title: 'When a breach check finds nothing, or results disagree',
    questions: [
      'the company told me about a breach but the checker does not show it',
      'my email was not found in any breach, am I safe',
      'why do different breach checkers give different results',
      'how do I know if my information has been leaked',
      'my password shows as leaked but my email does not',
    ],
    keywords:
      'breach check missing unlisted nothing found clean lookup search disagree',
    opening:
      'No checker knows every breach. Many leaks are never published, some surface years late, and sensitive ones are hidden from public searches. "Not found" does not prove that you are safe.',
    steps: [
      "If a company warned you, believe the warning. Confirm it on the company's own site, not through a link in the message.",
      'Change your password there, and anywhere you reused the same password.',
      'Check your other and older email addresses too.',
      'Use a unique password and two-factor sign-in everywhere. That also protects you from breaches nobody knows about yet.',
      'Add your accounts to Sites you use, so you hear about new breaches.',
    ],
  },
  {
    id: 'breach-unknown-site',
    title: 'A breach at a company you never heard of',
    questions: [
      'I am in a breach for a site I never signed up for',
      'I do not recognize the company that leaked my data',
      'how do I know which password was leaked',
      'the breach does not say which website it came from',
      'can I see the actual password that was exposed',
    ],
    keywords:
      'breach leak unknown unfamiliar never heard recognize which source aggregator',
    opening:
      'This is common. The company may be a data broker or marketing firm that bought or scraped your details, or a service that was renamed or acquired. Someone else may have typed your address. Some leaks are compiled lists with no single source.',
    steps: [
      "See what leaked. If it included no password, there's none to change. Just watch for phishing.",
      "Search your inbox for the company's name. If you had an account, reset its password or close it.",
      "Breach checkers don't show the leaked password. Run the password checkup in your password manager or browser to find it.",
      'If in doubt, change every old or reused password to a unique one, starting with email and banking.',
      'Turn on two-factor sign-in for those accounts.',
    ],
  },
  {
    id: 'breach-password-warning',
    title: 'A warning that your password appeared in a leak',
    questions: [
      'my phone says this password has appeared in a data leak',
      'chrome says I have compromised passwords, is that real',
      'my password has been seen hundreds of times in breaches',
      'do I have to change all my exposed passwords',
      'a site will not accept my password because it was found in a breach',
    ],
    keywords:
      'password compromised leak breach warning notification checkup chrome safari seen',
    opening:
      'The warning means that exact password is on a leaked list, from your account or from someone who picked the same one. It does not mean your device was hacked. Criminals try these lists first, so stop using it.',
    steps: [
      "Confirm the warning in your phone's or browser's own password settings, not through a pop-up or email link.",
      'Change the password for email, banking and your phone carrier first.',
      'Then change it wherever you reused the same password. A few accounts a day is fine.',
      'Let a password manager create a random, unique password each time.',
      'Turn on two-factor sign-in, and look over recent activity on important accounts.',
    ],
  },
  {
    id: 'breach-dark-web-alert',
    title: 'Your information is on the dark web',
    questions: [
      'I got an alert that my info was found on the dark web',
      'can I get my data removed from the dark web',
      'how do I delete my details from a leak',
      'is dark web monitoring worth it',
    ],
    keywords: 'dark web darknet deep alert monitoring scan remove sold',
    opening:
      "A dark web alert means your details were in a breach. Leaked data is copied endlessly, so it can't be removed, and no paid service can take it back. You can make it useless instead.",
    steps: [
      'Password: change it everywhere you reused it. Use a unique password and two-factor sign-in for each account.',
      'Social Security number: freeze your credit for free, and get an Identity Protection PIN at irs.gov.',
      'Card number: ask the issuer for a new card.',
      'Email, phone or address only: expect more spam and phishing, and lock your number with your carrier.',
      'Read your free reports at annualcreditreport.com for accounts you did not open.',
    ],
  },
  {
    id: 'breach-notice-letter',
    title: 'A breach letter, free monitoring or a settlement',
    questions: [
      'I got a letter saying my social security number was in a breach',
      'my employer or hospital was hacked and my personal information was stolen',
      'should I sign up for the free credit monitoring they offered',
      'is this breach notice or class action settlement email real',
      'can I sue or get compensation for a data breach',
      'I was affected by the Equifax breach',
    ],
    keywords:
      'breach letter notice notification settlement claim lawsuit sue compensation monitoring ssn employer hospital',
    opening:
      'Companies must usually tell you when sensitive data leaks. Free monitoring is worth taking, but it only reports fraud afterward. A credit freeze helps prevent it.',
    steps: [
      "Verify the notice on the company's official website. Scammers copy real letters and settlement emails.",
      'If your Social Security number leaked, freeze your credit at Equifax, Experian, TransUnion and Innovis, or at least place a fraud alert.',
      'Get an Identity Protection PIN at irs.gov, and read your reports at annualcreditreport.com.',
      'Change your password with that company, and anywhere you reused it.',
      'Keep the letter. A real settlement never charges a fee to file a claim. For your own losses, ask a lawyer or your state attorney general.',
      'If your details are misused, report it at identitytheft.gov.',
    ],
  },
  {
    id: 'breach-contact-details',
    title: 'Your phone number, address or birthday leaked',
    questions: [
      'my phone number was leaked in a breach, should I change it',
      'what can someone do with my name, address and date of birth',
      'only my email address was exposed and no password',
      'can someone hack me with just my phone number or email',
    ],
    keywords:
      'leak breach contact details number address birthday name exposed',
    opening:
      "Contact details alone don't let anyone into your accounts. They mostly bring spam and more convincing phishing, where someone pretends to be a company you know. You rarely need a new number or email address.",
    steps: [
      'Do not trust a caller or message just because it knows your details. Contact the company yourself.',
      'Ask your carrier for an account PIN and a number lock, to prevent a SIM swap.',
      'Use a unique password and two-factor sign-in on your email.',
      'Replace security answers that use your birthday or address.',
      'Freeze your credit if you are worried about identity theft. It is free.',
    ],
  },
  {
    id: 'breach-checker-safety',
    title: 'Is it safe to use a breach checker?',
    questions: [
      'is have i been pwned legit and safe to use',
      'is it safe to type my password into a site that checks for leaks',
      'how can it check my password without knowing it',
      'how does google or apple know my password was leaked',
    ],
    keywords: 'checker pwned trust legit hash prefix anonymity safe type enter',
    opening:
      'A reputable checker needs only your email address. Good password checks never send the password. Your device makes a one-way hash, a scrambled fingerprint, sends only its first five characters, and compares the results itself. This is called k-anonymity.',
    steps: [
      'Use well-known services such as Have I Been Pwned, or the checkup in your password manager.',
      "Never type a real password into a site you don't know, or give it together with your email address.",
      'If you already did, change that password.',
      'Replace any password found in a breach with a unique one.',
    ],
  },
  {
    id: 'breach-stealer-logs',
    title: 'Your logins are in a stealer log',
    questions: [
      'my email showed up in stealer logs, what does that mean',
      'I ran a cracked game and now all my accounts are being hacked',
      'how did they get in even though I have two-factor on',
      'can hackers steal my cookies or session',
    ],
    keywords:
      'stealer infostealer log cookie session token malware cracked pirated bypassed',
    opening:
      'An infostealer is malware that copies saved passwords and session cookies from a computer. A stolen session can get past two-factor sign-in. So can a phishing page that relays your code.',
    steps: [
      'Stop signing in on that computer, and disconnect it.',
      'From a different device, change every password saved on it. Start with email and banking.',
      'Choose "sign out of all devices" on each account, which ends stolen sessions.',
      'Check recovery details, forwarding rules and connected apps.',
      'Run a full antivirus scan. Reinstalling the system is the surest cleanup.',
      'Use passkeys where you can, and avoid pirated software.',
    ],
  },
];
