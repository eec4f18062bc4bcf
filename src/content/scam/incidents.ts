import type {GuideStep} from '../guideStep';
import {RECOVERY_STEPS, URGENCIES, type RecoveryStepId} from './recoverySteps';

/** In display order. The ids are stored with tasks, so they never change. */
export const INCIDENT_IDS = [
  'openedLink',
  'sharedCard',
  'sharedBankAccount',
  'sharedPassword',
  'sharedCode',
  'sharedSocialSecurityNumber',
  'remoteAccess',
  'paidByCard',
  'paidByBankTransfer',
  'paidByApp',
  'paidByGiftCard',
  'paidByCryptocurrency',
  'paidByWesternUnion',
  'paidByMoneyGram',
  'paidByMail',
  'depositedCheck',
] as const;
export type IncidentId = (typeof INCIDENT_IDS)[number];

export type Incident = {
  label: string;
  /** The section of the picker. */
  group: 'access' | 'payment';
  stepIds: readonly RecoveryStepId[];
};

export type RecoveryPlan = {
  title: string;
  summary: string;
  minutes: number;
  steps: GuideStep[];
};

export const INCIDENT_GROUP_TITLES: Record<Incident['group'], string> = {
  access: 'I clicked or shared something',
  payment: 'I sent money',
};

const PAYMENT_STEP_IDS: readonly RecoveryStepId[] = [
  'stopContact',
  'keepEvidence',
  'reportToFtc',
  'refuseRecoveryOffers',
  'callHelpline',
];

export const INCIDENTS: Record<IncidentId, Incident> = {
  openedLink: {
    label: 'I opened the link',
    group: 'access',
    stepIds: ['closePage', 'scanDevice'],
  },
  sharedCard: {
    label: 'I gave my card number',
    group: 'access',
    stepIds: ['replaceCard', 'reviewStatements', 'reportToFtc'],
  },
  sharedBankAccount: {
    label: 'I gave my bank account number',
    group: 'access',
    stepIds: ['alertBank', 'reviewStatements', 'reportToFtc'],
  },
  sharedPassword: {
    label: 'I gave a password',
    group: 'access',
    stepIds: [
      'changePassword',
      'signOutDevices',
      'reviewRecoveryDetails',
      'changeReusedPasswords',
      'turnOnTwoStep',
    ],
  },
  sharedCode: {
    label: 'I gave a sign-in code',
    group: 'access',
    stepIds: [
      'stopContact',
      'changePassword',
      'signOutDevices',
      'reviewRecoveryDetails',
    ],
  },
  sharedSocialSecurityNumber: {
    label: 'I gave my Social Security number',
    group: 'access',
    stepIds: ['freezeCredit', 'reportIdentityTheft', 'getIrsPin'],
  },
  remoteAccess: {
    label: 'I installed an app or let them into my device',
    group: 'access',
    stepIds: [
      'disconnectDevice',
      'alertBank',
      'changeKeyPasswords',
      'removeRemoteApp',
      'scanDevice',
      'reviewStatements',
      'reportToFtc',
    ],
  },
  paidByCard: {
    label: 'Credit or debit card',
    group: 'payment',
    stepIds: [
      'replaceCard',
      'disputeCharge',
      'reviewStatements',
      ...PAYMENT_STEP_IDS,
    ],
  },
  paidByBankTransfer: {
    label: 'Bank transfer or wire',
    group: 'payment',
    stepIds: ['recallWire', 'reportToFbi', ...PAYMENT_STEP_IDS],
  },
  paidByApp: {
    label: 'Zelle, Venmo, Cash App or PayPal',
    group: 'payment',
    stepIds: ['reportPaymentApp', ...PAYMENT_STEP_IDS],
  },
  paidByGiftCard: {
    label: 'Gift card',
    group: 'payment',
    stepIds: ['reportGiftCard', ...PAYMENT_STEP_IDS],
  },
  paidByCryptocurrency: {
    label: 'Bitcoin or other crypto',
    group: 'payment',
    stepIds: ['reportCryptocurrency', 'reportToFbi', ...PAYMENT_STEP_IDS],
  },
  paidByWesternUnion: {
    label: 'Western Union',
    group: 'payment',
    stepIds: ['recallWesternUnion', ...PAYMENT_STEP_IDS],
  },
  paidByMoneyGram: {
    label: 'MoneyGram',
    group: 'payment',
    stepIds: ['recallMoneyGram', ...PAYMENT_STEP_IDS],
  },
  paidByMail: {
    label: 'Cash by mail or courier',
    group: 'payment',
    stepIds: ['interceptMail', ...PAYMENT_STEP_IDS],
  },
  depositedCheck: {
    label: 'I deposited their check',
    group: 'payment',
    stepIds: ['reportFakeCheck', ...PAYMENT_STEP_IDS],
  },
};

const ORDERED_STEP_IDS = URGENCIES.flatMap(urgency =>
  (Object.keys(RECOVERY_STEPS) as RecoveryStepId[]).filter(
    stepId => RECOVERY_STEPS[stepId].urgency === urgency,
  ),
);

/** Merges the steps of `incidentIds`, most urgent first. Their order does not affect the result. */
export function createRecoveryPlan(
  incidentIds: readonly IncidentId[],
): RecoveryPlan {
  const selectedIds = new Set(
    incidentIds.flatMap(incidentId => INCIDENTS[incidentId].stepIds),
  );
  const entries = ORDERED_STEP_IDS.filter(stepId =>
    selectedIds.has(stepId),
  ).map(stepId => RECOVERY_STEPS[stepId]);
  const isLinkOnly = incidentIds.every(
    incidentId => incidentId === 'openedLink',
  );
  return {
    title: isLinkOnly
      ? 'Check your device after a scam link'
      : 'Recover from a scam',
    summary: isLinkOnly
      ? "If you didn't type or install anything, the risk is low. These steps are a precaution."
      : 'This happens to careful people too. Start at the top, since the first steps matter most.',
    minutes: entries.reduce((total, entry) => total + entry.minutes, 0),
    steps: entries.map(entry => entry.step),
  };
}
