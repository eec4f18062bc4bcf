import type {DataClassTable} from '../types';

export const HEALTH_CLASSES: DataClassTable = {
  'Personal health data': {
    label: 'Health records',
    severity: 'high',
    action: "Check your medical bills for care you didn't get.",
    stepIds: ['reviewMedicalClaims', 'refuseHealthOffers'],
  },
  'Health insurance information': {
    label: 'Health insurance details',
    severity: 'high',
    action: 'Tell your health plan and check its statements.',
    stepIds: ['callHealthPlan', 'reviewMedicalClaims'],
  },
  'HIV statuses': {
    label: 'HIV status',
    severity: 'high',
    action: "Don't pay anyone who threatens to share your status.",
    stepIds: ['refuseBlackmail'],
  },
  Disabilities: {
    label: 'Disabilities',
    severity: 'medium',
    action: 'Hang up on surprise calls about benefits or equipment.',
    stepIds: ['refuseHealthOffers'],
  },
  'Drug habits': {
    label: 'Drug use',
    severity: 'medium',
    action: 'Save and report any threat to share this.',
    stepIds: ['refuseBlackmail'],
  },
  Appointments: {
    label: 'Appointments',
    severity: 'medium',
    action: 'Call the office yourself to confirm a visit or bill.',
    stepIds: ['confirmBookings'],
  },
  'Drinking habits': {
    label: 'Drinking habits',
    severity: 'low',
    action: 'Skip surprise offers of treatment programs.',
    stepIds: ['refuseHealthOffers'],
  },
  'Smoking habits': {
    label: 'Smoking habits',
    severity: 'low',
    action: 'Skip surprise offers of cheap insurance or cures.',
    stepIds: ['refuseHealthOffers'],
  },
  'Eating habits': {
    label: 'Eating habits',
    severity: 'low',
    action: 'Skip surprise offers of diet pills.',
    stepIds: ['refuseHealthOffers'],
  },
  'Fitness levels': {
    label: 'Fitness levels',
    severity: 'low',
    action: 'Skip free trials of supplements that need your card.',
    stepIds: ['refuseHealthOffers'],
  },
};
