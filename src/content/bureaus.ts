import type {Bureau} from '../../core/records';
import type {GuideStep} from './guideStep';
import {OFFICIAL_CONTACTS} from './officialContacts';

export type BureauGuide = {
  name: string;
  minutes: number;
  url: string;
  phone: string;
  /** One element per line of the envelope. */
  mailingAddress: readonly string[];
  /** How long an online or phone request takes to apply. */
  freezeTiming: string;
  liftTiming: string;
  /** What the user needs later to lift the freeze. */
  accessReminder: string;
  freezeSteps: readonly GuideStep[];
  liftSteps: readonly GuideStep[];
};

type BureauContact = Pick<
  BureauGuide,
  'name' | 'url' | 'phone' | 'mailingAddress'
>;

function createContactStep(
  text: string,
  {name, url, phone}: BureauContact,
): GuideStep {
  return {text, link: {label: `Open ${name}`, url}, phone};
}

/** Equifax, Experian and TransUnion use an online account and the same federal deadlines. */
function createAccountBureauGuide(
  contact: BureauContact,
  accountName: string,
): BureauGuide {
  return {
    ...contact,
    minutes: 10,
    freezeTiming: 'The freeze starts within 1 business day.',
    liftTiming: 'A lift online or by phone starts within 1 hour.',
    accessReminder: `There is no PIN. You lift the freeze with your ${accountName} sign-in, so keep it safe.`,
    freezeSteps: [
      createContactStep(
        `Open ${contact.name}'s freeze page, or call.`,
        contact,
      ),
      {
        text: `Create a free ${accountName} account, or sign in. Skip any paid offers.`,
      },
      {
        text: 'Look for the option to add a freeze, and confirm it. A "lock" is not the same.',
      },
    ],
    liftSteps: [
      createContactStep(
        `Sign in to your ${accountName} account, or call.`,
        contact,
      ),
      {text: 'Look for the option to lift or thaw your freeze for a while.'},
      {text: 'Choose the dates. The freeze comes back by itself afterward.'},
    ],
  };
}

const INNOVIS_CONTACT: BureauContact = {
  name: 'Innovis',
  url: 'https://www.innovis.com/personal/securityFreeze',
  phone: '866-712-4546',
  mailingAddress: [
    'Innovis Consumer Assistance',
    'P.O. Box 530088',
    'Atlanta, GA 30353-0088',
  ],
};

export const BUREAU_GUIDES: Record<Bureau, BureauGuide> = {
  equifax: createAccountBureauGuide(
    {
      name: 'Equifax',
      url: 'https://www.equifax.com/personal/credit-report-services/credit-freeze/',
      phone: '888-298-0045',
      mailingAddress: [
        'Equifax Information Services LLC',
        'P.O. Box 105788',
        'Atlanta, GA 30348-5788',
      ],
    },
    'myEquifax',
  ),
  experian: createAccountBureauGuide(
    {
      name: 'Experian',
      url: 'https://www.experian.com/freeze/center.html',
      phone: '888-397-3742',
      mailingAddress: [
        'Experian Security Freeze',
        'P.O. Box 9554',
        'Allen, TX 75013',
      ],
    },
    'Experian',
  ),
  transunion: createAccountBureauGuide(
    {
      name: 'TransUnion',
      url: 'https://www.transunion.com/credit-freeze',
      phone: '800-916-8800',
      mailingAddress: ['TransUnion', 'P.O. Box 160', 'Woodlyn, PA 19094'],
    },
    'TransUnion Service Center',
  ),
  innovis: {
    ...INNOVIS_CONTACT,
    minutes: 5,
    freezeTiming: 'The freeze can take up to 3 business days.',
    liftTiming: 'A lift can take up to 3 business days, so ask early.',
    accessReminder:
      'Innovis mails you a 10-digit PIN. Keep the letter for when you lift the freeze.',
    freezeSteps: [
      createContactStep(
        "Open Innovis's freeze page, or call.",
        INNOVIS_CONTACT,
      ),
      {text: 'Ask for a security freeze and give your details.'},
      {text: 'Watch your mail for a 10-digit PIN. Keep it somewhere safe.'},
    ],
    liftSteps: [
      {text: 'Find the letter with your 10-digit PIN.'},
      createContactStep(
        "Open Innovis's freeze page, or call.",
        INNOVIS_CONTACT,
      ),
      {
        text: 'Ask for a temporary lift and give the dates. Allow 3 business days.',
      },
    ],
  },
};

export const FREEZE_PIN_REMINDER =
  'Keep your bureau sign-ins and any PIN in a password manager, or on paper at home. You need them to lift a freeze. Porchlight never asks for them.';

export const FREEZE_PREPARATION =
  'Each bureau will ask for your name, address, birth date and Social Security number.';

export const FREEZE_FACTS: readonly {title: string; text: string}[] = [
  {
    title: 'It blocks new credit',
    text: "New lenders can't see your credit report, so it is much harder to borrow in your name.",
  },
  {
    title: 'It is free',
    text: 'Freezing and lifting cost nothing. You never need a paid plan or a "lock".',
  },
  {
    title: 'Your score stays the same',
    text: "A freeze doesn't affect your credit score. Your cards and loans keep working.",
  },
  {
    title: 'Each bureau is separate',
    text: "Freezing one doesn't freeze the others. Each freeze lasts until you remove it.",
  },
  {
    title: 'You can lift it',
    text: 'Applying for a loan or a card? Lift the freeze for a few days first.',
  },
  {
    title: "It doesn't stop everything",
    text: "A freeze won't stop tax or medical fraud. Keep reading your statements.",
  },
];

/** Optional protections that a credit freeze does not provide. */
export const RELATED_PROTECTIONS: readonly (GuideStep & {title: string})[] = [
  {
    title: 'Tax returns',
    text: 'Get a free Identity Protection PIN from the IRS. Do this before you freeze if you can, since a freeze can get in the way of the ID check.',
    ...OFFICIAL_CONTACTS.irsPin,
  },
  {
    title: 'Bank accounts',
    text: 'Freeze your ChexSystems file, which banks check for new accounts. Keep the PIN it gives you.',
    ...OFFICIAL_CONTACTS.chexSystems,
  },
  {
    title: 'Phone and utility accounts',
    text: 'Freeze your NCTUE file, which phone, TV and power companies check. It is free.',
    ...OFFICIAL_CONTACTS.nctue,
  },
  {
    title: 'Credit reports',
    text: 'Read your Equifax, Experian and TransUnion reports. They are free every week.',
    ...OFFICIAL_CONTACTS.creditReports,
  },
];
