import type {DataClassTable, SharedAdvice} from '../types';

const IDENTITY: SharedAdvice = {
  severity: 'low',
  action: "Don't trust a message just because it uses your name.",
  stepIds: ['ignoreFakeMessages'],
};

const BACKGROUND: SharedAdvice = {
  severity: 'low',
  action: 'Low risk alone, but it can make a scam sound real.',
  stepIds: ['ignoreFakeMessages'],
};

const FAMILY: SharedAdvice = {
  severity: 'low',
  action: 'Be wary of strangers who seem to know your home life.',
  stepIds: ['ignoreFakeMessages'],
};

const PUBLIC_PROFILE: SharedAdvice = {
  severity: 'low',
  action: 'Watch for fake profiles that copy yours.',
  stepIds: ['reviewPublicProfiles'],
};

const WORK: SharedAdvice = {
  severity: 'low',
  action: 'Expect fake job offers and fake notes from your boss.',
  stepIds: ['verifyWorkRequests'],
};

const EDUCATION: SharedAdvice = {
  severity: 'low',
  action: 'Expect fake messages about school fees or loans.',
  stepIds: ['ignoreFakeMessages'],
};

const SHOPPING: SharedAdvice = {
  severity: 'low',
  action: 'Expect fake order, refund and delivery messages.',
  stepIds: ['ignoreFakeMessages'],
};

const VEHICLE: SharedAdvice = {
  severity: 'low',
  action: 'Expect fake toll bills and car warranty calls.',
  stepIds: ['ignoreFakeCalls'],
};

const DEVICE: SharedAdvice = {
  severity: 'low',
  action: 'Ignore anyone who says your device has been hacked.',
  stepIds: ['ignoreFakeMessages'],
};

const ACTIVITY: SharedAdvice = {
  severity: 'low',
  action: 'Expect fake messages about your account.',
  stepIds: ['ignoreFakeMessages'],
};

export const PROFILE_CLASSES: DataClassTable = {
  Usernames: {
    label: 'Usernames',
    severity: 'low',
    action: 'Ignore sign-in alerts that ask you to tap a link.',
    stepIds: ['ignoreFakeMessages'],
  },
  Names: {label: 'Names', ...IDENTITY},
  Nicknames: {label: 'Nicknames', ...IDENTITY},
  'Display names': {label: 'Display names', ...IDENTITY},
  Salutations: {label: 'Titles like Mr. or Ms.', ...IDENTITY},
  Genders: {label: 'Gender', ...BACKGROUND},
  Ages: {label: 'Ages', ...BACKGROUND},
  'Age groups': {label: 'Age groups', ...BACKGROUND},
  'Partial dates of birth': {label: 'Partial birth dates', ...BACKGROUND},
  'Spoken languages': {label: 'Spoken languages', ...BACKGROUND},
  'Language preferences': {label: 'Preferred languages', ...BACKGROUND},
  'Time zones': {label: 'Time zones', ...BACKGROUND},
  'Astrological signs': {label: 'Star signs', ...BACKGROUND},
  'Physical attributes': {label: 'Looks, height or weight', ...BACKGROUND},
  'Tattoo status': {label: 'Tattoos', ...BACKGROUND},
  'Beauty ratings': {label: 'Appearance ratings', ...BACKGROUND},
  'Clothing sizes': {label: 'Clothing sizes', ...BACKGROUND},
  'IQ levels': {label: 'IQ scores', ...BACKGROUND},
  'Personal interests': {label: 'Hobbies and interests', ...BACKGROUND},
  'Home ownership statuses': {label: 'Home ownership records', ...BACKGROUND},
  'Marital statuses': {label: 'Marital status', ...FAMILY},
  'Relationship statuses': {label: 'Relationship status', ...FAMILY},
  'Family structure': {label: 'Household details', ...FAMILY},
  'Parenting plans': {label: 'Plans for children', ...FAMILY},
  'Profile photos': {label: 'Profile photos', ...PUBLIC_PROFILE},
  Avatars: {label: 'Profile icons', ...PUBLIC_PROFILE},
  Bios: {label: 'Profile text', ...PUBLIC_PROFILE},
  'Personal descriptions': {label: 'Personal descriptions', ...PUBLIC_PROFILE},
  'Homepage URLs': {label: 'Home page links', ...PUBLIC_PROFILE},
  'User website URLs': {label: 'Personal websites', ...PUBLIC_PROFILE},
  Employers: {label: 'Employers', ...WORK},
  'Company names': {label: 'Company names', ...WORK},
  'Job titles': {label: 'Job titles', ...WORK},
  Occupations: {label: 'Occupations', ...WORK},
  'Employment statuses': {label: 'Employment status', ...WORK},
  'Career levels': {label: 'Career levels', ...WORK},
  'Professional skills': {label: 'Job skills', ...WORK},
  'Work habits': {label: 'Work habits', ...WORK},
  'Years of professional experience': {
    label: 'Years of work experience',
    ...WORK,
  },
  'Education levels': {label: 'Education', ...EDUCATION},
  'Academic records': {label: 'School records', ...EDUCATION},
  'School grades (class levels)': {label: 'School grade levels', ...EDUCATION},
  Purchases: {label: 'Purchases', ...SHOPPING},
  'Purchasing habits': {label: 'Shopping habits', ...SHOPPING},
  'Buying preferences': {label: 'Shopping preferences', ...SHOPPING},
  'Shipment tracking numbers': {label: 'Package tracking numbers', ...SHOPPING},
  'Vehicle details': {label: 'Vehicle details', ...VEHICLE},
  'Car ownership statuses': {label: 'Car ownership records', ...VEHICLE},
  'Vehicle identification numbers (VINs)': {
    label: 'Vehicle ID numbers (VINs)',
    ...VEHICLE,
  },
  'Vehicle registration plates': {label: 'Vehicle plate numbers', ...VEHICLE},
  'Licence plates': {label: 'License plates', ...VEHICLE},
  'IP addresses': {label: 'Internet (IP) addresses', ...DEVICE},
  'MAC addresses': {label: 'Device network IDs', ...DEVICE},
  'Device information': {label: 'Device details', ...DEVICE},
  'Device serial numbers': {label: 'Device serial numbers', ...DEVICE},
  'Device usage tracking data': {label: 'Device activity', ...DEVICE},
  'Browser user agent details': {label: 'Web browser details', ...DEVICE},
  'Apps installed on devices': {label: 'Installed apps', ...DEVICE},
  'Website activity': {label: 'Website activity', ...ACTIVITY},
  'Login histories': {label: 'Sign-in history', ...ACTIVITY},
  'Profile statistics': {label: 'Profile activity', ...ACTIVITY},
  'User statuses': {label: 'Account status', ...ACTIVITY},
  'VIP statuses': {label: 'VIP status', ...ACTIVITY},
};
