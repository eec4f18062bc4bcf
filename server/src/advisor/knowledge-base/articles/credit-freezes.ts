import type {Article} from '../article.js';

export const CREDIT_FREEZE_ARTICLES: readonly Article[] = [
  {
    id: 'freeze-how-to',
    title: 'How to freeze your credit',
    questions: [
      'how do I freeze my credit',
      'what is a credit freeze and is it free',
      'do I have to freeze at all three bureaus or is one enough',
      'should I freeze my credit even if nothing has happened',
      'how long does a security freeze last',
    ],
    keywords:
      'freeze credit bureau equifax experian transunion place cost each',
    opening:
      'A credit freeze stops most new accounts from being opened in your name. It is free, does not affect your score or existing cards, and lasts until you lift it. You must freeze at each bureau separately.',
    steps: [
      'Equifax: equifax.com or 888-298-0045.',
      'Experian: experian.com or 888-397-3742.',
      'TransUnion: transunion.com or 800-916-8800.',
      'Innovis: innovis.com or 866-712-4546. It mails you a PIN to keep.',
      'Expect to give your Social Security number and birth date. Skip any paid plan they offer.',
      'Save each login in a password manager, then mark the bureau frozen under Fixes.',
    ],
  },
  {
    id: 'freeze-lift',
    title: 'Lifting a freeze for a loan or application',
    questions: [
      'how do I unfreeze my credit and how long does it take',
      'I am applying for a mortgage and my credit is frozen',
      'do I need to lift all the bureaus for a credit card application',
      'I was denied because I forgot about my freeze',
      'do I have to thaw my credit for an apartment, a job or a background check',
    ],
    keywords:
      'unfreeze freeze temporarily applying application mortgage car loan lender denied',
    opening:
      'Lifting a freeze is free. Online or by phone, Equifax, Experian and TransUnion must do it within one hour. By mail, or at Innovis, allow three business days.',
    steps: [
      "Ask the lender, landlord or employer which bureau it uses. If it can't say, lift all three main bureaus.",
      'Sign in to each a day or two ahead, in case of login trouble.',
      'Choose a temporary lift, or thaw, with an end date. The freeze then returns by itself.',
      'For a mortgage, ask whether your credit will be checked again before closing.',
      'If you were denied because of the freeze, lift it and ask them to run the application again.',
    ],
  },
  {
    id: 'freeze-effects',
    title: 'What a freeze does and does not affect',
    questions: [
      'does a credit freeze lower my credit score',
      'can I still use my credit cards while frozen',
      'is there any downside to leaving my credit frozen forever',
      'can I still check my score and build credit with a freeze',
      'how did someone open an account when my credit is frozen',
      'does a freeze protect against all identity theft',
    ],
    keywords:
      'freeze credit score affect hurt downside drawback existing still permanently soft inquiry',
    opening:
      'A freeze does not affect your credit score or your existing cards and loans. You keep building credit and can still see your own reports. The only downside is lifting it before you apply for something new.',
    steps: [
      'Leave the freeze on for as long as you like. It is free.',
      'Lift it temporarily when you apply for credit, an apartment or some jobs.',
      "Keep reading your statements. A freeze doesn't stop fraud on accounts you already have.",
      "It doesn't stop tax or medical fraud, or accounts opened without a credit check. Get an IRS Identity Protection PIN, and consider ChexSystems and NCTUE freezes.",
      'Current creditors and some soft checks can still see your file. That is normal.',
    ],
  },
  {
    id: 'freeze-or-lock',
    title: 'Credit freeze or credit lock?',
    questions: [
      'what is the difference between a credit lock and a freeze',
      'experian wants me to pay monthly to lock my credit',
      'it says my file is unlocked even though I froze it',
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
    id: 'freeze-access-problems',
    title: 'A lost freeze PIN, or a bureau that will not let you in',
    questions: [
      'I lost my credit freeze pin',
      'the bureau website cannot verify my identity',
      'I cannot log in to transunion or equifax to lift my freeze',
      'someone else took over my experian account and removed my freeze',
      'I have no credit history and cannot place a freeze',
    ],
    keywords:
      'freeze pin lost bureau error verify website mail unable equifax experian transunion',
    opening:
      'Equifax, Experian and TransUnion now use a free online account instead of a PIN. If the website fails, you can manage a freeze by phone or by mail.',
    steps: [
      'Create an account on the official site, or reset its password.',
      'If that fails, call. Equifax is 888-298-0045, Experian 888-397-3742 and TransUnion 800-916-8800. For a lost Innovis PIN, call 866-712-4546.',
      'They may ask you to mail copies of your ID and proof of address.',
      'If someone else got in, say so, restore the freeze and add a fraud alert.',
      'If it is still not fixed, complain to the CFPB at consumerfinance.gov/complaint.',
    ],
  },
  {
    id: 'freeze-child-or-dependent',
    title: "Freezing a child's or relative's credit",
    questions: [
      "should I freeze my child's credit",
      "my kid's social security number was stolen",
      'can I freeze credit for my elderly parent',
      "do I need to freeze my spouse's credit separately",
    ],
    keywords:
      'freeze credit child minor baby kid guardian attorney dependent spouse',
    opening:
      'You can freeze credit for free for a child under 16, or for an adult if you are their guardian or have power of attorney. Other adults, including a spouse, place their own freeze.',
    steps: [
      'Find the minor or protected consumer freeze instructions at Equifax, Experian and TransUnion.',
      "Mail each one copies of your ID, proof of your authority, and the child's birth certificate and Social Security card.",
      'Keep the confirmation letters. They will be needed to lift the freeze.',
      'If a child already has accounts on file, report it at identitytheft.gov.',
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
