import type {Article} from '../article.js';

export const IDENTITY_DISPUTES_ARTICLES: readonly Article[] = [
  {
    id: 'identity-claim-denied',
    title: 'The bank or police will not help',
    questions: [
      'the bank denied my fraud claim',
      'my dispute was rejected because the chip or pin was used',
      'the bank says I authorized it',
      'the police will not take my identity theft report',
      'the bureau says the fraudulent account was verified',
      'the bank took back the provisional credit',
      'the company will not remove the debt even with a police report',
      'I am being sued or garnished for a debt that is not mine',
    ],
    keywords: 'denied rejected refuses appeal claim garnished sued',
    opening:
      'A denial is not the end. Put everything in writing and keep copies.',
    steps: [
      'Ask for the evidence behind the decision. For unauthorized electronic transfers, Regulation E gives you that right.',
      'Appeal the dispute by certified mail, with your timeline and an Identity Theft Report from identitytheft.gov.',
      'Take that report and your ID to the station when you ask for a police report.',
      'Complain to the CFPB at consumerfinance.gov/complaint, and to your state attorney general.',
      'Never ignore court papers. Legal aid or a consumer lawyer can help, and small claims court is an option.',
    ],
  },
  {
    id: 'identity-diverted-income',
    title: 'Your pay, benefits or savings went to someone else',
    questions: [
      'my paycheck went to a different bank account',
      'someone changed my direct deposit',
      'somebody took money out of my 401k or brokerage',
      'my social security payment was redirected',
      'my ebt card was emptied',
      'my food stamps were stolen',
    ],
    keywords: 'paycheck payroll direct 401k retirement ebt redirected',
    opening:
      'Someone probably got into the account that controls the payment, or copied your card. Report it today.',
    steps: [
      "Call the payer: your payroll office, the plan's fraud department or the agency. Dispute the unauthorized change, and ask for a recall.",
      'Change your password there and on your email, and turn on two-factor sign-in. For a benefits card, change the PIN and get a new card.',
      'Check the contact and bank details on file.',
      'File a police report, report it at identitytheft.gov and freeze your credit.',
    ],
  },
  {
    id: 'identity-home-and-address',
    title: 'Someone is using your address or your home title',
    questions: [
      'could someone steal the title to my house',
      'do I need home title lock',
      'someone is using my address for their business',
      'a stranger registered a car or company at my address',
      'someone forged a deed to my property',
      'someone listed my house for rent',
    ],
    keywords: 'title deed property house registered',
    opening:
      'A stranger using only your address is often a mistake, and doesn\'t make you liable. A forged deed is rare and not valid, but it takes work to undo. A paid "title lock" only monitors.',
    steps: [
      "Check your county recorder's records, and sign up for its free alerts if it has them.",
      'Mark other people\'s mail "return to sender". Report a false business address to your secretary of state.',
      'Check your credit reports at annualcreditreport.com, and freeze your credit.',
      'For a forgery, file a police report, go to identitytheft.gov and call a lawyer.',
    ],
  },
  {
    id: 'identity-paper-records',
    title: 'Shredding and storing documents',
    questions: [
      'do I need to shred old statements',
      'I threw away papers with my information on them',
      'where should I keep my social security card',
      'should I carry my birth certificate',
      'are rfid blocking wallets worth it',
      'my parents will not give me my birth certificate and social security card',
    ],
    keywords: 'shred trash papers documents rfid carry',
    opening:
      'Most identity theft starts with breaches and scams, but paper is easy to protect. Wireless card theft is rare, so an RFID wallet adds little.',
    steps: [
      'Shred papers that show an account number or your Social Security number.',
      "Keep your Social Security card and birth certificate locked at home. Replace them through ssa.gov and your birth state's vital records office.",
      'If someone else has them, freeze your credit.',
      'Check your reports at annualcreditreport.com, and report misuse at identitytheft.gov.',
    ],
  },
];
