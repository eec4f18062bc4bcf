import type {GuideStep} from '../guideStep';
import {OFFICIAL_CONTACTS} from '../officialContacts';
import {findSignInSite} from '../sign-in/signInSites';

/** `domain` is '' when the breach has no site to sign in to. */
export type BreachSite = {title: string; domain: string};

type BreachStep = GuideStep & {
  minutes: number;
  /** Replaces `text`, and adds a link to the site, when the breach has a site. */
  createSiteText?: (title: string) => string;
};

const BREACH_STEPS = {
  scanDevices: {
    text: 'Update your computer and run a full virus scan first. Until it is clean, use another device for the steps below.',
    minutes: 15,
  },
  changePassword: {
    text: 'Change your most important passwords, starting with your email and bank.',
    createSiteText: title => `Change your ${title} password.`,
    minutes: 2,
  },
  changeReusedPasswords: {
    text: 'If you use the same password on other sites, give each one its own.',
    minutes: 3,
  },
  changeSavedPasswords: {
    text: "Change the passwords that are saved in your computer's web browser.",
    minutes: 15,
  },
  turnOnTwoStep: {
    text: 'Turn on two-step sign-in, starting with your email.',
    createSiteText: title => `Turn on two-step sign-in, if ${title} offers it.`,
    minutes: 2,
  },
  signOutDevices: {
    text: "In your main accounts' settings, sign out of all other devices.",
    createSiteText: title =>
      `In your ${title} settings, sign out of all other devices.`,
    minutes: 2,
  },
  changeSecurityAnswers: {
    text: 'Change your security questions wherever you gave the same answers. Made-up answers are safest.',
    minutes: 5,
  },
  changePin: {
    text: 'Choose a new PIN anywhere you used the same one, like your bank card or voicemail.',
    minutes: 5,
  },
  secureRecoveryEmail: {
    text: 'Give your backup email account its own password and two-step sign-in.',
    minutes: 5,
  },
  moveCryptocurrency: {
    text: 'If you have a crypto wallet there, make a new one with a new recovery phrase. Move your funds to it now.',
    minutes: 15,
  },
  guardCryptocurrency: {
    text: 'Never share your crypto recovery phrase. Real support staff will not ask for it.',
    minutes: 1,
  },
  preferOtherIdentityChecks: {
    text: 'If a company knows you by your voice, face or fingerprint, ask it to add a PIN as well.',
    minutes: 5,
  },
  replaceCard: {
    text: 'If you still have the card you used, call the number on its back. Ask for a new card number.',
    minutes: 10,
  },
  reviewStatements: {
    text: "Look over your card and bank statements. Report any charge you don't recognize.",
    minutes: 5,
  },
  callBank: {
    text: 'Call your bank at the number on your card or statement. Ask for alerts, and whether you need a new account number.',
    minutes: 10,
  },
  freezeBankApplications: {
    text: 'Freeze your ChexSystems file. That makes it harder to open a bank account in your name.',
    minutes: 10,
    ...OFFICIAL_CONTACTS.chexSystems,
  },
  reviewBalance: {
    text: 'Check that no money or points are missing from your accounts.',
    createSiteText: title =>
      `Check that no money or points are missing from your ${title} account.`,
    minutes: 2,
  },
  refuseMoneyOffers: {
    text: 'Hang up on surprise calls about loans, bills or investments. Call the company at a number you already have.',
    minutes: 1,
  },
  freezeCredit: {
    text: 'Freeze your credit at all four bureaus. It is free. Credit freeze, in the Fixes tab, shows you how.',
    minutes: 30,
  },
  reviewCreditReports: {
    text: "Get your free credit reports. Look for accounts you didn't open.",
    minutes: 10,
    ...OFFICIAL_CONTACTS.creditReports,
  },
  getIrsPin: {
    text: 'Get a free Identity Protection PIN from the IRS. It blocks tax returns filed without it.',
    minutes: 15,
    ...OFFICIAL_CONTACTS.irsPin,
  },
  contactIdIssuer: {
    text: 'If you shared a license, passport or other ID, ask the office that issued it whether to replace it.',
    minutes: 10,
  },
  reportIdentityMisuse: {
    text: 'If anyone uses your identity, report it. You will get a free recovery plan.',
    minutes: 2,
    ...OFFICIAL_CONTACTS.identityTheft,
  },
  reviewMedicalClaims: {
    text: "Read your health plan or Medicare statements. Report any care you didn't get.",
    minutes: 5,
  },
  callHealthPlan: {
    text: 'Call the number on your health plan card. Ask whether you need a new member number.',
    minutes: 10,
  },
  refuseHealthOffers: {
    text: 'Say no to surprise offers of medicine, tests or equipment. Ask your own doctor instead.',
    minutes: 1,
  },
  refuseBlackmail: {
    text: "If anyone threatens to share private details, don't pay or reply. Save the message and tell the FBI.",
    minutes: 1,
    ...OFFICIAL_CONTACTS.fbi,
  },
  removeAddressListings: {
    text: 'Make your address harder to find. Data brokers, in the Checks tab, shows you how.',
    minutes: 5,
  },
  limitLocationSharing: {
    text: "In your phone's settings, turn off location for apps that don't need it.",
    minutes: 3,
  },
  changeEntryCodes: {
    text: 'If you gave a gate code or the hiding spot for a key, change it.',
    minutes: 5,
  },
  confirmBookings: {
    text: 'If a message asks you to confirm or pay for a booking, check with the company yourself first.',
    minutes: 1,
  },
  lockPhoneNumber: {
    text: 'Ask your phone company to lock your number, so no one can move it to another phone.',
    minutes: 5,
  },
  reviewMessages: {
    text: 'Think back to what you wrote or sent. Change any password or account number that was in it.',
    minutes: 3,
  },
  warnFamily: {
    text: 'Tell family and friends to call you before they answer a request for money in your name.',
    minutes: 3,
  },
  reviewPublicProfiles: {
    text: 'Check who can see your social media pages. Turn down friend requests from strangers.',
    minutes: 3,
  },
  verifyWorkRequests: {
    text: 'Check surprise job offers and requests from your boss by phone before you act.',
    minutes: 1,
  },
  ignoreFakeCalls: {
    text: "Let unknown callers go to voicemail, and don't tap links in surprise texts.",
    minutes: 1,
  },
  ignoreFakeMessages: {
    text: "Watch for fake messages, even ones that know your details. Don't tap their links.",
    minutes: 1,
  },
  markSpam: {
    text: "Mark junk email as spam. Don't reply or open its attachments.",
    minutes: 1,
  },
} satisfies Record<string, BreachStep>;

export type BreachStepId = keyof typeof BREACH_STEPS;

export function createBreachStep(
  stepId: BreachStepId,
  site: BreachSite,
): GuideStep {
  const {text, link, phone, createSiteText}: BreachStep = BREACH_STEPS[stepId];
  if (createSiteText && site.domain !== '') {
    const domain = site.domain.toLowerCase();
    const passwordUrl =
      stepId === 'changePassword'
        ? findSignInSite(domain)?.links.changePassword
        : undefined;
    return {
      text: createSiteText(site.title),
      link: {label: `Open ${domain}`, url: passwordUrl ?? `https://${domain}`},
    };
  }
  return {text, ...(link && {link}), ...(phone && {phone})};
}

export function getBreachStepMinutes(stepId: BreachStepId): number {
  return BREACH_STEPS[stepId].minutes;
}
