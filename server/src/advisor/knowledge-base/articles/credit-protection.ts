import type {Article} from '../article.js';

export const CREDIT_PROTECTION_ARTICLES: readonly Article[] = [
  {
    id: 'freeze-or-lock',
    title: 'Credit freeze or credit lock?',
    questions: [
      'what is the difference between a credit lock and a freeze',
      'experian wants me to pay monthly to lock my credit',
      'it says my file is unlocked even though I froze it',
      'is locking the same as freezing',
      'transunion keeps pushing a paid lock',
      'do I need a lock on top of my freeze',
      'which is better, lock or freeze',
      'they are asking for a credit card to freeze',
    ],
    keywords:
      'lock freeze credit difference paid versus creditlock unlocked upsell',
    opening:
      "Both keep lenders from seeing your report. A freeze is free and guaranteed by federal law. A lock is the bureau's own product, governed by its contract, and it may carry a monthly fee. You don't need both.",
    steps: [
      'Choose the freeze. Look for "security freeze" on the bureau\'s site.',
      'Decline paid plans and trials. A freeze never needs a card number.',
      'If a page says "unlocked", check the freeze page. It may just be describing the lock product.',
      'Before you cancel a lock, confirm that a freeze is in place at each bureau.',
    ],
  },
  {
    id: 'freeze-fraud-alert',
    title: 'Fraud alerts',
    questions: [
      'what is the difference between a fraud alert and a credit freeze',
      'how do I place or remove a fraud alert',
      'how do I get the seven year extended alert',
      'I am deploying, how do I protect my credit',
      'is a fraud alert enough on its own',
      'how long does a fraud alert last',
      'will a fraud alert hurt my score or applications',
      'there is a fraud alert on my report that I did not place',
      'should I have both an alert and a freeze',
      'how do I put an alert on my credit so lenders have to call me first',
      'fraud alert or freeze, which should I use',
    ],
    keywords: 'fraudalert extended active duty deploy difference both',
    opening:
      'A fraud alert tells lenders to verify your identity, but leaves your report open. A freeze blocks the report, so it is stronger. Both are free, and you can have both.',
    steps: [
      'Contact one of Equifax, Experian or TransUnion. It must tell the other two.',
      'A basic alert lasts one year and can be renewed. Service members can ask for an active-duty alert.',
      'With an identity theft report from identitytheft.gov, you can get a seven-year extended alert.',
      'Keep your phone number current with the bureaus, so lenders can reach you.',
      'For a freeze, contact each bureau separately.',
    ],
  },
  {
    id: 'freeze-other-agencies',
    title: 'Innovis, ChexSystems and other freezes',
    questions: [
      'what is innovis and do I need to freeze it',
      'what else should I freeze besides the big three',
      'how do I stop someone opening a bank account or utilities in my name',
      'does a credit freeze stop me opening a checking or savings account',
      'I have never heard of innovis, is it real',
      'why are there four bureaus',
      'should I freeze chexsystems',
      'can I open a bank account with a freeze on',
      'are there other reports to freeze',
    ],
    keywords:
      'innovis chexsystems nctue lexisnexis fourth freeze other besides checking savings',
    opening:
      'Banks, phone companies and utilities often check smaller agencies, which a freeze at the three main bureaus does not cover.',
    steps: [
      'Freeze Innovis, the fourth credit bureau, at innovis.com.',
      'Freeze ChexSystems, which is used for new bank accounts, at chexsystems.com or 800-887-7652.',
      'Freeze NCTUE, which is used for phone and utility accounts, at nctue.com or 866-349-5355.',
      'Keep each PIN. Before you open an account, ask which agency the company checks and lift that freeze.',
      'Get an Identity Protection PIN at irs.gov.',
    ],
  },
  {
    id: 'freeze-or-monitoring',
    title: 'Credit monitoring and identity protection plans',
    questions: [
      'is lifelock or identity theft protection worth paying for',
      'do I need credit monitoring if my credit is frozen',
      'how do I get my free credit report',
      'is credit karma safe',
      'should I pay monthly for identity protection',
      'what is the best credit monitoring service',
      'is identity theft insurance useful',
      'is annualcreditreport legit',
      'how often should I check my credit reports',
      'is home title lock worth it',
      'what is the point of monitoring when everything is frozen',
      'are identity protection services a waste of money',
    ],
    keywords:
      'monitoring lifelock aura protection insurance worth service annualcreditreport karma free report',
    opening:
      'Monitoring only tells you after something has happened. A free credit freeze helps prevent it. Paid plans add convenience and recovery help, but most people can do without one.',
    steps: [
      'Freeze your credit at each bureau.',
      'Get your free credit reports, up to once a week, at annualcreditreport.com. It is the only authorized site.',
      'Turn on alerts for your bank accounts and cards.',
      'Accept free monitoring after a breach, and check whether it renews for a fee.',
      'If you find fraud, identitytheft.gov gives you a free recovery plan.',
    ],
  },
];
