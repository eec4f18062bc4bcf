import type {Article} from '../article.js';

export const SCAM_SALES_PITCHES_ARTICLES: readonly Article[] = [
  {
    id: 'scam-loan-or-debt-relief',
    title: 'Loans and debt relief with a fee up front',
    questions: [
      'a lender approved me but wants a fee or insurance first',
      'an online loan company wants my bank login',
      'they offer to forgive my student loans for a fee',
      'a caller wants my fsa id',
      'a company says it can lower my card interest rate',
      'is this debt relief or credit repair company real',
      'I applied for a loan online and they want me to send part of it back',
      'guaranteed loan with bad credit, is it a scam',
    ],
    keywords: 'loan lender approved upfront advance forgiveness relief repair',
    opening:
      'A lender that wants money before it lends is running an advance-fee scam. Upfront fees for debt relief or credit repair are a warning sign too. Federal student loan help is free at studentaid.gov.',
    steps: [
      "Don't pay, and don't share a bank login or your student aid ID.",
      "Look the lender up at nmlsconsumeraccess.org or with your state's regulator.",
      "Don't send back part of a deposit. It can bounce, leaving you with the debt.",
      'If you shared details, tell your bank, change your password and freeze your credit.',
      'Report it at reportfraud.ftc.gov and to the CFPB at consumerfinance.gov/complaint.',
    ],
  },
  {
    id: 'scam-subscription-trap',
    title: 'Charges that keep coming after a free trial',
    questions: [
      'I signed up for a free sample and now they bill me every month',
      'a company keeps charging me and will not let me cancel',
      'I was signed up for a membership I never agreed to',
      'how do I stop a recurring charge',
      'a company keeps taking money out of my checking account',
      'a dating site wanted my card to verify my age and now I am being charged',
      'a match wants me to verify myself on a site with my card',
    ],
    keywords: 'subscription recurring membership sample cancel monthly',
    opening:
      'Free samples, trials and "verification" sites often hide a subscription. A new card alone may not stop it, because recurring charges can follow you.',
    steps: [
      "Don't enter a card just to prove who you are.",
      'Cancel with the company in writing, and keep a copy.',
      'Call your bank to dispute the charges as unauthorized, or ask for a chargeback. Have it block the merchant.',
      'For debits from a bank account, revoke your permission in writing and ask for a stop payment.',
      'Check your statements, and report it at reportfraud.ftc.gov.',
    ],
  },
  {
    id: 'scam-in-person',
    title: 'Someone at your door or on the street',
    questions: [
      'a man came to my door and wanted to see my electric bill',
      'a door to door salesman pressured me into signing',
      'I paid a contractor a deposit and he vanished',
      'someone in a parking lot sold me speakers or jewelry',
      'a stranger at the gas station needs money and offers his gold ring',
      'a roofer knocked and says I need repairs today',
      'someone on the street asked to borrow my phone',
    ],
    keywords: 'door salesman contractor street parking van knocked',
    opening:
      'Pressure to decide or pay on the spot is the main sign of a scam in person.',
    steps: [
      "Don't let them in, show a bill, pay cash or hand over an unlocked phone.",
      'Call the company directly on its official number. For a contractor, check the license and get written quotes.',
      'You can cancel most sales made at your home within three business days. Do it in writing.',
      'If you paid, call your bank to dispute it or stop payment.',
      'Report it to the police, your state attorney general and reportfraud.ftc.gov.',
    ],
  },
  {
    id: 'scam-official-looking-mail',
    title: 'Warranty notices and other official-looking mail',
    questions: [
      'I got a letter saying my car warranty is about to expire',
      'final notice about my home warranty or mortgage',
      'a bill for my domain name from a company I do not use',
      'a letter wants a fee for a copy of my deed',
      'my business got an invoice for a directory listing',
      'a postcard says I have unclaimed money',
      'someone wants to buy my timeshare but there is a fee',
    ],
    keywords: 'warranty notice postcard domain deed timeshare solicitation',
    opening:
      'These are usually sales pitches or scams made to look official. Your name, car and mortgage come from public records and data brokers.',
    steps: [
      "Don't call the number, pay or give details. Look for small print saying that it is not a bill.",
      'Contact your own dealer, lender or provider directly if you are unsure.',
      'Never pay up front to sell something or to claim money. Searching at unclaimed.org is free.',
      'If you paid, cancel in writing and dispute the charge.',
      'Report it at reportfraud.ftc.gov, or at uspis.gov/report if it came by mail.',
    ],
  },
  {
    id: 'scam-pyramid',
    title: 'Pyramid schemes and money flipping',
    questions: [
      'my friend wants me to join a thing where you put in a little and get a lot back',
      'is this mlm a pyramid scheme',
      'a gifting circle or blessing loom',
      'someone on instagram says they can flip my money',
      'I have to buy a starter kit and recruit people',
      'a mentor says I can retire early with his business opportunity',
      'I was asked to be a brand ambassador if I pay for shipping',
    ],
    keywords: 'pyramid ponzi mlm recruit flip circle ambassador join',
    opening:
      'If the money comes from recruiting people, it is a pyramid scheme, and nearly everyone loses. Offers to multiply your cash, or to promote a brand if you pay first, are scams too.',
    steps: [
      "Don't pay to join, even when a friend asks. Their account may have been hacked.",
      'Search for the name with the words "scam" and "complaint".',
      'If you joined, stop paying and recruiting, and ask for a refund in writing.',
      'Ask your bank to dispute the payments, and report it at reportfraud.ftc.gov.',
    ],
  },
  {
    id: 'scam-charity',
    title: 'Checking a charity or fundraiser',
    questions: [
      'a charity called asking for donations',
      'is this fundraiser or gofundme real',
      'a caller wants donations for police or veterans',
      'how do I know a disaster charity is legit',
      'I donated and now I think it was fake',
    ],
    keywords: 'charity donation donate fundraiser gofundme veterans',
    opening:
      'Fake charities use familiar names and pressure you to give at once. A real one will wait.',
    steps: [
      'Hang up, and look the name up at give.org or charitynavigator.org.',
      'Give directly on the official website, by credit card. Never use gift cards, crypto or a wire.',
      'If you paid, dispute the charge and watch for repeats.',
      'Report it at reportfraud.ftc.gov.',
    ],
  },
];
