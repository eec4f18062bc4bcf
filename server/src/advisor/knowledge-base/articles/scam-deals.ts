import type {Article} from '../article.js';

export const SCAM_DEAL_ARTICLES: readonly Article[] = [
  {
    id: 'scam-romance',
    title: 'An online romance asks for money',
    questions: [
      'someone I met on a dating app is asking for money',
      'my online boyfriend is overseas and we have never met, is he real',
      'my mom is sending money to a soldier she met on facebook',
      'how do I know if I am being catfished',
      'a celebrity is messaging me privately',
    ],
    keywords:
      'romance dating tinder love catfish met online overseas soldier military oil rig celebrity',
    opening:
      'When someone you have never met in person asks for money, it is almost always a romance scam. They build trust for months, avoid meeting, then have an emergency or an investment tip.',
    steps: [
      "Don't send money, gift cards, crypto or private photos, and don't move money for them.",
      'Run a reverse image search on their pictures. Even video calls can be faked.',
      'Talk it over with someone you trust. If it is a relative, ask questions without blame.',
      'Save the messages, then stop contact and report the profile.',
      'If money was sent, call the bank now and report it at ic3.gov and reportfraud.ftc.gov.',
    ],
  },
  {
    id: 'scam-investment',
    title: 'Crypto and investment offers',
    questions: [
      'the trading platform will not let me withdraw unless I pay a tax',
      'someone I met online is teaching me to invest in crypto',
      'they promise guaranteed returns and to double my money',
      'is this forex or bitcoin investment site legit',
      'my crypto wallet was drained after I shared my seed phrase',
    ],
    keywords:
      'invest investment crypto bitcoin forex trading platform withdraw profit returns wallet seed flip',
    opening:
      'Guaranteed returns, a tip from an online friend, or a fee to withdraw all point to an investment scam, sometimes called pig butchering. The profits on the screen are fake.',
    steps: [
      'Stop sending money. Don\'t pay a "tax" or fee to withdraw.',
      "Never share a wallet's recovery phrase. If you did, move what is left to a new wallet.",
      'Save messages, wallet addresses and transaction records.',
      'Tell your bank and the exchange you used. Crypto payments usually cannot be reversed.',
      'Report it at ic3.gov, and ignore recovery scams that promise your money back.',
      'Before you invest, look up the firm at investor.gov.',
    ],
  },
  {
    id: 'scam-job',
    title: 'Fake job offers',
    questions: [
      'I was hired for a remote job after only a text interview',
      'my new employer is sending a check to buy equipment',
      'a recruiter texted offering easy money for rating products',
      'the job is to receive packages and reship them',
      'is this work from home or mystery shopper job real',
    ],
    keywords:
      'job hired employer recruiter interview work home equipment tasks reship shopper assistant position',
    opening:
      'A real employer never asks you to pay, deposit a check and send some on, or forward packages. Those are a job scam. The fake check bounces, and forwarding money or goods can make you a money mule.',
    steps: [
      'Contact the company through its official website and ask whether the job exists.',
      "Don't deposit a check, buy equipment, or pay to unlock tasks or wages.",
      "Don't give your Social Security number or bank details until you have confirmed the employer.",
      'If you already did, tell your bank, freeze your credit and go to identitytheft.gov.',
      'Stop contact, and report it at reportfraud.ftc.gov.',
    ],
  },
  {
    id: 'scam-fake-check',
    title: 'Someone sent you a check',
    questions: [
      'I was sent a check and asked to send part of it back',
      'I deposited a check and the money showed up, so is it real',
      'the check bounced and now my account is negative',
      "a buyer sent a cashier's check for more than the price",
      'a sugar daddy wants to send me a check or pay off my card',
    ],
    keywords:
      'cheque deposit deposited cashier bounced cleared overpayment extra sugar daddy allowance wrap',
    opening:
      'This is a fake check scam. Banks make the money available within days, but a check or payment can bounce weeks later. You then owe the bank whatever you spent or sent on.',
    steps: [
      "Don't deposit it, and don't send any money back, even for an overpayment or fee.",
      "If you already deposited it, don't spend it. Tell your bank's fraud department today.",
      'If you sent money on, ask that bank or service to reverse it. Ask your bank for a payment plan if you are overdrawn.',
      'Keep the check and messages, then block the sender.',
      'Report it at reportfraud.ftc.gov.',
    ],
  },
  {
    id: 'scam-money-mule',
    title: 'Someone wants to use your bank account',
    questions: [
      'someone wants my online banking login so they can send me money',
      'a person asked me to receive money and forward it on',
      'what is the risk if there is no money in the account',
      'he wants me to open a bank account for him',
      'I think I was used as a money mule',
    ],
    keywords:
      'mule launder bank account login use receive forward empty behalf open',
    opening:
      'They want to launder stolen money or deposit fake checks in your name. Even an empty account can end up overdrawn, and you would owe the debt. Acting as a money mule can get your accounts closed and is a crime.',
    steps: [
      'Never share your bank login, card or codes, and never move money for someone else.',
      "If you did, change your password and call the bank's fraud department now.",
      "Don't spend, return or forward money that arrived.",
      'Keep the messages, stop contact and report it at ic3.gov.',
    ],
  },
  {
    id: 'scam-unexpected-deposit',
    title: 'Money you did not expect arrived in your account',
    questions: [
      'a stranger sent me money on venmo or zelle by accident and wants it back',
      'there is a deposit in my bank account that I do not recognize',
      'a lender put money in my account for a loan I never agreed to',
      'I see two tiny deposits from a company I do not know',
    ],
    keywords:
      'unexpected deposit random money appeared accident mistake sent back payday lender put',
    opening:
      'Treat it as a possible scam. The money may come from a stolen account and be taken back later. Dishonest lenders also deposit loans nobody agreed to, then withdraw fees.',
    steps: [
      "Don't spend it, and don't send it back yourself.",
      "Call the bank or the app's official support. Report it as unauthorized and let them reverse it.",
      'If a company is involved, revoke its permission to debit the account in writing, and ask for a stop payment or a new account number.',
      'Change your password and watch for withdrawals. Tiny test deposits can mean someone is linking your account.',
      'Complain about a lender to the CFPB at consumerfinance.gov/complaint.',
    ],
  },
  {
    id: 'scam-selling-online',
    title: 'Scams when you sell something',
    questions: [
      'I am selling on facebook marketplace and the buyer seems off',
      'I got an email saying I need to upgrade to a zelle business account to get paid',
      'the buyer wants to pay without seeing it and send a mover',
      'buyer says the payment is on hold until I ship and give tracking',
    ],
    keywords:
      'selling sell buyer marketplace craigslist ebay listing upgrade business mover ship pending',
    opening:
      'Fake buyers send a fake payment email or screenshot, overpay with a fake check, or ask for a code. You never have to pay or upgrade an account to receive money.',
    steps: [
      'Check the payment in your own app or account. Never trust an email or screenshot.',
      "Don't refund an overpayment, pay a mover or share a verification code.",
      'Keep messages and payment on the platform.',
      'For a local sale, meet in person in a public place and take cash.',
      'Block and report the buyer. If you sent money, call your bank now.',
    ],
  },
  {
    id: 'scam-buying-online',
    title: 'Fake stores and sellers',
    questions: [
      'how do I know if an online store is legit',
      'I ordered from a website and it never arrived',
      'the seller took my money and blocked me',
      'the seller wants a deposit by friends and family for tickets, a car or a puppy',
      'the price seems too good to be true',
    ],
    keywords:
      'store shop seller bought ordered buying arrived tickets puppy cheap discount counterfeit tracking',
    opening:
      'Very low prices, a brand-new site, and payment by Zelle, crypto or "friends and family" are signs of a scam. A padlock in the address bar does not mean a store is honest.',
    steps: [
      'Search for the name with the words "scam" and "reviews". Run a reverse image search on the photos.',
      'Pay by credit card, or with buyer protection. See a car or pet in person first.',
      'If you paid and got nothing, dispute the charge with your card issuer or payment app. Ask for a chargeback within 60 days of the statement.',
      'If the site was fake, get a new card and change any password you used there.',
      'Keep your receipts, and report it at reportfraud.ftc.gov.',
    ],
  },
  {
    id: 'scam-rental',
    title: 'Rental scams',
    questions: [
      'the landlord is out of the country and wants a deposit before I see the apartment',
      'is this rental listing a scam',
      'they will mail the keys after I wire the rent',
    ],
    keywords: 'rental rent landlord apartment lease keys tour sublet roommate',
    opening:
      "Scammers copy real listings, lower the rent, and have a reason they can't meet. They take a deposit or application fee and vanish.",
    steps: [
      "Don't pay until you have seen the place in person and read a lease.",
      'Check the owner in county property records, and search the address and photos for other listings.',
      'Never pay a stranger by wire, gift card, crypto or payment app.',
      'If you paid, call your bank now. If you sent your Social Security number, freeze your credit.',
      'Report the listing to the site and at reportfraud.ftc.gov.',
    ],
  },
];
