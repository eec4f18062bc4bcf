import type {Article} from '../article.js';

export const IDENTITY_THEFT_ARTICLES: readonly Article[] = [
  {
    id: 'identity-first-steps',
    title: 'Someone opened an account in your name',
    questions: [
      'my identity was stolen, what do I do',
      'someone opened a credit card or loan in my name',
      'I received a card or bill in the mail that I never applied for',
      'someone opened a bank account or phone line with my information',
      'am I responsible for debt from identity theft',
    ],
    keywords:
      'identitytheft myname opened applied fraudulent account loan card victim',
    opening:
      "This is identity theft. You generally don't owe debts that a thief ran up, but you need to report them.",
    steps: [
      "Call the company's fraud department on its official number. Have the account closed, and get that in writing.",
      'Make an Identity Theft Report at identitytheft.gov. File a police report too.',
      'Freeze your credit at each bureau, and place a fraud alert.',
      'Check your reports at annualcreditreport.com.',
      'Send the bureaus your report, and ask them to block the fraudulent accounts. Dispute the debt instead of paying it.',
      'Get an Identity Protection PIN at irs.gov, and keep notes of every call.',
    ],
  },
  {
    id: 'identity-by-family',
    title: 'A relative or partner used your identity',
    questions: [
      'my mom opened credit cards in my name without telling me',
      'my dad used my social security number and ruined my credit',
      'my ex took out a loan in my name',
      'a family member put utility bills under my name when I was a kid',
      'can I get it off my credit without sending my sister to jail',
    ],
    keywords:
      'myname parent relative ex family debt bill utility loan opened ruined ran',
    opening:
      'It is identity theft even when family does it, and it is not your fault. Lenders usually remove the debt only if you report it. If you do not, you may be left owing it.',
    steps: [
      'Freeze your credit at each bureau, with logins that they cannot guess.',
      'Get your reports at annualcreditreport.com, and list every account you did not open.',
      "Don't pay or agree that the debt is yours before you get advice.",
      'Make an Identity Theft Report at identitytheft.gov. Many lenders also want a police report.',
      'Send it to each company and bureau, and dispute the accounts. Tell them if you were a minor.',
      'The Identity Theft Resource Center, at idtheftcenter.org, gives free help with this decision.',
    ],
  },
  {
    id: 'identity-ssn-exposed',
    title: 'Someone has your Social Security number',
    questions: [
      'I gave my social security number to a scammer',
      'I lost my social security card',
      'what can someone do with my ssn',
      'can I get a new social security number',
      'I sent my w2 or tax documents to the wrong person',
    ],
    keywords: 'ssn gave exposed stolen has new w2',
    opening:
      'The number can be used to open credit, file taxes or get work in your name. New numbers are rarely issued, but you can block most misuse for free.',
    steps: [
      'Create your own accounts at ssa.gov/myaccount and irs.gov, and get an IRS Identity Protection PIN.',
      'Freeze your credit at Equifax, Experian, TransUnion and Innovis, or at least place a fraud alert.',
      'Freeze ChexSystems too, which covers new bank accounts.',
      'Check your reports at annualcreditreport.com now and every few months.',
      'If it has been misused, report it at identitytheft.gov.',
    ],
  },
  {
    id: 'identity-sharing-ssn',
    title: 'Giving out all or part of your Social Security number',
    questions: [
      'is it safe to give the last four digits of my ssn',
      'do I have to give my social security number to a doctor, landlord or recruiter',
      'is it ok to email my ssn or a copy of my id',
    ],
    keywords: 'ssn last four 4 digits partial asking required safe give email',
    opening:
      'The last four digits alone rarely open an account. But companies use them to verify you, so they can help someone impersonate you. Employers, banks and lenders do need the full number. Many others only ask.',
    steps: [
      'Ask why it is needed and whether something else will do.',
      'Never give it to someone who called or messaged you.',
      'Use a secure portal or give it in person, not by email or text.',
      'Set a PIN with your bank and phone carrier.',
      'Freeze your credit, so the number is much less useful to a thief.',
    ],
  },
  {
    id: 'identity-lost-documents',
    title: 'A lost wallet, license or passport',
    questions: [
      'my wallet was stolen with my id and cards in it',
      "I lost my driver's license, can someone steal my identity",
      'I sent a photo of my id or passport to a scammer',
      'my documents were stolen from my car or house',
    ],
    keywords:
      'wallet purse license passport id documents lost stolen photo certificate',
    opening: 'Protect your money first, then your identity.',
    steps: [
      'Lock any missing cards and call each issuer for a new one. Report a debit card within two business days.',
      "Tell your state's DMV about a lost or copied license. Report a lost passport at travel.state.gov.",
      'Freeze your credit, or place a fraud alert.',
      'If it was stolen, file a police report and keep a copy.',
      'Watch your statements and your reports at annualcreditreport.com. Report any misuse at identitytheft.gov.',
    ],
  },
  {
    id: 'identity-card-fraud',
    title: 'Charges you did not make, or a stolen card',
    questions: [
      'there are charges on my credit card that I did not make',
      'my debit card was stolen and used',
      'how did they get my card number when I still have the card',
      'my new card keeps getting fraudulent charges',
      'I think my card was skimmed at an atm or gas pump',
      'is a credit card safer than a debit card',
    ],
    keywords:
      'card debit charge unauthorized fraudulent skimmer atm purchases used stolen',
    opening:
      'On a credit card you owe at most $50 for fraud. For a lost or stolen debit card, the limit is $50 if you report it within two business days, then $500. From 60 days after the statement you could lose more.',
    steps: [
      'Lock the card and call the number on the back or on your statement.',
      'Dispute every unauthorized charge, even tiny ones, and get a new card and PIN.',
      'Ask the bank to remove the card from digital wallets and automatic card updates, so the fraud does not follow.',
      'If the card itself was taken, file a police report.',
      'Turn on transaction alerts. Numbers are stolen by skimmers and breaches, so tap to pay when you can.',
      'If the bank refuses, complain to the CFPB at consumerfinance.gov/complaint.',
    ],
  },
  {
    id: 'identity-credit-report',
    title: 'Something on your credit report is not yours',
    questions: [
      'there is an account or collection on my credit report that is not mine',
      'I have a hard inquiry that I do not recognize',
      'my credit report shows an address or name I never had',
      'the bureau rejected my dispute and will not remove the fraud',
      'how do I check if someone is using my identity',
    ],
    keywords:
      'credit report inquiry collection mine dispute dropped unfamiliar error',
    opening:
      "It may be a mistake, a lender's unfamiliar name or identity theft. Checking and disputing are free.",
    steps: [
      'Get all three credit reports at annualcreditreport.com.',
      'Call the listed company on its official number, and ask what the entry is.',
      'Dispute it in writing with the bureau and the company. They usually have 30 days to investigate.',
      'If it is fraud, send an Identity Theft Report from identitytheft.gov and ask them to block it. A police report helps.',
      'Freeze your credit, and place a fraud alert.',
      'If it is not fixed, complain to the CFPB at consumerfinance.gov/complaint.',
    ],
  },
  {
    id: 'identity-tax-and-benefits',
    title: 'Tax, job or benefit fraud in your name',
    questions: [
      'someone already filed a tax return with my social security number',
      'the irs says I have income from a job I never had',
      'someone claimed unemployment benefits in my name',
      'what is an irs identity protection pin',
      'I got a letter from the irs asking me to verify my identity',
    ],
    keywords:
      'tax return irs filed rejected unemployment benefits income wages 1099 stimulus pin',
    opening:
      'This can be fixed, though it may take months. Still file your own return and pay what you owe.',
    steps: [
      'If the IRS wrote to you, confirm the letter at irs.gov and follow it. If your return was rejected as a duplicate, file Form 14039.',
      'Get a free Identity Protection PIN (IP PIN) at irs.gov. It blocks returns filed without it.',
      'Report unemployment fraud to the state agency and your employer.',
      'Check your earnings record at ssa.gov/myaccount.',
      'Report it at identitytheft.gov, and freeze your credit.',
    ],
  },
  {
    id: 'identity-medical-or-criminal',
    title: 'Medical bills or a record that belong to someone else',
    questions: [
      'I got a medical bill for treatment I never had',
      'someone is using my health insurance',
      'someone gave my name to the police when they were arrested',
    ],
    keywords:
      'medical hospital insurance treatment doctor criminal record background myname',
    opening:
      'It may be a mix-up or identity theft. Either way, get the record corrected in writing.',
    steps: [
      "For a bill, call the provider and your insurer's fraud department. Ask for the records, and dispute what is not yours.",
      'For a criminal record, contact the police or court that made it, and ask how to clear your name.',
      'Make an Identity Theft Report at identitytheft.gov, and file a police report.',
      'Check your credit reports for collections, and freeze your credit.',
    ],
  },
  {
    id: 'identity-mail-and-checks',
    title: 'Stolen mail or checks',
    questions: [
      'someone is stealing my mail',
      'someone changed my address with the post office',
      'my check was stolen, altered and cashed',
      'I get mail at my address for a person who never lived here',
    ],
    keywords:
      'mail mailbox postal post office forwarded cheque checkbook forged washed altered',
    opening:
      'Stolen or redirected mail can lead to check fraud and identity theft.',
    steps: [
      'For a stolen or forged check, call your bank now. Dispute it, and ask for a stop payment and a new account number.',
      'Report mail theft or a false address change at uspis.gov/report or 877-876-2455.',
      'Sign up for USPS Informed Delivery to see what should arrive.',
      'Freeze your credit, and check your reports at annualcreditreport.com.',
      'Mail for a stranger is usually harmless. Mark it "not at this address" and return it.',
    ],
  },
  {
    id: 'identity-deceased-relative',
    title: 'Protecting a relative who has died',
    questions: [
      "someone is using my dead father's identity",
      "how do I close or access my late mother's online accounts",
    ],
    keywords: 'deceased dead died passed late estate death executor',
    opening:
      'I am sorry for your loss. Companies have a process for this, usually through the executor.',
    steps: [
      'Send the death certificate to the credit bureaus, and ask them to mark the file as deceased.',
      'Tell Social Security and their banks.',
      "Use each company's form for deceased users, instead of signing in as them.",
      'Report any misuse at identitytheft.gov.',
    ],
  },
];
