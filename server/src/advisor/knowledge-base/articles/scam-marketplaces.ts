import type {Article} from '../article.js';

export const SCAM_MARKETPLACES_ARTICLES: readonly Article[] = [
  {
    id: 'scam-selling-online',
    title: 'Scams when you sell something',
    questions: [
      'I am selling on facebook marketplace and the buyer seems off',
      'I got an email saying I need to upgrade to a zelle business account to get paid',
      'the buyer wants to pay without seeing it and send a mover',
      'buyer says the payment is on hold until I ship and give tracking',
      'the buyer says his cousin will pick up the couch and asks for my email',
      'someone offered more than my asking price',
      'the paypal email says I was paid but nothing is in my account',
      'the buyer wants me to ship it overseas',
      'a buyer wants me to purchase a vehicle history report from his link',
      'what is the safest way to get paid when selling my car',
      'the buyer claims the box was empty',
      'they want to move off the app to text',
      'I listed something for sale and got an odd reply',
      'the buyer insists on paypal and a shipping agent',
      'is this buyer scamming me',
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
      'I paid for concert tickets and the person disappeared',
      'I bought from an instagram ad and got junk',
      'the tracking says delivered but to another address',
      'the breeder now wants more for a crate and insurance',
      'a cheap car will be shipped through ebay escrow',
      'is it safe to buy from this website',
      'the seller only accepts zelle',
      'a free trial keeps billing my card',
      'I paid for an item and never received it',
      'I think I bought from a scam site',
      'the charge came from a random name overseas and there is no confirmation email',
      'is this seller scamming me',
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
      'the apartment is way under market and the owner is a missionary',
      'they want an application fee before a showing',
      'the same house is listed at a higher price elsewhere',
      'I sent a deposit for a room and now they do not answer',
      'the airbnb host wants payment outside the site',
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
  {
    id: 'scam-unordered-package',
    title: 'A package you did not order',
    questions: [
      'I keep receiving packages I never ordered',
      'a parcel came with my name on it and a qr code inside',
      'someone is sending cheap stuff from amazon to my house',
      'I got a ring or seeds from china in the mail',
      'random items keep showing up addressed to me',
      'an expensive phone was delivered that I did not order',
      'an empty envelope arrived with tracking',
      'a box came to my address with another name',
    ],
    keywords:
      'package parcel unordered arrived received brushing seeds doorstep',
    opening:
      'This is usually brushing: a seller ships cheap goods so it can post fake reviews in your name. Less often, a thief ordered with your card and hopes to collect the package.',
    steps: [
      "Don't scan a QR code inside, pay anything or send the package on.",
      'Check your shopping accounts and card statements for unauthorized orders, and dispute any.',
      'Change your password at that store, and report the package to it.',
      "If it is valuable, call the retailer yourself. Don't hand it to anyone who comes for it.",
      'Check your credit reports at annualcreditreport.com.',
    ],
  },
];
