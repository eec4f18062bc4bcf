import type {DataClassTable, SharedAdvice} from '../types';

const INTIMATE: SharedAdvice = {
  severity: 'high',
  action: "Don't pay or answer anyone who threatens to share this.",
  stepIds: ['refuseBlackmail'],
};

const BEREAVEMENT: SharedAdvice = {
  severity: 'low',
  action: "Don't pay surprise bills for someone who has died.",
  stepIds: ['refuseMoneyOffers'],
};

const COMMUNITY: SharedAdvice = {
  severity: 'low',
  action: 'Be wary of strangers who appeal to your background or beliefs.',
  stepIds: ['ignoreFakeMessages'],
};

export const SENSITIVE_CLASSES: DataClassTable = {
  'Sexual orientations': {label: 'Sexual orientation', ...INTIMATE},
  'Sexual fetishes': {label: 'Sexual interests', ...INTIMATE},
  'Browsing histories': {
    label: 'Browsing history',
    severity: 'medium',
    action: "Don't pay anyone who says they watched you online.",
    stepIds: ['refuseBlackmail'],
  },
  Photos: {
    label: 'Photos',
    severity: 'medium',
    action: "Don't pay anyone who threatens to share your photos.",
    stepIds: ['refuseBlackmail'],
  },
  'Dates of birth': {
    label: 'Birth dates',
    severity: 'medium',
    action: "Don't use your birthday in a PIN or password.",
    stepIds: ['reviewCreditReports'],
  },
  'Places of birth': {
    label: 'Birthplaces',
    severity: 'medium',
    action: 'Stop using your birthplace as a security answer.',
    stepIds: ['changeSecurityAnswers'],
  },
  'Citizenship statuses': {
    label: 'Citizenship',
    severity: 'medium',
    action: 'Hang up on callers who threaten arrest or deportation.',
    stepIds: ['ignoreFakeCalls'],
  },
  'Job applications': {
    label: 'Job applications',
    severity: 'medium',
    action: 'Expect fake job offers that ask for money or ID.',
    stepIds: ['verifyWorkRequests'],
  },
  'Deceased date': {label: 'Dates of death', ...BEREAVEMENT},
  'Deceased statuses': {label: 'Death records', ...BEREAVEMENT},
  Religions: {label: 'Religion', ...COMMUNITY},
  Ethnicities: {label: 'Ethnicity', ...COMMUNITY},
  Races: {label: 'Race', ...COMMUNITY},
  Castes: {label: 'Caste', ...COMMUNITY},
  Nationalities: {label: 'Nationality', ...COMMUNITY},
  'Political views': {label: 'Political views', ...COMMUNITY},
  'Political donations': {label: 'Political donations', ...COMMUNITY},
};
