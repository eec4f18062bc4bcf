import type {BreachStepId} from './breachSteps';

/** Breaches whose data did not come from a site that the user can sign in to. */
export type SitelessBreachKind =
  | 'credentialList'
  | 'spamList'
  | 'malware'
  | 'stealerLog'
  | 'fabricated'
  | 'unknownSite';

export type SitelessBreachGuide = {
  /** Precedes the breach's title in the title of the fix. */
  heading: string;
  explanation: string;
  /** These precede the steps of the data classes. */
  firstStepIds?: readonly BreachStepId[];
  /** These follow the steps of the data classes. */
  lastStepIds?: readonly BreachStepId[];
};

const INFECTED_DEVICE_STEP_IDS: readonly BreachStepId[] = [
  'scanDevices',
  'changePassword',
  'changeSavedPasswords',
  'signOutDevices',
  'turnOnTwoStep',
];

export const SITELESS_BREACH_GUIDES: Record<
  SitelessBreachKind,
  SitelessBreachGuide
> = {
  credentialList: {
    heading: 'Replace old passwords',
    explanation:
      "This list of passwords isn't tied to one website, so we can't tell which account it came from. Lists like this are often built from older leaks.",
  },
  spamList: {
    heading: 'Watch for junk messages',
    explanation:
      "This is a list of the kind used to send junk messages. Being on it doesn't mean anyone got into your accounts.",
    lastStepIds: ['markSpam'],
  },
  malware: {
    heading: 'Check your devices',
    explanation:
      "Harmful software collected these details. It may have been on your computer or on someone else's. Check your own before you change passwords.",
    firstStepIds: INFECTED_DEVICE_STEP_IDS,
  },
  stealerLog: {
    heading: 'Check your devices',
    explanation:
      'Harmful software copied these passwords from infected computers. One may be a computer you used. Clean it first, or it could copy your new passwords too.',
    firstStepIds: INFECTED_DEVICE_STEP_IDS,
  },
  fabricated: {
    heading: 'Stay alert',
    explanation:
      "This leak appears to be made up, so it doesn't show that the site was broken into. The email addresses in it may still be real.",
    lastStepIds: ['ignoreFakeMessages', 'markSpam'],
  },
  unknownSite: {
    heading: 'Protect your details',
    explanation:
      'We have no website on record for this leak. Companies collect and trade personal details, so you can be in it without ever signing up.',
    lastStepIds: ['ignoreFakeMessages'],
  },
};

export const UNVERIFIED_BREACH_EXPLANATION =
  "This leak hasn't been confirmed. The details may still be real, so the steps are worth doing.";
