import type {DataClassTable, SharedAdvice} from '../types';

const RELATIVES: SharedAdvice = {
  severity: 'medium',
  action: 'Warn the people close to you about fake pleas for money.',
  stepIds: ['warnFamily'],
};

const PHONE_LINE: SharedAdvice = {
  severity: 'medium',
  action: 'Ask your phone company to lock your number.',
  stepIds: ['lockPhoneNumber'],
};

export const CONTACT_CLASSES: DataClassTable = {
  'Email addresses': {
    label: 'Email addresses',
    severity: 'low',
    action: 'Expect fake emails that look real.',
    stepIds: ['ignoreFakeMessages'],
  },
  'Phone numbers': {
    label: 'Phone numbers',
    severity: 'medium',
    action: 'Expect more scam calls and texts.',
    stepIds: ['ignoreFakeCalls'],
  },
  'Partial phone numbers': {
    label: 'Partial phone numbers',
    severity: 'low',
    action: "Don't confirm your full number to a stranger.",
    stepIds: ['ignoreFakeCalls'],
  },
  'Instant messenger identities': {
    label: 'Chat app names',
    severity: 'low',
    action: 'Ignore chat messages from strangers.',
    stepIds: ['ignoreFakeMessages'],
  },
  'Social media profiles': {
    label: 'Social media profiles',
    severity: 'low',
    action: 'Check who can see your pages.',
    stepIds: ['reviewPublicProfiles'],
  },
  'Address book contacts': {label: 'Contact lists', ...RELATIVES},
  'Social connections': {label: 'Friend lists', ...RELATIVES},
  "Family members' names": {label: "Family members' names", ...RELATIVES},
  'Spouses names': {label: "Spouses' names", ...RELATIVES},
  'Telecommunications carrier': {label: 'Phone companies', ...PHONE_LINE},
  'Cellular network names': {label: 'Cell networks', ...PHONE_LINE},
  'IMEI numbers': {label: 'Phone ID numbers', ...PHONE_LINE},
  'IMSI numbers': {label: 'SIM card numbers', ...PHONE_LINE},
};
